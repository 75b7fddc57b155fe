export { recordAuditEvent, recordAuditEvents, type NewAuditEvent } from './queries';
export type { AuditRecord } from './records';
