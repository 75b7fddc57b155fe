import { endpoints } from '@hoa/contract';

export const ANNOUNCEMENT_FIELDS = { title: 'Pool opens Saturday', text: 'Bring a towel.' };

export function postAnnouncement(community, fields = {}) {
  return community.board.call(endpoints.createAnnouncement, { ...ANNOUNCEMENT_FIELDS, ...fields });
}
