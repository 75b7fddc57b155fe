import { randomUUID } from 'node:crypto';
import {
  formatDate,
  formatUnitName,
  MAILING_METHOD_LABELS,
  type EndpointRequest,
  type endpoints,
  type LetterMailing,
} from '@hoa/contract';
import type { Member } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import { isRepeatedCreate } from '../../../db/idempotency';
import { ValidationError } from '../../../errors';
import { recordAuditEvent } from '../audit-log';
import { getLetter, recordLetterEvent, type LetterRecord } from './queries';

export function listLetterMailings(database: Database, letterId: string): Promise<LetterMailing[]> {
  return database
    .selectFrom('letterMailings')
    .selectAll()
    .where('letterId', '=', letterId)
    .orderBy('mailedOn')
    .execute();
}

export async function markLetterDelivered(transaction: Transaction, letterId: string): Promise<void> {
  await transaction.updateTable('letters').set({ needsMailing: false }).where('id', '=', letterId).execute();
}

async function insertMailing(
  transaction: Transaction,
  member: Member,
  letter: LetterRecord,
  mailing: LetterMailing,
): Promise<void> {
  const { mailedOn, method, trackingNumber } = mailing;
  if (mailedOn < letter.issuedOn || mailedOn > member.today) {
    const message = `Choose a date from ${formatDate(letter.issuedOn, 'long')} to today.`;
    throw new ValidationError({ mailedOn: message });
  }
  await transaction
    .insertInto('letterMailings')
    .values({ ...mailing, communityId: member.communityId, letterId: letter.id, createdBy: member.userId })
    .execute();
  await markLetterDelivered(transaction, letter.id);

  const delivery = `${MAILING_METHOD_LABELS[method]} on ${formatDate(mailedOn, 'medium')}`;
  await recordLetterEvent(transaction, member, letter, {
    kind: 'mailed',
    details: [delivery, trackingNumber],
  });
  const summary = `Mailed notice ${letter.number} to ${formatUnitName(letter.unitLabel)}: ${delivery}`;
  await recordAuditEvent(transaction, member, 'notices', summary);
}

export function recordLetterMailing(
  database: Database,
  member: Member,
  letterId: string,
  input: EndpointRequest<typeof endpoints.recordNoticeMailing>,
): Promise<LetterMailing> {
  const id = input.id ?? randomUUID();
  return database.transaction().execute(async (transaction) => {
    if (!(await isRepeatedCreate(transaction, member, 'letterMailings', input.id))) {
      const letter = await getLetter(transaction, member.communityId, letterId);
      await insertMailing(transaction, member, letter, { ...input, id });
    }
    return transaction
      .selectFrom('letterMailings')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
  });
}

/** Returns the ids of the letters that were waiting to be mailed. */
export async function cancelPendingMailings(transaction: Transaction, matterId: string): Promise<string[]> {
  const letters = transaction.updateTable('letters').where('matterId', '=', matterId);
  await letters.set({ isMailingCanceled: true }).execute();
  const unmailedLetters = await letters
    .set({ needsMailing: false })
    .where('needsMailing', '=', true)
    .returning('id')
    .execute();
  return unmailedLetters.map((letter) => letter.id);
}

/** Undoes the `cancelPendingMailings` that returned `letterIds`. */
export async function restorePendingMailings(
  transaction: Transaction,
  matterId: string,
  letterIds: string[],
): Promise<void> {
  const letters = transaction.updateTable('letters').where('matterId', '=', matterId);
  await letters.set({ isMailingCanceled: false }).execute();
  await letters.set({ needsMailing: true }).where(isAnyOf('id', letterIds)).execute();
}
