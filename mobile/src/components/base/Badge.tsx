import { View } from 'react-native';
import { useTheme } from '../../styles/theme';
import { type ColourName, Typography } from './Typography';

const TONES = {
  live: { background: 'live', text: 'onLive' },
  positive: { background: 'primarySoft', text: 'accent' },
  neutral: { background: 'track', text: 'muted' },
  danger: { background: 'dangerSoft', text: 'danger' },
} satisfies Record<string, { background: ColourName; text: ColourName }>;

export function Badge({ label, tone }: { label: string; tone: keyof typeof TONES }) {
  const { colours, radius, space } = useTheme();
  const { background, text } = TONES[tone];
  return (
    <View
      style={{
        backgroundColor: colours[background],
        borderRadius: radius.pill,
        paddingHorizontal: space.sm + 2,
        paddingVertical: 3,
      }}
    >
      <Typography variant="label" colour={text}>
        {label}
      </Typography>
    </View>
  );
}
