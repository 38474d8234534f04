const FRAME_ID = 'print-frame';

/** Prints `html` from a frame, because expo-print on the web prints the app's own page. */
export async function printHtml(html) {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, srcdoc: html });
  Object.assign(frame.style, { position: 'fixed', visibility: 'hidden' });
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow.print();
}
