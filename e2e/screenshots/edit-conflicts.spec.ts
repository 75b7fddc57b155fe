import { endpoints } from '@hoa/contract';
import { createViolation } from '../../apps/server/dev/violation-factories';
import {
  chooseOption,
  createResident,
  createUnit,
  fillFields,
  getText,
  openFromTab,
  tapButton,
  test,
} from '../support';
import { LONG_TEXT } from '../support/ledger';
import {
  captureExtremeContent,
  captureScreen,
  captureWithText,
  createExtremeCommunity,
  LONG_COMMUNITY_NAME,
} from '../support/screenshots';
import { createHousehold } from '../support/violations';

const CONFLICT_TITLE = 'Someone else changed this too';

test('a conflict in ViolationEditor', async ({ openApp, server }) => {
  const { board, unit } = await createHousehold(server);
  await createResident(await createUnit(unit.community, { label: '5A' }), { name: 'Luis Peña' });
  const otherUnit = await createUnit(unit.community, { label: '6C' });
  await createResident(otherUnit, { name: 'Ines Duarte' });
  const violation = await createViolation(unit);
  const page = await openApp(board);
  await openFromTab(page, 'Violations', /Trash bins/, 'Edit', /^Unit, Unit 4B/, /Luis Peña/);
  await fillFields(page, { Category: 'Recycling bins' });
  const changes = { unitId: otherUnit.id, category: 'Bins at the curb' };
  await board.call(endpoints.updateViolation, { ...violation, ...changes, violationId: violation.id });

  await tapButton(page, 'Save changes');
  await captureWithText(page, 'Unit 6C · Ines Duarte', 'ViolationEditor', 'conflict');
  await chooseOption(page, /^Unit 5A · Luis Peña/);
  await chooseOption(page, /^Bins at the curb/);
  await captureScreen(page, 'ViolationEditor', 'conflict-resolved');
});

test('a conflict in BillingSettings', async ({ openApp, server }) => {
  const { board } = await createHousehold(server);
  const page = await openApp(board);
  await openFromTab(page, 'Money', 'Manage dues', 'Due dates and late fees');
  await fillFields(page, { 'Late fee': '30' });
  await tapButton(page, 'Review changes');
  const settings = await board.call(endpoints.getBillingSettings);
  await board.call(endpoints.updateBillingSettings, { ...settings, lateFeeCents: 4000 });

  await tapButton(page, 'Save changes');
  await captureWithText(page, CONFLICT_TITLE, 'BillingSettings', 'conflict');
});

test('a conflict with extreme content', async ({ openApp, server }) => {
  const { board } = (await createExtremeCommunity(server)).community;
  const page = await openApp(board);
  await openFromTab(page, 'More', /^Community/, 'Edit');
  await fillFields(page, {
    'Community name': 'Willow Creek',
    'How to pay by check': 'Mail it to the treasurer.',
  });
  const community = await board.call(endpoints.getCommunity);
  const changes = { name: `${LONG_COMMUNITY_NAME}.`, checkInstructions: LONG_TEXT };
  await board.call(endpoints.updateCommunity, { ...community, ...changes });

  await tapButton(page, 'Save changes');
  await getText(page, CONFLICT_TITLE).waitFor();
  await captureExtremeContent(page, 'CommunityEditor', 'conflict');
});
