import { defineEndpoints } from '../endpoint';

export const violationEndpoints = defineEndpoints({});
