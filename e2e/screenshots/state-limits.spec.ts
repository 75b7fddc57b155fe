import { endpoints } from '@hoa/contract';
import { chooseOption, createCommunity, fillFields, openFromTab, tapButton } from '../support';
import {
  captureCachedStates,
  captureExtremeContent,
  captureScreen,
  captureSubmitStates,
  captureWithText,
  test,
} from '../support/screenshots';

const AUTHORITY_FIELDS = {
  'What allows you to lift it?': 'Our declaration, section 9.4, allows fines up to $250.',
};

async function openStateLimits({ openApp, server }, stateCode) {
  const page = await openApp((await createCommunity(server, { stateCode })).board);
  await openFromTab(page, 'More', /^Community/, /^State limits/);
  return page;
}

test('StateLimits', async ({ openApp, server }) => {
  const page = await openStateLimits({ openApp, server }, 'FL');
  await captureWithText(page, 'Stat. 720.305', 'StateLimits');
  await captureExtremeContent(page, 'StateLimits');
  await captureCachedStates(page, 'StateLimits', endpoints.getCommunity);
});

test('StateLimits before and after naming a state without known limits', async ({ openApp, server }) => {
  const page = await openStateLimits({ openApp, server }, null);
  await captureWithText(page, 'Which state are you in?', 'StateLimits', 'no-state');
  await tapButton(page, 'Name your state');
  await tapButton(page, /^State,/);
  await captureScreen(page, 'CommunityEditor', 'states');
  await chooseOption(page, 'OH, Ohio');
  await tapButton(page, 'Save changes');
  await captureWithText(page, 'No limits are known.', 'StateLimits', 'empty');
});

test('LiftLimit', async ({ openApp, server }) => {
  const page = await openStateLimits({ openApp, server }, 'FL');
  await tapButton(page, /^Fines/);
  await captureWithText(page, 'What allows you', 'LiftLimit');
  await captureExtremeContent(page, 'LiftLimit');
  await tapButton(page, 'Lift the limit');
  await captureWithText(page, 'Say what allows this.', 'LiftLimit', 'invalid');
  await fillFields(page, AUTHORITY_FIELDS);
  await tapButton(page, 'Lift the limit');
  await captureWithText(page, /^Lifted$/, 'LiftLimit', 'success');
  await tapButton(page, /^Fines/);
  await captureWithText(page, 'Apply the limit again', 'LiftLimit', 'lifted');
  await captureSubmitStates(page, 'LiftLimit', endpoints.liftStateLimit, 'Save changes');
});
