import {
  addCalendarDays,
  addCalendarMonths,
  endpoints,
  getMonthStart,
  type CalendarDate,
} from '@hoa/contract';
import {
  createBankTransfer,
  createDeposit,
  createExpense,
  createOtherIncome,
  setUpAccounting,
  type AccountingHandle,
} from '../accounting-factories';
import type { Demo } from './demo';

const ACCOUNTING_MONTH_COUNT = 2;
const DEPOSIT_DAY_OFFSET = 21;
const INTEREST_DAY_OFFSET = 27;
const FIRST_CHECK_NUMBER = 1041;

const MONTHLY_BILLS = [
  { dayOffset: 4, payeeName: 'GreenLine Lawn', categoryName: 'Landscaping', amountCents: 185000 },
  { dayOffset: 11, payeeName: 'City of Columbus', categoryName: 'Water and sewer', amountCents: 115500 },
];

async function seedMonth(demo: Demo, accounting: AccountingHandle, monthStart: CalendarDate): Promise<void> {
  function advanceToDay(dayOffset: number): CalendarDate {
    const date = addCalendarDays(monthStart, dayOffset);
    demo.setClock(date);
    return date;
  }

  await createBankTransfer(accounting, { transferredOn: advanceToDay(1), amountCents: 150000 });
  for (const { dayOffset, ...bill } of MONTHLY_BILLS) {
    await createExpense(accounting, { ...bill, paidOn: advanceToDay(dayOffset), paymentMethod: 'bank' });
  }
  const depositedOn = advanceToDay(DEPOSIT_DAY_OFFSET);
  const { items } = await demo.community.board.call(endpoints.listUndepositedPayments);
  await createDeposit(
    accounting,
    items.filter(({ receivedOn }) => receivedOn <= depositedOn),
    { depositedOn },
  );
  await createOtherIncome(accounting, { receivedOn: advanceToDay(INTEREST_DAY_OFFSET), amountCents: 29640 });
}

async function seedRepair(demo: Demo, accounting: AccountingHandle): Promise<void> {
  const { board } = demo.community;
  demo.setClock(demo.today);
  const { items: requests } = await board.call(endpoints.listRequests, { filter: 'resolved' });
  const { vendorId } = await createExpense(accounting, {
    paidOn: demo.today,
    payeeName: 'Ace Plumbing',
    checkNumber: String(FIRST_CHECK_NUMBER),
    lines: [
      { glAccountId: accounting.getCategoryId('Repairs and maintenance'), amountCents: 32500 },
      { glAccountId: accounting.getCategoryId('Pool and amenities'), amountCents: 8760 },
    ],
    memo: 'Invoice 2291',
    requestId: requests[0]?.id,
  });
  await board.call(endpoints.updateVendor, {
    vendorId,
    phone: '(614) 555-0188',
    mailingAddress: '212 Foundry Street\nColumbus, OH 43215',
    businessType: 'unincorporated',
    hasW9: true,
  });
}

export async function seedAccounting(demo: Demo): Promise<void> {
  const startDate = addCalendarMonths(getMonthStart(demo.today), -ACCOUNTING_MONTH_COUNT);
  demo.setClock(startDate);
  const accounting = await setUpAccounting(demo.community, {
    startDate,
    bankAccounts: [
      { name: 'Operating', fund: 'operating', lastFourDigits: '4821', openingBalanceCents: 2390615 },
      { name: 'Reserves', fund: 'reserve', lastFourDigits: '7730', openingBalanceCents: 11481945 },
    ],
  });
  for (let monthOffset = 0; monthOffset < ACCOUNTING_MONTH_COUNT; monthOffset += 1) {
    await seedMonth(demo, accounting, addCalendarMonths(startDate, monthOffset));
  }
  await seedRepair(demo, accounting);
}
