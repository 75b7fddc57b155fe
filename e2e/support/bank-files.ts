import { endpoints } from '@hoa/contract';
import {
  createOfxFile,
  importBankLines,
  reconcileAllRecords,
} from '../../apps/server/dev/bank-file-factories';
import {
  createBankTransfer,
  createDeposit,
  createExpense,
  createLedgerActivity,
  setUpAccounting,
} from './accounting';
import { tapButton } from './actions';

export * from '../../apps/server/dev/bank-file-factories';

export async function chooseBankFile(page, file, buttonName = 'Choose a file') {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, buttonName);
  const buffer = Buffer.from(await file.arrayBuffer());
  await (await fileChooser).setFiles({ name: file.name, mimeType: 'text/plain', buffer });
}

/**
 * Creates books with January reconciled, and February's file. Three of its lines match, two get a suggestion,
 * and check 1047 has no record. Check 1046 is outstanding.
 */
export async function createUnimportedMonth(server, content) {
  const { ownerName = 'Dana Reyes', nameSuffix = '', amountFactor = 1 } = content ?? {};
  const { community, board, checks } = await createLedgerActivity(server, content);
  const openingBalanceCents = 2390615 * amountFactor;
  const accounting = await setUpAccounting(community, {
    startDate: '2027-01-01',
    bankAccounts: [
      { name: `Operating${nameSuffix}`, fund: 'operating', lastFourDigits: '4821', openingBalanceCents },
      { name: 'Reserves', fund: 'reserve', lastFourDigits: '7730', openingBalanceCents: 11841225 },
    ],
  });
  const buildLine = (date, cents, description) => ({
    postedOn: `2027-${date}`,
    amountCents: cents * amountFactor,
    description,
  });
  const addExpense = (date, cents, fields) =>
    createExpense(accounting, { paidOn: `2027-${date}`, amountCents: cents * amountFactor, ...fields });
  const lawnDescription = `GREENLINE LAWN ACH${nameSuffix.toUpperCase()}`;

  await addExpense('01-05', 185000, { payeeName: `GreenLine${nameSuffix}` });
  await importBankLines(accounting, [buildLine('01-05', -185000, lawnDescription)]);
  const january = await reconcileAllRecords(accounting, '2027-01-31');

  await addExpense('02-02', 90000, {
    payeeName: 'Brightway',
    categoryName: 'Insurance',
    checkNumber: '1045',
  });
  await addExpense('02-24', 32500, {
    payeeName: `Ace Plumbing${nameSuffix}`,
    categoryName: 'Repairs and maintenance',
    checkNumber: '1046',
  });
  await createBankTransfer(accounting, { transferredOn: '2027-02-15', amountCents: 150000 * amountFactor });
  await createDeposit(accounting, [checks[0]], { depositedOn: '2027-02-26' });
  const lines = [
    buildLine('02-05', -185000, lawnDescription),
    buildLine('02-08', -90000, 'CHECK 1045'),
    buildLine('02-09', 17500, `ZELLE FROM ${ownerName.toUpperCase()}`),
    buildLine('02-15', -150000, 'TRANSFER TO 7730'),
    buildLine('02-22', -41260, 'CHECK 1047'),
    buildLine('02-26', 20000, 'MOBILE DEPOSIT'),
  ];
  const period = { startDate: '2027-02-01', endDate: '2027-02-28' };
  return {
    board,
    accounting,
    january,
    file: createOfxFile(lines, { ...period, openingBalanceCents: january.statementBalanceCents }),
  };
}

export async function createImportedMonth(server, content) {
  const month = await createUnimportedMonth(server, content);
  await month.board.call(endpoints.importBankFile, {
    bankAccountId: month.accounting.operatingId,
    file: month.file,
  });
  return month;
}
