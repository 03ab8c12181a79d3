import type { Message, Notice } from '@frutear/core/messages';
import { t } from 'i18next';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCurrentUser } from '../../hooks/account/useCurrentUser';
import { formatDay, formatTime, formatTimeSpan, isSameDay } from '../../lib/format/dates';
import { space } from '../../styles/tokens/spacing';
import { Callout } from '../base/Callout';
import { Row } from '../base/Layout';
import { AvatarIcon } from '../base/SpriteIcons';
import { Typography } from '../base/Typography';
import { MessageBubble } from './MessageBubble';

interface MessageRowProps {
  message: Message;
  previousCreatedAt: string | undefined;
  utcOffsetMin: number;
  onPress: (message: Message) => void;
}

function describeNotice(notice: Notice, nickname: string): string {
  if (notice.code === 'time_changed')
    return t('messages.notices.time_changed', { time: formatTimeSpan(notice) });
  return t(`messages.notices.${notice.code}`, { nickname });
}

function MessageContent({ message, utcOffsetMin, onPress }: MessageRowProps) {
  const isOwn = useCurrentUser().id === message.userId;
  const time = formatTime(message.createdAt, utcOffsetMin);
  const nickname = message.author?.nickname ?? '';
  const bubbleProps = {
    text: message.text,
    waveCode: message.waveCode,
    isOwn,
    onPress: () => onPress(message),
  };

  if (message.notice) {
    return (
      <View style={styles.centered}>
        <Callout message={describeNotice(message.notice, nickname)} />
      </View>
    );
  }
  if (isOwn) return <MessageBubble {...bubbleProps} caption={`${time} · ${t('messages.sent')}`} />;
  return (
    <Row style={styles.withAvatar}>
      <AvatarIcon avatar={message.author?.avatar} scale={1.5} />
      <MessageBubble {...bubbleProps} caption={`${nickname} · ${time}`} />
    </Row>
  );
}

export const MessageRow = memo(function MessageRow(props: MessageRowProps) {
  const { message, previousCreatedAt, utcOffsetMin } = props;
  const startsDay =
    !previousCreatedAt || !isSameDay(previousCreatedAt, message.createdAt, utcOffsetMin);
  return (
    <View>
      {startsDay && (
        <Typography variant="caption" colour="muted" style={styles.centered}>
          {formatDay(message.createdAt, utcOffsetMin)}
        </Typography>
      )}
      <MessageContent {...props} />
    </View>
  );
});

const styles = StyleSheet.create({
  centered: { alignSelf: 'center', maxWidth: '100%', marginVertical: space.sm },
  withAvatar: { alignItems: 'flex-end' },
});
