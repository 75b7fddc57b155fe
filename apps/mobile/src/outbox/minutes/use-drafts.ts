import { createContext, useSyncExternalStore } from 'react';
import { useRequiredContext } from '../../ui';
import { isOrphanedDraft, type DraftStore, type MinutesDraft } from './draft-store';

export type SaveStatus = 'saved' | 'saving' | 'queued' | 'rejected';

export const DraftStoreContext = createContext<DraftStore | null>(null);

export function useMinutesDraftStore(): DraftStore {
  return useRequiredContext(DraftStoreContext, 'MinutesDraftProvider');
}

/** Re-renders the caller on every keystroke. */
export function useMinutesDraft(meetingId: string): MinutesDraft | undefined {
  const store = useMinutesDraftStore();
  return useSyncExternalStore(store.subscribe, () => store.findDraft(meetingId));
}

function getSaveStatus(draft: MinutesDraft | undefined): SaveStatus {
  if (draft === undefined) {
    return 'saved';
  }
  if (draft.failure === undefined) {
    return 'saving';
  }
  return draft.failure.isTemporary ? 'queued' : 'rejected';
}

/** Re-renders the caller only when the status changes. */
export function useMinutesSaveStatus(meetingId: string): SaveStatus {
  const store = useMinutesDraftStore();
  return useSyncExternalStore(store.subscribe, () => getSaveStatus(store.findDraft(meetingId)));
}

/** Unlike `useMinutesSaveStatus`, this does not change while text is typed and saved, so a list row can use it. */
export function useIsMinutesDraftRejected(meetingId: string): boolean {
  const store = useMinutesDraftStore();
  return useSyncExternalStore(
    store.subscribe,
    () => getSaveStatus(store.findDraft(meetingId)) === 'rejected',
  );
}

export function useOrphanedMinutesDraft(): MinutesDraft | undefined {
  const store = useMinutesDraftStore();
  return useSyncExternalStore(store.subscribe, () => store.getDrafts().find(isOrphanedDraft));
}
