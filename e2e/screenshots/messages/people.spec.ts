import { endpoints } from '@hoa/contract';
import { readEmailCode, requestEmailChange, requestSignInLink } from '../../../apps/server/dev/sign-in-links';
import {
  deleteAccountByCode,
  sendDeletionCode,
} from '../../../apps/server/src/modules/people/members/account-deletion';
import { addRosterOwner, sellUnit } from '../../../apps/server/test/support/units';
import { createCharge, createUser } from '../../support';
import { captureDownload, capturePdf, requestToJoin } from '../../support/screenshots';
import { test } from '../../support/screenshots/messages';

test('an account, from sign-in to deletion', async ({ server, captureMessages }) => {
  const user = await createUser(server, { email: 'noor@example.com' });
  const email = 'noor.haddad@example.com';
  await captureMessages('sign-in', () => requestSignInLink(server, user.user.email));
  const change = await captureMessages('new-address', () => requestEmailChange(server, user, email));
  await captureMessages('address-changed', () => user.call(endpoints.confirmEmailChange, change));
  await captureMessages('deletion-code', () => sendDeletionCode(server.context, email, '127.0.0.1'));
  const code = readEmailCode(server, email);
  await captureMessages('deleted', () => deleteAccountByCode(server.context, email, code));
});

test('invitations past the daily limit', async ({
  server: { context },
  household: { board, unit },
  captureMessages,
}) => {
  const { settings } = context;
  context.settings = { ...settings, verifiedDailyEmailLimit: 1 };
  await addRosterOwner(unit, { email: 'marco@example.com' });
  await addRosterOwner(unit, { name: 'Elena Reyes', email: 'elena@example.com' });
  await captureMessages('default', () => board.call(endpoints.sendInvitations));
  context.settings = settings;
});

for (const [state, endpoint] of [
  ['approved', endpoints.approveJoinRequest],
  ['declined', endpoints.declineJoinRequest],
]) {
  test(`a request to join that is ${state}`, async ({
    server,
    household: { board, unit },
    captureMessages,
  }) => {
    const user = await createUser(server, { name: 'Marco Reyes', email: `marco.${state}@example.com` });
    await captureMessages('requested', () => requestToJoin(user, unit));
    const [{ id: joinRequestId }] = (await board.call(endpoints.listJoinRequests)).items;
    await captureMessages(state, () => board.call(endpoint, { joinRequestId }));
  });
}

test('a member who is promoted and removed', async ({ household: { board, owner }, captureMessages }) => {
  const { membershipId } = owner;
  await captureMessages('board', () => board.call(endpoints.updateMember, { membershipId, role: 'board' }));
  await captureMessages('removed', () => board.call(endpoints.removeMember, { membershipId }));
});

test('a sale that is undone', async ({ server, household: { board, unit, unitId }, captureMessages }) => {
  await createCharge(unit);
  const { id: resaleStatementId } = await captureMessages('resale', () =>
    board.call(endpoints.createResaleStatement, {
      unitId,
      closingDate: '2027-03-10',
      transferFeeCents: 15000,
    }),
  );
  await captureDownload(board, 'downloadResaleStatement', { resaleStatementId });
  const { id: transferId } = await captureMessages('sale', () => sellUnit(unit, '2027-03-10'));
  const [finalStatement] = server.context.mailer.sentEmails.flatMap(({ attachments }) => attachments);
  await capturePdf(finalStatement.content, 'Email-final_statement', 'attachment');
  await captureMessages('sale-undone', () =>
    board.call(endpoints.undoSale, { transferId, reason: 'Wrong unit' }),
  );
});
