import { endpoints } from '@hoa/contract';
import { createCommunity, expect, getText, openTab, pickDateTime, tapButton } from '../support';
import { chooseRosterFile, openRosterImport } from '../support/roster-import';
import { captureScreen, interceptEndpoint, LONG_NAME, NARROW_PHONE, test } from '../support/screenshots';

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

async function openImport(server, openApp, contextOptions) {
  const page = await openApp((await createCommunity(server)).board, contextOptions);
  await openRosterImport(page);
  return page;
}

async function captureStep(page, state, expectedText) {
  await getText(page, expectedText).scrollIntoViewIfNeeded();
  await captureScreen(page, 'RosterImport', state);
}

test('RosterImport', async ({ openApp, server }) => {
  const page = await openImport(server, openApp);
  await captureStep(page, 'default', 'Bring in your owner list');
  await chooseRosterFile(page, ROSTER_LINES);
  await captureStep(page, 'columns', 'Check the columns');
  await tapButton(page, /Parking/);
  await captureStep(page, 'column-choices', 'Current or past owner');
});

test('RosterImport from review to result', async ({ openApp, server }) => {
  const page = await openImport(server, openApp);
  await chooseRosterFile(page, ROSTER_LINES);
  await tapButton(page, 'Continue');
  await captureStep(page, 'review', 'Ready to import');
  await pickDateTime(page, 'Balances as of', '2027-01-31');
  await expect(getText(page, 'Post dues since then')).toBeVisible();
  await captureStep(page, 'review-units', 'Cleo Osei');
  await openTab(page, 'To check 1');
  await captureStep(page, 'review-warnings', 'is left out');
  await tapButton(page, 'Import 4 units');
  await captureStep(page, 'success', 'E-mail 4 invitations');
});

test('RosterImport with errors', async ({ openApp, server }) => {
  const page = await openImport(server, openApp);
  await chooseRosterFile(page, ['1,Ana Silva,215']);
  await captureStep(page, 'error', "We couldn't find a list");
  await chooseRosterFile(page, [
    HEADER,
    '1,Ana Silva,ana.example.com,215,0',
    '2,Bo Lund,,215,see notes',
    ',Cleo Osei,,180,0',
  ]);
  await tapButton(page, 'Continue');
  await captureStep(page, 'invalid', 'Row 4');
});

test('RosterImport while offline and submitting', async ({ openApp, server }) => {
  const page = await openImport(server, openApp);
  await chooseRosterFile(page, ROSTER_LINES);
  await tapButton(page, 'Continue');
  await expect(getText(page, 'Ready to import')).toBeVisible();
  await page.context().setOffline(true);
  await captureStep(page, 'offline', 'Connect to the internet to import.');
  await page.context().setOffline(false);
  await interceptEndpoint(page, endpoints.importRoster, 'pending');
  await tapButton(page, 'Import 4 units');
  await captureStep(page, 'submitting', 'Ready to import');
});

test('RosterImport with extreme content', async ({ openApp, server }) => {
  const page = await openImport(server, openApp, NARROW_PHONE);
  const lines = Array.from(
    { length: 1000 },
    (_, index) => `${1428 + index} North Willow Creek Drive,${LONG_NAME},123456.78,123456.78`,
  );
  await chooseRosterFile(
    page,
    ['Property address,Owner of record,Monthly assessment,Balance as of December 31', ...lines],
    'North Willow Creek owner list (final) corrected copy.csv',
  );
  await captureStep(page, 'extreme-columns', 'Check the columns');
  await tapButton(page, 'Continue');
  await captureStep(page, 'extreme', 'Ready to import');
  await captureStep(page, 'extreme-units', '1428 North Willow Creek Drive');
});
