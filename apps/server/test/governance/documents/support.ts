import { endpoints } from '@hoa/contract';
import { createPdfFile } from '../../support/files';

export function buildUpload(fields = {}) {
  return { title: 'Bylaws', category: 'bylaws', file: createPdfFile(), ...fields };
}

export function uploadDocument(community, fields = {}) {
  return community.board.call(endpoints.uploadDocument, buildUpload(fields));
}

export async function listTitles(client, input = {}) {
  const { items } = await client.call(endpoints.listDocuments, input);
  return items.map(({ title }) => title);
}
