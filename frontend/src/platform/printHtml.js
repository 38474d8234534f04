import { printAsync } from 'expo-print';

/** In points. iOS paginates before the paper is chosen, and ignores the document's own margins. */
const A4_PAGE = { width: 595, height: 842, margins: { top: 24, right: 24, bottom: 24, left: 24 } };

/** Opens the print dialog for the document `html`. */
export async function printHtml(html) {
  await printAsync({ html, ...A4_PAGE }).catch((error) => {
    // iOS rejects when the user closes the dialog without printing.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}
