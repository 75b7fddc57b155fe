import { defineEndpoints } from '../endpoint';

export const eventEndpoints = defineEndpoints({});
