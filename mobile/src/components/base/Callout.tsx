import { useTheme } from '../../styles/theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { type ColourName, Typography } from './Typography';

const TONES = {
  info: { background: 'primarySoft', content: 'accent', icon: 'information-outline' },
  warning: { background: 'warningSoft', content: 'warning', icon: 'alert-outline' },
  error: { background: 'dangerSoft', content: 'danger', icon: 'alert-circle-outline' },
} satisfies Record<string, { background: ColourName; content: ColourName; icon: IconName }>;

interface CalloutProps {
  message: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
}

export function Callout({ message, tone = 'info', icon = TONES[tone].icon }: CalloutProps) {
  const { colours, radius, space } = useTheme();
  const { background, content } = TONES[tone];
  const isError = tone === 'error';
  return (
    <Row
      role={isError ? 'alert' : undefined}
      aria-live={isError ? 'assertive' : undefined}
      style={{
        backgroundColor: colours[background],
        borderRadius: radius.control,
        paddingHorizontal: space.md - 4,
        paddingVertical: space.sm,
      }}
    >
      <Icon name={icon} size={18} colour={content} />
      <Typography variant="caption" colour={content}>
        {message}
      </Typography>
    </Row>
  );
}
