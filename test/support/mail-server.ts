import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

/** An SMTP server on loopback that keeps what it is sent. */
export async function startMailServer() {
  const received: { to: string[]; message: string }[] = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map(({ address }) => address);
      received.push({ to, message: await text(stream) });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  return {
    settings: {
      SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
      MAIL_FROM: 'Wordwren <hello@example.com>',
    },
    messagesTo: (email: string) =>
      received.filter(({ to }) => to.includes(email)).map(({ message }) => message),
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}

export function codeIn(message: string) {
  return message.match(/ (\d{6})\r?$/m)[1];
}
