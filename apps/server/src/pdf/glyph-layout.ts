import { clone } from 'es-toolkit';
import type { Font, GlyphRun } from 'fontkit';

const MAX_CACHED_WORD_COUNT = 5000;

/**
 * Returns a replacement for a font's `layout`, which pdfkit calls for each word. Layout is the slowest step of a
 * letter, and pdfkit's own cache lasts for one file, although most words are the same in every letter.
 */
export function createCachedLayout(layOutGlyphs: Font['layout']): Font['layout'] {
  const runsByWord = new Map<string, GlyphRun>();
  return (word) => {
    if (runsByWord.size >= MAX_CACHED_WORD_COUNT) {
      runsByWord.clear();
    }
    // The ccmp feature splits letters such as ị into two glyphs, and the second is copied from the PDF as a control
    // character. pdfkit's own `features` option would turn it off too, but lays out whole lines.
    const run = runsByWord.get(word) ?? layOutGlyphs(word, { ccmp: false });
    runsByWord.set(word, run);
    // pdfkit scales the positions in place.
    return Object.assign(clone(run), { positions: run.positions.map((position) => ({ ...position })) });
  };
}
