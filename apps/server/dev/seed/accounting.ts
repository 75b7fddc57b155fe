import { addCalendarMonths, endpoints, getMonthStart } from '@hoa/contract';
import { createExpense, setUpAccounting, type AccountingHandle } from '../accounting-factories';
import { seedBudgets, seedVendorTaxDetails } from './budgets';
import { ACCOUNTING_MONTH_COUNT, seedAccountingMonths } from './closed-months';
import type { Demo } from './demo';

const FIRST_CHECK_NUMBER = 1041;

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
      { name: 'Reserves', fund: 'reserve', lastFourDigits: '7730', openingBalanceCents: 12016520 },
    ],
  });
  await seedBudgets(demo, accounting, startDate);
  await seedAccountingMonths(demo, accounting);
  await seedRepair(demo, accounting);
  await seedVendorTaxDetails(demo);
}
