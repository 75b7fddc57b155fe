import { endpoints } from '@hoa/contract';

export async function listAuditEvents(community, input = {}) {
  return (await community.board.call(endpoints.listAuditEvents, input)).items;
}
