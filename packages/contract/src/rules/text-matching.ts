const APOSTROPHE_PATTERN = /[‘’‚‛ʻʼ′´`]/g;
const QUOTE_PATTERN = /[“”„‟″«»]/g;
const HYPHEN_PATTERN = /[‐‑‒–—―−]/g;
const ACCENT_PATTERN = /[\u0300-\u036F]/g;
const INVISIBLE_PATTERN = /[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
const THOUSANDS_SEPARATOR_PATTERN = /(\d),(?=\d{3})/g;

/** Letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_REPLACEMENTS: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ı: 'i', ς: 'σ', ß: 'ss' };

/** Removes invisible characters and straightens apostrophes, as a pasted e-mail address needs. */
export function cleanPastedText(text: string): string {
  return text.replace(INVISIBLE_PATTERN, '').replace(APOSTROPHE_PATTERN, "'");
}

/**
 * Returns the form in which names, labels and searches are compared. It is never shown.
 * PostgreSQL's `normalize_text` computes the same value for stored rows, and a test keeps the two equal.
 */
export function normalizeText(text: string): string {
  return cleanPastedText(text)
    .replace(QUOTE_PATTERN, '"')
    .replace(HYPHEN_PATTERN, '-')
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT_PATTERN, '')
    .replace(/[øłđıςß]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(THOUSANDS_SEPARATOR_PATTERN, '$1')
    .replace(/\s+/g, ' ')
    .trim();
}

export function isSameText(firstText: string, secondText: string): boolean {
  return normalizeText(firstText) === normalizeText(secondText);
}

/** Returns the normalized words of `search`. A text matches when it contains them all, in any order. */
export function listSearchWords(search: string): string[] {
  return normalizeText(search).split(' ').filter(Boolean);
}

export function isSearchMatch(text: string, search: string): boolean {
  const normalizedText = normalizeText(text);
  return listSearchWords(search).every((word) => normalizedText.includes(word));
}
