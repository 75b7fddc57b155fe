import { randomUUID } from 'node:crypto';
import { addCalendarDays, endpoints } from '@hoa/contract';
import { pick, sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  createBankCsvFile,
  createBankFixture,
  createExpense,
  createOfxFile,
  importBankLines,
  listBankBalances,
  listBankTransactions,
  reconcileAllRecords,
  resolveAsExpense,
} from '../bank-transactions/support';

const SEED = Number(process.env.BANK_FILE_SEED ?? 1);
const LINE_KEYS = ['postedOn', 'amountCents', 'checkNumber', 'description'];

test('the preview has every posted line, with the reason for skipping it', async () => {
  const { accounting, board, bankAccountId } = await createBankFixture();
  await importBankLines(accounting, [{ postedOn: '2027-03-01' }]);
  const file = createBankCsvFile(
    ['2027-02-28', '2027-03-01', '2027-03-02'].map((postedOn) => ({ postedOn })),
  );

  const { transactions } = await board.call(endpoints.previewBankImport, { bankAccountId, file });

  expect(transactions.map((line) => line.skipReason)).toEqual(['before_start', 'duplicate', null]);
  expect(await listBankTransactions(accounting)).toHaveLength(1);
});

test('an import changes no balance', async () => {
  const { accounting } = await createBankFixture();

  await importBankLines(accounting, [{}]);

  expect(await listBankBalances(accounting)).toEqual([1000000, 5000000]);
});

test('lines before the start are skipped and counted', async () => {
  const { accounting } = await createBankFixture();

  const result = await importBankLines(accounting, [{ postedOn: '2027-02-28' }, { postedOn: '2027-03-01' }]);

  expect(result).toMatchObject({ addedCount: 1, beforeStartCount: 1, duplicateCount: 0 });
});

test('a file that is cut short imports none of its lines', async () => {
  const { accounting, board, bankAccountId } = await createBankFixture();
  const file = new File(['Date,Description,Amount\n3/8/2027,Lawn,-150.00\n3/19/2027,Check,-18'], 'march.csv');

  const response = await board.send(endpoints.importBankFile, { bankAccountId, file });

  expect(response).toMatchObject({
    statusCode: 400,
    body: { message: expect.stringContaining('cut short') },
  });
  expect(await listBankTransactions(accounting)).toEqual([]);
});

test('a file over 5 MB is refused', async () => {
  const { board, bankAccountId } = await createBankFixture();
  const file = new File([Buffer.alloc(5 * 1024 * 1024 + 1, 'a')], 'march.csv');

  const { body } = await board.send(endpoints.importBankFile, { bankAccountId, file });

  expect(body.message).toBe('This file is too large. The limit is 5 MB.');
});

test("only the last four digits of the association's account number are stored from a description", async () => {
  const { accounting } = await createBankFixture();

  await importBankLines(accounting, [{ description: 'TRANSFER TO 123456787730 REF 99887766' }]);

  expect(await listBankTransactions(accounting)).toMatchObject([
    { description: 'TRANSFER TO XXXX7730 REF 99887766' },
  ]);
});

