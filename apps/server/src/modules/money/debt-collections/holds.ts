import {
  addCalendarDays,
  COLLECTION_LETTER_KINDS,
  DEBIT_NOTICE_DAYS,
  endpoints,
  formatCents,
  formatDate,
  formatUnitName,
  HOLD_REASON_LABELS,
  type CalendarDate,
  type CollectionHold,
  type DebtCollection,
  type EndpointRequest,
  type EndpointResponse,
  type LetterKind,
} from '@hoa/contract';
import { compact } from 'es-toolkit';
import type { Context, Member } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { assertNoEditConflict } from '../../../db/edit-conflicts';
import { ConflictError, ValidationError } from '../../../errors';
import type { JobQueue } from '../../../jobs/job-queue';
import { recordAuditEvent } from '../../platform/audit-log';
import { cancelPendingMailings } from '../../platform/letters';
import { listPlannedDebits } from '../autopay';
import {
  allocateOpenCredits,
  applyLateFees,
  getBalanceCents,
  listOpenCharges,
  reallocateMoney,
  scheduleFeeReviewsSince,
} from '../ledger';
import { sendAccountUpdate, type AccountUpdate } from './account-updates';
import { lockDebtCollection, type DebtorKey } from './queries';

type HoldFields = Pick<CollectionHold, 'reason' | 'startDate'>;

const HOLD_COLUMNS = ['id', 'reason', 'startDate', 'revision'] as const;
const STOPPED_LETTER_KINDS: LetterKind[] = [
  'bill',
  'reminder',
  ...COLLECTION_LETTER_KINDS,
  'payment_plan',
  'account_update',
];

/** Decides fees and allocations again from the earliest start of `holds`, which are the versions of one hold. */
async function recalculateLedger(
  transaction: Transaction,
  jobQueue: JobQueue,
  member: Member,
  { ownershipId, holds }: { ownershipId: string; holds: HoldFields[] },
): Promise<void> {
  const [startDate = member.today] = holds.map((hold) => hold.startDate).sort();
  await scheduleFeeReviewsSince(transaction, member, { ownershipId, startDate });
  await applyLateFees(transaction, jobQueue, member, {
    ownershipIds: [ownershipId],
    removalReason: 'The account was on hold.',
  });
  if (holds.some(({ reason }) => reason === 'bankruptcy')) {
    const payments = await transaction
      .selectFrom('ledgerEntries')
      .select('id')
      .where((builder) => builder.and({ ownershipId, kind: 'payment' }))
      .where('postedOn', '>=', startDate)
      .execute();
    const paymentIds = payments.map(({ id }) => id);
    await reallocateMoney(transaction, member, ownershipId, paymentIds);
    await allocateOpenCredits(transaction, member, [ownershipId]);
  }
}

async function insertHold(
  transaction: Transaction,
  member: Member,
  ownershipId: string,
  fields: HoldFields,
): Promise<CollectionHold> {
  const { communityId, userId: createdBy, now: createdAt, today: placedOn } = member;
  await cancelPendingMailings(transaction, member, { ownershipId, kinds: STOPPED_LETTER_KINDS });
  return transaction
    .insertInto('collectionHolds')
    .values({ ...fields, communityId, ownershipId, placedOn, createdBy, createdAt })
    .returning(HOLD_COLUMNS)
    .executeTakeFirstOrThrow();
}

async function updateHold(
  transaction: Transaction,
  id: string,
  changes: HoldFields,
  baseRevision: number | undefined,
): Promise<CollectionHold> {
  await assertNoEditConflict(transaction, 'collectionHolds', { id, baseRevision, changes });
  return transaction
    .updateTable('collectionHolds')
    .set(changes)
    .where('id', '=', id)
    .returning(HOLD_COLUMNS)
    .executeTakeFirstOrThrow();
}

