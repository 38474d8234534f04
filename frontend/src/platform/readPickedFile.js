import { File } from 'expo-file-system';

/** Resolves to the text of an expo-document-picker asset. */
export function readPickedFile(asset) {
  return new File(asset.uri).text();
}
