import {
  buildFileName,
  formatLetterName,
  formatUnitName,
  isDeliverableOnline,
  LETTER_POLICIES,
  TENANT_COPY_EXPLANATION,
  type LetterTenant,
} from '@hoa/contract';
import { sql } from 'kysely';
import type { Context, Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { ConflictError } from '../../../errors';
import { PDF_CONTENT_TYPE } from '../../../pdf';
import { recordAuditEvent } from '../audit-log';
import { storeFile } from '../files';
import { enqueueNotification, listDeliveries, type Notification } from '../notifications';
import type { LetterContent } from './drafts';
import { recordLetterEvents } from './history';
import { listKeyFacts, renderLetterPdf } from './letter-pdf';
import { getLetterContent, getLetterRecord, lockLetters, type LetterRecord } from './queries';

/** Lists the tenants who can get a copy of `letter`: those of its ownership, while that is open. */
export async function listLetterTenants(database: Database, letter: LetterRecord): Promise<LetterTenant[]> {
  if (!LETTER_POLICIES[letter.kind].canCopyToTenant) {
    return [];
  }
  const tenants = await database
    .selectFrom('residents')
    .innerJoin('ownerships', 'ownerships.id', 'residents.ownershipId')
    .leftJoin('letterCopies', (join) =>
      join.onRef('letterCopies.residentId', '=', 'residents.id').on('letterCopies.letterId', '=', letter.id),
    )
    .select(['residents.id as residentId', 'name'])
    .select(['letterCopies.id as copyId', 'letterCopies.createdAt as copiedAt'])
    .select([
      sql<boolean>`membership_id is not null`.as('isOnApp'),
      sql<boolean>`removed_at is null and email is not null`.as('hasEmail'),
    ])
    .where('ownershipId', '=', letter.ownershipId)
    .where('residentType', '=', 'tenant')
    .where('closedOn', 'is', null)
    .orderBy('residents.sequenceNumber')
    .execute();
  const copyIds = tenants.flatMap(({ copyId }) => copyId ?? []);
  const deliveries = await listDeliveries(database, letter.communityId, copyIds);
  const emails = deliveries.filter(({ channel }) => channel === 'email');
  return tenants.map((tenant) => ({
    ...tenant,
    emailStatus: emails.find(({ notificationId }) => notificationId === tenant.copyId)?.status,
  }));
}

/** The owner's PDF has their name and mailing address, so a tenant gets the same wording under their own. */
async function renderCopyPdf(
  database: Database,
  context: Context,
  member: Member,
  letter: LetterRecord,
  tenantName: string,
): Promise<Buffer> {
  const content = await getLetterContent(database, letter);
  const copy: LetterContent = {
    ...content,
    recipients: [{ name: tenantName, email: null, isOnApp: false, hasEmail: false }],
    mailingAddress: content.streetAddress,
    deadline: letter.deadline ?? undefined,
    sections: [{ heading: 'Copy for the tenant', text: TENANT_COPY_EXPLANATION }, ...content.sections],
    enclosureNames: [],
    paperNeed: null,
  };
  return renderLetterPdf(context, member, copy, letter.number);
}

function buildCopyNotification(
  sender: Member,
  letter: LetterRecord,
  { copyId, residentId, pdfPath }: { copyId: string; residentId: string; pdfPath: string },
): Notification {
  return {
    id: copyId,
    communityId: sender.communityId,
    kind: 'notice',
    refId: letter.id,
    audience: { type: 'residents', residentIds: [residentId] },
    push: { title: sender.communityName, body: 'The board sent you a copy of a notice.' },
    email: {
      subject: `A copy of a notice from ${sender.communityName}`,
      heading: `A notice about ${formatUnitName(letter.unitLabel)}`,
      paragraphs: [TENANT_COPY_EXPLANATION, 'Your copy is attached.'],
      details: listKeyFacts([{ label: 'About', value: letter.subject }], letter.deadline),
      attachments: [{ fileName: buildFileName(formatLetterName(letter), 'pdf'), filePath: pdfPath }],
    },
  };
}

export function sendLetterCopy(
  context: Context,
  member: Member,
  letterId: string,
  residentId: string,
): Promise<void> {
  const { database, jobQueue } = context;
  const { communityId, userId: createdBy, now: createdAt } = member;
  return database.transaction().execute(async (transaction) => {
    await lockLetters(transaction, member, [letterId]);
    const letter = await getLetterRecord(transaction, member, letterId);
    const tenants = await listLetterTenants(transaction, letter);
    const tenant = tenants.find((candidate) => candidate.residentId === residentId);
    if (tenant === undefined) {
      throw new ConflictError('not_a_tenant', 'This person is no longer a tenant of this home.');
    }
    if (tenant.copiedAt !== null) {
      return;
    }
    const tenantName = tenant.name;
    if (!isDeliverableOnline([tenant])) {
      throw new ConflictError('tenant_unreachable', `Add an e-mail address for ${tenantName} first.`);
    }

    const file = await storeFile(transaction, context, member, 'notices', {
      content: await renderCopyPdf(transaction, context, member, letter, tenantName),
      contentType: PDF_CONTENT_TYPE,
    });
    const { id: copyId } = await transaction
      .insertInto('letterCopies')
      .values({ communityId, letterId, residentId, tenantName, fileId: file.id, createdBy, createdAt })
      .returning('id')
      .executeTakeFirstOrThrow();
    await recordLetterEvents(transaction, member, [letter], { kind: 'copied', details: [tenantName] });
    await recordAuditEvent(
      transaction,
      member,
      'notices',
      `Copied notice ${letter.number} to ${tenantName}`,
      { type: 'letter', id: letterId },
    );
    const notification = buildCopyNotification(member, letter, { copyId, residentId, pdfPath: file.path });
    await enqueueNotification(transaction, jobQueue, notification);
  });
}
