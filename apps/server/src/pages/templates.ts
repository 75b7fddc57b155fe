import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { PRIVACY_POLICY_PATH } from '@hoa/contract';
import { memoize } from 'es-toolkit';
import { Eta } from 'eta';

/** The content of a page, before `renderDocument` puts it in the layout. */
export interface PageView {
  title: string;
  html: string;
  statusCode?: number;
  /** Replaces the product's name. Such a page is opened once from a message, so it loads the small font. */
  letterhead?: { communityName: string; unitName: string; contactUrl: string | null };
}

export interface MessagePage {
  title: string;
  message: string;
  /** With `url` the button is a link; without, it posts to `formUrl` or else to the page's own URL. */
  action?: { label: string; url?: string; formUrl?: string };
}

const eta = new Eta();

const readIcon = memoize((iconName: string) =>
  readFileSync(createRequire(import.meta.url).resolve(`lucide-static/icons/${iconName}.svg`), 'utf8'),
);

/** Returns the HTML of a Lucide icon in a tinted tile. Neither parameter is escaped. */
function renderTile(
  iconName: string,
  tone: 'primary' | 'neutral' | 'danger' | 'brand' | 'plain' = 'primary',
): string {
  return `<span class="tile ${tone}" aria-hidden="true">${readIcon(iconName)}</span>`;
}

/**
 * Compiles an Eta file, in which `<%= it.name %>` escapes its value and `<%~ it.renderTile('wallet') %>` draws an
 * icon. Its classes come from `layout.eta`.
 */
export function compileTemplate<Data extends { title: string }>(fileUrl: URL): (data: Data) => PageView {
  const template = eta.compile(readFileSync(fileUrl, 'utf8'));
  return (data) => ({ title: data.title, html: eta.render(template, { ...data, renderTile }) });
}

export const renderMessagePage = compileTemplate<MessagePage>(new URL('message.eta', import.meta.url));

const renderLayout = compileTemplate<PageView & { privacyPath: string }>(
  new URL('layout.eta', import.meta.url),
);

export function renderDocument(view: PageView): string {
  return renderLayout({ ...view, privacyPath: PRIVACY_POLICY_PATH }).html;
}
