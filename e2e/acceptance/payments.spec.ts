import { submitPayment } from '../../apps/server/dev/payment-factories';
import {
  createCharge,
  createCommunity,
  createResident,
  createUnit,
  expect,
  getLedger,
  getText,
  openTab,
  tapButton,
  test,
} from '../support';
import { chooseDeclinedCard, openPaymentSheet } from '../support/payments';

async function createUnitWithDues(server) {
  const unit = await createUnit(await createCommunity(server));
  await createCharge(unit, { amountCents: 20000, dueDate: '2027-03-01' });
  return { unit, resident: await createResident(unit) };
}

test('check 4: paying with a test card gives a receipt, a zero balance and a ledger entry', async ({
  server,
  openApp,
}) => {
  const page = await openApp((await createUnitWithDues(server)).resident);
  await openPaymentSheet(page);

  await page.getByRole('radio', { name: '4242 4242 4242 4242' }).click();
  await tapButton(page, 'Confirm $200.00');

  await expect(getText(page, 'ReceiptNo. 1')).toBeVisible();
  await tapButton(page, 'Done');
  await openTab(page, 'Dues');
  await expect(getText(page, 'Balance$0.00')).toBeVisible();
  await expect(page.getByRole('button', { name: /Payment.*Visa 4242/ })).toBeVisible();
});

test('check 5: a declined card shows an error and leaves the charge open', async ({ server, openApp }) => {
  const { unit, resident } = await createUnitWithDues(server);
  const page = await openApp(resident);
  await openPaymentSheet(page);

  await chooseDeclinedCard(page);
  await tapButton(page, 'Confirm $200.00');

  await expect(getText(page, 'Your card was declined.')).toBeVisible();
  expect((await getLedger(unit)).items).toMatchObject([{ kind: 'charge', status: 'open' }]);
});

test('paying again after the app was terminated in the sheet records the first payment', async ({
  server,
  openApp,
}) => {
  const { unit, resident } = await createUnitWithDues(server);
  await submitPayment(unit, resident);
  const page = await openApp(resident);

  await openPaymentSheet(page);

  await expect(getText(page, "we didn't start another")).toBeVisible();
  await expect(getText(page, 'Balance now$0.00')).toBeVisible();
});
