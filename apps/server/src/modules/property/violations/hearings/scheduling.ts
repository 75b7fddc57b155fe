import { randomUUID } from 'node:crypto';
import {
  DECISION_LETTER_DAYS,
  endpoints,
  formatCentsCompact,
  formatDate,
  formatHearingSchedule,
  formatTimeOfDay,
  formatUnitName,
  getEarliestHearingDate,
  getHearingMailingDeadline,
  getPendingHearing,
  getStateLimits,
  HEARING_NOTICE_DAYS,
  type EndpointRequest,
  type LetterPreview,
  type LetterSection,
  type Violation,
} from '@hoa/contract';
import { compact, isEqual, pick } from 'es-toolkit';
import type { Context, Member } from '../../../../context';
import type { Database, Transaction } from '../../../../db/connection';
import { ValidationError } from '../../../../errors';
import { assertPreviewCurrent } from '../../../../previews';
import { recordAuditEvent } from '../../../platform/audit-log';
import {
  addressLetter,
  buildLetterPreview,
  issueLetter,
  listLettersOfMatter,
  type AddressedLetter,
  type LetterRecord,
} from '../../../platform/letters';
import { getViolation } from '../detail';
import { recordViolationEvent } from '../history';
import { describeObservation } from '../notices/text';
import { buildViolationPhoto } from '../photos';
import {
  assertDecisionAllowed,
  describeViolation,
  getViolationRecord,
  lockViolation,
  type ViolationRecord,
} from '../record';

type ScheduleInput = EndpointRequest<typeof endpoints.previewHearingNotice>;

function describePurpose({ facts }: ViolationRecord, previousLetter: LetterRecord | undefined): string {
  const hearing = getPendingHearing(facts);
  const isReplacement = Boolean(hearing?.schedule) || previousLetter?.matterStatus === 'closed';
  return compact([
    hearing?.request
      ? `On ${formatDate(hearing.request.date, 'long')}, you asked for a hearing about this matter.`
      : 'The board would like to hear your side of this matter.',
    'The hearing will be held at the time and place above. Nothing has been decided yet.',
    isReplacement &&
      `This letter replaces notice ${previousLetter?.number}, so please check the date and place again.`,
  ]).join(' ');
}

function buildSections(
  violation: ViolationRecord,
  evidence: string,
  previousLetter: LetterRecord | undefined,
): LetterSection[] {
  const { fine, hearing } = getStateLimits(violation.limitSettings);
  const photoCount = violation.photos.length;
  const fineText = fine === undefined ? 'a fine' : `a fine of up to ${formatCentsCompact(fine.maxCents)}`;
  const photoText = photoCount === 0 ? '' : ` and the enclosed ${photoCount === 1 ? 'photo' : 'photos'}`;
  return [
    { heading: 'Why you have this letter', text: describePurpose(violation, previousLetter) },
    { heading: 'What was observed', text: describeObservation(violation) },
    { heading: 'The rule that applies', text: violation.bylawRef, quote: violation.ruleText },
    {
      heading: 'The evidence',
      text: compact([`The board will rely on that observation${photoText}.`, evidence]).join('\n'),
    },
    {
      // The board's wording follows.
      heading: 'At the hearing',
      text: hearing?.panelSize
        ? `At least ${hearing.panelSize} owners who are not on the board will hear the matter.`
        : '',
    },
    {
      heading: 'What may follow',
      text:
        'If you correct the matter before the hearing, there will be no fine, so please tell the board as soon as you have. ' +
        `Otherwise the hearing may dismiss it, give you more time or decide on ${fineText}. ` +
        `The decision will be sent to you within ${DECISION_LETTER_DAYS} days.`,
    },
  ];
}

