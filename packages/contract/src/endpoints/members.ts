import { defineEndpoints } from '../endpoint';

export const memberEndpoints = defineEndpoints({});
