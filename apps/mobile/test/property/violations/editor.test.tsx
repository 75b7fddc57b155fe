import { ALREADY_SAVED_CODE, endpoints } from '@hoa/contract';
import { screen } from '@testing-library/react-native';
import {
  buildPage,
  buildUnit,
  buildUnitPage,
  createDeferred,
  createDevice,
  fillField,
  flushPendingWork,
  getCurrentRoute,
  launchApp,
  pressButton,
  pressButtonAndFlush,
  restartApp,
  setSwitch,
  UNIT_ID,
} from '../../support';
import { buildViolation, PHOTO, RULE_FIELDS } from './builders';

const RULE = { id: 'rule-1', revision: 0, ...RULE_FIELDS };

async function openBoardScreen(routeName, params) {
  const device = createDevice({ role: 'board' });
  const { server } = device;
  server.setResponse(endpoints.listUnits, buildUnitPage([buildUnit()]));
  server.setResponse(endpoints.listSavedRules, buildPage([RULE]));
  server.setResponse(endpoints.createSavedRule, RULE);
  server.setResponse(endpoints.deleteSavedRule);
  server.setResponse(endpoints.createViolation, buildViolation());
  server.setResponse(endpoints.updateViolation, buildViolation());
  server.setResponse(endpoints.getViolation, buildViolation());
  server.setResponse(endpoints.uploadViolationPhoto, PHOTO);
  server.setResponse(endpoints.deleteViolationPhoto);
  await launchApp(device, routeName, params);
  return device;
}

async function fillViolationForm() {
  await pressButton(/Dana Reyes/);
  await pressButton('Trash bins');
}

test('logs a violation from a saved rule, with a cure date 30 days out', async () => {
  const { server } = await openBoardScreen('ViolationEditor');
  await fillViolationForm();

  await pressButtonAndFlush('Save and review');

  expect(server.getRequests(endpoints.createViolation)).toMatchObject([
    { ...RULE_FIELDS, unitId: UNIT_ID, cureBy: '2027-04-09' },
  ]);
});

test('sends a photo at the next launch when the app ends during its upload', async () => {
  const device = await openBoardScreen('ViolationEditor');
  const uploadPhoto = jest.fn(() => PHOTO).mockReturnValueOnce(createDeferred().promise);
  device.server.setResponse(endpoints.uploadViolationPhoto, uploadPhoto);
  await fillViolationForm();
  await pressButtonAndFlush('Take photo');
  await pressButtonAndFlush('Save and review');

  await restartApp(device);

  const [firstUpload, secondUpload] = device.server.getRequests(endpoints.uploadViolationPhoto);
  expect(secondUpload).toMatchObject({ id: firstUpload.id, violationId: 'violation-1' });
});

test('stays on the tabs when the response arrives after Cancel', async () => {
  const { server } = await openBoardScreen('ViolationEditor');
  const response = createDeferred();
  server.setResponse(endpoints.createViolation, () => response.promise);
  await fillViolationForm();
  await pressButtonAndFlush('Save and review');
  await pressButtonAndFlush('Cancel');

  response.resolve(buildViolation());

  await flushPendingWork();
  expect(getCurrentRoute().name).toBe('TodayTab');
});

test('saves an edit made after the response to the first attempt was lost', async () => {
  const { server } = await openBoardScreen('ViolationEditor');
  await fillViolationForm();
  server.setNetworkError(endpoints.createViolation);
  await pressButtonAndFlush('Save and review');
  server.setError(endpoints.createViolation, 409, { code: ALREADY_SAVED_CODE });
  await fillField('Category', 'Parking');

  await pressButtonAndFlush('Save and review');

  expect(server.getRequests(endpoints.updateViolation)).toMatchObject([{ category: 'Parking' }]);
});

test('quotes a saved rule before replacing it', async () => {
  const { server, services } = await openBoardScreen('ViolationEditor');
  await fillViolationForm();
  await fillField('Bylaw reference', 'Bylaws § 9');
  await setSwitch('Save this rule for next time', true);

  await pressButtonAndFlush('Save and review');

  expect(services.dialogs.requestConfirmation).toHaveBeenCalledWith(
    expect.objectContaining({ message: expect.stringContaining(RULE.bylawRef) }),
  );
  expect(server.getRequests(endpoints.createViolation)).toMatchObject([{ baseRuleRevision: RULE.revision }]);
});

test('asks for a unit and a category', async () => {
  await openBoardScreen('ViolationEditor');

  await pressButton('Save and review');

  expect(await screen.findByText('Choose a unit.')).toBeVisible();
  expect(screen.getByText('Enter a category, like Trash bins.')).toBeVisible();
});

test.each([
  ['Save changes', [{ photoId: PHOTO.id }]],
  ['Cancel', []],
])('applies the removal of a photo only on saving: %s', async (buttonName, expectedRequests) => {
  const { server } = await openBoardScreen('ViolationEditor', { violationId: 'violation-1' });
  await pressButton('Remove photo 1');

  await pressButtonAndFlush(buttonName);

  expect(server.getRequests(endpoints.deleteViolationPhoto)).toMatchObject(expectedRequests);
});

test('adds a saved rule', async () => {
  const { server } = await openBoardScreen('SavedRules');
  await pressButton('Add a rule');
  await fillField('Category', 'Parking');

  await pressButtonAndFlush('Save rule');

  expect(server.getRequests(endpoints.createSavedRule)).toMatchObject([{ category: 'Parking' }]);
});

test('deletes a saved rule', async () => {
  const { server } = await openBoardScreen('SavedRules');
  await pressButton(/Trash bins/);

  await pressButtonAndFlush('Delete rule');

  expect(server.getRequests(endpoints.deleteSavedRule)).toMatchObject([{ ruleId: RULE.id }]);
});
