import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback that hands each parsed mail to `onMail` and delivers none. */
export async function startMailCatcher(onMail) {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, _session, done) =>
      simpleParser(stream)
        .then(onMail)
        .then(() => done(), done),
  });
  // A sender that is killed in mid-mail resets its connection.
  server.on('error', () => {});
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    settings: {
      SMTP_URL: `smtp://127.0.0.1:${server.server.address().port}`,
      MAIL_FROM: 'Tillsight <tillsight@example.com>',
    },
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
