import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { createSmtpMailer } from '../../src/adapters/smtp-mailer';
import { EmailRejectedError } from '../../src/interfaces/mailer';
import { startSmtpServer } from '../support/smtp';

const EMAIL = {
  to: 'dana@example.com',
  senderName: 'Cañada Court',
  subject: 'Pool opens',
  text: 'Bring a towel.',
  html: '<p>Bring a towel.</p>',
};

async function createMailerWithServer(serverOptions = {}, mailerOptions = {}) {
  const { port, messages } = await startSmtpServer(serverOptions);
  const mailer = createSmtpMailer({
    host: '127.0.0.1',
    port,
    from: 'HOA Board <mail@example.com>',
    ...mailerOptions,
  });
  return { mailer, messages };
}

function createRefusal(responseCode, message = 'Refused') {
  return (_address, _session, respond) => respond(Object.assign(new Error(message), { responseCode }));
}

function createDataRefusal(responseCode, message) {
  const refuse = createRefusal(responseCode, message);
  return (stream, session, respond) => stream.resume().on('end', () => refuse(stream, session, respond));
}

test('sends a plain-text part and an HTML part', async () => {
  const { mailer, messages } = await createMailerWithServer();

  await mailer.sendEmail(EMAIL);

  expect(messages).toMatchObject([
    { recipients: [EMAIL.to], subject: EMAIL.subject, text: EMAIL.text, html: EMAIL.html },
  ]);
});

test("sends from the configured address under the community's name", async () => {
  const { mailer, messages } = await createMailerWithServer();

  await mailer.sendEmail({ ...EMAIL, senderName: 'Cañada, "East" <HOA>' });

  expect(messages[0].from.value).toEqual([{ name: 'Cañada, "East" <HOA>', address: 'mail@example.com' }]);
});

test('sends the Reply-To address', async () => {
  const { mailer, messages } = await createMailerWithServer();

  await mailer.sendEmail({ ...EMAIL, replyTo: 'board@example.com' });

  expect(messages[0].replyTo.value).toMatchObject([{ address: 'board@example.com' }]);
});

test('sends an attachment', async () => {
  const { mailer, messages } = await createMailerWithServer();
  const content = Buffer.from('%PDF-1.7');

  await mailer.sendEmail({ ...EMAIL, attachments: [{ fileName: 'Notice 1.pdf', content }] });

  expect(messages[0].attachments).toMatchObject([
    { filename: 'Notice 1.pdf', contentType: 'application/pdf', content },
  ]);
});

test('adds the one-click unsubscribe headers', async () => {
  const { mailer, messages } = await createMailerWithServer();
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
  const { mailer, messages } = await createMailerWithServer();

  await mailer.sendEmail({ ...EMAIL, [fieldName]: 'Pool\r\nCc: tom@example.com' });

  expect(messages[0].headers.has('cc')).toBe(false);
});

test.each([
  ['a 5xx reply to the recipient', { onRcptTo: createRefusal(550) }],
  ['an unknown mailbox', { onRcptTo: createRefusal(550, '5.1.1 User unknown in relay recipient table') }],
  ['an oversized message', { onData: createDataRefusal(552, '5.3.4 Error: message file too big') }],
  ["SES's size limit", { onData: createDataRefusal(554, 'Message length is more than 10485760 bytes long') }],
])('reports %s as permanent', async (_description, handlers) => {
  const { mailer } = await createMailerWithServer(handlers);

  await expect(mailer.sendEmail(EMAIL)).rejects.toBeInstanceOf(EmailRejectedError);
});

test.each([
  ['a 4xx reply to the recipient', { onRcptTo: createRefusal(451) }],
  ['a 5xx reply to the sender', { onMailFrom: createRefusal(550) }],
  ['a missing login', { onRcptTo: createRefusal(530, 'Authentication required') }],
  ['a refusal to relay', { onRcptTo: createRefusal(554, '5.7.1 Relay access denied') }],
  ['an exhausted quota', { onRcptTo: createRefusal(550, '5.4.5 Daily sending limit exceeded') }],
  ['a delayed refusal of the sender', { onRcptTo: createRefusal(550, 'Sender verify failed') }],
  ['a bare refusal to relay', { onRcptTo: createRefusal(550, 'relay not permitted') }],
  [
    "SendGrid's unverified sender",
    { onData: createDataRefusal(550, 'The from address does not match a verified Sender Identity.') },
  ],
  [
    "SES's unverified sender",
    { onData: createDataRefusal(554, 'Message rejected: Email address is not verified.') },
  ],
  ['a content filter', { onData: createDataRefusal(552, '5.7.0 This message was blocked') }],
])('reports %s as temporary', async (_description, handlers) => {
  const { mailer } = await createMailerWithServer(handlers);

  await expect(mailer.sendEmail(EMAIL)).rejects.not.toBeInstanceOf(EmailRejectedError);
});

test.each([451, 550])(
  "puts a %i reply in the error, without the recipient's address",
  async (responseCode) => {
    const onRcptTo = createRefusal(responseCode, '<dana@example.com> is unavailable');
    const { mailer } = await createMailerWithServer({ onRcptTo });

    await expect(mailer.sendEmail(EMAIL)).rejects.toThrow(
      `reply=${responseCode} <[recipient]> is unavailable`,
    );
  },
);

test('times out when the server stops replying', async () => {
  const { mailer } = await createMailerWithServer({ onRcptTo: () => undefined }, { timeoutMs: 300 });

  await expect(mailer.sendEmail(EMAIL)).rejects.toThrow(/timeout|abort/i);
});

test('refuses to send credentials without TLS', async () => {
  const { mailer } = await createMailerWithServer({}, { user: 'board', password: 'secret' });

  await expect(mailer.sendEmail(EMAIL)).rejects.toMatchObject({ code: 'ETLS' });
});

test('sends a burst to a server that allows three connections', async () => {
  const { mailer, messages } = await createMailerWithServer({ maxClients: 3 });

  await Promise.all(range(20).map(() => mailer.sendEmail(EMAIL)));

  expect(messages).toHaveLength(20);
});
