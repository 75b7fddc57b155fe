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

export interface TableBlock {
  type: 'table';
  columns: TableColumn[];
  rows: string[][];
  /** A last row in bold. */
  totalRow?: string[];
}

export interface PhotosBlock {
  type: 'photos';
  photos: { jpeg: Buffer; caption: string }[];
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
  | TableBlock
  | PhotosBlock;

/** One document in a PDF file. It starts on a new page, under the letterhead, and numbers its own pages. */
export interface Letter {
  sender: { name: string; address: string };
  /** Identifies the letter beside each page number. Only its first line is printed. */
  footer: string;
  blocks: Block[];
}
