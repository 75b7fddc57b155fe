import { endpoints } from '@hoa/contract';
import { closeOpenMonth } from '../../../dev/closing-factories';
import { createBoardMember, createUnit, setClock } from '../../support';
import { extractPdfPages } from '../../support/pdf';
import { createAccountingFixture } from '../journal/support';
import { getNoonInstant } from '../ledger/support';

export { reconcileAllRecords } from '../../../dev/bank-file-factories';
export * from '../../../dev/closing-factories';

/** On April 2, with March open. Grace Kim and Sam Okafor, who owns `samUnit`, are the board. */
export async function createOpenMarch() {
  const fixture = await createAccountingFixture({ founder: { email: 'grace@example.com' } });
  const samUnit = await createUnit(fixture.community, { label: '2B' });
  const sam = await createBoardMember(samUnit, { name: 'Sam Okafor', email: 'sam@example.com' });
  setClock(fixture.server, getNoonInstant('2027-04-02'));
  return { ...fixture, sam, samUnit };
}

/** Like `createOpenMarch`, after Grace has closed March. */
export async function createClosedMarch() {
  const fixture = await createOpenMarch();
  const march = await closeOpenMonth(fixture.accounting);
  return { ...fixture, march, closedMonthId: march.id };
}

export function sendReopening(board, closedMonthId) {
  return board.send(endpoints.reopenMonth, { closedMonthId, reason: 'A bill was missing' });
}

export async function downloadPages(caller, pdfUrl) {
  return extractPdfPages((await caller.download(pdfUrl)).bytes);
}
