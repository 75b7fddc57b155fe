import { endpoints } from '@hoa/contract';
import { createCommunity, createUnit, expect, getText, openTab, pickDateTime, tapButton } from '../support';
import { chooseRosterFile, openRosterImport } from '../support/roster-import';
import {
  captureExtremeContent,
  captureLongList,
  captureScrolledToText,
  captureSubmitStates,
  LONG_NAME,
  test,
} from '../support/screenshots';

const HEADER = 'Lot #,Homeowner,Email address,Monthly fee,Amount due,Parking';
const ROSTER_LINES = [
  'Elm Park owners',
  HEADER,
  '1,Ana Silva,ana@example.com,$215.00,0,P1',
  '2,Bo & Kit Lund,bo@example.com; kit@example.com,$215.00,$430.00,P2',
  '3,Cleo Osei,cleo@example.com; osei@example.org,$180.00,($75.50),',
  '4,Dev Rao,,$180.00,0,P4',
  'Total,,,$790.00,$354.50,',
];

async function openImport(server, openApp) {
  const page = await openApp((await createCommunity(server)).board);
  await openRosterImport(page);
  return page;
}

test('RosterImport', async ({ openApp, server }) => {
  const page = await openImport(server, openApp);
  await captureScrolledToText(page, 'Bring in your owner list', 'RosterImport');
  await chooseRosterFile(page, ROSTER_LINES);
  await captureScrolledToText(page, 'Check the columns', 'RosterImport', 'columns');
  await tapButton(page, /Parking/);
  await captureScrolledToText(page, 'Tenant phone', 'RosterImport', 'column-choices');
});

test('RosterImport from review to result', async ({ openApp, server }) => {
  const page = await openImport(server, openApp);
  await chooseRosterFile(page, ROSTER_LINES);
  await tapButton(page, 'Continue');
  await captureScrolledToText(page, 'Ready to import', 'RosterImport', 'review');
  await pickDateTime(page, 'Balances as of', '2027-01-31');
  await tapButton(page, /^Balances as of,/);
  await expect(getText(page, 'Post dues since then')).toBeVisible();
  await captureScrolledToText(page, 'Cleo Osei', 'RosterImport', 'review-units');
  await openTab(page, 'To check 1');
  await captureScrolledToText(page, 'is left out', 'RosterImport', 'review-warnings');
  await tapButton(page, 'Import 4 units');
  await captureScrolledToText(page, 'E-mail 4 invitations', 'RosterImport', 'success');
  await tapButton(page, 'E-mail 4 invitations');
  await captureScrolledToText(page, 'Sending 4 invitations', 'RosterImport', 'invitations-sent');
});

test('RosterImport with questions', async ({ openApp, server }) => {
  const community = await createCommunity(server);
  await createUnit(community, { label: 'Lot 4', duesCents: 20000, streetAddress: '40 Elm Street' });
  const page = await openApp(community.board);
  await openRosterImport(page);
  await chooseRosterFile(page, [
    'Unit,Address,Owner,Tenant,Dues,Current,31-60,Over 90,Notes',
    '4,4 Elm Street,Dev Rao,,215,215,,,',
    '5,5 Elm Street,Walt Seller,,215,,,,Sold in June',
    '6,6 Elm Street,"Harold Finch Revocable\nLiving Trust",Bo Lund,215,215,215,645,Payment plan',
  ]);
  await tapButton(page, 'Continue');
  await captureScrolledToText(page, '5 questions for you', 'RosterImport', 'questions');
  await captureScrolledToText(page, 'Lot 4 · Dues', 'RosterImport', 'questions-overwrites');
  await tapButton(page, 'Continue');
  await captureScrolledToText(page, 'Rented to Bo Lund', 'RosterImport', 'review-aged-debt');
});

test('RosterImport with extreme questions', async ({ openApp, server }) => {
  const page = await openImport(server, openApp);
  const lines = Array.from(
    { length: 1000 },
    (_, index) => `${1428 + index} North Willow Creek Drive,${LONG_NAME},Sold in June`,
  );
  await chooseRosterFile(page, ['Address,Owner,Notes', ...lines]);
  await tapButton(page, 'Continue');
  await expect(getText(page, '1,000 questions for you')).toBeVisible();
  await captureExtremeContent(page, 'RosterImport', 'questions');
});

test('RosterImport with errors', async ({ openApp, server }) => {
  const page = await openImport(server, openApp);
  await chooseRosterFile(page, ['1,Ana Silva,215']);
  await captureScrolledToText(page, "We couldn't find a list", 'RosterImport', 'error');
  await chooseRosterFile(page, [
    HEADER,
    '1,Ana Silva,ana.example.com,215,0',
    '2,Bo Lund,,215,see notes',
    ',Cleo Osei,,180,0',
  ]);
  await tapButton(page, 'Continue');
  await captureScrolledToText(page, 'Row 4', 'RosterImport', 'invalid');
});

test('RosterImport while offline and submitting', async ({ openApp, server }) => {
  const page = await openImport(server, openApp);
  await chooseRosterFile(page, ROSTER_LINES);
  await tapButton(page, 'Continue');
  await expect(getText(page, 'Ready to import')).toBeVisible();
  await captureSubmitStates(page, 'RosterImport', endpoints.importRoster, 'Import 4 units');
});

test('RosterImport with extreme content', async ({ openApp, server }) => {
  const page = await openImport(server, openApp);
  await expect(getText(page, 'Bring in your owner list')).toBeVisible();
  await captureExtremeContent(page, 'RosterImport', 'file');
  const lines = Array.from({ length: 1000 }, (_, index) => {
    const amount = index === 0 ? '123456.78' : '215';
    return `${1428 + index} North Willow Creek Drive,${LONG_NAME},${amount},${amount}`;
  });
  await chooseRosterFile(
    page,
    ['Property address,Owner of record,Monthly assessment,Balance as of December 31', ...lines],
    'North Willow Creek owner list (final) corrected copy.csv',
  );
  await expect(getText(page, 'Check the columns')).toBeVisible();
  await captureExtremeContent(page, 'RosterImport', 'columns');
  await tapButton(page, 'Continue');
  await expect(getText(page, 'Ready to import')).toBeVisible();
  await captureExtremeContent(page, 'RosterImport');
  await captureLongList(page, 'RosterImport', /148\d North Willow/);
});
