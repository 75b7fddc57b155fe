import escapeHtml from 'escape-html';
import type { EmailContent, EmailDetail, EmailItem, EmailLink } from './email-content';
import { DARK_STYLE_SHEET, renderStyle } from './html-styles';

const FONT_FAMILY = "Inter, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif";
/** Tables are the only layout that every mail client supports. */
const LAYOUT_TABLE = 'role="presentation" width="100%" cellpadding="0" cellspacing="0"';

function renderText(text: string): string {
  return escapeHtml(text).replace(/\r?\n/g, '<br>');
}

function renderHighlight(highlight: string, tone: EmailContent['highlightTone'] = 'primary'): string {
  const box = 'margin:20px 0;padding:20px 12px;border-radius:14px';
  const font = 'font-size:30px;line-height:38px;font-weight:700;text-align:center';
  return `<p ${renderStyle(tone, `${box};${font}`)}>${renderText(highlight)}</p>`;
}

function renderParagraph(paragraph: string): string {
  return `<p style="margin:16px 0 0">${renderText(paragraph)}</p>`;
}

function renderItemRow({ title, detail }: EmailItem): string {
  return `<tr><td colspan="2" ${renderStyle('row', 'padding:12px 0')}>
    <span style="font-weight:600">${renderText(title)}</span><br>
    <span ${renderStyle('muted', 'font-size:14px')}>${renderText(detail)}</span>
  </td></tr>`;
}

function renderDetailRow({ label, value }: EmailDetail): string {
  return `<tr valign="top">
    <td ${renderStyle('row', 'padding:12px 16px 12px 0;white-space:nowrap')}>
      <span ${renderStyle('muted')}>${renderText(label)}</span>
    </td>
    <td align="right" ${renderStyle('row', 'padding:12px 0;font-weight:600')}>${renderText(value)}</td>
  </tr>`;
}

function renderButton({ label, url }: EmailLink): string {
  const linkStyle = 'display:block;padding:14px;border-radius:14px;font-weight:600;text-decoration:none';
  return `<table ${LAYOUT_TABLE} style="margin-top:20px"><tr>
    <td align="center" ${renderStyle('button', 'border-radius:14px;mso-padding-alt:14px')}>
      <a href="${escapeHtml(url)}" ${renderStyle('button', linkStyle)}>${renderText(label)}</a>
    </td>
  </tr></table>`;
}

function renderSecondaryLink({ label, url }: EmailLink): string {
  const linkStyle = 'display:inline-block;padding:10px;font-weight:600;text-decoration:none';
  return `<p style="margin:8px 0 0;text-align:center">
    <a href="${escapeHtml(url)}" ${renderStyle('link', linkStyle)}>${renderText(label)}</a>
  </p>`;
}

function renderFooterLink({ label, url }: EmailLink): string {
  return `<br><a href="${escapeHtml(url)}" ${renderStyle('muted')}>${renderText(label)}</a>`;
}

function renderCardContent(content: EmailContent): string {
  const { heading, highlight, highlightTone, paragraphs, items = [], details = [], action } = content;
  const rows = [...items.map(renderItemRow), ...details.map(renderDetailRow)];
  return `
    <h1 style="margin:0;font-size:22px;line-height:28px;letter-spacing:-0.02em">${renderText(heading)}</h1>
    ${highlight ? renderHighlight(highlight, highlightTone) : ''}
    ${paragraphs.map(renderParagraph).join('')}
    ${rows.length > 0 ? `<table ${LAYOUT_TABLE} style="margin-top:20px">${rows.join('')}</table>` : ''}
    ${action ? renderButton(action) : ''}
    ${content.secondaryAction ? renderSecondaryLink(content.secondaryAction) : ''}`;
}

export function renderHtmlPart(senderName: string, content: EmailContent): string {
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>${escapeHtml(content.subject)}</title>
  <style>${DARK_STYLE_SHEET}</style>
</head>
<body ${renderStyle('page', 'margin:0')}>
  <table ${LAYOUT_TABLE} ${renderStyle('page')}><tr>
    <td align="center" style="padding:24px 12px">
      <table ${LAYOUT_TABLE}
        style="max-width:520px;font-family:${FONT_FAMILY};font-size:16px;line-height:24px;word-break:break-word">
        <tr><td ${renderStyle('header', 'padding:20px 24px;border-radius:18px 18px 0 0;font-size:17px;font-weight:600')}>
          ${renderText(senderName)}
        </td></tr>
        <tr><td ${renderStyle('card', 'padding:28px 24px 24px;border-radius:0 0 18px 18px')}>
          ${renderCardContent(content)}
        </td></tr>
        <tr><td align="center" ${renderStyle('muted', 'padding:20px 24px;font-size:14px')}>
          Sent with HOA Board${content.unsubscribe ? renderFooterLink(content.unsubscribe) : ''}
        </td></tr>
      </table>
    </td>
  </tr></table>
</body>
</html>`;
}
