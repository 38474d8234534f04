const REVOKE_DELAY_MS = 60_000;

/** Downloads the file, because desktop browsers have no share sheet. */
export async function shareFile({ fileName, mimeType, content }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), REVOKE_DELAY_MS);
}
