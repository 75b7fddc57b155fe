import {
  DEBIT_NOTICE_DAYS,
  formatBillingPeriod,
  formatCents,
  formatCount,
  formatDate,
  getBillingPeriod,
  getFirstDueDateFrom,
  getFollowingDueDate,
  getGracePeriodDays,
  getLateFeeDate,
  getRescheduledDueDate,
  getStateLimits,
  limitLateFeeCents,
  prorateDuesCents,
  setDayOfMonth,
  type BillingSettings,
  type EndpointRequest,
  endpoints,
} from '@hoa/contract';
import type { ReactNode } from 'react';
import { useEndpointQuery } from '../../../api/hooks';
import { StateLimitNote } from '../../../components/details/StateLimitNote';
import { Banner, DetailRow, Footnote, RowGroup, Section, TitleBlock } from '../../../ui';
import { DuesComparison } from './DuesComparison';

export type BillingChange = EndpointRequest<typeof endpoints.updateBillingSettings>;

/** A state's limit depends on the dues, so units can get different fees. */
function formatLateFees(settings: BillingSettings, lateFeeCents: number, duesAmountsCents: number[]): string {
  const limit = getStateLimits(settings).late_fee;
  const feesCents = duesAmountsCents
    .filter((amountCents) => amountCents > 0)
    .map((amountCents) => limitLateFeeCents(limit, lateFeeCents, { amountCents }));
  const lowestCents = Math.min(lateFeeCents, ...feesCents);
  const highestCents = Math.max(lowestCents, ...feesCents);
  return [...new Set([lowestCents, highestCents])].map(formatCents).join(' to ');
}

/** The schedule and amounts that result from `change`, by the rules that the server applies. */
export function BillingSummary({
  settings,
  change,
}: {
  settings: BillingSettings;
  change: BillingChange;
}): ReactNode {
  const { billingPeriodMonths, lateFeeCents, shouldProrateDues } = change;
  const gracePeriodDays = getGracePeriodDays({ ...settings, ...change });
  const nextDueDate = getRescheduledDueDate(settings.nextDueDate, change, settings.today);
  const schedule = { ...change, nextDueDate };
  const scheduledChange = useEndpointQuery(endpoints.listDuesChanges, {}).data?.items[0];
  const followingDueDate = getFollowingDueDate(schedule, nextDueDate);
  const hasNewDueDay = change.dueDay !== settings.dueDay;
  const hasNewSchedule =
    hasNewDueDay ||
    billingPeriodMonths !== settings.billingPeriodMonths ||
    nextDueDate < settings.nextDueDate;
  const lateFeeDate = formatDate(getLateFeeDate(nextDueDate, gracePeriodDays), 'short');
  const getNewDuesCents = (duesCents: number): number =>
    shouldProrateDues
      ? prorateDuesCents(duesCents, settings.billingPeriodMonths, billingPeriodMonths)
      : duesCents;
  const newDuesAmountsCents = settings.duesGroups.map(({ duesCents }) => getNewDuesCents(duesCents));
  const lateFees = formatLateFees(settings, lateFeeCents, newDuesAmountsCents);
  return (
    <>
      <TitleBlock title="Does this look right?" />
      {hasNewDueDay && nextDueDate !== setDayOfMonth(nextDueDate, change.dueDay) && (
        <Banner
          tone="info"
          title={`The new due day starts ${formatDate(followingDueDate, 'short')}`}
          message={`The next due date stays, because owners need ${DEBIT_NOTICE_DAYS} days' notice of an earlier one.`}
        />
      )}
      {settings.billedPeriod && (
        <Banner
          tone="info"
          title={`The ${formatBillingPeriod(settings.billedPeriod)} bills are already out`}
          message="They keep their amount and the months they cover. Their dates can move later, but not earlier."
        />
      )}
      {scheduledChange && hasNewSchedule && (
        <Banner
          tone="info"
          title={`Your new dues then start ${formatDate(getFirstDueDateFrom(schedule, scheduledChange.firstMonth), 'medium')}`}
          message="Their amounts change like those below, and those owners get a new letter."
        />
      )}
      <RowGroup>
        <DetailRow label="Next due date" value={formatDate(nextDueDate, 'long')} />
        <DetailRow
          label="Those dues cover"
          value={formatBillingPeriod(getBillingPeriod(schedule, nextDueDate))}
        />
        <DetailRow
          label="Late fee if unpaid"
          value={lateFeeCents > 0 ? `${lateFees} on ${lateFeeDate}` : 'None'}
        />
        <DetailRow label="Due again" value={formatDate(followingDueDate, 'long')} />
      </RowGroup>
      {lateFeeCents > 0 && <StateLimitNote settings={settings} kinds={['late_fee', 'grace_period']} />}
      {settings.duesGroups.length > 0 && (
        <Section title="What each unit pays">
          <DuesComparison
            groups={settings.duesGroups}
            getNewDuesCents={getNewDuesCents}
            billingPeriodMonths={billingPeriodMonths}
          />
        </Section>
      )}
      <Footnote>
        Dues that are already posted keep their amount and due date. No month is billed twice.
      </Footnote>
      {hasNewSchedule && settings.autopayUnitCount > 0 && (
        <Footnote>
          {`We'll e-mail ${formatCount(settings.autopayUnitCount, 'owner')} on autopay. It waits ${DEBIT_NOTICE_DAYS} days before it takes more or takes it earlier, and that wait adds no late fee.`}
        </Footnote>
      )}
    </>
  );
}
