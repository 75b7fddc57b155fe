import { randomUUID } from 'node:crypto';
import {
  endpoints,
  type EndpointInput,
  type EndpointResponse,
  type LedgerEntry,
  type ResidentType,
  type Session,
  type Unit,
} from '@hoa/contract';
import { once } from 'es-toolkit';
import { createSession, hashPassword, insertUser } from '../src/modules/people/auth';
import { linkMemberToOwnership, upsertMembership } from '../src/modules/people/communities';
import { createApiClient, type ApiClient, type Transport } from './api-client';
import type { DevContext } from './context';

// Data builders for the seed, the server tests, the end-to-end tests and the benchmark.

export const FACTORY_PASSWORD = 'maple-court';

/** Long enough that moving the clock never expires the token of a factory user. */
const FACTORY_TOKEN_LIFETIME_SECONDS = 50 * 365 * 24 * 60 * 60;

const getFactoryPasswordHash = once(() => hashPassword(FACTORY_PASSWORD));

export interface ServerHandle {
  context: DevContext;
  transport: Transport;
}

export type UserHandle = ApiClient & Session;

export interface CommunityHandle {
  server: ServerHandle;
  id: string;
  inviteCode: string;
  /** The founder. */
  board: UserHandle;
}

export interface UnitHandle extends Unit {
  community: CommunityHandle;
}

interface UserFields {
  name?: string;
  email?: string;
  isEmailVerified?: boolean;
}

export async function createUser(
  { context, transport }: ServerHandle,
  fields: UserFields = {},
): Promise<UserHandle> {
  const { name = 'Dana Reyes', email = `${randomUUID()}@example.com`, isEmailVerified = true } = fields;
  const createdAt = context.clock.getNow();
  const emailVerifiedAt = isEmailVerified ? createdAt : null;
  const passwordHash = await getFactoryPasswordHash();
  const settings = { ...context.settings, accessTokenLifetimeSeconds: FACTORY_TOKEN_LIFETIME_SECONDS };
  const session = await context.database.transaction().execute(async (transaction) => {
    const userId = await insertUser(transaction, { name, email, passwordHash, emailVerifiedAt, createdAt });
    return createSession(transaction, { ...context, settings }, userId);
  });
  return { ...session, ...createApiClient(transport, session) };
}

/** Returns `user` with a client that supplies `communityId` to every call. */
export function scopeToCommunity(server: ServerHandle, user: UserHandle, communityId: string): UserHandle {
  return { ...user, ...createApiClient(server.transport, { accessToken: user.accessToken, communityId }) };
}

export async function createCommunity(
  server: ServerHandle,
  {
    founder,
    ...fields
  }: Partial<EndpointInput<typeof endpoints.createCommunity>> & { founder?: UserFields } = {},
): Promise<CommunityHandle> {
  const user = await createUser(server, { name: 'Grace Kim', ...founder });
  const { id, inviteCode } = await user.call(endpoints.createCommunity, {
    name: 'Maple Court',
    timeZone: 'America/New_York',
    dueDay: 1,
    lateFeeCents: 2500,
    ...fields,
  });
  return { server, id, inviteCode, board: scopeToCommunity(server, user, id) };
}

export async function createUnit(
  community: CommunityHandle,
  fields: Partial<EndpointInput<typeof endpoints.createUnit>> = {},
): Promise<UnitHandle> {
  const unit = await community.board.call(endpoints.createUnit, { label: '4B', duesCents: 20000, ...fields });
  return { ...unit, community };
}

/** Creates a user who is an active member, and whom the board has on the roster of `unit`. */
export async function createResident(
  unit: UnitHandle,
  { residentType, ...fields }: UserFields & { residentType?: ResidentType } = {},
): Promise<UserHandle & { membershipId: string; residentId: string }> {
  const { server, id: communityId } = unit.community;
  const account = await createUser(server, fields);
  const identity = { communityId, userId: account.user.id, now: server.context.clock.getNow() };
  return server.context.database.transaction().execute(async (transaction) => {
    const membershipId = await upsertMembership(transaction, identity, 'active');
    await linkMemberToOwnership(transaction, { ...identity, membershipId }, unit.ownershipId, {
      residentType,
    });
    const { id: residentId } = await transaction
      .updateTable('residents')
      .set({ isCreatedByJoin: false })
      .where('membershipId', '=', membershipId)
      .returning('id')
      .executeTakeFirstOrThrow();
    return { ...scopeToCommunity(server, account, communityId), membershipId, residentId };
  });
}

export function createCharge(
  unit: UnitHandle,
  fields: Partial<EndpointInput<typeof endpoints.createCharge>> = {},
): Promise<LedgerEntry> {
  return unit.community.board.call(endpoints.createCharge, {
    unitId: unit.id,
    type: 'dues',
    amountCents: 20000,
    dueDate: '2027-03-01',
    ...fields,
  });
}

export function createBulkCharge(
  community: CommunityHandle,
  fields: Partial<EndpointInput<typeof endpoints.createBulkCharge>> = {},
): Promise<EndpointResponse<typeof endpoints.createBulkCharge>> {
  return community.board.call(endpoints.createBulkCharge, {
    selection: { type: 'all' },
    memo: 'Roof assessment',
    amountCents: 50000,
    dueDate: '2027-04-15',
    ...fields,
  });
}

/** By default, $220 for every unit from June 1, 2027. */
export function createDuesChange(
  community: CommunityHandle,
  {
    duesCents = 22000,
    ...fields
  }: Partial<EndpointInput<typeof endpoints.createBulkDuesChange>> & { duesCents?: number } = {},
): Promise<EndpointResponse<typeof endpoints.createBulkDuesChange>> {
  return community.board.call(endpoints.createBulkDuesChange, {
    selection: { type: 'all' },
    change: { type: 'amount', duesCents },
    effectiveDate: '2027-06-01',
    ...fields,
  });
}

export function createSpecialAssessment(
  community: CommunityHandle,
  fields: Partial<EndpointInput<typeof endpoints.createSpecialAssessment>> = {},
): Promise<EndpointResponse<typeof endpoints.createSpecialAssessment>> {
  return community.board.call(endpoints.createSpecialAssessment, {
    memo: 'New roof',
    totalCents: 300000,
    allocationMethod: 'equal',
    dueDates: ['2027-04-01', '2027-06-01', '2027-08-01'],
    ...fields,
  });
}

/** Gives `unit` a note first, so that it is archived even if it has no other record. */
export async function archiveUnit(unit: UnitHandle, reason = 'Entered twice'): Promise<void> {
  const { board } = unit.community;
  await board.call(endpoints.createUnitNote, { unitId: unit.id, text: 'Checked against the county plat.' });
  await board.call(endpoints.removeUnit, { unitId: unit.id, reason });
}

export function recordCheck(
  unit: UnitHandle,
  fields: Partial<EndpointInput<typeof endpoints.recordOfflinePayment>> & {
    amountCents: number;
    receivedOn: string;
  },
): Promise<EndpointResponse<typeof endpoints.recordOfflinePayment>> {
  return unit.community.board.call(endpoints.recordOfflinePayment, {
    unitId: unit.id,
    paymentMethod: 'check',
    ...fields,
  });
}

export function getLedger(unit: UnitHandle): Promise<EndpointResponse<typeof endpoints.getLedger>> {
  return unit.community.board.call(endpoints.getLedger, { unitId: unit.id });
}

export async function getBalanceCents(unit: UnitHandle): Promise<number> {
  return (await getLedger(unit)).balanceCents;
}
