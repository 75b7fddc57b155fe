/** The user cancels, unless a test calls `pickDocument.mockResolvedValue({ uri, name, sizeBytes })`. */
export function createFakeDocumentPicker() {
  return { pickDocument: jest.fn(async () => null) };
}
