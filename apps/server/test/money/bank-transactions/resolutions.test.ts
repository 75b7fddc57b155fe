import { randomUUID } from 'node:crypto';
import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { importLines, listUnits } from '../../people/roster-import/support';
import { getBalanceCents, recordCheck } from '../../support';
import {
  acceptAllSuggestions,
  createBankFixture,
  createOwnedUnit,
  DEPOSIT_LINE,
  importBankLines,
  importLine,
  listBankBalances,
  listBankTransactions,
  listStatuses,
  resolveAsExpense,
  resolveLine,
  ZELLE_LINE,
} from './support';

const FEE_LINE = { amountCents: -1500, description: 'SERVICE FEE' };

function acceptSuggestion(board, { id, bankAccountId, suggestion }) {
  const suggestions = [{ bankTransactionId: id, previewHash: suggestion.previewHash }];
  return board.send(endpoints.acceptBankSuggestions, { bankAccountId, suggestions });
}

async function importBothSides(accounting) {
  await importBankLines(accounting, [
    { postedOn: '2027-03-31', amountCents: -15000, description: 'TRANSFER' },
  ]);
  await importBankLines(
    accounting,
    [{ postedOn: '2027-04-01', amountCents: 15000, description: 'TRANSFER' }],
    accounting.reserveId,
  );
}

async function undoFirstMatch({ board, accounting }, shouldVoidRecord) {
  const [{ match }] = await listBankTransactions(accounting);
  await board.call(endpoints.undoBankMatch, { bankMatchId: match.id, shouldVoidRecord });
}

test.each([
  [
    { description: 'CHECK', checkNumber: '1047' },
    { paymentMethod: 'check', checkNumber: '1047' },
  ],
  [{ description: 'POS HARDWARE' }, { paymentMethod: 'card' }],
  [{ description: 'GREENLINE ACH' }, { paymentMethod: 'bank', paidOn: '2027-03-10' }],
  [{ postedOn: '2027-10-07' }, { paidOn: '2027-10-05' }],
])('the expense for %j has %j', async (line, expectedExpense) => {
  const { accounting, board } = await createBankFixture();

  const { body } = await resolveAsExpense(accounting, await importLine(accounting, line));

  const expense = await board.call(endpoints.getExpense, { expenseId: body.match.records[0].recordId });
  expect(expense).toMatchObject({ ...expectedExpense, amountCents: 18000, clearingStatus: 'matched' });
});

test('an expense whose parts do not add up to the line is not recorded', async () => {
  const { accounting } = await createBankFixture();
  const line = await importLine(accounting);

  const { body } = await resolveAsExpense(accounting, { ...line, amountCents: -100 });

  expect(body.code).toBe('totals_differ');
  expect(await listBankBalances(accounting)).toEqual([1000000, 5000000]);
});

test('money in cannot be an expense', async () => {
  const { accounting } = await createBankFixture();

  const { body } = await resolveAsExpense(accounting, await importLine(accounting, DEPOSIT_LINE));

  expect(body.message).toBe('The bank has this as money in.');
});

test('two people who record one line at once create one record', async () => {
  const { accounting } = await createBankFixture();
  const line = await importLine(accounting);

  await Promise.all([resolveAsExpense(accounting, line), resolveAsExpense(accounting, line)]);

  expect(await listBankBalances(accounting)).toEqual([982000, 5000000]);
});

test('a repeated request succeeds', async () => {
  const { accounting, board, reserveId } = await createBankFixture();
  const { id: bankTransactionId } = await importLine(accounting);
  const input = {
    id: randomUUID(),
    bankTransactionId,
    resolution: { kind: 'bank_transfer', otherBankAccountId: reserveId },
  };
  await board.call(endpoints.resolveBankTransaction, input);

  expect(await board.call(endpoints.resolveBankTransaction, input)).toMatchObject({
    match: { id: input.id },
  });
});

test("an owner's payment cannot be recorded through the day of the imported balances", async () => {
  const { accounting, community } = await createBankFixture();
  await importLines(community, ['9D,Walter Boyd,,200,50'], { asOfDate: '2027-03-10' });
  const [{ id: unitId }] = await listUnits(community);

  const { body } = await resolveLine(accounting, await importLine(accounting, ZELLE_LINE), {
    kind: 'owner_payment',
    unitId,
  });

  expect(body.code).toBe('payment_in_imported_balance');
});

