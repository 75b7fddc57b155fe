import { getCalendarDate } from '@hoa/contract';
import { compact, lowerFirst } from 'es-toolkit';
import { sql, type SqlBool } from 'kysely';
import type { Actor, Context } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import type { QrCodeBlock } from '../../../pdf';
import { readSignedToken, signToken } from '../../people/auth';
import { acceptsOnlinePayments } from '../../people/communities';

export const LINK_LIFETIME_DAYS = 180;
const LINK_LIFETIME_SECONDS = LINK_LIFETIME_DAYS * 24 * 60 * 60;
const VERSION_LENGTH = 8;

/** With `requiresRosterAddress`, a link is e-mailed only to an owner's current address. A voter roll has its own. */
export const LINK_PURPOSES = {
  pay: { path: '/pay', requiresRosterAddress: true },
  letter: { path: '/letters', requiresRosterAddress: true },
  ballot: { path: '/ballots', requiresRosterAddress: false },
  proxy: { path: '/proxies', requiresRosterAddress: false },
};

export type LinkPurpose = keyof typeof LINK_PURPOSES;

/** What a link opens. It holds no secret, so it can be stored and queued. */
export interface LinkTarget {
  purpose: LinkPurpose;
  ownershipId: string;
  /** One record of the ownership, such as a letter or a row of a voter roll. It must contain no colon. */
  recordId?: string;
}

export interface Link extends LinkTarget {
  /** Holds the token. */
  path: string;
  /** True when the link has expired or was revoked. */
  isEnded: boolean;
  /** Whoever holds the link, so `userId` is null. */
  actor: Actor;
  communityName: string;
  /** Null until the board sets it. A board member's own address is never shown. */
  contactEmail: string | null;
  timeZone: string;
  unitId: string;
  unitLabel: string;
}

/** The `email.link` of a notification about money. `getLinkLabel` adapts it to a community that takes only checks. */
export function buildPayLink(ownershipId: string): { label: string; target: LinkTarget } {
  return { label: 'View and pay', target: { purpose: 'pay', ownershipId } };
}

export async function getLinkLabel(
  context: Context,
  communityId: string,
  { label, target }: { label: string; target: LinkTarget },
): Promise<string> {
  const isCheckOnly = target.purpose === 'pay' && !(await acceptsOnlinePayments(context, communityId));
  return isCheckOnly ? 'See how to pay' : label;
}

/** A token holds this hash of its ownership's revocations. Unlike a count, it never repeats after a restore. */
const linkVersion = sql<string>`(
  select left(md5(coalesce(string_agg(id::text, '' order by id), '')), ${sql.lit(VERSION_LENGTH)})
  from link_revocations where ownership_id = ownerships.id
)`;

function signLinkUrl(context: Context, target: LinkTarget, version: string): string {
  const token = signToken(context, {
    purpose: target.purpose,
    subject: compact([target.ownershipId, version, target.recordId]).join(':'),
    lifetimeSeconds: LINK_LIFETIME_SECONDS,
  });
  return `${context.settings.publicUrl}${LINK_PURPOSES[target.purpose].path}/${token}`;
}

/** The result is a secret: never log, store or queue it. A notification takes the target in `email.link`. */
export async function createLinkUrl(
  database: Database,
  context: Context,
  target: LinkTarget,
): Promise<string> {
  const { version } = await database
    .selectFrom('ownerships')
    .select(linkVersion.as('version'))
    .where('id', '=', target.ownershipId)
    .executeTakeFirstOrThrow();
  return signLinkUrl(context, target, version);
}

/** The pay link for a PDF that is rendered when it is opened or printed. A stored PDF must not hold it. */
export async function createPayLinkBlock(
  context: Context,
  communityId: string,
  ownershipId: string,
): Promise<QrCodeBlock> {
  const link = buildPayLink(ownershipId);
  return {
    type: 'qrCode',
    url: await createLinkUrl(context.database, context, link.target),
    sections: [
      {
        heading: `Scan to ${lowerFirst(await getLinkLabel(context, communityId, link))}`,
        text: "Point your phone's camera at this code. You need no app or account.",
      },
    ],
  };
}

/** Returns undefined when `address` has lost its right to the link since its e-mail was queued. */
export async function createEmailedLinkUrl(
  context: Context,
  target: LinkTarget,
  address: string,
): Promise<string | undefined> {
  const isOwnerAddress = sql<SqlBool>`exists (
    select from residents
    left join memberships on memberships.id = residents.membership_id
    left join users on users.id = memberships.user_id
    where ownership_id = ownerships.id and resident_type = 'owner' and residents.removed_at is null
      and coalesce(residents.email, users.email) = ${address}
  )`;
  const ownership = await context.database
    .selectFrom('ownerships')
    .select(linkVersion.as('version'))
    .where('id', '=', target.ownershipId)
    .$if(LINK_PURPOSES[target.purpose].requiresRosterAddress, (query) => query.where(isOwnerAddress))
    .executeTakeFirst();
  return ownership && signLinkUrl(context, target, ownership.version);
}

/** Returns undefined when `token` is malformed or has another `purpose`, or its ownership or community is gone. */
export async function verifyLink(
  context: Context,
  purpose: LinkPurpose,
  token: string,
): Promise<Link | undefined> {
  const claims = readSignedToken(context, purpose, token);
  const [ownershipId, signedVersion, recordId] = claims?.subject.split(':') ?? [];
  if (claims === undefined || ownershipId === undefined) {
    return undefined;
  }
  const ownership = await context.database
    .selectFrom('ownerships')
    .innerJoin('units', 'units.id', 'ownerships.unitId')
    .innerJoin('communities', 'communities.id', 'ownerships.communityId')
    .select(['ownerships.communityId', 'communities.name as communityName', 'contactEmail', 'timeZone'])
    .select(['unitId', 'label as unitLabel', linkVersion.as('version')])
    .where('ownerships.id', '=', ownershipId)
    .where('communities.archivedAt', 'is', null)
    .executeTakeFirst();
  if (ownership === undefined) {
    return undefined;
  }
  const { communityId, version, ...fields } = ownership;
  const now = context.clock.getNow();
  return {
    ...fields,
    purpose,
    ownershipId,
    recordId,
    path: `${LINK_PURPOSES[purpose].path}/${token}`,
    isEnded: claims.isExpired || version !== signedVersion,
    actor: { communityId, userId: null, now, today: getCalendarDate(now, fields.timeZone) },
  };
}

/** Ends every link of `ownershipId`. Database triggers do the same at a sale and when an owner or their address goes. */
export async function revokeLinks(
  transaction: Transaction,
  { communityId }: Actor,
  ownershipId: string,
): Promise<void> {
  await transaction.insertInto('linkRevocations').values({ communityId, ownershipId }).execute();
}
