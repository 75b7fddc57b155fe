import { readFile } from 'node:fs/promises';
import { endpoints } from '@hoa/contract';
import { extractPdfText } from '../../apps/server/test/support/pdf';
import { expect, getText, openTab, tapButton, test } from '../support';
import { createCommunityWithMail } from '../support/letters';

test('prints and records every addressed letter in 5 taps', async ({ server, openApp }) => {
  const { board } = await createCommunityWithMail(server);
  const page = await openApp(board);

  await openTab(page, 'More');
  await tapButton(page, /^To mail/);
  const [download] = await Promise.all([page.waitForEvent('download'), tapButton(page, 'Print 4')]);
  await tapButton(page, 'Mark mailed');
  await tapButton(page, 'Save mailing');

  await expect(getText(page, 'Mailing recorded.')).toBeVisible();
  expect(await extractPdfText(await readFile(await download.path()))).toMatch(
    /Priya Nair.*Harriet Lowell.*Ruth Abrams.*Walter Boyd/,
  );
  expect((await board.call(endpoints.listLettersToMail)).letters).toMatchObject([{ mailingAddress: null }]);
});
