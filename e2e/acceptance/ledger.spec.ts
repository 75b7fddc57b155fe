import {
  createCommunity,
  createResident,
  createUnit,
  expect,
  getText,
  openTab,
  tapButton,
  test,
} from '../support';

test('check 3: a dues charge that the board posts is owed by the resident', async ({ server, openApp }) => {
  const community = await createCommunity(server);
  const resident = await createResident(await createUnit(community, { label: '4B', duesCents: 20000 }));
  const boardPage = await openApp(community.board);
  await openTab(boardPage, 'Dues');
  await tapButton(boardPage, /4B/);
  await tapButton(boardPage, 'Add charge');

  await tapButton(boardPage, 'Post charge');

  await expect(getText(boardPage, 'April dues added: $200.00')).toBeVisible();
  const residentPage = await openApp(resident);
  await expect(getText(residentPage, 'Amount due$200.00')).toBeVisible();
});
