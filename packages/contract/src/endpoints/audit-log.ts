import { defineEndpoints } from '../endpoint';

export const auditLogEndpoints = defineEndpoints({});
