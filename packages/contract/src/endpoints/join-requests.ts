import { defineEndpoints } from '../endpoint';

export const joinRequestEndpoints = defineEndpoints({});
