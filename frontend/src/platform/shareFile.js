import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Opens the share sheet for `content`, a Uint8Array or string. `fileName` must match /^[\w.-]+$/. */
export async function shareFile({ fileName, mimeType, content }) {
  // On Android the receiver may read the file after shareAsync resolves, so the next share deletes it.
  const directory = new Directory(Paths.cache, 'shared');
  if (directory.exists) directory.delete();
  directory.create();
  const file = new File(directory, fileName);
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}
