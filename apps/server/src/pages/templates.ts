import { readFileSync } from 'node:fs';
import { Eta } from 'eta';

/** The content of a page, before `renderDocument` puts it in the layout. */
export interface PageView {
  title: string;
  html: string;
  statusCode?: number;
}

export interface MessagePage {
  title: string;
  message: string;
  /** With `url` the button is a link; without, it posts to the page's own URL. */
  action?: { label: string; url?: string };
}

const eta = new Eta();

/** Compiles an Eta file, in which `<%= it.name %>` escapes its value. Its classes come from `layout.eta`. */
export function compileTemplate<Data extends { title: string }>(fileUrl: URL): (data: Data) => PageView {
  const template = eta.compile(readFileSync(fileUrl, 'utf8'));
  return (data) => ({ title: data.title, html: eta.render(template, data) });
}

export const renderMessagePage = compileTemplate<MessagePage>(new URL('message.eta', import.meta.url));

export const renderDocument = compileTemplate<PageView>(new URL('layout.eta', import.meta.url));
