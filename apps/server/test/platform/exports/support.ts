import { endpoints } from '@hoa/contract';
import { unzipSync } from 'fflate';
import Papa from 'papaparse';

/** Returns the bytes of each entry of the community's ZIP, by path. */
export async function downloadExport(community) {
  const { statusCode, bytes } = await community.board.send(endpoints.exportCommunity);
  if (statusCode !== 200) {
    throw new Error(`Export failed: statusCode=${statusCode}`);
  }
  return unzipSync(bytes);
}

export function parseCsv(bytes) {
  return Papa.parse(Buffer.from(bytes).toString(), { header: true, delimiter: ',', skipEmptyLines: true })
    .data;
}

export async function downloadCsvRows(community, entryPath) {
  return parseCsv((await downloadExport(community))[entryPath]);
}

export function listAttachmentPaths(entries) {
  return Object.keys(entries).filter((entryPath) => !entryPath.endsWith('.csv'));
}
