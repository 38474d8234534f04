import { z } from 'zod';
import { childNameSchema, consentSchema } from '../family/index.js';
import { lessonIdSchema, localDateSchema } from '../progress/index.js';
import { joinCodeSchema } from '../rooms/index.js';
import { stopAtFirstInvalidItem } from '../validation/index.js';
import { PASSWORD_LENGTH, PASSWORD_PICTURE_IDS } from './passwordPictures.js';
import { findDuplicateName } from './roster/displayNames.js';

export const MAX_CLASSES = 30;
export const MAX_PUPILS = 60;
export const MAX_ASSIGNMENTS = 100;
const MAX_CLASS_NAME_LENGTH = 40;
export const MAX_GROUP_PROMPT_LENGTH = 60;

const CLASS_NAME_MESSAGE = 'Give your class a name.';

const classNameSchema = z
  .string(CLASS_NAME_MESSAGE)
  .trim()
  .min(1, CLASS_NAME_MESSAGE)
  .max(MAX_CLASS_NAME_LENGTH, `Use at most ${MAX_CLASS_NAME_LENGTH} characters.`);

const pupilNamesSchema = stopAtFirstInvalidItem(
  z
    .array(childNameSchema)
    .min(1, 'Add at least one pupil.')
    .max(MAX_PUPILS, `A class can have up to ${MAX_PUPILS} pupils.`),
).superRefine((names, context) => {
  const name = findDuplicateName(names);
  if (name) context.addIssue(`Two pupils are called “${name}”. Add a letter to one of them.`);
});

export const addPupilsSchema = z.object({
  pupilNames: pupilNamesSchema,
  hasConsent: consentSchema,
});

/** The device generates `id`, so repeating the request creates one class. */
export const createClassSchema = addPupilsSchema.extend({
  id: z.uuid().optional(),
  name: classNameSchema,
});

export const updateClassSchema = z
  .strictObject({ name: classNameSchema, isSignInOpen: z.boolean(), arePensDown: z.boolean() })
  .partial();

export const dueDateSchema = z.object({ dueDate: localDateSchema });

export const assignmentSchema = dueDateSchema.extend({
  kind: z.enum(['lesson', 'course', 'trainer']),
  targetId: lessonIdSchema,
});

export const groupsSchema = z.object({
  prompt: z
    .string()
    .trim()
    .max(MAX_GROUP_PROMPT_LENGTH, `Use at most ${MAX_GROUP_PROMPT_LENGTH} characters.`)
    .optional(),
});

export const classCodeSchema = z.object({ code: joinCodeSchema });

/** `classId` is the class that the device last knew by this code. */
export const rosterRequestSchema = classCodeSchema.extend({ classId: z.uuid().optional() });

export const pupilSignInSchema = classCodeSchema.extend({
  pupilId: z.uuid(),
  picturePassword: z.array(z.enum(PASSWORD_PICTURE_IDS)).length(PASSWORD_LENGTH),
});
