import { endpoints } from '@hoa/contract';
import { screen } from '@testing-library/react-native';
import {
  buildPage,
  buildUnit,
  buildUnitPage,
  createDevice,
  fillField,
  launchApp,
  pressButton,
  pressButtonAndFlush,
  UNIT_ID,
} from '../support';
import { buildViolation, PHOTO, RULE_FIELDS } from './builders';

const RULE = { id: 'rule-1', ...RULE_FIELDS };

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

test('logs a violation from a saved rule, with a cure date 30 days out', async () => {
  const { server } = await openBoardScreen('ViolationEditor');
  await pressButton(/Dana Reyes/);
  await pressButton('Trash bins');

  await pressButtonAndFlush('Save and review');

  expect(server.getRequests(endpoints.createViolation)).toMatchObject([
    { ...RULE_FIELDS, unitId: UNIT_ID, cureBy: '2027-04-09' },
  ]);
});

test('uploads a photo from the editor to the saved violation', async () => {
  const { server } = await openBoardScreen('ViolationEditor');
  await pressButton(/Dana Reyes/);
  await fillField('Category', 'Parking');
  await pressButton('Take photo');

  await pressButtonAndFlush('Save and review');

  const [{ id: violationId }] = server.getRequests(endpoints.createViolation);
  expect(server.getRequests(endpoints.uploadViolationPhoto)).toMatchObject([{ violationId }]);
});

test('saves an edit made after the response to the first attempt was lost', async () => {
  const { server } = await openBoardScreen('ViolationEditor');
  await pressButton(/Dana Reyes/);
  await pressButton('Trash bins');
  server.setNetworkError(endpoints.createViolation);
  await pressButtonAndFlush('Save and review');
  server.setResponse(endpoints.createViolation, buildViolation());
  await fillField('Category', 'Parking');

  await pressButtonAndFlush('Save and review');

  expect(server.getRequests(endpoints.updateViolation)).toMatchObject([{ category: 'Parking' }]);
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
