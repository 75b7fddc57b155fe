import { endpoints, MEETING_PUBLISHED_CODE, MINUTES_CONFLICT_CODE } from '@hoa/contract';
import { act, screen } from '@testing-library/react-native';
import {
  buildSession,
  chooseOption,
  COMMUNITY_ID,
  ErrorResponse,
  fillField,
  flushPendingWork,
  pressButtonAndFlush,
  restartApp,
  selectTab,
} from '../../support';
import { buildMeeting, launchWithMeeting, MEETING_ID } from './support';

const FIELD_LABEL = 'What was discussed?';
const TYPING_DEBOUNCE_MS = 700;

/** Opens revision 1, "Opened.\nRoof.\nClosed.", after which Sam saves `savedText` as revision 2. */
async function openOutdatedEditor(savedText) {
  const device = await launchWithMeeting('Meeting', {
    minutesText: 'Opened.\nRoof.\nClosed.',
    minutesRevision: 1,
  });
  await selectTab('Minutes');
  await flushPendingWork();
  const newerFields = { minutesText: savedText, minutesRevision: 2, minutesEditorName: 'Sam' };
  device.server.setResponse(endpoints.getMeeting, buildMeeting(newerFields));
  device.server.setResponse(endpoints.saveMinutes, ({ baseRevision }) => {
    if (baseRevision < 2) {
      throw new ErrorResponse(409, { code: MINUTES_CONFLICT_CODE });
    }
    return { minutesRevision: baseRevision + 1 };
  });
  return device;
}

async function typeAndPause(text) {
  await fillField(FIELD_LABEL, text);
  await flushPendingWork();
}

async function typeUntilMerged(text) {
  await fillField(FIELD_LABEL, text);
  await act(() => jest.advanceTimersByTimeAsync(TYPING_DEBOUNCE_MS));
}

function getLastSave({ server }) {
  return server.getRequests(endpoints.saveMinutes).at(-1);
}

test('saves one text when two people edit different lines', async () => {
  const device = await openOutdatedEditor('Opened at 7.\nRoof.\nClosed.');

  await typeAndPause('Opened.\nRoof.\nClosed at 8.');

  await flushPendingWork();
  expect(getLastSave(device)).toMatchObject({ text: 'Opened at 7.\nRoof.\nClosed at 8.', baseRevision: 2 });
});

test('says whose changes were merged', async () => {
  await openOutdatedEditor('Opened at 7.\nRoof.\nClosed.');

  await typeAndPause('Opened.\nRoof.\nClosed at 8.');

  expect(screen.getByText('Sam also edited the minutes. We kept both sets of changes.')).toBeOnTheScreen();
});

test('a keystroke in the text from before a merge keeps the merged lines', async () => {
  await openOutdatedEditor('Opened at 7.\nRoof.\nClosed.');
  await typeUntilMerged('Opened.\nRoof.\nClosed at 8');

  await fillField(FIELD_LABEL, 'Opened.\nRoof.\nClosed at 8.');

  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('Opened at 7.\nRoof.\nClosed at 8.');
});

test('a keystroke in a line that was just merged does not repeat it', async () => {
  await openOutdatedEditor('Opened.\nRoof.\nClosed.\nNext: May');
  await typeUntilMerged('Opened at 7.\nRoof.\nClosed.');

  await fillField(FIELD_LABEL, 'Opened at 7.\nRoof.\nClosed.\nNext: May.');

  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('Opened at 7.\nRoof.\nClosed.\nNext: May.');
});

test('keeps the text for a retry when the newer version cannot be loaded', async () => {
  const { server } = await openOutdatedEditor('Opened at 7.\nRoof.\nClosed.');
  server.setNetworkError(endpoints.getMeeting);

  await typeAndPause('Opened.\nRoof.\nClosed at 8.');

  expect(screen.getByText(/ · Not sent yet$/)).toBeOnTheScreen();
});

