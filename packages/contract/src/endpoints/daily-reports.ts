import { defineEndpoints } from '../endpoint';

export const dailyReportEndpoints = defineEndpoints({});
