import { extractText } from 'unpdf';

/** Returns the text of each page of `content`, with every run of white space as one space. */
export async function extractPdfPages(content) {
  const { text } = await extractText(new Uint8Array(content));
  return text.map((pageText) => pageText.replace(/\s+/g, ' '));
}

export async function extractPdfText(content) {
  return (await extractPdfPages(content)).join(' ');
}
