import { defineEndpoints } from '../endpoint';

export const paymentEndpoints = defineEndpoints({});
