import { ApiError, isRetryableError } from '../../api/errors';
import type { DraftStore, MinutesDraft } from './draft-store';

const TYPING_DEBOUNCE_MS = 700;
const RETRY_DELAY_MS = 5000;

interface DraftSenderOptions {
  store: DraftStore;
  /** Resolves to the revision under which the server stored `draft`. */
  saveDraft: (draft: MinutesDraft) => Promise<number>;
  /** Called when the server first refuses a draft. */
  onRejection: () => void;
}

interface DraftSender {
  /** Sends at once, without waiting for the debounce or the retry delay. */
  flushQueue: () => void;
  stop: () => void;
}

/** Sends the drafts of `store`, one request at a time, whenever typing pauses. */
export function startDraftSender({ store, saveDraft, onRejection }: DraftSenderOptions): DraftSender {
  /** A rejected draft is sent again only after a further edit. */
  const rejectedEditNumbers = new Map<string, number>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isSending = false;
  let isStopped = false;

  function listUnsentDrafts(): MinutesDraft[] {
    return store.getDrafts().filter((draft) => rejectedEditNumbers.get(draft.draftId) !== draft.editNumber);
  }

  function scheduleSending(delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(() => void sendDrafts(), delayMs);
  }

  function handleSuccess({ meetingId, draftId, editNumber }: MinutesDraft, revision: number): void {
    const latestDraft = store.findDraft(meetingId);
    if (latestDraft?.draftId === draftId && latestDraft.editNumber === editNumber) {
      store.removeDraft(meetingId);
    } else {
      store.updateDraft(draftId, { baseRevision: revision, failure: undefined });
    }
  }

  function handleFailure({ draftId, editNumber, failure }: MinutesDraft, error: unknown): void {
    if (!(error instanceof ApiError) || isRetryableError(error) || error.code === 'unexpected_response') {
      store.updateDraft(draftId, { failure: { isTemporary: true } });
      return;
    }
    rejectedEditNumbers.set(draftId, editNumber);
    store.updateDraft(draftId, { failure: { isTemporary: false, code: error.code, message: error.message } });
    if (failure === undefined || failure.isTemporary) {
      onRejection();
    }
  }

  async function sendDrafts(): Promise<void> {
    if (isSending) {
      return;
    }
    isSending = true;
    for (const draft of listUnsentDrafts()) {
      const [result] = await Promise.allSettled([saveDraft(draft)]);
      if (isStopped) {
        // The user's next session owns the stored drafts now, and sends this one again.
        return;
      }
      if (result.status === 'fulfilled') {
        handleSuccess(draft, result.value);
      } else {
        handleFailure(draft, result.reason);
      }
    }
    isSending = false;
    if (listUnsentDrafts().some((draft) => draft.failure?.isTemporary)) {
      scheduleSending(RETRY_DELAY_MS);
    }
  }

  const unsubscribe = store.subscribe(() => scheduleSending(TYPING_DEBOUNCE_MS));
  void sendDrafts();
  return {
    flushQueue: () => void sendDrafts(),
    stop() {
      isStopped = true;
      unsubscribe();
      clearTimeout(timer);
    },
  };
}
