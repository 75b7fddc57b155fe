import { runJob } from '../../support';
import { listRegisterItems } from '../journal/support';
import { getNoonInstant } from '../ledger/support';

export function syncProcessor(server, date) {
  return runJob(server, 'processor-sync', getNoonInstant(date));
}

/** Returns the processor's lines in the register of a bank account, newest first. */
export async function listPayouts(accounting, bankAccountId) {
  return (await listRegisterItems(accounting, bankAccountId))
    .filter(({ recordType, isVoid }) => recordType === 'processor_transaction' && !isVoid)
    .map(({ postedOn, amountCents }) => ({ postedOn, amountCents }));
}
