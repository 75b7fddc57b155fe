import {
  formatDate,
  formatUnitName,
  isDeliverableOnline,
  joinDetails,
  TENANT_COPY_EXPLANATION,
  type NoticeTenant,
} from '@hoa/contract';
import { sql } from 'kysely';
import type { Context, Member } from '../../../../context';
import type { Database } from '../../../../db/connection';
import { ConflictError } from '../../../../errors';
import { PDF_CONTENT_TYPE } from '../../../../pdf';
import { recordAuditEvent } from '../../../platform/audit-log';
import { storeFile } from '../../../platform/files';
import { getLetterContent, renderLetterPdf } from '../../../platform/letters';
import { enqueueNotification, listDeliveries, type Notification } from '../../../platform/notifications';
import { recordViolationEvent } from '../history';
import { getViolationRecord, lockViolation } from '../record';
import { getAccessibleNotice, type NoticeRow } from './lists';

/** Lists the tenants of the notice's ownership, while it is open. */
export async function listNoticeTenants(database: Database, notice: NoticeRow): Promise<NoticeTenant[]> {
  const tenants = await database
    .selectFrom('residents')
    .innerJoin('ownerships', 'ownerships.id', 'residents.ownershipId')
    .leftJoin('noticeCopies', (join) =>
      join.onRef('noticeCopies.residentId', '=', 'residents.id').on('noticeCopies.noticeId', '=', notice.id),
    )
    .select([
      'residents.id as residentId',
      'name',
      'noticeCopies.id as copyId',
      'noticeCopies.createdAt as copiedAt',
    ])
    .select([
      sql<boolean>`membership_id is not null`.as('isOnApp'),
      sql<boolean>`removed_at is null and email is not null`.as('hasEmail'),
    ])
    .where('ownershipId', '=', notice.ownershipId)
    .where('residentType', '=', 'tenant')
    .where('closedOn', 'is', null)
    .orderBy('residents.sequenceNumber')
    .execute();
  const copyIds = tenants.flatMap(({ copyId }) => copyId ?? []);
  const deliveries = await listDeliveries(database, notice.communityId, copyIds);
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
  notice: NoticeRow,
  tenantName: string,
): Promise<Buffer> {
  const { streetAddress } = await getViolationRecord(database, member.communityId, notice.violationId);
  const content = await getLetterContent(database, member.communityId, notice.id);
  const copy = {
    ...content,
    recipients: [{ name: tenantName, email: null, isOnApp: false, hasEmail: false }],
    mailingAddress: streetAddress,
    sections: [{ heading: 'Copy for the tenant', text: TENANT_COPY_EXPLANATION }, ...content.sections],
  };
  return renderLetterPdf(context, member, copy, notice.number);
}

function buildCopyNotification(
  sender: Member,
  notice: NoticeRow,
  { copyId, residentId, pdfPath }: { copyId: string; residentId: string; pdfPath: string },
): Notification {
  return {
    id: copyId,
    communityId: sender.communityId,
    kind: 'notice',
    refId: notice.id,
    audience: { type: 'residents', residentIds: [residentId] },
    push: { title: sender.communityName, body: 'The board sent you a copy of a notice.' },
    email: {
      subject: `A copy of a notice from ${sender.communityName}`,
      heading: `A notice about ${formatUnitName(notice.unitLabel)}`,
      paragraphs: [
        TENANT_COPY_EXPLANATION,
        'Your copy is attached. It explains what was observed, which rule applies and what to do.',
      ],
      details: [
        { label: 'About', value: notice.category },
        { label: 'Fix by', value: formatDate(notice.cureBy, 'long') },
      ],
      attachments: [{ fileName: `Notice ${notice.number}.pdf`, filePath: pdfPath }],
    },
  };
}

export function sendNoticeCopy(
  context: Context,
  member: Member,
  noticeId: string,
  residentId: string,
): Promise<void> {
  const { database, jobQueue } = context;
  const { communityId, userId: createdBy, now: createdAt } = member;
  return database.transaction().execute(async (transaction) => {
    const notice = await getAccessibleNotice(transaction, member, noticeId);
    const { violationId, number } = notice;
    await lockViolation(transaction, communityId, violationId);
    const tenants = await listNoticeTenants(transaction, notice);
    const tenant = tenants.find((candidate) => candidate.residentId === residentId);
    if (tenant === undefined) {
      throw new ConflictError('not_a_tenant', 'This person is no longer a tenant of this home.');
    }
    if (tenant.copiedAt !== null) {
      return;
    }
    if (!isDeliverableOnline([tenant])) {
      throw new ConflictError('tenant_unreachable', `Add an e-mail address for ${tenant.name} first.`);
    }

    const file = await storeFile(transaction, context, member, 'notices', {
      content: await renderCopyPdf(transaction, context, member, notice, tenant.name),
      contentType: PDF_CONTENT_TYPE,
    });
    const { id: copyId } = await transaction
      .insertInto('noticeCopies')
      .values({
        communityId,
        noticeId,
        residentId,
        tenantName: tenant.name,
        fileId: file.id,
        createdBy,
        createdAt,
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    const detail = joinDetails([`Notice ${number}`, tenant.name]);
    await recordViolationEvent(transaction, member, { violationId, kind: 'copied', detail });
    await recordAuditEvent(transaction, member, 'notices', `Copied notice ${number} to ${tenant.name}`);
    const notification = buildCopyNotification(member, notice, { copyId, residentId, pdfPath: file.path });
    await enqueueNotification(transaction, jobQueue, notification);
  });
}
