import type { Email } from '../interfaces/mailer';
import type { EmailContent } from './email-content';
import { renderHtmlPart } from './html-part';

export type { EmailContent };

function renderTextPart(senderName: string, content: EmailContent): string {
  const { heading, highlight, paragraphs, items, details, action, secondaryAction, unsubscribe } = content;
  return [
    heading,
    highlight,
    content.quote && content.quote.replace(/^/gm, '> '),
    ...paragraphs,
    items?.map(({ title, detail }) => `- ${title} (${detail})`).join('\n'),
    details?.map(({ label, value }) => `${label}: ${value}`).join('\n'),
    action && `${action.label}: ${action.url}`,
    secondaryAction && `${secondaryAction.label}: ${secondaryAction.url}`,
    ...(content.closingParagraphs ?? []),
    `-- \n${senderName}`,
    unsubscribe && `${unsubscribe.label}: ${unsubscribe.url}`,
  ]
    .filter(Boolean)
    .join('\n\n');
}

export function renderEmail(senderName: string, content: EmailContent): Omit<Email, 'to'> {
  return {
    senderName,
    subject: content.subject,
    text: renderTextPart(senderName, content),
    html: renderHtmlPart(senderName, content),
    unsubscribeUrl: content.unsubscribe?.url,
  };
}
