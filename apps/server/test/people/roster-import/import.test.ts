import { endpoints, LIMITS } from '@hoa/contract';
import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import {
  createCharge,
  createCommunity,
  createResident,
  createTestServer,
  createUnit,
  getLedger,
  getSentEmails,
  runJob,
} from '../../support';
import { createWorkbook, HEADER, importLines, listUnits, matchRowMessage, previewLines } from './support';

async function createTestCommunity() {
  return createCommunity(await createTestServer({ now: '2027-03-10T17:00:00Z' }), { dueDay: 1 });
}

test('creates units with their owners, dues and balances', async () => {
  const community = await createTestCommunity();

  await importLines(community, ['1,Ana Silva,ana@x.org,200,"$1,250.00"', '2,,,210.5,($75.50)']);

  expect(await listUnits(community)).toMatchObject([
    {
      label: '1',
      duesCents: 20000,
      balanceCents: 125000,
      residents: [{ name: 'Ana Silva', email: 'ana@x.org' }],
    },
    { label: '2', duesCents: 21050, balanceCents: -7550, residents: [] },
  ]);
});

test('previews the totals', async () => {
  const { totals } = await previewLines(await createTestCommunity(), ['1,Ana,,200,90', '2,,,150,-40']);

  expect(totals).toEqual({
    unitCount: 2,
    newUnitCount: 2,
    residentCount: 1,
    tenantCount: 0,
    noteCount: 0,
    duesCents: 35000,
    owedCents: 9000,
    creditCents: 4000,
  });
});

test('warns about blank dues when other units have dues', async () => {
  const { warnings } = await previewLines(await createTestCommunity(), ['1,Ana,,200,', '2,Bo,,n/a,']);

  expect(warnings).toEqual([matchRowMessage(3, 'has no dues')]);
});

test('imports nothing when one row has an error', async () => {
  const community = await createTestCommunity();

  const response = await importLines(community, ['1,Ana,,200,0', '2,Bo,,200,ask']);

  expect(response.body.message).toContain('Nothing was imported. Row 3');
  expect(await listUnits(community)).toEqual([]);
});

test('dates an opening balance at the as-of date and never adds a late fee to it', async () => {
  const community = await createTestCommunity();
  const unit = await createUnit(community, { label: '1' });
  await importLines(community, ['1,Ana,,200,90'], { asOfDate: '2026-12-31' });

  await runJob(community.server, 'late-fees');

  expect((await getLedger(unit)).items).toMatchObject([{ title: 'Opening balance', dueDate: '2026-12-31' }]);
});

describe('dues since the as-of date', () => {
  const OPTIONS = { asOfDate: '2027-01-01', unbilledDuesAction: 'post' };

  test('are previewed without the periods that are already billed', async () => {
    const community = await createTestCommunity();
    await createCharge(await createUnit(community, { label: '1' }), { dueDate: '2027-03-01' });

    const preview = await previewLines(community, ['1,Ana,,200,0', '2,Bo,,150,0'], OPTIONS);

    expect(preview.unbilledDues).toEqual({ dueDates: ['2027-02-01', '2027-03-01'], totalCents: 50000 });
  });

  test('are posted once by two concurrent imports', async () => {
    const community = await createTestCommunity();

    await Promise.all(range(2).map(() => importLines(community, ['1,Ana,,200,90'], OPTIONS)));

    expect(await listUnits(community)).toMatchObject([{ balanceCents: 49000 }]);
  });

  test('get no late fee on the day of the import', async () => {
    const community = await createTestCommunity();
    await importLines(community, ['1,Ana,,200,0'], OPTIONS);

    await runJob(community.server, 'late-fees');

    expect(await listUnits(community)).toMatchObject([{ balanceCents: 40000 }]);
  });
});

test('keeps the age of a debt from an aging report', async () => {
  const community = await createTestCommunity();

  await importLines(community, ['1,200,150,300,650'], { header: 'Unit,Current,31-60,Over 90,Total' });

  expect((await community.board.call(endpoints.getAgingReport)).totals).toMatchObject({
    days31To60Cents: 15000,
    over90DaysCents: 30000,
  });
});

