import {
  ParseSpeeds,
  PDFContext,
  PDFDict,
  PDFDocument,
  PDFName,
  PDFNull,
  PDFObjectCopier,
  PDFRef,
  type PDFObject,
} from '@cantoo/pdf-lib';
import { range } from 'es-toolkit';

interface ObjectNumbering {
  firstObjectNumber: number;
  pageTreeObjectNumber: number;
}

export interface PageObjects {
  /** The pages and all that they refer to, numbered consecutively from `firstObjectNumber`. */
  objects: Buffer[];
  pageObjectNumbers: number[];
  /** The pages alone, in order. */
  pageObjects: Buffer[];
}

function serializeObject(object: PDFObject): Buffer {
  const bytes = Buffer.alloc(object.sizeInBytes());
  object.copyBytesInto(bytes, 0);
  return bytes;
}

/** Returns the pages of `pdf` as objects that another file can contain. */
export async function extractPageObjects(
  pdf: Buffer,
  { firstObjectNumber, pageTreeObjectNumber }: ObjectNumbering,
): Promise<PageObjects> {
  // The empty password opens a file that restricts only editing.
  const source = await PDFDocument.load(pdf, { parseSpeed: ParseSpeeds.Fastest, password: '' });
  const target = PDFContext.create();
  target.largestObjectNumber = firstObjectNumber - 1;
  const copier = PDFObjectCopier.for(source.context, target);
  const pageRefs = source.getPages().map((page) => copier.copy(page.ref));
  for (const pageRef of pageRefs) {
    target.lookup(pageRef, PDFDict).set(PDFName.of('Parent'), PDFRef.of(pageTreeObjectNumber));
  }
  return {
    objects: range(firstObjectNumber, target.largestObjectNumber + 1).map((objectNumber) =>
      serializeObject(target.lookup(PDFRef.of(objectNumber)) ?? PDFNull),
    ),
    pageObjectNumbers: pageRefs.map((pageRef) => pageRef.objectNumber),
    pageObjects: pageRefs.map((pageRef) => serializeObject(target.lookup(pageRef, PDFDict))),
  };
}
