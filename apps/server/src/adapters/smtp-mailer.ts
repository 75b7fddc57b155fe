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
export const MAX_CONNECTION_COUNT = 3;
/** Bounds the whole send, with its wait for a pooled connection, as a multiple of `timeoutMs`. */
const SEND_TIMEOUT_FACTOR = 2;

/** A missing login (530), a refused sender (5.1.7, 5.1.8), a sending quota (5.4.5) or a policy (5.7.x). */
const SENDER_FAULT_CODE_PATTERN = /^530|^\d{3}[ -]5\.(1\.[78]|4\.5|7\.\d+)\b/;
/** Not every server sends an enhanced status code. */
const SENDER_FAULT_TEXT_PATTERN = /\b(sender|sending|from address|relay(ing)? |authenticat|unauthori[sz]ed)/i;
/** An unknown mailbox or domain, or a malformed address. */
const RECIPIENT_FAULT_CODE_PATTERN = /^\d{3}[ -]5\.1\.[123]\b/;
/** 552 without an enhanced status code, either code for an oversized message, or words to that effect. */
const SIZE_FAULT_PATTERN =
  /^552(?![ -]5\.)|^\d{3}[ -]5\.(2\.3|3\.4)\b|message (size|length|(is )?too (big|large|long))/i;

const refusalSchema = v.object({
  command: v.picklist(['MAIL FROM', 'RCPT TO', 'DATA']),
  response: v.string(),
});

/**
 * True for a 5xx reply about the recipient or the message's size. Anything else can succeed once the operator has
 * fixed the account. Servers often delay a refusal of the sender until RCPT TO or the end of DATA.
 */
function isPermanentRefusal(command: string, reply: string): boolean {
  const isSenderFault = SENDER_FAULT_CODE_PATTERN.test(reply) || SENDER_FAULT_TEXT_PATTERN.test(reply);
  const isRecipientFault =
    command === 'RCPT TO' && (RECIPIENT_FAULT_CODE_PATTERN.test(reply) || !isSenderFault);
  return reply.startsWith('5') && (isRecipientFault || SIZE_FAULT_PATTERN.test(reply));
}

/** The error of a refusal has the server's reply for the log, without `recipientAddress`. */
function throwSendError(error: unknown, recipientAddress: string): never {
  if (!v.is(refusalSchema, error)) {
    throw error;
  }
  const reply = error.response.replaceAll(recipientAddress, '[recipient]');
  const message = `SMTP server refused the e-mail: command=${error.command}, reply=${reply}`;
  throw isPermanentRefusal(error.command, reply) ? new EmailRejectedError(message) : new Error(message);
}

function toMailOptions(email: Email, senderAddress: string): SendMailOptions {
  const { to, senderName, replyTo, subject, text, html, unsubscribeUrl, attachments = [] } = email;
  return {
    from: { name: senderName, address: senderAddress },
    to: { name: '', address: to },
    replyTo: replyTo && { name: senderName, address: replyTo },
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
        throwSendError(error, email.to);
      }
    },
  };
}
