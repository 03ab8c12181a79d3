import { createThemedStyles } from '../../styles/theme';
import { Icon, type IconName } from '../base/Icon';
import { Row } from '../base/Layout';
import { Typography } from '../base/Typography';

export function MapChip({ icon, label }: { icon: IconName; label: string }) {
  const styles = useStyles();
  return (
    <Row gap="xs" style={styles.chip}>
      <Icon name={icon} size={18} />
      <Typography variant="label" colour="accent">
        {label}
      </Typography>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colours, radius, shadow, space }) => ({
  chip: {
    backgroundColor: colours.surface,
    borderRadius: radius.card,
    boxShadow: shadow.card,
    maxWidth: '100%',
    paddingHorizontal: space.md - 4,
    paddingVertical: space.sm,
    pointerEvents: 'none',
  },
}));
