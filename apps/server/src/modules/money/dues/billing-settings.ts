import {
  formatCents,
  formatCount,
  formatDate,
  getMonthStart,
  getRescheduledDueDate,
  getUpcomingDueDate,
  prorateDuesCents,
  setDayOfMonth,
  type BillingSettings,
  type EndpointRequest,
  type endpoints,
} from '@hoa/contract';
import { sql } from 'kysely';
import type { Context, Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { assertNoEditConflict } from '../../../db/edit-conflicts';
import { ConflictError, ValidationError } from '../../../errors';
import {
  getCommunity,
  listDuesGroups,
  listUnitDues,
  planDuesChanges,
  setBillingTerms,
  updateUnitDues,
  type BillingTerms,
} from '../../people/communities';
import { recordAuditEvent } from '../../platform/audit-log';
import { countAutopayEnrollments, notifyAutopayDuesChanges } from '../autopay';
import { findBilledPeriod } from '../billed-dues';
import { recordLateFeeChange } from '../ledger';
import { convertScheduledDues } from '../scheduled-dues';
import { sendRescheduledDues } from './changes/letters';
import { postScheduledDues } from './dues-job';

type SettingsChange = EndpointRequest<typeof endpoints.updateBillingSettings>;

export async function getBillingSettings(
  database: Database,
  { communityId, today }: Member,
): Promise<BillingSettings> {
  const community = await getCommunity(database, communityId);
  const duesCharge = await database
    .selectFrom('ledgerEntries')
    .select('id')
    .where('communityId', '=', communityId)
    .where('kind', '=', sql.lit('charge'))
    .where('type', '=', 'dues')
    .where('voidedAt', 'is', null)
    .orderBy('dueDate', 'desc')
    .limit(1)
    .executeTakeFirst();
  return {
    ...community,
    nextDueDate: getUpcomingDueDate(community, today),
    hasPostedDues: duesCharge !== undefined,
    billedPeriod: (await findBilledPeriod(database, communityId)) ?? null,
    duesGroups: await listDuesGroups(database, communityId),
    autopayUnitCount: await countAutopayEnrollments(database, communityId),
    today,
  };
}

function assertValidFirstDueMonth(
  previous: BillingSettings,
  { firstDueMonth, dueDay }: SettingsChange,
): void {
  if (firstDueMonth === undefined || getMonthStart(firstDueMonth) === getMonthStart(previous.nextDueDate)) {
    return;
  }
  if (previous.hasPostedDues) {
    throw new ConflictError(
      'billing_already_started',
      "Billing has started, so its first month can't change.",
    );
  }
  if (setDayOfMonth(firstDueMonth, dueDay) <= previous.today) {
    throw new ValidationError({ firstDueMonth: 'The first due date must be after today.' });
  }
}

function describeTerms(terms: BillingTerms): string {
  const schedule = `every ${formatCount(terms.billingPeriodMonths, 'month')} on day ${terms.dueDay}`;
  const lateFee = `${formatCents(terms.lateFeeCents)} after ${formatCount(terms.gracePeriodDays, 'day')}`;
  return `Set billing to ${schedule}, next on ${formatDate(terms.nextDueDate, 'medium')}, with a late fee of ${lateFee}`;
}

export function updateBillingSettings(
  { database, jobQueue }: Context,
  member: Member,
  change: SettingsChange,
): Promise<BillingSettings> {
  const { shouldProrateDues, firstDueMonth, baseRevision, ...settings } = change;
  return database.transaction().execute(async (transaction) => {
    await assertNoEditConflict(transaction, 'communities', {
      id: member.communityId,
      baseRevision,
      changes: { ...settings, nextDueDate: firstDueMonth && setDayOfMonth(firstDueMonth, settings.dueDay) },
    });
    // This takes the community lock. Dues that fell due before the change keep the previous terms.
    await postScheduledDues(transaction, jobQueue, { ...member, userId: null });
    const previous = await getBillingSettings(transaction, member);
    assertValidFirstDueMonth(previous, change);

    const terms = {
      ...settings,
      nextDueDate: getRescheduledDueDate(previous.nextDueDate, change, member.today),
    };
    await setBillingTerms(transaction, member.communityId, terms);
    await recordLateFeeChange(transaction, member, {
      previousCents: previous.lateFeeCents,
      newCents: terms.lateFeeCents,
    });
    if (shouldProrateDues && terms.billingPeriodMonths !== previous.billingPeriodMonths) {
      const units = await listUnitDues(transaction, member.communityId);
      const convertCents = (duesCents: number): number =>
        prorateDuesCents(duesCents, previous.billingPeriodMonths, terms.billingPeriodMonths);
      await updateUnitDues(transaction, member, planDuesChanges(units, convertCents));
      await convertScheduledDues(transaction, member.communityId, convertCents);
      await recordAuditEvent(
        transaction,
        member,
        'money',
        "Converted every unit's dues to the new billing period",
        { type: 'billing_settings' },
      );
    }
    await sendRescheduledDues(transaction, jobQueue, member, previous);
    await notifyAutopayDuesChanges(transaction, jobQueue, member);
    await recordAuditEvent(transaction, member, 'settings', describeTerms(terms), {
      type: 'billing_settings',
    });
    return getBillingSettings(transaction, member);
  });
}
