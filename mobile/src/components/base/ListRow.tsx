import type { ReactNode } from 'react';
import { createThemedStyles } from '../../styles/theme';
import { TouchableCard } from './Card';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Typography } from './Typography';

interface ListRowProps {
  title: string;
  description?: string;
  leading?: ReactNode;
  /** Trailing content. */
  children?: ReactNode;
}

export function ListRow({ title, description, leading, children }: ListRowProps) {
  const styles = useStyles();
  return (
    <Row style={styles.row}>
      {leading}
      <Column gap="none" fills>
        <Typography variant="strong">{title}</Typography>
        {description ? (
          <Typography variant="caption" colour="muted">
            {description}
          </Typography>
        ) : null}
      </Column>
      {children}
    </Row>
  );
}

/** A ListRow on a pressable card. The trailing content defaults to a chevron. */
export function LinkRow({
  onPress,
  children,
  ...rowProps
}: ListRowProps & { onPress: () => void }) {
  const styles = useStyles();
  return (
    <TouchableCard onPress={() => onPress()} style={styles.card}>
      <ListRow {...rowProps}>
        {children ?? <Icon name="chevron-right" size={24} colour="muted" />}
      </ListRow>
    </TouchableCard>
  );
}

const useStyles = createThemedStyles(({ radius, size, space }) => ({
  row: { minHeight: size.target, gap: space.md - 4 },
  card: { borderRadius: radius.panel, paddingVertical: space.sm },
}));
