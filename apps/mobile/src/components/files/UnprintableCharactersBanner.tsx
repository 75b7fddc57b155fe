import { formatNames, formatNumber } from '@hoa/contract';
import type { ReactNode } from 'react';
import { Banner } from '../../ui';

const MAX_NAMED_CHARACTER_COUNT = 20;

/** The phone has no glyph for a private-use character either. */
function describeCharacter(character: string): string {
  return /[\uE000-\uF8FF]/.test(character) ? 'a symbol pasted from another app' : `“${character}”`;
}

/** Belongs on every preview of a PDF. It shows nothing when `characters` is empty. */
export function UnprintableCharactersBanner({ characters }: { characters: string[] }): ReactNode {
  if (characters.length === 0) {
    return null;
  }
  const names = [...new Set(characters.map(describeCharacter))];
  const shownNames = names.slice(0, MAX_NAMED_CHARACTER_COUNT);
  if (names.length > shownNames.length) {
    shownNames.push(`${formatNumber(names.length - shownNames.length)} more`);
  }
  return (
    <Banner
      tone="warning"
      title={`The PDF can't print ${formatNames(shownNames)}.`}
      message="It shows an empty box instead. Try another spelling or symbol."
    />
  );
}
