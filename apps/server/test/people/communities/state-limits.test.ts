import { endpoints, getGracePeriodDays, STATE_LIMIT_TABLE } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { selectGracePeriodDays } from '../../../src/modules/people/communities';
import {
  createUnitFixture,
  getEntry,
  getNoonInstant,
  listCharges,
  setDate,
} from '../../money/ledger/support';
import {
  addRosterOwner,
  createCharge,
  getBalanceCents,
  getLedger,
  getSentEmails,
  recordCheck,
  runJob,
} from '../../support';

/** On March 10, Unit 4B owes $200 of dues of March 1. The board's terms are $25 after 15 days. */
async function createMarchDues(communityFields) {
  const fixture = await createUnitFixture(communityFields);
  return {
    ...fixture,
    dues: await createCharge(fixture.unit, { amountCents: 20000, dueDate: '2027-03-01' }),
  };
}

function runLateFeeJob(server, date) {
  return runJob(server, 'late-fees', getNoonInstant(date));
}

function liftLimit(board, stateCode, kind) {
  return board.call(endpoints.liftStateLimit, { kind, stateCode, authority: 'Declaration 7.2' });
}

describe('late fees', () => {
  test.each([
    [null, '2027-03-17', 22500],
    ['CA', '2027-03-17', 22000],
    ['VA', '2027-04-30', 20000],
    ['VA', '2027-05-01', 21000],
  ])('with stateCode=%s, the balance on %s is %i cents', async (stateCode, date, expectedCents) => {
    const { server, unit } = await createMarchDues({ stateCode });

    await runLateFeeJob(server, date);

    expect(await getBalanceCents(unit)).toBe(expectedCents);
  });

  test('the reminder names the limited fee and the longer grace period', async () => {
    const { server, unit } = await createMarchDues({ stateCode: 'VA' });
    await addRosterOwner(unit, { email: 'tom@example.com' });

    await runJob(server, 'reminders', getNoonInstant('2027-04-27'));

    expect((await getSentEmails(server)).at(-1).text).toContain('Pay by: April 30, 2027\nLate fee: $10.00');
  });

  test('the preview of backdated dues names the limited fee', async () => {
    const { board, unit } = await createUnitFixture({ stateCode: 'CA' });
    const charge = { unitId: unit.id, type: 'dues', amountCents: 20000, dueDate: '2027-02-01' };

    expect(await board.call(endpoints.previewCharge, charge)).toMatchObject({ pendingLateFeeCents: 2000 });
  });

  test('a timely part payment that is recorded late replaces the fee with a lower one', async () => {
    const { server, unit } = await createMarchDues({ stateCode: 'CA' });
    await runLateFeeJob(server, '2027-03-17');

    await recordCheck(unit, { amountCents: 5000, receivedOn: '2027-03-16' });

    expect(await listCharges(unit, 'late_fee')).toMatchObject([
      { amountCents: 2000, status: 'void' },
      { amountCents: 1500, status: 'open' },
    ]);
  });

  test('the owner is not told of a lowered fee as if it were a second one', async () => {
    const { server, unit } = await createMarchDues({ stateCode: 'CA' });
    await addRosterOwner(unit, { email: 'tom@example.com' });
    await runLateFeeJob(server, '2027-03-17');

    await recordCheck(unit, { amountCents: 5000, receivedOn: '2027-03-16' });

    expect(
      (await getSentEmails(server)).filter(({ subject }) => subject.startsWith('Late fee')),
    ).toHaveLength(1);
  });

  test('naming the state lengthens the grace period of dues that are already posted', async () => {
    const { board, unit, dues } = await createMarchDues();

    await board.call(endpoints.updateCommunity, { stateCode: 'VA' });

    expect(await getEntry(unit, dues)).toMatchObject({ overdueOn: '2027-05-01' });
  });

  test('naming the state leaves a posted fee as it is', async () => {
    const { server, board, unit } = await createMarchDues();
    await runLateFeeJob(server, '2027-03-17');

    await board.call(endpoints.updateCommunity, { stateCode: 'VA' });
    await runLateFeeJob(server, '2027-05-01');

    expect(await getBalanceCents(unit)).toBe(22500);
  });

  test('SQL and the contract agree on the grace period of every row of the table', async () => {
    const { server, board } = await createUnitFixture({ gracePeriodDays: 5 });
    const query = server.context.database
      .selectFrom('communities')
      .select(selectGracePeriodDays().as('dayCount'));

    for (const stateCode of new Set(STATE_LIMIT_TABLE.map((row) => row.stateCode))) {
      for (const associationType of [null, 'condominium']) {
        const community = await board.call(endpoints.updateCommunity, { stateCode, associationType });

        expect(await query.execute(), stateCode).toEqual([{ dayCount: getGracePeriodDays(community) }]);
      }
    }
  });
});

test.each([
  [null, 20000, { dues: 0, late_fee: 2500, fine: 5000 }],
  ['FL', 20000, { dues: 2500, late_fee: 0, fine: 5000 }],
  [null, 25000, { dues: 0, late_fee: 0, fine: 2500 }],
  ['TX', 25000, { dues: 0, late_fee: 2500, fine: 0 }],
])(
  'with stateCode=%s, a check of %i cents leaves %j',
  async (stateCode, amountCents, expectedCentsByType) => {
    const { server, unit } = await createMarchDues({ stateCode });
    await createCharge(unit, { type: 'fine', amountCents: 5000, dueDate: '2027-03-10' });
    await runLateFeeJob(server, '2027-03-17');

    await recordCheck(unit, { amountCents, receivedOn: '2027-03-17' });

    const charges = (await getLedger(unit)).items.filter(({ kind }) => kind === 'charge');
    expect(Object.fromEntries(charges.map((charge) => [charge.type, charge.outstandingCents]))).toEqual(
      expectedCentsByType,
    );
  },
);

