import { endpoints, LIMITS } from '@hoa/contract';
import { fillFields, getText, openFromTab, openTab, tapButton } from '../support';
import { choosePhotos } from '../support/photos';
import {
  captureExtremeContent,
  captureRevokedAccess,
  captureScreen,
  captureScrolledToText,
  captureSubmitStates,
  captureWithText,
  createExtremeCommunity,
  test,
} from '../support/screenshots';
import {
  createEscalatedViolation,
  createHousehold,
  createOverdueNotice,
  LONG_RULE,
} from '../support/violations';

test('ViolationEditor', async ({ openApp, demo }) => {
  const page = await openApp(demo.board);
  await openFromTab(page, 'Violations', 'Log a violation');
  await captureWithText(page, 'Luis Peña', 'ViolationEditor');
  await tapButton(page, /Luis Peña/);
  await tapButton(page, 'Save and review');
  await captureWithText(page, 'Enter a category', 'ViolationEditor', 'invalid');
  await tapButton(page, 'Trash bins');
  await choosePhotos(page, ['bins']);
  await captureScreen(page, 'ViolationEditor', 'filled');
  await captureScrolledToText(page, 'Save this rule for next time', 'ViolationEditor', 'rule');
  await captureSubmitStates(page, 'ViolationEditor', endpoints.createViolation, 'Save and review');
});

test('ViolationEditor after a notice', async ({ openApp, demo }) => {
  const page = await openApp(demo.board);
  await openFromTab(page, 'Violations', /Fence repair/, 'Edit');
  await captureWithText(page, 'stays as it was issued', 'ViolationEditor', 'noticed');
  await captureRevokedAccess(page, 'ViolationEditor', endpoints.getViolation);
});

test('SavedRuleEditor', async ({ openApp, demo }) => {
  const page = await openApp(demo.board);
  await openFromTab(page, 'Violations', 'Saved rules', /Trash bins/);
  await captureWithText(page, 'Delete rule', 'SavedRuleEditor');
  await fillFields(page, { Category: '' });
  await tapButton(page, 'Save rule');
  await captureWithText(page, 'Enter a category', 'SavedRuleEditor', 'invalid');
  await fillFields(page, { Category: 'Trash and recycling bins' });
  await captureSubmitStates(page, 'SavedRuleEditor', endpoints.updateSavedRule, 'Save rule');
});

test('ViolationOutcome', async ({ openApp, demo }) => {
  const page = await openApp(demo.board);
  await openFromTab(page, 'Violations', /Fence repair/, 'Mark as fixed');
  await captureWithText(page, 'This ends the violation.', 'ViolationOutcome', 'fixed');
  await tapButton(page, 'Cancel');
  await tapButton(page, 'Escalate');
  await captureWithText(page, 'This is the step before a fine.', 'ViolationOutcome');
  await fillFields(page, { Note: 'Still broken. '.repeat(LIMITS.descriptionLength / 10) });
  await tapButton(page, 'Escalate');
  await captureWithText(page, 'Use at most', 'ViolationOutcome', 'invalid');
  await fillFields(page, { Note: 'Still broken on Tuesday.' });
  await captureSubmitStates(page, 'ViolationOutcome', endpoints.setViolationStatus, 'Escalate');
  await captureRevokedAccess(page, 'ViolationOutcome', endpoints.getViolation);
});

test('a violation whose notice needs mailing', async ({ openApp, demo }) => {
  const page = await openApp(demo.board);
  await openFromTab(page, 'Violations', /Lawn care/);
  await captureWithText(page, 'starts when you mail it', 'Violation', 'needs-mailing');
  await tapButton(page, /Close violation/);
  await captureWithText(page, 'reminded to mail it', 'ViolationOutcome', 'needs-mailing');
});

test('AddFine', async ({ openApp, server }) => {
  const { board, unit } = await createHousehold(server);
  await createEscalatedViolation(unit);
  const page = await openApp(board);
  await openTab(page, 'Violations');
  await openTab(page, 'Issued 1');
  await tapButton(page, /Fence repair/);
  await tapButton(page, 'Add a fine');
  await captureWithText(page, 'Preview the letter', 'AddFine');
  await tapButton(page, 'Preview the letter');
  await captureWithText(page, 'Enter an amount', 'AddFine', 'invalid');
  await fillFields(page, { Amount: '50' });
  await tapButton(page, 'Preview the letter');
  await captureWithText(page, 'Why there is a fine', 'AddFine', 'review');
  await captureSubmitStates(page, 'AddFine', endpoints.addViolationFine, 'Send and post the fine');
  await captureRevokedAccess(page, 'AddFine', endpoints.getViolation);
});

test('an escalation with extreme content', async ({ openApp, server }) => {
  const { community, unit } = await createExtremeCommunity(server);
  await createOverdueNotice(unit, LONG_RULE);
  const page = await openApp(community.board);
  await openTab(page, 'Violations');
  await getText(page, 'Needs you 1').waitFor();
  await captureExtremeContent(page, 'ViolationsTab');
  await tapButton(page, /Unapproved/);
  await getText(page, 'Mark as fixed').waitFor();
  await captureExtremeContent(page, 'Violation');
  await tapButton(page, 'Escalate');
  await fillFields(page, {
    Note: 'Nothing had changed on March 9, and the board voted four to one to go ahead.',
  });
  await captureExtremeContent(page, 'ViolationOutcome');
  await tapButton(page, 'Escalate');
  await captureWithText(page, 'Add a fine, or close this.', 'ViolationOutcome', 'success');
  await tapButton(page, 'Add a fine');
  await fillFields(page, { Amount: '123,456.78' });
  await captureExtremeContent(page, 'AddFine');
  await tapButton(page, 'Preview the letter');
  await tapButton(page, 'Send and post the fine');
  await captureScrolledToText(page, '$123,456.78 fine', 'AddFine', 'success');
});
