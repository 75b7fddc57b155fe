import { buildHttpRequest, endpoints, MINUTES_CONFLICT_CODE, type Meeting } from '@hoa/contract';
import * as v from 'valibot';
import { createNetworkError, hasErrorCode } from '../api/errors';
import type { UserSession } from '../session/user-session';
import type { MinutesDraft, OutboxItem } from './items';
import { joinMergedParts, listConflicts, mergeMinutes } from './merge-minutes';
import { buildMinutesDraft, findMinutesDraft } from './minutes-drafts';
import { updateCachedRecord } from './record-cache';
import type { SendContext } from './send-item';

/** The text enters the cache before the draft leaves the outbox, so the editor never shows older text. */
async function saveDraft({ session, dispatch, store }: SendContext, draft: MinutesDraft): Promise<void> {
  const { id: draftId, communityId, recordId: meetingId, text, baseRevision, editNumber } = draft;
  const input = { communityId, meetingId, text, baseRevision, draftId, editNumber };
  const body = await session.sendRequest(buildHttpRequest(endpoints.saveMinutes, input));
  const { minutesRevision } = v.parse(endpoints.saveMinutes.response, body);
  await updateCachedRecord(dispatch, endpoints.getMeeting, input, (meeting) => {
    if (meeting.minutesRevision < minutesRevision) {
      meeting.minutesText = text;
      meeting.minutesRevision = minutesRevision;
      meeting.minutesEditorName = session.getTokens().user.name;
    }
  });
  const latestDraft = findMinutesDraft(store, meetingId);
  if (latestDraft?.id === draftId && latestDraft.editNumber > editNumber) {
    const base = { baseRevision: minutesRevision, baseText: text };
    store.replaceItem(draftId, { ...latestDraft, ...base, rejection: undefined });
  }
}

/** Returns the saved meeting that `item` belongs to, without using the cache. */
export async function fetchMeeting(
  session: UserSession,
  { communityId, recordId: meetingId }: OutboxItem,
): Promise<Meeting> {
  const body = await session.sendRequest(buildHttpRequest(endpoints.getMeeting, { communityId, meetingId }));
  return v.parse(endpoints.getMeeting.response, body);
}

/** Merges the saved text into the latest draft, which may be newer than `sentDraft`. Returns false if lines conflict. */
async function mergeSavedText(
  { services, session, store, setToast }: SendContext,
  sentDraft: MinutesDraft,
): Promise<boolean> {
  const { communityId, recordId: meetingId } = sentDraft;
  const meeting = await fetchMeeting(session, sentDraft);
  const draft = findMinutesDraft(store, meetingId);
  if (draft?.id !== sentDraft.id) {
    return true;
  }
  const parts = mergeMinutes({
    baseText: draft.baseText,
    savedText: meeting.minutesText,
    draftText: draft.text,
  });
  if (listConflicts(parts).length > 0) {
    return false;
  }
  const text = joinMergedParts(parts);
  store.replaceItem(draft.id, buildMinutesDraft(meeting, { id: services.generateId(), communityId, text }));
  setToast({
    message: `${meeting.minutesEditorName ?? 'Someone'} also edited the minutes. We kept both sets of changes.`,
  });
  return true;
}

export async function sendMinutes(context: SendContext, draft: MinutesDraft): Promise<void> {
  try {
    await saveDraft(context, draft);
  } catch (error) {
    if (hasErrorCode(error, MINUTES_CONFLICT_CODE) && (await mergeSavedText(context, draft))) {
      return;
    }
    // A rejected draft has no Retry button, so an error page from a proxy or captive portal must not reject it.
    throw hasErrorCode(error, 'unexpected_response') ? createNetworkError() : error;
  }
}
