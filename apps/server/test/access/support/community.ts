import { endpoints } from '@hoa/contract';
import { createApiClient } from '../../../dev/api-client';
import { drainQueues } from '../../../dev/context';
import {
  archiveUnit,
  createBulkCharge,
  createCommunity,
  createDuesChange,
  createResident,
  createSpecialAssessment,
  createUnit,
  createUser,
} from '../../../dev/factories';
import { requestEmailChange, requestSignInLink } from '../../../dev/sign-in-links';
import { createBoardMember, sellUnit } from '../../support/units';
import { createAccountingRecords } from './accounting-records';
import { createCollectionRecords } from './collection-records';
import { createBoardRecords, createOwnershipRecords, createSharedRecords, getToday } from './records';
import { createNoticedMeetingRecords, createVotingRecords } from './voting-records';

export const SELLER_NAME = 'Sam Seller';
export const BUYER_NAME = 'Bea Buyer';
export const BOARD_ONLY_TITLE = 'For the board only';

export async function createPendingJoiner(unit) {
  const { server, inviteCode } = unit.community;
  const user = await createUser(server);
  await user.call(endpoints.joinCommunity, { inviteCode, unitId: unit.id });
  const { memberships } = await user.call(endpoints.getMe);
  return { ...user, joinRequestId: memberships[0].joinRequests[0].id };
}

/**
 * Creates a community in which Unit 4B was sold. `records` has the ids of the community's and the buyer's
 * records, and `sellerRecords` has the seller's under the same keys.
 *
 * Each caller has the strongest claim that must still fail: the demoted board member founded the community and
 * wrote its records, the removed member was on the board and lived in 4B, the pending joiner asked for 4B, the
 * seller still owns another unit, and the tenant rents 4B from the buyer.
 */
export async function createPopulatedCommunity(server) {
  server.context.clock.freezeAt('2027-01-07T17:00:00Z');
  const community = await createCommunity(server, { stateCode: 'UT' });
  const founder = community.board;
  const unit = await createUnit(community, { label: '4B' });
  const neighborUnit = await createUnit(community, { label: '5A' });
  const neighbor = await createResident(neighborUnit);
  const boardUnit = await createUnit(community, { label: '6C' });
  const board = await createBoardMember(boardUnit);
  // The last board member could not delete their account.
  await createBoardMember(boardUnit);
  const invitee = await founder.call(endpoints.createResident, {
    unitId: boardUnit.id,
    name: 'Ivy Lund',
    email: 'ivy@example.com',
  });

  const noticedMeetingRecords = await createNoticedMeetingRecords(community);

  // No announcement reaches a vacant unit.
  const assessedUnit = await createUnit(community, { label: '7A' });
  const vacantUnit = await createUnit(community, { label: '7B' });
  const archivedUnit = await createUnit(community, { label: '7C' });
  await archiveUnit(archivedUnit);
  const bulkCharge = await createBulkCharge(community, {
    selection: { type: 'units', unitIds: [boardUnit.id] },
  });

  // A list needs two items to have a cursor.
  const selection = { type: 'units', unitIds: [boardUnit.id, assessedUnit.id] };
  await createDuesChange(community, { selection, duesCents: 21000, effectiveDate: '2027-10-01' });
  const duesChange = await createDuesChange(community, { selection, effectiveDate: '2028-01-01' });
  await createSpecialAssessment(community, { selection, memo: 'New fence', dueDates: ['2027-10-01'] });
  const specialAssessment = await createSpecialAssessment(community, {
    selection,
    dueDates: ['2027-02-01', '2028-01-01'],
  });

  const seller = await createResident(unit, { name: SELLER_NAME });
  const sellerRecords = await createOwnershipRecords(unit, seller);
  const { id: keptUnitId } = await createUnit(community, { label: '3S' });
  await seller.call(endpoints.joinCommunity, { inviteCode: community.inviteCode, unitId: keptUnitId });
  const undoableSale = await sellUnit(await createUnit(community, { label: '3T' }), getToday(server));
  await founder.call(endpoints.rebuildDailyReport);
  const buyerFields = { name: BUYER_NAME, email: `buyer-${community.id}@example.com` };
  const { buyerOwnershipId } = await sellUnit(unit, getToday(server), { buyer: buyerFields });
  const buyer = await createResident({ ...unit, ownershipId: buyerOwnershipId }, buyerFields);
  const buyerRecords = await createOwnershipRecords(unit, buyer);
  const tenant = await createResident(
    { ...unit, ownershipId: buyerOwnershipId },
    { name: 'Theo Tenant', residentType: 'tenant' },
  );
  const boardRecords = await createBoardRecords(unit, BOARD_ONLY_TITLE);
  const collectionRecords = await createCollectionRecords(community);
  const accountingRecords = await createAccountingRecords(boardUnit, BOARD_ONLY_TITLE);
  const sharedRecords = await createSharedRecords(community);
  const votingRecords = await createVotingRecords(community, {
    homes: [
      { unit: boardUnit, owner: board },
      { unit, owner: buyer },
    ],
    changedUnit: neighborUnit,
    draftTitle: BOARD_ONLY_TITLE,
  });

  const pendingJoiner = await createPendingJoiner(unit);
  const removedMember = await createBoardMember({ ...unit, ownershipId: buyerRecords.ownershipId });
  await board.call(endpoints.removeMember, { membershipId: removedMember.membershipId });
  const { memberships } = await founder.call(endpoints.getMe);
  await board.call(endpoints.updateMember, { membershipId: memberships[0].id, role: 'resident' });
  await drainQueues(server.context);
  const outsiderCommunity = await createCommunity(server, { name: 'Oak Ridge' });
  const signInLink = await requestSignInLink(server, buyer.user.email);
  const emailChange = await requestEmailChange(server, buyer, `new-${community.id}@example.com`);

  return {
    unit: { ...unit, ownershipId: buyerRecords.ownershipId, community: { ...community, board } },
    callers: {
      nobody: createApiClient(server.transport),
      outsider: outsiderCommunity.board,
      pendingJoiner,
      removedMember,
      demotedBoardMember: founder,
      neighbor,
      seller,
      tenant,
      buyer,
      board,
    },
    sellerRecords: { ...sellerRecords, formerOwnershipId: sellerRecords.ownershipId },
    buyerRecords,
    boardRecords,
    records: {
      ...buyerRecords,
      ...boardRecords,
      ...collectionRecords,
      ...accountingRecords,
      ...sharedRecords,
      ...noticedMeetingRecords,
      ...votingRecords,
      communityId: community.id,
      inviteCode: community.inviteCode,
      unitId: unit.id,
      vacantUnitId: vacantUnit.id,
      archivedUnitId: archivedUnit.id,
      bulkChargeId: bulkCharge.id,
      duesChangeId: duesChange.id,
      specialAssessmentId: specialAssessment.id,
      membershipId: buyer.membershipId,
      boardMembershipId: board.membershipId,
      inviteeId: invitee.id,
      transferId: undoableSale.id,
      neighborUnitId: neighborUnit.id,
      neighborOwnershipId: neighborUnit.ownershipId,
      tenantId: tenant.residentId,
      unlinkedResidentId: removedMember.residentId,
      joinRequestId: pendingJoiner.joinRequestId,
      email: buyer.user.email,
      refreshToken: buyer.refreshToken,
      signInCode: signInLink.code,
      signInToken: signInLink.token,
      newEmail: emailChange.email,
      emailChangeCode: emailChange.code,
      outsiderCommunityId: outsiderCommunity.id,
      today: getToday(server),
    },
  };
}
