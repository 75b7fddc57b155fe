import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { enrollInAutopay } from '../../../dev/payment-factories';
import {
  createCharge,
  createCommunity,
  createResident,
  createTestServer,
  createUnit,
  getLedger,
  getSentEmails,
  sellUnit,
} from '../../support';
import { importLines, listDecisionIds, listUnits, matchRowMessage, previewLines } from './support';

async function createTestCommunity() {
  return createCommunity(await createTestServer({ now: '2027-03-10T17:00:00Z' }), { dueDay: 1 });
}

describe('the first file, after edits in the app', () => {
  const OPTIONS = { header: 'Unit,Address,Owner,Email,Dues,Balance' };
  const LINES = ['4,4 Elm St,Ana Silva,ana@x.org,200,90', '4,4 Elm St,Bo Lund,bo@x.org,200,90'];

  async function importAndEdit(label = 'Lot 4') {
    const community = await createTestCommunity();
    await importLines(community, LINES, OPTIONS);
    const [{ id: unitId, residents }] = await listUnits(community);
    await community.board.call(endpoints.updateUnit, {
      unitId,
      label,
      streetAddress: '40 Elm St',
      duesCents: 21000,
    });
    await community.board.call(endpoints.updateResident, {
      residentId: residents[0].id,
      name: 'Ana Silva',
      email: 'new@x.org',
    });
    await community.board.call(endpoints.deleteResident, { residentId: residents[1].id });
    return community;
  }

  test.each(['Lot 4', 'Rose Cottage'])(
    'changes nothing of the unit renamed to %j without answers',
    async (label) => {
      const community = await importAndEdit(label);
      const editedUnits = await listUnits(community);

      const response = await importLines(community, LINES, OPTIONS);

      expect(response.statusCode).toBe(200);
      expect(await listUnits(community)).toEqual(editedUnits);
    },
  );

  test('lists each overwrite', async () => {
    const { decisions } = await previewLines(await importAndEdit(), LINES, OPTIONS);

    expect(decisions).toMatchObject([
      { kind: 'unit_match', title: 'Unit 4', isAccepted: true },
      { kind: 'overwrite', message: 'Now: 40 Elm St\nIn the file: 4 Elm St', isAccepted: false },
      { kind: 'overwrite', message: 'Now: $210.00\nIn the file: $200.00', isAccepted: false },
      { kind: 'overwrite', message: 'Now: new@x.org\nIn the file: ana@x.org', isAccepted: false },
      { kind: 'addition', title: 'Lot 4 · Bo Lund', isAccepted: false },
    ]);
  });

  test('applies only the accepted overwrite', async () => {
    const community = await importAndEdit();
    const { decisions } = await previewLines(community, LINES, OPTIONS);
    const { id } = decisions.find(({ title }) => title === 'Lot 4 · Street address');

    await importLines(community, LINES, { ...OPTIONS, acceptedDecisionIds: id });

    expect(await listUnits(community)).toMatchObject([{ streetAddress: '4 Elm St', duesCents: 21000 }]);
  });

  test('restores its values but posts no second balance when everything is accepted', async () => {
    const community = await importAndEdit();
    const acceptedDecisionIds = listDecisionIds(await previewLines(community, LINES, OPTIONS)).join(',');

    await importLines(community, LINES, { ...OPTIONS, acceptedDecisionIds });

    expect(await listUnits(community)).toMatchObject([
      {
        label: 'Lot 4',
        duesCents: 20000,
        balanceCents: 9000,
        residents: [{ email: 'ana@x.org' }, { email: 'bo@x.org' }],
      },
    ]);
  });
});

test('applies no answer to a value that has changed since it was given', async () => {
  const community = await createTestCommunity();
  const { id: unitId } = await createUnit(community, { label: '1', duesCents: 20000 });
  const [acceptedDecisionIds] = listDecisionIds(await previewLines(community, ['1,,,210,']));
  await community.board.call(endpoints.updateUnit, { unitId, duesCents: 25000 });

  await importLines(community, ['1,,,210,'], { acceptedDecisionIds });

  expect(await listUnits(community)).toMatchObject([{ duesCents: 25000 }]);
});

test('lists an unanswered decision among the warnings', async () => {
  const community = await createTestCommunity();
  await createUnit(community, { label: '1', duesCents: 20000 });

  const { warnings } = await previewLines(community, ['1,,,210,']);

  expect(warnings).toEqual([matchRowMessage(2, 'In the file: $210.00')]);
});

test('creates a second unit when a similar one is declined', async () => {
  const community = await createTestCommunity();
  await createUnit(community, { label: 'Lot 4' });
  const [declinedDecisionIds] = listDecisionIds(await previewLines(community, ['4,Ana,,,']));

  await importLines(community, ['4,Ana,,,'], { declinedDecisionIds });

  expect(await listUnits(community)).toMatchObject([{ label: '4' }, { label: 'Lot 4' }]);
});

test('asks whether a new label with the same owner is the same home', async () => {
  const community = await createTestCommunity();
  await importLines(community, ['4,Ana Silva,,200,0']);

  const { decisions } = await previewLines(community, ['9 Elm St,Ana Silva,,200,0']);

  expect(decisions).toMatchObject([{ kind: 'unit_match', isAccepted: false }]);
});

test("matches O’Day to the roster's O'Day without a question", async () => {
  const community = await createTestCommunity();
  await importLines(community, ["1-A,Pat O'Day,,200,0"]);

  const preview = await previewLines(community, ['1–A,Pat O’Day,,200,0']);

  expect(preview).toMatchObject({
    units: [{ isNew: false, residents: [{ name: "Pat O'Day" }] }],
    decisions: [],
  });
});

test('keeps a tenant a tenant when the file lists them as an owner', async () => {
  const community = await createTestCommunity();
  await importLines(community, ['1,Bo Lund'], { header: 'Unit,Tenant' });

  expect(await previewLines(community, ['1,Bo Lund,,,'])).toMatchObject({
    units: [{ residents: [{ residentType: 'tenant' }] }],
    warnings: [matchRowMessage(2, 'stays listed as tenant')],
  });
});

test("records each unit's old and new dues in Activity", async () => {
  const community = await createTestCommunity();
  await importLines(community, ['1,,,200,', '2,,,150,', '3,,,100,']);

  await importLines(community, ['1,,,210,', '2,,,165,', '3,,,100,']);

  const { items } = await community.board.call(endpoints.listAuditEvents, { search: 'Changed the dues' });
  expect(items.map((event) => event.summary)).toEqual([
    'Changed the dues of Unit 2 from $150.00 to $165.00 by import',
    'Changed the dues of Unit 1 from $200.00 to $210.00 by import',
  ]);
});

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

  expect(await community.board.call(endpoints.sendInvitations)).toEqual({ sentCount: 1, heldCount: 0 });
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

test.each([
  ['does not restore a void opening balance', '90', 0],
  ['posts a corrected amount in place of a void opening balance', '19', 1900],
])('%s', async (_title, balance, balanceCents) => {
  const community = await createTestCommunity();
  const unit = await createUnit(community, { label: '1' });
  await importLines(community, ['1,Ana,,200,90']);
  const [entry] = (await getLedger(unit)).items;
  await community.board.call(endpoints.voidLedgerEntry, { entryId: entry.id, reason: 'Not owed' });

  await importLines(community, [`1,Ana,,200,${balance}`]);

  expect(await listUnits(community)).toMatchObject([{ balanceCents }]);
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
