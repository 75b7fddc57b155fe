import * as v from 'valibot';
import type { Services } from '../../interfaces/services';
import { createStoredList } from '../stored-list';

/** A release that increments this must move the drafts of the previous key: they exist nowhere else. */
const DRAFT_FORMAT_VERSION = 1;

/** The input of `endpoints.saveMinutes`, and `baseText`. */
const storedDraftSchema = v.object({
  communityId: v.string(),
  meetingId: v.string(),
  text: v.string(),
  baseRevision: v.number(),
  /** The text at `baseRevision`. Drafts that version 1.0 of the app stored lack it. */
  baseText: v.optional(v.string()),
  draftId: v.string(),
  editNumber: v.number(),
});

/** Minutes text that the server has not confirmed. */
export interface MinutesDraft extends v.InferOutput<typeof storedDraftSchema> {
  /** The outcome of the last save. It is not restored at launch, so every draft is then sent again. */
  failure?: { isTemporary: true } | { isTemporary: false; code: string; message: string };
}

/** True when the draft's meeting was deleted, or its author has left the board. */
export function isOrphanedDraft({ failure }: MinutesDraft): boolean {
  return failure?.isTemporary === false && ['not_found', 'forbidden'].includes(failure.code);
}

type DraftEdit = Pick<MinutesDraft, 'communityId' | 'meetingId' | 'text' | 'baseRevision' | 'baseText'>;

/** One user's drafts, at most one per meeting. */
export interface DraftStore {
  getDrafts: () => MinutesDraft[];
  findDraft: (meetingId: string) => MinutesDraft | undefined;
  subscribe: (onChange: () => void) => () => void;
  /** `edit.baseRevision` and `edit.baseText` apply only when this edit starts a draft. */
  recordEdit: (edit: DraftEdit) => void;
  /** Replaces any draft of the meeting with a new one. */
  startDraft: (edit: DraftEdit) => void;
  updateDraft: (draftId: string, changes: Partial<MinutesDraft>) => void;
  removeDraft: (meetingId: string) => void;
  removeAllDrafts: () => void;
}

export function createDraftStore({ keyValueStorage, generateId }: Services, userId: string): DraftStore {
  const storageKey = `minutes-drafts.v${DRAFT_FORMAT_VERSION}.${userId}`;
  const drafts = createStoredList<MinutesDraft>(keyValueStorage, storageKey, storedDraftSchema);

  function listOtherDrafts(meetingId: string): MinutesDraft[] {
    return drafts.getValue().filter((draft) => draft.meetingId !== meetingId);
  }

  const store: DraftStore = {
    getDrafts: drafts.getValue,
    findDraft: (meetingId) => drafts.getValue().find((draft) => draft.meetingId === meetingId),
    subscribe: drafts.subscribe,
    recordEdit(edit) {
      const draft = store.findDraft(edit.meetingId);
      if (draft === undefined) {
        store.startDraft(edit);
      } else {
        store.updateDraft(draft.draftId, { text: edit.text, editNumber: draft.editNumber + 1 });
      }
    },
    startDraft: (edit) =>
      drafts.setValue([
        ...listOtherDrafts(edit.meetingId),
        { ...edit, draftId: generateId(), editNumber: 1 },
      ]),
    updateDraft: (draftId, changes) =>
      drafts.setValue(
        drafts.getValue().map((draft) => (draft.draftId === draftId ? { ...draft, ...changes } : draft)),
      ),
    removeDraft: (meetingId) => drafts.setValue(listOtherDrafts(meetingId)),
    removeAllDrafts: () => drafts.setValue([]),
  };
  return store;
}
