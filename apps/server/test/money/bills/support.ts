import { endpoints } from '@hoa/contract';
import { drainQueues } from '../../../dev/context';
import { createResident, getSentEmails, runJob } from '../../support';
import { createUnitFixture, getNoonInstant, listCharges } from '../ledger/support';

export const BILL_DATE = '2027-03-22';

export async function runBillJob(server, date = BILL_DATE) {
  await runJob(server, 'bills', getNoonInstant(date));
  await drainQueues(server.context);
}

/** On March 10, Dana Reyes owns Unit 4B, is on the app and owes nothing. Dues are $200.00 on the 1st. */
export async function createOwnedUnit(communityFields) {
  const fixture = await createUnitFixture(communityFields);
  return { ...fixture, resident: await createResident(fixture.unit, { email: 'dana@example.com' }) };
}

/** Like `createOwnedUnit`, once April's bill has gone out on March 22. */
export async function createBilledUnit() {
  const fixture = await createOwnedUnit();
  await runBillJob(fixture.server);
  return fixture;
}

/** Returns the bills, and the e-mails that the dues job sends without one. */
export async function listDuesEmails(server) {
  return (await getSentEmails(server)).filter(({ subject }) => subject.includes(' dues for '));
}

export async function listDuesAmounts(unit) {
  return (await listCharges(unit, 'dues'))
    .filter(({ status }) => status !== 'void')
    .map(({ title, amountCents }) => [title, amountCents]);
}

export async function listBillsToMail(board) {
  const { items } = await board.call(endpoints.listLetters, { needsMailing: true });
  return items.filter(({ kind }) => kind === 'bill');
}
