import { getRandomValues } from 'expo-crypto';

/** A 128-bit idempotency key. `randomUUID` is not used because browsers limit it to HTTPS. */
export function createClientId(): string {
  return getRandomValues(new Uint32Array(4)).join('-');
}
