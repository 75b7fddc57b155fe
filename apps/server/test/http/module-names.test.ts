import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { REPOSITORY_DIRECTORY } from '../../dev/environment';

/** Maps each endpoint that `namePattern` finds under `directory` to the `<area>/<feature>` of its file. */
async function mapEndpointsToFeatures(directory, namePattern) {
  const rootPath = path.join(REPOSITORY_DIRECTORY, directory);
  const filePaths = (await readdir(rootPath, { recursive: true })).filter((filePath) =>
    filePath.endsWith('.ts'),
  );
  const entries = [];
  for (const filePath of filePaths) {
    const source = await readFile(path.join(rootPath, filePath), 'utf8');
    const feature = filePath.replace('.ts', '').split(path.sep).slice(0, 2).join('/');
    entries.push(...[...source.matchAll(namePattern)].map(([, name]) => [name, feature]));
  }
  return Object.fromEntries(entries.filter(([name]) => name in endpoints));
}

test('every endpoint is served by the module that has the name of its contract file', async () => {
  const declaringFeatures = await mapEndpointsToFeatures(
    'packages/contract/src/endpoints',
    /^ {2}(\w+): \{/gm,
  );

  const servingFeatures = await mapEndpointsToFeatures(
    'apps/server/src/modules',
    /defineRoute\(\s*endpoints\.(\w+)/g,
  );

  expect(Object.keys(servingFeatures)).toHaveLength(Object.keys(endpoints).length);
  expect(servingFeatures).toEqual(declaringFeatures);
});
