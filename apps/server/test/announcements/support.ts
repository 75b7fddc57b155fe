import { endpoints } from '@hoa/contract';

export const WORDING = { title: 'Pool opens Saturday', text: 'Bring a towel.' };

export function postAnnouncement(community, fields = {}) {
  return community.board.call(endpoints.createAnnouncement, { ...WORDING, ...fields });
}
