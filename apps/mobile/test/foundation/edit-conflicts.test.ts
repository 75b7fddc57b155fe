import { endpoints } from '@hoa/contract';
import { screen } from '@testing-library/react-native';
import { buildDocument, createDeviceWithDocument, DOCUMENT_ID } from '../documents/support';
import {
  chooseOption,
  ErrorResponse,
  fillField,
  flushPendingWork,
  launchApp,
  pressButtonAndFlush,
  setOnline,
} from '../support';

async function openEditor() {
  const device = createDeviceWithDocument('board');
  await launchApp(device, 'EditDocument', { documentId: DOCUMENT_ID });
  await screen.findByLabelText('Title');
  return device;
}

function saveAsOtherUser({ server }, changes) {
  const document = buildDocument({ ...changes, revision: 1 });
  server.setResponse(endpoints.getDocument, document);
  server.setResponse(endpoints.updateDocument, ({ baseRevision }) =>
    baseRevision === 1 ? document : Promise.reject(new ErrorResponse(409, { code: 'edit_conflict' })),
  );
}

async function refreshCache(device) {
  await setOnline(device, false);
  await setOnline(device, true);
  await flushPendingWork();
}

async function submitCompetingTitle() {
  const device = await openEditor();
  await fillField('Title', 'Pool hours');
  saveAsOtherUser(device, { title: 'Pool policy' });
  await refreshCache(device);
  await pressButtonAndFlush('Save changes');
  return device;
}

test("keeps someone else's change to another field", async () => {
  const device = await openEditor();
  await fillField('Title', 'Pool hours');
  saveAsOtherUser(device, { visibility: 'board' });

  await pressButtonAndFlush('Save changes');

  expect(device.server.getRequests(endpoints.updateDocument).at(-1)).toMatchObject({
    title: 'Pool hours',
    visibility: 'board',
    baseRevision: 1,
  });
});

test('saves nothing until the user has chosen between two values of one field', async () => {
  await submitCompetingTitle();

  expect(screen.getByRole('button', { name: 'Save changes' })).toBeDisabled();
});

test.each(['Pool policy', 'Pool hours'])('saves the chosen value %s', async (title) => {
  const device = await submitCompetingTitle();

  await chooseOption(new RegExp(title));
  await pressButtonAndFlush('Save changes');

  expect(device.server.getRequests(endpoints.updateDocument).at(-1)).toMatchObject({
    title,
    baseRevision: 1,
  });
});

test('an unedited form shows what someone else has saved', async () => {
  const device = await openEditor();
  saveAsOtherUser(device, { title: 'Pool policy' });

  await refreshCache(device);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Pool policy');
});
