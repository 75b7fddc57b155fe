import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { createCommunity, createCommunityWithUnit, createTestServer } from '../../support';
import { createWorkbook, importLines, listUnits, matchRowMessage, parseLines, previewLines } from './support';

const header = 'Unit,Dues,Share';

async function createEmptyCommunity() {
  return createCommunity(await createTestServer());
}

async function listShares(community) {
  return (await listUnits(community)).map((unit) => unit.assessmentShare);
}

test.each([
  'Share',
  '%',
  'Ownership',
  'Ownership %',
  '% Interest',
  'Percentage of Ownership',
  'Common Interest',
  'Undivided Interest in Common Elements',
  'Assessment %',
])('imports the column %j as the share', async (shareHeader) => {
  const { columns } = await parseLines([`Unit,Owner,${shareHeader},Dues`, '1A,Ana Ortiz,8.33%,200']);

  expect(columns.map((column) => column.field)).toEqual(['label', 'owner_name', 'share', 'dues']);
});

test.each([
  ['Interest', '12.50'],
  ['Ownership', 'Trust'],
  ['% Paid', '50%'],
])('leaves out the column %j with %j', async (otherHeader, value) => {
  const { columns } = await parseLines([`Unit,Owner,${otherHeader}`, `1A,Ana Ortiz,${value}`]);

  expect(columns[2].field).toBe('ignored');
});

test('reads percentages, decimals and fractions in one column alike', async () => {
  const community = await createEmptyCommunity();

  await importLines(community, ['1A,200,25%', '1B,200,0.25', '1C,200,1/2'], { header });

  expect(await listShares(community)).toEqual(['25', '25', '50']);
});

test("reads a workbook's percentages, which it stores as fractions", async () => {
  const community = await createEmptyCommunity();
  const workbook = await createWorkbook({
    rows: [header.split(','), ['1A', 200, 0.0833], ['1B', 200, 0.9167]],
  });

  await community.board.call(endpoints.importRoster, { file: new File([workbook], 'roster.xlsx') });

  expect(await listShares(community)).toEqual(['8.33', '91.67']);
});

test('warns when the percentages do not total 100', async () => {
  const { warnings } = await previewLines(await createEmptyCommunity(), ['1A,200,40%', '1B,200,58%'], {
    header,
  });

  expect(warnings).toEqual([matchRowMessage(1, 'Shares add up to 98%, not 100%.')]);
});

test('does not warn about thirds', async () => {
  const lines = ['1A,200,1/3', '1B,200,1/3', '1C,200,1/3'];

  expect((await previewLines(await createEmptyCommunity(), lines, { header })).warnings).toEqual([]);
});

test('counts the units that the file does not list toward the total', async () => {
  const { community, board, unit } = await createCommunityWithUnit();
  await board.call(endpoints.updateUnit, { unitId: unit.id, assessmentShare: '60' });

  const { shares } = await previewLines(community, ['1A,200,40%'], { header });

  expect(shares).toEqual({ total: 100, unitCount: 2, missingCount: 0 });
});

test('gives an existing unit its first share without asking', async () => {
  const { community } = await createCommunityWithUnit();

  await importLines(community, ['4B,100%'], { header: 'Unit,Share' });

  expect(await listShares(community)).toEqual(['100']);
});

test('asks before it replaces a share', async () => {
  const { community, board, unit } = await createCommunityWithUnit();
  await board.call(endpoints.updateUnit, { unitId: unit.id, assessmentShare: '100' });

  const { decisions } = await previewLines(community, ['4B,200,90%'], { header });

  expect(decisions).toMatchObject([{ title: 'Unit 4B · Share', message: 'Now: 100%\nIn the file: 90%' }]);
});

test.each([
  ['about 8', 'Write it like 8.33% or 1/12.'],
  ['12-Jan', 'It was saved as a date.'],
])('refuses the share %j', async (text, expectedMessage) => {
  const { errors } = await parseLines([header, `1A,200,${text}`]);

  expect(errors).toEqual([matchRowMessage(2, expectedMessage)]);
});

test('refuses two rows of one unit with different shares', async () => {
  const { errors } = await parseLines([header, '1A,200,40%', '1A,200,60%']);

  expect(errors).toEqual([matchRowMessage(3, 'a different share')]);
});
