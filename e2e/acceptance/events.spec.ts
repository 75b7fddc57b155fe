import {
  createCommunity,
  createResident,
  createUnit,
  expect,
  fillFields,
  getText,
  openTab,
  pickDateTime,
  tapButton,
  test,
} from '../support';

test('an event is full for a neighbor once a resident takes its last spot', async ({ server, openApp }) => {
  const community = await createCommunity(server);
  const boardPage = await openApp(community.board);
  await tapButton(boardPage, 'Add something');
  await tapButton(boardPage, 'New event');
  await fillFields(boardPage, { 'Event name': 'Wine tasting', 'How many can come?': '1' });
  await pickDateTime(boardPage, 'Date', '2027-03-20');
  await tapButton(boardPage, 'Publish event');
  await expect(getText(boardPage, 'Event published.')).toBeVisible();
  const residentPage = await openApp(await createResident(await createUnit(community, { label: '4B' })));
  await openTab(residentPage, 'Events');

  await tapButton(residentPage, "I'll go");

  await expect(getText(residentPage, "You're going to Wine tasting.")).toBeVisible();
  const neighborPage = await openApp(await createResident(await createUnit(community, { label: '7A' })));
  await openTab(neighborPage, 'Events');
  await expect(neighborPage.getByRole('button', { name: 'Event full' })).toBeDisabled();
});
