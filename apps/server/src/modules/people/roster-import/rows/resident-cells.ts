import { resolveDecision, type ReportedRow } from '../report';
import { isBlankText, truncateText } from '../../../../spreadsheets/sheet';

const NO_VALUE_PATTERN =
  /^\(?(vacant|unknown|unsold|tbd|\?+|same|self|yes|rented|owner([ -]occupied)?|no( (owner|tenant|e-?mail|phone))?)\)?$/i;
const CONJUNCTION_PATTERN = / (?:and|or|&|\+) |(?<=[\p{L}. ])\//iu;
const INITIAL_OR_SUFFIX_PATTERN = /^(\p{L}|jr|sr|ii|iii|iv)\.?$/iu;
const ORGANIZATION_PATTERN =
  /\b(trust|trustees?|estate|llc|llp|lp|inc|corp|co|company|ltd|bank|properties|holdings|partners|sons|associates|c\/o)\b/i;

function splitList(text: string, separator: RegExp): string[] {
  const items = isBlankText(text) ? [] : text.split(separator).map((item) => item.trim());
  return items.filter((item) => !isBlankText(item) && !NO_VALUE_PATTERN.test(item));
}

function findSurname(name: string): string | undefined {
  const [, ...laterWords] = name.split(/,? /);
  return laterWords.findLast((word) => !INITIAL_OR_SUFFIX_PATTERN.test(word));
}

function isFullName(name: string): boolean {
  return findSurname(name) !== undefined;
}

/** Completes `givenName` from the couple's `names`: "Tom & Ana Ortiz", or "Ortiz, Tom & Ana". */
function addSharedSurname(givenName: string, names: string[]): string {
  const leadingSurname = /^[^,]+,/.exec(names[0] ?? '')?.[0];
  const parts = leadingSurname ? [leadingSurname, givenName] : [givenName, findSurname(names.at(-1) ?? '')];
  return parts.filter(Boolean).join(' ');
}

/** "Tom & Ana Ortiz" stays one name, unless each of the two has an e-mail address. */
function splitCouple(text: string, emailCount: number): string[] {
  const names = splitList(text, CONJUNCTION_PATTERN);
  const areSeparatePeople = names.length > 1 && (names.every(isFullName) || names.length === emailCount);
  if (!areSeparatePeople || ORGANIZATION_PATTERN.test(text)) {
    return [text];
  }
  return names.map((name) => (isFullName(name) ? name : addSharedSurname(name, names)));
}

/** A line break can separate two people or wrap one long name. */
function splitLines(row: ReportedRow, text: string): string[] {
  const lines = splitList(text, /\n/);
  const areSeparatePeople =
    lines.length < 2 ||
    resolveDecision(row, {
      kind: 'names',
      title: truncateText(lines.join('\n')),
      message: `This cell has ${lines.length} lines.`,
      proposedAnswer: lines.every(isFullName) && !ORGANIZATION_PATTERN.test(text),
    });
  return areSeparatePeople ? lines : [lines.join(' ')];
}

/** A comma never separates names, because "Peña, Luis" is one person. */
export function splitNames(row: ReportedRow, text: string, emailCount: number): string[] {
  const names = splitList(text, /;/).flatMap((item) => splitLines(row, item));
  return names.flatMap((name) => splitCouple(name, names.length === 1 ? emailCount : 0));
}

/** Text that is not an address is returned too, so that validation reports it. */
export function splitEmails(text: string): string[] {
  return splitList(text.toLowerCase(), /[,;|\n]/)
    .flatMap((item) => splitList(item, CONJUNCTION_PATTERN))
    .map((item) =>
      item.replace(/^[^<@]*<([^>]*)>$/, '$1').replace(/^mailto:| ?\((home|work|personal)\)$/g, ''),
    )
    .flatMap((item) => {
      const words = item.split(' ');
      return words.every((word) => word.includes('@')) ? words : [item];
    });
}

/** Drops a caption such as "Mobile:". */
export function splitPhones(text: string): string[] {
  return splitList(text, /[;|\n]|,(?! ?(?:x|ext))| (?:\/|or) /i).map((item) =>
    item.replace(/^[a-z ]+: ?/i, ''),
  );
}
