import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { rm, truncate } from 'node:fs/promises';
import { get } from 'node:http';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { buildHttpRequest, endpoints, LIMITS } from '@hoa/contract';
import { unzipSync } from 'fflate';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createLogger } from '../../../src/logger';
import { uploadDocument } from '../../governance/documents/support';
import { createRequest } from '../../property/requests/support';
import { createCommunity, createCommunityWithResident } from '../../support';
import { createPdfFile, listStoredFiles } from '../../support/files';
import { waitForBlockedQueries } from '../../support/locks';
import { downloadExport, listAttachmentPaths, parseCsv } from './support';

/** Returns the response of a real connection, whose body is paused until it is read. */
async function startDownload({ server, id: communityId, board }) {
  const origin = await server.app.listen({ host: '127.0.0.1', port: 0 });
  const request = get(origin + buildHttpRequest(endpoints.exportCommunity, { communityId }).path, {
    headers: { authorization: `Bearer ${board.accessToken}` },
  });
  onTestFinished(() => request.destroy());
  const [response] = await once(request, 'response');
  return response;
}

/** Uploads more incompressible bytes than the socket buffers hold. */
function uploadLargeDocument(community) {
  const pdf = createPdfFile();
  const file = new File([pdf, randomBytes(LIMITS.fileBytes - 2 * pdf.size), pdf], 'survey.pdf');
  return uploadDocument(community, { title: 'Survey', file });
}

/** Blocks the export at the ledger's allocations, before it reads the requests, while `runAction` runs. */
function runWithAllocationsLocked({ context }, runAction) {
  return context.database.transaction().execute(async (transaction) => {
    await sql`lock table allocations`.execute(transaction);
    return runAction();
  });
}

async function listExportProcessIds({ context }) {
  const { rows } = await sql`
    select pid from pg_stat_activity
    where datname = current_database() and xact_start is not null and query ~ '^(declare|fetch)'
  `.execute(context.database);
  return rows.map((row) => row.pid);
}

test('omits a change that commits while the export is being read', async () => {
  const { server, community, resident } = await createCommunityWithResident();

  const response = await runWithAllocationsLocked(server, async () => {
    const startedResponse = await startDownload(community);
    await waitForBlockedQueries(server.context.database, 1);
    await createRequest(resident);
    return startedResponse;
  });

  expect(parseCsv(unzipSync(await buffer(response))['Requests/Requests.csv'])).toEqual([]);
});

test("reads one export of each community at a time, so none waits for another community's", async () => {
  const { server, community } = await createCommunityWithResident();
  const otherCommunity = await createCommunity(server);
  let downloads;

  const processIds = await runWithAllocationsLocked(server, async () => {
    downloads = [community, community, otherCommunity].map((exporter) => downloadExport(exporter));
    await waitForBlockedQueries(server.context.database, 2);
    return listExportProcessIds(server);
  });

  await Promise.all(downloads);
  expect(processIds).toHaveLength(2);
});

test('aborts the download when its database connection is lost', async () => {
  const { server, community } = await createCommunityWithResident({ logger: createLogger('silent') });

  await runWithAllocationsLocked(server, async () => {
    const response = await startDownload(community);
    await waitForBlockedQueries(server.context.database, 1);
    const [processId] = await listExportProcessIds(server);
    await sql`select pg_terminate_backend(${processId})`.execute(server.context.database);

    await expect(buffer(response)).rejects.toThrow('aborted');
  });
});

test.each([
  { fault: 'missing', damageFile: (filePath) => rm(filePath) },
  { fault: 'truncated', damageFile: (filePath) => truncate(filePath, 10) },
])('aborts the download when a stored file is $fault', async ({ damageFile }) => {
  const { server, community } = await createCommunityWithResident({ logger: createLogger('silent') });
  await uploadDocument(community);
  const [filePath] = await listStoredFiles(server);
  await damageFile(path.join(server.mediaDirectory, filePath));

  await expect(buffer(await startDownload(community))).rejects.toThrow('aborted');
});

test('opens one stored file at a time', async () => {
  const { server, community } = await createCommunityWithResident();
  await Promise.all([uploadDocument(community), uploadDocument(community), uploadDocument(community)]);
  const { openFile } = server.context.fileStore;
  const streams = [];
  const openStreamCounts = [];
  server.context.fileStore.openFile = async (filePath) => {
    streams.push(await openFile(filePath));
    openStreamCounts.push(streams.filter((stream) => !stream.destroyed).length);
    return streams.at(-1);
  };

  await downloadExport(community);

  expect(openStreamCounts).toEqual([1, 1, 1]);
});

describe('a stalled download', () => {
  async function startStalledDownload() {
    const { server, community } = await createCommunityWithResident();
    await uploadLargeDocument(community);
    const unsentDocument = await uploadDocument(community, { title: 'Rules' });
    const openFile = vi.spyOn(server.context.fileStore, 'openFile');
    const response = await startDownload(community);
    await expect.poll(() => openFile.mock.calls.length).toBeGreaterThan(0);
    return { server, community, response, unsentDocument, fileStream: await openFile.mock.results[0].value };
  }

  test('holds no database connection', async () => {
    const { server, fileStream } = await startStalledDownload();

    await expect.poll(() => listExportProcessIds(server)).toEqual([]);

    expect(fileStream.readableEnded).toBe(false);
  });

  test('still gets a document that is deleted meanwhile', async () => {
    const { community, response, unsentDocument } = await startStalledDownload();

    await community.board.call(endpoints.deleteDocument, { documentId: unsentDocument.id });

    expect(listAttachmentPaths(unzipSync(await buffer(response)))).toContain(
      'Documents/Bylaws/2027-03-10 Rules.pdf',
    );
  });

  test('closes the open file when the client disconnects', async () => {
    const { response, fileStream } = await startStalledDownload();

    response.destroy();

    await expect.poll(() => fileStream.closed).toBe(true);
  });
});
