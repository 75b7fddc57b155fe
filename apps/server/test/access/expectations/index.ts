import { endpoints } from '@hoa/contract';
import { pick } from 'es-toolkit';
import { accountingExpectations } from './accounting';
import { accountExpectations } from './accounts';
import { applicationExpectations } from './applications';
import { bankFileExpectations } from './bank-files';
import { boardExpectations } from './board';
import { communityExpectations } from './community';
import { budgetExpectations } from './budgets';
import { debtCollectionExpectations } from './debt-collections';
import { financialReportExpectations } from './financial-reports';
import { letterExpectations } from './letters';
import { moneyExpectations } from './money';
import { unitExpectations } from './units';
import { violationExpectations } from './violations';
import { votingExpectations } from './voting';

const expectations = {
  ...accountingExpectations,
  ...accountExpectations,
  ...applicationExpectations,
  ...bankFileExpectations,
  ...boardExpectations,
  ...budgetExpectations,
  ...communityExpectations,
  ...debtCollectionExpectations,
  ...letterExpectations,
  ...financialReportExpectations,
  ...moneyExpectations,
  ...unitExpectations,
  ...violationExpectations,
  ...votingExpectations,
};

function listPathParameterNames(endpoint) {
  return endpoint.url.match(/(?<=:)\w+/g) ?? [];
}

export function listRequestFieldNames(endpoint) {
  return Object.keys(endpoint.request?.entries ?? {});
}

/** Each endpoint with the callers that it admits and a builder of input that succeeds for them. */
export const operations = Object.entries(expectations).map(([name, { callerNames, buildFields }]) => ({
  name,
  endpoint: endpoints[name],
  callerNames,
  buildInput: (records) => ({
    ...pick(records, listPathParameterNames(endpoints[name])),
    ...buildFields(records),
  }),
}));
