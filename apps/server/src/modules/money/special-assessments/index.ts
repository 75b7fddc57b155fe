export { sendInstallmentsToNewOwner } from './letters';
export { planMissedInstallments, runInstallmentJob } from './posting';
export { listUpcomingInstallments } from './queries';
export { listReserveAssessmentTotals } from './reserves';
