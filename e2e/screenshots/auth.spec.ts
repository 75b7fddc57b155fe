import { expect, getText } from '../support';
import { captureScreen, test } from '../support/screenshots';

test('SignIn', async ({ openApp }) => {
  const page = await openApp();
  await expect(getText(page, 'Welcome home')).toBeVisible();
  await captureScreen(page, 'SignIn');
});
