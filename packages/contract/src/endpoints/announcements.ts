import { defineEndpoints } from '../endpoint';

export const announcementEndpoints = defineEndpoints({});
