export { recordAuditEvent, recordAuditEvents } from './queries';
export { auditLogRoutes } from './routes';
