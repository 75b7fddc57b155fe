export interface Email {
  to: string;
  /** The display name in the From header. */
  senderName: string;
  replyTo?: string;
  subject: string;
  text: string;
  html: string;
  /** Accepts a one-click POST (RFC 8058). */
  unsubscribeUrl?: string;
  attachments?: { fileName: string; content: Buffer }[];
}

/** The mail server permanently refused the recipient or the message's size, so a retry cannot succeed. */
export class EmailRejectedError extends Error {}

export interface Mailer {
  /** Throws `EmailRejectedError` for a permanent refusal. Any other error may be temporary. */
  sendEmail(email: Email): Promise<void>;
}
