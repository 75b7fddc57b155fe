import { endpoints, normalizeText } from '@hoa/contract';
import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createPdfFile } from '../../dev/sample-files';
import { createCharge, createCommunityWithUnit, createResident, createTestServer } from '../support';

const ALPHABET = [...'aZ09 ,.\t\n\u00A0\u200B\u0301ñÑéÅøØŁđİıßΣς‘’ʼ´`“”″«–—−ﬁ①Ａ語한ب😀'];

test("the database's normalize_text equals the contract's normalizeText", async () => {
  const { context } = await createTestServer();
  const texts = fc.sample(fc.string({ unit: fc.constantFrom(...ALPHABET, '1,250') }), {
    seed: 1,
    numRuns: 2000,
  });

  const { rows } = await sql`select normalize_text(unnest(${texts}::text[])) as text`.execute(
    context.database,
  );

  expect(rows.map((row) => row.text)).toEqual(texts.map(normalizeText));
});

test.each(['listUnits', 'listPeople', 'listRequests', 'listViolations', 'listDocuments', 'listAuditEvents'])(
  '%s finds a name typed without its accent and with another apostrophe',
  async (endpointName) => {
    const { board, unit } = await createCommunityWithUnit();
    const resident = await createResident(unit, { name: "Inés O'Dell" });
    await resident.call(endpoints.createRequest, { title: 'Leak', category: 'plumbing' });
    await board.call(endpoints.createViolation, { unitId: unit.id, category: 'Parking' });
    await board.call(endpoints.uploadDocument, {
      title: "Inés O'Dell",
      category: 'other',
      file: createPdfFile(),
    });

    const { items } = await board.call(endpoints[endpointName], { search: 'O’DELL ines' });

    expect(items).toHaveLength(1);
  },
);

test('Activity finds an amount typed without its comma', async () => {
  const { board, unit } = await createCommunityWithUnit();
  await createCharge(unit, { type: 'other', amountCents: 125000 });

  const { items } = await board.call(endpoints.listAuditEvents, { search: '1250' });

  expect(items).toMatchObject([{ summary: expect.stringContaining('$1,250.00') }]);
});
