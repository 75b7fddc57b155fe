import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { createNotice, createViolation } from '../../../dev/violation-factories';
import { createCommunityWithResident } from '../../support';
import { getLetter, setDate } from './support';

function saveWording(board, text, { key = 'consequences', matterId } = {}) {
  return board.call(endpoints.updateLetterWording, {
    kind: 'violation_notice',
    matterId,
    passages: [{ key, text }],
  });
}

async function findSectionText(board, notice, expectedHeading = 'What may follow') {
  const { sections } = await getLetter(board, notice);
  return sections.find(({ heading }) => heading === expectedHeading)?.text;
}

describe("a kind's wording", () => {
  test('is in each later letter', async () => {
    const { board, unit } = await createCommunityWithResident();
    await saveWording(board, 'We may tow it.');

    const notice = await createNotice(unit);

    expect(await findSectionText(board, notice)).toBe('We may tow it.');
  });

  test('does not change an issued letter', async () => {
    const { board, unit } = await createCommunityWithResident();
    const notice = await createNotice(unit);

    await saveWording(board, 'We may tow it.');

    expect(await findSectionText(board, notice)).toMatch(/^This notice is not a fine/);
  });

  test('leaves out an emptied passage with its heading', async () => {
    const { board, unit } = await createCommunityWithResident();
    await saveWording(board, '');

    expect(await findSectionText(board, await createNotice(unit))).toBeUndefined();
  });

  test("follows the draft's own text under the same heading", async () => {
    const { board, unit } = await createCommunityWithResident();
    await saveWording(board, 'Or call us.', { key: 'rights' });

    const notice = await createNotice(unit);

    expect(await findSectionText(board, notice, 'How to respond')).toMatch(
      /a hearing that you have asked for\.\nOr call us\.$/,
    );
  });
});

describe("one letter's wording", () => {
  async function createEditedDraft() {
    const fixture = await createCommunityWithResident();
    const { board, unit } = fixture;
    const { id: violationId } = await createViolation(unit);
    await saveWording(board, 'Usual text.');
    await saveWording(board, 'Special text.', { matterId: violationId });
    return { ...fixture, violationId, issueNotice: () => board.call(endpoints.issueNotice, { violationId }) };
  }

  test('is in that letter', async () => {
    const { board, issueNotice } = await createEditedDraft();

    expect(await findSectionText(board, await issueNotice())).toBe('Special text.');
  });

  test('is not in a letter about another matter', async () => {
    const { board, unit } = await createEditedDraft();

    expect(await findSectionText(board, await createNotice(unit))).toBe('Usual text.');
  });

  test('is not in a further letter on a later day', async () => {
    const { server, board, issueNotice } = await createEditedDraft();
    await issueNotice();
    setDate(server, '2027-03-11');

    expect(await findSectionText(board, await issueNotice())).toBe('Usual text.');
  });

  test('outdates the preview that someone else has read', async () => {
    const { board, violationId } = await createEditedDraft();
    const { previewHash } = await board.call(endpoints.getNoticePreview, { violationId });
    await saveWording(board, 'Other text.', { matterId: violationId });

    const { body } = await board.send(endpoints.issueNotice, { violationId, previewHash });

    expect(body.code).toBe('preview_outdated');
  });
});
