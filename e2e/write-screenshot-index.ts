import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { endpoints, LETTER_KINDS, NOTIFICATION_KINDS, NOTIFICATION_POLICIES } from '@hoa/contract';
import { difference, uniq } from 'es-toolkit';
import { REPOSITORY_DIRECTORY } from '../apps/server/dev/environment';
import { REQUIRED_PAGE_STATES, REQUIRED_STATES } from './required-states';

const SCREENSHOT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'screenshots');
const NAVIGATION_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'apps/mobile/src/navigation');
/** It has no screen of its own. */
const TAB_NAVIGATOR_ROUTE_NAME = 'Tabs';
/** Downloads that are no PDF, are a user's upload, or are captured by letter kind. */
const UNCAPTURED_DOWNLOAD_PATTERN = /\/(csv|text|export|:attachmentId|:photoId|:letterId\/pdf)$/;

async function listRouteNames() {
  const fileNames = await readdir(NAVIGATION_DIRECTORY, { recursive: true });
  const sources = await Promise.all(
    fileNames
      .filter((fileName) => fileName.endsWith('.tsx'))
      .map((fileName) => readFile(path.join(NAVIGATION_DIRECTORY, fileName), 'utf8')),
  );
  const matches = sources.join('\n').matchAll(/\.Screen\s+name="(\w+)"/g);
  const routeNames = new Set([...matches].map((match) => match[1]));
  routeNames.delete(TAB_NAVIGATOR_ROUTE_NAME);
  return [...routeNames].sort();
}

function listEmailAndPdfNames() {
  const emailKinds = NOTIFICATION_KINDS.filter((kind) => NOTIFICATION_POLICIES[kind].email !== 'never');
  const pdfEndpoints = Object.entries(endpoints).filter(
    ([, { url, response }]) => response === 'file' && !UNCAPTURED_DOWNLOAD_PATTERN.test(url),
  );
  return [
    ...['account', ...emailKinds].map((kind) => `Email-${kind}`),
    ...LETTER_KINDS.map((kind) => `Letter-${kind}`),
    ...pdfEndpoints.map(([endpointName]) => `Pdf-${endpointName}`),
  ];
}

function listMissingStates({ name, fileNames }) {
  if (/^(Email|Letter|Pdf)-/.test(name)) {
    return fileNames.length === 0 ? ['a screenshot'] : [];
  }
  const requiredStates = REQUIRED_STATES[name] ??
    REQUIRED_PAGE_STATES[name]?.states ?? ['an entry in e2e/required-states.ts'];
  const capturedStates = fileNames.map((fileName) => fileName.split('--')[1]);
  return difference(uniq(requiredStates), capturedStates);
}

function renderSection({ name, fileNames }) {
  const figures = fileNames.map((fileName) => {
    const caption = path.parse(fileName).name.split('--').slice(1).join(', ');
    return `<figure><img src="${fileName}" alt="" loading="lazy"><figcaption>${caption}</figcaption></figure>`;
  });
  return `<h2>${name}</h2><section>${figures.join('')}</section>`;
}

const screenshotNames = await readdir(SCREENSHOT_DIRECTORY);
const names = [...(await listRouteNames()), ...Object.keys(REQUIRED_PAGE_STATES), ...listEmailAndPdfNames()];
const sections = names.map((name) => ({
  name,
  fileNames: screenshotNames.filter((fileName) => fileName.startsWith(`${name}--`)),
}));

await writeFile(
  path.join(SCREENSHOT_DIRECTORY, 'index.html'),
  `<!doctype html>
  <title>HOA Board screens</title>
  <style>
    body { margin: 24px; background: #dde2de; font-family: system-ui, sans-serif; }
    section { display: flex; flex-wrap: wrap; gap: 16px; min-height: 320px; }
    figure { margin: 0; }
    img { width: 260px; border-radius: 18px; }
    img[src*='--page-'] { width: 536px; border-radius: 0; }
  </style>
  <h1>HOA Board screens</h1>
  ${sections.map(renderSection).join('\n')}`,
);
console.log(`Wrote screenshots/index.html with ${sections.length} screens, pages, e-mails and PDFs.`);

for (const section of sections) {
  const missingStates = listMissingStates(section);
  if (missingStates.length > 0) {
    console.error(`${section.name} lacks: ${missingStates.join(', ')}`);
    process.exitCode = 1;
  }
}
