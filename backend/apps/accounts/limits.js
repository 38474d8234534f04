import { secondsInDay, secondsInHour, secondsInMinute } from 'date-fns/constants';

/** The per-IP limits leave room for several classes behind one school address. */
export const LIMITS = {
  signInsPerIp: { name: 'signInsPerIp', limit: 120, windowSeconds: secondsInMinute },
  failuresPerIp: { name: 'failuresPerIp', limit: 150, windowSeconds: 15 * secondsInMinute },
  passwordFailures: { name: 'passwordFailures', limit: 10, windowSeconds: 15 * secondsInMinute },
  codeFailures: { name: 'codeFailures', limit: 20, windowSeconds: secondsInDay },
  mailsPerIp: { name: 'mailsPerIp', limit: 200, windowSeconds: secondsInHour },
  mailsPerEmail: { name: 'mailsPerEmail', limit: 5, windowSeconds: secondsInHour },
};
