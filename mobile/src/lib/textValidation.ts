import { textIsAllowed } from '@frutear/core/filter';
import { characterCount, cleanLine } from '@frutear/core/text';
import { t } from 'i18next';

/** Checks a single-line field that other users will read. Returns the error text, if any. */
export function validatePublicText(
  input: string,
  length: { min: number; max: number },
): string | undefined {
  const text = cleanLine(input);
  const count = characterCount(text);
  if (count < length.min) return count === 0 ? t('common.required') : t('common.tooShort', length);
  if (count > length.max) return t('common.tooLong', length);
  return textIsAllowed(text) ? undefined : t('common.textNotAllowed');
}
