import escapeHtml from 'escape-html';
import QRCode from 'qrcode';
import { AVATARS } from '../../family/index.js';
import { formatPictureSvg } from '../../lessons/index.js';
import { formatJoinCode } from '../../rooms/index.js';
import { PASSWORD_PICTURES } from '../passwordPictures.js';
import { formatPrintDocument, splitIntoPages } from './page.js';

const CARDS_PER_PAGE = 8;

const LONG_NAME_LENGTH = 14;

const CSS = `
  .page { display: grid; grid-template-columns: 90mm 90mm; grid-auto-rows: 61mm }
  .card {
    display: flex; flex-direction: column; justify-content: space-between;
    padding: 4.5mm; border: 0.2mm dashed #adb5bd;
  }
  header, .credentials, ol { display: flex; align-items: center; gap: 2.5mm }
  .avatar { flex: 0 0 15mm; border-radius: 50%; overflow: hidden }
  h1 { font-size: 20pt; line-height: 1.1; overflow-wrap: anywhere }
  h1.long { font-size: 12pt }
  p { font-size: 8.5pt; overflow-wrap: anywhere }
  .credentials { justify-content: space-between; text-align: center }
  ol { list-style: none; gap: 1.5mm }
  li { width: 17.5mm; padding: 1.5mm 1mm; border: 0.3mm solid #dee2e6; border-radius: 3mm; font-size: 7.5pt }
  .code { width: 21mm; font-size: 10pt; font-weight: 700; white-space: nowrap }
  .code svg { padding: 1mm }`;

function formatPasswordPicture(pictureId, index) {
  const { name, shapes } = PASSWORD_PICTURES[pictureId];
  return `<li><b>${index + 1}</b>${formatPictureSvg(shapes)}${name}</li>`;
}

/** Resolves to printable HTML with a card for each of `pupils`. The QR code opens `joinUrl`. */
export async function formatSignInCards({ name, code, pupils, joinUrl }) {
  const qrSvg = await QRCode.toString(joinUrl, { type: 'svg', margin: 0 });

  function formatCard({ displayName, avatar, picturePassword }) {
    const { shapes, background } = AVATARS[avatar];
    return `
      <article class="card">
        <header>
          <div class="avatar">${formatPictureSvg(shapes, { background })}</div>
          <div>
            <h1 dir="auto" class="${displayName.length > LONG_NAME_LENGTH ? 'long' : ''}">${escapeHtml(displayName)}</h1>
            <p class="muted">${escapeHtml(name)}</p>
          </div>
        </header>
        <div class="credentials">
          <ol>${picturePassword.map(formatPasswordPicture).join('')}</ol>
          <div class="code">${qrSvg}${escapeHtml(formatJoinCode(code))}</div>
        </div>
        <p class="muted">Scan the code, or choose <b>Join my class</b> in Sureline. Tap your name, then your three pictures.</p>
      </article>`;
  }

  const pages = splitIntoPages(pupils.map(formatCard), CARDS_PER_PAGE).map((cards) =>
    cards.join(''),
  );
  return formatPrintDocument({ title: `${name}: sign-in cards`, css: CSS, pages });
}
