import { getText } from './actions';
import { captureWithText, interceptEndpoint } from './screenshots';

/** Captures `no-access` for an open form: a reconnect refreshes `endpoint`, which now answers 403. */
export async function captureRevokedAccess(page, routeName, endpoint) {
  await page.context().setOffline(true);
  await getText(page, /^Connect to/).waitFor();
  await interceptEndpoint(page, endpoint, 403);
  await page.context().setOffline(false);
  await captureWithText(page, "You don't have access.", routeName, 'no-access');
}
