import { stat } from 'node:fs/promises';
import {
  chooseOption,
  createCommunity,
  createResident,
  createUnit,
  expect,
  getText,
  tapButton,
  test,
} from '../support';
import { choosePdf, openDocuments } from '../support/documents';

test('a resident opens the bylaws that the board uploaded', async ({ server, openApp }) => {
  const community = await createCommunity(server);
  const boardPage = await openApp(community.board);
  await openDocuments(boardPage);
  await tapButton(boardPage, 'Upload a document');
  await choosePdf(boardPage, 'House_rules.pdf', 300_000);
  await chooseOption(boardPage, 'Bylaws');
  await tapButton(boardPage, 'Upload');
  await expect(getText(boardPage, '“House rules” uploaded.')).toBeVisible();
  const residentPage = await openApp(await createResident(await createUnit(community)));
  await openDocuments(residentPage);
  await tapButton(residentPage, /^House rules/);

  const [download] = await Promise.all([
    residentPage.waitForEvent('download'),
    tapButton(residentPage, 'Open'),
  ]);

  expect(download.suggestedFilename()).toBe('House rules.pdf');
  expect((await stat(await download.path())).size).toBe(300_000);
});
