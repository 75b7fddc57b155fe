import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { createNotice } from '../../../dev/violation-factories';
import { createCommunityWithOwner, mailLetters, setDate } from '../../platform/letters/support';
import { createCommunityWithResident } from '../../support';

test('a violation has reached its owner once a second notice is mailed to an address that was missing', async () => {
  const { board, unit } = await createCommunityWithOwner({ mailingAddress: null });
  const { violationId } = await createNotice(unit);
  await board.call(endpoints.addMailingAddress, { unitId: unit.id, mailingAddress: 'PO Box 9' });

  await mailLetters(board, [await board.call(endpoints.issueNotice, { violationId })]);

  expect(await board.call(endpoints.getViolation, { violationId })).toMatchObject({
    needsMailing: false,
    notices: [{ deliveredOn: '2027-03-10' }, { isReplaced: true, needsMailing: false }],
  });
});

describe('a paper notice of February 1 with the cure date February 16', () => {
  async function createLateNotice() {
    const fixture = await createCommunityWithOwner({}, { now: '2027-02-01T17:00:00Z' });
    const { server, board, unit } = fixture;
    const notice = await createNotice(unit, { cureBy: '2027-02-16' });
    const { violationId } = notice;
    setDate(server, '2027-02-17');
    return {
      ...fixture,
      violationId,
      mailNotice: () => mailLetters(board, [notice], { mailedOn: '2027-02-17' }),
      escalateViolation: () => board.send(endpoints.setViolationStatus, { violationId, status: 'escalated' }),
      getViolation: () => board.call(endpoints.getViolation, { violationId }),
    };
  }

  test('cannot be escalated before it is mailed', async () => {
    const { escalateViolation } = await createLateNotice();

    expect((await escalateViolation()).body.code).toBe('notice_not_delivered');
  });

  test.each([
    ['2027-02-17', 409],
    ['2027-03-04', 409],
    ['2027-03-05', 200],
  ])(
    'that is mailed on February 17 answers an escalation on %s with %i',
    async (date, expectedStatusCode) => {
      const { server, mailNotice, escalateViolation } = await createLateNotice();
      await mailNotice();
      setDate(server, date);

      expect((await escalateViolation()).statusCode).toBe(expectedStatusCode);
    },
  );

  test('that is mailed on February 17 no longer awaits action', async () => {
    const { board, mailNotice } = await createLateNotice();

    await mailNotice();

    expect(await board.call(endpoints.listViolations)).toMatchObject({
      items: [{ cureBy: '2027-03-04' }],
      counts: { awaitingAction: 0 },
    });
  });

  test('follows a corrected mailing date, also after the violation was edited', async () => {
    const { board, violationId, mailNotice, getViolation } = await createLateNotice();
    const { id: mailingId } = await mailNotice();
    await board.call(endpoints.updateViolation, {
      ...(await getViolation()),
      violationId,
      description: 'Three bins.',
    });

    await board.call(endpoints.updateMailing, { mailingId, mailedOn: '2027-02-03', method: 'first_class' });

    expect((await getViolation()).cureBy).toBe('2027-02-18');
  });
});

test("after an extension, the owner's Home has only the new deadline", async () => {
  const { board, resident, unit } = await createCommunityWithResident();
  const { violationId } = await createNotice(unit, { cureBy: '2027-03-20' });
  const violation = await board.call(endpoints.getViolation, { violationId });
  await board.call(endpoints.updateViolation, { ...violation, violationId, cureBy: '2027-04-20' });

  await board.call(endpoints.issueNotice, { violationId });

  expect(await resident.call(endpoints.getResidentDashboard)).toMatchObject({
    unreadLetters: [{ deadline: { date: '2027-04-20' } }],
    unreadNotices: [{ cureBy: '2027-04-20' }],
  });
});

describe('a fine after an e-mailed notice that nobody opened', () => {
  async function createUnopenedNotice() {
    const { server, board, unit } = await createCommunityWithResident();
    const notice = await createNotice(unit, { cureBy: '2027-03-20' });
    const { violationId } = notice;
    setDate(server, '2027-04-10');
    await board.call(endpoints.setViolationStatus, { violationId, status: 'escalated' });
    return {
      board,
      notice,
      addFine: () => board.send(endpoints.addViolationFine, { violationId, amountCents: 5000 }),
    };
  }

  test('is refused', async () => {
    const { addFine } = await createUnopenedNotice();

    expect((await addFine()).body.code).toBe('notice_not_delivered');
  });

  test('is accepted once the notice is handed over', async () => {
    const { board, notice, addFine } = await createUnopenedNotice();
    await mailLetters(board, [notice], { method: 'hand_delivery' });

    expect((await addFine()).statusCode).toBe(200);
  });
});
