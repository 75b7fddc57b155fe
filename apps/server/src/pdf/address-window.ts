import { createSpace, drawBoxes, layOutCells, layOutToFit, type Box } from './boxes';
import type { Detail, Letter, LetterAddress } from './letter';
import { layOutLetterhead } from './letterhead';
import type { Document } from './text';
import { COLORS, FOLD_TOPS, PAGE, SPACING, TEXT_STYLES } from './theme';

/**
 * A #10 envelope has a window of 4 1/2 by 1 1/8 inches, 7/8 from its left edge and 1/2 from its bottom.
 * On a page folded in thirds, this area stays 1/8 inch inside it however far the page slides sideways.
 */
const ADDRESS_AREA = { left: 72, top: 156, width: 234, height: 63 };
/** The window never shows anything to the right of this, or below the first fold. */
const DETAILS_LEFT = 396;
const [PANEL_HEIGHT] = FOLD_TOPS;
const FOLD_MARK = { left: 18, width: 12, thickness: 0.5 };

function layOutStackedDetails(document: Document, details: Detail[]): Box[] {
  const position = { offset: DETAILS_LEFT - PAGE.left, align: 'right' } as const;
  const { caption, strong } = TEXT_STYLES;
  return details.flatMap(({ label, value }) => [
    ...layOutCells(document, [{ text: label, style: caption, ...position }]),
    ...layOutToFit(document, { text: value, style: strong, ...position }, 2 * strong.lineHeight),
    createSpace(SPACING.small),
  ]);
}

/** Returns the top third of a mailed letter's first page: the letterhead, the address and the marks for folding. */
export function layOutAddressPanel(
  document: Document,
  sender: Letter['sender'],
  recipient: LetterAddress,
): Box[] {
  const { left, top, width, height } = ADDRESS_AREA;
  const text = recipient.addressLines.join('\n').replace(/\s*\n\s*/g, '\n');
  const addressCell = { text, style: TEXT_STYLES.address, offset: left - PAGE.left, width };

  function drawPanel(): void {
    drawBoxes(layOutLetterhead(document, sender), PAGE.top);
    drawBoxes(layOutStackedDetails(document, recipient.details), top);
    drawBoxes(layOutToFit(document, addressCell, height), top);
    for (const foldTop of FOLD_TOPS) {
      document.rect(FOLD_MARK.left, foldTop, FOLD_MARK.width, FOLD_MARK.thickness).fill(COLORS.textMuted);
    }
  }

  return [{ height: PANEL_HEIGHT + SPACING.small - PAGE.top, draw: drawPanel }];
}
