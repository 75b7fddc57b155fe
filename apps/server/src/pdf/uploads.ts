import type { StoredContentType } from '@hoa/contract';
import sharp from 'sharp';
import { runImageDecoding } from '../concurrency/image-decoding';
import { defineTask, type TaskCaller } from '../concurrency/task-pool';
import type { Context } from '../context';
import type { UploadedPdf } from './concatenation';
import type { drawImagePdf } from './draw-pdf';

/** About 250 dots an inch on a full page. */
const MAX_IMAGE_EDGE_PIXELS = 2500;

const renderImagePdf = defineTask<typeof drawImagePdf>(
  new URL('draw-pdf.ts', import.meta.url),
  'drawImagePdf',
);

/** Prepares a stored file for `concatenatePdfs`. An image gets a page, and any other type gets the fallback. */
export async function readUploadAsPdf(
  context: Context,
  caller: TaskCaller,
  { path, contentType }: { path: string; contentType: StoredContentType },
  renderFallback: () => Promise<Buffer>,
): Promise<UploadedPdf> {
  if (contentType === 'application/pdf') {
    return { pdf: await context.fileStore.readFile(path), renderFallback };
  }
  if (!contentType.startsWith('image/')) {
    return { pdf: await renderFallback(), renderFallback };
  }
  const jpeg = await runImageDecoding(caller, async () =>
    sharp(await context.fileStore.readFile(path))
      .resize(MAX_IMAGE_EDGE_PIXELS, MAX_IMAGE_EDGE_PIXELS, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer(),
  );
  return { pdf: await renderImagePdf(context, caller, jpeg), renderFallback };
}
