import { defineEndpoints } from '../../endpoint';
import type { CalendarDate } from '../../rules/calendar-dates';

/** The date comes first, so that it survives when a long name is shortened for a file name. */
export function getExportTitle(communityName: string, today: CalendarDate): string {
  return `${today} ${communityName} records`;
}

export const exportEndpoints = defineEndpoints({
  exportCommunity: {
    method: 'GET',
    url: '/communities/:communityId/export',
    access: 'board',
    response: 'file',
  },
});
