import { endpoints } from '@hoa/contract';
import { screen } from '@testing-library/react-native';
import {
  buildLedgerEntry,
  buildLedgerPreview,
  chooseOption,
  createDevice,
  fillField,
  flushPendingWork,
  launchApp,
  pressButtonAndFlush,
  TODAY,
  UNIT_ID,
} from '../../support';

async function openChargeForm(previewFields) {
  const device = createDevice({ role: 'board' });
  const proposal = { unitLabel: '4B', duesCents: 20000, dueDate: '2027-04-01', today: TODAY };
  device.server.setResponse(endpoints.getDuesProposal, proposal);
  device.server.setResponse(endpoints.createCharge, buildLedgerEntry());
  device.server.setResponse(endpoints.previewCharge, buildLedgerPreview(previewFields));
  await launchApp(device, 'AddCharge', { unitId: UNIT_ID });
  return device;
}

test('posts the proposed dues when the user returns to that type', async () => {
  const { server } = await openChargeForm();
  await chooseOption('Fine');
  await chooseOption('Dues');

  await pressButtonAndFlush('Post charge');

  expect(server.getRequests(endpoints.createCharge)).toMatchObject([
    { type: 'dues', amountCents: 20000, dueDate: '2027-04-01' },
  ]);
});

test('does not propose the amount of the dues for a fine', async () => {
  await openChargeForm();
  await chooseOption('Dues');

  await chooseOption('Fine');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('0.00');
});

test('keeps a typed amount when the type changes', async () => {
  await openChargeForm();
  await fillField('Amount', '50');

  await chooseOption('Fine');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('50');
});

test("posts nothing with the form's defaults", async () => {
  const { server } = await openChargeForm();

  await pressButtonAndFlush('Post charge');

  expect(server.getRequests(endpoints.createCharge)).toEqual([]);
});

test.each([
  ['35', ''],
  ['150', 'April dues'],
  ['200', 'April'],
])(
  'asks for the type of a charge of %s dollars with the memo %j, which may be dues',
  async (amount, memo) => {
    await openChargeForm();
    await fillField('Amount', amount);
    await fillField('Memo', memo);

    await pressButtonAndFlush('Post charge');

    expect(screen.getByText('Choose a type.')).toBeVisible();
  },
);

test('posts a pool key beside the dues when the type is left alone', async () => {
  const { server } = await openChargeForm();
  await fillField('Amount', '35');
  await fillField('Memo', 'Pool key');

  await pressButtonAndFlush('Post charge');

  expect(server.getRequests(endpoints.createCharge)).toMatchObject([
    { type: 'other', amountCents: 3500, memo: 'Pool key' },
  ]);
});

test.each([
  [
    'This replaces the $200.00 bill for April.',
    { regularBill: { periodName: 'April', dueDate: '2027-04-01', amountCents: 20000 } },
  ],
  ['$25.00 in late fees will follow within minutes.', { pendingLateFeeCents: 2500 }],
  ['Balance after this: $400.00', { balanceCents: 40000 }],
])('says %j once Dues is chosen', async (expectedText, previewFields) => {
  await openChargeForm(previewFields);

  await chooseOption('Dues');
  await flushPendingWork();

  expect(screen.getByText(expectedText)).toBeVisible();
});
