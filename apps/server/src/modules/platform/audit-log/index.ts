export { recordAuditEvent, recordAuditEvents } from './queries';
