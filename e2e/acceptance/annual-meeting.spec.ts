import { randomUUID } from 'node:crypto';
import { endpoints } from '@hoa/contract';
import {
  chooseOption,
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
import { markChoice, waitForVotingLink } from '../support/voting';

/** Dana owns 1A and 1B, Harriet of 1C has only an e-mail address, and Walter of 1D and Doris of 1E have none. */
async function createRoster(server) {
  const community = await createCommunity(server);
  const { board, inviteCode } = community;
  const units = {};
  for (const label of ['1A', '1B', '1C', '1D', '1E']) {
    units[label] = await createUnit(community, { label });
  }
  const dana = await createResident(units['1A']);
  await dana.call(endpoints.joinCommunity, { inviteCode, unitId: units['1B'].id });
  const harrietEmail = `${randomUUID()}@example.com`;
  await board.call(endpoints.createResident, {
    unitId: units['1C'].id,
    name: 'Harriet Lowell',
    email: harrietEmail,
  });
  await board.call(endpoints.createResident, { unitId: units['1D'].id, name: 'Walter Boyd' });
  await board.call(endpoints.createResident, { unitId: units['1E'].id, name: 'Doris Vance' });
  return { board, dana, harrietEmail };
}

async function planMeeting(page) {
  await openFromTab(page, 'More', /^Meetings/, 'Plan a meeting');
  await chooseOption(page, 'Annual');
  await pickDateTime(page, 'Date', '2027-03-30');
  await fillFields(page, { 'Quorum, in percent': '100' });
  await tapButton(page, 'Create meeting');
  await openFromTab(page, 'Votes', 'Add a vote');
  await fillFields(page, {
    Title: 'Board election',
    'The question': 'Who should join the board?',
    'Choice 1': 'Ruth Abrams',
    'Choice 2': 'Omar Haddad',
  });
  await tapButton(page, 'Save draft');
  await expect(getText(page, 'On the ballot')).toBeVisible();
  await tapBackButton(page);
  await openFromTab(
    page,
    'Agenda',
    /^Send the notice/,
    'Preview the notice',
    'This list is right',
    'Send to every home',
  );
  await expect(getText(page, '5 more homes for a quorum')).toBeVisible();
}

async function castBallotFor(page, name) {
  await page.getByRole('radio', { name }).click();
  await tapButton(page, 'Review my ballot');
  await tapButton(page, 'Cast my ballot');
}

async function reachQuorumAtDoor(page) {
  await openFromTab(page, 'More', /^Meetings/, /2027 annual meeting/);
  await expect(getText(page, '2 more homes for a quorum')).toBeVisible();
  await markChoice(page, 'Unit 1D is here');
  await tapButton(page, 'Add a paper proxy');
  await expect(getText(page, 'Whose proxy is it?')).toBeVisible();
  await tapButton(page, /Doris Vance/);
  await fillFields(page, { 'Who holds it?': 'Walter Boyd' });
  await tapButton(page, 'Add this proxy');
  await expect(getText(page, '1 here, 1 by proxy, 3 by ballot')).toBeVisible();
}

async function closeAndCount(page) {
  await openFromTab(page, 'Votes', /^Board election/, /^Voter list/);
  await markChoice(page, 'Unit 1D has voted');
  await expect(getText(page, '4 of 5 homes voted')).toBeVisible();
  await tapBackButton(page);
  await tapButton(page, 'Close voting');
  await tapButton(page, 'Count the paper ballots');
  await fillFields(page, {
    'Ruth Abrams': '1',
    'Omar Haddad': '0',
    'Who witnessed the count?': 'Walter Boyd',
  });
  await tapButton(page, 'Save the count');
  await expect(getText(page, '3 votes')).toBeVisible();
  await tapBackButton(page);
}

test('an annual meeting goes from its notice to a result in the minutes', async ({
  server,
  openApp,
  page: linkPage,
}) => {
  test.slow();
  const { board, dana, harrietEmail } = await createRoster(server);

  await test.step('the secretary sends the notice', async () => planMeeting(await openApp(board)));

  await test.step('an owner of two homes votes for each', async () => {
    const page = await openApp(dana);
    await tapButton(page, /^Board election.*Unit 1A/);
    await castBallotFor(page, 'Ruth Abrams');
    await tapButton(page, 'Vote for Unit 1B');
    await castBallotFor(page, 'Ruth Abrams');
    await expect(getText(page, 'Unit 1B has voted.')).toBeVisible();
  });

  await test.step('an owner without an account votes by link', async () => {
    await linkPage.goto(await waitForVotingLink(server, harrietEmail, 'Your ballot'));
    await castBallotFor(linkPage, 'Omar Haddad');
    await expect(getText(linkPage, 'Your home has voted')).toBeVisible();
  });

  await test.step('the secretary runs the meeting', async () => {
    server.context.clock.runFrom('2027-03-30T23:05:00.000Z');
    const page = await openApp(board);
    await reachQuorumAtDoor(page);
    await closeAndCount(page);
    await tapButton(page, 'Publish');
    await expect(getText(page, 'Ruth Abrams won.')).toBeVisible();
    await tapButton(page, 'Publish to residents');
    await expect(getText(page, 'Minutes published.')).toBeVisible();
  });

  await linkPage.reload();
  await expect(getText(linkPage, 'Ruth Abrams won.')).toBeVisible();
});
