import { endpoints } from '@hoa/contract';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { writeXlsx } from 'hucre/xlsx';
import { expect } from 'vitest';
import { parseRoster } from '../../../src/modules/people/roster-import/parse-roster';

export const HEADER = ['Unit', 'Owner', 'Email', 'Dues', 'Balance'];

export async function parseBytes(bytes, options = {}) {
  const defaultOptions = { billingPeriodMonths: 1, asOfDate: '2027-03-10' };
  const { table, units, report } = await parseRoster(bytes, { ...defaultOptions, ...options });
  return { ...table, units, ...report };
}

export function parseLines(lines, options) {
  return parseBytes(Buffer.from(lines.join('\n')), options);
}

export async function parseFirstUnit(lines, options) {
  return (await parseLines(lines, options)).units[0];
}

export function createWorkbook(...sheets) {
  return writeXlsx({ sheets: sheets.map((sheet) => ({ name: 'Owners', ...sheet })) });
}

/** Returns `workbook` with the XML that `transformsByPath` gives for each of its paths. */
export function transformWorkbook(workbook, transformsByPath) {
  const parts = unzipSync(workbook);
  for (const [path, transformXml] of Object.entries(transformsByPath)) {
    parts[path] = strToU8(transformXml(strFromU8(parts[path] ?? new Uint8Array())));
  }
  return zipSync(parts, { level: 1 });
}

function createCsvFile(lines, header = HEADER.join(',')) {
  return new File([[header, ...lines].join('\n')], 'roster.csv');
}

export function previewLines(community, lines, { header, ...options } = {}) {
  const file = createCsvFile(lines, header);
  return community.board.call(endpoints.previewRosterImport, { ...options, file });
}

export function importLines(community, lines, { header, ...options } = {}) {
  return community.board.send(endpoints.importRoster, { ...options, file: createCsvFile(lines, header) });
}

export async function listUnits(community) {
  return (await community.board.call(endpoints.listUnits)).items;
}

export function listLabels(roster) {
  return roster.units.map((unit) => unit.label);
}

export function listDecisionIds(roster) {
  return roster.decisions.map((decision) => decision.id);
}

export function matchRowMessage(rowNumber, text) {
  return { rowNumber, message: expect.stringContaining(text) };
}
