import { endpoints } from '@hoa/contract';
import { createDevice, launchApp, pressButton, pressButtonAndFlush } from '../../support';

async function openBoard(membershipFields) {
  const device = createDevice(membershipFields);
  device.server.setResponse(endpoints.getBoard, {
    members: [
      { id: 'membership-2', name: 'Sam Okafor', office: 'Treasurer', termEndsOn: '2028-03-31', revision: 1 },
    ],
    contactEmail: 'board@example.com',
    mailingAddress: '',
  });
  device.server.setResponse(endpoints.updateBoardMember);
  await launchApp(device, 'Tabs', { screen: 'MoreTab' });
  await pressButton(/^Your board/);
  return device;
}

test('a tenant writes to the contact e-mail', async () => {
  const { services } = await openBoard({ role: 'resident', isTenant: true });

  await pressButton(/^Send an e-mail/);

  expect(services.links.openUrl).toHaveBeenCalledWith('mailto:board@example.com');
});

test('the board chooses a suggested office', async () => {
  const { server } = await openBoard({ role: 'board' });
  await pressButton(/Sam Okafor/);
  await pressButton('Office: President');

  await pressButtonAndFlush('Save changes');

  expect(server.getRequests(endpoints.updateBoardMember)).toMatchObject([
    { office: 'President', termEndsOn: '2028-03-31', baseRevision: 1 },
  ]);
});

test("the board removes a term's end", async () => {
  const { server } = await openBoard({ role: 'board' });
  await pressButton(/Sam Okafor/);
  await pressButton('Remove the date');

  await pressButtonAndFlush('Save changes');

  expect(server.getRequests(endpoints.updateBoardMember)).toMatchObject([{ termEndsOn: null }]);
});
