import { Text, type TextProps } from 'react-native';
import { type Theme, useTheme } from '../../styles/theme';

export type ColourName = keyof Theme['colours'];
type TextVariant = keyof Theme['typography'];

const HEADING_LEVELS: Partial<Record<TextVariant, number>> = { brand: 1, title: 1, heading: 2 };

// Browsers need the width bounds to break a word that is longer than its container.
const WRAPPING_STYLE = { flexShrink: 1, minWidth: 0, maxWidth: '100%' } as const;

interface TypographyProps extends TextProps {
  variant?: TextVariant;
  colour?: ColourName;
  isCentered?: boolean;
  /** Takes the remaining width of a row. */
  fillsRow?: boolean;
}

export function Typography({
  variant = 'body',
  colour,
  isCentered,
  fillsRow,
  style,
  ...textProps
}: TypographyProps) {
  const { typography, colours } = useTheme();
  const headingLevel = HEADING_LEVELS[variant];
  const defaultColour = headingLevel === 1 ? 'heading' : 'text';
  return (
    <Text
      role={headingLevel ? 'heading' : undefined}
      aria-level={headingLevel}
      style={[
        typography[variant],
        WRAPPING_STYLE,
        { color: colours[colour ?? defaultColour] },
        isCentered && { textAlign: 'center' },
        fillsRow && { flex: 1 },
        style,
      ]}
      {...textProps}
    />
  );
}
