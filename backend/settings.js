import { z } from 'zod';
import { CONTENT_DIRECTORY } from './apps/library/index.js';

const originListSchema = z
  .string()
  .transform((text) => text.split(/[\s,]+/).filter(Boolean))
  .pipe(z.array(z.url({ protocol: /^https?$/ }).transform((url) => new URL(url).origin)));

const environmentSchema = z
  .object({
    DATABASE_URL: z
      .string('is required, for example postgres://user:password@localhost:5432/sureline')
      .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
    // One connection is held by the Socket.IO adapter's LISTEN.
    DATABASE_POOL_SIZE: z.coerce.number().int().min(3).default(10),
    HOST: z.string().default('0.0.0.0'),
    PORT: z.coerce.number().int().min(0).max(65535).default(3000),
    SMTP_URL: z
      .url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' })
      .optional(),
    MAIL_FROM: z.string().includes('@', 'must contain an e-mail address').optional(),
    CORS_ORIGINS: originListSchema.default([]),
    TRUST_PROXY_HOPS: z.coerce.number().int().min(0).default(0),
    CONTENT_DIRECTORY: z.string().default(CONTENT_DIRECTORY),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  })
  .refine((values) => !values.SMTP_URL || values.MAIL_FROM, {
    path: ['MAIL_FROM'],
    error: 'is required when SMTP_URL is set',
  });

/** Validates environment variables and returns the settings. Empty variables count as unset. */
export function parseSettings(environment) {
  const setVariables = Object.entries(environment).filter(([, value]) => value !== '');
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(setVariables));
  if (error) {
    const problems = error.issues.map(({ path, message }) => `${path[0]}: ${message}`);
    throw new Error(`Invalid settings. ${problems.join('; ')}`);
  }
  return {
    databaseUrl: data.DATABASE_URL,
    databasePoolSize: data.DATABASE_POOL_SIZE,
    host: data.HOST,
    port: data.PORT,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    corsOrigins: data.CORS_ORIGINS,
    trustProxyHops: data.TRUST_PROXY_HOPS,
    contentDirectory: data.CONTENT_DIRECTORY,
    logLevel: data.LOG_LEVEL,
  };
}
