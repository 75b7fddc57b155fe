import { defineEndpoints } from '../endpoint';

export const meetingEndpoints = defineEndpoints({});
