import { endpoints } from '@hoa/contract';
import {
  createApplication,
  decideApplication,
  DENIAL,
  takeApplicationStep,
} from '../../../apps/server/dev/application-factories';
import { createMailedHearing, createViolation } from '../../../apps/server/dev/violation-factories';
import { createResident } from '../../support';
import { captureDownload } from '../../support/screenshots';
import { setDate, test } from '../../support/screenshots/messages';
import { buildTrashBinFields, createOverdueNotice } from '../../support/violations';

test('a violation, from the notice to the fix', async ({ household, captureMessages }) => {
  const { board, unit, owner } = household;
  const { residentId } = await createResident(unit, { name: 'Jordan Ellis', residentType: 'tenant' });
  const { id: violationId } = await createViolation(unit, await buildTrashBinFields());
  await captureDownload(board, 'downloadNoticePreview', { violationId });
  const { id: letterId } = await captureMessages('violation', () =>
    board.call(endpoints.issueNotice, { violationId }),
  );
  await captureDownload(owner, 'downloadNotice', { noticeId: letterId });
  await board.call(endpoints.createMailing, {
    letterIds: [letterId],
    mailedOn: '2027-03-10',
    method: 'first_class',
  });
  await captureMessages('tenant-copy', () => board.call(endpoints.sendLetterCopy, { letterId, residentId }));
  await captureMessages('response', () =>
    owner.call(endpoints.createLetterResponse, {
      letterId,
      text: 'We were away. They are back in the garage.',
    }),
  );
  await captureMessages('reply', () =>
    board.call(endpoints.createLetterReply, { letterId, text: 'Thank you. We will take a look on Friday.' }),
  );
  await captureMessages('fixed', () =>
    board.call(endpoints.setViolationStatus, { violationId, status: 'cured' }),
  );
});

test('a hearing, from the request to the decision', async ({ server, household, captureMessages }) => {
  const { board, unit, owner } = household;
  const { id: noticeId, violationId } = await createOverdueNotice(unit);
  setDate(server, '2027-02-20');
  const { id: hearingId } = await captureMessages('hearing-request', () =>
    owner.call(endpoints.requestHearing, { noticeId, text: 'The storm did this, and our insurer is slow.' }),
  );
  await captureMessages('hearing', () => createMailedHearing(board, { violationId, date: '2027-03-10' }));
  setDate(server, '2027-03-11');
  const decision = {
    hearingId,
    outcome: 'fine',
    fineCents: 5000,
    heardBy: ['Grace Kim'],
    reason: 'The fence has been broken since January, and no repair is booked.',
  };
  await captureMessages('hearing-decision', () => board.call(endpoints.decideHearing, decision));
});

test('a fine without a hearing', async ({ household: { board, unit }, captureMessages }) => {
  const { violationId } = await createOverdueNotice(unit);
  await captureMessages('fine', () =>
    board.call(endpoints.setViolationStatus, { violationId, status: 'escalated', fineCents: 5000 }),
  );
});

test('an application that is approved', async ({ household: { board, unit, owner }, captureMessages }) => {
  const application = await captureMessages('submitted', () => createApplication(owner, unit));
  await captureMessages('question', () => takeApplicationStep(board, application));
  await captureMessages('application-approved', () => decideApplication(board, application));
});

test('an application that is denied', async ({ household: { board, unit, owner }, captureMessages }) => {
  const application = await createApplication(owner, unit);
  await captureMessages('application-denied', () => decideApplication(board, application, DENIAL));
});
