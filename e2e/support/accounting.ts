import { endpoints } from '@hoa/contract';
import { expect } from '@playwright/test';
import {
  createBankTransfer,
  createDeposit,
  createExpense,
  createOtherIncome,
  setUpAccounting,
} from '../../apps/server/dev/accounting-factories';
import { createCharge, createCommunity, createUnit, recordCheck } from '../../apps/server/dev/factories';
import { createPdfFile } from '../../apps/server/dev/sample-files';
import { chooseOption, getButton, openFromTab, tapButton } from './actions';
import { LONG_ADDRESS, LONG_COMMUNITY_NAME, LONG_NAME } from './screenshots/fixtures';

export * from '../../apps/server/dev/accounting-factories';

const ORDINARY_CONTENT = {
  communityName: 'Maple Court',
  unitLabel: '4B',
  ownerName: 'Dana Reyes',
  nameSuffix: '',
  amountFactor: 1,
};

export const EXTREME_CONTENT = {
  communityName: LONG_COMMUNITY_NAME,
  unitLabel: LONG_ADDRESS,
  ownerName: LONG_NAME,
  nameSuffix: ' of Greater North Willow Creek and Cholmondeley',
  amountFactor: 301,
};

export function openBank(page, ...buttonNames) {
  return openFromTab(page, ['Money', 'Bank'], ...buttonNames);
}

/** Closes each form and screen that covers the tab bar. */
export async function returnToTabs(page) {
  const moneyTab = page.getByRole('tab', { name: 'Money', exact: true });
  const closeButton = getButton(page, 'Cancel')
    .or(page.getByRole('link', { name: /back$/i }))
    .or(getButton(page, /back$/i));
  await expect(async () => {
    if (await moneyTab.isHidden()) {
      await closeButton.first().click({ timeout: 1000 });
    }
    expect(await moneyTab.isVisible()).toBe(true);
  }).toPass({ intervals: [0], timeout: 15_000 });
}

export async function chooseCategory(page, name) {
  await tapButton(page, 'Category, Choose one');
  await chooseOption(page, name);
}

/** Creates two units with a charge, and with checks from February 26 and March 2, 3, 8 and 9. */
export async function createLedgerActivity(
  server,
  { communityName, unitLabel, ownerName, amountFactor } = ORDINARY_CONTENT,
) {
  const community = await createCommunity(server, { name: communityName });
  const units = [
    await createUnit(community, { label: unitLabel }),
    await createUnit(community, { label: '7A' }),
  ];
  for (const [index, name] of [ownerName, 'Marcus Lee'].entries()) {
    await community.board.call(endpoints.createResident, { unitId: units[index].id, name });
  }
  await createCharge(units[1], { dueDate: '2027-02-01' });
  await createCharge(units[1], { type: 'other', memo: 'Clubhouse rental', amountCents: 7500 * amountFactor });
  const checks = [];
  for (const [index, date] of ['02-26', '03-02', '03-03', '03-08', '03-09'].entries()) {
    const check = {
      amountCents: 20000 * amountFactor,
      receivedOn: `2027-${date}`,
      checkNumber: `50${index}`,
    };
    checks.push(await recordCheck(units[index % 2], check));
  }
  return { community, board: community.board, unit: units[0], checks };
}

async function createRepairExpense(accounting, unit, { nameSuffix, amountFactor }) {
  const { board } = accounting.community;
  const request = await board.call(endpoints.createRequest, {
    unitId: unit.id,
    title: 'Sprinkler leak',
    category: 'plumbing',
  });
  const receipt = await board.call(endpoints.createAttachment, {
    file: createPdfFile(86_016),
    fileName: 'Invoice 2291.pdf',
  });
  await createExpense(accounting, {
    paidOn: '2027-03-09',
    payeeName: `Ace Plumbing${nameSuffix}`,
    checkNumber: '1041',
    lines: [
      { glAccountId: accounting.getCategoryId('Repairs and maintenance'), amountCents: 32500 * amountFactor },
      { glAccountId: accounting.getCategoryId('Pool and amenities'), amountCents: 8760 * amountFactor },
    ],
    requestId: request.id,
    attachmentIds: [receipt.id],
  });
}

/** Creates a community with accounting from January, one record of each kind, and two undeposited checks. */
export async function createBankActivity(server, content = ORDINARY_CONTENT) {
  const { nameSuffix, amountFactor } = content;
  const { community, board, unit, checks } = await createLedgerActivity(server, content);
  const accounting = await setUpAccounting(community, {
    startDate: '2027-01-01',
    bankAccounts: [
      {
        name: `Operating${nameSuffix}`,
        fund: 'operating',
        lastFourDigits: '4821',
        openingBalanceCents: 2390615 * amountFactor,
      },
      { name: 'Reserves', fund: 'reserve', lastFourDigits: '7730', openingBalanceCents: 11841225 },
    ],
  });
  await createExpense(accounting, { paidOn: '2027-02-05', amountCents: 18500, paymentMethod: 'bank' });
  await createOtherIncome(accounting, {
    bankAccountId: accounting.operatingId,
    receivedOn: '2027-01-31',
    amountCents: 41670 * amountFactor,
    payerName: `First Ohio Bank${nameSuffix}`,
  });
  await createBankTransfer(accounting, { transferredOn: '2027-03-01', amountCents: 150000 * amountFactor });
  await createDeposit(accounting, checks.slice(0, 3), { depositedOn: '2027-03-04' });
  await createRepairExpense(accounting, unit, content);
  return { community, board, accounting, checks };
}
