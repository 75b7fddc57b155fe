import { randomUUID } from 'node:crypto';
import {
  addCalendarMonths,
  formatCount,
  formatDate,
  getFirstChangeableDueDate,
  getFirstDueDateFrom,
  getLatestDate,
  getMonthStart,
  getPeriodDuesCents,
  MAX_DUES_CHANGE_MONTHS,
  type CalendarDate,
  type Community,
  type DuesChangeRecord,
} from '@hoa/contract';
import { compact, differenceBy, sortBy } from 'es-toolkit';
import type { Actor, Context, Member } from '../../../../context';
import type { Database, Transaction } from '../../../../db/connection';
import { ConflictError, NotFoundError, ValidationError } from '../../../../errors';
import type { JobQueue } from '../../../../jobs/job-queue';
import { getCommunity } from '../../../people/communities';
import { recordAuditEvent } from '../../../platform/audit-log';
import { enqueueLetters, type LetterDraft } from '../../../platform/letters';
import { notifyAutopayDuesChanges } from '../../autopay';
import { findBilledPeriod } from '../../billed-dues';
import {
  insertDuesChange,
  isScheduledChange,
  listUnitDuesAmounts,
  markDuesChangeCanceled,
} from '../../scheduled-dues';
import { postScheduledDues } from '../dues-job';
import { buildDuesLetters, CHANGE_TITLE, type DuesLetterWording } from './letters';
import { getDuesChangeRecord, listScheduledUnitIds } from './queries';

export interface DuesChangeInput {
  id?: string;
  /** The change starts with the first dues on or after this date that are neither due nor billed yet. */
  effectiveDate: CalendarDate;
  /** A paragraph for each owner's letter. */
  note: string;
  /** Each amount is for one billing period. A unit whose amount stays the same is told so. */
  units: { unitId: string; duesCents: number }[];
  /** Replaces the letter's usual title and introduction. */
  wording?: Omit<DuesLetterWording, 'effectiveDate' | 'remarks'>;
}

/** Returns the due date on which a change that is requested for `date` starts. */
export async function getEffectiveDueDate(
  database: Database,
  community: Community,
  date: CalendarDate,
  today: CalendarDate,
): Promise<CalendarDate> {
  const maxDate = addCalendarMonths(today, MAX_DUES_CHANGE_MONTHS);
  if (date > maxDate) {
    throw new ValidationError({ effectiveDate: `Choose a date up to ${formatDate(maxDate, 'long')}.` });
  }
  const billedPeriod = await findBilledPeriod(database, community.id);
  return getLatestDate(
    getFirstChangeableDueDate({ ...community, billedPeriod }, today),
    getFirstDueDateFrom(community, date),
  );
}

/** Returns the first due date and the letters that `scheduleDuesChange` would give `input`. */
export async function planDuesChange(
  database: Database,
  { communityId, today }: Actor,
  input: DuesChangeInput,
): Promise<{ effectiveDate: CalendarDate; drafts: LetterDraft[] }> {
  const community = await getCommunity(database, communityId);
  const effectiveDate = await getEffectiveDueDate(database, community, input.effectiveDate, today);
  const firstMonth = getMonthStart(effectiveDate);
  const amountsByUnit = new Map(input.units.map((unit) => [unit.unitId, unit.duesCents]));
  const units = await listUnitDuesAmounts(database, communityId, [...amountsByUnit.keys()]);
  if (units.length < input.units.length) {
    throw new NotFoundError();
  }
  const changedUnits = units.map((unit) => {
    const change = { firstMonth, duesCents: amountsByUnit.get(unit.unitId) ?? unit.duesCents };
    return { ...unit, scheduledChanges: sortBy([...unit.scheduledChanges, change], ['firstMonth']) };
  });
  const wording = {
    title: CHANGE_TITLE,
    introduction: 'The board has decided on a new amount.',
    ...input.wording,
    effectiveDate,
    remarks: [input.note],
  };
  return { effectiveDate, drafts: await buildDuesLetters(community, changedUnits, wording) };
}

