import {
  formatCents,
  formatCount,
  formatDate,
  getEarliestAsOfDate,
  LIMITS,
  type EndpointRequest,
  type endpoints,
  type RosterImportResult,
  type RosterOptions,
  type RosterPreview,
} from '@hoa/contract';
import { defineTask } from '../../../concurrency/task-pool';
import type { Context, Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { ValidationError } from '../../../errors';
import { readUploadBytes, type UploadedFile } from '../../../http/file-transfer';
import { addPreviewHash, assertPreviewCurrent } from '../../../previews';
import { createFileError } from '../../../spreadsheets/sheet';
import { notifyAutopayDuesChanges } from '../../money/autopay';
import { applyOverdueDuesChanges } from '../../money/dues';
import { recordAuditEvents, type NewAuditEvent } from '../../platform/audit-log';
import {
  describeDuesChange,
  getCommunity,
  listOpenOwnerships,
  lockCommunity,
  lockOwnerships,
} from '../communities';
import { applyPlan } from './apply-plan';
import type { ParsedRoster, parseRoster } from './parse-roster';
import { planImport, type ImportPlan, type PlannedUnit } from './plan';
import { findVoidImport, listExistingUnits } from './queries';
import { postUnbilledDues, previewUnbilledDues } from './unbilled-dues';

const runRosterParser = defineTask<typeof parseRoster>(
  new URL('parse-roster.ts', import.meta.url),
  'parseRoster',
);

function assertImportable({ errors: [firstError], units }: ImportPlan): void {
  if (firstError !== undefined) {
    throw createFileError(`Nothing was imported. Row ${firstError.rowNumber}: ${firstError.message}`);
  }
  if (units.length === 0) {
    throw createFileError('Nothing was imported, because every row was skipped.');
  }
}

function describeResult(result: RosterImportResult): string {
  const units = `${formatCount(result.unitCount, 'unit')} (${result.newUnitCount} new)`;
  const balances = `opening balances of ${formatCents(result.owedCents - result.creditCents)}`;
  const dues = result.postedDuesCents > 0 ? ` and ${formatCents(result.postedDuesCents)} of past dues` : '';
  return `Imported ${units} with ${balances}${dues}`;
}

function buildDuesChangeEvents(units: PlannedUnit[]): NewAuditEvent[] {
  return units.flatMap(({ label, existing, duesCents }) =>
    existing && existing.duesCents !== duesCents
      ? {
          summary: `${describeDuesChange({ ...existing, unitLabel: label, newDuesCents: duesCents })} by import`,
          record: { type: 'unit', id: existing.unitId },
        }
      : [],
  );
}

export async function readRoster(
  context: Context,
  member: Member,
  file: UploadedFile,
  options: RosterOptions,
): Promise<ParsedRoster> {
  const { database, taskPool } = context;
  const bytes = await readUploadBytes(file, LIMITS.rosterFileBytes);
  const asOfDate = options.asOfDate ?? (await findVoidImport(database, member))?.asOfDate ?? member.today;
  const minDate = getEarliestAsOfDate(member.today);
  if (asOfDate < minDate || asOfDate > member.today) {
    throw new ValidationError({ asOfDate: `Choose a date from ${formatDate(minDate, 'long')} to today.` });
  }
  await applyOverdueDuesChanges(context, member);
  const { billingPeriodMonths } = await getCommunity(database, member.communityId);
  return runRosterParser({ taskPool }, member, bytes, { ...options, asOfDate, billingPeriodMonths });
}

export async function previewRosterImport(
  database: Database,
  member: Member,
  roster: ParsedRoster,
): Promise<ImportPlan & Omit<RosterPreview, 'units'>> {
  const plan = planImport(roster, await listExistingUnits(database, member));
  return addPreviewHash({ ...plan, unbilledDues: await previewUnbilledDues(database, member, plan) });
}

export function importRoster(
  { database, jobQueue }: Context,
  member: Member,
  roster: ParsedRoster,
  { previewHash, unbilledDuesAction }: EndpointRequest<typeof endpoints.importRoster>,
): Promise<RosterImportResult> {
  return database.transaction().execute(async (transaction) => {
    await lockCommunity(transaction, member.communityId);
    const ownerships = await listOpenOwnerships(transaction, member.communityId);
    const ownershipIds = ownerships.map((ownership) => ownership.ownershipId);
    await lockOwnerships(transaction, ownershipIds);
    const plan = await previewRosterImport(transaction, member, roster);
    assertPreviewCurrent(plan, previewHash);
    assertImportable(plan);

    const units = await applyPlan(transaction, member, plan);
    const postedDuesCents =
      unbilledDuesAction === 'post' ? await postUnbilledDues(transaction, member, units, plan.asOfDate) : 0;
    const duesChanges = buildDuesChangeEvents(units);
    if (duesChanges.length > 0) {
      await notifyAutopayDuesChanges(transaction, jobQueue, member);
    }
    const result = { ...plan.totals, postedDuesCents };
    await recordAuditEvents(transaction, member, 'money', [
      ...duesChanges,
      { summary: describeResult(result), record: { type: 'members' } },
    ]);
    return result;
  });
}
