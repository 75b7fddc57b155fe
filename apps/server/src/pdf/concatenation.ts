// pdfkit and pdf-lib each need a whole file on one thread, so this writes the frame around the pages itself.

import { Readable } from 'node:stream';
import { defineTask, type TaskCaller } from '../concurrency/task-pool';
import type { Context } from '../context';
import { HttpError } from '../errors';
import type { extractPageObjects, PageObjects } from './page-objects';
import { PAGE } from './theme';

/** The comment's bytes above 127 mark the file as binary. */
const FILE_HEADER = Buffer.from('%PDF-1.7\n%\xFF\xFF\xFF\xFF\n', 'latin1');
const OBJECT_NUMBERS = { info: 1, catalog: 2, pageTree: 3 };
const OFFSET_DIGIT_COUNT = 10;

const CATALOG = `<< /Type /Catalog /Pages ${OBJECT_NUMBERS.pageTree} 0 R /Lang (en-US) /ViewerPreferences << /DisplayDocTitle true >> >>`;

const runPageExtraction = defineTask<typeof extractPageObjects>(
  new URL('page-objects.ts', import.meta.url),
  'extractPageObjects',
);

const BLANK_PAGE = `<< /Type /Page /Parent ${OBJECT_NUMBERS.pageTree} 0 R /MediaBox [0 0 ${PAGE.width} ${PAGE.height}] /Resources << >> >>`;

export interface UploadedPdf {
  pdf: Buffer;
  /** Its result takes the place of a `pdf` that is damaged, too complex or locked with a password. */
  renderFallback: () => Promise<Buffer>;
}

/** A file that can appear many times. It is read and embedded once for each `key`. */
export interface RepeatedPdf {
  key: string;
  read: () => Promise<UploadedPdf>;
}

interface Concatenation {
  /** Shown by PDF viewers in place of the file name. */
  title: string;
  pdfs: AsyncIterable<Buffer | RepeatedPdf> | (Buffer | RepeatedPdf)[];
  /** Adds a blank page after each of `pdfs` that has an odd page count, so that no two share a sheet. */
  isDuplex?: boolean;
}

function formatInfo(title: string): string {
  return `<< /Title <FEFF${Buffer.from(title, 'utf16le').swap16().toString('hex')}> >>`;
}

function formatPageTree(pageObjectNumbers: number[]): string {
  const references = pageObjectNumbers.map((objectNumber) => `${objectNumber} 0 R`);
  return `<< /Type /Pages /Count ${references.length} /Kids [${references.join('\n')}] >>`;
}

/** `objectOffsets` starts with that of object 1. The result is written at `trailerOffset`. */
function formatTrailer(objectOffsets: number[], trailerOffset: number): string {
  const size = objectOffsets.length + 1;
  return [
    `xref\n0 ${size}\n0000000000 65535 f `,
    ...objectOffsets.map((offset) => `${String(offset).padStart(OFFSET_DIGIT_COUNT, '0')} 00000 n `),
    `trailer\n<< /Size ${size} /Root ${OBJECT_NUMBERS.catalog} 0 R /Info ${OBJECT_NUMBERS.info} 0 R >>`,
    `startxref\n${trailerOffset}\n%%EOF\n`,
  ].join('\n');
}

async function extractUploadedPages(
  { pdf, renderFallback }: UploadedPdf,
  extractPages: (pdf: Buffer) => Promise<PageObjects>,
): Promise<PageObjects> {
  try {
    return await extractPages(pdf);
  } catch (error) {
    // A busy server says nothing about the file.
    if (error instanceof HttpError && error.code !== 'too_large_to_process') {
      throw error;
    }
    return extractPages(await renderFallback());
  }
}

async function* generateChunks(
  context: Pick<Context, 'taskPool'>,
  caller: TaskCaller,
  { title, pdfs, isDuplex = false }: Concatenation,
): AsyncGenerator<Buffer> {
  const objectOffsets = Object.values(OBJECT_NUMBERS).map(() => 0);
  const pageObjectNumbers: number[] = [];
  const repeatedPagesByKey = new Map<string, Buffer[]>();
  let fileLength = FILE_HEADER.length;

  function appendObject(objectNumber: number, content: Buffer | string): Buffer {
    const bytes = Buffer.concat(
      [`${objectNumber} 0 obj\n`, content, '\nendobj\n'].map((part) => Buffer.from(part)),
    );
    objectOffsets[objectNumber - 1] = fileLength;
    fileLength += bytes.length;
    return bytes;
  }

  function extractPages(pdf: Buffer): Promise<PageObjects> {
    const numbering = {
      firstObjectNumber: objectOffsets.length + 1,
      pageTreeObjectNumber: OBJECT_NUMBERS.pageTree,
    };
    return runPageExtraction(context, caller, pdf, numbering);
  }

  function appendExtractedPages(pages: PageObjects): Buffer {
    pageObjectNumbers.push(...pages.pageObjectNumbers);
    return Buffer.concat(pages.objects.map((object) => appendObject(objectOffsets.length + 1, object)));
  }

  /** `page` refers only to objects that the file already has. */
  function appendPage(page: Buffer | string): Buffer {
    pageObjectNumbers.push(objectOffsets.length + 1);
    return appendObject(objectOffsets.length + 1, page);
  }

  async function appendRepeatedPdf({ key, read }: RepeatedPdf): Promise<Buffer> {
    const repeatedPages = repeatedPagesByKey.get(key);
    if (repeatedPages !== undefined) {
      return Buffer.concat(repeatedPages.map(appendPage));
    }
    const pages = await extractUploadedPages(await read(), extractPages);
    repeatedPagesByKey.set(key, pages.pageObjects);
    return appendExtractedPages(pages);
  }

  yield FILE_HEADER;
  for await (const pdf of pdfs) {
    yield 'key' in pdf ? await appendRepeatedPdf(pdf) : appendExtractedPages(await extractPages(pdf));
    if (isDuplex && pageObjectNumbers.length % 2 === 1) {
      yield appendPage(BLANK_PAGE);
    }
  }
  yield appendObject(OBJECT_NUMBERS.info, formatInfo(title));
  yield appendObject(OBJECT_NUMBERS.catalog, CATALOG);
  yield appendObject(OBJECT_NUMBERS.pageTree, formatPageTree(pageObjectNumbers));
  yield Buffer.from(formatTrailer(objectOffsets, fileLength));
}

/** Streams the pages of `pdfs` as one file. It asks for the next PDF only as its output is read. */
export function concatenatePdfs(
  context: Pick<Context, 'taskPool'>,
  caller: TaskCaller,
  concatenation: Concatenation,
): Readable {
  return Readable.from(generateChunks(context, caller, concatenation), { objectMode: false });
}
