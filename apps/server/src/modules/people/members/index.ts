export { restoreAccess, revokeAccess } from './removal';
export { updateResidentAndAccess } from './roles';
