import { Share } from 'react-native';

/** Opens the share sheet. `isCopied` tells the caller to confirm, which only the web needs. */
export async function shareInvitation(message) {
  await Share.share({ message });
  return { isCopied: false };
}
