import { getDocumentProxy } from 'unpdf';

const POINTS_PER_INCH = 72;
const PAGE_HEIGHT = 11;
/** A #10 window envelope and a letter page folded in thirds, in inches. */
const WINDOW = { left: 7 / 8, bottom: 1 / 2, width: 4.5, height: 9 / 8 };
const FOLDED_HEIGHT = PAGE_HEIGHT / 3;
export const MAX_SHIFT = { right: 9.5 - 8.5, up: 4.125 - FOLDED_HEIGHT };
export const REQUIRED_CLEARANCE = 1 / 8;

/** Returns the text of the first page with its bounds, in inches from the top left. */
export async function listTextBoxes(bytes) {
  const page = await (await getDocumentProxy(new Uint8Array(bytes))).getPage(1);
  const { items } = await page.getTextContent();
  return items
    .filter(({ str }) => str.trim() !== '')
    .map(({ str: text, transform, width, height }) => {
      const left = transform[4] / POINTS_PER_INCH;
      const baseline = PAGE_HEIGHT - transform[5] / POINTS_PER_INCH;
      const fontSize = height / POINTS_PER_INCH;
      return {
        text,
        left,
        right: left + width / POINTS_PER_INCH,
        top: baseline - 0.8 * fontSize,
        bottom: baseline + 0.25 * fontSize,
      };
    });
}

/** Returns the top and bottom of the first page's QR code, in inches. The code is also a link, which has its bounds. */
export async function getQrCodeBounds(bytes) {
  const page = await (await getDocumentProxy(new Uint8Array(bytes))).getPage(1);
  const [{ rect }] = await page.getAnnotations();
  return { top: PAGE_HEIGHT - rect[3] / POINTS_PER_INCH, bottom: PAGE_HEIGHT - rect[1] / POINTS_PER_INCH };
}

export function isCrossedByFold({ top, bottom }) {
  return Math.floor(top / FOLDED_HEIGHT) !== Math.floor(bottom / FOLDED_HEIGHT);
}

/** Returns the part of the page behind the window, after the page has slid by `shift` from the bottom left corner. */
export function getWindowBounds(shift) {
  const left = WINDOW.left - shift.right;
  const bottom = FOLDED_HEIGHT - WINDOW.bottom + shift.up;
  return { left, right: left + WINDOW.width, top: bottom - WINDOW.height, bottom };
}

export function getClearance(box, bounds) {
  return Math.min(
    box.left - bounds.left,
    bounds.right - box.right,
    box.top - bounds.top,
    bounds.bottom - box.bottom,
  );
}

export function isOverlapping(box, bounds) {
  return (
    box.left < bounds.right && box.right > bounds.left && box.top < bounds.bottom && box.bottom > bounds.top
  );
}

export function joinText(boxes) {
  return boxes.map(({ text }) => text).join(' ');
}
