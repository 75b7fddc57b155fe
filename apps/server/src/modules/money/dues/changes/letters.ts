import {
  formatCents,
  formatDate,
  formatDuesSchedule,
  formatUnitName,
  listDuesSteps,
  type CalendarDate,
  type Community,
  type DueSchedule,
  type DuesStep,
  type LetterSection,
} from '@hoa/contract';
import { compact, isEqual } from 'es-toolkit';
import { mapInSlices } from '../../../../concurrency/slices';
import type { Actor } from '../../../../context';
import type { Transaction } from '../../../../db/connection';
import type { JobQueue } from '../../../../jobs/job-queue';
import { getCommunity } from '../../../people/communities';
import { enqueueLetters, type LetterDraft } from '../../../platform/letters';
import { listUnitDuesAmounts, type UnitWithDues } from '../../scheduled-dues';
import { listScheduledUnitIds } from './queries';

/** Why a letter is sent. The rest of it comes from the unit's dues as they are scheduled now. */
export interface DuesLetterWording {
  title: string;
  introduction: string;
  /** The first due date of the change that the letter announces. By default its details have the earliest change. */
  effectiveDate?: CalendarDate;
  /** Paragraphs that follow the amounts. */
  remarks?: string[];
  /** End the letter, and are not repeated in its e-mail. */
  closingSections?: LetterSection[];
}

export const CHANGE_TITLE = 'Change of dues';

const PAYMENT_ADVICE =
  'If your bank sends your dues, please change the amount there. You have nothing to change in the app.';

function describeStep(step: DuesStep): string {
  return `${formatDuesSchedule(step)}, starting with the payment due ${formatDate(step.effectiveDate, 'long')}`;
}

function describeAmounts(
  unitName: string,
  currentDues: string,
  [firstStep, ...laterSteps]: DuesStep[],
): string {
  if (firstStep === undefined) {
    return `The dues of ${unitName} stay at ${currentDues}.`;
  }
  return [
    `The dues of ${unitName} change to ${describeStep(firstStep)}.`,
    ...laterSteps.map((step) => `They then change to ${describeStep(step)}.`),
  ].join(' ');
}

function listDetails(duesCents: number, step: DuesStep | undefined): LetterDraft['details'] {
  return step === undefined
    ? [{ label: 'Your dues', value: formatCents(duesCents) }]
    : [
        { label: 'Dues now', value: formatCents(duesCents) },
        { label: 'New dues', value: formatCents(step.duesCents) },
        { label: 'First due', value: formatDate(step.effectiveDate, 'medium') },
      ];
}

/** Each letter has every scheduled amount of its unit. Its matter is the community, so it replaces the one before. */
function buildDuesLetter(community: Community, unit: UnitWithDues, wording: DuesLetterWording): LetterDraft {
  const { title, introduction, remarks = [], closingSections = [] } = wording;
  const unitName = formatUnitName(unit.unitLabel);
  const steps = listDuesSteps(community, unit);
  const currentDues = formatDuesSchedule({ ...community, duesCents: unit.duesCents });
  const announcedStep = steps.find((step) => step.effectiveDate === wording.effectiveDate) ?? steps[0];
  const details = listDetails(unit.duesCents, announcedStep);
  const paragraphs = compact([
    `${introduction} ${describeAmounts(unitName, currentDues, steps)}`,
    ...remarks,
    steps.length > 0 && PAYMENT_ADVICE,
  ]);
  return {
    kind: 'dues_change',
    ownershipId: unit.ownershipId,
    matterId: community.id,
    title,
    subject: 'Association dues',
    details,
    sections: [...paragraphs.map((text) => ({ heading: '', text })), ...closingSections],
    email: { subject: `${title} for ${unitName}`, heading: title, paragraphs, details },
    notification: { refId: unit.unitId, push: { title, body: `See the dues of ${unitName}.` } },
  };
}

/** An archived unit gets no letter. */
export function buildDuesLetters(
  community: Community,
  units: UnitWithDues[],
  wording: DuesLetterWording,
): Promise<LetterDraft[]> {
  const activeUnits = units.filter((unit) => unit.archivedOn === null);
  return mapInSlices(activeUnits, (unit) => buildDuesLetter(community, unit, wording));
}

/** Tells the new owner of `unitId` of its scheduled dues, if it has any. */
export async function sendScheduledDuesToNewOwner(
  transaction: Transaction,
  jobQueue: JobQueue,
  actor: Actor,
  unitId: string,
): Promise<void> {
  const community = await getCommunity(transaction, actor.communityId);
  const units = await listUnitDuesAmounts(transaction, actor.communityId, [unitId]);
  const drafts = await buildDuesLetters(
    community,
    units.filter((unit) => listDuesSteps(community, unit).length > 0),
    { title: CHANGE_TITLE, introduction: 'The board has already set new dues.' },
  );
  await enqueueLetters(transaction, jobQueue, actor, drafts);
}

/** Sends a new letter to each owner whose scheduled dues have another date or period than under `previousSchedule`. */
export async function sendRescheduledDues(
  transaction: Transaction,
  jobQueue: JobQueue,
  actor: Actor,
  previousSchedule: DueSchedule,
): Promise<void> {
  const community = await getCommunity(transaction, actor.communityId);
  const unitIds = await listScheduledUnitIds(transaction, actor.communityId);
  const units = await listUnitDuesAmounts(transaction, actor.communityId, unitIds);
  const affectedUnits = await mapInSlices(
    units,
    (unit) => !isEqual(listDuesSteps(community, unit), listDuesSteps(previousSchedule, unit)) && unit,
  );
  const drafts = await buildDuesLetters(community, compact(affectedUnits), {
    title: CHANGE_TITLE,
    introduction: 'The board has changed when dues are billed, so this replaces its earlier letter.',
  });
  await enqueueLetters(transaction, jobQueue, actor, drafts);
}
