import { getRandomBytes } from 'expo-crypto';
import { v4 as createUuid } from 'uuid';

/** A random UUID. Browsers withhold crypto.randomUUID on plain HTTP, as on a school network. */
export function createId() {
  return createUuid({ random: getRandomBytes(16) });
}
