import { endpoints } from '@hoa/contract';
import { screen } from '@testing-library/react-native';
import { buildNotice } from '../../property/violations/builders';
import {
  buildPage,
  chooseOption,
  createDevice,
  fillField,
  flushPendingWork,
  launchApp,
  pressButton,
  pressButtonAndFlush,
  TODAY,
  UNIT_ID,
} from '../../support';
import { buildLetter, buildMailing } from './builders';

const RESPONSE = {
  id: 'response-1',
  letterId: 'notice-1',
  text: 'I need more time.',
  authorName: 'Dana Reyes',
  isFromBoard: false,
  createdAt: '2027-03-09T15:00:00.000Z',
};

async function openLetter(fields) {
  const device = createDevice({ role: fields?.isRecipient === false ? 'board' : 'resident' });
  device.server.setResponse(endpoints.getLetter, buildLetter(fields));
  device.server.setResponse(endpoints.markLetterRead);
  await launchApp(device, 'Letter', { letterId: 'notice-1' });
  await flushPendingWork();
  return device;
}

test.each([
  [{ isUnread: true }, /Fix by Mar 31New/],
  [{ isReplaced: true }, /^Trash binsIssued Mar 8Replaced$/],
])('lists a letter with %j as %s', async (fields, expectedText) => {
  const device = createDevice({ role: 'resident' });
  device.server.setResponse(endpoints.listLetters, buildPage([buildLetter(fields)]));

  await launchApp(device, 'Notices');

  expect(await screen.findByRole('button', { name: /Trash bins/ })).toHaveTextContent(expectedText);
});

test('reports an opened letter as read, once', async () => {
  const { server } = await openLetter({ isUnread: true });

  expect(server.getRequests(endpoints.markLetterRead)).toHaveLength(1);
});

test.each([
  ['2027-03-11', '2027-03-11', '1 day left'],
  ['2027-03-10', '2027-03-10', 'Last day'],
  ['2027-03-08', '2027-03-08', 'This date has passed'],
  ['2027-03-11', '2027-03-08', '1 day left · Moved from Mar 8, as the letter went out later'],
])(
  'describes the deadline %s, printed as %s, as "%s" on March 10',
  async (date, printedDate, expectedText) => {
    await openLetter({ deadline: { label: 'Fix by', date, printedDate } });

    expect(screen.getByText(expectedText)).toBeVisible();
  },
);

test('a replaced letter says so, and has no deadline', async () => {
  await openLetter({ isReplaced: true, replacementId: 'notice-2' });

  expect(screen.getByText('A newer letter replaces this one.')).toBeVisible();
  expect(screen.queryByText(/^Fix by/)).toBeNull();
});

test('shows the date of an acknowledgment', async () => {
  const { server } = await openLetter();
  server.setResponse(endpoints.acknowledgeLetter);
  server.setResponse(endpoints.getLetter, buildLetter({ acknowledgedAt: '2027-03-10T15:00:00.000Z' }));

  await pressButton('Acknowledge');

  expect(await screen.findByText(/Acknowledged on Mar 10, 2027/)).toBeVisible();
});

test.each([
  ['Open PDF', 'previewFile'],
  ['Share or print', 'shareFile'],
])('"%s" passes the PDF to the system', async (buttonName, methodName) => {
  const { services } = await openLetter();

  await pressButtonAndFlush(buttonName);

  expect(services.fileTransfer[methodName]).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'Notice 12.pdf' }),
  );
});

