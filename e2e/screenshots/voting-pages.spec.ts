import { endpoints } from '@hoa/contract';
import { fillFields, tapButton } from '../support';
import { captureServerPage, test } from '../support/screenshots';
import { createVotingFixture, markChoice, waitForVotingLink } from '../support/voting';

test('BallotPage', async ({ page, server }) => {
  const { email } = (await createVotingFixture(server)).owner.user;
  await page.goto(await waitForVotingLink(server, email, 'Your ballot: Board election'));
  await captureServerPage(page, 'Review my ballot', 'BallotPage');
  for (const name of ['Ruth Abrams', 'Omar Haddad', 'Mai Nguyễn']) {
    await markChoice(page, name);
  }
  await tapButton(page, 'Review my ballot');
  await captureServerPage(page, 'You can choose only 2', 'BallotPage', 'invalid');
  await markChoice(page, 'Omar Haddad');
  await tapButton(page, 'Review my ballot');
  await captureServerPage(page, 'Check your choices.', 'BallotPage', 'review');
  await tapButton(page, 'Cast my ballot');
  await captureServerPage(page, 'Your home has voted', 'BallotPage', 'success');
  await page.goto(await waitForVotingLink(server, email, 'The result is in'));
  await captureServerPage(page, 'are tied.', 'BallotPage', 'result');
});

test('ProxyPage and the renewal of both links', async ({ page, server }) => {
  const { board, owner } = await createVotingFixture(server, { needsNotice: true });
  const proxyUrl = await waitForVotingLink(server, owner.user.email, "Can't come?");
  const ballotUrl = await waitForVotingLink(server, owner.user.email, 'Your ballot');
  await page.goto(proxyUrl);
  await captureServerPage(page, 'Name this proxy', 'ProxyPage');
  await fillFields(page, { 'Who will stand in for you?': ' ' });
  await tapButton(page, 'Name this proxy');
  await captureServerPage(page, 'Enter their full name.', 'ProxyPage', 'invalid');
  await fillFields(page, { 'Who will stand in for you?': 'Grace Kim' });
  await tapButton(page, 'Name this proxy');
  await captureServerPage(page, 'Grace Kim is your proxy', 'ProxyPage', 'success');

  const {
    items: [unit],
  } = await board.call(endpoints.listUnits);
  await board.call(endpoints.resetLinks, { unitId: unit.id });
  for (const [pageName, url] of Object.entries({
    BallotRenewalPage: ballotUrl,
    ProxyRenewalPage: proxyUrl,
  })) {
    await page.goto(url);
    await tapButton(page, 'E-mail a new link');
    await captureServerPage(page, 'Check your e-mail', pageName);
  }
});
