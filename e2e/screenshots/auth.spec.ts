import { endpoints } from '@hoa/contract';
import { requestSignInLink } from '../../apps/server/dev/sign-in-links';
import { createUser, FACTORY_PASSWORD, fillFields, getText, tapButton } from '../support';
import { fillEmailCode, openLink } from '../support/accounts';
import {
  captureExtremeContent,
  captureSubmitStates,
  captureSubmitting,
  captureWithText,
  generateLongEmail,
  interceptEndpoint,
  LONG_NAME,
  test,
} from '../support/screenshots';

/** Like `captureSubmitStates`, with the message that the signed-out screens give for both failures. */
async function captureSignInStates(page, routeName, endpoint, buttonName) {
  await page.context().setOffline(true);
  await tapButton(page, buttonName);
  await captureWithText(page, "Can't sign in, retry", routeName, 'offline');
  await interceptEndpoint(page, endpoint, 503);
  await page.context().setOffline(false);
  await tapButton(page, buttonName);
  await captureWithText(page, "Can't sign in, retry", routeName, 'submit-error');
  await captureSubmitting(page, routeName, endpoint, buttonName);
}

async function requestCode(page, email) {
  await fillFields(page, { 'E-mail': email });
  await tapButton(page, 'E-mail me a sign-in link');
  await getText(page, 'Check your e-mail').waitFor();
}

async function openSignInLink(page, server, email) {
  const { token } = await requestSignInLink(server, email);
  await openLink(page, { type: 'sign-in', token });
}

test('SignIn', async ({ openApp }) => {
  const page = await openApp();
  await captureWithText(page, 'Welcome home', 'SignIn');
  await tapButton(page, 'Sign in');
  await captureWithText(page, 'Enter your password.', 'SignIn', 'invalid');
  await fillFields(page, { 'E-mail': generateLongEmail(), Password: 'incorrect' });
  await captureExtremeContent(page, 'SignIn');
  await fillFields(page, { 'E-mail': 'dana@example.com' });
  await tapButton(page, 'Sign in');
  await captureWithText(page, "don't match", 'SignIn', 'wrong-password');
  await captureSignInStates(page, 'SignIn', endpoints.signIn, 'Sign in');
});

test('SignIn with the right password, and after the session expires', async ({ openApp }) => {
  const page = await openApp();
  await fillFields(page, { 'E-mail': 'dana@example.com', Password: FACTORY_PASSWORD });
  await tapButton(page, 'Sign in');
  await captureWithText(page, 'Amount due', 'SignIn', 'success');
  await interceptEndpoint(page, endpoints.getMe, 401);
  await page.route(`**${endpoints.refreshSession.url}`, (route) =>
    route.continue({ postData: { refreshToken: 'expired' } }),
  );
  await page.reload();
  await captureWithText(page, 'You were signed out.', 'SignIn', 'expired-session');
});

test('SignIn from a link', async ({ openApp }) => {
  const page = await openApp();
  await openLink(page, { type: 'record', communityId: 'maple-court', kind: 'notice', refId: 'notice-1' });
  await captureWithText(page, 'Sign in to open your link.', 'SignIn', 'record-link');
  await page.reload();
  await openLink(page, { type: 'join', inviteCode: 'K7MP4XQD' });
  await captureWithText(page, "You're invited", 'SignIn', 'invited');
  await captureExtremeContent(page, 'SignIn', 'invited');
  await page.reload();
  await openLink(page, { type: 'sign-in', token: 'expired' });
  await captureWithText(page, 'That link has expired', 'SignIn', 'expired-link');
});

test('SignUp', async ({ openApp }) => {
  const page = await openApp();
  await tapButton(page, 'Create an account');
  await captureWithText(page, 'First, about you', 'SignUp');
  await fillFields(page, { 'E-mail': 'robin.hale@example', Password: 'short' });
  await tapButton(page, 'Create account');
  await captureWithText(page, 'Enter a name.', 'SignUp', 'invalid');
  await fillFields(page, {
    'Your name': 'Robin Hale',
    'E-mail': 'robin@example.com',
    Password: FACTORY_PASSWORD,
  });
  await captureSignInStates(page, 'SignUp', endpoints.signUp, 'Create account');
});

