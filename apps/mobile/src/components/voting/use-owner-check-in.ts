import { endpoints, formatCount, formatNames, formatUnitName } from '@hoa/contract';
import { useEndpointMutation } from '../../api/hooks';
import { useServices } from '../../services';

type CheckInOwner = (unitId: string, isCheckedIn: boolean) => Promise<void>;

/** Returns a function that checks a unit in or out. If one of its owners holds proxies, it offers to count those too. */
export function useOwnerCheckIn(rollId: string): CheckInOwner {
  const { dialogs } = useServices();
  const setCheckIn = useEndpointMutation(endpoints.setCheckIn);
  const setHolderCheckIn = useEndpointMutation(endpoints.setHolderCheckIn);
  return async (unitId, isCheckedIn) => {
    const { pendingHolders } = await setCheckIn({ rollId, unitId, isCheckedIn });
    for (const { holderName, unitLabels } of pendingHolders) {
      const isHolderPresent = await dialogs.requestConfirmation({
        title: `Is ${holderName} here?`,
        message: `They are the proxy for ${formatNames(unitLabels.map(formatUnitName))}.`,
        confirmLabel: `Yes, count ${formatCount(unitLabels.length, 'proxy', 'proxies')}`,
        cancelLabel: 'Not yet',
      });
      if (isHolderPresent) {
        await setHolderCheckIn({ rollId, holderName, isCheckedIn: true });
      }
    }
  };
}
