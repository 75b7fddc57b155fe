import { endpoints } from '@hoa/contract';
import { renderDemoPhoto } from '../../apps/server/dev/seed/photos';
import { DEMO_RULES } from '../../apps/server/dev/seed/violation-rules';
import { createNotice } from '../../apps/server/dev/violation-factories';
import { createCommunity, createResident, createUnit, expect, getText, openTab, tapButton } from '../support';
import {
  captureQueryStates,
  captureScreen,
  createExtremeCommunity,
  interceptEndpoint,
  NARROW_PHONE,
  test,
} from '../support/screenshots';

async function openNotices(page) {
  await openTab(page, 'More');
  await tapButton(page, /^Notices/);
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
    account: demo.getOwner('4B'),
    routeName: 'Notices',
    endpoint: endpoints.listNotices,
    navigate: openNotices,
    expectedText: 'Trash bins',
  }));

test('Notices when there are none', async ({ openApp, server }) => {
  const page = await openApp(await createResident(await createUnit(await createCommunity(server))));
  await openNotices(page);
  await expect(getText(page, 'You have no notices.')).toBeVisible();
  await captureScreen(page, 'Notices', 'empty');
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
  await expect(getText(page, 'Acknowledged on')).toBeVisible();
  await captureScreen(page, 'Notice', 'success');
});

test('NoticeResponse', async ({ openApp, server }) => {
  const page = await openApp(await createRecipient(server));
  await openNotice(page);
  await tapButton(page, 'Respond');
  await expect(getText(page, 'Your response')).toBeVisible();
  await captureScreen(page, 'NoticeResponse');
  await tapButton(page, 'Send response');
  await expect(getText(page, 'Write your response.')).toBeVisible();
  await captureScreen(page, 'NoticeResponse', 'invalid');
  await interceptEndpoint(page, endpoints.createNoticeResponse, 'pending');
  await tapButton(page, 'I need more time.');
  await tapButton(page, 'Send response');
  await captureScreen(page, 'NoticeResponse', 'submitting');
});

test('a notice with extreme content', async ({ openApp, server }) => {
  const { unit, resident } = await createExtremeCommunity(server);
  const category = 'Unapproved exterior modification visible from the street';
  await createNotice(unit, { category, photos: Array(10).fill(await renderDemoPhoto('fence')) });
  const page = await openApp(resident, NARROW_PHONE);
  await openNotices(page);
  await expect(getText(page, category)).toBeVisible();
  await captureScreen(page, 'Notices', 'extreme');
  await tapButton(page, /Unapproved/);
  await expect(getText(page, 'Open PDF')).toBeVisible();
  await captureScreen(page, 'Notice', 'extreme');
});
