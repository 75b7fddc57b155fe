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

const graphemeSegmenter = new Intl.Segmenter();

/** Returns the paragraphs of `text` as they print. Control characters become spaces. */
export function splitParagraphs(text: string): string[] {
  return text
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

export function splitGraphemes(text: string): string[] {
  return Array.from(graphemeSegmenter.segment(text), ({ segment }) => segment);
}
