import { sumBy } from 'es-toolkit';
import type { Font } from 'fontkit';
import { getParagraphDirection, listVisualGraphemes, type TextLine } from './bidi';
import { DEFAULT_FONT_FAMILY, findFontFamily, openFont, type FontFamily, type FontWeight } from './fonts';
import { splitGraphemes, splitParagraphs, splitWords } from './segmentation';
import type { TextStyle } from './theme';

export type Document = PDFKit.PDFDocument;

interface TextRun {
  text: string;
  font: Font;
}

/** The baseline's offset below the middle of a line, as a fraction of the font size. */
const BASELINE_OFFSET_RATIO = 0.36;

/** In UTF-16 code units. Shaping takes quadratic time, and characters without width would never fill a line. */
const MAX_LINE_LENGTH = 500;

const INVISIBLE_PATTERN = /^\p{Default_Ignorable_Code_Point}+$/u;

/** True for the text of most letters, which needs neither font fallback nor reordering. */
export function isBasicLatin(text: string): boolean {
  return /^[ -~·•‘’“”–—]*$/.test(text);
}

/** Splits `line`, from left to right, wherever the font changes. pdfkit has neither font fallback nor bidi. */
function splitTextRuns(line: TextLine, weight: FontWeight): TextRun[] {
  if (line.direction === 'ltr' && isBasicLatin(line.text)) {
    return [{ text: line.text, font: openFont(DEFAULT_FONT_FAMILY, weight) }];
  }
  const runs: { family: FontFamily; graphemes: string[] }[] = [];
  const visibleGraphemes = listVisualGraphemes(line).filter((grapheme) => !INVISIBLE_PATTERN.test(grapheme));
  for (const grapheme of visibleGraphemes) {
    const family = findFontFamily(grapheme) ?? DEFAULT_FONT_FAMILY;
    const lastRun = runs.at(-1);
    if (lastRun?.family === family) {
      lastRun.graphemes.push(grapheme);
    } else {
      runs.push({ family, graphemes: [grapheme] });
    }
  }
  return runs.map(({ family, graphemes }) => ({
    text: (family.direction === 'rtl' ? graphemes.toReversed() : graphemes).join(''),
    font: openFont(family, weight),
  }));
}

export function measureText(document: Document, line: TextLine, style: TextStyle): number {
  return sumBy(splitTextRuns(line, style.weight), (run) =>
    document.font(run.font, style.size).widthOfString(run.text),
  );
}

function wrapParagraph(
  document: Document,
  paragraph: string,
  style: TextStyle,
  maxWidth: number,
): TextLine[] {
  const direction = getParagraphDirection(paragraph);
  const measureSegment = (text: string): number => measureText(document, { text, direction }, style);
  const segments = splitWords(paragraph).flatMap((word) =>
    word.length > MAX_LINE_LENGTH || measureSegment(word) > maxWidth ? splitGraphemes(word) : word,
  );
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;
  for (const segment of segments) {
    const segmentWidth = measureSegment(segment);
    const isLineFull = lineWidth + segmentWidth > maxWidth || line.length + segment.length > MAX_LINE_LENGTH;
    if (line !== '' && isLineFull) {
      lines.push(line);
      line = '';
      lineWidth = 0;
    }
    line += segment;
    lineWidth += segmentWidth;
  }
  return [...lines, line].map((text) => ({ text: text.trimEnd(), direction }));
}

/** Returns the lines of `text`, none wider than `maxWidth`. */
export function wrapText(document: Document, text: string, style: TextStyle, maxWidth: number): TextLine[] {
  return splitParagraphs(text).flatMap((paragraph) => wrapParagraph(document, paragraph, style, maxWidth));
}

export function drawTextLine(
  document: Document,
  line: TextLine,
  style: TextStyle,
  { left, top }: { left: number; top: number },
): void {
  document.x = left;
  document.y = top + style.lineHeight / 2 + style.size * BASELINE_OFFSET_RATIO;
  document.fillColor(style.color);
  for (const run of splitTextRuns(line, style.weight)) {
    document.font(run.font, style.size).text(run.text, { lineBreak: false, baseline: 'alphabetic' });
  }
}