/**
 * Schedules new dues and sends each owner a letter. For its units, it replaces any change that starts with the same
 * dues. Returns the due date on which it starts. It takes the community lock, and then ownership and journal locks.
 */
export async function scheduleDuesChange(
  transaction: Transaction,
  jobQueue: JobQueue,
  actor: Actor,
  input: DuesChangeInput,
): Promise<{ id: string; effectiveDate: CalendarDate }> {
  const { id = randomUUID(), note, units } = input;
  await postScheduledDues(transaction, jobQueue, { ...actor, userId: null });
  const { effectiveDate, drafts } = await planDuesChange(transaction, actor, input);
  await insertDuesChange(transaction, actor, { id, firstMonth: getMonthStart(effectiveDate), note, units });
  await enqueueLetters(transaction, jobQueue, actor, drafts);
  await notifyAutopayDuesChanges(transaction, jobQueue, actor);
  const summary = `Scheduled new dues for ${formatCount(units.length, 'unit')} from ${formatDate(effectiveDate, 'medium')}`;
  await recordAuditEvent(transaction, actor, 'money', summary, { type: 'dues_change', id });
  return { id, effectiveDate };
}

function assertCancelable({ status }: DuesChangeRecord): void {
  if (status === 'canceled') {
    throw new ConflictError('already_canceled', 'This change is already canceled.');
  }
  if (status === 'applied') {
    throw new ConflictError(
      'dues_change_started',
      'These dues have already started. Change the dues again instead.',
    );
  }
}

/** Cancels a change that has not started, and tells the owners whose dues that affects. It locks like `scheduleDuesChange`. */
export async function cancelDuesChange(
  transaction: Transaction,
  jobQueue: JobQueue,
  actor: Actor,
  { id, reason }: { id: string; reason: string },
): Promise<void> {
  const { communityId } = actor;
  await postScheduledDues(transaction, jobQueue, { ...actor, userId: null });
  const community = await getCommunity(transaction, communityId);
  const change = await getDuesChangeRecord(transaction, community, id);
  assertCancelable(change);

  const unitIds = await listScheduledUnitIds(transaction, communityId, id);
  const previousUnits = await listUnitDuesAmounts(transaction, communityId, unitIds);
  await markDuesChangeCanceled(transaction, id, reason);
  const units = await listUnitDuesAmounts(transaction, communityId, unitIds);
  const periodStart = getMonthStart(change.effectiveDate);
  const affectedUnits = differenceBy(
    units,
    previousUnits,
    (unit) => `${unit.unitId} ${getPeriodDuesCents(unit, periodStart)}`,
  );
  const drafts = await buildDuesLetters(community, affectedUnits, {
    title: 'Change of dues canceled',
    introduction: `The board has canceled the change that was to start on ${formatDate(change.effectiveDate, 'long')}.`,
    remarks: compact([
      change.billedPeriodName &&
        `Your ${change.billedPeriodName} bill had already gone out, so it stays as it is.`,
      `The board's reason: ${reason}`,
    ]),
  });
  await enqueueLetters(transaction, jobQueue, actor, drafts);
  await notifyAutopayDuesChanges(transaction, jobQueue, actor);
  const summary = `Canceled the new dues from ${formatDate(change.effectiveDate, 'medium')}: ${reason}`;
  await recordAuditEvent(transaction, actor, 'money', summary, { type: 'dues_change', id });
}

/**
 * Call it before a transaction that edits dues. If the job is late with a change, this does its work, because the
 * job would otherwise overwrite the edit. It commits, so that an edit conflict which it causes can be resolved.
 */
export async function applyOverdueDuesChanges(
  { database, jobQueue }: Context,
  member: Member,
): Promise<void> {
  const overdueChange = await database
    .selectFrom('duesChanges')
    .select('id')
    .where('communityId', '=', member.communityId)
    .where(isScheduledChange)
    .where('firstMonth', '<=', member.today)
    .limit(1)
    .executeTakeFirst();
  if (overdueChange !== undefined) {
    await database
      .transaction()
      .execute((transaction) => postScheduledDues(transaction, jobQueue, { ...member, userId: null }));
  }
}
