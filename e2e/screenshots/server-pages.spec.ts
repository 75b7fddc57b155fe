import { endpoints, getAppLinkPath } from '@hoa/contract';
import { readEmailCode } from '../../apps/server/dev/sign-in-links';
import { createUnsubscribeLink } from '../../apps/server/src/modules/platform/notifications/subscriptions';
import { listRoutes } from '../../apps/server/test/access/support/routes';
import { REQUIRED_PAGE_STATES } from '../required-states';
import {
  createCommunity,
  createResident,
  createUnit,
  createUser,
  expect,
  fillFields,
  getText,
  tapButton,
  test,
} from '../support';
import {
  captureServerPage,
  generateLongEmail,
  LONG_COMMUNITY_NAME,
  openServerPage,
} from '../support/screenshots';

async function requestDeletionCode(page, server, email) {
  await openServerPage(page, server, '/delete-account');
  await fillFields(page, { 'E-mail': email });
  await tapButton(page, 'E-mail me a code');
  await getText(page, 'We sent a code').waitFor();
  return readEmailCode(server, email);
}

async function submitDeletionCode(page, code) {
  await fillFields(page, { '6-digit code': code });
  await tapButton(page, 'Delete my account');
}

test('every server page has required states', async ({ server }) => {
  const pageUrls = (await listRoutes(server.context)).flatMap(({ page }) => page?.url ?? []);

  expect(new Set(Object.values(REQUIRED_PAGE_STATES).map(({ url }) => url))).toEqual(new Set(pageUrls));
});

test('PrivacyPage', async ({ page, server }) => {
  await openServerPage(page, server, '/privacy');
  await captureServerPage(page, 'What we store', 'PrivacyPage');
});

test('DeleteAccountPage', async ({ page, server }) => {
  const account = await createUser(server, { email: generateLongEmail() });
  await openServerPage(page, server, '/delete-account');
  await captureServerPage(page, 'What stays', 'DeleteAccountPage');
  await fillFields(page, { 'E-mail': 'dana@example' });
  await tapButton(page, 'E-mail me a code');
  await captureServerPage(page, 'Enter an e-mail address like', 'DeleteAccountPage', 'invalid');
  const code = await requestDeletionCode(page, server, account.user.email);
  await captureServerPage(page, 'Send a new code', 'DeleteAccountPage', 'code');
  await submitDeletionCode(page, '48213');
  await captureServerPage(page, 'Enter the 6 digits', 'DeleteAccountPage', 'invalid-code');
  await submitDeletionCode(page, code);
  await captureServerPage(page, 'Your account was deleted', 'DeleteAccountPage', 'success');
  expect((await account.send(endpoints.getMe)).statusCode).toBe(401);
});

test('DeleteAccountPage for the last board member, and without an account', async ({ page, server }) => {
  const community = await createCommunity(server, { founder: { email: 'g.kim@example.com' } });
  await createResident(await createUnit(community));
  await submitDeletionCode(page, await requestDeletionCode(page, server, 'g.kim@example.com'));
  await captureServerPage(page, 'needs at least one board member', 'DeleteAccountPage', 'last-board-member');
  await submitDeletionCode(page, await requestDeletionCode(page, server, 'nobody@example.com'));
  await captureServerPage(page, 'Nothing to delete', 'DeleteAccountPage', 'empty');
});

test('AppLinkPage', async ({ page, server }) => {
  const openLink = (link) => openServerPage(page, server, getAppLinkPath(link));
  await openLink({ type: 'join', inviteCode: 'K7MP4XQD' });
  await captureServerPage(page, 'K7MP 4XQD', 'AppLinkPage');
  await openLink({ type: 'sign-in', token: 'link-token' });
  await captureServerPage(page, 'Sign in on your phone', 'AppLinkPage', 'sign-in');
  await openLink({ type: 'record', communityId: 'maple-court', kind: 'notice', refId: 'notice-1' });
  await captureServerPage(page, 'See it in the app', 'AppLinkPage', 'record');
  await openLink({ type: 'join', inviteCode: 'K7MP' });
  await captureServerPage(page, 'This link is incomplete.', 'AppLinkPage', 'invalid');
});

test('UnsubscribePage and ResubscribePage', async ({ page, server }) => {
  const community = await createCommunity(server, { name: LONG_COMMUNITY_NAME });
  const subscription = {
    communityId: community.id,
    kind: 'announcement',
    subscriberEmail: 'dana@example.com',
  };
  await openServerPage(page, server, (await createUnsubscribeLink(server.context, subscription)).url);
  await captureServerPage(page, 'Stop these e-mails?', 'UnsubscribePage');
  await tapButton(page, 'Unsubscribe');
  await captureServerPage(page, "You're unsubscribed", 'UnsubscribePage', 'success');
  await page.getByRole('link', { name: 'Subscribe again' }).click();
  await captureServerPage(page, 'Get these e-mails again?', 'ResubscribePage');
  await tapButton(page, 'Subscribe');
  await captureServerPage(page, "You're subscribed", 'ResubscribePage', 'success');
  await openServerPage(page, server, '/unsubscribe?token=expired');
  await captureServerPage(page, 'Use the link at the bottom', 'UnsubscribePage', 'invalid');
});

test('OnboardingReturnPage and OnboardingRefreshPage', async ({ page, server }) => {
  await openServerPage(page, server, '/payment-onboarding/return');
  await captureServerPage(page, 'Back to HOA Board', 'OnboardingReturnPage');
  await openServerPage(page, server, '/payment-onboarding/refresh?token=expired');
  await captureServerPage(page, 'This link has expired', 'OnboardingRefreshPage');
});
