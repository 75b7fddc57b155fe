export { restoreAccess, revokeAccess } from './removal';
export { updateResident } from './roles';
