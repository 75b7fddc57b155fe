import { createPanel, createSpace, drawBoxes, layOutCells, sumHeights, type Box } from './boxes';
import type { Detail } from './letter';
import type { Document } from './text';
import { COLORS, CONTENT_WIDTH, SPACING, TEXT_STYLES, type TextStyle } from './theme';

const LABEL_WIDTH = 110;
const ADDRESS_WIDTH = 250;
const ADDRESS_LABEL_WIDTH = 90;

export function layOutDetails(document: Document, details: Detail[]): Box[] {
  return details.flatMap(({ label, value }) => [
    ...layOutCells(document, [
      { text: label, style: TEXT_STYLES.label, width: LABEL_WIDTH },
      { text: value, style: TEXT_STYLES.body, offset: LABEL_WIDTH + SPACING.medium },
    ]),
    createSpace(SPACING.small),
  ]);
}

export function layOutAddress(document: Document, lines: string[], details: Detail[]): Box[] {
  const labelOffset = ADDRESS_WIDTH + SPACING.section;
  const addressLines = layOutCells(document, [
    { text: lines.join('\n'), style: TEXT_STYLES.body, width: ADDRESS_WIDTH },
  ]);
  const detailLines = details.flatMap(({ label, value }) =>
    layOutCells(document, [
      { text: label, style: TEXT_STYLES.label, offset: labelOffset, width: ADDRESS_LABEL_WIDTH },
      { text: value, style: TEXT_STYLES.strong, offset: labelOffset + ADDRESS_LABEL_WIDTH, align: 'right' },
    ]),
  );
  // The details take no height of their own, so the address starts beside them and is extracted as one text.
  return [
    { height: 0, draw: (top) => drawBoxes(detailLines, top), keepsWithNext: true },
    ...addressLines,
    createSpace(Math.max(0, sumHeights(detailLines) - sumHeights(addressLines))),
  ];
}

export function layOutHighlight(document: Document, details: Detail[]): Box {
  const columnWidth = (CONTENT_WIDTH - SPACING.large) / details.length;

  function layOutRow(field: keyof Detail, style: TextStyle): Box[] {
    const cells = details.map((detail, index) => ({
      text: detail[field],
      style,
      offset: SPACING.large + index * columnWidth,
      width: columnWidth - SPACING.large,
    }));
    return layOutCells(document, cells);
  }

  const padding = createSpace(SPACING.medium);
  const rows = [...layOutRow('label', TEXT_STYLES.caption), ...layOutRow('value', TEXT_STYLES.highlight)];
  return createPanel(document, [padding, ...rows, padding], COLORS.primarySoft, SPACING.medium);
}
