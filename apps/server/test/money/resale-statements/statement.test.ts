import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { setUpAccounting } from '../../../dev/accounting-factories';
import { createApplication, decideApplication, DENIAL } from '../../../dev/application-factories';
import { createNotice, createViolation } from '../../../dev/violation-factories';
import {
  createCharge,
  createCommunityWithResident,
  createDuesChange,
  createSpecialAssessment,
  getBalanceCents,
  recordCheck,
} from '../../support';
import { extractPdfText } from '../../support/pdf';

const CLOSING_DATE = '2027-04-20';

function createStatement({ board, unit }, fields) {
  return board.call(endpoints.createResaleStatement, {
    unitId: unit.id,
    closingDate: CLOSING_DATE,
    ...fields,
  });
}

function previewStatement({ board, unit }, fields) {
  return board.call(endpoints.previewResaleStatement, {
    unitId: unit.id,
    closingDate: CLOSING_DATE,
    ...fields,
  });
}

async function getPdfText(user, url) {
  return extractPdfText((await user.download(url)).bytes);
}

test('itemizes the payoff, and adds the transfer fee apart', async () => {
  const fixture = await createCommunityWithResident();
  await createCharge(fixture.unit, { type: 'other', amountCents: 4000 });

  const { pdfUrl } = await createStatement(fixture, { transferFeeCents: 15000 });

  expect(await getPdfText(fixture.board, pdfUrl)).toMatch(
    /Balance \$40\.00.*April dues \$200\.00.*Late fee for April dues \$25\.00.*Payoff amount \$265\.00.*To collect at closing: \$415\.00/,
  );
});

test('has its title, says what it is not, and ends with a signature line', async () => {
  const fixture = await createCommunityWithResident();

  const { pdfUrl } = await createStatement(fixture);

  expect(await getPdfText(fixture.board, pdfUrl)).toMatch(
    /Account statement for resale.*not a state's statutory.*Signature/,
  );
});

test('posts nothing to the ledger', async () => {
  const fixture = await createCommunityWithResident();

  await createStatement(fixture, { transferFeeCents: 15000 });

  expect(await getBalanceCents(fixture.unit)).toBe(0);
});

test('stays as it was issued after a payment', async () => {
  const fixture = await createCommunityWithResident();
  const { pdfUrl } = await createStatement(fixture);

  await recordCheck(fixture.unit, { amountCents: 20000, receivedOn: '2027-03-10' });

  expect(await getPdfText(fixture.board, pdfUrl)).toContain('Payoff amount $225.00');
});

test('reaches the seller as a letter with the same PDF', async () => {
  const fixture = await createCommunityWithResident();
  const { board, resident } = fixture;

  const { pdfUrl } = await createStatement(fixture);

  const { unreadLetters } = await resident.call(endpoints.getResidentDashboard);
  const { attachments } = await resident.call(endpoints.getLetter, { letterId: unreadLetters[0].id });
  expect(await getPdfText(resident, attachments[0].url)).toBe(await getPdfText(board, pdfUrl));
});

test.each(['2027-03-09', '2027-06-09'])('refuses the closing date %s', async (closingDate) => {
  const { board, unit } = await createCommunityWithResident();

  const { body } = await board.send(endpoints.createResaleStatement, { unitId: unit.id, closingDate });

  expect(body.fieldErrors).toEqual({ closingDate: 'Choose a date from today through June 8, 2027.' });
});

test('is refused when a payment came after its preview', async () => {
  const fixture = await createCommunityWithResident();
  const { previewHash } = await previewStatement(fixture);
  await recordCheck(fixture.unit, { amountCents: 20000, receivedOn: '2027-03-10' });

  await expect(createStatement(fixture, { previewHash })).rejects.toThrow('preview_outdated');
});

test('is replaced by a newer one, which keeps the transfer fee', async () => {
  const fixture = await createCommunityWithResident();
  await createStatement(fixture, { transferFeeCents: 15000 });

  await createStatement(fixture, { closingDate: '2027-05-03' });

  const { items } = await fixture.board.call(endpoints.listResaleStatements, { unitId: fixture.unit.id });
  expect(items).toMatchObject([{ isReplaced: false, transferFeeCents: 15000 }, { isReplaced: true }]);
});

test('lists the installments after closing, whether or not they are posted', async () => {
  const fixture = await createCommunityWithResident();
  await createSpecialAssessment(fixture.community, {
    totalCents: 100000,
    dueDates: ['2027-04-01', '2027-09-01'],
  });

  const { laterInstallments } = await previewStatement(fixture, { closingDate: '2027-03-20' });

  expect(laterInstallments).toMatchObject([
    { dueDate: '2027-04-01', amountCents: 50000 },
    { dueDate: '2027-09-01', amountCents: 50000 },
  ]);
});

test('gives the dues at closing and a later change', async () => {
  const fixture = await createCommunityWithResident();
  await createDuesChange(fixture.community, { duesCents: 22000, effectiveDate: '2027-06-01' });

  expect((await previewStatement(fixture)).dues).toEqual({
    duesCents: 20000,
    billingPeriodMonths: 1,
    nextDueDate: '2027-05-01',
    changes: [{ effectiveDate: '2027-06-01', duesCents: 22000 }],
  });
});

test('lists a violation with a notice, and no draft', async () => {
  const fixture = await createCommunityWithResident();
  await createNotice(fixture.unit, { category: 'Trash bins' });
  await createViolation(fixture.unit, { category: 'Tall grass' });

  expect((await previewStatement(fixture)).violations).toMatchObject([{ category: 'Trash bins' }]);
});

test('lists an approved change, and no denied one', async () => {
  const fixture = await createCommunityWithResident();
  const { board, resident, unit } = fixture;
  await decideApplication(board, await createApplication(resident, unit, { title: 'Deck' }), {
    text: 'In cedar.',
  });
  await decideApplication(board, await createApplication(resident, unit), DENIAL);

  expect((await previewStatement(fixture)).approvedChanges).toEqual([
    { title: 'Deck', approvedOn: '2027-03-10', conditions: 'In cedar.' },
  ]);
});

test('takes the reserve balance from the books', async () => {
  const fixture = await createCommunityWithResident();
  await setUpAccounting(fixture.community);

  expect((await previewStatement(fixture, { reserveBalanceCents: 100 })).reserveBalanceCents).toBe(5000000);
});

test('takes the reserve balance from the board when there are no books', async () => {
  const fixture = await createCommunityWithResident();

  expect((await previewStatement(fixture, { reserveBalanceCents: 100 })).reserveBalanceCents).toBe(100);
});
