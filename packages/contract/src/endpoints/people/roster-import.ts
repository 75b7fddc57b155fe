import * as v from 'valibot';
import { defineEndpoints } from '../../endpoint';
import { calendarDateField, commaSeparatedField, previewHashField } from '../../fields';
import { addCalendarMonths, type CalendarDate } from '../../rules/calendar-dates';
import { shareSummarySchema } from '../money/shares';
import { residentTypeField } from './units';

const MAX_BALANCE_AGE_MONTHS = 24;

/** What a column of a roster file can be imported as. */
export const ROSTER_FIELDS = [
  'ignored',
  'label',
  'street_address',
  'owner_name',
  'first_name',
  'last_name',
  'email',
  'phone',
  'mailing_address',
  'dues',
  'share',
  'balance',
  'credit',
  'aging_bucket',
  'late_since',
  'status',
  'tenant_name',
  'tenant_email',
  'tenant_phone',
  'notes',
] as const;
export type RosterField = (typeof ROSTER_FIELDS)[number];

export const ROSTER_DECISION_KINDS = ['row', 'names', 'unit_match', 'addition', 'overwrite'] as const;
export type RosterDecisionKind = (typeof ROSTER_DECISION_KINDS)[number];

export const ROSTER_ANSWER_LABELS: Record<RosterDecisionKind, { accept: string; decline: string }> = {
  row: { accept: 'Import', decline: 'Leave out' },
  names: { accept: 'Separate', decline: 'One name' },
  unit_match: { accept: 'Same home', decline: 'New home' },
  addition: { accept: 'Add', decline: 'Leave out' },
  overwrite: { accept: 'Use the file', decline: 'Keep as is' },
};

/** Bounds how many past billing periods one import can post. */
export function getEarliestAsOfDate(today: CalendarDate): CalendarDate {
  return addCalendarMonths(today, -MAX_BALANCE_AGE_MONTHS);
}

const rosterOptionsSchema = v.object({
  sheetName: v.optional(v.string()),
  /** One of `ROSTER_FIELDS` per column, separated by commas. Without it, the server proposes a mapping. */
  columnFields: v.optional(v.pipe(commaSeparatedField, v.array(v.picklist(ROSTER_FIELDS)))),
  /** Ids of the preview's `decisions`, separated by commas. A decision in neither list gets its proposed answer. */
  acceptedDecisionIds: v.optional(commaSeparatedField),
  declinedDecisionIds: v.optional(commaSeparatedField),
  /** The last day that the file's balances include. Defaults to today, or to that of a voided import. */
  asOfDate: v.optional(calendarDateField),
});
export type RosterOptions = v.InferOutput<typeof rosterOptionsSchema>;

const rowMessageSchema = v.object({ rowNumber: v.number(), message: v.string() });
export type RowMessage = v.InferOutput<typeof rowMessageSchema>;

/** A yes-or-no question about a row. */
const rosterDecisionSchema = v.object({
  /** Changes with the question's text, so that an answer never applies to other values. */
  id: v.string(),
  kind: v.picklist(ROSTER_DECISION_KINDS),
  title: v.string(),
  ...rowMessageSchema.entries,
  /** The request's answer, or else the proposed one. */
  isAccepted: v.boolean(),
});
export type RosterDecision = v.InferOutput<typeof rosterDecisionSchema>;

const rosterColumnSchema = v.object({
  header: v.string(),
  sampleValue: v.string(),
  isHidden: v.boolean(),
  field: v.picklist(ROSTER_FIELDS),
});
export type RosterColumn = v.InferOutput<typeof rosterColumnSchema>;

const rosterResidentSchema = v.object({
  name: v.string(),
  email: v.nullable(v.string()),
  phone: v.nullable(v.string()),
  mailingAddress: v.nullable(v.string()),
  residentType: residentTypeField,
});
export type RosterResident = v.InferOutput<typeof rosterResidentSchema>;

const openingChargeSchema = v.object({ amountCents: v.number(), dueDate: v.string() });
export type OpeningCharge = v.InferOutput<typeof openingChargeSchema>;

const rosterUnitSchema = v.object({
  label: v.string(),
  isNew: v.boolean(),
  streetAddress: v.nullable(v.string()),
  duesCents: v.number(),
  assessmentShare: v.nullable(v.string()),
  /** The file's balance, which is negative for a credit. */
  openingBalanceCents: v.number(),
  /** A positive `openingBalanceCents`, split by age, oldest first. */
  openingCharges: v.array(openingChargeSchema),
  shouldPostBalance: v.boolean(),
  residents: v.array(rosterResidentSchema),
  notes: v.array(v.string()),
});
export type RosterUnit = v.InferOutput<typeof rosterUnitSchema>;

const rosterTotalsSchema = v.object({
  unitCount: v.number(),
  newUnitCount: v.number(),
  residentCount: v.number(),
  /** Included in `residentCount`. */
  tenantCount: v.number(),
  noteCount: v.number(),
  duesCents: v.number(),
  /** These two count only the opening balances that the import posts. */
  owedCents: v.number(),
  creditCents: v.number(),
});
export type RosterTotals = v.InferOutput<typeof rosterTotalsSchema>;

const rosterPreviewSchema = v.object({
  sheetNames: v.array(v.string()),
  /** Null while several sheets could be the roster. */
  sheetName: v.nullable(v.string()),
  headerRowNumber: v.number(),
  columns: v.array(rosterColumnSchema),
  units: v.array(rosterUnitSchema),
  totals: rosterTotalsSchema,
  /** The shares of all units after the import. Null when the file has none. */
  shares: v.nullable(shareSummarySchema),
  asOfDate: v.string(),
  /** The dues that fell due after the as-of date and are not posted yet. */
  unbilledDues: v.object({ dueDates: v.array(v.string()), totalCents: v.number() }),
  /** Any error prevents the whole import. An error in the mapping has `headerRowNumber`. */
  errors: v.array(rowMessageSchema),
  /** Includes each of `decisions` that the request did not answer. */
  warnings: v.array(rowMessageSchema),
  skippedRows: v.array(rowMessageSchema),
  decisions: v.array(rosterDecisionSchema),
  previewHash: v.string(),
});
export type RosterPreview = v.InferOutput<typeof rosterPreviewSchema>;

const rosterImportResultSchema = v.object({ ...rosterTotalsSchema.entries, postedDuesCents: v.number() });
export type RosterImportResult = v.InferOutput<typeof rosterImportResultSchema>;

export const rosterImportEndpoints = defineEndpoints({
  previewRosterImport: {
    method: 'POST',
    url: '/communities/:communityId/roster-imports/preview',
    access: 'board',
    isUpload: true,
    request: rosterOptionsSchema,
    response: rosterPreviewSchema,
  },
  importRoster: {
    method: 'POST',
    url: '/communities/:communityId/roster-imports',
    access: 'board',
    isUpload: true,
    request: v.object({
      ...rosterOptionsSchema.entries,
      unbilledDuesAction: v.optional(v.picklist(['post', 'skip']), 'skip'),
      previewHash: previewHashField,
    }),
    response: rosterImportResultSchema,
  },
});
