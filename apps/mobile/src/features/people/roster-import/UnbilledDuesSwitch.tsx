import { formatCents, formatCount, formatDate, formatNames, type RosterPreview } from '@hoa/contract';
import type { ReactNode } from 'react';
import { RowGroup, SwitchRow } from '../../../ui';

const MAX_LISTED_DATE_COUNT = 3;

interface UnbilledDuesSwitchProps {
  unbilledDues: RosterPreview['unbilledDues'];
  value: boolean;
  onChange: (value: boolean) => void;
}

export function UnbilledDuesSwitch({
  unbilledDues: { dueDates, totalCents },
  ...switchProps
}: UnbilledDuesSwitchProps): ReactNode {
  const dates =
    dueDates.length > MAX_LISTED_DATE_COUNT
      ? formatCount(dueDates.length, 'due date')
      : formatNames(dueDates.map((date) => formatDate(date, 'short')));
  return (
    <RowGroup>
      <SwitchRow
        title="Post dues since then"
        subtitle={`${formatCents(totalCents)} for ${dates}. Afterward, record the payments you've received.`}
        {...switchProps}
      />
    </RowGroup>
  );
}
