import { hash, verify } from '@node-rs/argon2';

/** Hashes a password, PIN or code with Argon2id. NFKC makes it independent of the keyboard. */
export function hashSecret(secret) {
  return hash(secret.normalize('NFKC'));
}

/** Returns whether `secret` matches `secretHash`. A missing hash takes as long, and fails. */
export async function verifySecret(secretHash, secret) {
  if (secretHash) return verify(secretHash, secret.normalize('NFKC'));
  await hashSecret(secret);
  return false;
}
