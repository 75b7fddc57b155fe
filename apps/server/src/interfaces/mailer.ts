export interface Email {
  to: string;
  subject: string;
  text: string;
  html: string;
  attachments?: { fileName: string; content: Buffer }[];
}

export interface Mailer {
  sendEmail(email: Email): Promise<void>;
}
