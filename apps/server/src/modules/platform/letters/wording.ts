import {
  endpoints,
  LETTER_POLICIES,
  type CalendarDate,
  type EndpointRequest,
  type LetterWording,
} from '@hoa/contract';
import { compact, uniq } from 'es-toolkit';
import type { Actor, Member } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { assertNoEditConflict } from '../../../db/edit-conflicts';
import { isAnyOf } from '../../../db/expressions';
import { recordAuditEvent } from '../audit-log';
import type { LetterDraft } from './drafts';

/** Without `matterId`, identifies the wording of the whole kind. */
type WordingScope = EndpointRequest<typeof endpoints.getLetterWording>;

interface StoredWording {
  kind: string;
  matterId: string | null;
  texts: Record<string, string>;
  usedOn: CalendarDate | null;
  revision: number;
}

/** Returns every wording that can apply to one of `scopes`. */
export function listWordings(
  database: Database,
  communityId: string,
  scopes: WordingScope[],
): Promise<StoredWording[]> {
  const matterIds = uniq(scopes.flatMap(({ matterId }) => matterId ?? []));
  return database
    .selectFrom('letterWordings')
    .select(['kind', 'matterId', 'texts', 'usedOn', 'revision'])
    .where('communityId', '=', communityId)
    .where(isAnyOf('kind', uniq(scopes.map(({ kind }) => kind))))
    .where((builder) => builder('matterId', 'is', null).or(isAnyOf('matterId', matterIds)))
    .$castTo<StoredWording>()
    .execute();
}

function findWording(wordings: StoredWording[], { kind, matterId }: WordingScope): StoredWording | undefined {
  return wordings.find((wording) => wording.kind === kind && wording.matterId === (matterId ?? null));
}

/** The wording of one letter overrides that of its kind, which overrides the kind's passages. */
function listPassages(
  wordings: StoredWording[],
  scope: WordingScope,
  today: CalendarDate,
): LetterWording['passages'] {
  const { kind, matterId } = scope;
  const defaults =
    matterId === undefined ? LETTER_POLICIES[kind].passages : listPassages(wordings, { kind }, today);
  const wording = findWording(wordings, scope);
  const texts = wording !== undefined && (wording.usedOn ?? today) === today ? wording.texts : {};
  return defaults.map(({ key, heading, text }) => ({
    key,
    heading,
    text: texts[key] ?? text,
    defaultText: text,
  }));
}

export function applyWording(
  draft: LetterDraft,
  wordings: StoredWording[],
  today: CalendarDate,
): LetterDraft {
  const sections = draft.sections.map((section) => ({ ...section }));
  for (const { heading, text } of listPassages(wordings, draft, today)) {
    const section = sections.find((candidate) => candidate.heading === heading);
    if (section === undefined) {
      sections.push({ heading, text });
    } else {
      section.text = compact([section.text, text]).join('\n');
    }
  }
  return {
    ...draft,
    sections: sections.filter(({ text, quote, table }) => [text, quote, table].some(Boolean)),
  };
}

/** The wording of one letter still applies today, so that a corrected letter keeps it. */
export async function markWordingUsed(
  transaction: Transaction,
  { communityId, today }: Actor,
  { kind, matterId }: LetterDraft,
): Promise<void> {
  await transaction
    .updateTable('letterWordings')
    .set({ usedOn: today })
    .where((builder) => builder.and({ communityId, kind, matterId }))
    .where('usedOn', 'is', null)
    .execute();
}

export async function getLetterWording(
  database: Database,
  actor: Actor,
  scope: WordingScope,
): Promise<LetterWording> {
  const wordings = await listWordings(database, actor.communityId, [scope]);
  return {
    passages: listPassages(wordings, scope, actor.today),
    revision: findWording(wordings, scope)?.revision ?? 0,
  };
}

export function updateLetterWording(
  database: Database,
  member: Member,
  { passages, baseRevision, ...scope }: EndpointRequest<typeof endpoints.updateLetterWording>,
): Promise<LetterWording> {
  return database.transaction().execute(async (transaction) => {
    const { id } = await transaction
      .insertInto('letterWordings')
      .values({ ...scope, communityId: member.communityId })
      .onConflict((conflict) =>
        conflict.columns(['communityId', 'kind', 'matterId']).doUpdateSet({ usedOn: null }),
      )
      .returning('id')
      .executeTakeFirstOrThrow();
    const previous = await getLetterWording(transaction, member, scope);
    // Only what differs is stored, so that the other passages follow their default when it changes.
    const editedPassages = passages.filter(({ key, text }) =>
      previous.passages.some((passage) => passage.key === key && passage.defaultText !== text),
    );
    const changes = { texts: Object.fromEntries(editedPassages.map(({ key, text }) => [key, text])) };
    await assertNoEditConflict(transaction, 'letterWordings', { id, baseRevision, changes });
    await transaction.updateTable('letterWordings').set(changes).where('id', '=', id).execute();

    const wording = await getLetterWording(transaction, member, scope);
    if (scope.matterId === undefined && wording.revision !== previous.revision) {
      const summary = `Changed the wording of every ${LETTER_POLICIES[scope.kind].label.toLowerCase()}`;
      await recordAuditEvent(transaction, member, 'settings', summary, { type: 'letter_wordings' });
    }
    return wording;
  });
}
