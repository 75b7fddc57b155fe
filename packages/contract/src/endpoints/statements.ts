import { defineEndpoints } from '../endpoint';

export const statementEndpoints = defineEndpoints({});
