import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { getBalanceCents, getSentEmails, recordCheck, sellUnit } from '../../support';
import { runBillingJobs, setDate, voidLatestBulkCharge } from '../ledger/support';
import { listEmails } from '../payments/support';
import { cancelAssessment, createAssessedCondominium, getAssessment, listPostedCents } from './support';

async function listStatuses(fixture) {
  return (await getAssessment(fixture)).installments.map((installment) => installment.status);
}

describe('the dues job', () => {
  test.each([
    ['2027-05-01', 1],
    ['2027-05-02', 2],
    ['2027-09-01', 3],
  ])('has posted by %s %i installments', async (date, expectedCount) => {
    const { server, unit } = await createAssessedCondominium();

    await runBillingJobs(server, date);

    expect(await listPostedCents(unit)).toHaveLength(expectedCount);
  });

  test('tells the owner once when it runs twice at once', async () => {
    const { server } = await createAssessedCondominium();

    await Promise.all([runBillingJobs(server, '2027-05-02'), runBillingJobs(server, '2027-05-02')]);

    expect(await listEmails(server, 'New roof (2 of 3)')).toHaveLength(1);
  });

  test('keeps the amounts when a share has changed since', async () => {
    const { server, board, unit } = await createAssessedCondominium({ allocationMethod: 'share' });
    await board.call(endpoints.updateUnit, { unitId: unit.id, assessmentShare: '10' });

    await runBillingJobs(server, '2027-05-02');

    expect(await listPostedCents(unit)).toEqual([60000, 60000]);
  });

  test.each([
    [true, [150000]],
    [false, []],
  ])(
    'skips an archived unit, which shouldBillMissedDues=%s then bills %j',
    async (shouldBillMissedDues, expectedCents) => {
      const { server, board, otherUnit } = await createAssessedCondominium({ dueDates: ['2027-06-01'] });
      await board.call(endpoints.removeUnit, { unitId: otherUnit.id, reason: 'Entered twice' });
      await runBillingJobs(server, '2027-05-02');

      await board.call(endpoints.restoreUnit, { unitId: otherUnit.id, shouldBillMissedDues });

      expect(await listPostedCents(otherUnit)).toEqual(expectedCents);
    },
  );
});

test("the preview of a unit's removal totals its installments that are not posted yet", async () => {
  const { board, unit } = await createAssessedCondominium();

  const preview = await board.call(endpoints.previewUnitRemoval, { unitId: unit.id });

  expect(preview.skippedAssessmentCents).toBe(100000);
});

describe('a sale', () => {
  test('gives the buyer every installment that is due after closing', async () => {
    const { server, unit } = await createAssessedCondominium();

    await sellUnit(unit, '2027-03-10');

    await runBillingJobs(server, '2027-08-01');
    expect(await getBalanceCents(unit)).toBe(150000);
  });

  test('leaves the seller an installment that was due before closing and is posted late', async () => {
    const { server, unit } = await createAssessedCondominium();
    setDate(server, '2027-06-05');
    await sellUnit(unit, '2027-06-05');

    await runBillingJobs(server, '2027-08-01');

    expect(await getBalanceCents(unit)).toBe(50000);
  });

  test('lists the later installments in its preview', async () => {
    const { board, unit } = await createAssessedCondominium();

    const preview = await board.call(endpoints.previewSale, { unitId: unit.id, closingDate: '2027-03-10' });

    expect(preview.upcomingInstallments).toHaveLength(2);
  });

  test('sends the buyer a letter with what is still to come', async () => {
    const { server, unit } = await createAssessedCondominium();

    await sellUnit(unit, '2027-03-10', { buyer: { name: 'Ines Duarte', email: 'ines@example.com' } });

    const emails = await listEmails(server, 'Special assessment for');
    expect(emails.find(({ to }) => to === 'ines@example.com').text).toContain('Still to come: $1,000.00');
  });

  test('can be undone after that letter', async () => {
    const { server, board, unit } = await createAssessedCondominium();
    const { id: transferId } = await sellUnit(unit, '2027-03-10');
    await getSentEmails(server);

    await board.call(endpoints.undoSale, { transferId, reason: 'Wrong unit' });

    expect(await listPostedCents(unit)).toEqual([50000]);
  });
});

describe('canceling', () => {
  test.each([
    [false, [50000], ['posted', 'canceled', 'canceled']],
    [true, [], ['void', 'canceled', 'canceled']],
  ])(
    'with shouldVoidPosted=%s leaves the charges %j',
    async (shouldVoidPosted, expectedCents, expectedStatuses) => {
      const fixture = await createAssessedCondominium();

      await cancelAssessment(fixture, { shouldVoidPosted });

      await runBillingJobs(fixture.server, '2027-08-01');
      expect(await listPostedCents(fixture.unit)).toEqual(expectedCents);
      expect(await listStatuses(fixture)).toEqual(expectedStatuses);
    },
  );

  test('previews what is stopped, voided and already paid', async () => {
    const { board, unit, specialAssessmentId } = await createAssessedCondominium({
      dueDates: ['2027-03-10', '2027-06-01'],
    });
    await recordCheck(unit, { amountCents: 30000, receivedOn: '2027-03-10' });

    const preview = await board.call(endpoints.previewAssessmentCancellation, {
      specialAssessmentId,
      shouldVoidPosted: true,
    });

    expect(preview).toMatchObject({
      scheduledCents: 150000,
      voidedCents: 150000,
      paidCents: 30000,
      remainingCents: 0,
    });
  });

  test('leaves what an owner paid as credit', async () => {
    const fixture = await createAssessedCondominium({ dueDates: ['2027-03-01', '2027-03-10'] });
    await recordCheck(fixture.unit, { amountCents: 80000, receivedOn: '2027-03-10' });

    await cancelAssessment(fixture, { shouldVoidPosted: true });

    expect(await getBalanceCents(fixture.unit)).toBe(-80000);
  });

  test('sends the owner one letter with the reason', async () => {
    const fixture = await createAssessedCondominium();
    await getSentEmails(fixture.server);

    await cancelAssessment(fixture, { shouldVoidPosted: true });

    expect((await getSentEmails(fixture.server)).slice(1)).toMatchObject([
      {
        subject: 'Special assessment canceled for Unit 4B: New roof',
        text: expect.stringContaining('Insurance paid'),
      },
    ]);
  });

  test('is refused the second time', async () => {
    const fixture = await createAssessedCondominium();
    await cancelAssessment(fixture);

    expect((await cancelAssessment(fixture)).body.code).toBe('nothing_to_cancel');
  });

  test('can void the posted installments after the later ones were stopped', async () => {
    const fixture = await createAssessedCondominium();
    await cancelAssessment(fixture);

    await cancelAssessment(fixture, { shouldVoidPosted: true });

    expect(await getBalanceCents(fixture.unit)).toBe(0);
  });
});

test('voiding one installment for all units leaves the later ones scheduled', async () => {
  const fixture = await createAssessedCondominium();

  await voidLatestBulkCharge(fixture.community);

  expect(await listStatuses(fixture)).toEqual(['void', 'scheduled', 'scheduled']);
});
