import { formatDate, type CalendarDate } from '@hoa/contract';
import { sql } from 'kysely';
import { isAnyOf } from '../../../db/expressions';
import { ConflictError } from '../../../errors';
import type { JournalScope } from '../journal';

// `deposit_items` lists the payments behind Undeposited funds, and the deposit that took each to the bank.

/** Adds those of `paymentIds` that are not listed yet, as undeposited. */
export async function addDepositItems({ transaction }: JournalScope, paymentIds: string[]): Promise<void> {
  if (paymentIds.length === 0) {
    return;
  }
  await sql`
    insert into deposit_items (payment_id, community_id, received_on, sequence_number, amount_cents, is_check)
    select id, community_id, posted_on, sequence_number, amount_cents, payment_method = 'check'
    from ledger_entries where ${isAnyOf('id', paymentIds)}
    on conflict do nothing
  `.execute(transaction);
}

/** Throws if one of `paymentIds` is in a deposit. */
export async function removeDepositItems({ transaction }: JournalScope, paymentIds: string[]): Promise<void> {
  if (paymentIds.length === 0) {
    return;
  }
  const items = await transaction
    .deleteFrom('depositItems')
    .where(isAnyOf('paymentId', paymentIds))
    .returning(
      sql<CalendarDate | null>`(select deposited_on from deposits where id = deposit_id)`.as('depositedOn'),
    )
    .execute();
  const [depositedOn] = items.flatMap((item) => item.depositedOn ?? []);
  if (depositedOn !== undefined) {
    throw new ConflictError(
      'payment_deposited',
      `This payment is in the deposit of ${formatDate(depositedOn, 'medium')}. Take it out of that deposit first.`,
    );
  }
}

/** Makes `paymentIds` the payments of `depositId`. Its other payments are undeposited again. */
export async function assignDepositItems(
  { transaction }: JournalScope,
  depositId: string,
  paymentIds: string[],
): Promise<void> {
  await transaction
    .updateTable('depositItems')
    .set({ depositId: null })
    .where('depositId', '=', depositId)
    .execute();
  await transaction
    .updateTable('depositItems')
    .set({ depositId })
    .where(isAnyOf('paymentId', paymentIds))
    .execute();
}
