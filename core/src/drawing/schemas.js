import { z } from 'zod';
import { stopAtFirstInvalidItem } from '../validation/index.js';
import {
  MAX_BRUSH_WIDTH,
  MAX_COORDINATE,
  MAX_DRAWING_POINTS,
  MAX_DRAWING_STROKES,
  MAX_LAYERS,
  MAX_STROKE_POINTS,
  MIN_BRUSH_WIDTH,
  MIN_COORDINATE,
  countPoints,
} from './limits.js';

const idSchema = z.string().regex(/^[\w-]{1,64}$/, 'Expected 1-64 letters, digits, "_" or "-".');
const coordinateSchema = z.number().min(MIN_COORDINATE).max(MAX_COORDINATE);
const fractionSchema = z.number().min(0).max(1);

export const colorSchema = z
  .string()
  .regex(/^#[0-9a-f]{6}([0-9a-f]{2})?$/i, 'Expected #rrggbb or #rrggbbaa.');

export const pointSchema = z.object({
  x: coordinateSchema,
  y: coordinateSchema,
  t: z.number(),
  p: fractionSchema.optional(),
});

export const strokeSchema = z.object({
  id: idSchema,
  kind: z.enum(['ink', 'erase', 'fill']).default('ink'),
  points: stopAtFirstInvalidItem(z.array(pointSchema).min(1).max(MAX_STROKE_POINTS)),
  width: z.number().min(MIN_BRUSH_WIDTH).max(MAX_BRUSH_WIDTH),
  color: colorSchema,
  hasPressure: z.boolean().default(false),
  layerId: idSchema,
  authorId: idSchema.optional(),
  stepIndex: z.int().min(0).optional(),
  depth: z.int().optional(),
});

export const layerSchema = z.object({
  id: idSchema,
  name: z.string().min(1).max(40),
  visible: z.boolean(),
  order: z.int().min(0),
  opacity: fractionSchema,
});

export const drawingSchema = z.object({
  strokes: stopAtFirstInvalidItem(z.array(strokeSchema).max(MAX_DRAWING_STROKES)).refine(
    (strokes) => countPoints(strokes) <= MAX_DRAWING_POINTS,
    `Expected at most ${MAX_DRAWING_POINTS} points in all.`,
  ),
  layers: stopAtFirstInvalidItem(z.array(layerSchema).min(1).max(MAX_LAYERS)),
});
