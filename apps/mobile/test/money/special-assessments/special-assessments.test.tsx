import { endpoints } from '@hoa/contract';
import { screen } from '@testing-library/react-native';
import { buildLetter } from '../../platform/letters/builders';
import {
  buildBillingSettings,
  buildPage,
  chooseOption,
  createDevice,
  fillField,
  flushPendingWork,
  launchApp,
  pickDate,
  pressButton,
  pressButtonAndFlush,
} from '../../support';

const PREVIEW = {
  parts: [
    {
      id: 'unit-1',
      label: '4B',
      ownerNames: [],
      assessmentShare: '60',
      installmentsCents: [20001, 20000, 20000],
    },
  ],
  installments: [{ dueDate: '2027-05-01', amountCents: 33335 }],
  shares: null,
  duplicateMemo: null,
  letter: buildLetter({ batch: { letterCount: 12, paperCount: 0, missingAddressCount: 0 } }),
  previewHash: 'hash-1',
};

const ASSESSMENT = buildPage([], {
  id: 'assessment-1',
  memo: 'New roof',
  note: '',
  totalCents: 300000,
  allocationMethod: 'equal',
  dueDates: ['2027-04-01', '2027-06-01'],
  isForReserves: false,
  billedCents: 150000,
  paidCents: 0,
  scheduledCents: 150000,
  cancelReason: '',
  installments: [],
  reserves: null,
});

const CANCELLATION_PREVIEW = {
  scheduledCents: 150000,
  voidedCents: 0,
  paidCents: 0,
  paidUnitCount: 0,
  remainingCents: 150000,
  letterCount: 12,
  previewHash: 'hash-2',
};

/** Fills in $1,000.01 by share, in three payments. */
async function openFilledForm() {
  const device = createDevice({ role: 'board' });
  device.server.setResponse(endpoints.getBillingSettings, buildBillingSettings());
  device.server.setResponse(endpoints.previewSpecialAssessment, PREVIEW);
  device.server.setResponse(endpoints.createSpecialAssessment, ASSESSMENT);
  await launchApp(device, 'NewAssessment');
  await fillField('What is it for?', 'New roof');
  await fillField('Total to collect', '1,000.01');
  await chooseOption('By share');
  await fillField('Number of payments', '3');
  return device;
}

async function confirmAssessment(server) {
  await pressButton("Review each unit's part");
  await pressButtonAndFlush('Assess 12 units');
  return server.getRequests(endpoints.createSpecialAssessment)[0];
}

async function openCancellation() {
  const device = createDevice({ role: 'board' });
  device.server.setResponse(endpoints.getSpecialAssessment, ASSESSMENT);
  device.server.setResponse(endpoints.previewAssessmentCancellation, CANCELLATION_PREVIEW);
  device.server.setResponse(endpoints.cancelSpecialAssessment, ASSESSMENT);
  await launchApp(device, 'CancelAssessment', { specialAssessmentId: ASSESSMENT.id });
  await fillField('Reason', 'Insurance paid');
  return device;
}

test('sends quarterly due dates with the hash of the preview', async () => {
  const { server } = await openFilledForm();
  await chooseOption('Quarterly');

  expect(await confirmAssessment(server)).toMatchObject({
    totalCents: 100001,
    allocationMethod: 'share',
    dueDates: ['2027-05-01', '2027-08-01', '2027-11-01'],
    previewHash: 'hash-1',
  });
});

test('keeps monthly due dates at the end of the month', async () => {
  const { server } = await openFilledForm();
  await pickDate('First due date', new Date(2027, 2, 31));

  expect((await confirmAssessment(server)).dueDates).toEqual(['2027-03-31', '2027-04-30', '2027-05-31']);
});

test('sends dates that were picked one by one', async () => {
  const { server } = await openFilledForm();
  await chooseOption('Pick dates');
  await pickDate('Payment 3', new Date(2027, 11, 15));

  expect((await confirmAssessment(server)).dueDates).toEqual(['2027-05-01', '2027-06-01', '2027-12-15']);
});

test('refuses two payments on one date', async () => {
  await openFilledForm();
  await chooseOption('Pick dates');
  await pickDate('Payment 3', new Date(2027, 5, 1));

  await pressButton("Review each unit's part");

  expect(await screen.findByText('Give each payment its own due date.')).toBeVisible();
});

test("shows each unit's installments before saving", async () => {
  await openFilledForm();

  await pressButton("Review each unit's part");

  expect(await screen.findByText(/^\$200\.01, then 2\s×\s\$200\.00$/)).toBeVisible();
});

test('asks how much to cancel once part is billed', async () => {
  await openCancellation();

  expect(screen.getByRole('button', { name: 'Cancel the assessment' })).toBeDisabled();
});

test('cancels only the later payments', async () => {
  const { server } = await openCancellation();
  await chooseOption('Only what is not billed yet');
  await flushPendingWork();

  await pressButtonAndFlush('Cancel the later payments');

  expect(server.getRequests(endpoints.cancelSpecialAssessment)).toMatchObject([
    { shouldVoidPosted: false, reason: 'Insurance paid', previewHash: 'hash-2' },
  ]);
});
