import { randomUUID } from 'node:crypto';
import {
  buildHttpRequest,
  endpoints,
  formatDate,
  formatUnitName,
  getNoticeErrors,
  type CalendarDate,
  type EndpointRequest,
  type NoticePreview,
  type NoticeSummary,
} from '@hoa/contract';
import type { Context, Member } from '../../../../context';
import type { Database, Transaction } from '../../../../db/connection';
import { isRepeatedCreate } from '../../../../db/idempotency';
import { ValidationError } from '../../../../errors';
import type { FileResponse } from '../../../../http/file-transfer';
import { assertPreviewCurrent } from '../../../../previews';
import { getCommunity } from '../../../people/communities';
import { recordAuditEvent } from '../../../platform/audit-log';
import {
  addressLetter,
  buildLetterPreview,
  issueLetter,
  openLetterPreview,
  type AddressedLetter,
  type LetterDraft,
} from '../../../platform/letters';
import { recordViolationEvent } from '../history';
import { buildViolationPhoto } from '../photos';
import {
  assertActionAllowed,
  getViolationRecord,
  lockViolation,
  saveViolationStatus,
  type ViolationRecord,
} from '../record';
import { getAccessibleNotice } from './queries';
import { buildNoticeSections } from './text';

/** Everything that a notice would say if it were issued now. */
interface NoticeDraft {
  violation: ViolationRecord;
  cureBy: CalendarDate;
  hearingRequestDays: number;
  letter: AddressedLetter;
}

/** Throws when `violation` cannot get a notice today. */
async function buildNoticeDraft(
  database: Database,
  member: Member,
  violation: ViolationRecord,
): Promise<NoticeDraft> {
  const { category, observedOn, cureBy } = violation;
  const issuedOn = member.today;
  assertActionAllowed(violation, 'issue_notice');
  const errors = getNoticeErrors(violation, issuedOn);
  if (cureBy === null || Object.keys(errors).length > 0) {
    throw new ValidationError(errors);
  }

  const { mailingAddress: boardAddress, hearingRequestDays } = await getCommunity(
    database,
    member.communityId,
  );
  const deadline = { label: 'Fix by', date: cureBy };
  const draft: LetterDraft = {
    kind: 'violation_notice',
    ownershipId: violation.ownershipId,
    matterId: violation.id,
    title: 'Notice of violation',
    subject: category,
    details: [{ label: 'Observed', value: formatDate(observedOn, 'long') }],
    deadline,
    sections: buildNoticeSections(violation, { issuedOn, cureBy, boardAddress, hearingRequestDays }),
    paperRule: violation.facts.rules.isNoticeCertified ? 'certified' : undefined,
    photos: violation.photos.map(({ fileId, path }) => ({ fileId, path })),
    email: {
      subject: `A notice from ${member.communityName}`,
      heading: `A notice about ${formatUnitName(violation.unitLabel)}`,
      paragraphs: [
        'The board has sent you the attached letter. It explains what was observed, which rule applies and what to do.',
        'The notice is not a fine. The letter also says how to respond or request a hearing.',
      ],
      details: [
        { label: 'About', value: category },
        { label: deadline.label, value: formatDate(cureBy, 'long') },
      ],
    },
  };
  return { violation, cureBy, hearingRequestDays, letter: await addressLetter(database, member, draft) };
}

async function buildNoticePreview(
  context: Context,
  member: Member,
  { violation, cureBy, letter }: NoticeDraft,
): Promise<NoticePreview> {
  const { communityId, id: violationId, category, observedOn } = violation;
  const pdfUrl = buildHttpRequest(endpoints.downloadNoticePreview, { communityId, violationId }).path;
  const photos = violation.photos.map((photo) => buildViolationPhoto(violation, photo.id));
  const preview = await buildLetterPreview(context, member, letter, { pdfUrl, photos });
  return { ...preview, pdfUrl, category, observedOn, cureBy };
}

export async function getNoticePreview(
  context: Context,
  member: Member,
  violationId: string,
): Promise<NoticePreview> {
  const violation = await getViolationRecord(context.database, member, violationId);
  return buildNoticePreview(context, member, await buildNoticeDraft(context.database, member, violation));
}

export async function downloadNoticePreview(
  context: Context,
  member: Member,
  violationId: string,
): Promise<FileResponse> {
  const violation = await getViolationRecord(context.database, member, violationId);
  const { letter } = await buildNoticeDraft(context.database, member, violation);
  return openLetterPreview(context, member, letter);
}

async function recordNotice(
  transaction: Transaction,
  member: Member,
  { violation, cureBy, hearingRequestDays }: NoticeDraft,
  { id, number }: { id: string; number: number },
): Promise<void> {
  const { communityId, id: violationId, unitLabel, category, observedOn } = violation;
  await transaction
    .insertInto('notices')
    .values({ id, communityId, violationId, observedOn, hearingRequestDays })
    .execute();
  await saveViolationStatus(
    transaction,
    violationId,
    violation.status === 'draft' ? 'noticed' : violation.status,
  );
  const detail = `Notice ${number}, fix by ${formatDate(cureBy, 'medium')}`;
  await recordViolationEvent(transaction, member, { violationId, kind: 'noticed', detail });
  const summary = `Issued notice ${number} to ${formatUnitName(unitLabel)}: ${category}`;
  await recordAuditEvent(transaction, member, 'notices', summary, { type: 'letter', id });
}

export async function issueNotice(
  context: Context,
  member: Member,
  violationId: string,
  input: EndpointRequest<typeof endpoints.issueNotice>,
): Promise<NoticeSummary> {
  const id = input.id ?? randomUUID();
  const noticeId = await context.database.transaction().execute(async (transaction) => {
    if (await isRepeatedCreate(transaction, member, 'letters', input.id)) {
      return id;
    }
    const violation = await lockViolation(transaction, member, violationId);
    const draft = await buildNoticeDraft(transaction, member, violation);
    assertPreviewCurrent(await buildNoticePreview(context, member, draft), input.previewHash);
    const letter = await issueLetter(transaction, context, member, draft.letter, id);
    if (letter.isNew) {
      await recordNotice(transaction, member, draft, letter);
    }
    return letter.id;
  });
  return getAccessibleNotice(context.database, member, noticeId);
}
