export { claimInstallmentReminder, listPlansToFollowUp, type ActivePlan } from './active-plans';
export { runDebtCollectionJob } from './collection-job';
export { completePaidPlans } from './plan-endings';
export { getDebtCollection, listDebtCollections } from './queries';
