/** expo-file-system does not run in browsers, where the asset carries a DOM File. */
export function readPickedFile(asset) {
  return asset.file.text();
}
