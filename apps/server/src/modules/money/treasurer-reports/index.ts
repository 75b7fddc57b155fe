export { buildTreasurerReport } from './content';
export { createOwnerReportFile, createTreasurerReportFile, renderTreasurerReport } from './files';
export { getMonthFigures } from './summary-blocks';
