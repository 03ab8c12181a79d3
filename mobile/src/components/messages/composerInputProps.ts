export interface ComposerInputProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
  onSubmit: () => void;
}

export const COMPOSER_INPUT_STYLE = { flex: 1, maxHeight: 130, paddingTop: 15, paddingBottom: 15 };
