import QRCode from 'qrcode';
import { createSpace, drawBoxes, layOutCells, sumHeights, type Box } from './boxes';
import type { QrCodeBlock } from './letter';
import type { Document } from './text';
import { PAGE, SPACING, TEXT_STYLES } from './theme';

/** In points. A pay link's modules are then about 0.6 mm wide, which a phone reads from a home printer. */
const CODE_SIZE = 104;
/** The blank margin that a scanner needs. */
const QUIET_ZONE = SPACING.medium;

function drawQrCode(document: Document, url: string, top: number): void {
  const { modules } = QRCode.create(url, { errorCorrectionLevel: 'M' });
  document
    .save()
    .translate(PAGE.left, top)
    .scale(CODE_SIZE / modules.size);
  for (const [index, isDark] of modules.data.entries()) {
    if (isDark) {
      document.rect(index % modules.size, Math.floor(index / modules.size), 1, 1);
    }
  }
  document.fill('black').restore();
  document.link(PAGE.left, top, CODE_SIZE, CODE_SIZE, url);
}

export function layOutQrCode(document: Document, { url, sections }: QrCodeBlock): Box[] {
  const offset = CODE_SIZE + SPACING.section;
  const lines = sections.flatMap(({ heading, text }) => [
    createSpace(SPACING.small),
    ...layOutCells(document, [{ text: heading, style: TEXT_STYLES.heading, offset }]),
    ...layOutCells(document, [{ text, style: TEXT_STYLES.body, offset }]),
  ]);
  const codeHeight = CODE_SIZE + 2 * QUIET_ZONE;
  // A page can break only among the lines that start below the code.
  const adjacentLines = lines.filter((_line, index) => sumHeights(lines.slice(0, index)) < codeHeight);
  const codeBox: Box = {
    height: Math.max(codeHeight, sumHeights(adjacentLines)),
    foldFreeHeight: codeHeight,
    draw(top) {
      drawQrCode(document, url, top + QUIET_ZONE);
      drawBoxes(adjacentLines, top);
    },
  };
  return [codeBox, ...lines.slice(adjacentLines.length)];
}
