import { LineBreaker } from 'linebreak';

/** Word stores its list bullets as private-use code points of the Symbol and Wingdings fonts. */
const WORD_SYMBOLS: Record<string, string> = {
  '\uF020': ' ',
  '\uF02D': '–',
  '\uF04A': '☺',
  '\uF06C': '●',
  '\uF06E': '■',
  '\uF071': '❑',
  '\uF076': '❖',
  '\uF0A7': '▪',
  '\uF0B7': '•',
  '\uF0D8': '➢',
  '\uF0E0': '→',
  '\uF0E8': '➔',
  '\uF0FB': '✗',
  '\uF0FC': '✓',
  '\uF0FE': '☑',
};

/** Normalizing a run of marks takes quadratic time. No language stacks more than Unicode's stream-safe 30. */
const EXCESS_MARKS_PATTERN = /(\p{Mark}{30})\p{Mark}+/gu;

/** In UTF-16 code units. Only an endless chain of joined emoji or letters is longer. */
const MAX_GRAPHEME_LENGTH = 64;

const graphemeSegmenter = new Intl.Segmenter();

/** Returns the paragraphs of `text` as they print. Control characters become spaces. */
export function splitParagraphs(text: string): string[] {
  return text
    .replace(EXCESS_MARKS_PATTERN, '$1')
    .normalize('NFC')
    .replace(/\p{Private_Use}/gu, (character) => WORD_SYMBOLS[character] ?? character)
    .split(/\r\n|[\n\v\r\u2028\u2029]/)
    .map((paragraph) => paragraph.replace(/\p{Cc}/gu, ' '));
}

/** Splits `paragraph` at every position where Unicode allows a line break. */
export function splitWords(paragraph: string): string[] {
  const lineBreaker = new LineBreaker(paragraph);
  const words: string[] = [];
  let startIndex = 0;
  for (let lineBreak = lineBreaker.nextBreak(); lineBreak; lineBreak = lineBreaker.nextBreak()) {
    words.push(paragraph.slice(startIndex, lineBreak.position));
    startIndex = lineBreak.position;
  }
  return words;
}

/** Segments one short slice at a time, because Node 20 copies the whole input for each segment. */
export function splitGraphemes(text: string): string[] {
  const graphemes: string[] = [];
  let startIndex = 0;
  while (startIndex < text.length) {
    const slice = text.slice(startIndex, startIndex + MAX_GRAPHEME_LENGTH);
    const grapheme = graphemeSegmenter.segment(slice).containing(0)?.segment ?? slice;
    graphemes.push(grapheme);
    startIndex += grapheme.length;
  }
  return graphemes;
}