describe('accepting', () => {
  test("an owner's payment credits the ledger and the bank account", async () => {
    const { accounting, community } = await createBankFixture();
    const unit = await createOwnedUnit(community);

    await acceptSuggestion(community.board, await importLine(accounting, ZELLE_LINE));

    expect(await getBalanceCents(unit)).toBe(-20000);
    expect(await listBankBalances(accounting)).toEqual([1020000, 5000000]);
  });

  test('the deposit of a payment that was typed days later works', async () => {
    const { accounting, board, community } = await createBankFixture();
    await recordCheck(await createOwnedUnit(community), { amountCents: 20000, receivedOn: '2027-03-13' });

    await acceptSuggestion(board, await importLine(accounting, ZELLE_LINE));

    expect(await listStatuses(accounting)).toEqual(['matched']);
  });

  test('a transfer matches both sides, on the earlier date', async () => {
    const { accounting, reserveId } = await createBankFixture();
    await importBothSides(accounting);

    await acceptAllSuggestions(accounting, reserveId);

    expect(await listBankTransactions(accounting)).toMatchObject([
      { match: { records: [{ occurredOn: '2027-03-31' }] } },
    ]);
    expect(await listBankBalances(accounting)).toEqual([985000, 5015000]);
  });

  test('several suggestions creates each record', async () => {
    const { accounting } = await createBankFixture();
    await importBankLines(accounting, [FEE_LINE, { amountCents: 4167, description: 'INTEREST' }]);

    await acceptAllSuggestions(accounting);

    expect(await listBankBalances(accounting)).toEqual([1002667, 5000000]);
  });

  test('twice creates one record', async () => {
    const { accounting, board } = await createBankFixture();
    const line = await importLine(accounting, FEE_LINE);

    const responses = await Promise.all([acceptSuggestion(board, line), acceptSuggestion(board, line)]);

    expect(responses.map(({ body }) => body.acceptedCount).sort()).toEqual([0, 1]);
  });

  test('a payment that someone recorded meanwhile is refused', async () => {
    const { accounting, board, community } = await createBankFixture();
    const unit = await createOwnedUnit(community);
    const line = await importLine(accounting, ZELLE_LINE);
    await recordCheck(unit, { amountCents: 20000, receivedOn: '2027-03-10' });

    const { body } = await acceptSuggestion(board, line);

    expect(body.code).toBe('preview_outdated');
    expect(await getBalanceCents(unit)).toBe(-20000);
  });
});

describe('undoing', () => {
  test("an owner's payment voids it and its deposit", async () => {
    const fixture = await createBankFixture();
    const unit = await createOwnedUnit(fixture.community);
    await acceptSuggestion(fixture.board, await importLine(fixture.accounting, ZELLE_LINE));

    await undoFirstMatch(fixture, true);

    expect(await getBalanceCents(unit)).toBe(0);
    expect(await listBankBalances(fixture.accounting)).toEqual([1000000, 5000000]);
  });

  test('a deposit leaves its payments undeposited', async () => {
    const fixture = await createBankFixture();
    const { id } = await recordCheck(await createOwnedUnit(fixture.community), {
      amountCents: 20000,
      receivedOn: '2027-03-05',
    });
    await acceptSuggestion(fixture.board, await importLine(fixture.accounting, DEPOSIT_LINE));

    await undoFirstMatch(fixture, true);

    expect(await fixture.board.call(endpoints.listUndepositedPayments)).toMatchObject({ items: [{ id }] });
  });

  test('a transfer unmatches its other side', async () => {
    const fixture = await createBankFixture();
    await importBothSides(fixture.accounting);
    await acceptAllSuggestions(fixture.accounting);

    await undoFirstMatch(fixture, true);

    expect(await listStatuses(fixture.accounting, fixture.reserveId)).toEqual(['unmatched']);
  });

  test('only the match keeps the record', async () => {
    const fixture = await createBankFixture();
    await acceptSuggestion(fixture.board, await importLine(fixture.accounting, FEE_LINE));

    await undoFirstMatch(fixture, false);

    expect(await listBankBalances(fixture.accounting)).toEqual([998500, 5000000]);
  });
});
