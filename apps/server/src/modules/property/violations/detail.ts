import {
  endpoints,
  type FixReport,
  type Violation,
  type ViolationProgress,
  type ViolationSummary,
} from '@hoa/contract';
import type { Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { assertOwnershipAccess, canMemberDecideMatter } from '../../people/communities';
import { buildPhoto, selectAttachmentIds } from '../../platform/attachments';
import { getAccessibleLetter, listLetterResponses, listLettersOfMatter } from '../../platform/letters';
import { listViolationEvents } from './history';
import { selectSummaryRows, toViolationSummary } from './lists';
import { filterNotices } from './notices/queries';
import { buildViolationPhoto } from './photos';
import { getViolationRecord, type ViolationRecord } from './record';

const EARLIER_VIOLATION_COUNT = 10;

async function listEarlierViolations(
  database: Database,
  member: Member,
  violation: ViolationRecord,
): Promise<ViolationSummary[]> {
  const rows = await selectSummaryRows(database, member)
    .where('ownershipId', '=', violation.ownershipId)
    .where('sequenceNumber', '<', violation.sequenceNumber)
    .orderBy('sequenceNumber', 'desc')
    .limit(EARLIER_VIOLATION_COUNT)
    .execute();
  return rows.map((row) => toViolationSummary(row, member));
}

async function listFixReports(
  database: Database,
  communityId: string,
  violationId: string,
): Promise<FixReport[]> {
  const rows = await database
    .selectFrom('fixReports')
    .select(['id', selectAttachmentIds('fixReportId', 'fixReports.id').as('photoIds')])
    .where('violationId', '=', violationId)
    .orderBy('sequenceNumber')
    .execute();
  return rows.map(({ id, photoIds }) => ({
    id,
    photos: photoIds.map((photoId) =>
      buildPhoto(endpoints.downloadFixPhoto, { communityId, fixReportId: id, photoId }),
    ),
  }));
}

export async function getViolation(
  database: Database,
  member: Member,
  violationId: string,
): Promise<Violation> {
  const violation = await getViolationRecord(database, member, violationId);
  const [letters, responses, fixReports, history, earlierViolations, canDecide] = await Promise.all([
    listLettersOfMatter(database, member, { matterId: violationId }),
    listLetterResponses(database, member.communityId, { matterId: violationId }),
    listFixReports(database, member.communityId, violationId),
    listViolationEvents(database, member.communityId, violationId),
    listEarlierViolations(database, member, violation),
    canMemberDecideMatter(database, member, violation.ownershipId),
  ]);
  return {
    ...violation,
    photos: violation.photos.map((photo) => buildViolationPhoto(violation, photo.id)),
    notices: filterNotices(letters),
    letters: letters.filter(({ kind }) => kind !== 'violation_notice'),
    responses,
    fixReports,
    history,
    earlierViolations,
    canDecide,
  };
}

/** Returns what the owners may see of the violation that `letterId` is about. */
export async function getViolationProgress(
  database: Database,
  member: Member,
  letterId: string,
): Promise<ViolationProgress> {
  const { ownershipId, matterId } = await getAccessibleLetter(database, member, letterId);
  assertOwnershipAccess(member, ownershipId);
  const { facts } = await getViolationRecord(database, member, matterId);
  return { facts, fixReports: await listFixReports(database, member.communityId, matterId) };
}
