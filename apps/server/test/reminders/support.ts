import { createNotifiedResident } from '../notifications/support';
import { createCharge, getSentEmails } from '../support';

export async function createOverdueResident() {
  const fixture = await createNotifiedResident({ now: '2027-03-10T17:00:00Z' });
  await createCharge(fixture.unit, { type: 'dues', amountCents: 20000, dueDate: '2027-03-01' });
  return fixture;
}

export async function getReminderEmails(server) {
  return (await getSentEmails(server)).filter((email) =>
    email.text.includes('Unsubscribe from payment reminders'),
  );
}
