import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createTemporaryDatabase, dropDatabase } from '../../../apps/server/dev/databases';
import { REPOSITORY_DIRECTORY } from '../../../apps/server/dev/environment';
import { seedDemo } from '../../../apps/server/dev/seed';
import { DEMO_HOUSEHOLDS } from '../../../apps/server/dev/seed/roster';
import { createDevServer } from '../../../apps/server/dev/server';
import { getSession, START_TIME } from '../fixtures';

const SNAPSHOT_PATH = path.join(REPOSITORY_DIRECTORY, 'screenshots/demo-snapshot.json');

/** Seeds the demo into a database and media directory that every worker copies. */
export async function createDemoSnapshot() {
  const databaseUrl = await createTemporaryDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'hoa-media-'));
  const server = await createDevServer({ databaseUrl, mediaDirectory });
  server.context.clock.freezeAt(START_TIME);
  const demo = await seedDemo(server);
  const board = getSession(demo.community.board);
  const tenant = getSession(demo.tenant);
  const owners = Object.fromEntries(
    DEMO_HOUSEHOLDS.filter(({ isOnApp }) => isOnApp).map(({ label }) => [
      label,
      getSession(demo.getOwner(label)),
    ]),
  );
  await server.stop();
  await mkdir(path.dirname(SNAPSHOT_PATH), { recursive: true });
  await writeFile(SNAPSHOT_PATH, JSON.stringify({ databaseUrl, mediaDirectory, board, tenant, owners }));
}

export async function readDemoSnapshot() {
  return JSON.parse(await readFile(SNAPSHOT_PATH, 'utf8'));
}

export async function deleteDemoSnapshot() {
  const { databaseUrl, mediaDirectory } = await readDemoSnapshot();
  await dropDatabase(databaseUrl);
  await rm(mediaDirectory, { recursive: true });
  await rm(SNAPSHOT_PATH);
}
