import { difference } from 'es-toolkit';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { ACCOUNTING_RECORDS_QUERY, expectConsistentAccounting } from './accounting';
import { VOTING_RECORDS_QUERY } from './voting';

/** Covers the missed heartbeats of a killed worker and the retry backoff after an outage. */
const DELIVERY_POLLING = { timeout: 900_000, interval: 500 };

async function listTexts({ context }, query) {
  const { rows } = await query.execute(context.database);
  return rows.map(({ text }) => text).sort();
}

/** Compares content and not ids, because a duplicate would have an id of its own. */
async function expectRecordsOnce(cluster, expected) {
  const query = sql`
    select kind || ': ' || memo as text from ledger_entries where memo like 'Operation %'
    union all select 'request: ' || title from requests
    union all select 'comment: ' || text from comments
    union all select 'photo: ' || request_id from attachments where request_id is not null
    union all select 'document: ' || title from documents
    union all select 'announcement: ' || title from announcements
    union all ${VOTING_RECORDS_QUERY}
    union all ${ACCOUNTING_RECORDS_QUERY}
  `;
  expect(await listTexts(cluster, query)).toEqual(expected.records.toSorted());
}

async function expectLedgerToMatchStripe(cluster, expected) {
  const refunds = cluster.stripe.listObjects('refund');
  const stripeTransactions = [...cluster.stripe.listCapturedPayments(), ...refunds];
  const query = sql`
    select payment_ref || ': ' || amount_cents as text from ledger_entries where payment_ref is not null
  `;
  expect(refunds).toHaveLength(expected.refundCount);
  expect(await listTexts(cluster, query)).toEqual(
    stripeTransactions.map(({ id, amount }) => `${id}: ${amount}`).sort(),
  );
}

async function expectStoredFiles({ context: { database, fileStore } }) {
  for (const { path, thumbnailPath, sizeBytes } of await database.selectFrom('files').selectAll().execute()) {
    expect((await fileStore.readFile(path)).length).toBe(sizeBytes);
    if (thumbnailPath !== null) {
      expect((await fileStore.readFile(thumbnailPath)).length).toBeGreaterThan(0);
    }
  }
}

/** Returns each received e-mail and push in the format of the workload's `emails` and `pushes`. */
function listDeliveries({ emails, pushes }) {
  return [
    ...emails.map(({ recipients, subject }) => `${recipients}: ${subject}`),
    ...pushes.map(({ to, data }) => `${to}: ${data.kind} ${data.refId}`),
  ];
}

async function expectNotificationsDelivered(cluster, { emails, pushes }) {
  const listMissingDeliveries = () => difference([...emails, ...pushes], listDeliveries(cluster));
  await expect.poll(listMissingDeliveries, DELIVERY_POLLING).toEqual([]);
}

/** `expected` is the result of `runWorkload`. */
export async function expectConfirmedWritesPersisted(cluster, expected) {
  await expectRecordsOnce(cluster, expected);
  await expectLedgerToMatchStripe(cluster, expected);
  await expectConsistentAccounting(cluster, expected.board);
  await expectStoredFiles(cluster);
  await expectNotificationsDelivered(cluster, expected);
  expect(cluster.crashes).toEqual([]);
}

/** Holds only when no worker was interrupted between sending a message and completing its job. */
export function expectNoRepeatedNotifications(cluster, { emails, pushes }) {
  const expectedDeliveries = new Set([...emails, ...pushes]);
  const deliveries = listDeliveries(cluster).filter((delivery) => expectedDeliveries.has(delivery));
  expect(deliveries).toHaveLength(expectedDeliveries.size);
}
