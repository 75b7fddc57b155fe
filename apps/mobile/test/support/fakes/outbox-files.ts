export function createFakeOutboxFiles() {
  return {};
}
