import { createSpace, keepWithNext, layOutCells, type Box } from './boxes';
import { layOutCharts } from './charts';
import { layOutAddress, layOutDetails, layOutHighlight } from './details';
import { layOutBlanks, layOutCheckbox } from './form-fields';
import type { Block, ListItem } from './letter';
import { layOutPhotos } from './photos';
import { layOutQrCode } from './qr-code';
import { layOutTable } from './table';
import type { Document } from './text';
import { COLORS, PAGE, SPACING, TEXT_STYLES } from './theme';

const QUOTE_BAR_WIDTH = 2;

function layOutText(document: Document, text: string, styleName: keyof typeof TEXT_STYLES): Box[] {
  return layOutCells(document, [{ text, style: TEXT_STYLES[styleName] }]);
}

function layOutQuote(document: Document, text: string): Box[] {
  return layOutCells(document, [{ text, style: TEXT_STYLES.body, offset: SPACING.large }]).map((line) => ({
    ...line,
    draw(top) {
      document.rect(PAGE.left, top, QUOTE_BAR_WIDTH, line.height).fill(COLORS.border);
      line.draw?.(top);
    },
  }));
}

function layOutListItem(document: Document, { text, note }: ListItem): Box[] {
  const lines = layOutCells(document, [
    { text: '•', style: TEXT_STYLES.label },
    { text, style: TEXT_STYLES.body, offset: SPACING.large },
  ]);
  if (note === '') {
    return [...lines, createSpace(SPACING.small)];
  }
  const noteLines = layOutCells(document, [{ text: note, style: TEXT_STYLES.label, offset: SPACING.large }]);
  return [...keepWithNext(lines), ...noteLines, createSpace(SPACING.small)];
}

/** Returns the boxes of `block`, including the space below it. */
export function layOutBlock(document: Document, block: Block): Box[] {
  switch (block.type) {
    case 'title':
      return keepWithNext([
        ...layOutText(document, block.text, 'title'),
        ...(block.subtitle ? layOutText(document, block.subtitle, 'subtitle') : []),
        createSpace(SPACING.medium),
      ]);
    case 'heading':
      return [createSpace(SPACING.small), ...keepWithNext(layOutText(document, block.text, 'heading'))];
    case 'paragraph':
      return [...layOutText(document, block.text, block.style ?? 'body'), createSpace(SPACING.medium)];
    case 'quote':
      return [...layOutQuote(document, block.text), createSpace(SPACING.medium)];
    case 'list':
      return [...block.items.flatMap((item) => layOutListItem(document, item)), createSpace(SPACING.small)];
    case 'address':
      return [...layOutAddress(document, block.lines, block.details), createSpace(SPACING.section)];
    case 'details':
      return [...layOutDetails(document, block.details), createSpace(SPACING.small)];
    case 'highlight':
      return [layOutHighlight(document, block.details), createSpace(SPACING.medium)];
    case 'charts':
      return [layOutCharts(document, block.charts), createSpace(SPACING.medium)];
    case 'checkboxes':
      return [...block.items.flatMap((item) => layOutCheckbox(document, item)), createSpace(SPACING.medium)];
    case 'blanks':
      return layOutBlanks(document, block.labels);
    case 'pageBreak':
      return [{ height: 0, startsPage: true }];
    case 'qrCode':
      return [...layOutQrCode(document, block), createSpace(SPACING.medium)];
    case 'table':
      return layOutTable(document, block);
    case 'photos':
      return layOutPhotos(document, block);
  }
}
