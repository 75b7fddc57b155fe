import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { listAuditEvents } from '../../platform/audit-log/support';
import { archiveUnit, createCommunityWithUnit, createUnit } from '../../support';

async function createTwoUnits() {
  const fixture = await createCommunityWithUnit();
  return {
    ...fixture,
    otherUnit: await createUnit(fixture.community, { label: '7A', assessmentShare: '40' }),
  };
}

async function listShares(board) {
  return (await board.call(endpoints.getShares)).units.map((unit) => unit.assessmentShare);
}

test.each([
  ['0.0833', '0.0833'],
  ['8.33%', '8.33'],
  ['1/12', '8.3333333333'],
  ['', null],
])("saves a unit's share %j as %j", async (assessmentShare, expectedShare) => {
  const { board, otherUnit } = await createTwoUnits();

  const unit = await board.call(endpoints.updateUnit, { unitId: otherUnit.id, assessmentShare });

  expect(unit.assessmentShare).toBe(expectedShare);
});

test('refuses a share that is not a number', async () => {
  const { board, unit } = await createTwoUnits();

  const { body } = await board.send(endpoints.updateUnit, { unitId: unit.id, assessmentShare: 'half' });

  expect(body.fieldErrors).toEqual({ assessmentShare: 'Enter a share like 8.33% or 1/12.' });
});

test('keeps the share when another field is edited', async () => {
  const { board, otherUnit } = await createTwoUnits();

  await board.call(endpoints.updateUnit, { unitId: otherUnit.id, label: '7B' });

  expect(await listShares(board)).toEqual([null, '40']);
});

test('saves the listed shares and keeps the others', async () => {
  const { board, unit } = await createTwoUnits();

  await board.call(endpoints.updateShares, { units: [{ unitId: unit.id, assessmentShare: '60' }] });

  expect(await listShares(board)).toEqual(['60', '40']);
});

test('logs the old and new share', async () => {
  const { community, board, otherUnit } = await createTwoUnits();

  await board.call(endpoints.updateShares, { units: [{ unitId: otherUnit.id, assessmentShare: '45.5' }] });

  expect(await listAuditEvents(community, { search: 'share' })).toMatchObject([
    { summary: 'Changed the share of Unit 7A from 40% to 45.5%' },
  ]);
});

test.each([
  ['refuses to overwrite a later change', '55', 409],
  ['accepts a repeat after a lost response', '60', 204],
])('%s', async (_title, secondShare, expectedStatusCode) => {
  const { board, unit } = await createTwoUnits();
  const { revision: baseRevision } = await board.call(endpoints.getShares);
  const sendShare = (assessmentShare) =>
    board.send(endpoints.updateShares, { baseRevision, units: [{ unitId: unit.id, assessmentShare }] });
  await sendShare('60');

  const { statusCode } = await sendShare(secondShare);

  expect(statusCode).toBe(expectedStatusCode);
});

test("sums the other units' shares, without archived units", async () => {
  const { community, board, unit } = await createTwoUnits();
  await archiveUnit(await createUnit(community, { label: '9C', assessmentShare: '10' }));

  const { otherShares } = await board.call(endpoints.getUnit, { unitId: unit.id });

  expect(otherShares).toEqual({ total: 40, unitCount: 1, missingCount: 0 });
});
