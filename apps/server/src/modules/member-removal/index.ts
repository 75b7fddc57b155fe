export { restoreAccess, revokeAccess } from './removal';
export { memberRemovalRoutes } from './routes';
