import { randomUUID } from 'node:crypto';
import { endpoints } from '@hoa/contract';
import { createNotice } from '../../../dev/violation-factories';
import { createCommunityWithResident, setClock } from '../../support';

const NOW = '2027-03-10T17:00:00.000Z';
export const MEETING_DATE = '2027-03-18T23:00:00.000Z';

export function createMeeting(board, fields = {}) {
  return board.call(endpoints.createMeeting, { date: MEETING_DATE, ...fields });
}

export function getMeeting(board, meetingId) {
  return board.call(endpoints.getMeeting, { meetingId });
}

export async function createFixtureWithMeeting() {
  const fixture = await createCommunityWithResident();
  return { ...fixture, meetingId: (await createMeeting(fixture.board)).id };
}

/** Issues a notice in January, so that `cureBy` can be before `NOW`. */
export async function createNoticedViolation(unit, fields) {
  setClock(unit.community.server, '2027-01-15T17:00:00Z');
  const notice = await createNotice(unit, fields);
  setClock(unit.community.server, NOW);
  return notice;
}

export function buildMinutesEdit(fields) {
  return { baseRevision: 0, draftId: randomUUID(), editNumber: 1, ...fields };
}

export function sendMinutes(board, fields) {
  return board.send(endpoints.saveMinutes, buildMinutesEdit(fields));
}

export function markPublic(board, meetingId, { id: agendaItemId }) {
  return board.call(endpoints.updateAgendaItem, { meetingId, agendaItemId, isConfidential: false });
}

/** Publishes the meeting and downloads its document as a resident. */
export async function publishPdf({ board, resident, meetingId }) {
  const { documentId } = await board.call(endpoints.publishMeeting, { meetingId });
  const { url } = await resident.call(endpoints.getDocument, { documentId });
  return (await resident.download(url)).bytes;
}
