import type { Violation, ViolationSummary } from '@hoa/contract';
import type { Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { listLetterResponses } from '../../platform/letters';
import { listViolationEvents } from './history';
import { selectViolationSummaries } from './lists';
import { listNoticesOfViolation } from './notices/lists';
import { buildViolationPhoto } from './photos';
import { getViolationRecord, type ViolationRecord } from './record';

const EARLIER_VIOLATION_COUNT = 10;

function listEarlierViolations(database: Database, violation: ViolationRecord): Promise<ViolationSummary[]> {
  return selectViolationSummaries(database, violation.communityId)
    .where('ownershipId', '=', violation.ownershipId)
    .where('sequenceNumber', '<', violation.sequenceNumber)
    .orderBy('sequenceNumber', 'desc')
    .limit(EARLIER_VIOLATION_COUNT)
    .execute();
}

export async function getViolation(
  database: Database,
  { communityId, today }: Member,
  violationId: string,
): Promise<Violation> {
  const violation = await getViolationRecord(database, communityId, violationId);
  const [notices, responses, history, earlierViolations] = await Promise.all([
    listNoticesOfViolation(database, communityId, violationId),
    listLetterResponses(database, 'letters.matterId', violationId),
    listViolationEvents(database, violationId),
    listEarlierViolations(database, violation),
  ]);
  const photos = violation.photos.map((photo) => buildViolationPhoto(violation, photo.id));
  return { ...violation, photos, notices, responses, history, earlierViolations, today };
}
