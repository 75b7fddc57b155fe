import { randomUUID } from 'node:crypto';
import { createCommunity, createUnit } from '../../apps/server/dev/factories';
import { createLetter } from '../../apps/server/dev/letter-factories';
import { addRosterOwner } from '../../apps/server/test/support/units';

/** A letter with every part that a violation notice lacks. */
export const ITEMIZED_LETTER = {
  title: 'Past-due letter',
  subject: 'Your account is past due',
  details: [{ label: 'Past due', value: '$425.00' }],
  deadline: { label: 'Pay by', date: '2027-04-09' },
  sections: [
    {
      heading: 'What you owe',
      text: 'These charges are still open.',
      table: {
        columns: [{ label: 'Due' }, { label: 'Charge' }, { label: 'Amount', align: 'right' }],
        rows: [
          ['Jan 1', 'January dues', '$200.00'],
          ['Jan 17', 'Late fee', '$25.00'],
          ['Feb 1', 'February dues', '$200.00'],
        ],
        totalRow: ['Total', '', '$425.00'],
      },
    },
  ],
  forms: [{ name: 'Payment plan request', blocks: [{ type: 'title', text: 'Payment plan request' }] }],
};

async function createPaperUnit(community, label, name) {
  const unit = await createUnit(community, { label });
  await addRosterOwner(unit, { name, mailingAddress: `40 Maple Court, Unit ${label}\nColumbus, OH 43215` });
  return unit;
}

/** To mail has a certified letter, an announcement to three homes, and one to a home without an address. */
export async function createCommunityWithMail(server) {
  const community = await createCommunity(server);
  const certifiedFields = { ...ITEMIZED_LETTER, paperRule: 'certified', mailBy: '2027-03-12' };
  await createLetter(await createPaperUnit(community, '12C', 'Priya Nair'), certifiedFields);
  const matterId = randomUUID();
  for (const [label, name] of Object.entries({
    '1C': 'Harriet Lowell',
    '2C': 'Ruth Abrams',
    '9D': 'Walter Boyd',
  })) {
    await createLetter(await createPaperUnit(community, label, name), { matterId });
  }
  await createLetter(await createUnit(community, { label: '8A' }), { matterId });
  return community;
}
