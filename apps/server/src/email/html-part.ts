import { readFileSync } from 'node:fs';
import escapeHtml from 'escape-html';
import { Eta } from 'eta';
import type { EmailContent } from './email-content';

/** The app's color tokens, by CSS class. */
const COLOR_DECLARATIONS = {
  page: { light: 'background:#F5F5F1;', dark: 'background:#0E1311;' },
  header: { light: 'background:#103F32;color:#FFFFFF;', dark: 'background:#164838;color:#FFFFFF;' },
  card: { light: 'background:#FFFFFF;color:#15201B;', dark: 'background:#19201D;color:#EDF2EF;' },
  muted: { light: 'color:#56625C;', dark: 'color:#A2B0A9;' },
  quote: { light: 'border-left:3px solid #14634B;', dark: 'border-left-color:#6FD3AB;' },
  link: { light: 'color:#14634B;', dark: 'color:#6FD3AB;' },
  row: { light: 'border-top:1px solid #E1E3DD;', dark: 'border-top-color:#2B3530;' },
  button: { light: 'background:#14634B;color:#FFFFFF;', dark: 'background:#6FD3AB;color:#07261B;' },
  primary: { light: 'background:#E0EFE7;color:#103F32;', dark: 'background:#17352A;color:#6FD3AB;' },
  warning: { light: 'background:#FCF0D6;color:#855200;', dark: 'background:#372A10;color:#F2C165;' },
  danger: { light: 'background:#FCE9E6;color:#B3261E;', dark: 'background:#3D1D1A;color:#FF9D92;' },
};

const DARK_RULES = Object.entries(COLOR_DECLARATIONS).map(
  ([className, { dark }]) => `.${className}{${dark.replaceAll(';', ' !important;')}}`,
);

const DARK_STYLE_SHEET = `@media (prefers-color-scheme: dark){${DARK_RULES.join('')}}`;

/** Light colors are inline, because some mail clients drop style sheets. `DARK_STYLE_SHEET` overrides them. */
function renderStyle(className: keyof typeof COLOR_DECLARATIONS, declarations = ''): string {
  return `class="${className}" style="${COLOR_DECLARATIONS[className].light}${declarations}"`;
}

const eta = new Eta({ escapeFunction: (text) => escapeHtml(String(text)).replace(/\r?\n/g, '<br>') });
const template = eta.compile(readFileSync(new URL('message.eta', import.meta.url), 'utf8'));

export function renderHtmlPart(senderName: string, content: EmailContent): string {
  return eta.render(template, { ...content, senderName, renderStyle, darkStyleSheet: DARK_STYLE_SHEET });
}
