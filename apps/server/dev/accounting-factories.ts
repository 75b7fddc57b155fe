import {
  endpoints,
  type BankTransfer,
  type Deposit,
  type EndpointInput,
  type Expense,
  type OtherIncome,
} from '@hoa/contract';
import type { CommunityHandle } from './factories';

type Fields<Name extends keyof typeof endpoints> = Partial<EndpointInput<(typeof endpoints)[Name]>>;

export interface AccountingHandle {
  community: CommunityHandle;
  /** The first bank account of each fund. */
  operatingId: string;
  reserveId: string;
  getCategoryId: (name: string) => string;
}

function getId<Item extends { id: string }>(items: Item[], key: keyof Item, value: string): string {
  const item = items.find((candidate) => candidate[key] === value);
  if (item === undefined) {
    throw new Error(`The set-up has no such item: ${String(key)}=${value}`);
  }
  return item.id;
}

/** By default, starts on March 1, 2027, with $10,000 in Operating and $50,000 in Reserves. */
export async function setUpAccounting(
  community: CommunityHandle,
  fields: Fields<'createAccountingSetup'> = {},
): Promise<AccountingHandle> {
  const setup = await community.board.call(endpoints.createAccountingSetup, {
    startDate: '2027-03-01',
    bankAccounts: [
      { name: 'Operating', fund: 'operating', openingBalanceCents: 1000000 },
      { name: 'Reserves', fund: 'reserve', openingBalanceCents: 5000000 },
    ],
    ...fields,
  });
  return {
    community,
    operatingId: getId(setup.bankAccounts, 'fund', 'operating'),
    reserveId: getId(setup.bankAccounts, 'fund', 'reserve'),
    getCategoryId: (name) => getId(setup.glAccounts, 'name', name),
  };
}

/** By default, $180 of landscaping from Operating. `lines` replaces `categoryName` and `amountCents`. */
export function createExpense(
  { community, operatingId, getCategoryId }: AccountingHandle,
  {
    categoryName = 'Landscaping',
    amountCents = 18000,
    ...fields
  }: Fields<'createExpense'> & { categoryName?: string; amountCents?: number } = {},
): Promise<Expense> {
  return community.board.call(endpoints.createExpense, {
    bankAccountId: operatingId,
    paidOn: '2027-03-10',
    payeeName: 'GreenLine Lawn',
    lines: [{ glAccountId: getCategoryId(categoryName), amountCents }],
    ...fields,
  });
}

/** By default, $41.67 of interest in Reserves. */
export function createOtherIncome(
  { community, reserveId, getCategoryId }: AccountingHandle,
  fields: Fields<'createOtherIncome'> = {},
): Promise<OtherIncome> {
  return community.board.call(endpoints.createOtherIncome, {
    bankAccountId: reserveId,
    receivedOn: '2027-03-10',
    glAccountId: getCategoryId('Interest'),
    amountCents: 4167,
    ...fields,
  });
}

export function createDeposit(
  { community, operatingId }: AccountingHandle,
  payments: { id: string }[],
  fields: Fields<'createDeposit'> = {},
): Promise<Deposit> {
  return community.board.call(endpoints.createDeposit, {
    bankAccountId: operatingId,
    depositedOn: '2027-03-10',
    paymentIds: payments.map((payment) => payment.id),
    ...fields,
  });
}

/** By default, $150 from Operating to Reserves. */
export function createBankTransfer(
  { community, operatingId, reserveId }: AccountingHandle,
  fields: Fields<'createBankTransfer'> = {},
): Promise<BankTransfer> {
  return community.board.call(endpoints.createBankTransfer, {
    fromBankAccountId: operatingId,
    toBankAccountId: reserveId,
    transferredOn: '2027-03-10',
    amountCents: 15000,
    ...fields,
  });
}
