import { endpoints } from '@hoa/contract';
import { screen } from '@testing-library/react-native';
import {
  createDevice,
  fillField,
  flushPendingWork,
  launchApp,
  pressButton,
  pressButtonAndFlush,
  toggleCheckbox,
} from '../../support';
import { buildLetterToMail, buildMailing } from './builders';

const LETTERS = [
  buildLetterToMail(5, { title: 'Hearing notice', isCertified: true }),
  buildLetterToMail(1),
  buildLetterToMail(2),
  buildLetterToMail(3),
  buildLetterToMail(4, { mailingAddress: null }),
];

async function openToMail(letters = LETTERS) {
  const device = createDevice({ role: 'board' });
  device.server.setResponse(endpoints.listLettersToMail, { letters, totalCount: letters.length });
  device.server.setResponse(endpoints.markLettersPrinted);
  device.server.setResponse(endpoints.createMailing, buildMailing());
  await launchApp(device, 'ToMail');
  await flushPendingWork();
  return device;
}

function getPrintedNumbers({ fileTransfer }) {
  return new URL(fileTransfer.shareFile.mock.calls[0][0].uri).searchParams.get('numbers');
}

test('prints every letter that has an address', async () => {
  const { services } = await openToMail();

  await pressButtonAndFlush('Print 4');

  expect(getPrintedNumbers(services)).toBe('5,1,2,3');
});

test('leaves out one home of a group', async () => {
  const { services } = await openToMail();
  await pressButton(/3 homes/);
  await toggleCheckbox('Announcement to Unit 2A');

  await pressButtonAndFlush('Print 3');

  expect(getPrintedNumbers(services)).toBe('5,1,3');
});

test('records a certified letter apart from the regular mail', async () => {
  const { server } = await openToMail();
  await pressButton('Mark mailed');
  await fillField('Tracking number for Unit 5A', '9407');

  await pressButtonAndFlush('Save mailing');

  expect(server.getRequests(endpoints.createMailing)).toMatchObject([
    { letterIds: ['letter-5'], method: 'certified', trackingNumber: '9407' },
    { letterIds: ['letter-1', 'letter-2', 'letter-3'], method: 'first_class', trackingNumber: '' },
  ]);
});

test('does not record a letter that arrived after the others were printed', async () => {
  const { server } = await openToMail([buildLetterToMail(1, { isPrinted: true }), buildLetterToMail(2)]);
  await pressButton('Mark mailed');

  await pressButtonAndFlush('Save mailing');

  expect(server.getRequests(endpoints.createMailing)).toMatchObject([{ letterIds: ['letter-1'] }]);
});

test('marks nothing as printed when the download fails', async () => {
  const { server, services } = await openToMail();
  services.fileTransfer.downloadFile.mockRejectedValue(new Error('Download failed'));

  await pressButtonAndFlush('Print 4');

  expect(screen.getByText(/^Something went wrong/)).toBeOnTheScreen();
  expect(server.getRequests(endpoints.markLettersPrinted)).toEqual([]);
});
