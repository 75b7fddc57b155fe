import {
  chooseOption,
  createCharge,
  createCommunity,
  createResident,
  createUnit,
  expect,
  fillFields,
  getBalanceCents,
  getText,
  openTab,
  tapButton,
  test,
} from '../support';

test('check 3: a dues charge that the board posts is owed by the resident', async ({ server, openApp }) => {
  const community = await createCommunity(server);
  const resident = await createResident(await createUnit(community, { label: '4B', duesCents: 20000 }));
  const boardPage = await openApp(community.board);
  await openTab(boardPage, 'Money');
  await tapButton(boardPage, /4B/);
  await tapButton(boardPage, 'Add charge');
  await chooseOption(boardPage, 'Dues');

  await tapButton(boardPage, 'Post charge');

  await expect(getText(boardPage, 'April dues added: $200.00')).toBeVisible();
  const residentPage = await openApp(resident);
  await expect(getText(residentPage, 'Amount due$200.00')).toBeVisible();
});

test('check 6: dues unpaid for 16 days get one late fee, however often the job runs', async ({
  server,
  openApp,
  request,
}) => {
  const unit = await createUnit(await createCommunity(server, { lateFeeCents: 2500 }));
  const resident = await createResident(unit);
  await createCharge(unit, { type: 'dues', amountCents: 20000, dueDate: '2027-02-22' });
  const jobUrl = `${server.context.settings.publicUrl}/dev/jobs/late-fees`;

  await request.post(jobUrl, { failOnStatusCode: true });
  await request.post(jobUrl, { failOnStatusCode: true });

  const page = await openApp(resident);
  await openTab(page, 'Dues');
  await expect(page.getByRole('button', { name: /^Late fee.*\$25\.00/ })).toHaveCount(1);
  await expect(getText(page, 'Balance$225.00')).toBeVisible();
});

test('the first check takes four taps from launch and the next takes two', async ({ server, openApp }) => {
  const community = await createCommunity(server);
  const units = [await createUnit(community, { label: '4B' }), await createUnit(community, { label: '7A' })];
  await Promise.all(units.map((unit) => createCharge(unit, { amountCents: 20000 })));
  const page = await openApp(community.board);

  for (const name of ['Add something', 'Record a payment', /^4B/, 'Save payment', /^7A/, 'Save payment']) {
    await tapButton(page, name);
  }

  await expect(getText(page, '2 payments recorded · $400.00')).toBeVisible();
  expect(await Promise.all(units.map(getBalanceCents))).toEqual([0, 0]);
});

test('a check that is edited after a lost response says that the first amount was saved', async ({
  server,
  openApp,
}) => {
  const unit = await createUnit(await createCommunity(server));
  await createCharge(unit, { amountCents: 20000 });
  const page = await openApp(unit.community.board);
  await page.route(/offline-payments$/, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  for (const name of ['Add something', 'Record a payment', /^4B/, 'Save payment']) {
    await tapButton(page, name);
  }
  await expect(getText(page, "Couldn't connect.")).toBeVisible();
  await fillFields(page, { Amount: '150' });

  await tapButton(page, 'Save payment');

  await expect(getText(page, 'Your earlier try went through')).toBeVisible();
  expect(await getBalanceCents(unit)).toBe(0);
});
