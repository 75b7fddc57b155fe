import { getCalendarDate } from '@hoa/contract';
import { mapValues, sumBy } from 'es-toolkit';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import readXlsxFile, { type Row } from 'read-excel-file/universal';
import { HttpError } from '../../../errors';
import {
  createFileError,
  createSheetRow,
  MAX_SHEET_ROW_COUNT,
  ROW_LIMIT_MESSAGE,
  type Cell,
  type Sheet,
} from './sheet';
import { listPaddedWidths, padFormattedIntegers } from './zero-padding';

const MAX_EXPANDED_BYTES = 32 * 1024 * 1024;
const MAX_GRID_CELL_COUNT = 2_000_000;
/** An empty row takes about as much memory as this many cells. */
const ROW_OVERHEAD_CELL_COUNT = 10;
const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
/** The `r` attribute of a row (`7`) or cell (`B7`). Any other value matches with no groups. */
const POSITION_PATTERN = /(?<!xmlns)[\s:]r\s*=\s*["'](?:([A-Z]*)(\d+)["'])?/g;
const CELL_VALUE_PATTERN = /<(?:\w+:)?(?:v>[^<]|is>)/;

const TOO_LARGE_MESSAGE =
  'This workbook is too large to open: over 32 MB unpacked, or over 2 million cells. Copy the owner list into a new workbook, or save it as CSV.';
const UNREADABLE_MESSAGE =
  "We couldn't open this workbook. In your spreadsheet program, save it again as “Excel Workbook (.xlsx)” or “CSV UTF-8”.";

/** fflate never inflates an entry past its declared size, so the declared sizes bound the memory used. */
function extractXmlParts(bytes: Buffer): Record<string, string> {
  let expandedBytes = 0;
  const parts = unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      expandedBytes += Math.max(size, originalSize);
      if (expandedBytes > MAX_EXPANDED_BYTES) {
        throw createFileError(TOO_LARGE_MESSAGE);
      }
      return /\.(xml|rels)$/.test(name);
    },
  });
  return mapValues(parts, (part) => strFromU8(part));
}

/** Drops cells and rows that hold only formatting, and retypes errors such as #REF!, which would be read as empty. */
function normalizeCells(xml: string): string {
  return xml.replace(/<(?:c|row) [^<>]*\/>/g, '').replace(/(<c [^<>]*\bt=)"e"/g, '$1"str"');
}

function getColumnNumber(letters: string): number {
  return [...letters].reduce((total, letter) => total * ALPHABET.length + ALPHABET.indexOf(letter) + 1, 0);
}

/** read-excel-file allocates the whole grid up to the last row and column, however few cells have a value. */
function countGridCells(sheetXml: string): number {
  let rowCount = 0;
  let columnCount = 0;
  for (const [, letters, digits] of sheetXml.matchAll(POSITION_PATTERN)) {
    if (letters === undefined) {
      throw createFileError(UNREADABLE_MESSAGE);
    }
    rowCount = Math.max(rowCount, Number(digits));
    columnCount = Math.max(columnCount, getColumnNumber(letters));
  }
  return rowCount * (columnCount + ROW_OVERHEAD_CELL_COUNT);
}

function countFilledRows(sheetXml: string): number {
  return sheetXml.split(/<\/(?:\w+:)?row>/).filter((rowXml) => CELL_VALUE_PATTERN.test(rowXml)).length;
}

/** Returns an uncompressed copy of the workbook, once it is known to be within the limits. */
function prepareWorkbook(bytes: Buffer): Blob {
  const originalParts = extractXmlParts(bytes);
  const paddedWidths = listPaddedWidths(originalParts['xl/styles.xml'] ?? '');
  const parts = mapValues(originalParts, (xml) => padFormattedIntegers(normalizeCells(xml), paddedWidths));
  const sheetParts = Object.values(parts).filter((xml) => xml.includes('sheetData'));
  if (sumBy(sheetParts, countGridCells) > MAX_GRID_CELL_COUNT) {
    throw createFileError(TOO_LARGE_MESSAGE);
  }
  if (sheetParts.some((xml) => countFilledRows(xml) > MAX_SHEET_ROW_COUNT)) {
    throw createFileError(ROW_LIMIT_MESSAGE);
  }
  const encodedParts = mapValues(parts, (xml) => strToU8(xml));
  return new Blob([zipSync(encodedParts, { level: 0 })]);
}

function toCell(value: Row[number]): Cell {
  if (value instanceof Date) {
    return getCalendarDate(value.toISOString(), 'UTC');
  }
  return typeof value === 'number' ? value : String(value ?? '');
}

export async function readXlsxSheets(bytes: Buffer): Promise<Sheet[]> {
  try {
    const sheets = await readXlsxFile(prepareWorkbook(bytes));
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.flatMap((values, rowIndex) => createSheetRow(rowIndex + 1, values.map(toCell)) ?? []),
    }));
  } catch (error) {
    throw error instanceof HttpError ? error : createFileError(UNREADABLE_MESSAGE);
  }
}
