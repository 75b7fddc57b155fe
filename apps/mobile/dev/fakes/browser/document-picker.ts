import type { DocumentKind, DocumentPicker } from '../../../src/interfaces/document-picker';

const ACCEPTED_TYPES: Record<DocumentKind, string> = {
  document: 'application/pdf,image/*,.docx,.xlsx,.csv',
  spreadsheet: '.csv,.tsv,.txt,.xlsx,.xls',
  bankFile: '',
};

export function createBrowserDocumentPicker(): DocumentPicker {
  return {
    async pickDocument(kind) {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = ACCEPTED_TYPES[kind];
      await new Promise((resolve) => {
        input.addEventListener('change', resolve);
        input.addEventListener('cancel', resolve);
        input.click();
      });
      const file = input.files?.item(0);
      return file ? { uri: URL.createObjectURL(file), name: file.name, sizeBytes: file.size } : null;
    },
  };
}
