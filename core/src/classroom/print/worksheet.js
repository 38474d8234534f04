import escapeHtml from 'escape-html';
import { MAIN_LAYER_ID } from '../../drawing/index.js';
import { flattenPath, formatPolylinePath, getPolylineLength } from '../../geometry/index.js';
import { buildLessonPicture, buildStepShapes, formatPictureSvg } from '../../lessons/index.js';
import { formatPrintDocument, splitIntoPages } from './page.js';

const STEPS_PER_PAGE = 12;
/** Up to this many steps are laid out in three columns, and more in four. */
const MAX_LARGE_STEPS = 9;

const EARLIER_LINE = { stroke: '#b8bec5', width: 7 };
const NEW_LINE = { stroke: '#005cbf', width: 12 };
const TRACING_LINE = { stroke: '#b8bec5', width: 4 };
const START_DOT = { stroke: '#005cbf', width: 11 };

const CSS = `
  header { display: flex; align-items: center; gap: 6mm; margin-bottom: 6mm }
  header > div:first-child { flex: 1 }
  h1 { font-size: 26pt; line-height: 1.15 }
  h2 { font-size: 15pt; margin-bottom: 4mm }
  p { font-size: 11pt; margin-top: 1.5mm }
  .name { margin-top: 11mm; padding-bottom: 1mm; border-bottom: 0.3mm solid #868e96 }
  .reference { flex: 0 0 52mm }
  .frame { border: 0.3mm solid #dee2e6; border-radius: 4mm; overflow: hidden }
  ol { display: grid; gap: 4mm; list-style: none }
  li { break-inside: avoid }
  h3 { font-size: 9.5pt; margin-top: 1.5mm }
  li p { font-size: 8pt; margin-top: 0.5mm }`;

function buildLines(steps, style) {
  return steps
    .filter(({ kind }) => kind === 'ink')
    .flatMap(buildStepShapes)
    .map((shape) => ({ ...shape, ...style, width: isDot(shape.path) ? shape.width : style.width }));
}

function isDot(path) {
  return getPolylineLength(flattenPath(path)[0]) === 0;
}

function buildStartDots(steps) {
  return steps
    .filter(({ directed }) => directed)
    .flatMap(({ guidePaths }) => guidePaths)
    .map((path) => ({ path: formatPolylinePath(flattenPath(path)[0].slice(0, 1)), ...START_DOT }));
}

/** An ink step shows its new lines over the earlier ones, and a fill step the picture so far. */
function buildStepPicture({ backdrop, steps }, step) {
  const earlierSteps = steps.slice(0, steps.indexOf(step));
  if (step.kind === 'fill') return buildLessonPicture({ backdrop, steps: [...earlierSteps, step] });
  return [
    ...backdrop,
    ...buildOutlines(earlierSteps, EARLIER_LINE),
    ...buildLines([step], NEW_LINE),
  ];
}

/** A painting has shapes without ink lines, so the edges of its fills are drawn too. */
function buildOutlines(steps, style) {
  const edges = buildLessonPicture({ backdrop: [], steps })
    .filter(({ fill }) => fill)
    .map(({ path }) => ({ path, fill: '#ffffff', stroke: style.stroke, width: style.width / 2 }));
  return [...edges, ...buildLines(steps, style)];
}

function formatTracingPage({ title, focus, picture, backdrop, steps }) {
  const mainSteps = steps.filter(({ layerId }) => layerId === MAIN_LAYER_ID);
  const tracing = [
    ...backdrop,
    ...buildOutlines(mainSteps, TRACING_LINE),
    ...buildStartDots(mainSteps),
  ];
  return `
    <header>
      <div>
        <p class="muted">Sureline · ${escapeHtml(focus)}</p>
        <h1>${escapeHtml(title)}</h1>
        <p>Trace the grey lines, each in one sure stroke.</p>
        <p class="name muted">Name</p>
      </div>
      <div class="reference frame">${formatPictureSvg(picture)}</div>
    </header>
    <div class="frame">${formatPictureSvg(tracing)}</div>`;
}

function formatStepsPage(lesson, steps) {
  const items = steps.map(
    (step) => `
      <li>
        <div class="frame">${formatPictureSvg(buildStepPicture(lesson, step))}</div>
        <h3>${step.index + 1}. ${escapeHtml(step.title)}</h3>
        <p class="muted">${escapeHtml(step.instruction)}</p>
      </li>`,
  );
  const columnCount = steps.length > MAX_LARGE_STEPS ? 4 : 3;
  return `
    <h2>${escapeHtml(lesson.title)}, step by step</h2>
    <ol style="grid-template-columns: repeat(${columnCount}, 1fr)">${items.join('')}</ol>`;
}

/** Returns printable HTML for `lesson`: a page to trace, then its steps as pictures. */
export function formatWorksheet(lesson) {
  const stepPages = splitIntoPages(
    lesson.steps.filter(({ scored }) => scored),
    STEPS_PER_PAGE,
  );
  return formatPrintDocument({
    title: `${lesson.title}: worksheet`,
    css: CSS,
    pages: [formatTracingPage(lesson), ...stepPages.map((steps) => formatStepsPage(lesson, steps))],
  });
}
