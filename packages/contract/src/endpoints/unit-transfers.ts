import { defineEndpoints } from '../endpoint';

export const unitTransferEndpoints = defineEndpoints({});
