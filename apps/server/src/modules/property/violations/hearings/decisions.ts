import {
  endpoints,
  formatCents,
  formatDate,
  formatNames,
  formatUnitName,
  getDecisionDueDate,
  getEarliestExtendedCureDate,
  getFinePreconditionRefusal,
  getPanelSizeError,
  getPendingHearing,
  HEARING_OUTCOME_LABELS,
  joinDetails,
  normalizeText,
  type CalendarDate,
  type Community,
  type EndpointRequest,
  type LetterPreview,
  type Violation,
} from '@hoa/contract';
import { isEqual, pick, uniq } from 'es-toolkit';
import type { Selectable } from 'kysely';
import type { Context, Member } from '../../../../context';
import type { Database, Transaction } from '../../../../db/connection';
import type { Hearings } from '../../../../db/schema';
import { assertNoRefusal, ConflictError, ValidationError } from '../../../../errors';
import { assertPreviewCurrent } from '../../../../previews';
import { assertFineWithinLimit, getCommunity, lockOwnerships } from '../../../people/communities';
import { recordAuditEvent } from '../../../platform/audit-log';
import {
  addressLetter,
  buildLetterPreview,
  issueLetter,
  listKeyFacts,
  type AddressedLetter,
  type LetterDraft,
} from '../../../platform/letters';
import { getViolation } from '../detail';
import { buildFineTerms, postFine } from '../fines';
import { recordViolationEvent } from '../history';
import {
  assertDecisionAllowed,
  describeViolation,
  getViolationRecord,
  lockViolation,
  saveViolationStatus,
  type ViolationRecord,
} from '../record';
import { getHearingRow, listPanelCandidates } from './queries';

type DecisionInput = EndpointRequest<typeof endpoints.previewDecision>;

type Ruling =
  | { outcome: 'dismissed' }
  | { outcome: 'more_time'; cureBy: CalendarDate }
  | { outcome: 'fine'; fineCents: number };

/** What a ruling adds to the letter. */
interface RulingText extends Pick<LetterDraft, 'details' | 'deadline' | 'sections'> {
  sentence: string;
}

/** Throws unless the outcome of `input` has what it needs, and is allowed today. */
function getRuling(
  { facts, limitSettings }: ViolationRecord,
  { outcome, cureBy, fineCents }: DecisionInput,
): Ruling {
  switch (outcome) {
    case 'dismissed':
      return { outcome };
    case 'more_time': {
      const earliestDate = getEarliestExtendedCureDate(facts);
      if (cureBy === null || cureBy < earliestDate) {
        throw new ValidationError({ cureBy: `Choose ${formatDate(earliestDate, 'long')} or later.` });
      }
      return { outcome, cureBy };
    }
    case 'fine':
      assertNoRefusal(getFinePreconditionRefusal(facts), 'outcome');
      if (fineCents === null) {
        throw new ValidationError({ fineCents: 'Enter the amount of the fine.' });
      }
      assertFineWithinLimit(limitSettings, fineCents, 'fineCents');
      return { outcome, fineCents };
  }
}

/** Returns `names` as the roster spells them, and throws unless they may hear `violation` together. */
async function getPanelNames(
  database: Database,
  violation: ViolationRecord,
  names: string[],
): Promise<string[]> {
  const candidates = await listPanelCandidates(database, violation);
  const namesByKey = new Map(candidates.map(({ name }) => [normalizeText(name), name]));
  const panelNames = uniq(
    names.map((name) => {
      const panelName = namesByKey.get(normalizeText(name));
      if (panelName === undefined) {
        throw new ValidationError({ heardBy: `${name} can't hear this case. Choose from the list.` });
      }
      return panelName;
    }),
  );
  const message = getPanelSizeError(violation.limitSettings, panelNames.length);
  if (message !== null) {
    throw new ValidationError({ heardBy: message });
  }
  return panelNames;
}

function buildRulingText(violation: ViolationRecord, ruling: Ruling, community: Community): RulingText {
  const details = [{ label: 'Decision', value: HEARING_OUTCOME_LABELS[ruling.outcome] }];
  switch (ruling.outcome) {
    case 'dismissed':
      return {
        sentence: 'The matter is dismissed. There is no fine, and nothing more for you to do.',
        details,
        sections: [],
      };
    case 'more_time': {
      const request =
        'Please tell the board once it is done. If it is not done by then, another hearing may lead to a fine.';
      return {
        sentence: `You have until ${formatDate(ruling.cureBy, 'long')} to correct the matter. There is no fine.`,
        details,
        deadline: { label: 'Fix by', date: ruling.cureBy },
        sections: [{ heading: 'What to do', text: `${violation.correctiveAction}\n${request}`.trim() }],
      };
    }
    case 'fine':
      return {
        ...buildFineTerms(community, violation, ruling.fineCents),
        sentence:
          `This was found to be a violation of ${violation.bylawRef || "the association's rules"} that was not corrected before the hearing. ` +
          `A fine of ${formatCents(ruling.fineCents)} has been added to your account.`,
      };
  }
}

