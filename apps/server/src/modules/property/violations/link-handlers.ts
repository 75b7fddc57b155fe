import { randomUUID } from 'node:crypto';
import { getOwnerOptions, getViolationNextStep } from '@hoa/contract';
import type { ViolationLinkHandlers } from '../../platform/letters';
import { recordFixReport } from './fix-reports';
import { recordOwnerRequest } from './hearings/requests';
import { getViolationRecord, lockViolation } from './record';

/** What the page of a violation's letter shows and does. A form has no client-generated id, so a repeat does nothing. */
export const violationLinkHandlers: ViolationLinkHandlers = {
  async getOwnerView(database, actor, letter) {
    const { facts } = await getViolationRecord(database, actor, letter.matterId);
    return { nextStep: getViolationNextStep(facts, 'owner'), ...getOwnerOptions(facts) };
  },
  async requestHearing(transaction, { jobQueue }, author, letter) {
    const violation = await lockViolation(transaction, author, letter.matterId);
    await recordOwnerRequest(
      transaction,
      jobQueue,
      author,
      { violation, letter },
      { id: randomUUID(), text: '' },
    );
  },
  async reportFix(transaction, { jobQueue }, author, letter) {
    const violation = await lockViolation(transaction, author, letter.matterId);
    if (violation.facts.fixReport === null) {
      await recordFixReport(
        transaction,
        jobQueue,
        author,
        { violation, letter },
        { id: randomUUID(), text: '' },
      );
    }
  },
};
