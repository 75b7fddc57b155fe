import { range, sumBy } from 'es-toolkit';
import { drawTextLine, measureText, wrapText, type Document } from './text';
import { CONTENT_WIDTH, PAGE, type TextStyle } from './theme';

const FONT_SCALE_STEP = 0.9;

/** The unit of pagination: content as wide as the page that no page break divides, such as one line. */
export interface Box {
  height: number;
  /** Absent for vertical space, which is dropped at the top of a page. */
  draw?: (top: number) => void;
  keepsWithNext?: boolean;
  startsPage?: boolean;
  /** No fold may cross this much of the box, from its top. */
  foldFreeHeight?: number;
  /** Drawn above this box when it starts a page. */
  repeatedHeader?: Box;
}

interface Cell {
  text: string;
  style: TextStyle;
  /** From the left margin. */
  offset?: number;
  width?: number;
  align?: 'left' | 'right';
}

export function sumHeights(boxes: Box[]): number {
  return sumBy(boxes, (box) => box.height);
}

export function drawBoxes(boxes: Box[], top: number): void {
  let boxTop = top;
  for (const box of boxes) {
    box.draw?.(boxTop);
    boxTop += box.height;
  }
}

export function createSpace(height: number): Box {
  return { height };
}

export function createRule(document: Document, thickness: number, color: string): Box {
  return {
    height: thickness,
    draw: (top) => document.rect(PAGE.left, top, CONTENT_WIDTH, thickness).fill(color),
  };
}

export function keepWithNext(boxes: Box[]): Box[] {
  return boxes.map((box) => ({ ...box, keepsWithNext: true }));
}

/** Joins `boxes` into one, over a rounded rectangle of `color`. */
export function createPanel(document: Document, boxes: Box[], color: string, radius: number): Box {
  const height = sumHeights(boxes);
  return {
    height,
    draw(top) {
      document.roundedRect(PAGE.left, top, CONTENT_WIDTH, height, radius).fill(color);
      drawBoxes(boxes, top);
    },
  };
}

/** Wraps `cells` side by side and returns one box per line. */
export function layOutCells(document: Document, cells: Cell[]): Box[] {
  const columns = cells.map(({ text, style, offset = 0, width = CONTENT_WIDTH - offset, align }) =>
    wrapText(document, text, style, width).map((line) => ({
      draw(top: number): void {
        const indent = align === 'right' ? width - measureText(document, line, style) : 0;
        drawTextLine(document, line, style, { left: PAGE.left + offset + indent, top });
      },
    })),
  );
  const lineCount = Math.max(0, ...columns.map((lines) => lines.length));
  const height = Math.max(...cells.map(({ style }) => style.lineHeight));
  return range(lineCount).map((lineIndex) => ({
    height,
    draw: (top) => columns.forEach((lines) => lines[lineIndex]?.draw(top)),
    // A page break leaves neither the first nor the last line alone.
    keepsWithNext: lineCount > 1 && (lineIndex === 0 || lineIndex === lineCount - 2),
  }));
}

/** Like `layOutCells`, with the type of `cell` reduced until its lines fit in `maxHeight`. */
export function layOutToFit(document: Document, cell: Cell, maxHeight: number): Box[] {
  const lines = layOutCells(document, [cell]);
  if (sumHeights(lines) <= maxHeight) {
    return lines;
  }
  const { size, lineHeight } = cell.style;
  const style = { ...cell.style, size: size * FONT_SCALE_STEP, lineHeight: lineHeight * FONT_SCALE_STEP };
  return layOutToFit(document, { ...cell, style }, maxHeight);
}
