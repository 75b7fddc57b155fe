import { endpoints } from '@hoa/contract';
import { addRosterOwner, createCommunityWithUnit, createUnit, setClock } from '../../support';

const ADDRESS = '8 Elm Street\nColumbus, OH 43215';

/** Unit 4B belongs to Doris Vance, who is not on the app and by default has only a mailing address. */
export async function createCommunityWithOwner(ownerFields, serverOptions) {
  const fixture = await createCommunityWithUnit(serverOptions);
  const owner = await addRosterOwner(fixture.unit, {
    name: 'Doris Vance',
    mailingAddress: ADDRESS,
    ...ownerFields,
  });
  return { ...fixture, owner };
}

export async function createPaperUnit(community, label) {
  const unit = await createUnit(community, { label });
  await addRosterOwner(unit, { name: `Owner of ${label}`, mailingAddress: ADDRESS });
  return unit;
}

/** Moves the clock to noon of `date` in the community. */
export function setDate(server, date) {
  setClock(server, `${date}T17:00:00Z`);
}

export function getLetter(user, { id }) {
  return user.call(endpoints.getLetter, { letterId: id });
}

export function mailLetters(board, letters, fields) {
  const letterIds = letters.map(({ id }) => id);
  return board.call(endpoints.createMailing, {
    letterIds,
    mailedOn: '2027-03-10',
    method: 'first_class',
    ...fields,
  });
}

export async function listNumbersToMail(board) {
  const { letters } = await board.call(endpoints.listLettersToMail);
  return letters.map(({ number }) => number);
}
