import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

/** Starts an SMTP listener on a free loopback port for the current test. */
export async function startSmtpServer(options = {}) {
  const messages = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, accept) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      messages.push({ recipients, source: await text(stream) });
      accept();
    },
    ...options,
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => new Promise((resolve) => server.close(resolve)));
  const environment = {
    SMTP_URL: `smtp://127.0.0.1:${server.server.address().port}`,
    MAIL_FROM: 'Field Visit <no-reply@example.com>',
  };
  return { messages, environment };
}
