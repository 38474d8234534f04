import escapeHtml from 'escape-html';

// The content box of 180 by 255 mm fits both A4 and US Letter.
const BASE_CSS = `
  @page { margin: 12mm }
  * { box-sizing: border-box; margin: 0; padding: 0 }
  body {
    font-family: Nunito, ui-rounded, system-ui, sans-serif; color: #212529;
    print-color-adjust: exact; -webkit-print-color-adjust: exact;
  }
  svg { display: block; width: 100% }
  .page { width: 180mm; margin: 0 auto }
  .page + .page { break-before: page; page-break-before: always }
  .muted { color: #5f676f }`;

/** Returns an HTML document. `pages` holds the already escaped HTML of each printed page. */
export function formatPrintDocument({ title, css, pages }) {
  return `<!DOCTYPE html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width">
        <title>${escapeHtml(title)}</title>
        <style>${BASE_CSS}${css}</style>
      </head>
      <body>${pages.map((page) => `<section class="page">${page}</section>`).join('')}</body>
    </html>`;
}

export function splitIntoPages(items, itemsPerPage) {
  return Array.from({ length: Math.ceil(items.length / itemsPerPage) }, (_value, pageIndex) =>
    items.slice(pageIndex * itemsPerPage, (pageIndex + 1) * itemsPerPage),
  );
}
