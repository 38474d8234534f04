import { z } from 'zod';
import { FAULTS } from '../coaching/index.js';
import { MAX_BRUSH_WIDTH, PAPER_COLOR, colorSchema, getPaintPasses } from '../drawing/index.js';
import { formatPolylinePath, getSum, simplifyPolyline } from '../geometry/index.js';
import { lessonIdSchema } from '../progress/index.js';
import { stopAtFirstInvalidItem } from '../validation/index.js';

const MAX_TILE_SHAPES = 300;
const MAX_TILE_PATH_CHARACTERS = 30_000;

/** In canvas units, which is under half a pixel on an enlarged tile. */
const SIMPLIFY_TOLERANCE = 1.2;

const pathsByStroke = new WeakMap();

function getSimplifiedPath(stroke) {
  if (!pathsByStroke.has(stroke)) {
    const points = simplifyPolyline(stroke.points, SIMPLIFY_TOLERANCE).map(({ x, y }) => ({
      x: Math.round(x),
      y: Math.round(y),
    }));
    pathsByStroke.set(stroke, formatPolylinePath(points));
  }
  return pathsByStroke.get(stroke);
}

function buildTileShape(stroke, opacity) {
  const { kind, color, width } = stroke;
  const path = getSimplifiedPath(stroke);
  if (kind === 'erase') return { path, stroke: PAPER_COLOR, width };
  return kind === 'fill' ? { path, fill: color, opacity } : { path, stroke: color, width, opacity };
}

const countPathCharacters = (shapes) => getSum(shapes.map(({ path }) => path.length));

/** Converts `drawing` to a small Picture for a tile. Shapes that exceed the limits are omitted. */
export function buildTileShapes(drawing) {
  const allShapes = getPaintPasses(drawing).flatMap(({ strokes, opacity }) =>
    strokes.map((stroke) => buildTileShape(stroke, opacity)),
  );
  const shapes = [];
  let characterCount = 0;
  for (const shape of allShapes.slice(0, MAX_TILE_SHAPES)) {
    if (characterCount + shape.path.length > MAX_TILE_PATH_CHARACTERS) continue;
    characterCount += shape.path.length;
    shapes.push(shape);
  }
  return shapes;
}

const countSchema = z.int().min(0).max(100_000);

const shapeSchema = z.object({
  path: z.string().regex(/^M-?\d+ -?\d+(L-?\d+ -?\d+)+$/),
  fill: colorSchema.optional(),
  stroke: colorSchema.optional(),
  width: z.number().min(0).max(MAX_BRUSH_WIDTH).optional(),
  opacity: z.number().min(0).max(1).optional(),
});

/** `missCount` is the number of consecutive strokes, up to the latest, that missed their guide. */
const lessonReportSchema = z.object({
  lessonId: lessonIdSchema,
  stepIndex: countSchema,
  stepCount: countSchema.min(1),
  isFinished: z.boolean(),
  stars: countSchema.max(3),
  missCount: countSchema,
  faults: z.partialRecord(z.enum(Object.keys(FAULTS)), countSchema),
  shapes: stopAtFirstInvalidItem(z.array(shapeSchema).max(MAX_TILE_SHAPES)).refine(
    (shapes) => countPathCharacters(shapes) <= MAX_TILE_PATH_CHARACTERS,
    `Expected at most ${MAX_TILE_PATH_CHARACTERS} path characters.`,
  ),
});

/** A report without `lesson` keeps the pupil's previous lesson on the tile. */
export const boardReportSchema = z.object({
  activity: z.enum(['home', 'lesson', 'trainer', 'group']),
  lesson: lessonReportSchema.optional(),
});
