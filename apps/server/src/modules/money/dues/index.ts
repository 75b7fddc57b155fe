export { isBulkChargeVoid, markBulkChargeVoid, postBulkCharge } from './bulk-charge-records';
export { listSelectedOwnerships } from './bulk-operations';
export { lockBulkEntries, type BulkEntry } from './bulk-void-queries';
export { sendScheduledDuesToNewOwner } from './changes/letters';
export { getDuesChangeRecord, getFutureDues } from './changes/queries';
export {
  applyOverdueDuesChanges,
  cancelDuesChange,
  planDuesChange,
  getEffectiveDueDate,
  scheduleDuesChange,
  type DuesChangeInput,
} from './changes/scheduling';
export { postScheduledDues, runDuesJob } from './dues-job';
export { runLateFeeJob } from './late-fee-job';
export { buildDuesCharge, forecastDues, listDuesInPeriod, postDuesRun, postMissedDues } from './posting';
export { voidPayment } from './voiding';
