import { MAX_LAYERS, drawingSchema, layerSchema } from '@sureline/core/drawing';
import { lessonIdSchema, timestampSchema } from '@sureline/core/progress';
import { z } from 'zod';
import { createJsonTextSchema } from '../../http/validation.js';

const DEFAULT_PAGE_SIZE = 30;
const MAX_PAGE_SIZE = 100;
const MAX_TITLE_LENGTH = 200;
const CURSOR_SEPARATOR = '~';

const idSchema = layerSchema.shape.id;

const metadataSchema = z.object({
  id: idSchema,
  title: z.string().trim().min(1).max(MAX_TITLE_LENGTH),
  lessonId: lessonIdSchema.nullish(),
  sessionId: idSchema.nullish(),
  layers: z.array(layerSchema.partial({ name: true, opacity: true })).max(MAX_LAYERS),
  createdAt: timestampSchema,
});

const cursorSchema = z
  .string()
  .transform((cursor) => cursor.split(CURSOR_SEPARATOR))
  .pipe(z.tuple([timestampSchema, idSchema]))
  .transform(([createdAt, id]) => ({ createdAt, id }));

export function formatCursor({ createdAt, id }) {
  return [createdAt, id].join(CURSOR_SEPARATOR);
}

export const artworkParamsSchema = z.object({ id: idSchema });

export const uploadSchema = z.object({
  metadata: createJsonTextSchema(metadataSchema),
  drawing: createJsonTextSchema(drawingSchema),
});

export const pageQuerySchema = z.object({
  cursor: cursorSchema.optional(),
  userId: z.uuid().optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});
