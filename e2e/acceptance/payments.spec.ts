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

async function openPaymentSheet(server, openApp) {
  const unit = await createUnit(await createCommunity(server));
  await createCharge(unit, { amountCents: 20000, dueDate: '2027-03-01' });
  const page = await openApp(await createResident(unit));
  await tapButton(page, 'Pay $200.00');
  await expect(getText(page, 'Open charges')).toBeVisible();
  await tapButton(page, 'Pay $200.00');
  return { page, unit };
}

test('check 4: paying with a test card gives a receipt, a zero balance and a ledger entry', async ({
  server,
  openApp,
}) => {
  const { page } = await openPaymentSheet(server, openApp);

  await page.getByRole('radio', { name: '4242 4242 4242 4242' }).click();
  await tapButton(page, 'Confirm $200.00');

  await expect(getText(page, 'ReceiptNo. 1')).toBeVisible();
  await tapButton(page, 'Done');
  await openTab(page, 'Dues');
  await expect(getText(page, 'Balance$0.00')).toBeVisible();
  await expect(page.getByRole('button', { name: /Payment.*Visa 4242/ })).toBeVisible();
});

test('check 5: a declined card shows an error and leaves the charge open', async ({ server, openApp }) => {
  const { page, unit } = await openPaymentSheet(server, openApp);

  await page.getByRole('radio', { name: '4000 0000 0000 0002' }).click();
  await tapButton(page, 'Confirm $200.00');

  await expect(getText(page, 'Your card was declined.')).toBeVisible();
  expect((await getLedger(unit)).items).toMatchObject([{ kind: 'charge', status: 'open' }]);
});
