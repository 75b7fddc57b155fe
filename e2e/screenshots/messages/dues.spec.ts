import { endpoints } from '@hoa/contract';
import { createLinkUrl } from '../../../apps/server/src/modules/platform/links';
import {
  createBulkCharge,
  createCharge,
  createDuesChange,
  createSpecialAssessment,
  createUnit,
} from '../../support';
import {
  captureDownload,
  LONG_ADDRESS,
  LONG_COMMUNITY_NAME,
  LONG_NAME,
  NARROW_PHONE,
} from '../../support/screenshots';
import { runJobs, test } from '../../support/screenshots/messages';

test('unpaid dues, from the bill to a reminder', async ({ server, household, captureMessages }) => {
  const { board, unitId } = household;
  await captureMessages('bill', () => runJobs(server, '2027-03-22', 'bills'));
  await captureDownload(board, 'downloadLettersToMail');
  await runJobs(server, '2027-04-01', 'dues');
  await captureMessages('before-late-fee', () => runJobs(server, '2027-04-12', 'reminders'));
  await captureMessages('late-fee', () => runJobs(server, '2027-04-20', 'late-fees'));
  await captureMessages('overdue', () => board.call(endpoints.remindUnit, { unitId }));
});

test('a charge to every home', async ({ household: { community, board }, captureMessages }) => {
  const { id: bulkChargeId } = await captureMessages('charge', () => createBulkCharge(community));
  await captureMessages('charge-canceled', () =>
    board.call(endpoints.voidBulkCharge, { bulkChargeId, reason: 'Insurance paid for the roof' }),
  );
});

test('a change of dues', async ({ household: { community, board }, captureMessages }) => {
  await captureMessages('dues-change', () => createDuesChange(community));
  const [{ id: duesChangeId }] = (await board.call(endpoints.listDuesChanges)).items;
  await captureMessages('dues-change-canceled', () =>
    board.call(endpoints.cancelDuesChange, { duesChangeId, reason: 'The owners voted it down.' }),
  );
});

test('a special assessment', async ({ household: { community, board }, captureMessages }) => {
  await createUnit(community, { label: '4C' });
  const { id: specialAssessmentId } = await captureMessages('assessment', () =>
    createSpecialAssessment(community),
  );
  await captureMessages('assessment-canceled', () =>
    board.call(endpoints.cancelSpecialAssessment, {
      specialAssessmentId,
      reason: 'Insurance paid for the roof.',
    }),
  );
});

test('a new pay link', async ({ request, server: { context }, household: { unit }, captureMessages }) => {
  const url = await createLinkUrl(context.database, context, {
    purpose: 'pay',
    ownershipId: unit.ownershipId,
  });
  await captureMessages('pay', () => request.post(`${url}/renewal`, { form: {} }));
});

test.describe(() => {
  test.use({
    ...NARROW_PHONE,
    names: { community: LONG_COMMUNITY_NAME, unit: LONG_ADDRESS, owner: LONG_NAME },
  });

  test('a bill and a statement with extreme content', async ({ server, household, captureMessages }) => {
    const { board, unit, unitId } = household;
    await createCharge(unit, { amountCents: 12345678 });
    await captureMessages('extreme', () => runJobs(server, '2027-03-22', 'bills'));
    await captureDownload(board, 'downloadStatement', { unitId }, 'extreme');
  });
});
