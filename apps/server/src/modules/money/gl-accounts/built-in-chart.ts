import { GL_ACCOUNT_ROLES, type GlAccountRole } from '@hoa/contract';
import type { Insertable } from 'kysely';
import type { Transaction } from '../../../db/connection';
import type { GlAccounts } from '../../../db/schema';

type BuiltInGlAccount = Pick<Insertable<GlAccounts>, 'name' | 'type' | 'role' | 'taxClass'>;

const EXEMPT_INCOME = { type: 'income', taxClass: 'exempt_income' } as const;
const TAXABLE_INCOME = { type: 'income', taxClass: 'taxable_income' } as const;
const PROPERTY_EXPENSE = { type: 'expense', taxClass: 'property_expense' } as const;
const OTHER_EXPENSE = { type: 'expense', taxClass: 'other_expense' } as const;

const GL_ACCOUNTS_BY_ROLE: Record<GlAccountRole, BuiltInGlAccount> = {
  bank: { name: 'Bank accounts', type: 'asset' },
  undeposited_funds: { name: 'Undeposited funds', type: 'asset' },
  processor_balance: { name: 'Processor balance', type: 'asset' },
  receivables: { name: 'Receivables', type: 'asset' },
  fund_balance: { name: 'Fund balance', type: 'equity' },
  transfers: { name: 'Transfers', type: 'transfer' },
  dues: { name: 'Dues', ...EXEMPT_INCOME },
  special_assessments: { name: 'Special assessments', ...EXEMPT_INCOME },
  late_fees: { name: 'Late fees', ...EXEMPT_INCOME },
  fines: { name: 'Fines', ...EXEMPT_INCOME },
  waivers: { name: 'Waivers and write-offs', ...EXEMPT_INCOME },
  other_charges: { name: 'Other owner charges', ...TAXABLE_INCOME },
  interest: { name: 'Interest', ...TAXABLE_INCOME },
  bank_fees: { name: 'Bank fees', ...PROPERTY_EXPENSE },
  processing_fees: { name: 'Processing fees', ...PROPERTY_EXPENSE },
  other_expenses: { name: 'Other expenses', ...PROPERTY_EXPENSE },
};

const OPTIONAL_CATEGORIES: BuiltInGlAccount[] = [
  { name: 'Rentals and amenity fees', ...TAXABLE_INCOME },
  { name: 'Other income', ...TAXABLE_INCOME },
  { name: 'Cleaning', ...PROPERTY_EXPENSE },
  { name: 'Electricity and gas', ...PROPERTY_EXPENSE },
  { name: 'Insurance', ...PROPERTY_EXPENSE },
  { name: 'Landscaping', ...PROPERTY_EXPENSE },
  { name: 'Legal and accounting', ...PROPERTY_EXPENSE },
  { name: 'Major repairs', ...PROPERTY_EXPENSE },
  { name: 'Office and postage', ...PROPERTY_EXPENSE },
  { name: 'Pool and amenities', ...PROPERTY_EXPENSE },
  { name: 'Property taxes and licenses', ...PROPERTY_EXPENSE },
  { name: 'Repairs and maintenance', ...PROPERTY_EXPENSE },
  { name: 'Snow removal', ...PROPERTY_EXPENSE },
  { name: 'Trash and recycling', ...PROPERTY_EXPENSE },
  { name: 'Water and sewer', ...PROPERTY_EXPENSE },
  { name: 'Income tax', ...OTHER_EXPENSE },
  { name: 'Social events', ...OTHER_EXPENSE },
];

export async function insertBuiltInChart(transaction: Transaction, communityId: string): Promise<void> {
  const requiredGlAccounts = GL_ACCOUNT_ROLES.map((role) => ({ ...GL_ACCOUNTS_BY_ROLE[role], role }));
  await transaction
    .insertInto('glAccounts')
    .values(
      [...requiredGlAccounts, ...OPTIONAL_CATEGORIES].map((glAccount) => ({ ...glAccount, communityId })),
    )
    .execute();
}
