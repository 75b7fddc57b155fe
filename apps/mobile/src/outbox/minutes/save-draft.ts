import { buildHttpRequest, endpoints, type Meeting } from '@hoa/contract';
import * as v from 'valibot';
import { cache } from '../../api/cache';
import type { UserSession } from '../../session/user-session';
import type { Dispatch } from '../record-cache';
import type { MinutesDraft } from './draft-store';

/** Sends `draft` and returns its revision. The text enters the cache first, so the editor never shows older text. */
export async function saveDraft(
  session: UserSession,
  dispatch: Dispatch,
  { failure, baseText, ...input }: MinutesDraft,
): Promise<number> {
  const body = await session.sendRequest(buildHttpRequest(endpoints.saveMinutes, input));
  const { minutesRevision } = v.parse(endpoints.saveMinutes.response, body);
  const { communityId, meetingId, text } = input;
  const { path } = buildHttpRequest(endpoints.getMeeting, { communityId, meetingId });
  // The response of a fetch in flight may predate this save and would overwrite it.
  await dispatch(cache.util.getRunningQueryThunk('getResource', path));
  dispatch(
    cache.util.updateQueryData('getResource', path, (meeting) => {
      if (v.is(endpoints.getMeeting.response, meeting) && meeting.minutesRevision < minutesRevision) {
        meeting.minutesText = text;
        meeting.minutesRevision = minutesRevision;
        meeting.minutesEditorName = session.getTokens().user.name;
      }
    }),
  );
  return minutesRevision;
}

export async function fetchMeeting(
  session: UserSession,
  { communityId, meetingId }: MinutesDraft,
): Promise<Meeting> {
  const body = await session.sendRequest(buildHttpRequest(endpoints.getMeeting, { communityId, meetingId }));
  return v.parse(endpoints.getMeeting.response, body);
}
