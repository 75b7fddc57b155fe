import type { Context } from '../../../context';
import type { Database } from '../../../db/connection';
import { ConflictError } from '../../../errors';
import type { Route } from '../../../http/route';
import type { PageResponse } from '../../../pages/page';
import { renderMessagePage } from '../../../pages/templates';
import { defineRenewalPage, respondToLink, type Link } from '../../platform/links';
import { enqueueNotification } from '../../platform/notifications';
import { buildVoterEmail } from './notifications';
import { getRoll, type Roll, type RollScope } from './rolls';
import { findVoter, type StoredVoter } from './voters';

type VoterLinkPurpose = 'ballot' | 'proxy';

export interface VoterLink extends Link {
  /** The election of a ballot link, or the meeting of a proxy link. */
  refId: string;
  roll: Roll;
  voter: StoredVoter;
}

const REPLACED_LINK_MESSAGE =
  'The voter list has changed since it was sent. Look for a newer e-mail, or ask your board.';

/** Returns undefined once the row that `link` names has been replaced, or its unit sold. */
async function findVoterLink(database: Database, link: Link): Promise<VoterLink | undefined> {
  const [voterId, refId] = link.recordId?.split('.') ?? [];
  if (voterId === undefined || refId === undefined) {
    return undefined;
  }
  const row = await database
    .selectFrom('voters')
    .select('rollId')
    .where('id', '=', voterId)
    .executeTakeFirst();
  const roll = row && (await getRoll(database, link.actor.communityId, row.rollId));
  const voter = roll && (await findVoter(database, roll, link.unitId));
  return roll && voter?.id === voterId && !voter.isSold ? { ...link, refId, roll, voter } : undefined;
}

/** Like `respondToLink`, for a link that names a row of a roll. */
export function respondToVoterLink(
  context: Context,
  purpose: VoterLinkPurpose,
  token: string,
  respond: (link: VoterLink) => PageResponse | Promise<PageResponse>,
): Promise<PageResponse> {
  return respondToLink(context, purpose, token, async (link) => {
    const voterLink = await findVoterLink(context.database, link);
    return voterLink === undefined
      ? {
          ...renderMessagePage({ title: 'This link has ended', message: REPLACED_LINK_MESSAGE }),
          statusCode: 410,
        }
      : respond(voterLink);
  });
}

/** Reads the row of `link` again under the lock, since a sale or a correction may just have ended it. */
export async function getLinkedVoter(
  { transaction, roll }: RollScope,
  link: VoterLink,
): Promise<StoredVoter> {
  const voter = await findVoter(transaction, roll, link.unitId);
  if (voter?.id !== link.voter.id || voter.isSold) {
    throw new ConflictError('link_ended', `This link has ended. ${REPLACED_LINK_MESSAGE}`);
  }
  return voter;
}

/** Sends the new link to the addresses on the roll. */
export function defineVoterRenewalPage(purpose: VoterLinkPurpose): Route {
  return defineRenewalPage(purpose, async ({ database, jobQueue }, link) => {
    const voterLink = await findVoterLink(database, link);
    if (voterLink === undefined) {
      return;
    }
    const { roll, voter, refId } = voterLink;
    const subject = [roll.meeting, ...roll.elections].find((record) => record?.id === refId);
    const notification = buildVoterEmail(roll, voter, {
      kind: purpose === 'ballot' ? 'ballot' : 'meeting',
      refId,
      title: subject?.title ?? link.communityName,
      heading: `Your new ${purpose} link`,
      paragraphs: [
        "Someone opened a link that had ended, and asked for a new one. If that wasn't you, there is nothing to do.",
      ],
      linkLabel: `Open your ${purpose}`,
    });
    await database
      .transaction()
      .execute((transaction) => enqueueNotification(transaction, jobQueue, notification));
  });
}
