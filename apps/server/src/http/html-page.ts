import escapeHtml from 'escape-html';
import type { FastifyReply } from 'fastify';

/** All values are plain text. */
export interface PageContent {
  heading: string;
  message: string;
  /** With `url` the button is a link; without, it posts to the page's own URL. */
  action?: { label: string; url?: string };
}

const STYLE = `
  body { margin: 0; min-height: 100vh; display: grid; place-items: center; background: #103f32; color: #fff;
    font: 17px/1.45 system-ui, sans-serif; text-align: center; }
  main { max-width: 340px; padding: 24px; overflow-wrap: anywhere; }
  h1 { font-size: 28px; line-height: 1.2; letter-spacing: -0.02em; }
  p { color: #b9d6ca; }
  .action { display: inline-block; margin-top: 12px; padding: 15px 32px; border: 0; border-radius: 14px;
    background: #d9f08b; color: #12301f; font: inherit; font-weight: 600; text-decoration: none; cursor: pointer; }
`;

function renderAction({ label, url }: NonNullable<PageContent['action']>): string {
  return url === undefined
    ? `<form method="post"><button class="action">${escapeHtml(label)}</button></form>`
    : `<a class="action" href="${escapeHtml(url)}">${escapeHtml(label)}</a>`;
}

/** Sends a one-message page, for links that open in a browser. */
export function sendHtmlPage(reply: FastifyReply, { heading, message, action }: PageContent): FastifyReply {
  const html = `<!doctype html>
    <html lang="en">
      <meta name="viewport" content="width=device-width, initial-scale=1">
      <title>HOA Board</title>
      <style>${STYLE}</style>
      <main><h1>${escapeHtml(heading)}</h1><p>${escapeHtml(message)}</p>${action ? renderAction(action) : ''}</main>
    </html>`;
  return reply
    .type('text/html; charset=utf-8')
    .header('cache-control', 'no-store')
    .header('referrer-policy', 'no-referrer')
    .header(
      'content-security-policy',
      "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'",
    )
    .send(html);
}
