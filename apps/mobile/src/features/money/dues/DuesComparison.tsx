import { formatCents, formatCount, formatDuesSchedule, type DuesGroup } from '@hoa/contract';
import type { ReactNode } from 'react';
import { DetailRow, Row, RowGroup, RowValue } from '../../../ui';
import { countUnits, sumDuesCents } from '../../../components/billing/unit-choice';

const VISIBLE_GROUP_COUNT = 20;

interface DuesComparisonProps {
  groups: DuesGroup[];
  getNewDuesCents: (duesCents: number) => number;
  billingPeriodMonths: number;
}

/** The dues of each group after a change, beside what they are now, and their total. */
export function DuesComparison({
  groups,
  getNewDuesCents,
  billingPeriodMonths,
}: DuesComparisonProps): ReactNode {
  const hiddenGroups = groups.slice(VISIBLE_GROUP_COUNT);
  return (
    <RowGroup>
      {groups.slice(0, VISIBLE_GROUP_COUNT).map(({ duesCents, unitCount }) => (
        <Row
          key={duesCents}
          title={formatCount(unitCount, 'unit')}
          trailing={
            <RowValue
              value={formatCents(getNewDuesCents(duesCents))}
              caption={
                getNewDuesCents(duesCents) === duesCents ? 'no change' : `was ${formatCents(duesCents)}`
              }
            />
          }
        />
      ))}
      {hiddenGroups.length > 0 && (
        <Row
          title={formatCount(countUnits(hiddenGroups), 'other unit')}
          trailing={
            <RowValue value={formatCents(sumDuesCents(hiddenGroups, getNewDuesCents))} caption="together" />
          }
        />
      )}
      <DetailRow
        label="Total"
        value={formatDuesSchedule({ duesCents: sumDuesCents(groups, getNewDuesCents), billingPeriodMonths })}
        isTotal
      />
    </RowGroup>
  );
}
