import { z } from 'zod';

const SKILL_LEVELS = ['new', 'some', 'experienced'];
export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
export const MAX_DISPLAY_NAME_LENGTH = 40;
export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 15;

const EMAIL_MESSAGE = 'Enter an e-mail address, like name@example.com.';
const CODE_MESSAGE = `Enter the ${CODE_LENGTH} digits from the e-mail.`;
const LONG_PASSWORD_MESSAGE = `Use at most ${MAX_PASSWORD_LENGTH} characters.`;

export const emailSchema = z
  .string(EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(254, EMAIL_MESSAGE)
  .pipe(z.email(EMAIL_MESSAGE));

const newPasswordSchema = z
  .string('Choose a password.')
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
  .max(MAX_PASSWORD_LENGTH, LONG_PASSWORD_MESSAGE);

export const passwordSchema = z
  .string('Enter your password.')
  .min(1, 'Enter your password.')
  .max(MAX_PASSWORD_LENGTH, LONG_PASSWORD_MESSAGE);

const codeSchema = z
  .string(CODE_MESSAGE)
  .overwrite((code) => code.replace(/\s/g, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), CODE_MESSAGE);

const displayNameSchema = z
  .string('Enter your name.')
  .trim()
  .min(1, 'Enter your name.')
  .max(MAX_DISPLAY_NAME_LENGTH, `Use at most ${MAX_DISPLAY_NAME_LENGTH} characters.`);

export const skillLevelSchema = z.enum(SKILL_LEVELS);

export const guestSignInSchema = z.object({
  guest: z.literal(true),
  skillLevel: skillLevelSchema.optional(),
});

export const passwordSignInSchema = z.object({ email: emailSchema, password: passwordSchema });

export const codeSignInSchema = z.object({ email: emailSchema, code: codeSchema });

export const registerSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  displayName: displayNameSchema.optional(),
  skillLevel: skillLevelSchema.optional(),
});

export const requestCodeSchema = z.object({
  email: emailSchema,
  purpose: z.enum(['signin', 'reset']),
});

export const confirmEmailSchema = z.object({ code: codeSchema });

export const resetPasswordSchema = z.object({
  email: emailSchema,
  code: codeSchema,
  password: newPasswordSchema,
});

export const updateProfileSchema = z
  .strictObject({
    displayName: displayNameSchema,
    skillLevel: skillLevelSchema,
    pressureEnabled: z.boolean(),
    leftHanded: z.boolean(),
  })
  .partial();
