import { endpoints, PERSON_FILTERS } from '@hoa/contract';
import { act, screen } from '@testing-library/react-native';
import { navigationRef } from '../../../src/navigation/stack';
import {
  chooseOption,
  createDeferred,
  createDevice,
  flushPendingWork,
  launchApp,
  pickDate,
  pressAndroidBack,
  pressButton,
  pressButtonAndFlush,
  selectTab,
  setSwitch,
  testOnAndroid,
} from '../../support';
import { buildCommunity } from '../auth/support';

const TOTALS = {
  unitCount: 1,
  newUnitCount: 1,
  residentCount: 0,
  tenantCount: 0,
  noteCount: 0,
  duesCents: 20000,
  owedCents: 0,
  creditCents: 7550,
};

function buildPreview(fields = {}) {
  return {
    sheetNames: [''],
    sheetName: '',
    headerRowNumber: 1,
    columns: [
      { header: 'Lot', sampleValue: '1A', isHidden: false, field: 'label' },
      { header: 'Carried over', sampleValue: '($75.50)', isHidden: false, field: 'ignored' },
    ],
    units: [
      {
        label: '1A',
        isNew: true,
        streetAddress: null,
        duesCents: 20000,
        openingBalanceCents: -7550,
        assessmentShare: null,
        shouldPostBalance: true,
        openingCharges: [],
        residents: [],
        notes: [],
      },
    ],
    totals: TOTALS,
    shares: null,
    asOfDate: '2027-03-10',
    unbilledDues: { dueDates: [], totalCents: 0 },
    errors: [],
    warnings: [],
    skippedRows: [],
    decisions: [],
    previewHash: 'first-hash',
    ...fields,
  };
}

function buildDecision(id, fields = {}) {
  return {
    id,
    kind: 'row',
    rowNumber: 3,
    title: 'Unit 1B · Walt Seller',
    message: 'This row is hidden.',
    isAccepted: false,
    ...fields,
  };
}

async function openImport({ preview = buildPreview(), sizeBytes = 900 } = {}) {
  const device = createDevice({ role: 'board' });
  const counts = Object.fromEntries(PERSON_FILTERS.map((filter) => [filter, 0]));
  device.services.documentPicker.pickDocument.mockResolvedValue({
    uri: 'file:///owners',
    name: 'Owners.csv',
    sizeBytes,
  });
  device.server.setResponse(endpoints.previewRosterImport, preview);
  device.server.setResponse(endpoints.importRoster, { ...TOTALS, postedDuesCents: 0 });
  device.server.setResponse(endpoints.getMemberSummary, {
    inviteCode: 'K7MP4XQD',
    joinRequestCount: 0,
    invitableCount: 2,
    counts,
  });
  device.server.setResponse(endpoints.sendInvitations, { sentCount: 2, heldCount: 0 });
  await launchApp(device, 'RosterImport');
  return device;
}

async function openReview(preview) {
  const device = await openImport({ preview });
  await pressButton('Choose a file');
  await pressButtonAndFlush('Continue');
  return device;
}

test('refuses a file over 5 MB without sending it', async () => {
  const { server } = await openImport({ sizeBytes: 5_242_881 });

  await pressButton('Choose a file');

  expect(await screen.findByText(/The limit is 5 MB/)).toBeVisible();
  expect(server.getRequests(endpoints.previewRosterImport)).toEqual([]);
});

test("shows why the server couldn't read a file", async () => {
  const { server } = await openImport();
  server.setError(endpoints.previewRosterImport, 400, { message: 'Save it as CSV UTF-8.' });

  await pressButton('Choose a file');

  expect(await screen.findByText('Save it as CSV UTF-8.')).toBeVisible();
});

test('the review says how often the imported dues are billed', async () => {
  const { server } = await openImport();
  server.setResponse(endpoints.getCommunity, buildCommunity({ billingPeriodMonths: 3 }));
  await pressButton('Choose a file');

  await pressButtonAndFlush('Continue');

  expect(await screen.findByText('$200.00 every 3 months')).toBeVisible();
});

test('imports with a changed mapping', async () => {
  const { server } = await openImport();
  await pressButton('Choose a file');
  await pressButton(/Carried over/);
  await chooseOption('Balance');
  await pressButton('Continue');

  await pressButtonAndFlush('Import 1 unit');

  expect(server.getRequests(endpoints.importRoster)).toMatchObject([{ columnFields: 'label,balance' }]);
});

test('previews the sheet that the user chooses', async () => {
  const { server } = await openImport({
    preview: buildPreview({ sheetNames: ['North', 'South'], sheetName: null }),
  });
  await pressButton('Choose a file');

  await chooseOption('South');

  await flushPendingWork();
  expect(server.getRequests(endpoints.previewRosterImport).at(-1)).toMatchObject({ sheetName: 'South' });
});

test('lists errors by row and offers no import', async () => {
  await openReview(buildPreview({ errors: [{ rowNumber: 5, message: 'This row has no unit.' }] }));

  expect(screen.getByText('Row 5')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Import/ })).toBeNull();
});

test('lists skipped rows', async () => {
  await openReview(buildPreview({ skippedRows: [{ rowNumber: 9, message: 'A past owner.' }] }));

  await selectTab('Skipped 1');

  expect(await screen.findByText('A past owner.')).toBeOnTheScreen();
});

test('imports as of the date that the server proposes', async () => {
  const { server } = await openReview(buildPreview({ asOfDate: '2027-02-28' }));

  await pressButtonAndFlush('Import 1 unit');

  expect(server.getRequests(endpoints.importRoster)).toMatchObject([{ asOfDate: '2027-02-28' }]);
});

