import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

/** Starts an SMTP server on loopback for the current test. `messages` collects what it accepts. */
export async function startSmtpServer(serverOptions = {}) {
  const messages = [];
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 10,
    onData(stream, session, respond) {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream).then((message) => {
        messages.push({ ...message, recipients });
        respond();
      }, respond);
    },
    ...serverOptions,
  });
  // The server emits an error when a client disconnects in the middle of a message.
  server.on('error', () => undefined);
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => server.close());
  return { port: listener.address().port, messages };
}
