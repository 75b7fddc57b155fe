import escapeHtml from 'escape-html';
import type { EmailContent, EmailDetail, EmailLink } from './email-content';

// Mail clients drop style sheets and lack modern layout, so this file uses tables and inline styles.

const COLORS = {
  background: '#F5F5F1',
  surface: '#FFFFFF',
  border: '#E1E3DD',
  text: '#15201B',
  textMuted: '#56625C',
  primary: '#14634B',
  primarySoft: '#E0EFE7',
  hero: '#103F32',
};
const FONT_FAMILY = "Inter, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif";
const LAYOUT_TABLE = 'role="presentation" cellpadding="0" cellspacing="0"';

function renderText(text: string): string {
  return escapeHtml(text).replace(/\r?\n/g, '<br>');
}

function renderHighlight(highlight: string): string {
  return `<p style="margin:20px 0;padding:20px 8px;border-radius:14px;background:${COLORS.primarySoft};color:${COLORS.hero};
    font-size:32px;line-height:40px;font-weight:700;text-align:center">${renderText(highlight)}</p>`;
}

function renderParagraph(paragraph: string): string {
  return `<p style="margin:16px 0 0">${renderText(paragraph)}</p>`;
}

function renderDetails(details: EmailDetail[]): string {
  const cellStyle = `padding:12px 0;border-bottom:1px solid ${COLORS.border};vertical-align:top`;
  const rows = details.map(
    ({ label, value }) => `<tr>
      <th scope="row" align="left" style="${cellStyle};padding-right:16px;color:${COLORS.textMuted};
        font-weight:400">${renderText(label)}</th>
      <td align="right" style="${cellStyle};min-width:96px;font-weight:600">${renderText(value)}</td>
    </tr>`,
  );
  return `<table width="100%" cellpadding="0" cellspacing="0"
    style="margin-top:24px;border-top:1px solid ${COLORS.border}">${rows.join('')}</table>`;
}

function renderButton({ label, url }: EmailLink): string {
  return `<table ${LAYOUT_TABLE} style="margin-top:28px"><tr>
    <td style="border-radius:14px;background:${COLORS.primary};mso-padding-alt:14px 28px">
      <a href="${escapeHtml(url)}" style="display:block;padding:14px 28px;color:${COLORS.surface};font-weight:600;
        text-decoration:none">${renderText(label)}</a>
    </td>
  </tr></table>`;
}

function renderFooterLink({ label, url }: EmailLink): string {
  return `<br><a href="${escapeHtml(url)}" style="color:${COLORS.textMuted}">${renderText(label)}</a>`;
}

function renderBody({ heading, highlight, paragraphs, details = [], action }: EmailContent): string {
  return `
    <h1 style="margin:0;font-size:24px;line-height:30px;letter-spacing:-0.02em">${renderText(heading)}</h1>
    ${highlight ? renderHighlight(highlight) : ''}
    ${paragraphs.map(renderParagraph).join('')}
    ${details.length > 0 ? renderDetails(details) : ''}
    ${action ? renderButton(action) : ''}`;
}

export function renderHtmlPart(senderName: string, content: EmailContent): string {
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${escapeHtml(content.subject)}</title>
</head>
<body style="margin:0;background:${COLORS.background}">
  <table ${LAYOUT_TABLE} width="100%" style="background:${COLORS.background}"><tr>
    <td align="center" style="padding:24px 12px">
      <table ${LAYOUT_TABLE} width="100%" style="max-width:560px;color:${COLORS.text};font-family:${FONT_FAMILY};
        font-size:16px;line-height:24px;word-break:break-word">
        <tr><td style="padding:20px 28px;border-radius:18px 18px 0 0;background:${COLORS.hero};color:${COLORS.surface};
          font-size:18px;font-weight:700">${renderText(senderName)}</td></tr>
        <tr><td style="padding:32px 28px;border-radius:0 0 18px 18px;background:${COLORS.surface}">
          ${renderBody(content)}
        </td></tr>
        <tr><td align="center" style="padding:20px 28px;color:${COLORS.textMuted};font-size:14px">
          Sent with HOA Board${content.unsubscribe ? renderFooterLink(content.unsubscribe) : ''}
        </td></tr>
      </table>
    </td>
  </tr></table>
</body>
</html>`;
}
