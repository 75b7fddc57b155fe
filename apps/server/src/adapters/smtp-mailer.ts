import { createTransport } from 'nodemailer';
import type { Mailer } from '../interfaces/mailer';

interface SmtpOptions {
  host: string;
  port: number;
  user?: string;
  password?: string;
  from: string;
}

export function createSmtpMailer({ host, port, user, password, from }: SmtpOptions): Mailer {
  const credentials = user === undefined ? {} : { auth: { user, pass: password }, requireTLS: true };
  const transport = createTransport({ host, port, ...credentials });
  return {
    async sendEmail({ attachments = [], ...email }) {
      await transport.sendMail({
        ...email,
        from,
        attachments: attachments.map(({ fileName, content }) => ({ filename: fileName, content })),
      });
    },
  };
}
