import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { createLetter } from '../../../dev/letter-factories';
import { createNotice } from '../../../dev/violation-factories';
import { addRosterOwner, createCommunityWithResident, getSentEmails } from '../../support';
import { createCommunityWithOwner, getLetter, mailLetters, setDate } from './support';

const EMAIL = 'doris@example.com';

test.each([
  ['when_needed', { email: EMAIL }, null],
  ['when_needed', {}, 'unreachable'],
  ['when_needed', { email: EMAIL, deliveryPreference: 'paper' }, 'preferred'],
  ['always', { email: EMAIL }, 'required'],
  ['certified', { email: EMAIL }, 'required'],
  ['on_request', { deliveryPreference: 'paper' }, null],
])(
  'under the rule %s, an owner with %j gets paper for the reason %s',
  async (paperRule, ownerFields, paperReason) => {
    const { unit } = await createCommunityWithOwner(ownerFields);

    const letter = await createLetter(unit, { paperRule });

    expect(letter).toMatchObject({ paperReason, needsMailing: paperReason !== null });
  },
);

test('an owner who prefers paper still gets the e-mail', async () => {
  const { server, unit } = await createCommunityWithOwner({ email: EMAIL, deliveryPreference: 'paper' });

  await createNotice(unit);

  expect(await getSentEmails(server)).toMatchObject([{ to: EMAIL }]);
});

test('a routine letter goes on paper to an owner who has turned its e-mail off', async () => {
  const { resident, unit } = await createCommunityWithResident();
  await resident.call(endpoints.setNotificationPreference, {
    kind: 'announcement',
    channel: 'email',
    isEnabled: false,
  });

  expect((await createLetter(unit)).paperReason).toBe('unreachable');
});

test('paper goes to the co-owner who asked for it', async () => {
  const { unit } = await createCommunityWithOwner({ email: EMAIL });
  await addRosterOwner(unit, { mailingAddress: 'PO Box 9', deliveryPreference: 'paper' });

  expect((await createLetter(unit)).mailingAddress).toBe('PO Box 9');
});

describe('deliveredOn', () => {
  test('is null while a letter that needs paper is not mailed', async () => {
    const { unit } = await createCommunityWithOwner();

    expect((await createLetter(unit)).deliveredOn).toBeNull();
  });

  test.each([
    [{}, '2027-03-12'],
    [{ email: EMAIL }, '2027-03-10'],
  ])(
    'for an owner with %j, is %s after an issue on March 10 and a mailing on March 12',
    async (ownerFields, expectedDate) => {
      const { server, board, unit } = await createCommunityWithOwner(ownerFields);
      const letter = await createLetter(unit);
      setDate(server, '2027-03-13');

      await mailLetters(board, [letter], { mailedOn: '2027-03-12' });

      expect((await getLetter(board, letter)).deliveredOn).toBe(expectedDate);
    },
  );

  test('waits for required mail although the owner has opened the letter', async () => {
    const { resident, unit } = await createCommunityWithResident();
    const letter = await createLetter(unit, { paperRule: 'always' });

    await resident.call(endpoints.markLetterRead, { letterId: letter.id });

    expect(await getLetter(resident, letter)).toMatchObject({ deliveredOn: null, needsMailing: true });
  });

  test.each([
    ['first_class', null],
    ['certified', '2027-03-10'],
    ['hand_delivery', '2027-03-10'],
  ])('of a letter that must be certified, after a mailing by %s, is %s', async (method, expectedDate) => {
    const { board, unit } = await createCommunityWithOwner();
    const letter = await createLetter(unit, { paperRule: 'certified' });

    await mailLetters(board, [letter], { method });

    expect((await getLetter(board, letter)).deliveredOn).toBe(expectedDate);
  });
});

describe('an e-mailed letter of March 10', () => {
  test.each([
    ['2027-03-16', { needsMailing: false, paperReason: null }],
    ['2027-03-17', { needsMailing: true, paperReason: 'unopened', deliveredOn: '2027-03-10' }],
  ])('that is formal and unopened on %s has %j', async (date, expectedFields) => {
    const { server, board, unit } = await createCommunityWithResident();
    const notice = await createNotice(unit);

    setDate(server, date);

    expect(await getLetter(board, notice)).toMatchObject(expectedFields);
  });

  test('leaves To mail when the owner opens it late', async () => {
    const { server, resident, unit } = await createCommunityWithResident();
    const notice = await createNotice(unit);
    setDate(server, '2027-03-20');

    await resident.call(endpoints.markLetterRead, { letterId: notice.id });

    expect((await getLetter(resident, notice)).needsMailing).toBe(false);
  });

  test('needs no paper once its violation is fixed', async () => {
    const { server, board, unit } = await createCommunityWithResident();
    const notice = await createNotice(unit);
    await board.call(endpoints.setViolationStatus, { violationId: notice.violationId, status: 'cured' });

    setDate(server, '2027-03-20');

    expect((await getLetter(board, notice)).needsMailing).toBe(false);
  });

  test('that is routine needs no paper, however long it is unopened', async () => {
    const { server, board, unit } = await createCommunityWithResident();
    const letter = await createLetter(unit);

    setDate(server, '2027-05-10');

    expect((await getLetter(board, letter)).needsMailing).toBe(false);
  });

  test('says when the mail service accepted it', async () => {
    const { server, board, unit } = await createCommunityWithResident();
    const { matterId } = await createLetter(unit);
    await getSentEmails(server);

    const { items } = await board.call(endpoints.listLetters, { matterId });

    expect(items).toMatchObject([{ unitId: unit.id, emailedAt: '2027-03-10T17:00:00.000Z' }]);
  });
});

describe('a delivery preference', () => {
  test('keeps the owner who set it, and when', async () => {
    const { board, resident, unit } = await createCommunityWithResident();

    await resident.call(endpoints.setDeliveryPreference, { unitId: unit.id, deliveryPreference: 'paper' });

    expect((await board.call(endpoints.getDeliveryPreferences, { unitId: unit.id })).owners).toMatchObject([
      { deliveryPreference: 'paper', setByName: 'Dana Reyes', setAt: '2027-03-10T17:00:00.000Z' },
    ]);
  });

  test.each([
    ['electronic', 'Grace Kim'],
    ['paper', 'Dana Reyes'],
  ])(
    "that the board saves as %s after the owner chose paper is %s's",
    async (deliveryPreference, setByName) => {
      const { board, resident, unit } = await createCommunityWithResident();
      await resident.call(endpoints.setDeliveryPreference, { unitId: unit.id, deliveryPreference: 'paper' });

      await board.call(endpoints.updateResident, {
        residentId: resident.residentId,
        name: 'Dana Reyes',
        deliveryPreference,
      });

      const { owners } = await resident.call(endpoints.getDeliveryPreferences, { unitId: unit.id });
      expect(owners).toMatchObject([{ deliveryPreference, setByName }]);
    },
  );
});
