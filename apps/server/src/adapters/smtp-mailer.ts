import { createTransport, type SendMailOptions } from 'nodemailer';
import parseAddresses from 'nodemailer/lib/addressparser';
import * as v from 'valibot';
import { ConfigurationError } from '../errors';
import { EmailRejectedError, type Email, type Mailer } from '../interfaces/mailer';

interface SmtpOptions {
  host: string;
  port: number;
  user?: string;
  password?: string;
  from: string;
  timeoutMs?: number;
}

const DEFAULT_TIMEOUT_MS = 30_000;
/** Mail services refuse a client that opens many connections at once. */
const MAX_CONNECTION_COUNT = 3;
/** Bounds the whole send, with its wait for a pooled connection, as a multiple of `timeoutMs`. */
const SEND_TIMEOUT_FACTOR = 2;

/** Matches a missing login (530), a refused sender (5.1.7, 5.1.8), a sending quota (5.4.5) or a policy (5.7.x). */
const SENDER_FAULT_PATTERN = /^530|^\d{3}[ -]5\.(1\.[78]|4\.5|7\.\d+)\b/;

/**
 * A permanent refusal of the recipient or the message. A fault of the sender is retried instead, because the
 * e-mail can go out once the settings are fixed. Servers often delay such a refusal until RCPT TO or DATA.
 */
const rejectionSchema = v.object({
  permanent: v.literal(true),
  command: v.picklist(['RCPT TO', 'DATA']),
  responseCode: v.number(),
  response: v.pipe(
    v.string(),
    v.check((response) => !SENDER_FAULT_PATTERN.test(response)),
  ),
});

function toMailOptions(email: Email, senderAddress: string): SendMailOptions {
  const { to, senderName, subject, text, html, unsubscribeUrl, attachments = [] } = email;
  return {
    from: { name: senderName, address: senderAddress },
    to: { name: '', address: to },
    subject,
    text,
    html,
    attachments: attachments.map(({ fileName, content }) => ({ filename: fileName, content })),
    headers: {
      'Auto-Submitted': 'auto-generated',
      ...(unsubscribeUrl !== undefined && {
        'List-Unsubscribe': { prepared: true, value: `<${unsubscribeUrl}>` },
        'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
      }),
    },
  };
}

export function createSmtpMailer(options: SmtpOptions): Mailer {
  const { host, port, user, password, from, timeoutMs = DEFAULT_TIMEOUT_MS } = options;
  const senderAddress = parseAddresses(from)[0]?.address;
  if (!senderAddress) {
    throw new ConfigurationError('MAIL_FROM must be an e-mail address');
  }
  const credentials = user === undefined ? {} : { auth: { user, pass: password }, requireTLS: true };
  const transport = createTransport({
    host,
    port,
    ...credentials,
    pool: true,
    maxConnections: MAX_CONNECTION_COUNT,
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
  return {
    async sendEmail(email) {
      const signal = AbortSignal.timeout(timeoutMs * SEND_TIMEOUT_FACTOR);
      try {
        await transport.sendMail({ ...toMailOptions(email, senderAddress), signal });
      } catch (error) {
        if (v.is(rejectionSchema, error)) {
          throw new EmailRejectedError(
            `SMTP server rejected the e-mail: command=${error.command}, responseCode=${error.responseCode}`,
          );
        }
        throw error;
      }
    },
  };
}
