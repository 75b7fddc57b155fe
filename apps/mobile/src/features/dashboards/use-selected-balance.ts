import type { OwnBalance } from '@hoa/contract';
import { useMembership } from '../../session/contexts';

/** Returns the balance of the selected unit, or undefined for a member who has no unit. */
export function useSelectedBalance(balances: OwnBalance[]): OwnBalance | undefined {
  const { unit } = useMembership();
  return balances.find((balance) => balance.unitId === unit?.id) ?? balances[0];
}
