import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import {
  createUnitFixture,
  listBulkCharges,
  recordRefund,
  runBillingJobs,
  voidLatestBulkCharge,
} from '../../money/ledger/support';
import { getLedger, recordCheck } from '../../support';
import { importLines, listUnits, matchRowMessage, previewLines } from './support';

/** On March 10, imports a debt of $90 for 4B and a credit of $40 for 7A. */
async function createImportedUnits() {
  const fixture = await createUnitFixture();
  await importLines(fixture.community, ['4B,Ana,,200,90', '7A,Bo,,200,-40']);
  return fixture;
}

async function listBalancesCents(community) {
  return (await listUnits(community)).map((unit) => unit.balanceCents);
}

test("voids an import's debts and credits", async () => {
  const { community } = await createImportedUnits();

  await voidLatestBulkCharge(community);

  expect(await listBalancesCents(community)).toEqual([0, 0]);
});

test('imports a corrected file whole, with the balances that it repeats', async () => {
  const { community } = await createImportedUnits();
  await voidLatestBulkCharge(community);

  await importLines(community, ['4B,Ana,,200,90', '7A,Bo,,200,40']);

  expect(await listBalancesCents(community)).toEqual([9000, 4000]);
});

test('asks nothing about the balances of a corrected file', async () => {
  const { community } = await createImportedUnits();
  await voidLatestBulkCharge(community);

  const preview = await previewLines(community, ['4B,Ana,,200,90', '7A,Bo,,200,40']);

  expect(preview).toMatchObject({ decisions: [], warnings: [] });
});

test('imports a corrected file whole after checks and dues have followed the first', async () => {
  const { server, community, unit } = await createImportedUnits();
  await recordCheck(unit, { amountCents: 5000, receivedOn: '2027-03-10' });
  await voidLatestBulkCharge(community);
  await runBillingJobs(server, '2027-04-01');

  await importLines(community, ['4B,Ana,,200,90', '7A,Bo,,200,40']);

  expect(await listBalancesCents(community)).toEqual([24000, 24000]);
});

test('leaves out a corrected balance whose later date includes dues that are on the ledger', async () => {
  const { server, community } = await createImportedUnits();
  await voidLatestBulkCharge(community);
  await runBillingJobs(server, '2027-04-01');

  const preview = await previewLines(community, ['4B,Ana,,200,290'], { asOfDate: '2027-04-01' });

  expect(preview.warnings).toEqual([matchRowMessage(2, 'counted twice')]);
});

test('keeps an imported credit that was refunded, and names its unit in the preview', async () => {
  const { community, board, unit } = await createUnitFixture();
  await importLines(community, ['4B,Ana,,200,-40', '7A,Bo,,200,90']);
  await recordRefund(unit, (await getLedger(unit)).items[0]);
  const [{ id: bulkChargeId }] = await listBulkCharges(community);
  const { skippedUnits, previewHash } = await board.call(endpoints.previewBulkVoid, { bulkChargeId });

  await voidLatestBulkCharge(community, { previewHash });

  expect(skippedUnits).toEqual([{ label: '4B', reason: 'refunded' }]);
  expect(await listBalancesCents(community)).toEqual([0, 0]);
});
