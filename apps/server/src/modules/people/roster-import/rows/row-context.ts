import type { CalendarDate, RosterField, RosterOptions } from '@hoa/contract';
import * as v from 'valibot';
import type { RowLayout } from '../columns/layout';
import { filterByField } from '../columns/table';
import { addMessage, type ReportedRow } from '../report';
import { isBlankText, joinCellTexts, quoteText, type SheetRow } from '../../../../spreadsheets/sheet';

export type ParseOptions = RosterOptions & { asOfDate: CalendarDate; billingPeriodMonths: number };

/** A row being read. */
export interface RowContext extends SheetRow, ReportedRow {
  label: string;
  layout: RowLayout;
  options: ParseOptions;
}

/** Joins the cells that are imported as `fields`. A placeholder such as "N/A" gives an empty string. */
export function getFieldText(row: RowContext, ...fields: RosterField[]): string {
  const text = joinCellTexts(row, filterByField(row.layout.columns, ...fields));
  return isBlankText(text) ? '' : text;
}

/** Returns `text` as a form with `field` would save it, or unchanged after reporting an error. */
export function parseField(row: RowContext, field: v.GenericSchema<string>, text: string): string {
  const result = v.safeParse(field, text);
  if (!result.success) {
    addMessage(row, 'errors', `${quoteText(text)} can't be used. ${result.issues[0].message}`);
  }
  return result.success ? result.output : text;
}
