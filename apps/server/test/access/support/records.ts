import { addCalendarDays, addSecondsToInstant, endpoints } from '@hoa/contract';
import { secondsInDay } from 'date-fns/constants';
import { createCharge, recordCheck } from '../../../dev/factories';
import { createApplication } from '../../../dev/application-factories';
import { createLetter } from '../../../dev/letter-factories';
import { submitAutopaySetup, submitPayment } from '../../../dev/payment-factories';
import { createMailedHearing, createNotice, createViolation } from '../../../dev/violation-factories';
import { createPdfFile, createPhotoFile } from '../../support/files';
import { createCanceledPlan } from './collection-records';

export const PHOTO_FILE = await createPhotoFile({ width: 40, height: 30 });
export const EVENT_TIMES = { start: '2027-06-05T16:00:00Z', end: '2027-06-05T19:00:00Z' };

function advanceClock({ context: { clock } }, dayCount) {
  clock.freezeAt(addSecondsToInstant(clock.getNow(), dayCount * secondsInDay));
}

export function getToday({ context }) {
  return context.clock.getNow().slice(0, 'YYYY-MM-DD'.length);
}

async function createMoneyRecords(unit, owner) {
  const today = getToday(unit.community.server);
  const memo = `Memo for ${owner.user.name}`;
  const charge = await createCharge(unit, { type: 'other', amountCents: 90000, dueDate: today, memo });
  const check = await recordCheck(unit, { amountCents: 5000, receivedOn: today, memo });
  const paymentRef = await submitPayment(unit, owner, { amountCents: 5000 });
  const { entryId } = await owner.call(endpoints.confirmPayment, { paymentRef });
  const setupRef = await submitAutopaySetup(unit, owner);
  await owner.call(endpoints.enableAutopay, { unitId: unit.id, setupRef });
  return { chargeId: charge.id, checkId: check.id, paymentRef, entryId, setupRef };
}

async function createRequestRecords(unit, owner) {
  const { id: requestId } = await owner.call(endpoints.createRequest, {
    unitId: unit.id,
    title: `Request of ${owner.user.name}`,
    category: 'plumbing',
  });
  const photo = await owner.call(endpoints.uploadRequestPhoto, { requestId, file: PHOTO_FILE });
  return { requestId, requestPhotoId: photo.id };
}

/** The board enters it, so that both the board and the owner can edit it. */
async function createApplicationRecords(unit, owner) {
  const { board } = unit.community;
  const attachment = await board.call(endpoints.createAttachment, { file: createPdfFile() });
  const title = `Application of ${owner.user.name}`;
  const application = await createApplication(board, unit, { title, attachmentIds: [attachment.id] });
  return { applicationId: application.id, applicationAttachmentId: attachment.id };
}

async function createHearingRecords(unit, owner) {
  const { board, server } = unit.community;
  const { id: letterId, violationId } = await createNotice(unit, {
    category: `Hearing of ${owner.user.name}`,
  });
  const hearing = await createMailedHearing(board, {
    violationId,
    date: addCalendarDays(getToday(server), 20),
  });
  const photo = await owner.call(endpoints.createAttachment, { file: PHOTO_FILE });
  const fixReport = await owner.call(endpoints.reportFix, { letterId, attachmentIds: [photo.id] });
  return { hearingId: hearing.id, fixReportId: fixReport.id, fixPhotoId: photo.id };
}

/** Advances the clock past the cure date and the hearing, so that one violation can be fined and another decided. */
async function createViolationRecords(unit, owner) {
  const { board, server } = unit.community;
  const category = `Violation of ${owner.user.name}`;
  const { id: noticeId, violationId } = await createNotice(unit, { category });
  const { photos } = await board.call(endpoints.getNotice, { noticeId });
  await owner.call(endpoints.createLetterResponse, { letterId: noticeId, text: 'I need more time.' });
  const mailing = await board.call(endpoints.createMailing, {
    letterIds: [noticeId],
    mailedOn: getToday(server),
    method: 'first_class',
  });
  const hearingRecords = await createHearingRecords(unit, owner);
  advanceClock(server, 31);
  await board.call(endpoints.setViolationStatus, { violationId, status: 'escalated' });
  return {
    ...hearingRecords,
    noticeId,
    letterId: noticeId,
    mailingId: mailing.id,
    noticePhotoId: photos[0].id,
    escalatedViolationId: violationId,
  };
}