test('adds no late fee to an aged debt', async () => {
  const community = await createTestCommunity();
  await importLines(community, ['1,600,95'], { header: 'Unit,Balance,Days late' });

  await runJob(community.server, 'late-fees');

  expect(await listUnits(community)).toMatchObject([{ balanceCents: 60000, daysOverdue: 95 }]);
});

test('saves a tenant as a tenant', async () => {
  const community = await createTestCommunity();

  await importLines(community, ['1,Ana Silva,Bo Lund'], { header: 'Unit,Owner,Tenant' });

  const [{ id: unitId }] = await listUnits(community);
  expect((await community.board.call(endpoints.getUnit, { unitId })).residents).toMatchObject([
    { name: 'Ana Silva', residentType: 'owner' },
    { name: 'Bo Lund', residentType: 'tenant' },
  ]);
});

test.each([1, 2])('gives a unit its note once after %i imports', async (importCount) => {
  const community = await createTestCommunity();

  await Promise.all(
    range(importCount).map(() => importLines(community, ['1,Payment plan'], { header: 'Unit,Notes' })),
  );

  const [{ id: unitId }] = await listUnits(community);
  const { items } = await community.board.call(endpoints.listUnitNotes, { unitId });
  expect(items).toMatchObject([{ text: 'Payment plan' }]);
});

test('sends no invitation to the person in a hidden row', async () => {
  const community = await createTestCommunity();
  const workbook = await createWorkbook({
    rows: [HEADER, ['1B', 'Walt Seller', 'walt@x.org'], ['1B', 'Nora Dell', 'nora@x.org']],
    rowDefs: new Map([[1, { hidden: true }]]),
  });
  await community.board.call(endpoints.importRoster, { file: new File([workbook], 'roster.xlsx') });

  await community.board.call(endpoints.sendInvitations);

  const recipients = (await getSentEmails(community.server)).map((email) => email.to);
  expect(recipients.filter((address) => address.endsWith('@x.org'))).toEqual(['nora@x.org']);
});

describe('previewHash', () => {
  test('lets the previewed import through', async () => {
    const community = await createTestCommunity();
    await createResident(await createUnit(community, { label: '1' }));
    const { previewHash } = await previewLines(community, ['1,Ana,,210,90', '2,Bo,,200,0']);

    const response = await importLines(community, ['1,Ana,,210,90', '2,Bo,,200,0'], { previewHash });

    expect(response.statusCode).toBe(200);
  });

  test('refuses the import when a unit has changed since the preview', async () => {
    const community = await createTestCommunity();
    const { id: unitId } = await createUnit(community, { label: '1' });
    const { previewHash } = await previewLines(community, ['1,Ana,,210,0']);
    await community.board.call(endpoints.updateUnit, { unitId, duesCents: 25000 });

    const response = await importLines(community, ['1,Ana,,210,0'], { previewHash });

    expect(response).toMatchObject({ statusCode: 409, body: { code: 'preview_outdated' } });
    expect(await listUnits(community)).toMatchObject([{ duesCents: 25000, residents: [] }]);
  });

  test('refuses a file that has changed since the preview', async () => {
    const community = await createTestCommunity();
    const { previewHash } = await previewLines(community, ['1,Ana,,200,90']);

    const response = await importLines(community, ['1,Ana,,200,900'], { previewHash });

    expect(response.body.code).toBe('preview_outdated');
  });
});

describe('limits', () => {
  test('names the row of the first unit past 10,000', async () => {
    const community = await createTestCommunity();
    await createUnit(community, { label: 'Office' });

    const { errors } = await previewLines(community, range(LIMITS.unitCount));

    expect(errors).toEqual([matchRowMessage(10_001, 'at most 10,000 units')]);
  });

  test.each([
    { asOfDate: '2027-03-11' },
    { asOfDate: '2025-03-09' },
    { columnFields: 'label' },
    { columnFields: 'label,,,,' },
    { sheetName: 'Missing' },
  ])('refuses %j', async (options) => {
    expect((await importLines(await createTestCommunity(), ['1,Ana,,200,0'], options)).statusCode).toBe(400);
  });
});
