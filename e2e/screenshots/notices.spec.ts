import { endpoints } from '@hoa/contract';
import { renderDemoPhoto } from '../../apps/server/dev/seed/photos';
import { DEMO_RULES } from '../../apps/server/dev/seed/violation-rules';
import { createNotice } from '../../apps/server/dev/violation-factories';
import { createCommunity, createResident, createUnit, openFromTab, tapButton } from '../support';
import {
  captureQueryStates,
  captureScreen,
  captureSubmitStates,
  captureWithText,
  createExtremeCommunity,
  NARROW_PHONE,
  test,
} from '../support/screenshots';

function openNotices(page) {
  return openFromTab(page, 'More', /^Notices/);
}

async function openNotice(page) {
  await openNotices(page);
  await tapButton(page, /Trash bins/);
}

/** Opening a notice marks it read, so these tests cannot use the demo's. */
async function createRecipient(server) {
  const unit = await createUnit(await createCommunity(server));
  const resident = await createResident(unit);
  const description = 'Two bins were still at the curb three days after pickup.';
  await createNotice(unit, { ...DEMO_RULES.bins, description, photos: [await renderDemoPhoto('bins')] });
  return resident;
}

test('Notices', ({ openApp, demo }) =>
  captureQueryStates({
    openApp,
    account: demo.owners['4B'],
    routeName: 'Notices',
    endpoint: endpoints.listNotices,
    navigate: openNotices,
    expectedText: 'Trash bins',
  }));

test('Notices when there are none', async ({ openApp, server }) => {
  const page = await openApp(await createResident(await createUnit(await createCommunity(server))));
  await openNotices(page);
  await captureWithText(page, 'You have no notices.', 'Notices', 'empty');
});

test('Notice', async ({ openApp, server }) =>
  captureQueryStates({
    openApp,
    account: await createRecipient(server),
    routeName: 'Notice',
    endpoint: endpoints.getNotice,
    navigate: openNotice,
    expectedText: 'What was observed',
  }));

test('Notice after acknowledging', async ({ openApp, server }) => {
  const page = await openApp(await createRecipient(server));
  await openNotice(page);
  await tapButton(page, 'Acknowledge');
  await captureWithText(page, 'Acknowledged on', 'Notice', 'success');
});

test('NoticeResponse', async ({ openApp, server }) => {
  const page = await openApp(await createRecipient(server));
  await openNotice(page);
  await tapButton(page, 'Respond');
  await captureWithText(page, 'Your response', 'NoticeResponse');
  await tapButton(page, 'Send response');
  await captureWithText(page, 'Write your response.', 'NoticeResponse', 'invalid');
  await tapButton(page, 'I need more time.');
  await captureSubmitStates(page, 'NoticeResponse', endpoints.createNoticeResponse, 'Send response');
});

test('a notice with extreme content', async ({ openApp, server }) => {
  const { unit, resident } = await createExtremeCommunity(server);
  const category = 'Unapproved exterior modification visible from the street';
  await createNotice(unit, { category, photos: Array(10).fill(await renderDemoPhoto('fence')) });
  const page = await openApp(resident, NARROW_PHONE);
  await openNotices(page);
  await captureWithText(page, category, 'Notices', 'extreme');
  await tapButton(page, /Unapproved/);
  await captureWithText(page, 'Open PDF', 'Notice', 'extreme');
  await tapButton(page, 'Respond');
  await tapButton(page, 'I need more time.');
  await captureScreen(page, 'NoticeResponse', 'extreme');
  await tapButton(page, 'Send response');
  await captureWithText(page, 'Your response was sent', 'NoticeResponse', 'success');
});
