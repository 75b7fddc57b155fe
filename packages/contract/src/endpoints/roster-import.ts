import * as v from 'valibot';
import { defineEndpoints } from '../endpoint';
import { calendarDateField } from '../fields';
import { addCalendarMonths, type CalendarDate } from '../rules/calendar-dates';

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
  'balance',
  'credit',
  'status',
] as const;
export type RosterField = (typeof ROSTER_FIELDS)[number];

/** Bounds how many past billing periods one import can post. */
export function getEarliestAsOfDate(today: CalendarDate): CalendarDate {
  return addCalendarMonths(today, -MAX_BALANCE_AGE_MONTHS);
}

const rosterOptionsSchema = v.object({
  sheetName: v.optional(v.string()),
  /** One of `ROSTER_FIELDS` per column, separated by commas. Without it, the server proposes a mapping. */
  columnFields: v.optional(
    v.pipe(
      v.string(),
      v.transform((text) => text.split(',')),
      v.array(v.picklist(ROSTER_FIELDS)),
    ),
  ),
  /** The last day that the file's balances include. Defaults to today. */
  asOfDate: v.optional(calendarDateField),
});
export type RosterOptions = v.InferOutput<typeof rosterOptionsSchema>;

const rowMessageSchema = v.object({ rowNumber: v.number(), message: v.string() });
export type RowMessage = v.InferOutput<typeof rowMessageSchema>;

const rosterColumnSchema = v.object({
  header: v.string(),
  sampleValue: v.string(),
  field: v.picklist(ROSTER_FIELDS),
});
export type RosterColumn = v.InferOutput<typeof rosterColumnSchema>;

const rosterResidentSchema = v.object({
  name: v.string(),
  email: v.nullable(v.string()),
  phone: v.nullable(v.string()),
  mailingAddress: v.nullable(v.string()),
});
export type RosterResident = v.InferOutput<typeof rosterResidentSchema>;

const rosterUnitSchema = v.object({
  label: v.string(),
  isNew: v.boolean(),
  streetAddress: v.nullable(v.string()),
  duesCents: v.number(),
  /** The file's balance, which is negative for a credit. */
  openingBalanceCents: v.number(),
  shouldPostBalance: v.boolean(),
  residents: v.array(rosterResidentSchema),
});
export type RosterUnit = v.InferOutput<typeof rosterUnitSchema>;

const rosterTotalsSchema = v.object({
  unitCount: v.number(),
  newUnitCount: v.number(),
  residentCount: v.number(),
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
  /** The dues that fell due after the as-of date and are not posted yet. */
  unbilledDues: v.object({ dueDates: v.array(v.string()), totalCents: v.number() }),
  /** Any error prevents the whole import. An error in the mapping has `headerRowNumber`. */
  errors: v.array(rowMessageSchema),
  warnings: v.array(rowMessageSchema),
  skippedRows: v.array(rowMessageSchema),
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
    }),
    response: rosterImportResultSchema,
  },
});
