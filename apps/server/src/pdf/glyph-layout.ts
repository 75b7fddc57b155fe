import { clone } from 'es-toolkit';
import type { Font, GlyphRun } from 'fontkit';

const MAX_CACHED_WORD_COUNT = 5000;

/**
 * Returns a replacement for a font's `layout`, which pdfkit calls for each word. Layout is the slowest step of a
 * letter, and pdfkit's own cache lasts for one file, although most words are the same in every letter.
 */
export function createCachedLayout(layOutWord: (word: string) => GlyphRun): Font['layout'] {
  const runsByWord = new Map<string, GlyphRun>();
  return (word) => {
    if (runsByWord.size >= MAX_CACHED_WORD_COUNT) {
      runsByWord.clear();
    }
    const run = runsByWord.get(word) ?? layOutWord(word);
    runsByWord.set(word, run);
    // pdfkit scales the positions in place.
    return Object.assign(clone(run), { positions: run.positions.map((position) => ({ ...position })) });
  };
}
