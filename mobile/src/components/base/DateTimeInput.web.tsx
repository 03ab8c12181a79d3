import { useTheme } from '../../styles/theme';
import type { DateTimeInputProps } from './dateTimeInputProps';

export function DateTimeInput({ label, mode, value, onChange }: DateTimeInputProps) {
  const { colours, dark, radius, size, space, typography } = useTheme();
  return (
    <input
      aria-label={label}
      type={mode}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      style={{
        backgroundColor: colours.surface,
        border: `1px solid ${colours.fieldLine}`,
        borderRadius: radius.control,
        boxSizing: 'border-box',
        color: colours.text,
        colorScheme: dark ? 'dark' : 'light',
        fontFamily: typography.body.fontFamily,
        fontSize: typography.body.fontSize,
        height: size.control,
        outlineColor: colours.primary,
        paddingInline: space.md,
        width: '100%',
      }}
    />
  );
}
