import { expect } from '@playwright/test';
import { getButton, getText, tapButton } from '../actions';
import { captureScreen, captureWithText } from './capture';
import { interceptEndpoint } from './network';

/** Captures the loaded response of `endpoint` while offline, then after a failed refresh. */
export async function captureCachedStates(page, routeName, endpoint) {
  await page.context().setOffline(true);
  await captureWithText(page, /^Offline/, routeName, 'offline');
  await interceptEndpoint(page, endpoint, 500);
  await page.context().setOffline(false);
  await captureWithText(page, /^Couldn't refresh/, routeName, 'refresh-error');
}

async function capturePendingStates(page, routeName) {
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, routeName, 'loading');
  await page.context().setOffline(true);
  await captureWithText(page, /^Offline/, routeName, 'offline-without-data');
}

async function captureFailedStates(page, routeName, endpoint) {
  await captureWithText(page, /^Couldn't load/, routeName, 'error');
  await interceptEndpoint(page, endpoint, 403);
  await tapButton(page, 'Retry');
  await captureWithText(page, "You don't have access.", routeName, 'no-access');
}

/**
 * Captures each state of a screen that loads `endpoint`. `navigate(page)` taps from launch to the screen, and
 * `expectedText` is in its data. With `isForm`, the states of a refresh are skipped: a form shows none.
 */
export async function captureQueryStates({
  openApp,
  account,
  routeName,
  endpoint,
  navigate,
  expectedText,
  isForm,
}) {
  async function openScreen(status) {
    const page = await openApp(account, {
      beforeLoad: status && ((newPage) => interceptEndpoint(newPage, endpoint, status)),
    });
    await navigate?.(page);
    return page;
  }

  const page = await openScreen();
  await captureWithText(page, expectedText, routeName);
  if (!isForm) {
    await captureCachedStates(page, routeName, endpoint);
  }
  await capturePendingStates(await openScreen('pending'), routeName);
  await captureFailedStates(await openScreen(500), routeName, endpoint);
}

/** Taps `buttonName` while `endpoint` never answers. */
export async function captureSubmitting(page, routeName, endpoint, buttonName) {
  await interceptEndpoint(page, endpoint, 'pending');
  await tapButton(page, buttonName);
  await expect(getButton(page, buttonName)).toBeDisabled();
  await captureScreen(page, routeName, 'submitting');
}

/** Submits a valid form offline, with `endpoint` failing, and with it pending. Nothing reaches the server. */
export async function captureSubmitStates(page, routeName, endpoint, buttonName) {
  await page.context().setOffline(true);
  // Offline, a form either disables the button and says why, or reports the failed request.
  await getButton(page, buttonName).click({ force: true });
  await captureWithText(page, /^(Connect to|Couldn't connect|You're offline)/, routeName, 'offline');
  await interceptEndpoint(page, endpoint, 500);
  await page.context().setOffline(false);
  await tapButton(page, buttonName);
  await captureWithText(page, /^Something went wrong/, routeName, 'submit-error');
  await captureSubmitting(page, routeName, endpoint, buttonName);
}

/** Like `captureSubmitStates`, and then lets the pending request through and captures `success`. */
export async function captureSubmission(page, routeName, endpoint, buttonName, successText) {
  await captureSubmitStates(page, routeName, endpoint, buttonName);
  await page.unrouteAll();
  await captureWithText(page, successText, routeName, 'success');
}

/** Captures `no-access` for an open form: a reconnect refreshes `endpoint`, which now answers 403. */
export async function captureRevokedAccess(page, routeName, endpoint) {
  await page.context().setOffline(true);
  await getText(page, /^Connect to/).waitFor();
  await interceptEndpoint(page, endpoint, 403);
  await page.context().setOffline(false);
  await captureWithText(page, "You don't have access.", routeName, 'no-access');
}
