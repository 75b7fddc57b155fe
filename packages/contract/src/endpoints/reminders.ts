import { defineEndpoints } from '../endpoint';

export const reminderEndpoints = defineEndpoints({});
