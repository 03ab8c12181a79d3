import type { WaveCode } from '@frutear/core/messages';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { createThemedStyles, useTheme } from '../../styles/theme';
import { Icon } from '../base/Icon';
import { Row } from '../base/Layout';
import { type ColourName, Typography } from '../base/Typography';

const PALETTES = {
  own: { background: 'primary', text: 'onPrimary', caption: 'onPrimary' },
  other: { background: 'surface', text: 'text', caption: 'accent' },
  wave: { background: 'warningSoft', text: 'warning', caption: 'warning' },
} satisfies Record<string, Record<string, ColourName>>;

interface MessageBubbleProps {
  text?: string | null;
  waveCode?: WaveCode | null;
  isOwn: boolean;
  /** The author and time above another user's message, or the status under one's own. */
  caption: string;
  onPress?: () => void;
}

export function MessageBubble({ text, waveCode, isOwn, caption, onPress }: MessageBubbleProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colours } = useTheme();
  const side = isOwn ? 'own' : 'other';
  const palette = PALETTES[waveCode ? 'wave' : side];
  // A plain Pressable, so that rows mounted during a scroll create no animated values.
  return (
    <Pressable
      role={onPress && 'button'}
      onPress={onPress}
      onLongPress={onPress}
      style={({ pressed }) => [
        styles.bubble,
        styles[side],
        { backgroundColor: colours[palette.background] },
        pressed && styles.pressed,
      ]}
    >
      {!isOwn && (
        <Typography variant="label" colour={palette.caption}>
          {caption}
        </Typography>
      )}
      <Row gap="xs">
        {waveCode && <Icon name="hand-wave" size={18} colour={palette.text} />}
        <Typography
          testID="message-text"
          variant={waveCode ? 'strong' : 'body'}
          colour={palette.text}
        >
          {waveCode ? t(`messages.waves.${waveCode}`) : text}
        </Typography>
      </Row>
      {isOwn && (
        <Typography variant="caption" colour={palette.caption} style={styles.status}>
          {caption}
        </Typography>
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ radius, space }) => ({
  bubble: {
    flexShrink: 1,
    maxWidth: '82%',
    borderRadius: radius.panel,
    marginVertical: space.xs,
    paddingHorizontal: space.md - 2,
    paddingVertical: space.sm,
  },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: space.xs },
  other: { borderBottomLeftRadius: space.xs },
  pressed: { opacity: 0.8 },
  status: { textAlign: 'right' },
}));