test('keeps a typed response when sending fails', async () => {
  const { server } = await openLetter();
  server.setNetworkError(endpoints.createLetterResponse);
  await pressButton('Respond');
  await fillField('Your response', 'Those are not mine.');
  await pressButton('I need more time.');

  await pressButton('Send response');

  await screen.findByText(/Couldn't connect/);
  expect(screen.getByLabelText('Your response')).toHaveDisplayValue('Those are not mine. I need more time.');
});

test('the board replies to a response', async () => {
  const { server } = await openLetter({ isRecipient: false, responses: [RESPONSE] });
  server.setResponse(endpoints.createLetterReply, RESPONSE);
  await pressButton('Reply');
  await fillField("The board's reply", 'You have until April.');

  await pressButtonAndFlush('Send reply');

  expect(server.getRequests(endpoints.createLetterReply)).toMatchObject([{ text: 'You have until April.' }]);
});

test('records the mailing of one letter', async () => {
  const { server } = await openLetter({ isRecipient: false, needsMailing: true });
  server.setResponse(endpoints.createMailing, buildMailing());
  await pressButton('Record a mailing');
  await fillField('Tracking number', '9407 1000');

  await pressButtonAndFlush('Save mailing');

  expect(server.getRequests(endpoints.createMailing)).toMatchObject([
    { letterIds: ['notice-1'], method: 'first_class', mailedOn: TODAY, trackingNumber: '9407 1000' },
  ]);
});

test('takes one letter out of its batch', async () => {
  const { server } = await openLetter({ isRecipient: false, mailings: [buildMailing()] });
  server.setResponse(endpoints.getMailing, buildMailing());
  server.setResponse(endpoints.deleteMailingLetter);
  await pressButton(/First-class mail/);

  await pressButtonAndFlush("This letter wasn't in it");

  expect(server.getRequests(endpoints.deleteMailingLetter)).toMatchObject([{ letterId: 'notice-1' }]);
});

test('an owner asks for paper', async () => {
  const device = createDevice({ role: 'resident' });
  const owner = {
    residentId: 'resident-1',
    name: 'Dana',
    isMine: true,
    deliveryPreference: 'electronic',
    setAt: null,
    setByName: '',
  };
  device.server.setResponse(endpoints.getDeliveryPreferences, { owners: [owner], mailingAddress: null });
  device.server.setResponse(endpoints.setDeliveryPreference);
  await launchApp(device, 'DeliveryPreference', { unitId: UNIT_ID, unitLabel: '4B' });

  await chooseOption(/Paper too/);
  await flushPendingWork();

  expect(device.server.getRequests(endpoints.setDeliveryPreference)).toMatchObject([
    { deliveryPreference: 'paper' },
  ]);
});

describe('a preview', () => {
  async function openPreview(fields) {
    const device = createDevice({ role: 'board' });
    device.server.setResponse(endpoints.getNoticePreview, buildNotice(fields));
    device.server.setResponse(endpoints.issueNotice, buildNotice());
    await launchApp(device, 'NoticePreview', { violationId: 'violation-1' });
    await flushPendingWork();
    return device;
  }

  test('is issued at once after its own wording was edited', async () => {
    const { server } = await openPreview();
    const wording = {
      revision: 0,
      passages: [{ key: 'note', heading: 'A note', text: '', defaultText: '' }],
    };
    server.setResponse(endpoints.getLetterWording, wording);
    server.setResponse(endpoints.updateLetterWording, wording);
    await pressButtonAndFlush('Edit wording');
    await fillField('A note', 'Call us.');
    server.setResponse(endpoints.getNoticePreview, buildNotice({ previewHash: 'hash-2' }));
    await pressButtonAndFlush('Save wording');

    await pressButtonAndFlush('Issue this notice');

    expect(server.getRequests(endpoints.updateLetterWording)).toMatchObject([
      { matterId: 'violation-1', passages: [{ key: 'note', text: 'Call us.' }] },
    ]);
    expect(server.getRequests(endpoints.issueNotice)).toMatchObject([{ previewHash: 'hash-2' }]);
  });

  test('of a paper letter without an address asks for one', async () => {
    const { server } = await openPreview({ paperReason: 'unreachable', mailingAddress: null });
    server.setResponse(endpoints.addMailingAddress);
    await pressButton('Add an address');
    await fillField('Mailing address', 'PO Box 9');

    await pressButtonAndFlush('Save address');

    expect(server.getRequests(endpoints.addMailingAddress)).toMatchObject([
      { ownershipId: 'ownership-1', mailingAddress: 'PO Box 9' },
    ]);
  });

  test('of a batch counts its paper', async () => {
    await openPreview({ batch: { letterCount: 40, paperCount: 9, missingAddressCount: 1 } });

    expect(screen.getByText('9 letters')).toBeVisible();
  });
});
