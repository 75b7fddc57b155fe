import {
  buildHttpRequest,
  canViewBoardRecords,
  endpoints,
  type ApplicationDetail,
  type PathParameters,
} from '@hoa/contract';
import type { Context, Member } from '../../../context';
import type { Database } from '../../../db/connection';
import type { FileResponse } from '../../../http/file-transfer';
import { listResidents } from '../../people/communities';
import { listAttachments, openAttachment } from '../../platform/attachments';
import { selectComments } from '../../platform/comments';
import { listLetterResponses, listPaperAddressees } from '../../platform/letters';
import { findEarlierApplication } from './lists';
import { getApplicationRecord, listApplicationEvents } from './record';

export async function getApplication(
  database: Database,
  member: Member,
  applicationId: string,
): Promise<ApplicationDetail> {
  const { communityId } = member;
  const application = await getApplicationRecord(database, member, applicationId);
  const { ownershipId } = application;
  const parent = { column: 'applicationId', id: applicationId } as const;
  const [residents, paperAddressees, attachments, events, comments, responses, earlierApplication] =
    await Promise.all([
      listResidents(database, ownershipId),
      listPaperAddressees(database, communityId, 'application_update', [ownershipId]),
      listAttachments(database, parent),
      listApplicationEvents(database, applicationId),
      selectComments(database, member, parent).execute(),
      listLetterResponses(database, communityId, { matterId: applicationId }),
      canViewBoardRecords(member) ? findEarlierApplication(database, member, application) : null,
    ]);
  return {
    ...application,
    ownerNames: residents.filter(({ residentType }) => residentType === 'owner').map(({ name }) => name),
    needsPaper: paperAddressees.length > 0,
    attachments: attachments.map((attachment) => ({
      ...attachment,
      url: buildHttpRequest(endpoints.downloadApplicationAttachment, {
        communityId,
        applicationId,
        attachmentId: attachment.id,
      }).path,
    })),
    events,
    comments,
    responses,
    earlierApplication,
  };
}

export async function downloadApplicationAttachment(
  context: Context,
  member: Member,
  { applicationId, attachmentId }: PathParameters<typeof endpoints.downloadApplicationAttachment>,
): Promise<FileResponse> {
  const { id } = await getApplicationRecord(context.database, member, applicationId);
  return openAttachment(context, { column: 'applicationId', id }, attachmentId);
}
