import { CODE_LIFETIME_MINUTES } from '@sureline/core/accounts';
import { ApiError } from '../../http/errors.js';
import { createRateLimit } from '../../http/rateLimits.js';
import { issueCode } from './codes.js';
import { LIMITS } from './limits.js';
import { findAccountByEmail } from './users.js';

const TEXT_BY_PURPOSE = {
  signin: { subject: 'Your Sureline sign-in code', action: 'sign in' },
  confirm: { subject: 'Confirm your address for Sureline', action: 'confirm your e-mail address' },
  reset: { subject: 'Reset your Sureline password', action: 'choose a new password' },
};

const UNCONFIRMED_SIGN_IN_NOTICE =
  'This address hasn’t been confirmed yet, so to keep your account safe, this code also signs ' +
  'out your other devices and clears your password. You can choose a new one by resetting it.';

export function assertMailEnabled({ mailer }) {
  if (!mailer) {
    const message = 'This server can’t send e-mail yet. You can still draw as a guest.';
    throw new ApiError(403, 'mail_disabled', message);
  }
}

/** Mails a code for `purpose` if `email` has an account. The result does not disclose which. */
export async function mailCode(context, { email, purpose, ipAddress }) {
  const { pool, mailer, logger } = context;
  assertMailEnabled(context);
  await createRateLimit(pool, LIMITS.mailsPerIp).consume(ipAddress);
  await createRateLimit(pool, LIMITS.mailsPerEmail).consume(`${purpose}:${email}`);
  const account = await findAccountByEmail(pool, email);
  if (!account) return;

  const code = await issueCode(pool, account.id, purpose);
  try {
    await mailer.sendMail(formatCodeMail(account, purpose, code));
  } catch (error) {
    // SMTP error messages can quote the recipient.
    logger.warn({ code: error.code, responseCode: error.responseCode }, 'SMTP delivery failed');
    throw new ApiError(503, 'mail_failed', 'We couldn’t send the e-mail. Please try again soon.');
  }
}

function formatCodeMail(account, purpose, code) {
  const { subject, action } = TEXT_BY_PURPOSE[purpose];
  const paragraphs = [
    `Enter this code in Sureline to ${action}:`,
    code,
    `It works once, for the next ${CODE_LIFETIME_MINUTES} minutes.`,
    purpose === 'signin' && !account.emailConfirmed && UNCONFIRMED_SIGN_IN_NOTICE,
    'If you didn’t ask for it, you can ignore this e-mail.',
  ];
  return { to: account.email, subject, text: paragraphs.filter(Boolean).join('\n\n') };
}
