export { recordAuditEvent, selectAuditAuthorName } from './queries';
export { auditLogRoutes } from './routes';
