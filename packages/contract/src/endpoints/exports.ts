import { defineEndpoints } from '../endpoint';

export const exportEndpoints = defineEndpoints({});
