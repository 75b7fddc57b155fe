import type { OwnBalance } from '@hoa/contract';
import { useMembership } from '../../../session/contexts';

/** Returns the balance of the selected unit, or undefined when the member rents it or has no unit. */
export function useSelectedBalance(balances: OwnBalance[]): OwnBalance | undefined {
  const { unit } = useMembership();
  return balances.find((balance) => balance.unitId === unit?.id);
}
