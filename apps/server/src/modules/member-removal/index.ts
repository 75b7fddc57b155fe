export { revokeAccess } from './removal';
export { memberRemovalRoutes } from './routes';
