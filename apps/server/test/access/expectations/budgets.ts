import { allowCallers, BOARD, MEMBERS_EXCEPT_TENANT } from './audiences';

const buildDraftYear = () => ({ fiscalYear: 2027 });
const buildPeriod = () => ({ fiscalYear: 2027, endMonth: '2027-03' });
const buildAdoption = ({ today }) => ({
  fiscalYear: 2027,
  adoptedOn: today,
  effectiveDate: '2027-12-01',
  note: 'Insurance went up.',
});

export const budgetExpectations = {
  getBudget: allowCallers(BOARD, buildDraftYear),
  saveBudget: allowCallers(BOARD, ({ glAccountId }) => ({
    fiscalYear: 2028,
    lines: [{ glAccountId, amountCents: 24000, months: [4, 5] }],
    reserveContributionCents: 12000,
  })),
  deleteBudget: allowCallers(BOARD, buildDraftYear),
  downloadBudget: allowCallers(MEMBERS_EXCEPT_TENANT, () => ({ fiscalYear: 2026 })),
  previewBudgetAdoption: allowCallers(BOARD, buildAdoption),
  adoptBudget: allowCallers(BOARD, buildAdoption),
  undoBudgetAdoption: allowCallers(BOARD, () => ({ reason: 'The vote was postponed' })),
  getBudgetReport: allowCallers(BOARD, buildPeriod),
  downloadBudgetReportPdf: allowCallers(BOARD, buildPeriod),
  downloadBudgetReportCsv: allowCallers(BOARD, buildPeriod),
  getOwnerBudgets: allowCallers(MEMBERS_EXCEPT_TENANT),

  getYearEndReport: allowCallers(BOARD, buildDraftYear),
  downloadYearEndReport: allowCallers(BOARD, buildDraftYear),
};
