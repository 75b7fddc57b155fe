import { defineEndpoints } from '../endpoint';

export const noticeEndpoints = defineEndpoints({});
