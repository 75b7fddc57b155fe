export { statementRoutes } from './routes';
export { buildStatementLetter, describeBalance } from './statement-letter';
export { getStatementOfOwnership, type PrintableStatement } from './statements';
