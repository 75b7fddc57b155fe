import { EDIT_CONFLICT_CODE, endpoints } from '@hoa/contract';
import { screen } from '@testing-library/react-native';
import {
  buildPage,
  buildUnit,
  createDevice,
  fillField,
  launchApp,
  pressButton,
  pressButtonAndFlush,
  UNIT_ID,
} from '../../support';

const NOTE = {
  id: 'note-1',
  text: 'Has a dog',
  authorName: 'Grace Kim',
  createdAt: '2027-03-02T17:00:00Z',
  revision: 0,
};

async function openUnit() {
  const device = createDevice({ role: 'board' });
  const { server } = device;
  server.setResponse(endpoints.getUnit, buildUnit());
  server.setResponse(endpoints.listUnitNotes, ({ cursor }) =>
    cursor
      ? buildPage([{ ...NOTE, id: 'note-0', text: 'Moved in' }])
      : buildPage([NOTE], { nextCursor: 'next' }),
  );
  for (const endpoint of [endpoints.createUnitNote, endpoints.updateUnitNote, endpoints.deleteUnitNote]) {
    server.setResponse(endpoint, NOTE);
  }
  await launchApp(device, 'Unit', { unitId: UNIT_ID });
  return device;
}

test('shows a note with its date and author', async () => {
  await openUnit();

  expect(await screen.findByRole('button', { name: /Has a dog/ })).toHaveTextContent(
    /Mar 2, 2027 · Grace Kim/,
  );
});

test('loads older notes on request', async () => {
  await openUnit();

  await pressButton('Show older notes');

  expect(await screen.findByText('Moved in')).toBeVisible();
});

test.each([
  ['Add a note', 'createUnitNote', { unitId: UNIT_ID }],
  [/Has a dog/, 'updateUnitNote', { noteId: NOTE.id, baseRevision: 0 }],
])('%s leads to %s', async (buttonName, endpointName, expectedFields) => {
  const { server } = await openUnit();
  await pressButton(buttonName);
  await fillField('Note', 'Has two dogs');

  await pressButtonAndFlush('Save note');

  expect(server.getRequests(endpoints[endpointName])).toMatchObject([
    { ...expectedFields, text: 'Has two dogs' },
  ]);
});

test('asks when someone else has edited the note', async () => {
  const { server } = await openUnit();
  server.setError(endpoints.updateUnitNote, 409, { code: EDIT_CONFLICT_CODE });
  server.setResponse(endpoints.getUnitNote, { ...NOTE, text: 'Has a cat', revision: 1 });
  await pressButton(/Has a dog/);
  await fillField('Note', 'Has two dogs');

  await pressButtonAndFlush('Save note');

  expect(screen.getByRole('radio', { name: /Has a cat/ })).toBeVisible();
});

test('deletes a note', async () => {
  const { server } = await openUnit();
  await pressButton(/Has a dog/);

  await pressButtonAndFlush('Delete note');

  expect(server.getRequests(endpoints.deleteUnitNote)).toMatchObject([{ noteId: NOTE.id }]);
});