/** Throws unless `member` can set the hearing of `violation` to `schedule` today. */
async function buildHearingNotice(
  database: Database,
  member: Member,
  violation: ViolationRecord,
  schedule: ScheduleInput,
): Promise<AddressedLetter> {
  const { id: matterId, ownershipId, category } = violation;
  await assertDecisionAllowed(database, member, violation, 'schedule_hearing');
  const earliestDate = getEarliestHearingDate(member.today);
  if (schedule.date < earliestDate) {
    throw new ValidationError({
      date: `The owner needs ${HEARING_NOTICE_DAYS} days' notice. Choose ${formatDate(earliestDate, 'long')} or later.`,
    });
  }
  const [previousLetter] = await listLettersOfMatter(database, member, { kind: 'hearing_notice', matterId });
  const details = [
    { label: 'Date', value: formatDate(schedule.date, 'long') },
    { label: 'Time', value: formatTimeOfDay(schedule.time) },
    { label: 'Place', value: schedule.location },
  ];
  return addressLetter(database, member, {
    kind: 'hearing_notice',
    ownershipId,
    matterId,
    title: 'Notice of hearing',
    subject: category,
    details,
    sections: buildSections(violation, schedule.evidence, previousLetter),
    photos: violation.photos.map(({ fileId, path }) => ({ fileId, path })),
    mailBy: getHearingMailingDeadline(schedule.date),
    email: {
      subject: `Your hearing with ${member.communityName}`,
      heading: `A hearing about ${formatUnitName(violation.unitLabel)}`,
      paragraphs: [
        'The attached letter says what the hearing is about and what you can do there. A copy follows by certified mail.',
        'Nothing has been decided yet. If you correct the matter before the hearing, there will be no fine.',
      ],
      details: [{ label: 'About', value: category }, ...details],
    },
  });
}

function buildNoticePreview(
  context: Context,
  member: Member,
  violation: ViolationRecord,
  letter: AddressedLetter,
): Promise<LetterPreview> {
  const photos = violation.photos.map((photo) => buildViolationPhoto(violation, photo.id));
  return buildLetterPreview(context, member, letter, { photos });
}

export async function previewHearingNotice(
  context: Context,
  member: Member,
  violationId: string,
  schedule: ScheduleInput,
): Promise<LetterPreview> {
  const violation = await getViolationRecord(context.database, member, violationId);
  const letter = await buildHearingNotice(context.database, member, violation, schedule);
  return buildNoticePreview(context, member, violation, letter);
}

async function saveSchedule(
  transaction: Transaction,
  member: Member,
  violation: ViolationRecord,
  { noticeLetterId, ...schedule }: ScheduleInput & { noticeLetterId: string },
): Promise<void> {
  const { communityId, id: violationId } = violation;
  const { date: hearingDate, time: hearingTime, location, evidence } = schedule;
  const hearing = getPendingHearing(violation.facts);
  const changes = {
    status: 'scheduled',
    hearingDate,
    hearingTime,
    location,
    evidence,
    noticeLetterId,
  } as const;
  await transaction
    .insertInto('hearings')
    .values({ ...changes, id: hearing?.id ?? randomUUID(), communityId, violationId })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(changes))
    .execute();
  const detail = formatHearingSchedule(schedule);
  await recordViolationEvent(transaction, member, { violationId, kind: 'hearing_scheduled', detail });
  const action = `${hearing?.schedule ? 'Moved a hearing to' : 'Set a hearing on'} ${formatDate(hearingDate, 'medium')}`;
  await recordAuditEvent(transaction, member, 'notices', `${action} for ${describeViolation(violation)}`, {
    type: 'violation',
    id: violationId,
  });
}

/** Repeating the current schedule changes nothing, so a retry is safe. */
export async function scheduleHearing(
  context: Context,
  member: Member,
  violationId: string,
  { previewHash, ...schedule }: EndpointRequest<typeof endpoints.scheduleHearing>,
): Promise<Violation> {
  await context.database.transaction().execute(async (transaction) => {
    const violation = await lockViolation(transaction, member, violationId);
    const currentSchedule = getPendingHearing(violation.facts)?.schedule;
    if (
      currentSchedule &&
      isEqual(pick(currentSchedule, ['date', 'time', 'location', 'evidence']), schedule)
    ) {
      return;
    }
    const letter = await buildHearingNotice(transaction, member, violation, schedule);
    assertPreviewCurrent(await buildNoticePreview(context, member, violation, letter), previewHash);
    const { id: noticeLetterId } = await issueLetter(transaction, context, member, letter);
    await saveSchedule(transaction, member, violation, { ...schedule, noticeLetterId });
  });
  return getViolation(context.database, member, violationId);
}
