import { endpoints, LIMITS } from '@hoa/contract';
import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { enrollInAutopay } from '../../dev/payment-factories';
import {
  createCharge,
  createCommunity,
  createResident,
  createTestServer,
  createUnit,
  getLedger,
  getSentEmails,
  runJob,
  sellUnit,
} from '../support';
import { matchRowMessage } from './support';

const HEADER = 'Unit,Owner,Email,Dues,Balance';

async function createTestCommunity() {
  return createCommunity(await createTestServer({ now: '2027-03-10T17:00:00Z' }), { dueDay: 1 });
}

function createFile(lines) {
  return new File([[HEADER, ...lines].join('\n')], 'roster.csv');
}

function previewLines(community, lines, options) {
  return community.board.call(endpoints.previewRosterImport, { ...options, file: createFile(lines) });
}

function importLines(community, lines, options) {
  return community.board.send(endpoints.importRoster, { ...options, file: createFile(lines) });
}

async function listUnits(community) {
  return (await community.board.call(endpoints.listUnits)).items;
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
    duesCents: 35000,
    owedCents: 9000,
    creditCents: 4000,
  });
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

describe('a repeated import', () => {
  test('matches a label in another letter case and applies corrections', async () => {
    const community = await createTestCommunity();
    await importLines(community, ['1A,Anna Silva,ana@x.org,200,0']);

    await importLines(community, ['1a,Ana Silva,ana@x.org,210,0']);

    expect(await listUnits(community)).toMatchObject([
      { label: '1A', duesCents: 21000, residents: [{ name: 'Ana Silva' }] },
    ]);
  });

  test.each(['007', 'Unit 7'])('matches 7 to the existing label %j', async (label) => {
    const community = await createTestCommunity();
    await createUnit(community, { label });

    await importLines(community, ['7,Ana,,200,0']);

    expect(await listUnits(community)).toMatchObject([{ label, residents: [{ name: 'Ana' }] }]);
  });

  test('keeps 7 and 007 apart when the file has both', async () => {
    const community = await createTestCommunity();
    await createUnit(community, { label: '007' });

    const { units } = await previewLines(community, ['007,Ana,,200,0', '7,Bo,,200,0']);

    expect(units).toMatchObject([{ isNew: false }, { isNew: true }]);
  });

  test("makes a former member's row invitable at a new address", async () => {
    const community = await createTestCommunity();
    const { membershipId } = await createResident(await createUnit(community, { label: '1' }), {
      name: 'Ana',
    });
    await community.board.call(endpoints.removeMember, { membershipId });

    await importLines(community, ['1,Ana,new@x.org,200,0']);

    expect(await community.board.call(endpoints.sendInvitations)).toEqual({ sentCount: 1 });
  });

  test('erases nothing for a blank cell', async () => {
    const community = await createTestCommunity();
    await importLines(community, ['1,Ana,ana@x.org,200,0']);

    await importLines(community, ['1,Ana,,,']);

    expect(await listUnits(community)).toMatchObject([
      { duesCents: 20000, residents: [{ email: 'ana@x.org' }] },
    ]);
  });

  test('posts no second opening balance', async () => {
    const community = await createTestCommunity();
    await importLines(community, ['1,Ana,,200,90']);

    await importLines(community, ['1,Ana,,200,120'], { asOfDate: '2027-03-05' });

    expect(await listUnits(community)).toMatchObject([{ balanceCents: 9000 }]);
  });

  test('does not restore a void opening balance', async () => {
    const community = await createTestCommunity();
    const unit = await createUnit(community, { label: '1' });
    await importLines(community, ['1,Ana,,200,90']);
    const [entry] = (await getLedger(unit)).items;
    await community.board.call(endpoints.voidLedgerEntry, { entryId: entry.id, reason: 'Forgiven' });

    await importLines(community, ['1,Ana,,200,90']);

    expect(await listUnits(community)).toMatchObject([{ balanceCents: 0 }]);
  });

  test('leaves out a balance that the ledger already covers', async () => {
    const community = await createTestCommunity();
    await createCharge(await createUnit(community, { label: '1' }), { dueDate: '2027-03-01' });

    const preview = await previewLines(community, ['1,,,200,200'], { asOfDate: '2027-03-01' });

    expect(preview).toMatchObject({
      totals: { owedCents: 0 },
      warnings: [matchRowMessage(2, 'counted twice')],
    });
  });

  test('keeps the e-mail address of an owner who has joined', async () => {
    const community = await createTestCommunity();
    await createResident(await createUnit(community, { label: '1' }), { name: 'Ana', email: 'ana@x.org' });

    await importLines(community, ['1,Ana,old@x.org,200,0']);

    expect(await listUnits(community)).toMatchObject([{ residents: [{ email: 'ana@x.org' }] }]);
  });

  test('skips a sold unit', async () => {
    const community = await createTestCommunity();
    const unit = await createUnit(community, { label: '1' });
    await sellUnit(unit, '2027-03-10');

    const preview = await previewLines(community, ['1,Ana,ana@x.org,200,90']);

    expect(preview).toMatchObject({ units: [], skippedRows: [matchRowMessage(2, 'has been sold')] });
  });

  test('tells an owner on autopay that the dues changed', async () => {
    const community = await createTestCommunity();
    const unit = await createUnit(community, { label: '1', duesCents: 20000 });
    await enrollInAutopay(unit, await createResident(unit));

    await importLines(community, ['1,,,210,0']);

    expect((await getSentEmails(community.server)).map((email) => email.text)).toContainEqual(
      expect.stringContaining('$210.00'),
    );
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
