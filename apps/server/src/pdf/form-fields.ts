import { createSpace, keepWithNext, layOutCells, type Box } from './boxes';
import type { ListItem } from './letter';
import type { Document } from './text';
import { COLORS, CONTENT_WIDTH, PAGE, SPACING, TEXT_STYLES } from './theme';

const CHECKBOX_SIZE = 13;
const CHECKBOX_TEXT_OFFSET = 24;
const HANDWRITING_HEIGHT = 32;
const STROKE_WIDTH = 0.8;

export function layOutCheckbox(document: Document, { text, note }: ListItem): Box[] {
  const checkbox: Box = {
    height: 0,
    draw: (top) =>
      document.rect(PAGE.left, top, CHECKBOX_SIZE, CHECKBOX_SIZE).lineWidth(STROKE_WIDTH).stroke(COLORS.text),
  };
  const lines = layOutCells(document, [{ text, style: TEXT_STYLES.strong, offset: CHECKBOX_TEXT_OFFSET }]);
  const noteLines =
    note === ''
      ? []
      : layOutCells(document, [{ text: note, style: TEXT_STYLES.label, offset: CHECKBOX_TEXT_OFFSET }]);
  return [...keepWithNext([checkbox, ...lines, ...noteLines]), createSpace(SPACING.medium)];
}

/** Lays out one line to write on for each of `labels`, side by side. */
export function layOutBlanks(document: Document, labels: string[]): Box[] {
  const columnWidth = (CONTENT_WIDTH + SPACING.large) / labels.length;
  const cells = labels.map((text, index) => ({
    text,
    style: TEXT_STYLES.caption,
    offset: index * columnWidth,
    width: columnWidth - SPACING.large,
  }));
  const rules: Box = {
    height: HANDWRITING_HEIGHT + SPACING.small,
    draw: (top) =>
      cells.forEach(({ offset, width }) =>
        document.rect(PAGE.left + offset, top + HANDWRITING_HEIGHT, width, STROKE_WIDTH).fill(COLORS.text),
      ),
  };
  return [...keepWithNext([rules]), ...layOutCells(document, cells), createSpace(SPACING.large)];
}
