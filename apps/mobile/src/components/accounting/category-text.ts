import type { AccountingSetup, CategoryType, TaxClass } from '@hoa/contract';

export const CATEGORY_TYPE_LABELS: Record<CategoryType, string> = {
  income: 'Money in',
  expense: 'Money out',
};

export const TAX_CLASS_TEXTS: Record<TaxClass, { title: string; subtitle: string }> = {
  exempt_income: { title: 'Not taxed', subtitle: 'What owners pay as members, such as dues' },
  taxable_income: { title: 'Taxed', subtitle: 'Such as interest, and fees for renting a room' },
  property_expense: { title: 'Runs the property', subtitle: 'Upkeep, repairs and management' },
  connected_expense: {
    title: 'Earns taxed income',
    subtitle: 'Such as cleaning after a rental',
  },
  other_expense: { title: 'Other spending', subtitle: 'Such as parties, gifts and income tax' },
};

export function findCategoryName({ glAccounts }: AccountingSetup, glAccountId: string): string | undefined {
  return glAccounts.find(({ id }) => id === glAccountId)?.name;
}
