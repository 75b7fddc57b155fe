import { endpoints } from '@hoa/contract';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openConnectionPool } from '../../src/db/connection';
import { runScript } from '../../src/db/run-script';
import { createLogger } from '../../src/logger';
import { createCommunity, createTestServer, createUnit, getLedger } from '../support';
import { createPdfFile } from '../support/files';
import { startDatabaseProxy } from '../support/tcp-proxy';

const logger = createLogger('silent');
const CHARGE = { type: 'other', memo: 'Pool key', amountCents: 2500, dueDate: '2027-03-20' };
const STORAGE_FULL_RESPONSE = {
  statusCode: 507,
  body: { message: "The server is out of storage space, so this wasn't saved. Tell whoever runs it." },
};

async function createProxiedCommunity() {
  const proxy = await startDatabaseProxy((await createTestServer()).databaseUrl);
  const connectionPool = await openConnectionPool(proxy.url, logger);
  onTestFinished(() => connectionPool.database.destroy());
  const server = await createTestServer({ ...connectionPool, logger });
  return { proxy, server, community: await createCommunity(server) };
}

/** Makes PostgreSQL report a full disk at the audit event, after the transaction's other writes. */
async function createUnitOnFullDatabase() {
  const server = await createTestServer({ logger });
  const unit = await createUnit(await createCommunity(server));
  const { database } = server.context;
  await runScript(
    database,
    `create function raise_disk_full() returns trigger language plpgsql as 'begin raise disk_full; end';
     create trigger disk_full before insert on audit_events execute function raise_disk_full();`,
  );
  onTestFinished(() => sql`drop function raise_disk_full cascade`.execute(database));
  return unit;
}

test('answers 503 while the database is unreachable', async () => {
  const { proxy, community } = await createProxiedCommunity();
  proxy.startOutage();

  const response = await community.board.send(endpoints.listAnnouncements);

  expect(response).toMatchObject({ statusCode: 503, body: { code: 'service_unavailable' } });
});

test('fails the health check while the database is unreachable', async () => {
  const { proxy, server } = await createProxiedCommunity();
  proxy.startOutage();

  expect((await server.app.inject('/health')).statusCode).toBe(503);
});

test('recovers without a restart when the database returns', async () => {
  const { proxy, server } = await createProxiedCommunity();
  proxy.startOutage();
  await server.app.inject('/health');

  proxy.endOutage();

  await expect.poll(async () => (await server.app.inject('/health')).statusCode).toBe(200);
});

test('reports a full database disk', async () => {
  const unit = await createUnitOnFullDatabase();

  const response = await unit.community.board.send(endpoints.createCharge, { unitId: unit.id, ...CHARGE });

  expect(response).toMatchObject(STORAGE_FULL_RESPONSE);
});

test('keeps no part of a change when the database disk fills', async () => {
  const unit = await createUnitOnFullDatabase();

  await unit.community.board.send(endpoints.createCharge, { unitId: unit.id, ...CHARGE });

  expect((await getLedger(unit)).items).toEqual([]);
});

test('reports a full media disk', async () => {
  const server = await createTestServer({ logger });
  const { board } = await createCommunity(server);
  vi.spyOn(server.context.fileStore, 'writeFile').mockRejectedValue({ code: 'ENOSPC' });

  const upload = { title: 'Bylaws', category: 'bylaws', file: createPdfFile() };

  expect(await board.send(endpoints.uploadDocument, upload)).toMatchObject(STORAGE_FULL_RESPONSE);
});
