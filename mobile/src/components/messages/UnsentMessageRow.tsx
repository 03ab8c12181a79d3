import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { type OutboxEntry, removeEntry, retryEntry } from '../../stores/outbox';
import { Button } from '../base/Button';
import { Row } from '../base/Layout';
import { Typography } from '../base/Typography';
import { MessageBubble } from './MessageBubble';

export function UnsentMessageRow({ entry }: { entry: OutboxEntry }) {
  const { t } = useTranslation();
  const { clientId, content, status, failureCode = 'internal' } = entry;
  if (status === 'sending')
    return <MessageBubble {...content} isOwn caption={t('messages.sending')} />;
  return (
    <View>
      <MessageBubble {...content} isOwn caption={t('messages.notSent')} />
      <Row gap="none" wraps style={{ justifyContent: 'flex-end' }}>
        {failureCode !== 'offline' && (
          <Typography variant="caption" colour="danger">
            {t(`errors.${failureCode}`)}
          </Typography>
        )}
        <Button
          shape="pill"
          variant="text"
          label={t('common.discard')}
          onPress={() => removeEntry(clientId)}
        />
        <Button
          shape="pill"
          variant="text"
          icon="refresh"
          label={t('common.retry')}
          onPress={() => retryEntry(clientId)}
        />
      </Row>
    </View>
  );
}
