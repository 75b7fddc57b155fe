import { readFile } from 'node:fs/promises';
import { endpoints } from '@hoa/contract';
import { extractPdfText } from '../../apps/server/test/support/pdf';
import {
  createCharge,
  createCommunity,
  createResident,
  createUnit,
  expect,
  fillFields,
  getText,
  openFromTab,
  pickDateTime,
  tapBackButton,
  tapButton,
  test,
} from '../support';

const APPLICATIONS_TAB = ['Requests', 'Applications'];
const FENCE_FIELDS = { 'The change': 'Cedar fence', Details: 'Six feet high, along the back lot line.' };

async function downloadPdfText(page, buttonName) {
  const [download] = await Promise.all([page.waitForEvent('download'), tapButton(page, buttonName)]);
  return extractPdfText(await readFile(await download.path()));
}

async function approveWithConditions(page) {
  await tapButton(page, 'Approve');
  await fillFields(page, { Conditions: 'Stain it brown.' });
  await tapButton(page, 'Preview the letter');
  await tapButton(page, 'Send the decision');
}

test("an owner's application is approved with conditions", async ({ server, openApp }) => {
  const unit = await createUnit(await createCommunity(server));
  const ownerPage = await openApp(await createResident(unit));
  await openFromTab(ownerPage, APPLICATIONS_TAB, 'New application');
  await fillFields(ownerPage, FENCE_FIELDS);
  await tapButton(ownerPage, 'Send application');
  await expect(getText(ownerPage, 'The board decides by Apr 9.')).toBeVisible();

  const boardPage = await openApp(unit.community.board);
  await openFromTab(boardPage, APPLICATIONS_TAB, /^Cedar fence/);
  await approveWithConditions(boardPage);
  await expect(getText(boardPage, 'The letter is on its way.')).toBeVisible();

  await ownerPage.reload();
  await tapButton(ownerPage, /^Application decision/);
  await expect(getText(ownerPage, 'Stain it brown.')).toBeVisible();
});

test('an owner who has only paper gets their approval by mail', async ({ server, openApp }) => {
  const unit = await createUnit(await createCommunity(server));
  const { board } = unit.community;
  await board.call(endpoints.createResident, {
    unitId: unit.id,
    name: 'Doris Vance',
    mailingAddress: '8 Elm Street',
  });
  const page = await openApp(board);

  await openFromTab(page, APPLICATIONS_TAB, 'New application', /Doris Vance/);
  await fillFields(page, FENCE_FIELDS);
  await tapButton(page, 'Enter application');
  await approveWithConditions(page);
  await expect(getText(page, 'Mail the decision letter.')).toBeVisible();
  await tapBackButton(page);
  await openFromTab(page, 'More', /^To mail/);

  expect(await downloadPdfText(page, 'Print 1')).toMatch(
    /Doris Vance.*Your application is approved.*Stain it brown\./,
  );
});

test('a home gets a resale statement with its payoff', async ({ server, openApp }) => {
  const unit = await createUnit(await createCommunity(server));
  await createCharge(unit, { type: 'other', amountCents: 4000 });
  const page = await openApp(unit.community.board);

  await openFromTab(page, 'Money', /^4B/, 'Unit details', /^Resale statements/, 'Prepare a statement');
  await pickDateTime(page, 'Closing date', '2027-04-20');
  await fillFields(page, { 'Transfer fee': '150' });
  await tapButton(page, 'Review the statement');
  await tapButton(page, 'Issue the statement');

  expect(await downloadPdfText(page, /^Share or print/)).toMatch(
    /Account statement for resale.*Payoff amount \$265\.00.*To collect at closing: \$415\.00/,
  );
});
