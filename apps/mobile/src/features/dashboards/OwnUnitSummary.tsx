import { formatUnitName, type ResidentDashboard } from '@hoa/contract';
import type { ReactNode } from 'react';
import { useAppDispatch } from '../../api/store';
import { NoUnitState } from '../../components/NoUnitState';
import { useMembership } from '../../session/contexts';
import { setSelection } from '../../session/selection';
import { FilterChips } from '../../ui';
import { BalanceCard } from './BalanceCard';
import { OwnUnitAlerts } from './OwnUnitAlerts';
import { useSelectedBalance } from './use-selected-balance';

/** The balance of the selected unit, followed by what is owed on the others and the unread notices. */
export function OwnUnitSummary({ dashboard }: { dashboard: ResidentDashboard }): ReactNode {
  const { balances, unreadNotices, today } = dashboard;
  const dispatch = useAppDispatch();
  const { communityId } = useMembership();
  const selectedBalance = useSelectedBalance(balances);
  if (selectedBalance === undefined) {
    return <NoUnitState />;
  }
  const otherBalances = balances.filter((balance) => balance !== selectedBalance);
  return (
    <>
      {otherBalances.length > 0 && (
        <FilterChips
          options={balances.map(({ unitId, unitLabel }) => ({
            value: unitId,
            label: formatUnitName(unitLabel),
          }))}
          value={selectedBalance.unitId}
          onChange={(unitId) => dispatch(setSelection({ communityId, unitId }))}
        />
      )}
      <BalanceCard balance={selectedBalance} today={today} />
      <OwnUnitAlerts balances={otherBalances} unreadNotices={unreadNotices} />
    </>
  );
}