async function createLetterRecords(unit) {
  const { id, attachments } = await createLetter(unit, { forms: [{ name: 'Form', blocks: [] }] });
  return { routineLetterId: id, letterAttachmentId: attachments[0].id };
}

/** Creates one of each record that belongs to the open ownership of `unit`. Their texts name `owner`. */
export async function createOwnershipRecords(unit, owner) {
  const { ownershipId, residents } = await unit.community.board.call(endpoints.getUnit, { unitId: unit.id });
  return {
    ownershipId,
    residentId: residents.find(({ membershipId }) => membershipId === owner.membershipId).id,
    ...(await createMoneyRecords(unit, owner)),
    ...(await createRequestRecords(unit, owner)),
    ...(await createApplicationRecords(unit, owner)),
    ...(await createViolationRecords(unit, owner)),
    ...(await createCanceledPlan(unit)),
    ...(await createLetterRecords({ ...unit, ownershipId })),
  };
}

async function createMeetingRecords({ board }, text) {
  const { id: meetingId } = await board.call(endpoints.createMeeting, { date: '2027-04-01' });
  const agendaItem = await board.call(endpoints.createAgendaItem, { meetingId, summary: text });
  const motion = await board.call(endpoints.createMotion, { meetingId, text, result: 'passed' });
  return { meetingId, agendaItemId: agendaItem.id, motionId: motion.id };
}

/** Creates one of each record that no resident may see, all with the text `title`. */
export async function createBoardRecords(unit, title) {
  const { board } = unit.community;
  const violation = await createViolation(unit, { category: title });
  const rule = await board.call(endpoints.createSavedRule, { category: title });
  const event = await board.call(endpoints.createEvent, { title, ...EVENT_TIMES, published: false });
  const document = await board.call(endpoints.uploadDocument, {
    title,
    category: 'bylaws',
    visibility: 'board',
    file: createPdfFile(),
  });
  const note = await board.call(endpoints.createUnitNote, { unitId: unit.id, text: title });
  const closingDate = getToday(unit.community.server);
  const statement = await board.call(endpoints.createResaleStatement, { unitId: unit.id, closingDate });
  const deadline = await board.call(endpoints.createDeadline, {
    title,
    dueOn: '2027-04-01',
    recurrenceMonths: 12,
  });
  const report = await board.call(endpoints.rebuildDailyReport);
  return {
    ...(await createMeetingRecords(unit.community, title)),
    noteId: note.id,
    deadlineId: deadline.id,
    resaleStatementId: statement.id,
    reportId: report.id,
    violationId: violation.id,
    violationPhotoId: violation.photos[0].id,
    ruleId: rule.id,
    draftEventId: event.id,
    boardDocumentId: document.id,
  };
}

/** Creates one of each record that every member may see, and a document that every owner may. */
export async function createSharedRecords({ board }) {
  const attachment = await board.call(endpoints.createAttachment, { file: createPdfFile() });
  const announcement = await board.call(endpoints.createAnnouncement, {
    attachmentIds: [attachment.id],
    title: 'Paving',
    text: 'On Monday.',
  });
  const event = await board.call(endpoints.createEvent, { title: 'Picnic', ...EVENT_TIMES });
  const document = await board.call(endpoints.uploadDocument, {
    title: 'Bylaws',
    category: 'bylaws',
    file: createPdfFile(),
  });
  const budget = await board.call(endpoints.uploadDocument, {
    title: 'Budget',
    category: 'financial',
    visibility: 'all',
    file: createPdfFile(),
  });
  const { id: publishedMeetingId } = await board.call(endpoints.createMeeting, { date: '2027-03-01' });
  const minutes = await board.call(endpoints.publishMeeting, { meetingId: publishedMeetingId });
  return {
    announcementId: announcement.id,
    announcementAttachmentId: attachment.id,
    eventId: event.id,
    documentId: document.id,
    ownerDocumentId: budget.id,
    publishedMeetingId,
    minutesDocumentId: minutes.documentId,
  };
}
