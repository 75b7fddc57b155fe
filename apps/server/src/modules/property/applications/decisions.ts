import type { ApplicationDetail, ApplicationEventKind, LetterPreview } from '@hoa/contract';
import { compact } from 'es-toolkit';
import type { Updateable } from 'kysely';
import type { Context, Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { isRepeatedCreate } from '../../../db/idempotency';
import type { Applications } from '../../../db/schema';
import { ConflictError, ValidationError } from '../../../errors';
import { addPreviewHash, assertPreviewCurrent } from '../../../previews';
import { assertCanDecideMatter, getCommunity } from '../../people/communities';
import { listAttachments } from '../../platform/attachments';
import { recordAuditEvent } from '../../platform/audit-log';
import { addressLetter, buildLetterPreview, issueLetter, type AddressedLetter } from '../../platform/letters';
import { buildDecisionDraft, type DecisionInput } from './decision-letter';
import { getApplication } from './detail';
import { closePaperCopy } from './notifications';
import {
  assertApplicationAction,
  describeApplication,
  getApplicationRecord,
  lockApplication,
  saveApplication,
  type ApplicationRecord,
} from './record';

type DecisionEventKind = Extract<ApplicationEventKind, 'approve' | 'deny' | 'correct' | 'revoke'>;

const AUDIT_VERBS: Record<DecisionEventKind, string> = {
  approve: 'Approved',
  deny: 'Denied',
  correct: 'Corrected the decision on',
  revoke: 'Took back the decision on',
};

function getEventKind({ outcome, correction }: DecisionInput): DecisionEventKind {
  if (correction === undefined) {
    return outcome === 'approved' ? 'approve' : 'deny';
  }
  return outcome === 'undecided' ? 'revoke' : 'correct';
}

function getDecisionChanges(
  { outcome, text, rule = '' }: DecisionInput,
  letterId: string,
): Updateable<Applications> {
  if (outcome === 'undecided') {
    return { status: 'in_review', decisionLetterId: null, decisionText: '', decisionRule: '' };
  }
  return {
    status: outcome,
    decisionLetterId: letterId,
    decisionText: text,
    decisionRule: outcome === 'denied' ? rule : '',
    questionAskedOn: null,
  };
}

function assertCorrectable(
  { status, decision }: ApplicationRecord,
  { outcome, text, rule = '', correction }: DecisionInput,
): void {
  if (decision === null || correction?.letterId !== decision.letterId) {
    throw new ConflictError(
      'decision_replaced',
      'Someone else has just changed this decision. Close this form to see it.',
    );
  }
  if (outcome === status && text === decision.text && (outcome === 'approved' || rule === decision.rule)) {
    throw new ValidationError({ outcome: 'This is what the board already decided. Change what was wrong.' });
  }
}

/** Throws unless `member` can make this decision now. */
async function buildDecisionLetter(
  database: Database,
  member: Member,
  application: ApplicationRecord,
  input: DecisionInput,
): Promise<AddressedLetter> {
  await assertCanDecideMatter(database, member, application.ownershipId);
  assertApplicationAction(application, input.correction === undefined ? 'decide' : 'correct');
  if (input.correction !== undefined) {
    assertCorrectable(application, input);
  } else if (input.outcome === 'undecided') {
    throw new ValidationError({ outcome: 'Approve or deny the application.' });
  }
  const community = await getCommunity(database, member.communityId);
  const attachments = await listAttachments(database, { column: 'applicationId', id: application.id });
  const fileNames = attachments.map(({ name }) => name);
  return addressLetter(database, member, buildDecisionDraft({ application, input, fileNames, community }));
}

/** The hash also covers the revision, since an owner can replace a file with another of the same name. */
async function buildDecisionPreview(
  context: Context,
  member: Member,
  { revision }: ApplicationRecord,
  letter: AddressedLetter,
): Promise<LetterPreview> {
  return addPreviewHash({ ...(await buildLetterPreview(context, member, letter, {})), revision });
}

export async function previewApplicationDecision(
  context: Context,
  member: Member,
  applicationId: string,
  input: DecisionInput,
): Promise<LetterPreview> {
  const application = await getApplicationRecord(context.database, member, applicationId);
  const letter = await buildDecisionLetter(context.database, member, application, input);
  return buildDecisionPreview(context, member, application, letter);
}

export async function decideApplication(
  context: Context,
  member: Member,
  applicationId: string,
  input: DecisionInput,
): Promise<ApplicationDetail> {
  await context.database.transaction().execute(async (transaction) => {
    if (await isRepeatedCreate(transaction, member, 'applicationEvents', input.id)) {
      return;
    }
    const application = await lockApplication(transaction, member, applicationId);
    const letter = await buildDecisionLetter(transaction, member, application, input);
    assertPreviewCurrent(await buildDecisionPreview(context, member, application, letter), input.previewHash);

    await closePaperCopy(transaction, member, applicationId);
    const { id: letterId } = await issueLetter(transaction, context, member, letter);
    const kind = getEventKind(input);
    const changes = getDecisionChanges(input, letterId);
    await saveApplication(transaction, member, applicationId, { id: input.id, kind, changes });
    const summary = compact([
      `${AUDIT_VERBS[kind]} ${describeApplication(application)}`,
      input.correction?.reason,
    ]);
    await recordAuditEvent(transaction, member, 'notices', summary.join(': '), {
      type: 'application',
      id: applicationId,
    });
  });
  return getApplication(context.database, member, applicationId);
}
