import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { endpoints } from '@hoa/contract';
import { expect } from '@playwright/test';
import { renderPdfPages } from '../../../apps/server/test/support/pdf-images';
import { SCREENSHOT_DIRECTORY } from './capture';

const MAX_PAGE_COUNT = 12;
const RENDER_SCALE = 1.5;

export async function capturePdf(content, name, state) {
  const images = await renderPdfPages(content, { maxPageCount: MAX_PAGE_COUNT, scale: RENDER_SCALE });
  for (const [pageIndex, image] of images.entries()) {
    await writeFile(path.join(SCREENSHOT_DIRECTORY, `${name}--${state}--page-${pageIndex + 1}.png`), image);
  }
}

/** Captures the PDF with which `endpoints[endpointName]` answers `client`. */
export async function captureDownload(client, endpointName, input = {}, state = 'default') {
  const { statusCode, body, bytes } = await client.send(endpoints[endpointName], input);
  expect(statusCode, JSON.stringify(body)).toBe(200);
  await capturePdf(bytes, `Pdf-${endpointName}`, state);
}
