import { textIsAllowed } from '@frutear/core/filter';
import { Refusal } from '../errors';

/** Every text that another walker will read passes through here. */
export function requireAllowedText(fields: Record<string, string | null | undefined>): void {
  for (const [field, text] of Object.entries(fields)) {
    if (text && !textIsAllowed(text)) throw new Refusal('text_not_allowed', { field });
  }
}
