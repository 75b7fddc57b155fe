import { createCommunity, expect, tapButton, test } from '../support';
import { chooseRosterFile, openRosterImport } from '../support/roster-import';

test("an imported spreadsheet's homes appear under Dues with their balances", async ({ server, openApp }) => {
  const page = await openApp((await createCommunity(server)).board);
  await openRosterImport(page);
  await chooseRosterFile(page, ['Lot,Owner,Dues,Balance', '7,Ana Silva,$200.00,($75.50)']);
  await tapButton(page, 'Continue');

  await tapButton(page, 'Import 1 unit');

  await tapButton(page, 'Done');
  await expect(page.getByRole('button', { name: /Ana Silva.*\$75\.50 credit/ })).toBeVisible();
});
