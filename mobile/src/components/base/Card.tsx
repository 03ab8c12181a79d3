import type { ComponentProps } from 'react';
import { createThemedStyles } from '../../styles/theme';
import { Column } from './Layout';
import { Touchable } from './Touchable';

export function Card({ style, ...columnProps }: ComponentProps<typeof Column>) {
  const styles = useStyles();
  return <Column style={[styles.card, style]} {...columnProps} />;
}

export function TouchableCard({ style, ...touchableProps }: ComponentProps<typeof Touchable>) {
  const styles = useStyles();
  return <Touchable style={[styles.card, styles.spaced, style]} {...touchableProps} />;
}

const useStyles = createThemedStyles(({ colours, radius, shadow, space }) => ({
  card: {
    backgroundColor: colours.surface,
    borderRadius: radius.card,
    boxShadow: shadow.card,
    padding: space.md,
  },
  spaced: { gap: space.xs + 2 },
}));
