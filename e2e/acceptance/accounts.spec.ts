import { randomUUID } from 'node:crypto';
import { endpoints, formatInviteCode } from '@hoa/contract';
import {
  chooseOption,
  createCommunity,
  createUnit,
  expect,
  fillFields,
  getText,
  tapButton,
  test,
} from '../support';
import { fillEmailCode, submitInviteCode } from '../support/accounts';

async function signUp(page, email = `${randomUUID()}@example.com`) {
  await tapButton(page, 'Create an account');
  await fillFields(page, { 'Your name': 'Dana Reyes', 'E-mail': email, Password: 'a long password' });
  await tapButton(page, 'Create account');
}

async function joinUnit4B(page, inviteCode) {
  await tapButton(page, 'Enter an invite code');
  await submitInviteCode(page, formatInviteCode(inviteCode).toLowerCase());
  await chooseOption(page, 'Unit 4B');
  await tapButton(page, 'Join Unit 4B');
}

test('check 1: a new community opens an empty board dashboard with an invite code', async ({ openApp }) => {
  const page = await openApp();
  await signUp(page);
  await tapButton(page, /Create a community/);
  await fillFields(page, { 'Community name': 'Maple Court', 'Late fee': '25' });
  await tapButton(page, /^Due day,/);
  await chooseOption(page, '1');

  await tapButton(page, 'Create community');

  await expect(getText(page, /^[2-9A-Z]{4} [2-9A-Z]{4}$/)).toBeVisible();
  await expect(getText(page, 'Nobody is overdue.')).toBeVisible();
});

test('check 2: a resident who joins with the code sees a $0.00 balance', async ({ server, openApp }) => {
  const community = await createCommunity(server);
  await createUnit(community, { label: '4B' });
  const page = await openApp();
  await signUp(page);

  await joinUnit4B(page, community.inviteCode);

  await expect(getText(page, 'Maple Court · Unit 4B')).toBeVisible();
  await expect(getText(page, '$0.00')).toBeVisible();
});

test('an owner on the roster ends the wait by verifying their address', async ({ server, openApp }) => {
  const email = `${randomUUID()}@example.com`;
  const community = await createCommunity(server);
  const unit = await createUnit(community, { label: '4B' });
  await community.board.call(endpoints.createResident, { unitId: unit.id, name: 'Dana Reyes', email });
  const page = await openApp();
  await signUp(page, email);
  await joinUnit4B(page, community.inviteCode);
  await tapButton(page, 'Verify e-mail');
  await fillEmailCode(page, server, email);

  await tapButton(page, 'Verify');

  await expect(getText(page, 'Maple Court · Unit 4B')).toBeVisible();
});
