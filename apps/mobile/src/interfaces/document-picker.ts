/** `document` is a PDF, an image, DOCX or a spreadsheet; `spreadsheet` is CSV or XLSX; `bankFile` is any file. */
export type DocumentKind = 'document' | 'spreadsheet' | 'bankFile';

export interface PickedDocument {
  uri: string;
  name: string;
  sizeBytes: number;
}

export interface DocumentPicker {
  /** Opens the system's file picker. Resolves to null when the user cancels. */
  pickDocument(kind: DocumentKind): Promise<PickedDocument | null>;
}
