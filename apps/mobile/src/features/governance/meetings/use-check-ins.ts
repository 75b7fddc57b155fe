import { endpoints, type Voter } from '@hoa/contract';
import { useState } from 'react';
import { useCacheUpdate } from '../../../api/hooks';
import { useAnnounceResult, useFeedback } from '../../../components/actions/use-feedback';
import { useOwnerCheckIn } from '../../../components/voting/use-owner-check-in';
import type { VoterSearch } from '../../../components/voting/VoterList';

interface CheckInChange {
  unitId: string;
  isCheckedIn: boolean;
}

interface CheckIns {
  /** Returns `voter` with its change that is still in flight, so that a queue at the door does not wait for the server. */
  applyPendingCheckIn: (voter: Voter) => Voter;
  setCheckIn: (unitId: string, isCheckedIn: boolean) => void;
}

export function useCheckIns({ input }: VoterSearch): CheckIns {
  const { showError } = useFeedback();
  const announceResult = useAnnounceResult();
  const checkInOwner = useOwnerCheckIn(input.rollId);
  const updateCachedVoters = useCacheUpdate(endpoints.listVoters);
  const [pendingChanges, setPendingChanges] = useState<CheckInChange[]>([]);
  const findChange = (unitId: string): CheckInChange | undefined =>
    pendingChanges.find((change) => change.unitId === unitId);

  async function saveChange(change: CheckInChange): Promise<void> {
    setPendingChanges((changes) => [...changes, change]);
    try {
      await checkInOwner(change.unitId, change.isCheckedIn);
      updateCachedVoters(input, (page) => ({
        ...page,
        items: page.items.map((voter) => (voter.unitId === change.unitId ? { ...voter, ...change } : voter)),
      }));
      announceResult('success', change.isCheckedIn ? 'Checked in.' : 'Check-in undone.');
    } catch (error) {
      showError(error, () => void saveChange(change));
    }
    setPendingChanges((changes) => changes.filter((pendingChange) => pendingChange !== change));
  }

  return {
    applyPendingCheckIn: (voter) => ({ ...voter, ...findChange(voter.unitId) }),
    setCheckIn(unitId, isCheckedIn) {
      if (findChange(unitId) === undefined) {
        void saveChange({ unitId, isCheckedIn });
      }
    },
  };
}
