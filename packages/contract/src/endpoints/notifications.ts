import { defineEndpoints } from '../endpoint';

export const notificationEndpoints = defineEndpoints({});
