import { endpoints } from '@hoa/contract';
import { screen } from '@testing-library/react-native';
import {
  buildLedgerEntry,
  chooseOption,
  createDevice,
  fillField,
  launchApp,
  pressButtonAndFlush,
  TODAY,
  UNIT_ID,
} from '../support';

async function openChargeForm() {
  const device = createDevice({ role: 'board' });
  const proposal = { unitLabel: '4B', duesCents: 20000, dueDate: '2027-04-01', today: TODAY };
  device.server.setResponse(endpoints.getDuesProposal, proposal);
  device.server.setResponse(endpoints.createCharge, buildLedgerEntry());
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

  await chooseOption('Fine');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('0.00');
});

test('keeps a typed amount when the type changes', async () => {
  await openChargeForm();
  await fillField('Amount', '50');

  await chooseOption('Fine');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('50');
});
