import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseSettings } from './settings.js';

const DATABASE_URL = 'postgres://localhost/sureline';

test('by default no proxy or foreign origin is trusted, and mail is off', () => {
  const { trustProxyHops, corsOrigins, smtpUrl } = parseSettings({ DATABASE_URL, SMTP_URL: '' });
  assert.deepEqual([trustProxyHops, corsOrigins, smtpUrl], [0, [], undefined]);
});

test('the error names every invalid variable', () => {
  assert.throws(
    () => parseSettings({ PORT: 'eighty', CORS_ORIGINS: '*' }),
    /DATABASE_URL.*PORT.*CORS_ORIGINS/,
  );
});

test('SMTP_URL requires MAIL_FROM', () => {
  assert.throws(() => parseSettings({ DATABASE_URL, SMTP_URL: 'smtp://localhost' }), /MAIL_FROM/);
});