describe('duplicates', () => {
  test('a line in another format and with another description adds nothing', async () => {
    const { accounting, board, bankAccountId } = await createBankFixture();
    await importBankLines(accounting, [{ description: 'GreenLine Lawn ACH' }]);

    const result = await board.call(endpoints.importBankFile, { bankAccountId, file: createOfxFile([{}]) });

    expect(result).toMatchObject({ addedCount: 0, duplicateCount: 1 });
  });

  test('of two equal checks, the one that is not stored yet is added', async () => {
    const { accounting } = await createBankFixture();
    await importBankLines(accounting, [{ checkNumber: '1042' }]);

    await importBankLines(accounting, [{ checkNumber: '1041' }, { checkNumber: '1042' }]);

    expect(await listBankTransactions(accounting)).toMatchObject([
      { checkNumber: '1042' },
      { checkNumber: '1041' },
    ]);
  });

  test('one can be added anyway, once for a repeated request', async () => {
    const { accounting, board, bankAccountId } = await createBankFixture();
    await importBankLines(accounting, [{}]);
    const input = { id: randomUUID(), bankAccountId, forcedIndexes: '0', file: createBankCsvFile([{}]) };

    await board.call(endpoints.importBankFile, input);
    await board.call(endpoints.importBankFile, input);

    expect(await listBankTransactions(accounting)).toHaveLength(2);
  });

  test('two imports of one file at once add its lines once', async () => {
    const { accounting } = await createBankFixture();

    await Promise.all([importBankLines(accounting, [{}]), importBankLines(accounting, [{}])]);

    expect(await listBankTransactions(accounting)).toHaveLength(1);
  });

  test('overlapping files in any order give the same lines', async () => {
    const { accounting, board } = await createBankFixture();
    const line = fc.record({
      postedOn: fc.nat(5).map((dayOffset) => addCalendarDays('2027-03-01', dayOffset)),
      amountCents: fc.constantFrom(-3500, -18000),
      checkNumber: fc.constantFrom(null, '1041', '1042'),
      description: fc.constantFrom('LOCK SHOP', 'LAWN'),
    });
    const histories = fc
      .array(line, { minLength: 8, maxLength: 25 })
      .map((lines) => sortBy(lines, ['postedOn']));
    const downloads = fc.array(fc.record({ bounds: fc.tuple(fc.nat(), fc.nat()), isOfx: fc.boolean() }), {
      minLength: 2,
      maxLength: 5,
    });

    const property = fc.asyncProperty(histories, downloads, async (history, files) => {
      const { id: bankAccountId } = await board.call(endpoints.createBankAccount, {
        name: randomUUID(),
        fund: 'reserve',
      });
      const coveredLines = new Set();
      for (const { bounds, isOfx } of files) {
        // A download starts with a whole day, and can end within the day on which it was made.
        const [firstIndex, lastIndex] = bounds
          .map((bound) => bound % history.length)
          .sort((first, second) => first - second);
        const lines = history
          .slice(0, lastIndex + 1)
          .filter(({ postedOn }) => postedOn >= history[firstIndex].postedOn);
        const file = isOfx
          ? createOfxFile(lines, { accountNumber: '' })
          : createBankCsvFile(lines.toReversed());
        await board.call(endpoints.importBankFile, { bankAccountId, file, isAccountConfirmed: 'true' });
        lines.forEach((coveredLine) => coveredLines.add(coveredLine));
      }

      const serializeLines = (lines) => lines.map((item) => JSON.stringify(pick(item, LINE_KEYS))).sort();
      expect(serializeLines(await listBankTransactions(accounting, bankAccountId))).toEqual(
        serializeLines([...coveredLines]),
      );
    });

    await fc.assert(property, { seed: SEED, numRuns: 30, endOnFailure: true });
  });
});

describe('a file for another account number', () => {
  test.each([
    ['7730', 'This file is for the account ending in 7730, which is Reserves.'],
    ['5555', 'This file is for the account ending in 5555, but Operating ends in 4821.'],
  ])('ending in %s is imported only after a question', async (accountNumber, accountWarning) => {
    const { board, bankAccountId } = await createBankFixture();
    const input = { bankAccountId, file: createOfxFile([{}], { accountNumber }) };

    expect(await board.call(endpoints.previewBankImport, input)).toMatchObject({ accountWarning });
    expect(await board.send(endpoints.importBankFile, input)).toMatchObject({ statusCode: 409 });
  });

  test('is not questioned again once it was confirmed', async () => {
    const { board, bankAccountId } = await createBankFixture();
    const input = { bankAccountId, file: createOfxFile([{}], { accountNumber: '5555' }) };

    await board.call(endpoints.importBankFile, { ...input, isAccountConfirmed: 'true' });

    expect(await board.call(endpoints.previewBankImport, input)).toMatchObject({ accountWarning: null });
  });
});

