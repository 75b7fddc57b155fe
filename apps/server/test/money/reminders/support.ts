import { createNotifiedResident } from '../../platform/notifications/support';
import { createCharge, getSentEmails } from '../../support';

/** On March 10, Dana owes $200 of dues, by default those of March, which are in their grace period. */
export async function createOwingResident(dueDate = '2027-03-01') {
  const fixture = await createNotifiedResident({ now: '2027-03-10T17:00:00Z' });
  await createCharge(fixture.unit, { type: 'dues', amountCents: 20000, dueDate });
  return fixture;
}

export function createOverdueResident() {
  return createOwingResident('2027-02-20');
}

export async function getReminderEmails(server) {
  return (await getSentEmails(server)).filter((email) =>
    email.text.includes('Unsubscribe from payment reminders'),
  );
}
