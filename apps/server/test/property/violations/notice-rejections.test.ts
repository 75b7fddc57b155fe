import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { drainQueues } from '../../../dev/context';
import { createNotice } from '../../../dev/violation-factories';
import { EmailRejectedError } from '../../../src/interfaces/mailer';
import { addRosterOwner, createCommunityWithUnit, createResident } from '../../support';

const mailer = {
  sendEmail: ({ to }) =>
    to.endsWith('.invalid') ? Promise.reject(new EmailRejectedError()) : Promise.resolve(),
};

async function createUnitWithOwners(emails) {
  const { unit } = await createCommunityWithUnit({ mailer });
  for (const email of emails) {
    await addRosterOwner(unit, { email });
  }
  return unit;
}

async function deliverNotice({ community }, noticeId) {
  await drainQueues(community.server.context);
  return community.board.call(endpoints.getNotice, { noticeId });
}

test.each([
  [['ana@example.invalid', 'tom@example.invalid'], true],
  [['ana@example.invalid', 'tom@example.com'], false],
])('after e-mails to %j, needsMailing is %s', async (emails, needsMailing) => {
  const unit = await createUnitWithOwners(emails);
  const { id: noticeId } = await createNotice(unit);

  expect(await deliverNotice(unit, noticeId)).toMatchObject({ needsMailing });
});

test('needs no mailing when the owner of the rejected address is on the app', async () => {
  const unit = await createUnitWithOwners([]);
  await createResident(unit, { email: 'ana@example.invalid' });
  const { id: noticeId } = await createNotice(unit);

  expect(await deliverNotice(unit, noticeId)).toMatchObject({ needsMailing: false });
});

test.each([
  ['recordNoticeMailing', { mailedOn: '2027-03-10', method: 'certified' }],
  ['setViolationStatus', { status: 'closed' }],
])('needs no mailing when %s with %j precedes the rejection', async (endpointName, fields) => {
  const unit = await createUnitWithOwners(['ana@example.invalid']);
  const { id: noticeId, violationId } = await createNotice(unit);
  await unit.community.board.call(endpoints[endpointName], { noticeId, violationId, ...fields });

  expect(await deliverNotice(unit, noticeId)).toMatchObject({ needsMailing: false });
});
