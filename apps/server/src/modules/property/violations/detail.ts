import type { Violation, ViolationSummary } from '@hoa/contract';
import type { Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { listLetterResponses } from '../../platform/letters';
import { listViolationEvents } from './history';
import { selectViolationSummaries } from './lists';
import { listNoticesOfViolation } from './notices/queries';
import { buildViolationPhoto } from './photos';
import { getViolationRecord, type ViolationRecord } from './record';

const EARLIER_VIOLATION_COUNT = 10;

function listEarlierViolations(
  database: Database,
  member: Member,
  violation: ViolationRecord,
): Promise<ViolationSummary[]> {
  return selectViolationSummaries(database, member)
    .where('ownershipId', '=', violation.ownershipId)
    .where('sequenceNumber', '<', violation.sequenceNumber)
    .orderBy('sequenceNumber', 'desc')
    .limit(EARLIER_VIOLATION_COUNT)
    .execute();
}

export async function getViolation(
  database: Database,
  member: Member,
  violationId: string,
): Promise<Violation> {
  const violation = await getViolationRecord(database, member, violationId);
  const [notices, responses, history, earlierViolations] = await Promise.all([
    listNoticesOfViolation(database, member, violationId),
    listLetterResponses(database, member.communityId, { matterId: violationId }),
    listViolationEvents(database, member.communityId, violationId),
    listEarlierViolations(database, member, violation),
  ]);
  const photos = violation.photos.map((photo) => buildViolationPhoto(violation, photo.id));
  return { ...violation, photos, notices, responses, history, earlierViolations, today: member.today };
}
