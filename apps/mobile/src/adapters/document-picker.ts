import type { DocumentPicker } from '../interfaces/document-picker';

export function createDocumentPicker(): DocumentPicker {
  return {};
}
