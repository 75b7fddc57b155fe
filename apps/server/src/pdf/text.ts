import { sumBy } from 'es-toolkit';
import { LineBreaker } from 'linebreak';
import { splitTextRuns } from './fonts';
import type { TextStyle } from './theme';

export type Document = PDFKit.PDFDocument;

/** The baseline's offset below the middle of a line, as a fraction of the font size. */
const BASELINE_OFFSET_RATIO = 0.36;

/** No font of ours has emoji. Symbols that are also text, such as © or the digit of a keycap, are not matched. */
const EMOJI_PATTERN = / ?(?:\p{Emoji_Presentation}|[\u{1F000}-\u{1FAFF}])\u200D?|\uFE0F\u200D?|\u20E3/gu;

const graphemeSegmenter = new Intl.Segmenter();

export function measureText(document: Document, text: string, style: TextStyle): number {
  return sumBy(splitTextRuns(text, style.weight), (run) =>
    document.font(run.font, style.size).widthOfString(run.text),
  );
}

/** Splits `paragraph` at every position where Unicode allows a line break. */
function splitWords(paragraph: string): string[] {
  const lineBreaker = new LineBreaker(paragraph);
  const words: string[] = [];
  let startIndex = 0;
  for (let lineBreak = lineBreaker.nextBreak(); lineBreak; lineBreak = lineBreaker.nextBreak()) {
    words.push(paragraph.slice(startIndex, lineBreak.position));
    startIndex = lineBreak.position;
  }
  return words;
}

function wrapParagraph(document: Document, paragraph: string, style: TextStyle, maxWidth: number): string[] {
  const segments = splitWords(paragraph).flatMap((word) =>
    measureText(document, word, style) > maxWidth
      ? Array.from(graphemeSegmenter.segment(word), ({ segment }) => segment)
      : word,
  );
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;
  for (const segment of segments) {
    const segmentWidth = measureText(document, segment, style);
    if (line !== '' && lineWidth + segmentWidth > maxWidth) {
      lines.push(line.trimEnd());
      line = '';
      lineWidth = 0;
    }
    line += segment;
    lineWidth += segmentWidth;
  }
  return [...lines, line.trimEnd()];
}

/** Returns the lines of `text`, none wider than `maxWidth`. Emoji are left out, and control characters become spaces. */
export function wrapText(document: Document, text: string, style: TextStyle, maxWidth: number): string[] {
  return text
    .normalize('NFC')
    .replace(EMOJI_PATTERN, '')
    .split(/\r\n|[\n\r\u2028\u2029]/)
    .flatMap((paragraph) => wrapParagraph(document, paragraph.replace(/\p{Cc}/gu, ' '), style, maxWidth));
}

export function drawTextLine(
  document: Document,
  line: string,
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
