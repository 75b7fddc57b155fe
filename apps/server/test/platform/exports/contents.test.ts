import { endpoints } from '@hoa/contract';
import { sumBy } from 'es-toolkit';
import { expect, test } from 'vitest';
import { enrollInAutopay, payOnline } from '../../../dev/payment-factories';
import { createNotice } from '../../../dev/violation-factories';
import { uploadDocument } from '../../governance/documents/support';
import { createRequest } from '../../property/requests/support';
import { createCharge, createCommunity, createCommunityWithResident, recordCheck } from '../../support';
import { createPhotoFile } from '../../support/files';
import { downloadCsvRows, downloadExport, listAttachmentPaths, parseCsv } from './support';

function joinEntryTexts(entries) {
  return Buffer.concat(Object.values(entries)).toString();
}

test('names the ZIP after the date and the community', async () => {
  const { board } = await createCommunityWithResident();

  const { headers } = await board.send(endpoints.exportCommunity);

  expect(headers).toMatchObject({
    'content-type': 'application/zip',
    'content-disposition': 'attachment; filename="2027-03-10 Maple Court records.zip"',
  });
});

test("writes a payment with names, dollars and the community's local time", async () => {
  const { community, unit } = await createCommunityWithResident({ now: '2027-03-11T02:30:00Z' });
  await recordCheck(unit, { amountCents: 12550, receivedOn: '2027-03-09', checkNumber: '1042' });

  expect(await downloadCsvRows(community, 'Money/Ledger.csv')).toMatchObject([
    {
      Date: '2027-03-09',
      Unit: '4B',
      Owners: 'Dana Reyes',
      Amount: '125.5',
      'Balance change': '-125.5',
      Method: 'Check 1042',
      Recorded: '2027-03-10 21:30',
      'Recorded by': 'Grace Kim',
    },
  ]);
});

test("adds the ledger's balance changes up to the account's balance, void entries included", async () => {
  const { community, board, unit } = await createCommunityWithResident();
  await createCharge(unit, { amountCents: 20000 });
  const fine = await createCharge(unit, { type: 'fine', amountCents: 7500 });
  await board.call(endpoints.voidLedgerEntry, { entryId: fine.id, reason: 'Wrong unit' });
  await recordCheck(unit, { amountCents: 5000, receivedOn: '2027-03-09' });

  const entries = await downloadExport(community);

  expect(sumBy(parseCsv(entries['Money/Ledger.csv']), (row) => Number(row['Balance change']))).toBe(150);
  expect(parseCsv(entries['Money/Accounts.csv'])).toMatchObject([{ Unit: '4B', Balance: '150' }]);
});

test('writes the first and last day that dues cover', async () => {
  const { community, unit } = await createCommunityWithResident();
  await createCharge(unit, { dueDate: '2027-03-01' });

  expect(await downloadCsvRows(community, 'Money/Ledger.csv')).toMatchObject([
    { 'Period start': '2027-03-01', 'Period end': '2027-03-31' },
  ]);
});

test('writes every row of a table that spans several batches and chunks, in order', async () => {
  const { server } = await createCommunityWithResident();
  const community = await createCommunity(server);
  const labels = Array.from({ length: 1501 }, (_, index) => `${index + 1} North Willow Creek Drive Ñ`);
  await community.board.call(endpoints.createUnits, {
    units: labels.map((label) => ({ label, duesCents: 100 })),
  });

  const rows = await downloadCsvRows(community, 'Units and owners/Units.csv');

  expect(rows.map((row) => row.Unit)).toEqual(labels);
});

test.each([
  ['=1+1', "'=1+1"],
  ['@SUM(A1)\nsecond line', "'@SUM(A1)\nsecond line"],
  ['Nguyễn said "soon",\nthen left', 'Nguyễn said "soon",\nthen left'],
])('keeps the description %j as text', async (description, expectedCell) => {
  const { community, resident } = await createCommunityWithResident();
  await createRequest(resident, { description });

  const [row] = await downloadCsvRows(community, 'Requests/Requests.csv');

  expect(row.Description).toBe(expectedCell);
});

