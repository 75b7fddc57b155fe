import createBidi from 'bidi-js';
import type { TextDirection } from './fonts';
import { splitGraphemes } from './segmentation';

export interface TextLine {
  /** In reading order. */
  text: string;
  /** The base direction of the line's paragraph. */
  direction: TextDirection;
}

const RIGHT_TO_LEFT_PATTERN = /[\p{Script=Arabic}\p{Script=Hebrew}]/u;
const NUMBER_PATTERN = /[$#]?\d+/g;
const LEFT_TO_RIGHT_MARK = '\u200E';

const bidi = createBidi();

/**
 * Unicode goes by the first letter, which would reverse an English sentence that starts with an Arabic name.
 * Arabic and Hebrew have no case, so a lowercase letter shows that they are not the paragraph's language.
 */
export function getParagraphDirection(paragraph: string): TextDirection {
  return RIGHT_TO_LEFT_PATTERN.test(paragraph) && !/\p{Lowercase_Letter}/u.test(paragraph) ? 'rtl' : 'ltr';
}

/** Returns the graphemes of a line from left to right, with the brackets of right-to-left text mirrored. */
export function listVisualGraphemes({ text, direction }: TextLine): string[] {
  if (direction === 'ltr' && !RIGHT_TO_LEFT_PATTERN.test(text)) {
    return splitGraphemes(text);
  }
  // Without the mark, an amount or unit number that follows a right-to-left name would move in front of it.
  const markedText = direction === 'ltr' ? text.replace(NUMBER_PATTERN, `${LEFT_TO_RIGHT_MARK}$&`) : text;
  const embedding = bidi.getEmbeddingLevels(markedText, direction);
  const mirroredCharacters = bidi.getMirroredCharactersMap(markedText, embedding.levels);
  const graphemesByIndex = new Map<number, string>();
  let startIndex = 0;
  for (const grapheme of splitGraphemes(markedText)) {
    graphemesByIndex.set(startIndex, mirroredCharacters.get(startIndex) ?? grapheme);
    startIndex += grapheme.length;
  }
  return bidi
    .getReorderedIndices(markedText, embedding)
    .flatMap((index) => graphemesByIndex.get(index) ?? []);
}
