/** Returns undefined for an unedited field, so that a save keeps another board member's change to it. */
export function getChangedValue<Value>(value: Value, initialValue: Value): Value | undefined {
  return value === initialValue ? undefined : value;
}
