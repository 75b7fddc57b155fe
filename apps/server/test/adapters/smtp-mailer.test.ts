import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { createSmtpMailer } from '../../src/adapters/smtp-mailer';
import { EmailRejectedError } from '../../src/interfaces/mailer';

const EMAIL = {
  to: 'dana@example.com',
  senderName: 'Cañada Court',
  subject: 'Pool opens',
  text: 'Bring a towel.',
  html: '<p>Bring a towel.</p>',
};

async function startSmtpServer(handlers = {}, mailerOptions = {}) {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 10,
    async onData(stream, session, respond) {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      messages.push({ ...(await simpleParser(stream)), recipients });
      respond();
    },
    ...handlers,
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => smtpServer.close());
  const mailer = createSmtpMailer({
    host: '127.0.0.1',
    port: listener.address().port,
    from: 'HOA Board <mail@example.com>',
    ...mailerOptions,
  });
  return { mailer, messages };
}

function createRefusal(responseCode) {
  return (_address, _session, respond) => respond(Object.assign(new Error('Refused'), { responseCode }));
}

test('sends a plain-text part and an HTML part', async () => {
  const { mailer, messages } = await startSmtpServer();

  await mailer.sendEmail(EMAIL);

  expect(messages).toMatchObject([
    { recipients: [EMAIL.to], subject: EMAIL.subject, text: EMAIL.text, html: EMAIL.html },
  ]);
});

test("sends from the configured address under the community's name", async () => {
  const { mailer, messages } = await startSmtpServer();

  await mailer.sendEmail({ ...EMAIL, senderName: 'Cañada, "East" <HOA>' });

  expect(messages[0].from.value).toEqual([{ name: 'Cañada, "East" <HOA>', address: 'mail@example.com' }]);
});

test('sends an attachment', async () => {
  const { mailer, messages } = await startSmtpServer();
  const content = Buffer.from('%PDF-1.7');

  await mailer.sendEmail({ ...EMAIL, attachments: [{ fileName: 'Notice 1.pdf', content }] });

  expect(messages[0].attachments).toMatchObject([
    { filename: 'Notice 1.pdf', contentType: 'application/pdf', content },
  ]);
});

test('adds the one-click unsubscribe headers', async () => {
  const { mailer, messages } = await startSmtpServer();
  const unsubscribeUrl = `https://hoa.example.com/unsubscribe?token=${'a'.repeat(300)}`;

  await mailer.sendEmail({ ...EMAIL, unsubscribeUrl });

  expect(messages[0].headerLines.map(({ line }) => line)).toEqual(
    expect.arrayContaining([
      `List-Unsubscribe: <${unsubscribeUrl}>`,
      'List-Unsubscribe-Post: List-Unsubscribe=One-Click',
    ]),
  );
});

test.each(['subject', 'senderName'])('adds no header for a line break in %s', async (fieldName) => {
  const { mailer, messages } = await startSmtpServer();

  await mailer.sendEmail({ ...EMAIL, [fieldName]: 'Pool\r\nCc: tom@example.com' });

  expect(messages[0].headers.has('cc')).toBe(false);
});

test('reports a 5xx reply to the recipient as permanent', async () => {
  const { mailer } = await startSmtpServer({ onRcptTo: createRefusal(550) });

  await expect(mailer.sendEmail(EMAIL)).rejects.toBeInstanceOf(EmailRejectedError);
});

test.each([
  ['a 4xx reply to the recipient', { onRcptTo: createRefusal(451) }],
  ['a 5xx reply to the sender', { onMailFrom: createRefusal(550) }],
])('reports %s as temporary', async (_description, handlers) => {
  const { mailer } = await startSmtpServer(handlers);

  await expect(mailer.sendEmail(EMAIL)).rejects.not.toBeInstanceOf(EmailRejectedError);
});

test('times out when the server stops replying', async () => {
  const { mailer } = await startSmtpServer({ onRcptTo: () => undefined }, { timeoutMs: 300 });

  await expect(mailer.sendEmail(EMAIL)).rejects.toMatchObject({ code: 'ETIMEDOUT' });
});

test('refuses to send credentials without TLS', async () => {
  const { mailer } = await startSmtpServer({}, { user: 'board', password: 'secret' });

  await expect(mailer.sendEmail(EMAIL)).rejects.toMatchObject({ code: 'ETLS' });
});
