import { formatDate, formatUnitName } from '@hoa/contract';
import type { Member } from '../../../context';
import type { Transaction } from '../../../db/connection';
import type { JobQueue } from '../../../jobs/job-queue';
import { buildLetterLink, enqueueLetters, listPaperAddressees } from '../../platform/letters';
import { enqueueNotification } from '../../platform/notifications';
import type { ViolationRecord } from './record';

export interface ViolationUpdate {
  heading: string;
  paragraphs: string[];
}

/** Tells the owners of an outcome that has no formal letter: in the app, by e-mail, and on paper if they need it. */
export async function sendViolationUpdate(
  transaction: Transaction,
  jobQueue: JobQueue,
  member: Member,
  violation: ViolationRecord,
  { heading, paragraphs }: ViolationUpdate,
): Promise<void> {
  const { communityId, communityName } = member;
  const { id: matterId, ownershipId, category, facts } = violation;
  const { notice } = facts;
  if (notice === null) {
    return;
  }
  const unitName = formatUnitName(violation.unitLabel);
  await enqueueNotification(transaction, jobQueue, {
    communityId,
    kind: 'notice',
    refId: notice.id,
    audience: { type: 'ownership', ownershipId },
    push: { title: communityName, body: 'The board has an update on your notice.' },
    email: {
      subject: `An update on the notice for ${unitName}`,
      heading,
      paragraphs,
      link: facts.isFormerOwner
        ? undefined
        : buildLetterLink({ id: notice.id, ownershipId }, 'See the notice'),
      details: [
        { label: 'Home', value: unitName },
        { label: 'About', value: category },
      ],
    },
  });
  const paperAddressees = await listPaperAddressees(transaction, communityId, 'violation_update', [
    ownershipId,
  ]);
  if (paperAddressees.length > 0 && notice.deliveredOn !== null) {
    const introduction = `This is about the board's notice of ${formatDate(notice.issuedOn, 'long')}.`;
    await enqueueLetters(transaction, jobQueue, member, [
      {
        kind: 'violation_update',
        ownershipId,
        matterId,
        title: 'An update on your notice',
        subject: category,
        details: [],
        sections: [{ heading, text: [introduction, ...paragraphs].join('\n') }],
      },
    ]);
  }
}
