import { printAsync } from 'expo-print';

/** In points. iOS ignores the document's own page margins. */
const PAGE_MARGINS = { top: 34, right: 34, bottom: 34, left: 34 };

/** Opens the print dialog for the document `html`. */
export async function printHtml(html) {
  await printAsync({ html, margins: PAGE_MARGINS }).catch((error) => {
    // iOS rejects when the user closes the dialog without printing.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}
