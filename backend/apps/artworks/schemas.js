import { randomUUID } from 'node:crypto';
import { MAX_LAYERS, drawingSchema, layerSchema } from '@sureline/core/drawing';
import { lessonIdSchema, timestampSchema } from '@sureline/core/progress';
import { stopAtFirstInvalidItem } from '@sureline/core/validation';
import { z } from 'zod';
import { createJsonTextSchema } from '../../http/validation.js';

const DEFAULT_PAGE_SIZE = 30;
const MAX_PAGE_SIZE = 100;
const MAX_TITLE_LENGTH = 200;
const DEFAULT_TITLE = 'My picture';
const CURSOR_SEPARATOR = '~';

const idSchema = layerSchema.shape.id;

const metadataSchema = z.object({
  id: idSchema.default(() => randomUUID()),
  title: z.string().trim().min(1).max(MAX_TITLE_LENGTH).default(DEFAULT_TITLE),
  lessonId: lessonIdSchema.nullish(),
  sessionId: idSchema.nullish(),
  layers: stopAtFirstInvalidItem(
    z.array(layerSchema.partial({ name: true, opacity: true })).max(MAX_LAYERS),
  ),
  createdAt: timestampSchema.default(() => new Date().toISOString()),
});

const cursorSchema = z
  .string()
  .transform((cursor) => cursor.split(CURSOR_SEPARATOR))
  .pipe(z.tuple([timestampSchema, idSchema]))
  .transform(([createdAt, id]) => ({ createdAt, id }));

function formatCursor({ createdAt, id }) {
  return [createdAt, id].join(CURSOR_SEPARATOR);
}

/** Returns `{artworks, nextCursor}` from the `rows` of a query for `limit` + 1 artworks. */
export function buildArtworkPage(rows, limit) {
  const artworks = rows.slice(0, limit);
  return { artworks, nextCursor: rows.length > limit ? formatCursor(artworks.at(-1)) : null };
}

export const artworkParamsSchema = z.object({ id: idSchema });

export const uploadSchema = z.object({
  metadata: createJsonTextSchema(metadataSchema),
  drawing: createJsonTextSchema(drawingSchema).optional(),
});

export const pageQuerySchema = z.object({
  cursor: cursorSchema.default({ createdAt: 'infinity', id: '' }),
  userId: z.uuid().optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});
