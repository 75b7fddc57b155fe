import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { drainQueues } from '../../../dev/context';
import { createCommunityWithOwner, listNumbersToMail, setDate } from '../../platform/letters/support';
import { createCharge, recordCheck, runJob } from '../../support';
import { extractPdfText } from '../../support/pdf';
import { getReminderEmails } from './support';

/** The owner owes $200.00 of dues from March 1, which earn a late fee on March 17. */
async function createOverdueOwner(ownerFields) {
  const fixture = await createCommunityWithOwner(ownerFields, { now: '2027-03-01T17:00:00Z' });
  await createCharge(fixture.unit);
  return fixture;
}

async function remindOwner(ownerFields) {
  const fixture = await createOverdueOwner(ownerFields);
  setDate(fixture.server, '2027-03-20');
  await fixture.board.call(endpoints.remindAllUnits);
  await drainQueues(fixture.server.context);
  return fixture;
}

describe("the board's reminder", () => {
  test('to an owner without e-mail is a letter with the amount', async () => {
    const { board } = await remindOwner();

    const { bytes } = await board.send(endpoints.downloadLettersToMail);

    expect(await extractPdfText(bytes)).toMatch(/Doris Vance.*Payment reminder.*\$200\.00/);
  });

  test('to an owner without e-mail shows as waiting to be mailed, and not as sending', async () => {
    const { board } = await remindOwner();

    expect((await board.call(endpoints.listReminderAccounts)).items).toMatchObject([
      { status: 'reminded_today', needsMailing: true, deliveryStatus: null },
    ]);
  });

  test.each([
    ['paper', [1]],
    ['electronic', []],
  ])(
    'to an owner with the preference %s is one e-mail and the letters %j',
    async (deliveryPreference, expectedNumbers) => {
      const { server, board } = await remindOwner({ email: 'doris@example.com', deliveryPreference });

      expect(await getReminderEmails(server)).toHaveLength(1);
      expect(await listNumbersToMail(board)).toEqual(expectedNumbers);
    },
  );

  test.each([
    [20000, []],
    [5000, [1]],
  ])('after a payment of %i cents leaves the letters %j in To mail', async (amountCents, expectedNumbers) => {
    const { server, board, unit } = await remindOwner();
    await recordCheck(unit, { amountCents, receivedOn: '2027-03-10' });

    await runJob(server, 'reminders');

    expect(await listNumbersToMail(board)).toEqual(expectedNumbers);
  });
});

describe('the reminder before a late fee', () => {
  async function runReminderJob(ownerFields) {
    const fixture = await createOverdueOwner(ownerFields);
    await runJob(fixture.server, 'reminders', '2027-03-12T17:00:00Z');
    await drainQueues(fixture.server.context);
    return fixture;
  }

  test('must be mailed by the last day without a fee', async () => {
    const { board } = await runReminderJob();

    expect((await board.call(endpoints.listLettersToMail)).letters).toMatchObject([
      { kind: 'reminder', mailBy: '2027-03-16' },
    ]);
  });

  test('leaves To mail after that day', async () => {
    const { server, board } = await runReminderJob();

    await runJob(server, 'reminders', '2027-03-17T17:00:00Z');

    expect(await listNumbersToMail(board)).toEqual([]);
  });

  test('shows as sent once its e-mail is accepted', async () => {
    const { server, board } = await runReminderJob({ email: 'doris@example.com' });

    setDate(server, '2027-03-20');

    expect((await board.call(endpoints.listReminderAccounts)).items).toMatchObject([
      { deliveryStatus: 'sent' },
    ]);
  });
});