/** Throws unless `member` can decide the hearing `hearingId` of `violation` in this way today. */
async function buildDecision(
  database: Database,
  member: Member,
  violation: ViolationRecord,
  { hearingId, ...input }: DecisionInput & { hearingId: string },
): Promise<{ ruling: Ruling; heardBy: string[]; letter: AddressedLetter }> {
  const hearing = getPendingHearing(violation.facts);
  if (hearing?.id !== hearingId) {
    throw new ConflictError('hearing_ended', 'This hearing has already been decided or canceled.');
  }
  await assertDecisionAllowed(database, member, violation, 'decide');
  const ruling = getRuling(violation, input);
  const heardBy = await getPanelNames(database, violation, input.heardBy);
  const community = await getCommunity(database, member.communityId);
  const { sentence, details, deadline, sections } = buildRulingText(violation, ruling, community);
  const hearingDate = hearing.schedule?.date ?? member.today;
  const letter = await addressLetter(database, member, {
    kind: 'hearing_decision',
    ownershipId: violation.ownershipId,
    matterId: violation.id,
    title: 'Decision after your hearing',
    subject: violation.category,
    details,
    deadline,
    sections: [
      {
        heading: 'The hearing',
        text: `This matter was heard on ${formatDate(hearingDate, 'long')} by ${formatNames(heardBy)}.`,
      },
      { heading: 'The decision', text: sentence },
      { heading: 'The reason', text: input.reason },
      ...sections,
    ],
    mailBy: getDecisionDueDate(hearingDate),
    email: {
      subject: `The decision after your hearing with ${member.communityName}`,
      heading: `A decision about ${formatUnitName(violation.unitLabel)}`,
      paragraphs: [sentence, 'The attached letter gives the reason.'],
      details: [{ label: 'About', value: violation.category }, ...listKeyFacts(details, deadline)],
    },
  });
  return { ruling, heardBy, letter };
}

export async function previewDecision(
  context: Context,
  member: Member,
  hearingId: string,
  input: DecisionInput,
): Promise<LetterPreview> {
  const { database } = context;
  const { violationId } = await getHearingRow(database, member.communityId, hearingId);
  const violation = await getViolationRecord(database, member, violationId);
  const { letter } = await buildDecision(database, member, violation, { ...input, hearingId });
  return buildLetterPreview(context, member, letter, {});
}

/** Changes the violation as `ruling` says, and issues `letter`. */
async function applyRuling(
  transaction: Transaction,
  context: Context,
  member: Member,
  violation: ViolationRecord,
  { ruling, letter }: { ruling: Ruling; letter: AddressedLetter },
): Promise<{ id: string }> {
  switch (ruling.outcome) {
    case 'dismissed':
      await saveViolationStatus(transaction, violation.id, 'closed');
      return issueLetter(transaction, context, member, letter);
    case 'more_time':
      await transaction
        .updateTable('violations')
        .set({ cureBy: ruling.cureBy })
        .where('id', '=', violation.id)
        .execute();
      await saveViolationStatus(transaction, violation.id, 'noticed');
      return issueLetter(transaction, context, member, letter);
    case 'fine':
      await saveViolationStatus(transaction, violation.id, 'escalated');
      return postFine(transaction, context, member, violation, { amountCents: ruling.fineCents, letter });
  }
}

function isSameDecision(hearing: Selectable<Hearings>, input: DecisionInput): boolean {
  return (
    isEqual(pick(hearing, ['outcome', 'reason']), pick(input, ['outcome', 'reason'])) &&
    [null, input.cureBy].includes(hearing.cureBy) &&
    [null, input.fineCents].includes(hearing.fineCents)
  );
}

/** Repeating the decision changes nothing, so a retry is safe. */
export async function decideHearing(
  context: Context,
  member: Member,
  hearingId: string,
  { previewHash, ...input }: EndpointRequest<typeof endpoints.decideHearing>,
): Promise<Violation> {
  const { database } = context;
  const { violationId } = await getHearingRow(database, member.communityId, hearingId);
  await database.transaction().execute(async (transaction) => {
    const violation = await lockViolation(transaction, member, violationId);
    if (isSameDecision(await getHearingRow(transaction, member.communityId, hearingId), input)) {
      return;
    }
    await lockOwnerships(transaction, [violation.ownershipId]);
    const decision = await buildDecision(transaction, member, violation, { ...input, hearingId });
    const { ruling, heardBy, letter } = decision;
    assertPreviewCurrent(await buildLetterPreview(context, member, letter, {}), previewHash);

    const label = HEARING_OUTCOME_LABELS[ruling.outcome];
    const detail = joinDetails([label, `Heard by ${formatNames(heardBy)}`]);
    await recordViolationEvent(transaction, member, { violationId, kind: 'decided', detail });
    await recordAuditEvent(
      transaction,
      member,
      'notices',
      `Recorded the decision “${label}” for ${describeViolation(violation)}`,
      { type: 'violation', id: violationId },
    );
    const { id: decisionLetterId } = await applyRuling(transaction, context, member, violation, decision);
    await transaction
      .updateTable('hearings')
      .set({
        ...ruling,
        status: 'decided',
        decidedOn: member.today,
        heardBy,
        reason: input.reason,
        decisionLetterId,
      })
      .where('id', '=', hearingId)
      .execute();
  });
  return getViolation(database, member, violationId);
}
