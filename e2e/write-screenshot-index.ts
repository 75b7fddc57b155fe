import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { difference, uniq } from 'es-toolkit';
import { REPOSITORY_DIRECTORY } from '../apps/server/dev/environment';
import { REQUIRED_PAGE_STATES, REQUIRED_STATES } from './required-states';

const SCREENSHOT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'screenshots');
const NAVIGATION_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'apps/mobile/src/navigation');
/** It has no screen of its own. */
const TAB_NAVIGATOR_ROUTE_NAME = 'Tabs';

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

function listMissingStates({ routeName, fileNames }) {
  const requiredStates = REQUIRED_STATES[routeName] ??
    REQUIRED_PAGE_STATES[routeName]?.states ?? ['an entry in e2e/required-states.ts'];
  const capturedStates = fileNames.map((fileName) => fileName.split('--')[1]);
  return difference(uniq(requiredStates), capturedStates);
}

function renderRoute({ routeName, fileNames }) {
  const figures = fileNames.map((fileName) => {
    const caption = path.parse(fileName).name.split('--').slice(1).join(', ');
    return `<figure><img src="${fileName}" alt="" loading="lazy"><figcaption>${caption}</figcaption></figure>`;
  });
  return `<h2>${routeName}</h2><section>${figures.join('')}</section>`;
}

const screenshotNames = await readdir(SCREENSHOT_DIRECTORY);
const routes = [...(await listRouteNames()), ...Object.keys(REQUIRED_PAGE_STATES)].map((routeName) => ({
  routeName,
  fileNames: screenshotNames.filter((fileName) => fileName.startsWith(`${routeName}--`)),
}));

await writeFile(
  path.join(SCREENSHOT_DIRECTORY, 'index.html'),
  `<!doctype html>
  <title>HOA Board screens</title>
  <style>
    body { margin: 24px; background: #dde2de; font-family: system-ui, sans-serif; }
    section { display: flex; flex-wrap: wrap; gap: 16px; }
    figure { margin: 0; }
    img { width: 260px; min-height: 552px; border-radius: 18px; }
  </style>
  <h1>HOA Board screens</h1>
  ${routes.map(renderRoute).join('\n')}`,
);
console.log(`Wrote screenshots/index.html with ${routes.length} routes.`);

for (const route of routes) {
  const missingStates = listMissingStates(route);
  if (missingStates.length > 0) {
    console.error(`${route.routeName} lacks: ${missingStates.join(', ')}`);
    process.exitCode = 1;
  }
}
