import { MINUTES_CONFLICT_CODE, type Meeting } from '@hoa/contract';
import { ApiError, hasErrorCode, isRetryableError } from '../../api/errors';
import type { DraftStore, MinutesDraft } from './draft-store';
import { joinMergedParts, listConflicts, mergeMinutes } from './merge-minutes';

const TYPING_DEBOUNCE_MS = 700;
const RETRY_DELAY_MS = 5000;

interface DraftSenderOptions {
  store: DraftStore;
  /** Resolves to the revision under which the server stored `draft`. */
  saveDraft: (draft: MinutesDraft) => Promise<number>;
  fetchMeeting: (draft: MinutesDraft) => Promise<Meeting>;
  /** Called when the text of `meeting` has been merged into its draft. */
  onMerge: (meeting: Meeting) => void;
  /** Called when the server first refuses a draft. */
  onRejection: () => void;
}

type SaveResult =
  | { status: 'saved'; revision: number }
  | { status: 'outdated'; meeting: Meeting; error: unknown }
  | { status: 'failed'; error: unknown };

interface DraftSender {
  /** Sends at once, without waiting for the debounce or the retry delay. */
  flushQueue: () => void;
  stop: () => void;
}

/** Sends the drafts of `store`, one request at a time, whenever typing pauses. */
export function startDraftSender({
  store,
  saveDraft,
  fetchMeeting,
  onMerge,
  onRejection,
}: DraftSenderOptions): DraftSender {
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

  function handleSuccess({ meetingId, draftId, editNumber, text }: MinutesDraft, revision: number): void {
    const latestDraft = store.findDraft(meetingId);
    if (latestDraft?.draftId === draftId && latestDraft.editNumber === editNumber) {
      store.removeDraft(meetingId);
    } else {
      store.updateDraft(draftId, { baseRevision: revision, baseText: text, failure: undefined });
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

  /** Merges into the latest text, which may have been typed after `sentDraft` was sent. */
  function handleOutdatedDraft(sentDraft: MinutesDraft, meeting: Meeting, error: unknown): void {
    const { communityId, meetingId } = sentDraft;
    const { minutesText: savedText, minutesRevision: baseRevision } = meeting;
    const draft = store.findDraft(meetingId);
    if (draft?.draftId !== sentDraft.draftId) {
      return;
    }
    const parts = mergeMinutes({ baseText: draft.baseText, savedText, draftText: draft.text });
    if (listConflicts(parts).length > 0) {
      handleFailure(sentDraft, error);
      return;
    }
    store.startDraft({
      communityId,
      meetingId,
      text: joinMergedParts(parts),
      baseText: savedText,
      baseRevision,
    });
    onMerge(meeting);
  }

  async function attemptSave(draft: MinutesDraft): Promise<SaveResult> {
    try {
      return { status: 'saved', revision: await saveDraft(draft) };
    } catch (error) {
      if (!hasErrorCode(error, MINUTES_CONFLICT_CODE)) {
        return { status: 'failed', error };
      }
      return fetchMeeting(draft).then(
        (meeting) => ({ status: 'outdated', meeting, error }),
        (fetchError: unknown) => ({ status: 'failed', error: fetchError }),
      );
    }
  }

  async function sendDrafts(): Promise<void> {
    if (isSending) {
      return;
    }
    isSending = true;
    for (const draft of listUnsentDrafts()) {
      const result = await attemptSave(draft);
      if (isStopped) {
        // The user's next session owns the stored drafts now, and sends this one again.
        return;
      }
      if (result.status === 'saved') {
        handleSuccess(draft, result.revision);
      } else if (result.status === 'outdated') {
        handleOutdatedDraft(draft, result.meeting, result.error);
      } else {
        handleFailure(draft, result.error);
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
