import { endpoints } from '@hoa/contract';
import { createMailedHearing, createNotice } from '../../../dev/violation-factories';
import { createCommunityWithResident, setClock } from '../../support';
import { extractPdfText } from '../../support/pdf';

export async function downloadPdfText(user, { pdfUrl }) {
  return extractPdfText((await user.download(pdfUrl)).bytes);
}

/** On March 10, Dana has opened a notice with the cure date March 20. */
export async function createOpenedNotice(communityChanges = {}) {
  const fixture = await createCommunityWithResident();
  const { board, resident, unit } = fixture;
  await board.call(endpoints.updateCommunity, communityChanges);
  const { id: noticeId, violationId } = await createNotice(unit, { cureBy: '2027-03-20' });
  await resident.call(endpoints.markNoticeRead, { noticeId });
  return {
    ...fixture,
    noticeId,
    violationId,
    getViolation: () => board.call(endpoints.getViolation, { violationId }),
  };
}

/** Like `createOpenedNotice`, with the hearing that Dana asked for set for 6:30 PM on March 25, and its notice mailed. */
export async function createScheduledHearing(communityChanges) {
  const fixture = await createOpenedNotice(communityChanges);
  const { board, resident, noticeId, violationId } = fixture;
  const { id: hearingId } = await resident.call(endpoints.requestHearing, { noticeId });
  await createMailedHearing(board, { violationId, date: '2027-03-25' });
  const decision = {
    hearingId,
    outcome: 'fine',
    fineCents: 5000,
    heardBy: ['Grace Kim'],
    reason: 'The bins are still out.',
  };
  return {
    ...fixture,
    hearingId,
    decideHearing: (fields) => board.send(endpoints.decideHearing, { ...decision, ...fields }),
  };
}

/** Like `createScheduledHearing`, on the day after the hearing. */
export async function createHeldHearing(communityChanges) {
  const fixture = await createScheduledHearing(communityChanges);
  setClock(fixture.server, '2027-03-26T17:00:00Z');
  return fixture;
}
