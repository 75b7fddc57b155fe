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

/** A 5xx reply to AUTH or MAIL FROM is a fault in the settings instead: the e-mail can go out once they are fixed. */
const rejectionSchema = v.object({
  permanent: v.literal(true),
  command: v.picklist(['RCPT TO', 'DATA']),
  responseCode: v.number(),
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
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
  return {
    async sendEmail(email) {
      try {
        await transport.sendMail(toMailOptions(email, senderAddress));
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
