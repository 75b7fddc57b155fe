import type { LetterToMail } from '@hoa/contract';
import { groupBy } from 'es-toolkit';

/** Fewer letters of one batch are listed one by one. */
const MIN_GROUP_SIZE = 3;

export interface LetterGroup {
  type: 'group';
  id: string;
  letters: LetterToMail[];
  /** The first of `letters`. */
  letter: LetterToMail;
  isExpanded: boolean;
}

export type ToMailItem = LetterGroup | { type: 'letter' | 'group_member'; id: string; letter: LetterToMail };

/** A letter without an address needs attention, so it joins no group. */
function getGroupId({
  id,
  mailingAddress,
  isCertified,
  title,
  subject,
  mailBy,
  isPrinted,
}: LetterToMail): string {
  return mailingAddress === null ? id : JSON.stringify([isCertified, title, subject, mailBy, isPrinted]);
}

export function buildToMailItems(allLetters: LetterToMail[], expandedGroupIds: string[]): ToMailItem[] {
  return Object.entries(groupBy(allLetters, getGroupId)).flatMap(([id, letters]): ToMailItem[] => {
    const [firstLetter] = letters;
    if (firstLetter === undefined || letters.length < MIN_GROUP_SIZE) {
      return letters.map((letter) => ({ type: 'letter', id: letter.id, letter }));
    }
    const isExpanded = expandedGroupIds.includes(id);
    const members = letters.map((letter): ToMailItem => ({ type: 'group_member', id: letter.id, letter }));
    return [{ type: 'group', id, letters, letter: firstLetter, isExpanded }, ...(isExpanded ? members : [])];
  });
}

/** Printed letters are waiting to be marked as mailed, which a letter that arrived later must not be. */
export function listDefaultSelection(letters: LetterToMail[]): LetterToMail[] {
  const printedLetters = letters.filter(({ isPrinted }) => isPrinted);
  return printedLetters.length > 0
    ? printedLetters
    : letters.filter(({ mailingAddress }) => mailingAddress !== null);
}
