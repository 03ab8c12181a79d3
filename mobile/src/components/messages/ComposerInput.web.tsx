import type { TextInputKeyPressEvent } from 'react-native';
import { Input } from '../base/TextField';
import { COMPOSER_INPUT_STYLE, type ComposerInputProps } from './composerInputProps';

const AUTO_HEIGHT_STYLE = { ...COMPOSER_INPUT_STYLE, fieldSizing: 'content' };

/** Enter submits, and Shift+Enter inserts a line break. */
export function ComposerInput({ label, value, onChange, onSubmit }: ComposerInputProps) {
  function handleKeyPress(event: TextInputKeyPressEvent) {
    const { key, shiftKey, isComposing } = event.nativeEvent as unknown as KeyboardEvent;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    onSubmit();
  }

  return (
    <Input
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      onKeyPress={handleKeyPress}
      multiline
      style={AUTO_HEIGHT_STYLE}
    />
  );
}
