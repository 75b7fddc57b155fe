import {
  formatCents,
  formatDuesSchedule,
  formatNames,
  formatNumber,
  sumCents,
  type BudgetTotals,
  type ProposedDuesGroup,
} from '@hoa/contract';
import { useState, type ReactNode } from 'react';
import { FigureRow, SurplusRow } from '../../../components/reports/FigureRow';
import { DetailRow, Footnote, Row, RowGroup, RowValue, TextButton } from '../../../ui';
import { formatGroupName } from './budget-text';

const INITIAL_GROUP_COUNT = 12;
const GROUP_PAGE_SIZE = 50;
const NAMED_UNIT_COUNT = 3;

export function BudgetTotalRows({ totals }: { totals: BudgetTotals }): ReactNode {
  const { duesCents, otherIncomeCents, expenseCents, reserveContributionCents, leftOverCents } = totals;
  return (
    <RowGroup>
      <FigureRow label="Dues" amountCents={duesCents} />
      {otherIncomeCents !== 0 && <FigureRow label="Other income" amountCents={otherIncomeCents} />}
      <FigureRow label="Spending" amountCents={expenseCents} />
      <FigureRow label="To reserves" amountCents={reserveContributionCents} />
      <SurplusRow amountCents={leftOverCents} />
    </RowGroup>
  );
}

function formatUnitLabels({ unitLabels }: ProposedDuesGroup): string {
  const otherCount = unitLabels.length - NAMED_UNIT_COUNT;
  return formatNames(
    otherCount > 0
      ? [...unitLabels.slice(0, NAMED_UNIT_COUNT), `${formatNumber(otherCount)} more`]
      : unitLabels,
  );
}

interface ProposedDuesListProps {
  groups: ProposedDuesGroup[];
  billingPeriodMonths: number;
}

/** Each home's dues under a budget, beside what they are before it. */
export function ProposedDuesList({ groups, billingPeriodMonths }: ProposedDuesListProps): ReactNode {
  const [visibleCount, setVisibleCount] = useState(INITIAL_GROUP_COUNT);
  const duesCents = sumCents(groups.map((group) => group.newDuesCents * group.unitLabels.length));
  if (groups.length === 0) {
    return <Footnote>{"Add your units to see each home's dues."}</Footnote>;
  }
  return (
    <RowGroup>
      {groups.slice(0, visibleCount).map((group) => (
        <Row
          key={group.unitLabels[0]}
          title={formatGroupName(group)}
          subtitle={group.unitLabels.length > 1 ? formatUnitLabels(group) : undefined}
          trailing={
            <RowValue
              value={formatCents(group.newDuesCents)}
              caption={
                group.newDuesCents === group.duesCents ? 'no change' : `was ${formatCents(group.duesCents)}`
              }
            />
          }
        />
      ))}
      {groups.length > visibleCount && (
        <TextButton label="Show more homes" onPress={() => setVisibleCount(visibleCount + GROUP_PAGE_SIZE)} />
      )}
      <DetailRow label="Together" value={formatDuesSchedule({ duesCents, billingPeriodMonths })} isTotal />
    </RowGroup>
  );
}
