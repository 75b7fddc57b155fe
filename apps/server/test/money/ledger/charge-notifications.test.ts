import { expect, test } from 'vitest';
import { createCharge, createCommunityWithResident, getSentEmails, recordCheck } from '../../support';

test('the e-mail for dues that credit covers in part gives the remainder', async () => {
  const { server, unit } = await createCommunityWithResident({ now: '2027-03-10T17:00:00Z' });
  await recordCheck(unit, { amountCents: 5000, receivedOn: '2027-03-10' });

  await createCharge(unit, { type: 'dues', amountCents: 20000, dueDate: '2027-04-01' });

  const email = (await getSentEmails(server)).find(({ subject }) => subject.startsWith('April dues'));
  expect(email.text).toContain('which leaves $150.00');
});
