import { z } from 'zod';
import { MAX_DISPLAY_NAME_LENGTH, passwordSchema } from '../accounts/index.js';
import { AVATAR_IDS } from './art/avatars.js';

export const MAX_FAMILY_CHILDREN = 8;
export const PIN_LENGTH = 4;

/** What an adult agrees to, by their role. The statement is stored with each child's profile. */
export const CONSENT_STATEMENTS = {
  parent:
    'I am this child’s parent or guardian. I agree to Sureline keeping their name, animal, ' +
    'drawings and practice until I delete them.',
  teacher:
    'My school allows me to add these pupils. I agree to Sureline keeping their first names, ' +
    'animals, drawings and practice until I delete them.',
};

const NAME_MESSAGE = 'Enter a first name or nickname.';
const PIN_MESSAGE = `Enter ${PIN_LENGTH} digits.`;

export const childNameSchema = z
  .string(NAME_MESSAGE)
  .trim()
  .min(1, NAME_MESSAGE)
  .max(MAX_DISPLAY_NAME_LENGTH, `Use at most ${MAX_DISPLAY_NAME_LENGTH} characters.`);

const avatarSchema = z.enum(AVATAR_IDS, 'Choose an animal.');

export const consentSchema = z.literal(true, 'Tick the box to agree.');

export const pinSchema = z
  .string(PIN_MESSAGE)
  .regex(new RegExp(`^\\d{${PIN_LENGTH}}$`), PIN_MESSAGE);

const childFields = {
  displayName: childNameSchema,
  avatar: avatarSchema,
  leftHanded: z.boolean().optional(),
};

/** The device generates `id`, so repeating the request creates one child. */
export const createChildSchema = z.strictObject({
  ...childFields,
  id: z.uuid().optional(),
  hasConsent: consentSchema,
});

export const updateChildSchema = z.strictObject(childFields).partial();

/** The first PIN needs no `password`. */
export const setPinSchema = z.object({ pin: pinSchema, password: passwordSchema.optional() });

export const resetPinSchema = z.object({ password: passwordSchema, pin: pinSchema });
