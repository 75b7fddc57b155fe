import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { getCalendarDate } from '@hoa/contract';
import { maxBy, sumBy } from 'es-toolkit';
import { strFromU8, unzipSync, zipSync } from 'fflate';
import { readXlsx, type Cell as WorksheetCell, type Sheet as Worksheet } from 'hucre/xlsx';
import Papa from 'papaparse';
import { HttpError } from '../errors';
import {
  createFileError,
  createSheetRow,
  MAX_SHEET_ROW_COUNT,
  ROW_LIMIT_MESSAGE,
  type Cell,
  type Sheet,
  type SheetRow,
} from './sheet';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');
const DELIMITERS = [',', ';', '\t', '|'] as const;
const SAMPLE_LENGTH = 20_000;
const MAX_EXPANDED_BYTES = 16 * 1024 * 1024;
const MAX_SHEET_COUNT = 100;
/** An empty cell with a format takes few bytes, but as much time and memory to parse as any other. */
const MAX_CELL_COUNT = 500_000;
const CELL_TAG_PATTERN = /[<:]c\s/g;

const TOO_LARGE_MESSAGE =
  'This workbook is too large to open: over 16 MB unpacked, or over 500,000 cells. Copy the rows to import into a new workbook, or save it as CSV.';
const UNREADABLE_MESSAGE =
  "We couldn't open this workbook. In your spreadsheet program, save it again as “Excel Workbook (.xlsx)” or “CSV UTF-8”.";

export interface SheetFormat {
  /** Scores how much the `cells` of a row look like the expected header. */
  countHeaders: (cells: Cell[]) => number;
  /** Shown for a file that is neither a workbook nor UTF-8 text. */
  encodingMessage: string;
}

/** Papa Parse guesses from row lengths, which title rows distort, so a delimiter that reveals headers wins. */
function detectDelimiter(text: string, { countHeaders }: SheetFormat): string {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const guessedDelimiter = Papa.parse(sample, { delimitersToGuess: [...DELIMITERS], skipEmptyLines: true })
    .meta.delimiter;
  return maxBy([guessedDelimiter, ...DELIMITERS], (delimiter) =>
    Math.max(0, ...Papa.parse<string[]>(sample, { delimiter }).data.map(countHeaders)),
  );
}

function describeQuoteError(rowNumber: number, { code }: Papa.ParseError, cells: string[]): string {
  const isOpenOnLastLine = code === 'MissingQuotes' && !cells.at(-1)?.includes('\n');
  return isOpenOnLastLine
    ? `This file is cut short: it ends inside the quotation marks of row ${rowNumber}. Download or save it again.`
    : `Row ${rowNumber} has a stray quotation mark ("). Remove it or add its pair.`;
}

function readCsvSheet(bytes: Uint8Array, format: SheetFormat): Sheet {
  const text = legacyHookDecode(bytes, 'utf-8').replace(/\r\n?/g, '\n');
  if (/[\0\uFFFD]/.test(text)) {
    throw createFileError(format.encodingMessage);
  }
  const delimiter = detectDelimiter(text, format);
  const rows: SheetRow[] = [];
  let rowNumber = 0;
  // Papa Parse recognizes a quote only as the first character of a cell.
  Papa.parse<string[]>(text.replace(new RegExp(`(^|[${delimiter}]) +"`, 'gm'), '$1"'), {
    delimiter,
    newline: '\n',
    // Fast mode splits the whole text into lines before the row limit can apply.
    fastMode: false,
    step({ data, errors: [error] }) {
      rowNumber += 1;
      if (error !== undefined) {
        throw createFileError(describeQuoteError(rowNumber, error, data));
      }
      const row = createSheetRow(rowNumber, data);
      if (row !== null) {
        rows.push(row);
      }
      if (rows.length > MAX_SHEET_ROW_COUNT) {
        throw createFileError(ROW_LIMIT_MESSAGE);
      }
    },
  });
  return { name: '', rows, hiddenColumnIndexes: [], isLastRowTerminated: text.endsWith('\n') };
}

/** Returns an uncompressed copy of the archive. fflate never inflates an entry past its declared size. */
function expandArchive(bytes: Uint8Array): Uint8Array {
  let expandedBytes = 0;
  const entries = unzipSync(bytes, {
    filter({ size, originalSize }) {
      expandedBytes += Math.max(size, originalSize);
      if (expandedBytes > MAX_EXPANDED_BYTES) {
        throw createFileError(TOO_LARGE_MESSAGE);
      }
      return true;
    },
  });
  const cellCount = sumBy(
    Object.values(entries),
    (entry) => strFromU8(entry).match(CELL_TAG_PATTERN)?.length ?? 0,
  );
  if (cellCount > MAX_CELL_COUNT) {
    throw createFileError(TOO_LARGE_MESSAGE);
  }
  return zipSync(entries, { level: 0 });
}

/** A formula that was never calculated becomes the error `#N/A`. A 7 that is displayed as 007 keeps its zeros. */
function toCell({ value, formula, style }: WorksheetCell): Cell {
  if (value === null) {
    return formula === undefined ? '' : '#N/A';
  }
  if (typeof value === 'number') {
    const format = style?.numFmt ?? '';
    return /^00+$/.test(format) && value >= 0 ? String(value).padStart(format.length, '0') : value;
  }
  return value instanceof Date ? getCalendarDate(value.toISOString(), 'UTC') : String(value);
}

function toSheet({ name, cells, rowDefs, columns = [] }: Worksheet): Sheet {
  const valuesByRowIndex: (Cell | undefined)[][] = [];
  const struckRowIndexes = new Set<number>();
  for (const [position, cell] of cells ?? []) {
    const [rowIndex = 0, columnIndex = 0] = position.split(',').map(Number);
    const value = toCell(cell);
    if (value === '') {
      continue;
    }
    (valuesByRowIndex[rowIndex] ??= [])[columnIndex] = value;
    if ([cell.style, ...(cell.richText ?? [])].some((format) => format?.font?.strikethrough)) {
      struckRowIndexes.add(rowIndex);
    }
  }
  const rows = valuesByRowIndex.flatMap((values, index) => {
    const row = createSheetRow(index + 1, values);
    return row
      ? { ...row, isHidden: rowDefs?.get(index)?.hidden, isStruck: struckRowIndexes.has(index) }
      : [];
  });
  const hiddenColumnIndexes = columns.flatMap(({ hidden }, index) => (hidden ? index : []));
  return { name, rows, hiddenColumnIndexes, isLastRowTerminated: true };
}

/** Returns the visible sheets. */
async function readXlsxSheets(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const workbook = await readXlsx(expandArchive(bytes), {
      sheets: ({ hidden, veryHidden }, index) => !hidden && !veryHidden && index < MAX_SHEET_COUNT,
      // This limit also counts empty rows that have a format.
      maxRows: 2 * MAX_SHEET_ROW_COUNT,
      readStyles: true,
      sparse: true,
    });
    return workbook.sheets.map(toSheet);
  } catch (error) {
    throw error instanceof HttpError ? error : createFileError(UNREADABLE_MESSAGE);
  }
}

export async function readSheets(bytes: Uint8Array, format: SheetFormat): Promise<Sheet[]> {
  const isZipArchive = ZIP_SIGNATURE.equals(bytes.subarray(0, ZIP_SIGNATURE.length));
  return isZipArchive ? readXlsxSheets(bytes) : [readCsvSheet(bytes, format)];
}
