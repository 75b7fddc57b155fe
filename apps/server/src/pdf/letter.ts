export interface Detail {
  label: string;
  value: string;
}

export interface ListItem {
  text: string;
  /** Printed under `text` in a muted color, unless it is empty. */
  note: string;
}

export interface TableColumn {
  label: string;
  /** In points. Columns without a width share what remains of the line. */
  width?: number;
  align?: 'left' | 'right';
}

/** A `heading` starts a group of rows, and has one cell as wide as the table. A `total` ends the group. */
export type TableRow = string[] | { style: 'heading' | 'total'; cells: string[] };

export interface TableBlock {
  type: 'table';
  columns: TableColumn[];
  rows: TableRow[];
  /** A last row in bold. */
  totalRow?: string[];
  /** Uses smaller type and less space, for a table of many rows. */
  isCompact?: boolean;
}

/** Has room for six `bars`. */
export interface BarChart {
  type: 'bars';
  title: string;
  bars: { label: string; amountCents: number }[];
  emptyText: string;
}

/** Stacks one amount for each of at most two `seriesLabels`. */
export interface ColumnChart {
  type: 'columns';
  title: string;
  seriesLabels: string[];
  columns: { label: string; amountsCents: number[] }[];
}

export type Chart = BarChart | ColumnChart;

export interface PhotosBlock {
  type: 'photos';
  photos: { jpeg: Buffer; caption: string }[];
}

/** A QR code of `url`, with `sections` beside it. */
export interface QrCodeBlock {
  type: 'qrCode';
  url: string;
  sections: { heading: string; text: string }[];
}

/** All text is plain. It wraps, keeps its line breaks and continues on the next page. */
export type Block =
  | { type: 'title'; text: string; subtitle?: string }
  | { type: 'heading'; text: string }
  | { type: 'paragraph'; text: string; style?: 'body' | 'strong' | 'caption' }
  | { type: 'quote'; text: string }
  | { type: 'list'; items: ListItem[] }
  /** The recipient's name and address on the left, and `details` such as the date on the right. */
  | { type: 'address'; lines: string[]; details: Detail[] }
  | { type: 'details'; details: Detail[] }
  /** A tinted box with the letter's key values side by side in large type. */
  | { type: 'highlight'; details: Detail[] }
  /** Charts of equal width, side by side. */
  | { type: 'charts'; charts: Chart[] }
  | { type: 'checkboxes'; items: ListItem[] }
  /** Lines to write on, side by side, each above its label. */
  | { type: 'blanks'; labels: string[] }
  | { type: 'pageBreak' }
  | QrCodeBlock
  | TableBlock
  | PhotosBlock;

export interface LetterAddress {
  addressLines: string[];
  /** At most three, such as the date. */
  details: Detail[];
}

/** One document in a PDF file. It starts on a new page, under the letterhead, and numbers its own pages. */
export interface Letter {
  sender: { name: string; address: string };
  /** For a letter that is mailed. A #10 envelope's window shows `addressLines`, and neither `details` nor `blocks`. */
  recipient?: LetterAddress;
  /** Identifies the letter beside each page number. Only its first line is printed. */
  footer: string;
  blocks: Block[];
}