export function setCollectionHold(
  { database, jobQueue }: Context,
  member: Member,
  input: DebtorKey & EndpointRequest<typeof endpoints.setCollectionHold>,
): Promise<EndpointResponse<typeof endpoints.setCollectionHold>> {
  const { reason, startDate, baseRevision } = input;
  return database.transaction().execute(async (transaction) => {
    const {
      ownershipId,
      unitLabel,
      hold: previousHold,
    } = await lockDebtCollection(transaction, member, input);
    if (startDate > member.today) {
      throw new ValidationError({ startDate: "The date can't be in the future." });
    }
    if (previousHold === null && baseRevision) {
      throw new ConflictError('hold_lifted', 'Someone else has just lifted this hold, so nothing was saved.');
    }
    const hold =
      previousHold === null
        ? await insertHold(transaction, member, ownershipId, { reason, startDate })
        : await updateHold(transaction, previousHold.id, { reason, startDate }, baseRevision);
    if (hold.revision === previousHold?.revision) {
      return { ...hold, lateFeeChangeCents: 0 };
    }

    const action = previousHold === null ? 'Placed a hold' : 'Changed the hold';
    const terms = `${HOLD_REASON_LABELS[reason]}, from ${formatDate(startDate, 'medium')}`;
    await recordAuditEvent(
      transaction,
      member,
      'money',
      `${action} on ${formatUnitName(unitLabel)}: ${terms}`,
      { type: 'debt_collection', id: ownershipId },
    );
    const previousBalanceCents = await getBalanceCents(transaction, ownershipId);
    await recalculateLedger(transaction, jobQueue, member, {
      ownershipId,
      holds: compact([previousHold, hold]),
    });
    return {
      ...hold,
      lateFeeChangeCents: (await getBalanceCents(transaction, ownershipId)) - previousBalanceCents,
    };
  });
}

/** Names only what can still earn a fee: older charges may have been discharged, and must not be asked for. */
async function describeResumption(
  database: Database,
  { ownershipId, today }: DebtCollection,
): Promise<AccountUpdate> {
  const noticeEndDate = addCalendarDays(today, DEBIT_NOTICE_DAYS);
  const charges = await listOpenCharges(database, [ownershipId]);
  const duesTexts = charges.flatMap(({ type, title, outstandingCents, overdueOn }) =>
    type === 'dues' && overdueOn !== null && overdueOn > noticeEndDate
      ? `Your ${title} of ${formatCents(outstandingCents)} are on time through ${formatDate(addCalendarDays(overdueOn, -1), 'long')}.`
      : [],
  );
  const debits = (await listPlannedDebits(database, [ownershipId], today)).get(ownershipId);
  const nextDebit = debits?.[0];
  return {
    subject: 'Your bills start again',
    paragraphs: compact([
      'The board had paused bills and reminders for your account, and that pause has ended.',
      'No late fee is added for the time that it lasted. From now on, late fees apply again.',
      ...duesTexts,
      debits &&
        "Autopay starts again too. It won't take dues that are already due, so any of those are yours to pay.",
    ]),
    details: compact([
      nextDebit && {
        label: 'Next autopay',
        value: `${formatCents(nextDebit.amountCents)} on ${formatDate(nextDebit.date, 'long')}`,
      },
    ]),
  };
}

/** A mistake that is corrected on the day has kept nothing from the owner, so it leaves no record but Activity. */
async function deleteHoldOfToday(
  transaction: Transaction,
  id: string,
  placedOn: CalendarDate,
): Promise<boolean> {
  const { numDeletedRows } = await transaction
    .deleteFrom('collectionHolds')
    .where((builder) => builder.and({ id, placedOn }))
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

/** Does nothing when there is no hold. */
export function liftCollectionHold(
  context: Context,
  member: Member,
  { isMistake, ...key }: DebtorKey & EndpointRequest<typeof endpoints.liftCollectionHold>,
): Promise<void> {
  return context.database.transaction().execute(async (transaction) => {
    const collection = await lockDebtCollection(transaction, member, key);
    const { hold, ownershipId, today } = collection;
    if (hold === null) {
      return;
    }
    await transaction
      .updateTable('collectionHolds')
      .set({ liftedOn: today, isMistake })
      .where('id', '=', hold.id)
      .execute();
    const isDeleted = isMistake && (await deleteHoldOfToday(transaction, hold.id, today));
    const action = isMistake ? 'Removed a mistaken hold' : 'Lifted the hold';
    await recordAuditEvent(
      transaction,
      member,
      'money',
      `${action} on ${formatUnitName(collection.unitLabel)}`,
      { type: 'debt_collection', id: ownershipId },
    );
    if (isMistake) {
      await recalculateLedger(transaction, context.jobQueue, member, { ownershipId, holds: [hold] });
    } else {
      await allocateOpenCredits(transaction, member, [ownershipId]);
    }
    if (!isDeleted && !collection.isFormerOwner) {
      const update = await describeResumption(transaction, collection);
      await sendAccountUpdate(transaction, context, member, { ...collection, ...update, matterId: hold.id });
    }
  });
}