test.each([
  { isSwitchOn: true, expectedAction: 'post' },
  { isSwitchOn: false, expectedAction: 'skip' },
])(
  'sends $expectedAction for the dues since an earlier as-of date',
  async ({ isSwitchOn, expectedAction }) => {
    const { server } = await openReview();
    server.setResponse(
      endpoints.previewRosterImport,
      buildPreview({ unbilledDues: { dueDates: ['2027-03-01'], totalCents: 20000 } }),
    );
    await pickDate('Balances as of', new Date(2027, 1, 28));
    await setSwitch('Post dues since then', isSwitchOn);

    await pressButtonAndFlush('Import 1 unit');

    expect(server.getRequests(endpoints.importRoster)).toMatchObject([
      { asOfDate: '2027-02-28', unbilledDuesAction: expectedAction },
    ]);
  },
);

test('offers no import while the preview is for another as-of date', async () => {
  const { server } = await openReview();
  server.setNetworkError(endpoints.previewRosterImport);

  await pickDate('Balances as of', new Date(2027, 1, 28));

  await flushPendingWork();
  expect(screen.getByRole('button', { name: 'Update totals' })).toBeEnabled();
});

test('warns when the shares do not total 100%', async () => {
  await openReview(buildPreview({ shares: { total: 99.96, unitCount: 12, missingCount: 0 } }));

  expect(screen.getByText('Shares add up to 99.96%, not 100%.')).toBeOnTheScreen();
});

test("shows a unit's tenant and the age of its debt", async () => {
  const unit = {
    ...buildPreview().units[0],
    openingBalanceCents: 60000,
    openingCharges: [{ amountCents: 60000, dueDate: '2026-12-01' }],
    residents: [{ name: 'Bo Lund', email: null, phone: null, mailingAddress: null, residentType: 'tenant' }],
  };

  await openReview(buildPreview({ units: [unit] }));

  expect(screen.getByText('Rented to Bo Lund\nOwes $600.00, 99 days late')).toBeOnTheScreen();
});

test('imports with the chosen and the proposed answers', async () => {
  const decisions = [buildDecision('row'), buildDecision('dues', { kind: 'overwrite' })];
  const { server } = await openReview(buildPreview({ decisions }));
  await chooseOption('Use the file');
  await pressButtonAndFlush('Continue');

  await pressButtonAndFlush('Import 1 unit');

  expect(server.getRequests(endpoints.importRoster)).toMatchObject([
    { acceptedDecisionIds: 'dues', declinedDecisionIds: 'row', previewHash: 'first-hash' },
  ]);
});

test('answers every question of a kind at once', async () => {
  const { server } = await openReview(
    buildPreview({ decisions: [buildDecision('first'), buildDecision('second')] }),
  );
  await pressButton('Import all');

  await pressButtonAndFlush('Continue');

  expect(server.getRequests(endpoints.previewRosterImport).at(-1)).toMatchObject({
    acceptedDecisionIds: 'first,second',
  });
});

test('asks a question that an answer raised before offering the import', async () => {
  const { server } = await openReview(buildPreview({ decisions: [buildDecision('row')] }));
  const decisions = [
    buildDecision('row'),
    buildDecision('dues', { kind: 'overwrite', title: 'Unit 1B · Dues' }),
  ];
  server.setResponse(endpoints.previewRosterImport, buildPreview({ decisions }));

  await pressButtonAndFlush('Continue');

  expect(screen.getByText('Unit 1B · Dues')).toBeOnTheScreen();
  expect(screen.queryByText('Unit 1B · Walt Seller')).toBeNull();
});

test('imports the new preview after the first one was outdated', async () => {
  const { server } = await openReview();
  server.setError(endpoints.importRoster, 409, {
    code: 'preview_outdated',
    message: 'Something just changed.',
  });
  server.setResponse(endpoints.previewRosterImport, buildPreview({ previewHash: 'second-hash' }));
  await pressButtonAndFlush('Import 1 unit');

  await pressButtonAndFlush('Import 1 unit');

  expect(server.getRequests(endpoints.importRoster)).toMatchObject([
    { previewHash: 'first-hash' },
    { previewHash: 'second-hash' },
  ]);
});

testOnAndroid('the back button returns from the review to the columns', async () => {
  await openReview();

  await pressAndroidBack();

  expect(screen.getByRole('heading', { name: 'Check the columns' })).toBeVisible();
});

test('asks before discarding a file under review', async () => {
  const { services } = await openReview();

  await act(() => navigationRef.goBack());

  expect(services.dialogs.requestConfirmation).toHaveBeenCalledTimes(1);
});

test('reports an import that ends after its screen was closed', async () => {
  const { server } = await openReview();
  const response = createDeferred();
  server.setResponse(endpoints.importRoster, () => response.promise);
  await pressButtonAndFlush('Import 1 unit');
  await act(() => navigationRef.goBack());

  response.resolve({ ...TOTALS, postedDuesCents: 0 });

  expect(await screen.findByText('1 unit imported.')).toBeVisible();
});

test('sends invitations on request after the import', async () => {
  await openReview();
  await pressButton('Import 1 unit');

  await pressButton('E-mail 2 invitations');

  expect(await screen.findByText('Sending 2 invitations')).toBeVisible();
});

test('repeats the id of the invitations after a lost response', async () => {
  const { server } = await openReview();
  server.setNetworkError(endpoints.sendInvitations);
  await pressButton('Import 1 unit');
  await pressButton('E-mail 2 invitations');

  await pressButtonAndFlush('Retry');

  const [firstRequest, secondRequest] = server.getRequests(endpoints.sendInvitations);
  expect(secondRequest.id).toMatch(firstRequest.id);
});
