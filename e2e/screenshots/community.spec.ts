import { endpoints } from '@hoa/contract';
import { createCommunity, fillFields, getText, openFromTab, tapButton } from '../support';
import {
  captureExtremeContent,
  captureQueryStates,
  captureSubmitStates,
  captureWithText,
  LONG_ADDRESS,
  LONG_COMMUNITY_NAME,
  LONG_NAME,
  test,
} from '../support/screenshots';

function openCommunity(page) {
  return openFromTab(page, 'More', /^Community/);
}

test('Community', ({ openApp, demo }) =>
  captureQueryStates({
    openApp,
    account: demo.board,
    routeName: 'Community',
    endpoint: endpoints.getCommunity,
    navigate: openCommunity,
    expectedText: 'On for cards',
  }));

test('CommunityEditor', async ({ openApp, demo }) => {
  const page = await openApp(demo.board);
  await openCommunity(page);
  await tapButton(page, 'Edit');
  await captureWithText(page, 'Save changes', 'CommunityEditor');
  await fillFields(page, { 'Community name': '' });
  await tapButton(page, 'Save changes');
  await captureWithText(page, "Enter your community's name.", 'CommunityEditor', 'invalid');
  await fillFields(page, { 'Community name': 'Maple Court HOA' });
  await captureSubmitStates(page, 'CommunityEditor', endpoints.updateCommunity, 'Save changes');
});

test('Community and CommunityEditor with extreme content', async ({ openApp, server }) => {
  const { board } = await createCommunity(server, { name: LONG_COMMUNITY_NAME, lateFeeCents: 12345678 });
  await board.call(endpoints.updateCommunity, {
    mailingAddress: `${LONG_ADDRESS}, Suite 2100\nRancho Santa Margarita, CA 92688-1234`,
    checkInstructions: `Make it out to ${LONG_COMMUNITY_NAME}, and hand it to ${LONG_NAME}.`,
  });
  const page = await openApp(board);
  await openCommunity(page);
  await getText(page, 'On for cards').waitFor();
  await captureExtremeContent(page, 'Community');
  await tapButton(page, /^Time to ask for a hearing/);
  await captureWithText(page, 'Save changes', 'CommunityEditor', 'focused-field');
  await captureExtremeContent(page, 'CommunityEditor');
  await tapButton(page, 'Save changes');
  await captureWithText(page, 'Changes saved.', 'CommunityEditor', 'success');
});
