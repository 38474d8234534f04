import nodemailer from 'nodemailer';

const SMTP_TIMEOUT_MS = 8000;

/** Returns a nodemailer transport, or null when `smtpUrl` is not set. */
export function createMailer({ smtpUrl, mailFrom }) {
  if (!smtpUrl) return null;
  // nodemailer reads transport options from the query string of a connection URL.
  const url = new URL(smtpUrl);
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!url.searchParams.has(option)) url.searchParams.set(option, SMTP_TIMEOUT_MS);
  }
  return nodemailer.createTransport(url.href, { from: mailFrom });
}
