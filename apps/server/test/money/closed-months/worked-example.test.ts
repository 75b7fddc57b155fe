import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { getLedger, setClock } from '../../support';
import {
  createExampleFixture,
  getAmounts,
  getBalanceSheet,
  getIncomeStatement,
} from '../financial-reports/support';
import { getNoonInstant } from '../ledger/support';
import { downloadPages } from './support';
import { EXAMPLE_BANK_FILES } from '../../../dev/worked-example';

const MARCH_BALANCES = {
  bankCents: 5936557,
  undepositedCents: 0,
  processorBalanceCents: 0,
  receivableCents: 37500,
  prepaidCents: 20000,
  operatingFundCents: 1034890,
  reserveFundCents: 4919167,
};

/** Imports both statements, reconciles them and closes March. */
async function closeExample() {
  const example = await createExampleFixture();
  const { board, accounting } = example;
  for (const [bankAccountId, text, statementBalanceCents] of [
    [accounting.operatingId, EXAMPLE_BANK_FILES.operating, 1026390],
    [accounting.reserveId, EXAMPLE_BANK_FILES.reserve, 4919167],
  ]) {
    await board.call(endpoints.importBankFile, { bankAccountId, file: new File([text], 'march.csv') });
    await board.call(endpoints.createReconciliation, {
      bankAccountId,
      statementDate: '2027-03-31',
      statementBalanceCents,
    });
  }
  return { ...example, march: await board.call(endpoints.closeMonth, { month: '2027-03' }) };
}

test('March closes with its figures to the cent', async () => {
  const { community, march } = await closeExample();

  expect(await getBalanceSheet(community, '2027-03-31')).toMatchObject(MARCH_BALANCES);
  expect(march.figures).toMatchObject({
    bank: { operatingCents: 1017390, reserveCents: 4919167 },
    income: { operatingCents: 62500, reserveCents: 4167 },
    expenses: { operatingCents: 27610, reserveCents: 100000 },
    transfers: { operatingCents: -15000, reserveCents: 15000 },
  });
});

test("waiving C's late fee on April 3 changes April and not March", async () => {
  const { server, community, board, unitC } = await closeExample();
  const lateFee = (await getLedger(unitC)).items.find(({ type }) => type === 'late_fee');
  setClock(server, getNoonInstant('2027-04-03'));

  await board.call(endpoints.voidLedgerEntry, { entryId: lateFee.id, reason: 'First time' });

  expect(await getBalanceSheet(community, '2027-03-31')).toMatchObject(MARCH_BALANCES);
  expect(await getIncomeStatement(community)).toMatchObject({ incomeCents: 66667, expenseCents: 127610 });
  expect(getAmounts(await getIncomeStatement(community, { startDate: '2027-04-01' }))).toMatchObject({
    'Late fees': [-2500, 0],
  });
});

test("the board's report has a page for each part", async () => {
  const { board, march } = await closeExample();

  expect(await downloadPages(board, march.pdfUrl)).toEqual(
    [
      /Treasurer's report March 2027.*Left over \$198\.90 −\$808\.33.*Reviewed Not yet/,
      /^Balance sheet.*Total assets \$10,548\.90 \$49,191\.67/,
      /^Income statement Mar 1.*Total income \$625\.00 \$41\.67/,
      /^Exceptions.*Reserve withdrawals Mar 22 Summit Roofing/,
      /^Bank reconciliations.*\$10,263\.90 Outstanding.*Check 1042 −\$90\.00.*\$10,173\.90/,
      /^Bank register.*Stripe payout \$193\.90/,
      /^Aging.*Unit C · Carl Carter – \$225\.00 \$150\.00 – – \$375\.00.*Unit B \$200\.00/,
      /^General ledger/,
      /Major repairs/,
    ].map((pattern) => expect.stringMatching(pattern)),
  );
});

test("the owners' copy has the summary and statements, and no name, unit or payee", async () => {
  const { ownerA, march } = await closeExample();

  const pages = await downloadPages(ownerA, march.ownerPdfUrl);

  expect(pages).toHaveLength(3);
  expect(pages[1]).toContain('In the bank $10,173.90 $49,191.67');
  expect(pages.join()).not.toMatch(/Grace|Alvarez|Carter|Unit |GreenLine|Summit|Buckeye/);
});
