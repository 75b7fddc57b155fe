import escapeHtml from 'escape-html';
import type { Email } from '../interfaces/mailer';

/** All values are plain text; the layout escapes them. */
export interface EmailContent {
  subject: string;
  heading: string;
  paragraphs: string[];
  /** A value set in large type, such as an amount or a code. */
  highlight?: string;
  details?: { label: string; value: string }[];
  action?: { label: string; url: string };
}

export function renderEmail(senderName: string, content: EmailContent): Omit<Email, 'to'> {
  const lines = [
    content.heading,
    content.highlight,
    ...content.paragraphs,
    ...(content.details ?? []).map(({ label, value }) => `${label}: ${value}`),
    content.action && `${content.action.label}: ${content.action.url}`,
    senderName,
  ].filter((line) => line !== undefined);
  return {
    subject: content.subject,
    text: lines.join('\n\n'),
    html: lines.map((line) => `<p>${escapeHtml(line)}</p>`).join(''),
  };
}
