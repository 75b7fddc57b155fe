import { randomUUID } from 'node:crypto';
import { endpoints, getCalendarDate, type LetterDetail } from '@hoa/contract';
import type { Actor } from '../src/context';
import { addressLetter, issueLetter, type LetterDraft } from '../src/modules/platform/letters';
import type { CommunityHandle, UnitHandle } from './factories';

/** The founder, at the server's current time. */
export function buildBoardActor({ id, server, board }: CommunityHandle): Actor {
  const now = server.context.clock.getNow();
  return { communityId: id, userId: board.user.id, now, today: getCalendarDate(now, 'America/New_York') };
}

/** Returns a routine letter that is also e-mailed. */
export function buildLetterDraft(unit: UnitHandle, fields: Partial<LetterDraft> = {}): LetterDraft {
  return {
    kind: 'announcement',
    ownershipId: unit.ownershipId,
    matterId: randomUUID(),
    title: 'Announcement',
    subject: 'Pool rules',
    details: [],
    sections: [{ heading: '', text: 'No glass at the pool.' }],
    paperRule: 'when_needed',
    email: { subject: 'Pool rules', heading: 'Pool rules', paragraphs: [] },
    ...fields,
  };
}

/** Issues a letter as a feature does. */
export async function createLetter(
  unit: UnitHandle,
  fields: Partial<LetterDraft> = {},
): Promise<LetterDetail> {
  const { server, board } = unit.community;
  const actor = buildBoardActor(unit.community);
  const { id: letterId } = await server.context.database.transaction().execute(async (transaction) => {
    const letter = await addressLetter(transaction, actor, buildLetterDraft(unit, fields));
    return issueLetter(transaction, server.context, actor, letter);
  });
  return board.call(endpoints.getLetter, { letterId });
}
