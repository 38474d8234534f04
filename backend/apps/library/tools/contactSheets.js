import { PAPER_COLOR } from '@sureline/core/drawing';
import { buildLessonPicture, buildStepShapes, formatPictureSvg } from '@sureline/core/lessons';
import escapeHtml from 'escape-html';
import sharp from 'sharp';

const CELL_SIZE = 480;
const CAPTION_HEIGHT = 34;
const CELL_GAP = 10;
const COLUMN_COUNT = 4;
const SHEET_COLOR = '#dee2e6';
const HIGHLIGHT_COLOR = '#007bff';
const LASSO_COLOR = '#c5cbd1';

function formatCell({ shapes, caption }, index) {
  const x = CELL_GAP + (index % COLUMN_COUNT) * (CELL_SIZE + CELL_GAP);
  const y = CELL_GAP + Math.floor(index / COLUMN_COUNT) * (CELL_SIZE + CAPTION_HEIGHT);
  return `<g transform="translate(${x} ${y})">
    ${formatPictureSvg(shapes, { size: CELL_SIZE, background: PAPER_COLOR })}
    <text y="${CELL_SIZE + 20}" font-family="sans-serif" font-size="16">${escapeHtml(caption)}</text>
  </g>`;
}

function renderSheet(cells) {
  const width = CELL_GAP + Math.min(cells.length, COLUMN_COUNT) * (CELL_SIZE + CELL_GAP);
  const height = CELL_GAP + Math.ceil(cells.length / COLUMN_COUNT) * (CELL_SIZE + CAPTION_HEIGHT);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    ${cells.map(formatCell).join('')}
  </svg>`;
  return sharp(Buffer.from(svg)).flatten({ background: SHEET_COLOR }).png().toBuffer();
}

function buildOutlineShapes(step, stroke, width) {
  return step.guidePaths.map((path) => ({ path, stroke, width }));
}

function buildGuideCell({ steps, minutes }) {
  const lassoShapes = steps
    .filter((step) => step.kind === 'fill')
    .flatMap((step) => buildOutlineShapes(step, LASSO_COLOR, 2));
  const inkShapes = steps
    .filter((step) => step.kind === 'ink')
    .flatMap((step) => {
      const opacity = step.layerId === 'construction' ? 0.35 : 1;
      return buildStepShapes(step).map((shape) => ({ ...shape, opacity }));
    });
  return {
    shapes: [...lassoShapes, ...inkShapes],
    caption: `${steps.length - 1} steps, ${inkShapes.length} strokes, ${lassoShapes.length} regions, ${minutes} min`,
  };
}

function buildStepCell({ backdrop, steps }, step) {
  const isFill = step.kind === 'fill';
  const drawnSteps = steps.slice(0, isFill ? step.index + 1 : step.index);
  return {
    shapes: [
      ...drawnSteps.filter(({ layerId }) => layerId === 'construction').flatMap(buildStepShapes),
      ...buildLessonPicture({ backdrop, steps: drawnSteps }),
      ...buildOutlineShapes(step, HIGHLIGHT_COLOR, isFill ? 4 : step.brushWidth),
    ],
    caption: `${step.index + 1}. ${step.title} (${step.guidePaths.length})`,
  };
}

/** Renders a PNG with the finished picture of each of `lessons` beside its bare guides. */
export function renderCourseSheet(lessons) {
  return renderSheet(
    lessons.flatMap((lesson) => [
      { shapes: lesson.picture, caption: lesson.id },
      buildGuideCell(lesson),
    ]),
  );
}

/** Renders a PNG with each scored step of `lesson` highlighted over the steps before it. */
export function renderStepSheet(lesson) {
  return renderSheet(
    lesson.steps.filter((step) => step.scored).map((step) => buildStepCell(lesson, step)),
  );
}
