import type { DocumentPicker } from '../../../src/interfaces/document-picker';

export function createBrowserDocumentPicker(): DocumentPicker {
  return {};
}
