import { endpoints } from '@hoa/contract';
import { expect } from '@playwright/test';
import { getText, openTab, tapButton } from './actions';
import { captureScreen, interceptEndpoint } from './screenshots';

/** Opens the More tab and taps each of `buttonNames` in turn. */
export async function openFromMore(page, ...buttonNames) {
  await openTab(page, 'More');
  for (const name of buttonNames) {
    await tapButton(page, name);
  }
}

export async function captureWithText(page, expectedText, routeName, state) {
  await expect(getText(page, expectedText)).toBeVisible();
  await captureScreen(page, routeName, state);
}

/** Taps `buttonName` while `endpoint` never answers. */
export async function captureSubmitting(page, routeName, endpoint, buttonName) {
  await interceptEndpoint(page, endpoint, 'pending');
  await tapButton(page, buttonName);
  await expect(page.getByRole('button', { name: buttonName, exact: true })).toBeDisabled();
  await captureScreen(page, routeName, 'submitting');
}

export function requestToJoin(user, unit) {
  return user.call(endpoints.joinCommunity, { inviteCode: unit.community.inviteCode, unitId: unit.id });
}
