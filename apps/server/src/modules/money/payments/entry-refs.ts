// A ledger entry's `paymentRef` is unique. When one processor object causes a further entry, its reference is derived.

const SEPARATOR = ':';

export function deriveEntryRef(processorRef: string, suffix: string): string {
  return `${processorRef}${SEPARATOR}${suffix}`;
}

export function getProcessorRef(entryRef: string): string {
  const [processorRef = entryRef] = entryRef.split(SEPARATOR);
  return processorRef;
}
