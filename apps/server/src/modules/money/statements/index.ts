export { buildStatementLetter, describeBalance } from './statement-letter';
export { getStatementOfOwnership, type PrintableStatement } from './statements';
