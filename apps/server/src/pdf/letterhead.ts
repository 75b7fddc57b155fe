import { createRule, createSpace, layOutCells, layOutToFit, sumHeights, type Box } from './boxes';
import type { Letter } from './letter';
import type { Document } from './text';
import { COLORS, CONTENT_WIDTH, PAGE, SPACING, TEXT_STYLES } from './theme';

const MOTIF = {
  path:
    'M2 96h196M14 96V60l26-22 26 22v36M33 96V74h14v22M74 96V42l34-30 34 30v54M99 96V70h18v26' +
    'M86 48h12v12H86zM118 48h12v12h-12zM126 27V14h9v21M172 96V62M172 78l8-7' +
    'M152 56a20 20 0 1 0 40 0a20 20 0 1 0 -40 0M36 59a4 4 0 1 0 8 0a4 4 0 1 0 -8 0',
  scale: 0.38,
  strokeWidth: 3,
  width: 76,
  height: 38,
};
const RULE_THICKNESS = 1.5;
const PAGE_NUMBER_WIDTH = 90;
// These keep the letterhead above an envelope's window.
const MAX_NAME_HEIGHT = 48;
const MAX_ADDRESS_HEIGHT = 26;

function drawMotif(document: Document, top: number): void {
  document
    .save()
    .translate(PAGE.left + CONTENT_WIDTH - MOTIF.width, top)
    .scale(MOTIF.scale)
    .lineWidth(MOTIF.strokeWidth)
    .lineCap('round')
    .lineJoin('round')
    .path(MOTIF.path)
    .stroke(COLORS.primary)
    .restore();
}

export function layOutLetterhead(document: Document, { name, address }: Letter['sender']): Box[] {
  const width = CONTENT_WIDTH - MOTIF.width - SPACING.large;
  const addressLine = address.replace(/\s*\n\s*/g, ' · ');
  const lines = [
    ...layOutToFit(document, { text: name, style: TEXT_STYLES.sender, width }, MAX_NAME_HEIGHT),
    ...layOutToFit(document, { text: addressLine, style: TEXT_STYLES.caption, width }, MAX_ADDRESS_HEIGHT),
  ];
  return [
    { height: 0, draw: (top) => drawMotif(document, top + sumHeights(lines) - MOTIF.height) },
    ...lines,
    createSpace(SPACING.medium),
    createRule(document, RULE_THICKNESS, COLORS.primary),
    createSpace(SPACING.section),
  ];
}

export function drawFooter(document: Document, footer: string, pageLabel: string): void {
  const style = TEXT_STYLES.caption;
  const [firstLine] = layOutCells(document, [
    { text: footer, style, width: CONTENT_WIDTH - PAGE_NUMBER_WIDTH },
    { text: pageLabel, style, align: 'right' },
  ]);
  firstLine?.draw?.(PAGE.footerTop);
}