test.each([
  [10000, undefined],
  [10001, { amountCents: 'A fine can be at most $100 in your state (Civ. Code 5850).' }],
])(
  'in California, a fine of %i cents added by hand has the errors %j',
  async (amountCents, expectedErrors) => {
    const { board, unit } = await createUnitFixture({ stateCode: 'CA' });
    const charge = { unitId: unit.id, type: 'fine', amountCents, dueDate: '2027-03-10' };

    const { body } = await board.send(endpoints.createCharge, charge);

    expect(body.fieldErrors).toEqual(expectedErrors);
  },
);

test.each([
  ['CA', '2027-03-10', undefined],
  ['CA', '2027-03-11', 'hearing_required'],
  ['CO', '2027-03-11', undefined],
])(
  'on March 10 in %s, a fine added by hand and due %s has the error code %s',
  async (stateCode, dueDate, expectedCode) => {
    const { board, unit } = await createUnitFixture({ stateCode });
    const charge = { unitId: unit.id, type: 'fine', amountCents: 5000, dueDate };

    const { body } = await board.send(endpoints.createCharge, charge);

    expect(body.code).toBe(expectedCode);
  },
);

describe('in California, a late fee added by hand', () => {
  test.each([
    [2000, undefined],
    [2001, { amountCents: 'This late fee can be at most $20 in your state (Civ. Code 5650).' }],
  ])('of %i cents on dues of $200 has the errors %j', async (amountCents, expectedErrors) => {
    const { board, unit } = await createMarchDues({ stateCode: 'CA' });
    const charge = { unitId: unit.id, type: 'late_fee', amountCents, dueDate: '2027-03-10' };

    const { body } = await board.send(endpoints.createCharge, charge);

    expect(body.fieldErrors).toEqual(expectedErrors);
  });

  test('can be 10% of an overdue special assessment', async () => {
    const { unit } = await createUnitFixture({ stateCode: 'CA' });
    await createCharge(unit, { type: 'special_assessment', amountCents: 100000, dueDate: '2027-02-01' });

    await createCharge(unit, { type: 'late_fee', amountCents: 10000, dueDate: '2027-03-10' });

    expect(await getBalanceCents(unit)).toBe(110000);
  });
});

describe('lifting a limit', () => {
  test("gives the board's own fee", async () => {
    const { server, board, unit } = await createMarchDues({ stateCode: 'CA' });

    await liftLimit(board, 'CA', 'late_fee');
    await runLateFeeJob(server, '2027-03-17');

    expect(await getBalanceCents(unit)).toBe(22500);
  });

  test('records the authority in Activity once', async () => {
    const { board } = await createUnitFixture({ stateCode: 'CA' });

    await liftLimit(board, 'CA', 'fine');
    await liftLimit(board, 'CA', 'fine');

    const { items } = await board.call(endpoints.listAuditEvents, { category: 'settings' });
    expect(items.filter(({ summary }) => summary.startsWith('Lifted'))).toMatchObject([
      { summary: "Lifted the state's rule on fines: Declaration 7.2" },
    ]);
  });

  test('keeps its date when the authority is corrected', async () => {
    const { server, board } = await createUnitFixture({ stateCode: 'CA' });
    await liftLimit(board, 'CA', 'fine');
    setDate(server, '2027-03-20');

    const { liftedLimits } = await board.call(endpoints.liftStateLimit, {
      kind: 'fine',
      stateCode: 'CA',
      authority: 'Declaration 7.3',
    });

    expect(liftedLimits).toEqual([{ kind: 'fine', authority: 'Declaration 7.3', liftedOn: '2027-03-10' }]);
  });

  test.each([
    ['VA', 'fine'],
    ['CA', 'payment_order'],
  ])('is refused in California for stateCode=%s and kind=%s', async (stateCode, kind) => {
    const { board } = await createUnitFixture({ stateCode: 'CA' });

    const { body } = await board.send(endpoints.liftStateLimit, { kind, stateCode, authority: 'Bylaws' });

    expect(body.code).toBe('limit_not_applicable');
  });

  test('is undone by restoring it, also for dues posted in between', async () => {
    const { board, unit } = await createUnitFixture({ stateCode: 'VA' });
    await liftLimit(board, 'VA', 'grace_period');
    const dues = await createCharge(unit, { dueDate: '2027-03-01' });

    await board.call(endpoints.restoreStateLimit, { kind: 'grace_period' });

    expect(await getEntry(unit, dues)).toMatchObject({ overdueOn: '2027-05-01' });
  });

  test.each([
    [{ stateCode: 'NC' }, 0],
    [{ associationType: 'condominium' }, 1],
  ])('after the change %j, %i limits are still lifted', async (change, expectedCount) => {
    const { board } = await createUnitFixture({ stateCode: 'CA' });
    await liftLimit(board, 'CA', 'fine');

    expect((await board.call(endpoints.updateCommunity, change)).liftedLimits).toHaveLength(expectedCount);
  });
});
