import { randomUUID } from 'node:crypto';
import {
  formatDate,
  formatNames,
  formatUnitName,
  type CalendarDate,
  type EndpointRequest,
  type endpoints,
  type Violation,
} from '@hoa/contract';
import type { Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { assertNoEditConflict } from '../../../db/edit-conflicts';
import { isRepeatedCreate } from '../../../db/idempotency';
import { ConflictError, ValidationError } from '../../../errors';
import { assertCanDecideMatter, lockOwnership } from '../../people/communities';
import { getViolation } from './detail';
import { recordViolationEvent } from './history';
import { assertViolationOpen, lockViolation, type ViolationRecord } from './record';
import { upsertSavedRule } from './saved-rules';

type ViolationInput = EndpointRequest<typeof endpoints.updateViolation>;

const EDITABLE_FIELDS = [
  { name: 'unitId', label: 'the unit' },
  { name: 'category', label: 'the category' },
  { name: 'description', label: 'the description' },
  { name: 'bylawRef', label: 'the bylaw reference' },
  { name: 'ruleText', label: 'the rule text' },
  { name: 'correctiveAction', label: 'what to do' },
  { name: 'observedOn', label: 'the date observed' },
  { name: 'cureBy', label: 'the fix-by date' },
] as const;

function assertObservedByToday(observedOn: CalendarDate, today: CalendarDate): void {
  if (observedOn > today) {
    throw new ValidationError({ observedOn: 'Choose today or an earlier date.' });
  }
}

/** An edit must not move an issued notice to another owner, or shorten the time that a letter gave. */
async function assertConsistentWithNotice(
  database: Database,
  member: Member,
  violation: ViolationRecord,
  { unitId, cureBy }: Pick<ViolationInput, 'unitId' | 'cureBy'>,
): Promise<void> {
  const { promisedCureBy } = violation;
  if (promisedCureBy === null) {
    return;
  }
  if (unitId !== violation.unitId) {
    throw new ConflictError(
      'notice_issued',
      `A notice went to ${formatUnitName(violation.unitLabel)}, so the unit can't be changed.`,
    );
  }
  if (cureBy !== violation.cureBy) {
    await assertCanDecideMatter(database, member, violation.ownershipId);
  }
  if (cureBy === null || cureBy < promisedCureBy) {
    const date = formatDate(promisedCureBy, 'long');
    throw new ValidationError({ cureBy: `The notice gave until ${date}. Choose that date or a later one.` });
  }
}

export async function createViolation(
  database: Database,
  member: Member,
  input: EndpointRequest<typeof endpoints.createViolation>,
): Promise<Violation> {
  const { communityId, userId: createdBy, now: createdAt, today } = member;
  const { id = randomUUID(), observedOn = today, shouldSaveRule, baseRuleRevision, ...fields } = input;
  assertObservedByToday(observedOn, today);
  await database.transaction().execute(async (transaction) => {
    if (await isRepeatedCreate(transaction, member, 'violations', input.id)) {
      return;
    }
    const { ownershipId } = await lockOwnership(transaction, member, { unitId: fields.unitId });
    await transaction
      .insertInto('violations')
      .values({ ...fields, id, communityId, ownershipId, observedOn, createdBy, createdAt })
      .execute();
    await recordViolationEvent(transaction, member, { violationId: id, kind: 'logged' });
    if (shouldSaveRule) {
      await upsertSavedRule(transaction, member, fields, baseRuleRevision);
    }
  });
  return getViolation(database, member, id);
}

export async function updateViolation(
  database: Database,
  member: Member,
  violationId: string,
  { shouldSaveRule, baseRuleRevision, baseRevision, ...input }: ViolationInput,
): Promise<Violation> {
  await database.transaction().execute(async (transaction) => {
    const violation = await lockViolation(transaction, member, violationId);
    const fields = { ...input, observedOn: input.observedOn ?? violation.observedOn };
    assertViolationOpen(violation);
    // An unedited date can include the days of a late mailing, which must still follow a correction of that mailing.
    const changes = { ...fields, cureBy: fields.cureBy === violation.cureBy ? undefined : fields.cureBy };
    await assertNoEditConflict(transaction, 'violations', { id: violationId, baseRevision, changes });
    assertObservedByToday(fields.observedOn, member.today);
    await assertConsistentWithNotice(transaction, member, violation, fields);

    const { unitId } = fields;
    const { ownershipId } =
      unitId === violation.unitId ? violation : await lockOwnership(transaction, member, { unitId });
    await transaction
      .updateTable('violations')
      .set({ ...changes, ownershipId })
      .where('id', '=', violationId)
      .execute();

    const changedFields = EDITABLE_FIELDS.filter(({ name }) => fields[name] !== violation[name]);
    if (changedFields.length > 0) {
      const detail = `Changed ${formatNames(changedFields.map(({ label }) => label))}`;
      await recordViolationEvent(transaction, member, { violationId, kind: 'edited', detail });
    }
    if (shouldSaveRule) {
      await upsertSavedRule(transaction, member, fields, baseRuleRevision);
    }
  });
  return getViolation(database, member, violationId);
}
