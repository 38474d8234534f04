import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/**
 * Starts a loopback SMTP server that passes each mail to `onMessage({to, subject, text})`.
 * `environment` in the result holds the settings that make the backend use it.
 */
export async function startMailCatcher(onMessage) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, _session, callback) {
      simpleParser(stream)
        .then(({ to, subject, text }) => onMessage({ to: to.text, subject, text }))
        .then(() => callback(), callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    environment: {
      SMTP_URL: `smtp://127.0.0.1:${listener.address().port}`,
      MAIL_FROM: 'Sureline <hello@sureline.test>',
    },
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
