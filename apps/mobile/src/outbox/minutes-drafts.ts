import type { Meeting } from '@hoa/contract';
import { useSyncExternalStore } from 'react';
import { useIsOnline, useServices } from '../services';
import { useMembership } from '../session/contexts';
import { isRejected, type MinutesDraft, type OutboxItem } from './items';
import type { OutboxStore } from './outbox-store';
import { useOutbox, useSenderStates } from './use-outbox';

export type SaveStatus = 'saved' | 'saving' | 'queued' | 'rejected';

/** The draft's meeting was deleted, or its author has left the board. */
export const ORPHANED_DRAFT_CODES = ['not_found', 'forbidden'];

function listMinutesDrafts(store: OutboxStore): MinutesDraft[] {
  return store.getItems().filter((item) => item.type === 'minutes');
}

/** A meeting has at most one draft. */
export function findMinutesDraft(store: OutboxStore, meetingId: string): MinutesDraft | undefined {
  return listMinutesDrafts(store).find((draft) => draft.recordId === meetingId);
}

/** Returns a draft that is based on the saved text of `meeting`. */
export function buildMinutesDraft(
  meeting: Meeting,
  fields: Pick<MinutesDraft, 'id' | 'communityId' | 'text'>,
): MinutesDraft {
  return {
    ...fields,
    type: 'minutes',
    recordId: meeting.id,
    recordTitle: 'Minutes',
    queuedAt: new Date().toISOString(),
    editNumber: 1,
    baseRevision: meeting.minutesRevision,
    baseText: meeting.minutesText,
  };
}

interface DraftActions {
  recordEdit: (text: string) => void;
  /** Like `recordEdit`, but `text` already includes the meeting's saved text. */
  rebaseDraft: (text: string) => void;
}

export function useMinutesDraftActions(meeting: Meeting): DraftActions {
  const { store, sender } = useOutbox();
  const { communityId } = useMembership();
  const { generateId } = useServices();

  function storeDraft(newDraft: MinutesDraft): void {
    const draft = findMinutesDraft(store, meeting.id);
    if (draft === undefined) {
      store.addItems([newDraft]);
    } else {
      store.replaceItem(draft.id, newDraft);
    }
    sender.debounceSending(newDraft);
  }

  function rebaseDraft(text: string): void {
    storeDraft(buildMinutesDraft(meeting, { id: generateId(), communityId, text }));
  }

  function recordEdit(text: string): void {
    const draft = findMinutesDraft(store, meeting.id);
    if (draft === undefined) {
      rebaseDraft(text);
    } else {
      const rejection = draft.rejection && { ...draft.rejection, isOutdated: true };
      storeDraft({ ...draft, text, editNumber: draft.editNumber + 1, rejection });
    }
  }

  return { recordEdit, rebaseDraft };
}

/** Re-renders the caller on every keystroke. */
export function useMinutesDraft(meetingId: string): MinutesDraft | undefined {
  const { store } = useOutbox();
  return useSyncExternalStore(store.subscribe, () => findMinutesDraft(store, meetingId));
}

/** Unlike `useMinutesSaveStatus`, this does not change while text is typed and saved, so a list row can use it. */
export function useIsMinutesDraftRejected(meetingId: string): boolean {
  const { store } = useOutbox();
  return useSyncExternalStore(
    store.subscribe,
    () => findMinutesDraft(store, meetingId)?.rejection !== undefined,
  );
}

/** Covers the meeting's text, motions, agenda items and attendance. */
export function useMinutesSaveStatus(meetingId: string): SaveStatus {
  const { store } = useOutbox();
  const listItems = (): OutboxItem[] => store.getItems().filter((item) => item.recordId === meetingId);
  const hasUnsentItems = useSyncExternalStore(store.subscribe, () => listItems().length > 0);
  const hasRejectedItems = useSyncExternalStore(store.subscribe, () => listItems().some(isRejected));
  const isWaitingToRetry = useSenderStates().meetings.status === 'waiting_to_retry';
  const isOnline = useIsOnline();
  if (!hasUnsentItems) {
    return 'saved';
  }
  if (hasRejectedItems) {
    return 'rejected';
  }
  return isOnline && !isWaitingToRetry ? 'saving' : 'queued';
}

export function useOrphanedMinutesDraft(): MinutesDraft | undefined {
  const { store } = useOutbox();
  return useSyncExternalStore(store.subscribe, () =>
    listMinutesDrafts(store).find(
      ({ rejection }) => rejection && ORPHANED_DRAFT_CODES.includes(rejection.code),
    ),
  );
}
