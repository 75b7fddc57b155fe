import { endpoints } from '@hoa/contract';
import { screen } from '@testing-library/react-native';
import { buildLetter } from '../../platform/letters/builders';
import {
  chooseOption,
  createDevice,
  fillField,
  flushPendingWork,
  getCurrentRoute,
  launchApp,
  pressButton,
  pressButtonAndFlush,
  toggleCheckbox,
} from '../../support';
import { buildNotice, buildViolation } from './builders';

const OVERDUE_FIELDS = {
  status: 'escalated',
  cureBy: '2027-02-15',
  notices: [buildNotice({ issuedOn: '2027-02-01', deliveredOn: '2027-02-01' })],
};
const REQUESTED_HEARING = {
  id: 'hearing-1',
  request: { date: '2027-02-10', source: 'app', authorName: 'Dana Reyes' },
  schedule: null,
  decision: null,
};
const HELD_HEARING = {
  ...REQUESTED_HEARING,
  schedule: {
    date: '2027-03-09',
    time: '18:30',
    location: 'Clubhouse',
    evidence: '',
    hasStarted: true,
    letterId: 'letter-2',
    deliveredOn: '2027-02-12',
  },
};

async function openViolation(fields) {
  const device = createDevice({ role: 'board' });
  const { server } = device;
  const violation = buildViolation({ ...OVERDUE_FIELDS, ...fields });
  for (const name of ['getViolation', 'addViolationFine', 'scheduleHearing', 'decideHearing']) {
    server.setResponse(endpoints[name], violation);
  }
  for (const name of ['previewFine', 'previewHearingNotice', 'previewDecision']) {
    server.setResponse(endpoints[name], buildLetter({ previewHash: 'hash-1' }));
  }
  server.setResponse(endpoints.listPanelCandidates, { candidates: [{ name: 'Grace Kim', isOnBoard: true }] });
  await launchApp(device, 'Violation', { violationId: violation.id });
  await flushPendingWork();
  return device;
}

async function openOwnNotice(fields) {
  const device = createDevice({ role: 'resident' });
  device.server.setResponse(endpoints.getLetter, buildLetter());
  device.server.setResponse(endpoints.getViolationProgress, buildViolation({ ...OVERDUE_FIELDS, ...fields }));
  await launchApp(device, 'Letter', { letterId: 'notice-1' });
  await flushPendingWork();
  return device;
}

describe('the board', () => {
  test('posts a fine with the hash of its letter', async () => {
    const { server } = await openViolation();
    await pressButton('Add a fine');
    await fillField('Amount', '75.50');
    await pressButtonAndFlush('Preview the letter');

    await pressButtonAndFlush('Send and post the fine');

    expect(server.getRequests(endpoints.addViolationFine)).toMatchObject([
      { amountCents: 7550, previewHash: 'hash-1' },
    ]);
  });

  test("is told the state's limit for a fine above it", async () => {
    await openViolation({ limitSettings: { stateCode: 'CO', associationType: 'hoa', liftedLimits: [] } });
    await pressButton('Add a fine');
    await fillField('Amount', '500.01');

    await pressButtonAndFlush('Preview the letter');

    expect(
      screen.getByText('A fine can be at most $500 in your state (Rev. Stat. 38-33.3-209.5).'),
    ).toBeVisible();
  });

  test('sets a hearing on the proposed date, which leaves time to mail its notice', async () => {
    const { server } = await openViolation({ hearing: REQUESTED_HEARING });
    await pressButton('Set a hearing');
    await fillField('Place', 'Clubhouse');
    await pressButtonAndFlush('Preview the notice');

    await pressButtonAndFlush('Issue this notice');

    expect(server.getRequests(endpoints.scheduleHearing)).toMatchObject([
      { date: '2027-03-27', time: '18:30', location: 'Clubhouse', previewHash: 'hash-1' },
    ]);
  });

  test('records a decision with who heard it', async () => {
    const { server } = await openViolation({ hearing: HELD_HEARING });
    await pressButton('Record decision');
    await chooseOption(/^Fine/);
    await fillField('Amount', '50');
    await fillField('The reason', 'Still out.');
    await toggleCheckbox(/Grace Kim/);
    await pressButtonAndFlush('Preview the letter');

    await pressButtonAndFlush('Send and post the fine');

    expect(server.getRequests(endpoints.decideHearing)).toMatchObject([
      {
        hearingId: 'hearing-1',
        outcome: 'fine',
        fineCents: 5000,
        heardBy: ['Grace Kim'],
        previewHash: 'hash-1',
      },
    ]);
  });

  test("offers no decision on a member's own unit", async () => {
    await openViolation({ hearing: HELD_HEARING, canDecide: false });

    expect(
      screen.queryByRole('button', { name: /Record decision|Mark as fixed|Close violation/ }),
    ).toBeNull();
    expect(screen.getAllByText(/another board member must decide/)[0]).toBeVisible();
  });
});

describe('an owner', () => {
  test('asks for a hearing from the notice', async () => {
    const { server } = await openOwnNotice();
    server.setResponse(endpoints.requestHearing, REQUESTED_HEARING);
    await pressButton(/^Ask for a hearing/);
    await fillField('Message to the board', 'Those are not mine.');

    await pressButtonAndFlush('Send my request');

    expect(server.getRequests(endpoints.requestHearing)).toMatchObject([
      { noticeId: 'notice-1', text: 'Those are not mine.' },
    ]);
  });

  test('reaches Pay from the letter of a fined violation', async () => {
    const fine = {
      entryId: 'fine-1',
      amountCents: 5000,
      outstandingCents: 5000,
      dueDate: '2027-04-09',
      isAwaitingDelivery: false,
    };
    const { server } = await openOwnNotice({ fine });
    server.setNoResponse(endpoints.getCheckout);

    await pressButton(/^Pay the fine/);

    expect(getCurrentRoute().name).toBe('Pay');
  });

  test('reports a fix with a photo', async () => {
    const { server } = await openOwnNotice();
    server.setResponse(endpoints.createAttachment, ({ id }) => ({ id }));
    server.setResponse(endpoints.reportFix, ({ id }) => ({ id }));
    await pressButton(/^I fixed it/);
    await pressButtonAndFlush('Take photo');

    await pressButtonAndFlush('Tell the board');

    const [{ id: photoId }] = server.getRequests(endpoints.createAttachment);
    expect(server.getRequests(endpoints.reportFix)).toMatchObject([
      { letterId: 'notice-1', attachmentIds: [photoId] },
    ]);
  });
});
