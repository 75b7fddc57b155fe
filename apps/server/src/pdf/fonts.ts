import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { memoize } from 'es-toolkit';
import { create as parseFont, type Font } from 'fontkit';
import { createCachedLayout } from './glyph-layout';

declare global {
  namespace PDFKit.Mixins {
    interface PDFFont {
      /** pdfkit accepts a parsed font, which its published types omit. */
      font(source: Font, size: number): this;
    }
  }
}

export type FontWeight = 'regular' | 'bold';

interface TextRun {
  text: string;
  font: Font;
}

/** In order of preference. The Chinese and Korean files are large, so each is opened on first use. */
const FONT_FILES = {
  regular: [
    'noto-sans/400Regular/NotoSans_400Regular.ttf',
    'noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf',
    'noto-sans-kr/400Regular/NotoSansKR_400Regular.ttf',
  ],
  bold: [
    'noto-sans/600SemiBold/NotoSans_600SemiBold.ttf',
    'noto-sans-sc/600SemiBold/NotoSansSC_600SemiBold.ttf',
    'noto-sans-kr/600SemiBold/NotoSansKR_600SemiBold.ttf',
  ],
} as const;

const PRINTABLE_ASCII_PATTERN = /^[ -~]+$/;

const openFont = memoize((fontFile: string): Font => {
  const filePath = createRequire(import.meta.url).resolve(`@expo-google-fonts/${fontFile}`);
  const font = parseFont(readFileSync(filePath));
  if ('fonts' in font) {
    throw new Error(`Font file is a collection: fontFile=${fontFile}`);
  }
  font.layout = createCachedLayout(font.layout.bind(font));
  return font;
});

function selectFont(character: string, weight: FontWeight): Font {
  const fontFiles = FONT_FILES[weight];
  const codePoint = character.codePointAt(0) ?? 0;
  const fontFile = fontFiles.find((candidate) => openFont(candidate).hasGlyphForCodePoint(codePoint));
  return openFont(fontFile ?? fontFiles[0]);
}

/** Splits `text` wherever the font that has its glyphs changes. pdfkit has no font fallback of its own. */
export function splitTextRuns(text: string, weight: FontWeight): TextRun[] {
  if (PRINTABLE_ASCII_PATTERN.test(text)) {
    return [{ text, font: openFont(FONT_FILES[weight][0]) }];
  }
  const runs: TextRun[] = [];
  for (const character of text) {
    const font = selectFont(character, weight);
    const lastRun = runs.at(-1);
    if (lastRun?.font === font) {
      lastRun.text += character;
    } else {
      runs.push({ text: character, font });
    }
  }
  return runs;
}
