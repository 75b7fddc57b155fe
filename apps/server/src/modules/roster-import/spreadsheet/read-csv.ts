import { isUtf8 } from 'node:buffer';
import { maxBy } from 'es-toolkit';
import Papa from 'papaparse';
import { countHeaderKinds } from '../columns/headers';
import {
  createFileError,
  createSheetRow,
  MAX_SHEET_ROW_COUNT,
  ROW_LIMIT_MESSAGE,
  type Sheet,
  type SheetRow,
} from './sheet';

const DELIMITERS = [',', ';', '\t', '|'] as const;
const SAMPLE_LENGTH = 20_000;

const ENCODING_MESSAGE =
  "This isn't an .xlsx file or UTF-8 text. In your spreadsheet program, save it as “Excel Workbook (.xlsx)” or “CSV UTF-8”, without a password.";

/** Papa Parse guesses from row lengths, which title rows distort, so a delimiter that reveals headers wins. */
function detectDelimiter(text: string): string {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const guessedDelimiter = Papa.parse(sample, { delimitersToGuess: [...DELIMITERS], skipEmptyLines: true })
    .meta.delimiter;
  return maxBy([guessedDelimiter, ...DELIMITERS], (delimiter) =>
    Math.max(0, ...Papa.parse<string[]>(sample, { delimiter }).data.map(countHeaderKinds)),
  );
}

export function readCsvSheet(bytes: Buffer): Sheet {
  if (!isUtf8(bytes) || bytes.includes(0)) {
    throw createFileError(ENCODING_MESSAGE);
  }
  const text = new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n');
  const delimiter = detectDelimiter(text);
  const rows: SheetRow[] = [];
  let rowNumber = 0;
  // Papa Parse recognizes a quote only as the first character of a cell.
  Papa.parse<string[]>(text.replace(new RegExp(`(^|[${delimiter}]) +"`, 'gm'), '$1"'), {
    delimiter,
    newline: '\n',
    // Fast mode splits the whole text into lines before the row limit can apply.
    fastMode: false,
    step({ data, errors }) {
      rowNumber += 1;
      if (errors.length > 0) {
        throw createFileError(`Row ${rowNumber} has a stray quotation mark ("). Remove it or add its pair.`);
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
  return { name: '', rows };
}
