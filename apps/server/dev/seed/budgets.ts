import { endpoints, getFiscalYear, JANUARY, type BusinessType, type CalendarDate } from '@hoa/contract';
import { range } from 'es-toolkit';
import type { AccountingHandle } from '../accounting-factories';
import { adoptBudget, saveBudget, type BudgetAmounts } from '../budget-factories';
import type { Demo } from './demo';

/** With the reserve contribution, these balance at the demo's dues. Snow removal costs more than is planned. */
const AMOUNTS: BudgetAmounts = {
  'Late fees': 60000,
  Landscaping: 2400000,
  Insurance: 1488000,
  'Water and sewer': 1440000,
  'Repairs and maintenance': 900000,
  'Pool and amenities': { amountCents: 560000, months: [4, 5, 6, 7, 8, 9, 10] },
  'Electricity and gas': 540000,
  'Snow removal': { amountCents: 450000, months: [1, 2, 3, 11, 12] },
  'Processing fees': 172000,
  'Legal and accounting': 150000,
  'Office and postage': 60000,
};
const RESERVE_CONTRIBUTION_CENTS = 1200000;

/** The other vendors are left for the year-end report to ask about. */
const VENDORS_WITH_W9: Record<string, { businessType: BusinessType; mailingAddress?: string }> = {
  'Buckeye Mutual': { businessType: 'corporation' },
  'City of Columbus': { businessType: 'corporation' },
  'GreenLine Lawn': { businessType: 'unincorporated', mailingAddress: '88 Orchard Lane\nDublin, OH 43017' },
  'Scioto Electric': { businessType: 'corporation' },
  'Summit Roofing': { businessType: 'unincorporated', mailingAddress: '940 Quarry Road\nColumbus, OH 43204' },
};

/** Adopts a budget, in the November before it, for each year from that of `startDate`. */
export async function seedBudgets(
  demo: Demo,
  accounting: AccountingHandle,
  startDate: CalendarDate,
): Promise<void> {
  for (const year of range(getFiscalYear(startDate, JANUARY), getFiscalYear(demo.today, JANUARY) + 1)) {
    const fiscalYear = String(year);
    demo.setClock(`${year - 1}-11-19`);
    await saveBudget(accounting, {
      fiscalYear,
      amounts: AMOUNTS,
      reserveContributionCents: RESERVE_CONTRIBUTION_CENTS,
      allocationMethod: 'dues',
    });
    await adoptBudget(accounting, { fiscalYear });
  }
}

export async function seedVendorTaxDetails({ community: { board } }: Demo): Promise<void> {
  for (const { id: vendorId, name } of (await board.call(endpoints.listVendors)).items) {
    const details = VENDORS_WITH_W9[name];
    if (details !== undefined) {
      await board.call(endpoints.updateVendor, { vendorId, ...details, hasW9: true });
    }
  }
}