test('SignUp with extreme content', async ({ openApp }) => {
  const page = await openApp();
  await tapButton(page, 'Create an account');
  await fillFields(page, {
    'Your name': LONG_NAME,
    'E-mail': generateLongEmail(),
    Password: FACTORY_PASSWORD,
  });
  await captureExtremeContent(page, 'SignUp');
  await tapButton(page, 'Create account');
  await captureWithText(page, 'Join your neighbors', 'SignUp', 'success');
});

test('SignInCode', async ({ openApp }) => {
  const page = await openApp();
  await requestCode(page, 'robin@example.com');
  await captureWithText(page, 'Send a new code', 'SignInCode');
  await fillFields(page, { '6-digit code': '48213' });
  await tapButton(page, 'Sign in');
  await captureWithText(page, 'Enter the 6 digits', 'SignInCode', 'invalid');
  await fillFields(page, { '6-digit code': '482130' });
  await captureSignInStates(page, 'SignInCode', endpoints.verifySignInLink, 'Sign in');
});

test('SignInCode and FinishAccount with extreme content', async ({ openApp, server }) => {
  const email = generateLongEmail();
  const page = await openApp();
  await requestCode(page, email);
  await fillEmailCode(page, server, email);
  await captureExtremeContent(page, 'SignInCode');
  await tapButton(page, 'Sign in');
  await captureWithText(page, 'Finish your account', 'SignInCode', 'success');
  await fillFields(page, { 'Your name': LONG_NAME, 'New password': FACTORY_PASSWORD });
  await captureExtremeContent(page, 'FinishAccount');
  await tapButton(page, 'Save and continue');
  await captureWithText(page, 'Join your neighbors', 'FinishAccount', 'success');
});

test('HomeTab and ChangePassword after a sign-in by link', async ({ openApp, server }) => {
  const page = await openApp();
  await openSignInLink(page, server, 'dana@example.com');
  await captureWithText(page, 'Choose a new one now', 'HomeTab', 'password-offer');
  await tapButton(page, /^Forgot your password\?/);
  await captureWithText(page, 'New password', 'ChangePassword', 'after-link');
});

test('FinishAccount', async ({ openApp, server }) => {
  const page = await openApp();
  await openSignInLink(page, server, 'robin.hale@example.com');
  await captureWithText(page, 'Finish your account', 'FinishAccount');
  await tapButton(page, 'Save and continue');
  await captureWithText(page, 'Enter a name.', 'FinishAccount', 'invalid');
  await fillFields(page, { 'Your name': 'Robin Hale', 'New password': FACTORY_PASSWORD });
  await captureSubmitStates(page, 'FinishAccount', endpoints.updateMe, 'Save and continue');
});

test('FinishAccount after a first verification revoked the password', async ({ openApp, server }) => {
  const { user } = await createUser(server, { email: 'd.reyes@example.com', isEmailVerified: false });
  const page = await openApp();
  await openSignInLink(page, server, user.email);
  await captureWithText(page, 'Choose a new password', 'FinishAccount', 'revoked-password');
});

test('AccountLoading', async ({ openApp, server }) => {
  const page = await openApp(await createUser(server), {
    beforeLoad: (newPage) => interceptEndpoint(newPage, endpoints.getMe, 'pending'),
  });
  await captureWithText(page, 'Welcome', 'AccountLoading');
  await interceptEndpoint(page, endpoints.getMe, 500);
  await page.reload();
  await captureWithText(page, "Couldn't load your account.", 'AccountLoading', 'error');
  await captureExtremeContent(page, 'AccountLoading');
  await page.context().setOffline(true);
  await captureWithText(page, 'Offline', 'AccountLoading', 'offline-without-data');
});

test('AppError', async ({ openApp, server }) => {
  const page = await openApp(await createUser(server), {
    beforeLoad: (newPage) =>
      newPage.route(`**${endpoints.getMe.url}`, (route) => route.fulfill({ json: {} })),
  });
  await captureWithText(page, 'Something went wrong.', 'AppError');
  await captureExtremeContent(page, 'AppError');
});
