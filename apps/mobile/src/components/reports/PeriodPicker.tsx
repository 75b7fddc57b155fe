import type { ReactNode } from 'react';
import { DateField } from '../forms/DateField';
import { useMembership } from '../../session/contexts';
import { FilterChips } from '../../ui';
import type { Period, PeriodName } from './use-period';

const PERIOD_LABELS: Record<PeriodName, string> = {
  this_month: 'This month',
  last_month: 'Last month',
  this_year: 'This year',
  last_year: 'Last year',
  all_time: 'All',
  custom: 'Custom',
};

export function PeriodPicker({ period, names }: { period: Period; names: PeriodName[] }): ReactNode {
  const { today } = useMembership();
  const { control, range } = period;
  const options = names.map((value) => ({ value, label: PERIOD_LABELS[value] }));
  return (
    <>
      <FilterChips options={options} value={period.name} onChange={period.setName} />
      {period.name === 'custom' && (
        <>
          <DateField control={control} name="startDate" label="From" maximumDate={range.endDate} />
          <DateField
            control={control}
            name="endDate"
            label="Through"
            minimumDate={range.startDate}
            maximumDate={today}
          />
        </>
      )}
    </>
  );
}
