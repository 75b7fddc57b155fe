import { endpoints, LIMITS } from '@hoa/contract';
import { createCommunity } from '../../apps/server/dev/factories';
import { createLetter } from '../../apps/server/dev/letter-factories';
import { fillFields, getText, openFromTab, tapBackButton, tapButton } from '../support';
import { createCommunityWithMail, ITEMIZED_LETTER } from '../support/letters';
import {
  captureExtremeContent,
  captureQueryStates,
  captureRevokedAccess,
  captureSubmitStates,
  captureWithText,
  createExtremeCommunity,
  LONG_ADDRESS,
  test,
} from '../support/screenshots';

const QUERY_SCREENS = [
  {
    routeName: 'ToMail',
    endpoint: endpoints.listLettersToMail,
    buttonNames: [],
    expectedText: 'Regular mail',
  },
  {
    routeName: 'Mailings',
    endpoint: endpoints.listMailings,
    buttonNames: ['Mailed'],
    expectedText: 'Certified mail',
  },
  {
    routeName: 'SentLetters',
    endpoint: endpoints.listLetters,
    buttonNames: ['Mailed', /^All letters/],
    expectedText: 'E-mailed',
  },
];

for (const { buttonNames, ...screen } of QUERY_SCREENS) {
  test(`${screen.routeName} while loading`, ({ openApp, demo }) =>
    captureQueryStates({
      ...screen,
      openApp,
      account: demo.board,
      navigate: (page) => openFromTab(page, 'More', /^To mail/, ...buttonNames),
    }));
}

test('a community that has sent nothing', async ({ openApp, server }) => {
  const page = await openApp((await createCommunity(server)).board);
  await openFromTab(page, 'More', /^To mail/);
  await captureWithText(page, 'Nothing to mail.', 'ToMail', 'empty');
  await tapButton(page, 'Mailed');
  await captureWithText(page, 'Nothing has been mailed yet.', 'Mailings', 'empty');
  await tapButton(page, /^All letters/);
  await captureWithText(page, 'No letters here.', 'SentLetters', 'empty');
});

test('a batch, from printing to MailingEditor', async ({ openApp, server }) => {
  const page = await openApp((await createCommunityWithMail(server)).board);
  await openFromTab(page, 'More', /^To mail/);
  await captureWithText(page, 'Certified mail', 'ToMail', 'certified');
  await tapButton(page, 'Print 4');
  await tapButton(page, /3 homes/);
  await captureWithText(page, /^Printed$/, 'ToMail', 'printed');
  await tapButton(page, 'Mark mailed');
  await captureWithText(page, 'How was the regular mail sent?', 'RecordMailing', 'batch');
  await tapButton(page, 'Save mailing');
  await tapButton(page, 'Mailed');
  await tapButton(page, /^3 letters/);
  await captureWithText(page, 'Correct this record', 'SentLetters', 'mailing');
  await tapButton(page, 'Correct this record');
  await captureWithText(page, 'Recorded by', 'MailingEditor');
  await fillFields(page, { 'Tracking number': '9'.repeat(LIMITS.titleLength + 1) });
  await tapButton(page, 'Save changes');
  await captureWithText(page, 'Use at most', 'MailingEditor', 'invalid');
  await fillFields(page, { 'Tracking number': '9400' });
  await captureSubmitStates(page, 'MailingEditor', endpoints.updateMailing, 'Save changes');
  await captureRevokedAccess(page, 'MailingEditor', endpoints.getMailing);
});

test('MailingAddress', async ({ openApp, demo }) => {
  const page = await openApp(demo.board);
  await openFromTab(page, 'More', /^To mail/, /^Add an address/);
  await captureWithText(page, "Where does the owner's mail go?", 'MailingAddress');
  await tapButton(page, 'Save address');
  await captureWithText(page, 'Enter an address.', 'MailingAddress', 'invalid');
  await fillFields(page, { 'Mailing address': '40 Maple Court, Unit 12D\nColumbus, OH 43215' });
  await captureSubmitStates(page, 'MailingAddress', endpoints.addMailingAddress, 'Save address');
});

test('mail with extreme content', async ({ openApp, server }) => {
  const { community, unit } = await createExtremeCommunity(server);
  await createLetter(unit, { ...ITEMIZED_LETTER, paperRule: 'certified', mailBy: '2027-03-12' });
  const page = await openApp(community.board);
  await openFromTab(page, 'More', /^To mail/);
  await getText(page, 'has no address').waitFor();
  await captureExtremeContent(page, 'ToMail');
  await tapButton(page, /^Add an address/);
  await fillFields(page, { 'Mailing address': `${LONG_ADDRESS}\nColumbus, OH 43215` });
  await captureExtremeContent(page, 'MailingAddress');
  await tapButton(page, 'Save address');
  await captureWithText(page, 'Print 1', 'MailingAddress', 'success');
  await tapButton(page, 'Mark mailed');
  await tapButton(page, 'Save mailing');
  await tapButton(page, 'Mailed');
  await tapButton(page, /^1 letter to 1428/);
  await getText(page, 'Correct this record').waitFor();
  await captureExtremeContent(page, 'SentLetters');
  await tapButton(page, 'Correct this record');
  await fillFields(page, { 'Tracking number': '9407 1000 0000 0000 0000 00' });
  await captureExtremeContent(page, 'MailingEditor');
  await tapButton(page, 'Save changes');
  await captureWithText(page, 'Mailing corrected.', 'MailingEditor', 'success');
  await tapBackButton(page);
  await captureExtremeContent(page, 'Mailings');
});
