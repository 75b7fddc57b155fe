import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { endpoints } from '@hoa/contract';
import { delay, range } from 'es-toolkit';
import { expect, onTestFinished, test } from 'vitest';
import { createApiClient } from '../../dev/api-client';
import { dropDatabase } from '../../dev/databases';
import { REPOSITORY_DIRECTORY } from '../../dev/environment';
import { runNpmStart } from '../production/support';
import { createProductionSettings } from '../support/server-process';
import { createRetryingClient } from './client';

const EARLIER_UPLOAD_COUNT = 40;
const MAX_UPLOAD_COUNT = 200;
const UPLOAD_INTERVAL_MS = 50;
const FILE_BYTES = 500_000;

/** Returns the shell blocks of the manual's section on backups. */
async function readBackupScripts() {
  const manual = await readFile(path.join(REPOSITORY_DIRECTORY, 'docs/operator/backups.md'), 'utf8');
  const section = manual.split(/^## /m).find((text) => text.startsWith('Backup and restore'));
  return [...section.matchAll(/```sh\n(.*?)```/gs)].map(([, script]) => script);
}

/** Rejects when any command of `script` fails. */
function runShellScript(script, workingDirectory, settings) {
  const options = { cwd: workingDirectory, env: { PATH: process.env.PATH, ...settings } };
  return promisify(execFile)('sh', ['-eu', '-c', script], options);
}

async function createBoard(transport) {
  const credentials = { name: 'Grace Kim', email: 'grace@example.com', password: 'maple-court' };
  const { accessToken } = await createApiClient(transport).call(endpoints.signUp, credentials);
  const fields = { name: 'Maple Court', timeZone: 'UTC', dueDay: 1, lateFeeCents: 0 };
  const community = await createApiClient(transport, { accessToken }).call(endpoints.createCommunity, fields);
  return createApiClient(transport, { accessToken, communityId: community.id });
}

test('a backup taken during uploads restores every document that it lists', async () => {
  const [backupScript, restoreScript] = await readBackupScripts();
  const workingDirectory = await mkdtemp(path.join(tmpdir(), 'hoa-backup-'));
  onTestFinished(() => rm(workingDirectory, { recursive: true }));
  const settings = await createProductionSettings();
  const server = runNpmStart(settings);
  let serverUrl = await server.waitForUrl();
  const board = await createBoard(createRetryingClient(() => [serverUrl]).transport);
  const bytesById = new Map();
  async function uploadDocument() {
    const bytes = Buffer.concat([Buffer.from('%PDF-1.7\n'), randomBytes(FILE_BYTES)]);
    const file = new File([bytes], 'bylaws.pdf');
    const { id } = await board.call(endpoints.uploadDocument, { title: 'Bylaws', category: 'bylaws', file });
    bytesById.set(id, bytes);
  }
  await Promise.all(range(EARLIER_UPLOAD_COUNT).map(uploadDocument));

  const backup = runShellScript(backupScript, workingDirectory, settings);
  while (backup.child.exitCode === null && bytesById.size < MAX_UPLOAD_COUNT) {
    await Promise.all([uploadDocument(), delay(UPLOAD_INTERVAL_MS)]);
  }
  const { stderr } = await backup;
  server.signalProcess('SIGTERM');
  await server.waitForExit();
  await dropDatabase(settings.DATABASE_URL);
  await rm(settings.MEDIA_DIRECTORY, { recursive: true });
  await runShellScript(restoreScript, workingDirectory, settings);
  serverUrl = await runNpmStart(settings).waitForUrl();

  expect(stderr).toContain('file changed as we read it');
  const { items } = await board.call(endpoints.listDocuments, { limit: MAX_UPLOAD_COUNT });
  expect(items.length).toBeGreaterThanOrEqual(EARLIER_UPLOAD_COUNT);
  for (const { id, url } of items) {
    expect((await board.download(url)).bytes.equals(bytesById.get(id))).toBe(true);
  }
});
