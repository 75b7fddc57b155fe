import { endpoints } from '@hoa/contract';
import { screen } from '@testing-library/react-native';
import {
  buildUnit,
  buildUnitPage,
  createDevice,
  fillField,
  flushPendingWork,
  launchApp,
  openScreen,
  pressButtonAndFlush,
} from '../../support';

async function openUnitsTab(unitPage, params) {
  const device = createDevice({ role: 'board' });
  device.server.setResponse(endpoints.listUnits, unitPage);
  await launchApp(device, 'Tabs', { screen: 'MoneyTab', params });
  return device;
}

test('shows what former owners have overdue', async () => {
  await openUnitsTab(buildUnitPage([buildUnit()], { formerOwnerOverdueCents: 161500 }));

  expect(await screen.findByRole('button', { name: /Former owners.*\$1,615\.00 overdue/ })).toBeVisible();
});

test('says that a balance is processing when a bank payment covers it', async () => {
  await openUnitsTab(buildUnitPage([buildUnit({ balanceCents: 20000, processingPaymentCents: 20000 })]));

  expect(await screen.findByRole('button', { name: /4B.*\$200\.00.*Processing/ })).toBeVisible();
});

test('shows Autopay on the row of an enrolled unit', async () => {
  await openUnitsTab(buildUnitPage([buildUnit({ isAutopayEnrolled: true })]));

  expect(await screen.findByRole('button', { name: /4B.*Autopay/ })).toBeVisible();
});

test('clears an earlier search when a link opens the same filter again', async () => {
  const { server } = await openUnitsTab(buildUnitPage([buildUnit()]), { filter: 'overdue' });
  await fillField('Unit or name', 'Dana');
  await flushPendingWork();

  await openScreen('Tabs', { screen: 'MoneyTab', params: { filter: 'overdue' } });
  await flushPendingWork();

  expect(screen.getByLabelText('Unit or name')).toHaveDisplayValue('');
  expect(server.getRequests(endpoints.listUnits).at(-1)).toMatchObject({ filter: 'overdue', search: '' });
});

test('extends a search without matches under a filter to all units', async () => {
  const { server } = await openUnitsTab(
    { ...buildUnitPage([buildUnit()]), items: [] },
    { filter: 'overdue' },
  );
  await fillField('Unit or name', 'Dana');

  await pressButtonAndFlush('Search all units');

  expect(server.getRequests(endpoints.listUnits).at(-1)).toMatchObject({ filter: 'all', search: 'Dana' });
});

test('offers to add units under a filter when the community has none', async () => {
  await openUnitsTab(buildUnitPage([]), { filter: 'overdue' });

  expect(await screen.findByRole('button', { name: 'Add units' })).toBeVisible();
});

test('leads from the end of the list to the archived units', async () => {
  const counts = { all: 1, overdue: 0, paid_up: 1, credit: 0, archived: 1 };
  const { server } = await openUnitsTab(buildUnitPage([buildUnit()], { counts }));

  await pressButtonAndFlush('See archived units');

  expect(server.getRequests(endpoints.listUnits).at(-1)).toMatchObject({ filter: 'archived' });
});
