import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { createViolation } from '../../dev/violation-factories';
import { listAuditEvents } from '../audit-log/support';
import { createCommunityWithResident } from '../support';

test('pages saved rules in alphabetical order', async () => {
  const { board } = await createCommunityWithResident();
  for (const category of ['Trash', 'lawn', 'Fence']) {
    await board.call(endpoints.createSavedRule, { category });
  }
  const { nextCursor } = await board.call(endpoints.listSavedRules, { limit: 1 });

  const { items } = await board.call(endpoints.listSavedRules, { cursor: nextCursor });

  expect(items.map((rule) => rule.category)).toEqual(['lawn', 'Trash']);
});

test('refuses a second rule with the same category in another case', async () => {
  const { board } = await createCommunityWithResident();
  await board.call(endpoints.createSavedRule, { category: 'Trash' });

  const { body } = await board.send(endpoints.createSavedRule, { category: 'TRASH' });

  expect(body.fieldErrors).toEqual({ category: 'A saved rule already has this category.' });
});

test('replaces the saved rule of a category with the one typed into a violation', async () => {
  const { board, unit } = await createCommunityWithResident();
  await board.call(endpoints.createSavedRule, { category: 'trash', bylawRef: '§ 1' });

  await createViolation(unit, { category: 'Trash', bylawRef: '§ 2', shouldSaveRule: true });

  expect((await board.call(endpoints.listSavedRules)).items).toMatchObject([
    { category: 'Trash', bylawRef: '§ 2' },
  ]);
});

test('updates a rule', async () => {
  const { board } = await createCommunityWithResident();
  const { id: ruleId } = await board.call(endpoints.createSavedRule, { category: 'Trash' });

  await board.call(endpoints.updateSavedRule, { ruleId, category: 'Bins' });

  expect((await board.call(endpoints.listSavedRules)).items).toMatchObject([
    { id: ruleId, category: 'Bins' },
  ]);
});

test('deletes a rule', async () => {
  const { board } = await createCommunityWithResident();
  const { id: ruleId } = await board.call(endpoints.createSavedRule, { category: 'Trash' });

  await board.call(endpoints.deleteSavedRule, { ruleId });

  expect((await board.call(endpoints.listSavedRules)).items).toEqual([]);
});

test.each([
  ['createSavedRule', 'Added the rule “Parking”'],
  ['updateSavedRule', 'Changed the rule “Parking”'],
  ['deleteSavedRule', 'Deleted the rule “Trash bins”'],
  ['createViolation', 'Saved the rule “Parking”'],
])('%s records the audit event: %s', async (endpointName, summary) => {
  const { community, board, unit } = await createCommunityWithResident();
  const { id: ruleId } = await board.call(endpoints.createSavedRule, { category: 'Trash bins' });

  await board.call(endpoints[endpointName], {
    ruleId,
    unitId: unit.id,
    category: 'Parking',
    shouldSaveRule: true,
  });

  expect(await listAuditEvents(community)).toContainEqual(expect.objectContaining({ summary }));
});
