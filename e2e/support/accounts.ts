import { endpoints, getAppLinkPath } from '@hoa/contract';
import { expect } from '@playwright/test';
import { readEmailCode } from '../../apps/server/dev/sign-in-links';
import { fillFields, getText, tapButton } from './actions';

export function openLink(page, link) {
  return page.evaluate((path) => location.assign(`#${path}`), getAppLinkPath(link));
}

export async function submitInviteCode(page, inviteCode) {
  await fillFields(page, { 'Invite code': inviteCode });
  await tapButton(page, 'Continue');
}

/** Waits for the code form, and types the code that `server` last sent to `email`. */
export async function fillEmailCode(page, server, email) {
  await expect(getText(page, 'Check your e-mail')).toBeVisible();
  await fillFields(page, { '6-digit code': readEmailCode(server, email) });
}

/** The labels run from 1 to `unitCount`. */
export function createNumberedUnits(community, unitCount) {
  const units = Array.from({ length: unitCount }, (_, index) => ({
    label: `${index + 1}`,
    duesCents: 20000,
  }));
  return community.board.call(endpoints.createUnits, { units });
}
