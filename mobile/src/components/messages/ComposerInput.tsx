import { Input } from '../base/TextField';
import { COMPOSER_INPUT_STYLE, type ComposerInputProps } from './composerInputProps';

/** Grows with its text. The return key inserts a line break, as in phone messaging apps. */
export function ComposerInput({ label, value, onChange }: ComposerInputProps) {
  return (
    <Input
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      multiline
      style={COMPOSER_INPUT_STYLE}
    />
  );
}
