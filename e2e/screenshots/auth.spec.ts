import { endpoints, getAppLinkPath } from '@hoa/contract';
import { requestSignInLink } from '../../apps/server/dev/sign-in-links';
import { createUser, fillFields, tapButton } from '../support';
import {
  captureOnNarrowPhone,
  captureSubmitStates,
  captureSubmitting,
  captureWithText,
  interceptEndpoint,
  LONG_NAME,
  NARROW_PHONE,
  test,
} from '../support/screenshots';

const LONG_EMAIL = 'maximiliana.featherstonehaugh@willowcreek.example.com';

function openLink(page, link) {
  return page.evaluate((path) => location.assign(`#${path}`), getAppLinkPath(link));
}

test('SignIn', async ({ openApp }) => {
  const page = await openApp();
  await captureWithText(page, 'Welcome home', 'SignIn');
  await tapButton(page, 'Sign in');
  await captureWithText(page, 'Enter your password.', 'SignIn', 'invalid');
  await fillFields(page, { 'E-mail': 'dana@example.com', Password: 'maple-court' });
  await interceptEndpoint(page, endpoints.signIn, 503);
  await tapButton(page, 'Sign in');
  await captureWithText(page, "Can't sign in, retry", 'SignIn', 'error');
  await captureSubmitting(page, 'SignIn', endpoints.signIn, 'Sign in');
});

test('SignIn with an invitation', async ({ openApp }) => {
  const page = await openApp();
  await openLink(page, { type: 'join', inviteCode: 'K7MP4XQD' });
  await captureWithText(page, "You're invited.", 'SignIn', 'invited');
  await page.setViewportSize(NARROW_PHONE.viewport);
  await openLink(page, { type: 'sign-in', token: 'expired' });
  await captureWithText(page, 'That link has expired', 'SignIn', 'extreme');
});

test('SignUp', async ({ openApp }) => {
  const page = await openApp();
  await tapButton(page, 'Create an account');
  await captureWithText(page, 'First, about you', 'SignUp');
  await fillFields(page, { 'E-mail': 'dana@example', Password: 'short' });
  await tapButton(page, 'Create account');
  await captureWithText(page, 'Enter a name.', 'SignUp', 'invalid');
  await fillFields(page, { 'Your name': LONG_NAME, 'E-mail': LONG_EMAIL, Password: 'maple-court' });
  await captureOnNarrowPhone(page, 'SignUp');
  await interceptEndpoint(page, endpoints.signUp, 503);
  await tapButton(page, 'Create account');
  await captureWithText(page, "Can't sign in, retry", 'SignUp', 'error');
  await captureSubmitting(page, 'SignUp', endpoints.signUp, 'Create account');
});

test('SignInCode', async ({ openApp }) => {
  const page = await openApp();
  await fillFields(page, { 'E-mail': LONG_EMAIL });
  await tapButton(page, 'E-mail me a sign-in link');
  await captureWithText(page, 'Check your e-mail', 'SignInCode');
  await fillFields(page, { '6-digit code': '48213' });
  await tapButton(page, 'Sign in');
  await captureWithText(page, 'Enter the 6 digits', 'SignInCode', 'invalid');
  await fillFields(page, { '6-digit code': '482130' });
  await captureOnNarrowPhone(page, 'SignInCode');
  await interceptEndpoint(page, endpoints.verifySignInLink, 503);
  await tapButton(page, 'Sign in');
  await captureWithText(page, "Can't sign in, retry", 'SignInCode', 'error');
  await captureSubmitting(page, 'SignInCode', endpoints.verifySignInLink, 'Sign in');
});

test('FinishAccount', async ({ openApp, server }) => {
  const { token } = await requestSignInLink(server, 'robin.hale@example.com');
  const page = await openApp();
  await openLink(page, { type: 'sign-in', token });
  await captureWithText(page, 'Choose a password', 'FinishAccount');
  await tapButton(page, 'Save and continue');
  await captureWithText(page, 'Enter a name.', 'FinishAccount', 'invalid');
  await fillFields(page, { 'Your name': LONG_NAME, 'New password': 'maple-court' });
  await captureOnNarrowPhone(page, 'FinishAccount');
  await captureSubmitStates(page, 'FinishAccount', endpoints.updateMe, 'Save and continue');
});

test('AccountLoading', async ({ openApp, server }) => {
  const user = await createUser(server);
  const page = await openApp(user, {
    beforeLoad: (newPage) => interceptEndpoint(newPage, endpoints.getMe, 'pending'),
  });
  await captureWithText(page, 'Welcome', 'AccountLoading');
  await interceptEndpoint(page, endpoints.getMe, 500);
  await page.reload();
  await captureWithText(page, "Couldn't load your account.", 'AccountLoading', 'error');
  await page.context().setOffline(true);
  await captureWithText(page, 'Offline', 'AccountLoading', 'offline');
});

test('AppError', async ({ openApp, server }) => {
  const page = await openApp(await createUser(server), {
    beforeLoad: (newPage) =>
      newPage.route(`**${endpoints.getMe.url}`, (route) => route.fulfill({ json: {} })),
  });
  await captureWithText(page, 'Something went wrong.', 'AppError');
});
