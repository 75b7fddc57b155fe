export { recordAuditEvent } from './queries';
export { auditLogRoutes } from './routes';
