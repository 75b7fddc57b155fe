export { reopenBills, runBillJob } from './bill-job';
