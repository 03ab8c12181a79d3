import { textIsAllowed } from '@frutear/core/filter';
import { MESSAGE_MAX_LENGTH, WAVE_CODES, type WaveCode } from '@frutear/core/messages';
import { characterCount, cleanText } from '@frutear/core/text';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { setMessageDraft, useMessageDraftStore } from '../../stores/drafts';
import { enqueueMessage } from '../../stores/outbox';
import { radius } from '../../styles/tokens/shape';
import { size, space } from '../../styles/tokens/spacing';
import { Button } from '../base/Button';
import { Callout } from '../base/Callout';
import { Row } from '../base/Layout';
import { Typography } from '../base/Typography';
import { ComposerInput } from './ComposerInput';

const COUNTER_THRESHOLD = MESSAGE_MAX_LENGTH - 40;

export function Composer({ walkId, onSend }: { walkId: string; onSend: () => void }) {
  const { t } = useTranslation();
  const draft = useMessageDraftStore((drafts) => drafts[walkId] ?? '');
  const [rejectedDraft, setRejectedDraft] = useState<string>();
  const text = cleanText(draft);
  const length = characterCount(text);
  const isTooLong = length > MESSAGE_MAX_LENGTH;
  const canSend = length > 0 && !isTooLong;

  function sendText() {
    if (!canSend) return;
    // The server runs the same filter. Checking here keeps the text in the composer, offline too.
    if (!textIsAllowed(text)) return setRejectedDraft(draft);
    enqueueMessage(walkId, { text });
    setMessageDraft(walkId, '');
    onSend();
  }

  function sendWave(waveCode: WaveCode) {
    void impactAsync(ImpactFeedbackStyle.Light);
    enqueueMessage(walkId, { waveCode });
    onSend();
  }

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        style={styles.waves}
        contentContainerStyle={styles.waveContent}
      >
        {WAVE_CODES.map((waveCode) => (
          <Button
            key={waveCode}
            shape="pill"
            variant="secondary"
            label={t(`messages.waves.${waveCode}`)}
            onPress={() => sendWave(waveCode)}
          />
        ))}
      </ScrollView>
      {draft === rejectedDraft && <Callout tone="error" message={t('errors.text_not_allowed')} />}
      {length >= COUNTER_THRESHOLD && (
        <Typography variant="label" colour={isTooLong ? 'danger' : 'muted'} style={styles.counter}>
          {length}/{MESSAGE_MAX_LENGTH}
        </Typography>
      )}
      <Row style={styles.inputRow}>
        <ComposerInput
          label={t('messages.placeholder')}
          value={draft}
          onChange={(value) => setMessageDraft(walkId, value)}
          onSubmit={sendText}
        />
        <Button
          shape="icon"
          icon="send"
          label={t('messages.send')}
          isDisabled={!canSend}
          onPress={sendText}
          style={styles.send}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  waves: { marginHorizontal: -space.md },
  waveContent: { gap: space.sm, paddingHorizontal: space.md },
  counter: { textAlign: 'right' },
  inputRow: { alignItems: 'flex-end' },
  send: { width: size.control, height: size.control, borderRadius: radius.control },
});
