// One month of a three-unit association, whose figures the accounting tests know to the cent.

import { getZonedInstant, type CalendarDate, type LedgerEntry } from '@hoa/contract';
import { runDuesJob, runLateFeeJob } from '../src/modules/money/dues';
import { runProcessorSyncJob } from '../src/modules/money/processor-transactions';
import {
  createBankTransfer,
  createDeposit,
  createExpense,
  createOtherIncome,
  setUpAccounting,
  type AccountingHandle,
} from './accounting-factories';
import {
  createCharge,
  createCommunity,
  createResident,
  createUnit,
  recordCheck,
  type CommunityHandle,
  type ServerHandle,
  type UnitHandle,
  type UserHandle,
} from './factories';
import { payOnline } from './payment-factories';

/** The text of each account's download for March. Check 1042 has not cleared. */
export const EXAMPLE_BANK_FILES = {
  operating: `Date,Description,Check,Amount,Balance
03/04/2027,STRIPE TRANSFER,,193.90,10193.90
03/08/2027,DEPOSIT,,400.00,10593.90
03/15/2027,TRANSFER TO SAVINGS,,-150.00,10443.90
03/19/2027,CHECK 1041,1041,-180.00,10263.90
`,
  reserve: `Date,Description,Amount,Balance
03/15/2027,TRANSFER FROM CHECKING,150.00,50150.00
03/22/2027,SUMMIT ROOFING,-1000.00,49150.00
03/31/2027,INTEREST PAYMENT,41.67,49191.67
`,
};

interface ExampleCommunity {
  community: CommunityHandle;
  board: UserHandle;
  unitA: UnitHandle;
  unitB: UnitHandle;
  unitC: UnitHandle;
  ownerA: UserHandle;
  checkOfB: LedgerEntry;
}

function setDate({ context }: ServerHandle, date: CalendarDate): void {
  context.clock.freezeAt(getZonedInstant(date, '12:00', 'America/New_York'));
}

/** Everything in the owners' ledgers: A pays by card, B pays two months by check, and C pays nothing. Ends on April 2. */
export async function createExampleCommunity(server: ServerHandle): Promise<ExampleCommunity> {
  setDate(server, '2027-02-10');
  const community = await createCommunity(server);
  const unitA = await createUnit(community, { label: 'A' });
  const unitB = await createUnit(community, { label: 'B' });
  const unitC = await createUnit(community, { label: 'C' });
  const ownerA = await createResident(unitA, { name: 'Ana Alvarez' });
  await createResident(unitC, { name: 'Carl Carter' });
  await createCharge(unitC, { type: 'other', amountCents: 15000, dueDate: '2027-02-15' });

  setDate(server, '2027-03-01');
  await runDuesJob(server.context);
  setDate(server, '2027-03-02');
  await payOnline(unitA, ownerA);
  setDate(server, '2027-03-05');
  const checkOfB = await recordCheck(unitB, { amountCents: 40000, receivedOn: '2027-03-05' });
  setDate(server, '2027-03-17');
  await runLateFeeJob(server.context);
  setDate(server, '2027-04-02');
  await runProcessorSyncJob(server.context);
  return { community, board: community.board, unitA, unitB, unitC, ownerA, checkOfB };
}

/** Adds the set-up and the treasurer's records to `createExampleCommunity`. */
export async function createWorkedExample(
  server: ServerHandle,
): Promise<ExampleCommunity & { accounting: AccountingHandle }> {
  const example = await createExampleCommunity(server);
  const accounting = await setUpAccounting(example.community);
  await createDeposit(accounting, [example.checkOfB], { depositedOn: '2027-03-08' });
  await createExpense(accounting, { paidOn: '2027-03-10', checkNumber: '1041', amountCents: 18000 });
  await createBankTransfer(accounting, { transferredOn: '2027-03-15', amountCents: 15000 });
  await createExpense(accounting, {
    bankAccountId: accounting.reserveId,
    paidOn: '2027-03-22',
    payeeName: 'Summit Roofing',
    categoryName: 'Major repairs',
    amountCents: 100000,
  });
  await createExpense(accounting, {
    paidOn: '2027-03-28',
    payeeName: 'Buckeye Mutual',
    categoryName: 'Insurance',
    checkNumber: '1042',
    amountCents: 9000,
  });
  await createOtherIncome(accounting, { receivedOn: '2027-03-31', amountCents: 4167 });
  return { ...example, accounting };
}
