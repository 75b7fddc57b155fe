import {
  MINUTES_CONFLICT_CODE,
  type EndpointRequest,
  type EndpointResponse,
  type endpoints,
} from '@hoa/contract';
import type { Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { ConflictError } from '../../../errors';
import { lockDraftMeeting } from './locking';

/** Refuses `text` if another draft has saved a different text since `baseRevision`. */
export function saveMinutes(
  database: Database,
  member: Member,
  meetingId: string,
  { text, baseRevision, draftId, editNumber }: EndpointRequest<typeof endpoints.saveMinutes>,
): Promise<EndpointResponse<typeof endpoints.saveMinutes>> {
  return database.transaction().execute(async (transaction) => {
    const meeting = await lockDraftMeeting(transaction, member, meetingId);
    const { minutesRevision } = meeting;
    const isSameDraft = draftId === meeting.minutesDraftId;
    const isOutdated = !isSameDraft && baseRevision !== minutesRevision;
    if (isOutdated && text !== meeting.minutesText) {
      throw new ConflictError(MINUTES_CONFLICT_CODE, 'Someone saved a newer version of these minutes.');
    }
    if (isOutdated || (isSameDraft && editNumber <= meeting.minutesEditNumber)) {
      return { minutesRevision };
    }
    return transaction
      .updateTable('meetings')
      .set({
        minutesText: text,
        minutesRevision: minutesRevision + 1,
        minutesDraftId: draftId,
        minutesEditNumber: editNumber,
        minutesEditedBy: member.userId,
      })
      .where('id', '=', meetingId)
      .returning('minutesRevision')
      .executeTakeFirstOrThrow();
  });
}
