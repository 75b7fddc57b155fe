import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { REPOSITORY_DIRECTORY } from '../../dev/environment';

/** Pairs each endpoint that `namePattern` finds under `directory` with the `<area>/<feature>` of its file. */
async function listEndpointFeatures(directory, namePattern) {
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
  return entries.filter(([name]) => name in endpoints).sort();
}

test('every endpoint is declared once, and served by the module that has the name of its contract file', async () => {
  const declaringFeatures = await listEndpointFeatures('packages/contract/src/endpoints', /^ {2}(\w+): \{/gm);

  const servingFeatures = await listEndpointFeatures(
    'apps/server/src/modules',
    /defineRoute\(\s*endpoints\.(\w+)/g,
  );

  expect(servingFeatures).toHaveLength(Object.keys(endpoints).length);
  expect(servingFeatures).toEqual(declaringFeatures);
});
