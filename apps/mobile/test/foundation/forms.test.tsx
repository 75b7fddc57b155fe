import { EDITED_RETRY_HEADER, endpoints } from '@hoa/contract';
import { screen } from '@testing-library/react-native';
import {
  buildLedgerEntry,
  chooseOption,
  createDeferred,
  createDevice,
  fillField,
  flushPendingWork,
  launchApp,
  openScreen,
  pressButton,
  pressButtonAndFlush,
  setFontScale,
  TODAY,
  UNIT_ID,
} from '../support';

async function openChargeForm() {
  const device = createDevice({ role: 'board' });
  device.server.setResponse(endpoints.getDuesProposal, {
    unitLabel: '4B',
    duesCents: 20000,
    dueDate: '2027-04-01',
    today: TODAY,
  });
  device.server.setResponse(endpoints.createCharge, buildLedgerEntry());
  await launchApp(device, 'AddCharge', { unitId: UNIT_ID });
  await chooseOption('Dues');
  return device;
}

test.each([1, 2])('sends a typed amount as cents at a font scale of %i', async (fontScale) => {
  setFontScale(fontScale);
  const { server } = await openChargeForm();
  await fillField('Amount', '1,250.00');

  await pressButtonAndFlush('Post charge');

  expect(server.getRequests(endpoints.createCharge)).toMatchObject([{ amountCents: 125000 }]);
});

test('sends nothing and keeps the text when an amount does not parse', async () => {
  const { server } = await openChargeForm();
  await fillField('Amount', '12,5');

  await pressButton('Post charge');

  expect(await screen.findByText('Enter an amount, like 200.00.')).toBeVisible();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('12,5');
  expect(server.getRequests(endpoints.createCharge)).toEqual([]);
});

test("shows the server's field error", async () => {
  const { server } = await openChargeForm();
  server.setError(endpoints.createCharge, 409, { fieldErrors: { dueDate: 'April dues are already posted' } });

  await pressButton('Post charge');

  expect(await screen.findByText('April dues are already posted')).toBeVisible();
});

test('ignores a second tap while submitting', async () => {
  const { server } = await openChargeForm();
  server.setNoResponse(endpoints.createCharge);
  await pressButton('Post charge');

  await pressButtonAndFlush('Post charge');

  expect(server.getRequests(endpoints.createCharge)).toHaveLength(1);
});

test('repeats the same id after a lost response', async () => {
  const { server } = await openChargeForm();
  server.setNetworkError(endpoints.createCharge);
  await pressButton('Post charge');
  await screen.findByText(/Couldn't connect/);

  await pressButtonAndFlush('Post charge');

  const [firstRequest, secondRequest] = server.getRequests(endpoints.createCharge);
  expect(secondRequest.id).toBe(firstRequest.id);
});

test.each([
  ['200.00', undefined],
  ['150.00', 'true'],
])(
  'after a lost response to 200.00, a retry with %s has the edited-retry header %s',
  async (text, expectedValue) => {
    const { server } = await openChargeForm();
    const handleCharge = jest.fn().mockRejectedValue(new TypeError('Network request failed'));
    server.setResponse(endpoints.createCharge, handleCharge);
    await pressButtonAndFlush('Post charge');
    await fillField('Amount', text);

    await pressButtonAndFlush('Post charge');

    const [, headers] = handleCharge.mock.calls[1];
    expect(headers[EDITED_RETRY_HEADER]).toBe(expectedValue);
  },
);

test('keeps an edited form open when the user declines to discard it', async () => {
  const { services } = await openChargeForm();
  services.dialogs.requestConfirmation.mockResolvedValue(false);
  await fillField('Memo', 'Pool key');

  await pressButtonAndFlush('Cancel');

  expect(screen.getByLabelText('Memo')).toHaveDisplayValue('Pool key');
});

describe('a form that is closed while it submits', () => {
  async function submitAndCloseForm() {
    const { server } = await openChargeForm();
    const response = createDeferred();
    server.setResponse(endpoints.createCharge, () => response.promise);
    await pressButtonAndFlush('Post charge');
    await pressButton('Cancel');
    return response;
  }

  test('does not close the next screen when it succeeds', async () => {
    const response = await submitAndCloseForm();
    await openScreen('Settings');

    response.resolve(buildLedgerEntry());

    await flushPendingWork();
    expect(screen.getByRole('button', { name: 'Sign out' })).toBeVisible();
  });

  test('reports its failure in a toast', async () => {
    const response = await submitAndCloseForm();

    response.resolve(Promise.reject(new TypeError('Network request failed')));

    expect(await screen.findByText(/Couldn't connect/)).toBeVisible();
  });
});

test.each(['<html>Sign in to Wi-Fi</html>', ''])(
  'treats a 200 response of %j as a lost connection',
  async (text) => {
    const { server } = await openChargeForm();
    server.fetch = async () => ({ status: 200, text: async () => text });

    await pressButton('Post charge');

    expect(await screen.findByText(/Couldn't connect/)).toBeVisible();
  },
);
