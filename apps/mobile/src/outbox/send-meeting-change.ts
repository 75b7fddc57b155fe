import {
  buildHttpRequest,
  EDIT_CONFLICT_CODE,
  endpoints,
  type HttpRequest,
  type Meeting,
} from '@hoa/contract';
import { ApiError } from '../api/errors';
import type { UserSession } from '../session/user-session';
import type { MeetingChange, RecordChange } from './items';
import {
  applyMeetingChange,
  findSavedRecord,
  getUnsavedValues,
  listConflictingNames,
} from './meeting-changes';
import { updateCachedRecord } from './record-cache';
import type { SendContext } from './send-item';
import { fetchMeeting } from './send-minutes';

const RECORD_TYPES = {
  motion: {
    idName: 'motionId',
    create: endpoints.createMotion,
    update: endpoints.updateMotion,
    delete: endpoints.deleteMotion,
    deletedMessage: 'Someone deleted this motion.',
  },
  agendaItem: {
    idName: 'agendaItemId',
    create: endpoints.createAgendaItem,
    update: endpoints.updateAgendaItem,
    delete: endpoints.deleteAgendaItem,
    deletedMessage: 'This item is no longer on the agenda.',
  },
};

/**
 * Returns the request that updates or deletes the record, or undefined when `meeting` already has the change.
 * A queued edit can follow another, whose revision it cannot know, so conflicts are found by comparing values.
 */
function buildChangeRequest(meeting: Meeting, change: RecordChange): HttpRequest | undefined {
  const recordType = RECORD_TYPES[change.type];
  const savedRecord = findSavedRecord(meeting, change);
  if (savedRecord !== undefined && listConflictingNames(change, savedRecord).length > 0) {
    throw new ApiError(409, { code: EDIT_CONFLICT_CODE, message: 'Someone else changed this too.' });
  }
  const key = {
    communityId: change.communityId,
    meetingId: meeting.id,
    [recordType.idName]: change.targetId,
  };
  if (change.action === 'delete') {
    return savedRecord && buildHttpRequest(recordType.delete, key);
  }
  if (savedRecord === undefined) {
    throw new ApiError(404, { code: 'record_deleted', message: recordType.deletedMessage });
  }
  const values = getUnsavedValues(change, savedRecord);
  const requiredValues =
    'result' in savedRecord ? { text: savedRecord.text, result: savedRecord.result } : {};
  const input = { ...key, ...requiredValues, ...values, baseRevision: savedRecord.revision };
  return Object.keys(values).length === 0 ? undefined : buildHttpRequest(recordType.update, input);
}

async function prepareRequest(session: UserSession, change: MeetingChange): Promise<HttpRequest | undefined> {
  const key = { communityId: change.communityId, meetingId: change.recordId };
  if (change.type === 'attendance') {
    return buildHttpRequest(endpoints.setAttendance, {
      ...key,
      name: change.name,
      isPresent: change.isPresent,
    });
  }
  if (change.action === 'create') {
    return buildHttpRequest(RECORD_TYPES[change.type].create, {
      ...key,
      ...change.values,
      id: change.targetId,
    });
  }
  return buildChangeRequest(await fetchMeeting(session, change), change);
}

export async function sendMeetingChange(
  { session, dispatch }: SendContext,
  change: MeetingChange,
): Promise<void> {
  const request = await prepareRequest(session, change);
  if (request !== undefined) {
    await session.sendRequest(request);
  }
  const key = { communityId: change.communityId, meetingId: change.recordId };
  await updateCachedRecord<Meeting>(dispatch, endpoints.getMeeting, key, (meeting) => {
    Object.assign(meeting, applyMeetingChange(meeting, change));
  });
}