describe('a file without an account number', () => {
  const FEE_LINE = { amountCents: -500, description: 'MONTHLY FEE' };
  const OPERATING_LINES = [FEE_LINE, { amountCents: -15000, description: 'TRANSFER' }];

  async function previewReserveLines(lines) {
    const { accounting, board, reserveId } = await createBankFixture();
    await importBankLines(accounting, OPERATING_LINES);
    return board.call(endpoints.previewBankImport, {
      bankAccountId: reserveId,
      file: createBankCsvFile(lines),
    });
  }

  test('gets a warning when another account has most of its lines', async () => {
    const { accountWarning } = await previewReserveLines([...OPERATING_LINES, { amountCents: 20000 }]);

    expect(accountWarning).toBe('This file looks like one that was already imported into Operating.');
  });

  test('gets no warning for a fee on both accounts and a transfer between them', async () => {
    const { accountWarning } = await previewReserveLines([FEE_LINE, { amountCents: 15000 }]);

    expect(accountWarning).toBeNull();
  });
});

describe('columns in unknown words', () => {
  const createFile = (date) => new File([`Fecha,Concepto,Importe\n${date},Lawn,-180.00\n`], 'march.csv');

  test('are listed with a sample, for the user to choose', async () => {
    const { board, bankAccountId } = await createBankFixture();
    const input = { bankAccountId, file: createFile('3/8/2027') };

    expect((await board.send(endpoints.previewBankImport, input)).body.code).toBe('unclear_columns');
    expect((await board.call(endpoints.listBankFileColumns, input)).columns).toEqual([
      { header: 'Fecha', sampleValue: '3/8/2027', field: 'date' },
      { header: 'Concepto', sampleValue: 'Lawn', field: 'description' },
      { header: 'Importe', sampleValue: '-180.00', field: 'ignored' },
    ]);
  });

  test('are remembered for the next file', async () => {
    const { board, bankAccountId } = await createBankFixture();
    await board.call(endpoints.importBankFile, {
      bankAccountId,
      columnFields: 'date,description,amount',
      file: createFile('3/8/2027'),
    });

    const result = await board.call(endpoints.importBankFile, {
      bankAccountId,
      file: createFile('4/8/2027'),
    });

    expect(result.addedCount).toBe(1);
  });
});

describe('undoing an import', () => {
  test('voids the records that were created for its lines, and keeps the others', async () => {
    const { accounting, board, bankAccountId } = await createBankFixture();
    await createExpense(accounting, { amountCents: 18000 });
    const { id: bankImportId } = await importBankLines(accounting, [
      { amountCents: -18000 },
      { amountCents: -500 },
    ]);
    await resolveAsExpense(accounting, (await listBankTransactions(accounting))[1]);

    await board.call(endpoints.undoBankImport, { bankAccountId, bankImportId });

    expect(await listBankTransactions(accounting)).toEqual([]);
    expect(await listBankBalances(accounting)).toEqual([982000, 5000000]);
  });

  test('is refused after a later import', async () => {
    const { accounting, board, bankAccountId } = await createBankFixture();
    const { id: bankImportId } = await importBankLines(accounting, [{}]);
    await importBankLines(accounting, [{}]);

    const { body } = await board.send(endpoints.undoBankImport, { bankAccountId, bankImportId });

    expect(body.code).toBe('import_not_latest');
  });

  test('is refused once a line is reconciled', async () => {
    const { accounting, board, bankAccountId } = await createBankFixture();
    await createExpense(accounting);
    const { id: bankImportId } = await importBankLines(accounting, [{}]);
    await reconcileAllRecords(accounting, '2027-03-31');

    const { body } = await board.send(endpoints.undoBankImport, { bankAccountId, bankImportId });

    expect(body.message).toBe(
      'This is reconciled with the statement of Mar 31, 2027. Undo that reconciliation first.',
    );
  });
});
