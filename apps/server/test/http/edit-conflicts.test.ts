import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { createCommunity } from '../../dev/factories';
import { operations } from '../access/expectations';
import { createPopulatedCommunity } from '../access/support/community';
import { createIsolatedRunner } from '../access/support/isolated-runner';
import { createSharedServer } from '../access/support/shared-server';

/** For each update, a field and two values that two people give it. */
const COMPETING_EDITS = {
  assignRequest: ['assignee', 'Ace Plumbing', 'Best Plumbing'],
  saveBudget: ['reserveContributionCents', 1100, 1200],
  updateAccountingSetup: ['reserveTransferCents', 1100, 1200],
  updateAgendaItem: ['note', 'First', 'Second'],
  updateAnnouncement: ['title', 'First', 'Second'],
  updateApplication: ['description', 'First', 'Second'],
  updateBankAccount: ['name', 'First', 'Second'],
  updateBankTransfer: ['amountCents', 1100, 1200],
  updateBillingSettings: ['lateFeeCents', 1100, 1200],
  updateBoardMember: ['office', 'First', 'Second'],
  updateCommunity: ['name', 'First', 'Second'],
  updateDeadline: ['title', 'First', 'Second'],
  updateDeposit: ['memo', 'First', 'Second'],
  updateDocument: ['title', 'First', 'Second'],
  updateElection: ['title', 'First', 'Second'],
  updateEntryAccounting: ['bankDate', '2027-02-03', '2027-02-04'],
  updateEvent: ['start', '2027-06-05T14:00:00Z', '2027-06-05T15:00:00Z'],
  updateLetterWording: ['passages', [{ key: 'note', text: 'First' }], [{ key: 'note', text: 'Second' }]],
  updateMailing: ['trackingNumber', '9401', '9402'],
  updateExpense: ['payeeName', 'First', 'Second'],
  updateGlAccount: ['name', 'First', 'Second'],
  updateMeeting: ['location', 'First', 'Second'],
  updateMotion: ['text', 'First', 'Second'],
  updateOtherIncome: ['amountCents', 1100, 1200],
  updateResident: ['mailingAddress', 'Box 1', 'Box 2'],
  setCollectionHold: ['startDate', '2027-02-01', '2027-02-02'],
  updateSavedRule: ['ruleText', 'First', 'Second'],
  updateUnit: ['duesCents', 1100, 1200],
  updateUnitNote: ['text', 'First', 'Second'],
  updateVendor: ['name', 'First', 'Second'],
  updateViolation: ['description', 'First', 'Second'],
};

/** Each update that cannot overwrite a change unseen, with the reason. */
const UPDATES_WITHOUT_REVISION = {
  enableAutopay: 'Activates the setup that it names',
  saveMinutes: 'Has its own revision, and answers minutes_conflict',
  setAttendance: 'Sets one two-state value',
  setCheckIn: 'Sets one two-state value',
  setHolderCheckIn: 'Sets one two-state value',
  setDeliveryPreference: "Sets one of the caller's own values",
  setNotificationPreference: "Sets one of the caller's own values",
  setPassword: "Sets one of the caller's own values",
  setPaymentMethods: 'Sets one choice, and logs each change',
  setRsvp: "Sets one of the caller's own values",
  updateMe: "Sets one of the caller's own values",
  updateMember: 'Sets one two-state value',
  updateSpecialAssessment: 'Sets one two-state value',
  updateShares: 'Has the revision of a whole list, which the tests of shares cover',
  updateProcessorTransaction: 'Takes only ids, so its own tests cover its edit conflict',
  updateReconciliation: 'Changes only attachments; reconciliations.test.ts checks its conflict',
};

const server = await createSharedServer();
const { callers, records } = await createPopulatedCommunity(server);
const runIsolated = await createIsolatedRunner(server);

/** Sends two updates that were both edited from revision 0, and returns the response to the second. */
function sendBoth(endpoint, firstInput, secondInput) {
  return runIsolated(async () => {
    await callers.board.call(endpoint, { baseRevision: 0, ...firstInput });
    return callers.board.send(endpoint, { baseRevision: 0, ...secondInput });
  });
}

test('every update detects an edit conflict or is listed with a reason', () => {
  const updateNames = Object.keys(endpoints).filter((name) =>
    ['PUT', 'PATCH'].includes(endpoints[name].method),
  );

  expect(Object.keys({ ...COMPETING_EDITS, ...UPDATES_WITHOUT_REVISION }).sort()).toEqual(updateNames.sort());
});

describe.each(operations.filter(({ name }) => name in COMPETING_EDITS))('$name', (operation) => {
  const [fieldName, firstValue, secondValue] = COMPETING_EDITS[operation.name];
  const input = { ...operation.buildInput(records), [fieldName]: firstValue };

  test('refuses to overwrite a later change', async () => {
    const response = await sendBoth(operation.endpoint, input, { ...input, [fieldName]: secondValue });

    expect(response).toMatchObject({ statusCode: 409, body: { code: 'edit_conflict' } });
  });

  test('accepts a repeat after a lost response', async () => {
    const { statusCode } = await sendBoth(operation.endpoint, input, input);

    expect(statusCode).toBeOneOf([200, 204]);
  });
});

test('changes to different fields both stay', async () => {
  const { documentId } = records;

  const { body } = await sendBoth(
    endpoints.updateDocument,
    { documentId, visibility: 'board' },
    { documentId, title: 'Rules' },
  );

  expect(body).toMatchObject({ visibility: 'board', title: 'Rules', revision: 2 });
});

test('an update without baseRevision overwrites', async () => {
  const { documentId } = records;

  const { body } = await sendBoth(
    endpoints.updateDocument,
    { documentId, title: 'First' },
    { documentId, title: 'Second', baseRevision: undefined },
  );

  expect(body.title).toBe('Second');
});

test('a change to the late fee does not undo a later change to the first month of billing', async () => {
  const { board } = await createCommunity(server);
  const settings = await board.call(endpoints.getBillingSettings);
  const input = { ...settings, baseRevision: settings.revision, firstDueMonth: settings.nextDueDate };
  await board.call(endpoints.updateBillingSettings, { ...input, firstDueMonth: '2027-12-01' });

  const { body } = await board.send(endpoints.updateBillingSettings, { ...input, lateFeeCents: 1100 });

  expect(body.code).toBe('edit_conflict');
});