test('includes a confidential motion', async () => {
  const { community, board } = await createCommunityWithResident();
  const { id: meetingId } = await board.call(endpoints.createMeeting, { date: '2027-03-18' });
  await board.call(endpoints.createMotion, {
    meetingId,
    text: 'File a lien',
    result: 'passed',
    isConfidential: true,
  });

  expect(await downloadCsvRows(community, 'Meetings/Motions.csv')).toMatchObject([
    { Meeting: '2027-03-18 19:00', Motion: 'File a lien', Result: 'Passed', Confidential: 'Yes' },
  ]);
});

test('includes a daily report that has no items', async () => {
  const { community, board } = await createCommunityWithResident();
  await board.call(endpoints.rebuildDailyReport);

  expect(await downloadCsvRows(community, 'Daily reports.csv')).toMatchObject([
    { Date: '2027-03-10', Item: 'All clear.' },
  ]);
});

test("includes a notice's PDF at the path in its row", async () => {
  const { community, board, unit } = await createCommunityWithResident();
  const { bytes } = await board.download((await createNotice(unit)).pdfUrl);

  const entries = await downloadExport(community);

  const [row] = parseCsv(entries['Notices/Notices.csv']);
  expect(bytes.equals(entries[row.File])).toBe(true);
});

test('includes board-only documents, photos and notices', async () => {
  const { community, unit, resident } = await createCommunityWithResident();
  await uploadDocument(community, { title: 'Budget', category: 'financial', visibility: 'board' });
  const { id: requestId } = await createRequest(resident, { title: 'Sprinkler leak' });
  await resident.call(endpoints.uploadRequestPhoto, { requestId, file: await createPhotoFile() });
  await createNotice(unit, { category: 'Trash bins' });

  expect(listAttachmentPaths(await downloadExport(community))).toEqual([
    'Documents/Financial/2027-03-10 Budget.pdf',
    'Requests/Photos/2027-03-10 Sprinkler leak.jpg',
    'Violations/Photos/2027-03-10 Unit 4B Trash bins.jpg',
    'Notices/Letters/Notice 1 Unit 4B.pdf',
  ]);
});

test.each([
  { titles: ['Rules', 'RULES', 'Rules (2)'], expectedNames: ['Rules', 'RULES (2)', 'Rules (2) (2)'] },
  { titles: ['../..\\C:/notes?'], expectedNames: ['.. .. C notes'] },
  { titles: ['a'.repeat(200), 'a'.repeat(199)], expectedNames: ['a'.repeat(49), `${'a'.repeat(49)} (2)`] },
])('gives documents the safe, distinct names $expectedNames', async ({ titles, expectedNames }) => {
  const { community } = await createCommunityWithResident();
  for (const title of titles) {
    await uploadDocument(community, { title, category: 'other' });
  }

  expect(listAttachmentPaths(await downloadExport(community))).toEqual(
    expectedNames.map((name) => `Documents/Other/2027-03-10 ${name}.pdf`),
  );
});

test('contains no credential, invite code or processor reference', async () => {
  const { server, community, unit, resident } = await createCommunityWithResident();
  await createCharge(unit);
  await payOnline(unit, resident);
  await enrollInAutopay(unit, resident);
  const secrets = await server.context.database
    .selectFrom(['autopayEnrollments', 'paymentAttempts', 'communities', 'users', 'refreshTokens'])
    .select([
      'autopayEnrollments.accountRef',
      'autopayEnrollments.customerRef',
      'methodRef',
      'setupRef',
      'paymentRef',
    ])
    .select(['inviteCode', 'passwordHash', 'tokenHash'])
    .executeTakeFirstOrThrow();

  const text = joinEntryTexts(await downloadExport(community));

  expect(Object.values(secrets).filter((secret) => text.includes(secret))).toEqual([]);
});

test("refuses a community's eleventh export in 15 minutes", async () => {
  const { community, board } = await createCommunityWithResident();
  await Promise.all(Array.from({ length: 10 }, () => downloadExport(community)));

  expect((await board.send(endpoints.exportCommunity)).statusCode).toBe(429);
});
