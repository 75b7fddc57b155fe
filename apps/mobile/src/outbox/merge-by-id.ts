/** Returns `records`, followed by those of `newRecords` whose id is not among them. */
export function mergeById<Entry extends { id: string }>(records: Entry[], newRecords: Entry[]): Entry[] {
  return [...records, ...newRecords.filter(({ id }) => !records.some((record) => record.id === id))];
}
