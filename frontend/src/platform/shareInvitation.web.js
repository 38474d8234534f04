import { setStringAsync } from 'expo-clipboard';

/** Copies `message`, because desktop browsers have no share sheet. */
export async function shareInvitation(message) {
  if (!(await setStringAsync(message))) throw new Error('The browser refused clipboard access.');
  return { isCopied: true };
}
