import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { clone } from 'es-toolkit';
import { create as parseFont, type Font, type GlyphRun } from 'fontkit';

const MAX_CACHED_WORD_COUNT = 5000;

/**
 * Returns a replacement for a font's `layout`, which pdfkit calls for each word. Layout is the slowest step of a
 * letter, and pdfkit's own cache lasts for one file, although most words are the same in every letter.
 */
function createCachedLayout(layOutWord: (word: string) => GlyphRun): Font['layout'] {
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

declare global {
  namespace PDFKit.Mixins {
    interface PDFFont {
      /** pdfkit accepts a parsed font, which its published types omit. */
      font(source: Font, size: number): this;
    }
  }
}

export type FontWeight = 'regular' | 'bold';
export type TextDirection = 'ltr' | 'rtl';

export interface FontFamily {
  /** The family is opened only for a grapheme that matches. */
  pattern: RegExp;
  /** Paths under `@expo-google-fonts`. */
  files: { regular: string; bold?: string };
  /** With `rtl`, the font takes text in reading order and returns its glyphs reversed. */
  direction?: TextDirection;
  features?: Record<string, boolean>;
}

export const DEFAULT_FONT_FAMILY: FontFamily = {
  pattern: /./u,
  files: {
    regular: 'noto-sans/400Regular/NotoSans_400Regular.ttf',
    bold: 'noto-sans/600SemiBold/NotoSans_600SemiBold.ttf',
  },
  // ccmp splits letters such as ị into two glyphs, and the second is copied from the PDF as a control character.
  features: { ccmp: false },
};

const SYMBOL_PATTERN = /\p{Script=Common}|\p{Symbol}/u;

/** In order of preference. */
const FONT_FAMILIES: FontFamily[] = [
  DEFAULT_FONT_FAMILY,
  {
    // Noto Sans Arabic shares one glyph among several letters, which are then copied from the PDF as the same one.
    pattern: /\p{Script_Extensions=Arabic}/u,
    files: {
      regular: 'ibm-plex-sans-arabic/400Regular/IBMPlexSansArabic_400Regular.ttf',
      bold: 'ibm-plex-sans-arabic/600SemiBold/IBMPlexSansArabic_600SemiBold.ttf',
    },
    direction: 'rtl',
  },
  {
    pattern: /\p{Script=Hebrew}/u,
    files: {
      regular: 'noto-sans-hebrew/400Regular/NotoSansHebrew_400Regular.ttf',
      bold: 'noto-sans-hebrew/600SemiBold/NotoSansHebrew_600SemiBold.ttf',
    },
    direction: 'rtl',
  },
  {
    pattern: /\p{Script=Thai}|฿/u,
    files: {
      regular: 'noto-sans-thai/400Regular/NotoSansThai_400Regular.ttf',
      bold: 'noto-sans-thai/600SemiBold/NotoSansThai_600SemiBold.ttf',
    },
  },
  {
    pattern: /\p{Emoji_Presentation}|\uFE0F|[\u{1F000}-\u{1FAFF}]/u,
    files: { regular: 'noto-emoji/400Regular/NotoEmoji_400Regular.ttf' },
  },
  {
    pattern: SYMBOL_PATTERN,
    files: { regular: 'noto-sans-symbols-2/400Regular/NotoSansSymbols2_400Regular.ttf' },
  },
  { pattern: SYMBOL_PATTERN, files: { regular: 'noto-sans-math/400Regular/NotoSansMath_400Regular.ttf' } },
  {
    pattern: SYMBOL_PATTERN,
    files: { regular: 'noto-sans-symbols/400Regular/NotoSansSymbols_400Regular.ttf' },
  },
  {
    pattern: /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Bopomofo}\p{sc=Common}\p{sc=Latin}]/u,
    files: {
      regular: 'noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf',
      bold: 'noto-sans-sc/600SemiBold/NotoSansSC_600SemiBold.ttf',
    },
  },
  {
    pattern: /[\p{sc=Hangul}\p{sc=Han}]/u,
    files: {
      regular: 'noto-sans-kr/400Regular/NotoSansKR_400Regular.ttf',
      bold: 'noto-sans-kr/600SemiBold/NotoSansKR_600SemiBold.ttf',
    },
  },
];

/** Joiners and variation selectors affect shaping, and need no glyph. */
const IGNORABLE_PATTERN = /\p{Default_Ignorable_Code_Point}/gu;

const fontsByFile = new Map<string, Font>();

export function openFont({ files, direction = 'ltr', features }: FontFamily, weight: FontWeight): Font {
  const fontFile = files[weight] ?? files.regular;
  const openedFont = fontsByFile.get(fontFile);
  if (openedFont !== undefined) {
    return openedFont;
  }
  const filePath = createRequire(import.meta.url).resolve(`@expo-google-fonts/${fontFile}`);
  const font = parseFont(readFileSync(filePath));
  if ('fonts' in font) {
    throw new Error(`Font file is a collection: fontFile=${fontFile}`);
  }
  // pdfkit passes no direction, and with its own `features` option it lays out whole lines without a cache.
  const layOutGlyphs = font.layout.bind(font);
  font.layout = createCachedLayout((word) => layOutGlyphs(word, { ...features }, null, null, direction));
  fontsByFile.set(fontFile, font);
  return font;
}

/** Returns undefined when no font can print `grapheme`. */
export function findFontFamily(grapheme: string): FontFamily | undefined {
  const codePoints = Array.from(
    grapheme.replace(IGNORABLE_PATTERN, ''),
    (character) => character.codePointAt(0) ?? 0,
  );
  return FONT_FAMILIES.find(
    (family) =>
      family.pattern.test(grapheme) &&
      codePoints.every((codePoint) => openFont(family, 'regular').hasGlyphForCodePoint(codePoint)),
  );
}
