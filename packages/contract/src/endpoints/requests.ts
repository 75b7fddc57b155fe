import { defineEndpoints } from '../endpoint';

export const requestEndpoints = defineEndpoints({});