test('saves nothing until a change to the same line is decided', async () => {
  await openOutdatedEditor('Opened.\nRoof: yes.\nClosed.');

  await typeAndPause('Opened.\nRoof: no.\nClosed.');

  expect(await screen.findByRole('button', { name: 'Save the minutes' })).toBeDisabled();
});

test('keeps the question on screen while the text is edited', async () => {
  await openOutdatedEditor('Opened.\nRoof: yes.\nClosed.');
  await typeAndPause('Opened.\nRoof: no.\nClosed.');

  await fillField('Your whole text', 'Opened.\nRoof: no.\nClosed at 8.');

  expect(screen.getByText('Which is right?')).toBeOnTheScreen();
});

test('saves an edit that removes the disagreement', async () => {
  const device = await openOutdatedEditor('Opened.\nRoof: yes.\nClosed.');
  await typeAndPause('Opened.\nRoof: no.\nClosed.');

  await fillField('Your whole text', 'Opened.\nRoof: yes.\nClosed.');

  await act(() => jest.advanceTimersByTimeAsync(2 * TYPING_DEBOUNCE_MS));
  expect(getLastSave(device)).toMatchObject({ text: 'Opened.\nRoof: yes.\nClosed.', baseRevision: 2 });
});

test("keeps retrying after a captive portal's error page", async () => {
  const { server } = await openOutdatedEditor('Opened.');
  server.setError(endpoints.saveMinutes, 403, { code: 'unexpected_response' });

  await typeAndPause('Opened at 7.');

  expect(screen.getByText(/ · Not sent yet$/)).toBeOnTheScreen();
});

test.each([
  [/^Roof: yes/, 'Opened at 7.\nRoof: yes.\nClosed at 8.'],
  [/^Roof: no/, 'Opened at 7.\nRoof: no.\nClosed at 8.'],
  [/^Keep both/, 'Opened at 7.\nRoof: yes.\nRoof: no.\nClosed at 8.'],
])('choosing %s saves %j', async (optionName, text) => {
  const device = await openOutdatedEditor('Opened at 7.\nRoof: yes.\nClosed.');
  await typeAndPause('Opened.\nRoof: no.\nClosed at 8.');
  await chooseOption(optionName);

  await pressButtonAndFlush('Save the minutes');

  expect(getLastSave(device)).toMatchObject({ text, baseRevision: 2 });
});

test('merges a draft that was stored without its base text', async () => {
  const device = await openOutdatedEditor('Opened at 7.\nRoof.\nClosed.');
  const storedDraft = {
    communityId: COMMUNITY_ID,
    meetingId: MEETING_ID,
    text: 'Opened.\nRoof.\nClosed at 8.',
    baseRevision: 1,
    draftId: '00000000-0000-4000-8000-0000000000d3',
    editNumber: 4,
  };
  const storageKey = `minutes-drafts.v1.${buildSession().user.id}`;
  device.services.keyValueStorage.setItem(storageKey, JSON.stringify([storedDraft]));
  await restartApp(device, 'Meeting', { meetingId: MEETING_ID });
  await selectTab('Minutes');
  await chooseOption(/^Opened at 7/);
  await chooseOption(/^Closed at 8/);

  await pressButtonAndFlush('Save the minutes');

  expect(getLastSave(device)).toMatchObject({ text: 'Opened at 7.\nRoof.\nClosed at 8.', baseRevision: 2 });
});

test('saves text that was refused while the minutes were published, once they are withdrawn', async () => {
  const device = await launchWithMeeting('Meeting');
  await selectTab('Minutes');
  device.server.setError(endpoints.saveMinutes, 409, { code: MEETING_PUBLISHED_CODE });
  await typeAndPause('Too late');
  device.server.setResponse(endpoints.saveMinutes, { minutesRevision: 1 });

  await pressButtonAndFlush('Save now');

  expect(screen.getByText(/ · Saved$/)).toBeOnTheScreen();
});
