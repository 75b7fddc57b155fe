import { expect, getText, openTab, tapButton } from '../support';
import { captureQueryStates, captureScreen, interceptEndpoint } from '../support/screenshots';

export async function openFromDuesTab(page, buttonNames) {
  await openTab(page, 'Dues');
  for (const name of buttonNames) {
    await tapButton(page, name);
  }
}

/** Captures the query states of a screen that the demo's board reaches from the Dues tab through `buttonNames`. */
export function captureDuesScreenStates({ demo, buttonNames, ...options }) {
  const navigate = (page) => openFromDuesTab(page, buttonNames);
  return captureQueryStates({ ...options, account: demo.community.board, navigate });
}

export async function captureWhenVisible(page, expectedText, routeName, state) {
  await expect(getText(page, expectedText)).toBeVisible();
  await captureScreen(page, routeName, state);
}

export async function captureSubmitting(page, routeName, endpoint, submitLabel) {
  await interceptEndpoint(page, endpoint, 'pending');
  await tapButton(page, submitLabel);
  await expect(page.getByRole('button', { name: submitLabel, exact: true })).toBeDisabled();
  await captureScreen(page, routeName, 'submitting');
}
