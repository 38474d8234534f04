import { CATEGORY_IDS } from '@sureline/core/lessons';
import { z } from 'zod';

const createTextSchema = (maxLength) => z.string().trim().min(1).max(maxLength);

export const idSchema = z
  .string()
  .max(64)
  .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'an id must be lower-case letters, digits and hyphens');

export const manifestSchema = z
  .strictObject({
    title: createTextSchema(60),
    description: createTextSchema(240),
    category: z.enum(CATEGORY_IDS),
    level: z.int().min(1).max(5),
    order: z.int().min(0),
    isFree: z.boolean().default(false),
    isCalm: z.boolean().default(false),
    audience: z.enum(['general', 'kids']).default('general'),
    startFor: z.enum(['new', 'some', 'experienced']).optional(),
    publishedAt: z.iso.date('must be a date in the form YYYY-MM-DD').nullable().default(null),
    cover: idSchema.optional(),
    lessons: z.array(idSchema).min(1),
  })
  .refine(({ cover, lessons }) => !cover || lessons.includes(cover), {
    path: ['cover'],
    message: 'must be listed in lessons',
  });

export const lessonSettingsSchema = z.object({
  title: createTextSchema(60),
  focus: createTextSchema(40),
  calm: z.stringbool().default(false),
  free: z.stringbool().default(false),
});

export const stepSettingsSchema = z.object({
  label: createTextSchema(14),
  title: createTextSchema(36),
  instruction: createTextSchema(130),
  tolerance: z.coerce.number().min(10).max(80).default(40),
  tools: z
    .string()
    .transform((tools) => tools.split(/[\s,]+/))
    .pipe(z.array(z.enum(['brush', 'lasso', 'eraser', 'color'])))
    .default(['brush', 'lasso']),
  directed: z.stringbool().default(false),
  guide: z.enum(['full', 'faint', 'dots']).default('full'),
  layer: z.enum(['main', 'construction']).default('main'),
});
