import { expect } from 'vitest';
import { parseRoster } from '../../src/modules/roster-import/parse-roster';
import { readCsvSheet } from '../../src/modules/roster-import/spreadsheet/read-csv';

export function parseLines(lines, { billingPeriodMonths = 1, ...options } = {}) {
  return parseRoster([readCsvSheet(Buffer.from(lines.join('\n')))], options, billingPeriodMonths);
}

export function listLabels(roster) {
  return roster.units.map((unit) => unit.label);
}

export function matchRowMessage(rowNumber, text) {
  return { rowNumber, message: expect.stringContaining(text) };
}
