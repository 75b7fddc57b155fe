import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { createViolation } from '../../../dev/violation-factories';
import { listAuditEvents } from '../../platform/audit-log/support';
import { createCommunityWithResident } from '../../support';

test('pages saved rules in alphabetical order', async () => {
  const { board } = await createCommunityWithResident();
  for (const category of ['Trash', 'lawn', 'Fence']) {
    await board.call(endpoints.createSavedRule, { category });
  }
  const { nextCursor } = await board.call(endpoints.listSavedRules, { limit: 1 });

  const { items } = await board.call(endpoints.listSavedRules, { cursor: nextCursor });

  expect(items.map((rule) => rule.category)).toEqual(['lawn', 'Trash']);
});

test.each([
  ['createSavedRule', "OWNER'S PETS"],
  ['createSavedRule', 'Owner’s pets'],
  ['updateSavedRule', 'Owner’s pets'],
])("%s refuses the category %s beside Owner's pets", async (endpointName, category) => {
  const { board } = await createCommunityWithResident();
  await board.call(endpoints.createSavedRule, { category: "Owner's pets" });
  const { id: ruleId } = await board.call(endpoints.createSavedRule, { category: 'Trash' });

  const { body } = await board.send(endpoints[endpointName], { ruleId, category });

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

test.each([
  [null, 'rule_changed', '§ 2'],
  [0, 'rule_changed', '§ 2'],
  [1, undefined, '§ 3'],
])(
  'saving a rule of revision 1 with baseRuleRevision=%s answers %s and leaves %s',
  async (baseRuleRevision, expectedCode, expectedBylawRef) => {
    const { board, unit } = await createCommunityWithResident();
    const { id: ruleId } = await board.call(endpoints.createSavedRule, {
      category: 'Trash',
      bylawRef: '§ 1',
    });
    await board.call(endpoints.updateSavedRule, { ruleId, category: 'Trash', bylawRef: '§ 2' });
    const violation = { unitId: unit.id, category: 'Trash', bylawRef: '§ 3', shouldSaveRule: true };

    const { body } = await board.send(endpoints.createViolation, { ...violation, baseRuleRevision });

    expect(body.code).toBe(expectedCode);
    expect((await board.call(endpoints.getSavedRule, { ruleId })).bylawRef).toBe(expectedBylawRef);
  },
);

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
