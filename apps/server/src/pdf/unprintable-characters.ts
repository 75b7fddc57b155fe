import { uniq } from 'es-toolkit';
import { findFontFamily } from './fonts';
import type { Block, Detail, Letter } from './letter';
import { splitGraphemes, splitParagraphs, splitWords } from './segmentation';
import { isBasicLatin } from './text';

function listDetailTexts(details: Detail[]): string[] {
  return details.flatMap(({ label, value }) => [label, value]);
}

function listBlockTexts(block: Block): string[] {
  switch (block.type) {
    case 'title':
      return [block.text, block.subtitle ?? ''];
    case 'heading':
    case 'paragraph':
    case 'quote':
      return [block.text];
    case 'list':
    case 'checkboxes':
      return block.items.flatMap(({ text, note }) => [text, note]);
    case 'blanks':
      return block.labels;
    case 'address':
      return [...block.lines, ...listDetailTexts(block.details)];
    case 'details':
    case 'highlight':
      return listDetailTexts(block.details);
    case 'qrCode':
      return block.sections.flatMap(({ heading, text }) => [heading, text]);
    case 'table':
      return [
        ...block.columns.map(({ label }) => label),
        ...block.rows.flatMap((row) => (Array.isArray(row) ? row : row.cells)),
        ...(block.totalRow ?? []),
      ];
    case 'charts':
      return block.charts.flatMap((chart) =>
        chart.type === 'bars' ? chart.bars.map(({ label }) => label) : [],
      );
    case 'pageBreak':
      return [];
    case 'photos':
      return block.photos.map(({ caption }) => caption);
  }
}

/** Returns each character of `letter` that would print as an empty box, once. Every preview of a PDF reports them. */
export function findUnprintableCharacters({ sender, recipient, blocks, footer }: Letter): string[] {
  const recipientTexts = recipient ? [...recipient.addressLines, ...listDetailTexts(recipient.details)] : [];
  const words = [sender.name, sender.address, ...recipientTexts, ...blocks.flatMap(listBlockTexts), footer]
    .flatMap(splitParagraphs)
    .filter((paragraph) => !isBasicLatin(paragraph))
    .flatMap(splitWords);
  return uniq(uniq(words).flatMap(splitGraphemes)).filter(
    (grapheme) => findFontFamily(grapheme) === undefined,
  );
}
