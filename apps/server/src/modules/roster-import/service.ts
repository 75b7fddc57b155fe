import {
  formatCents,
  formatCount,
  formatDate,
  getEarliestAsOfDate,
  type CalendarDate,
  type EndpointRequest,
  type endpoints,
  type RosterImportResult,
  type RosterOptions,
  type RosterPreview,
} from '@hoa/contract';
import type { Context, Member } from '../../context';
import type { Database } from '../../db/connection';
import { ValidationError } from '../../errors';
import type { UploadedFile } from '../../http/file-transfer';
import { recordAuditEvent } from '../audit-log';
import { notifyAutopayDuesChanges } from '../autopay';
import { getCommunity, listOpenOwnerships, lockCommunity, lockOwnerships } from '../communities';
import { applyPlan } from './apply-plan';
import { parseRoster } from './parse-roster';
import { planImport, type ImportPlan } from './plan';
import { listExistingUnits } from './queries';
import { readSheets } from './spreadsheet/read-sheets';
import { createFileError } from './spreadsheet/sheet';
import { postUnbilledDues, previewUnbilledDues } from './unbilled-dues';

function resolveAsOfDate({ today }: Member, { asOfDate = today }: RosterOptions): CalendarDate {
  const earliestDate = getEarliestAsOfDate(today);
  if (asOfDate < earliestDate || asOfDate > today) {
    throw new ValidationError({
      asOfDate: `Choose a date from ${formatDate(earliestDate, 'long')} to today.`,
    });
  }
  return asOfDate;
}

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

export async function previewRosterImport(
  database: Database,
  member: Member,
  file: UploadedFile,
  options: RosterOptions,
): Promise<RosterPreview> {
  const sheets = await readSheets(file);
  const asOfDate = resolveAsOfDate(member, options);
  const community = await getCommunity(database, member.communityId);
  const roster = parseRoster(sheets, options, community.billingPeriodMonths);
  const plan = planImport(roster, await listExistingUnits(database, member.communityId), asOfDate);
  const unbilledDues = await previewUnbilledDues(database, member, {
    community,
    units: plan.units,
    asOfDate,
  });
  return { ...roster, ...plan, unbilledDues };
}

export async function importRoster(
  { database, jobQueue }: Context,
  member: Member,
  file: UploadedFile,
  options: EndpointRequest<typeof endpoints.importRoster>,
): Promise<RosterImportResult> {
  const sheets = await readSheets(file);
  const asOfDate = resolveAsOfDate(member, options);
  return database.transaction().execute(async (transaction) => {
    const community = await lockCommunity(transaction, member.communityId);
    const roster = parseRoster(sheets, options, community.billingPeriodMonths);
    const ownerships = await listOpenOwnerships(transaction, member.communityId);
    const ownershipIds = ownerships.map((ownership) => ownership.ownershipId);
    await lockOwnerships(transaction, ownershipIds);
    const plan = planImport(roster, await listExistingUnits(transaction, member.communityId), asOfDate);
    assertImportable(plan);

    const units = await applyPlan(transaction, member, plan.units, asOfDate);
    const postedDuesCents =
      options.unbilledDuesAction === 'post'
        ? await postUnbilledDues(transaction, member, { community, units, asOfDate })
        : 0;
    if (units.some(({ existing, duesCents }) => existing && existing.duesCents !== duesCents)) {
      await notifyAutopayDuesChanges(transaction, jobQueue, member);
    }
    const result = { ...plan.totals, postedDuesCents };
    await recordAuditEvent(transaction, member, 'money', describeResult(result));
    return result;
  });
}
