export function createFakeCalendar() {
  return { addEntry: jest.fn(async () => 'saved') };
}
