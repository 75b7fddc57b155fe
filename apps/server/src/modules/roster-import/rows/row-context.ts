import * as v from 'valibot';
import { quoteText, type SheetRow } from '../spreadsheet/sheet';

/** A row being read, with the messages that reading it has produced. */
export interface RowContext extends SheetRow {
  errors: string[];
  warnings: string[];
}

/** True for an empty cell and for what people type to mean one. */
export function isBlankText(text: string): boolean {
  return /^([-–—]*|n\/?a|n\.a\.?|none|null)$/i.test(text);
}

export function hasLetterOrDigit(text: string): boolean {
  return /[\p{L}\p{N}]/u.test(text);
}

/** Applies the rules of a form field to `text`, and records an error if it breaks one. */
export function validateText(row: RowContext, field: v.GenericSchema, text: string | null): void {
  const [issue] = v.safeParse(field, text).issues ?? [];
  if (issue !== undefined) {
    row.errors.push(`${quoteText(text ?? '')} can't be used. ${issue.message}`);
  }
}
