import { defineEndpoints } from '../endpoint';

export const autopayEndpoints = defineEndpoints({});
