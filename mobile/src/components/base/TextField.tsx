import type { ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { createThemedStyles, useTheme } from '../../styles/theme';
import { Callout } from './Callout';
import { Column } from './Layout';
import { Typography } from './Typography';

interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** The label, hint and error around a form control. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  return (
    <Column gap="xs">
      <Typography variant="strong">{label}</Typography>
      {children}
      {error ? <Callout tone="error" message={error} /> : null}
      {hint && !error ? (
        <Typography variant="caption" colour="muted">
          {hint}
        </Typography>
      ) : null}
    </Column>
  );
}

export function Input({
  isInvalid,
  style,
  ...inputProps
}: TextInputProps & { isInvalid?: boolean }) {
  const styles = useStyles();
  const { colours } = useTheme();
  return (
    <TextInput
      aria-invalid={isInvalid}
      placeholderTextColor={colours.placeholder}
      style={[styles.input, isInvalid && styles.invalid, style]}
      {...inputProps}
    />
  );
}

export function TextField({ label, hint, error, ...inputProps }: FieldProps & TextInputProps) {
  return (
    <Field label={label} hint={hint} error={error}>
      <Input aria-label={label} isInvalid={Boolean(error)} {...inputProps} />
    </Field>
  );
}

const useStyles = createThemedStyles(({ colours, radius, size, space, typography }) => ({
  input: {
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colours.text,
    backgroundColor: colours.surface,
    borderColor: colours.fieldLine,
    borderRadius: radius.control,
    borderWidth: 1,
    minHeight: size.control,
    outlineColor: colours.primary,
    paddingHorizontal: space.md,
  },
  invalid: { borderColor: colours.danger },
}));
