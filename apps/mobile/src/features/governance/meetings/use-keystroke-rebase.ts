import { useEffect, useRef } from 'react';
import { joinMergedParts, mergeMinutes } from '../../../outbox/merge-minutes';

/** Far longer than a new value takes to reach the native input. */
const NATIVE_UPDATE_TIMEOUT_MS = 500;

/** Counts the characters between the common start and the common end of the two texts. */
function countChangedCharacters(first: string, second: string): number {
  const shorterLength = Math.min(first.length, second.length);
  let prefixLength = 0;
  while (prefixLength < shorterLength && first[prefixLength] === second[prefixLength]) {
    prefixLength += 1;
  }
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < shorterLength &&
    first[first.length - suffixLength - 1] === second[second.length - suffixLength - 1]
  ) {
    suffixLength += 1;
  }
  return Math.max(first.length, second.length) - prefixLength - suffixLength;
}

/**
 * The native input ignores a new `shownText` that arrives during a keystroke, and reports its previous text with
 * that keystroke. The returned function then applies the keystroke to `shownText`, so merged lines are not erased.
 */
export function useKeystrokeRebase(shownText: string): (typedText: string) => string {
  const nativeText = useRef(shownText);
  useEffect(() => {
    const timer = setTimeout(() => {
      nativeText.current = shownText;
    }, NATIVE_UPDATE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [shownText]);

  return (typedText) => {
    const baseText = nativeText.current;
    nativeText.current = typedText;
    const isStale =
      baseText !== shownText &&
      countChangedCharacters(baseText, typedText) < countChangedCharacters(shownText, typedText);
    return isStale
      ? joinMergedParts(mergeMinutes({ baseText, savedText: shownText, draftText: typedText }))
      : typedText;
  };
}
