import { endpoints } from '@hoa/contract';
import { screen } from '@testing-library/react-native';
import { buildDocument, createDeviceWithDocument, DOCUMENT_ID } from '../governance/documents/support';
import {
  chooseOption,
  createDeferred,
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

function saveAsOtherUser({ server }, changes, mergedResponse = buildDocument()) {
  const document = buildDocument({ ...changes, revision: 1 });
  server.setResponse(endpoints.getDocument, document);
  server.setResponse(endpoints.updateDocument, ({ baseRevision }) =>
    baseRevision === 1 ? mergedResponse : Promise.reject(new ErrorResponse(409, { code: 'edit_conflict' })),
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

test('closes without a question after a merged save', async () => {
  const device = await openEditor();
  await fillField('Title', 'Pool hours');
  const response = createDeferred();
  saveAsOtherUser(device, { visibility: 'board' }, response.promise);
  await pressButtonAndFlush('Save changes');

  response.resolve(buildDocument());

  await flushPendingWork();
  expect(device.services.dialogs.requestConfirmation).not.toHaveBeenCalled();
  expect(screen.queryByLabelText('Title')).toBeNull();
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
