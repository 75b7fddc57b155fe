import { endpoints } from '@hoa/contract';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createNotice, createViolation } from '../../../dev/violation-factories';
import {
  createCommunity,
  createCommunityWithResident,
  createResident,
  createTestServer,
  createUnit,
} from '../../support';
import { createPhotoFile } from '../../support/files';
import { downloadPdfText } from './support';

async function createOccupiedUnit(streetAddress) {
  const community = await createCommunity(await createTestServer());
  const unit = await createUnit(community, { streetAddress });
  await createResident(unit, { name: 'Dana Reyes' });
  return { board: community.board, unit };
}

test('prints every part of the letter', async () => {
  const { board, unit } = await createOccupiedUnit('40 Maple Court');
  const notice = await createNotice(unit, {
    description: 'Two bins were at the curb.',
    bylawRef: 'Bylaws § 7.3',
    ruleText: 'Bins go in by nightfall.',
    correctiveAction: 'Bring them in.',
    observedOn: '2027-03-08',
    cureBy: '2027-03-22',
  });

  const text = await downloadPdfText(board, notice);

  const expectedParts = [
    'Notice number 1 Date March 10, 2027 Home Unit 4B',
    'Dana Reyes 40 Maple Court',
    'On March 8, 2027',
    'Two bins were at the curb.',
    'Bylaws § 7.3 Bins go in by nightfall.',
    'Bring them in. Please correct this by March 22, 2027',
    'This notice is not a fine.',
    'request a hearing in the same way within 30 days, by April 9, 2027',
    'Active-duty service members may have additional rights',
    'Issued by Grace Kim for the board of Maple Court',
  ];
  expect(expectedParts.filter((part) => !text.includes(part))).toEqual([]);
});

test("addresses the letter to an owner's mailing address rather than the unit", async () => {
  const { board, unit } = await createOccupiedUnit('40 Maple Court');
  await board.call(endpoints.createResident, {
    unitId: unit.id,
    name: 'Marco Reyes',
    mailingAddress: 'PO Box 9',
  });

  const text = await downloadPdfText(board, await createNotice(unit));

  expect(text).toContain('Dana Reyes and Marco Reyes PO Box 9');
});

test('prints every letter of accented names and addresses', async () => {
  const { board, community } = await createCommunityWithResident();
  const unit = await createUnit(community, { label: '6C', streetAddress: '12 Cañada Way' });
  await board.call(endpoints.createResident, { unitId: unit.id, name: 'Trần Thị Hường' });
  await board.call(endpoints.createResident, { unitId: unit.id, name: 'Łucja Dvořák' });

  const text = await downloadPdfText(board, await createNotice(unit));

  expect(text).toContain('Trần Thị Hường and Łucja Dvořák 12 Cañada Way');
});

test.each(['Asia/Tokyo', 'Pacific/Honolulu'])(
  'prints a March 31 cure date on a server in %s',
  async (timeZone) => {
    vi.stubEnv('TZ', timeZone);
    onTestFinished(() => vi.unstubAllEnvs());
    const { board, unit } = await createCommunityWithResident();

    const text = await downloadPdfText(board, await createNotice(unit, { cureBy: '2027-03-31' }));

    expect(text).toContain('correct this by March 31, 2027');
  },
);

test('embeds all 10 photos', async () => {
  const { board, unit } = await createCommunityWithResident();
  const notice = await createNotice(unit, { photos: Array(10).fill(await createPhotoFile()) });

  const { bytes } = await board.download(notice.pdfUrl);

  expect(bytes.toString('latin1').match(/\/DCTDecode/g)).toHaveLength(10);
});

test('marks a preview as not issued', async () => {
  const { board, unit } = await createCommunityWithResident();
  const { id: violationId } = await createViolation(unit);

  const preview = await board.call(endpoints.getNoticePreview, { violationId });

  expect(await downloadPdfText(board, preview)).toContain('Notice number Not issued yet');
});

test('prints pasted bullets and symbols', async () => {
  const { board, unit } = await createCommunityWithResident();

  const notice = await createNotice(unit, { description: '\uF0B7 Bins ❌\n➢ Gate ✅' });

  expect(await downloadPdfText(board, notice)).toContain('• Bins ❌ ➢ Gate ✅');
});

test("the preview names the letters of an owner's name that the PDF cannot print", async () => {
  const { board, unit } = await createCommunityWithResident();
  await board.call(endpoints.createResident, { unitId: unit.id, name: 'ሰላም שרה' });
  const { id: violationId } = await createViolation(unit);

  const preview = await board.call(endpoints.getNoticePreview, { violationId });

  expect(preview.unprintableCharacters).toEqual(['ሰ', 'ላ', 'ም']);
});
