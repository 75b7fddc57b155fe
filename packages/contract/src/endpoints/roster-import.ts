import { defineEndpoints } from '../endpoint';

export const rosterImportEndpoints = defineEndpoints({});
