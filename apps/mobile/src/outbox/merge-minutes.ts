import { diff3Merge, diffComm, diffPatch, patch, type IPatchRes } from 'node-diff3';

export type ConflictChoice = 'saved' | 'draft' | 'both';

/** Lines that both authors changed, as each choice would leave them. */
export type LineConflict = Record<ConflictChoice, string[]>;

/** A merged line, or a conflict. */
type MergedPart = string | LineConflict;

interface MinutesVersions {
  /** The text that both authors started from, if it is known. */
  baseText: string | undefined;
  savedText: string;
  draftText: string;
}

function splitLines(text: string): string[] {
  return text === '' ? [] : text.split('\n');
}

function hasText(line: string): boolean {
  return line.trim() !== '';
}

/** `both` has the new lines of each version, and no line of `base` that either has replaced. */
function buildConflict(base: string[], saved: string[], draft: string[]): LineConflict {
  const isNew = (line: string): boolean => !hasText(line) || !base.includes(line);
  const differenceIndex = draft.findIndex((line, index) => line !== saved[index]);
  const furtherLines = differenceIndex === -1 ? [] : draft.slice(differenceIndex).filter(isNew);
  return {
    saved,
    draft,
    both: [...saved.filter((line) => isNew(line) || draft.includes(line)), ...furtherLines],
  };
}

/** After a save whose response was lost, the saved text has lines of the draft, and the last may be unfinished. */
function hasSharedNewLine(base: string[], saved: string[], draft: string[]): boolean {
  const listNewLines = (lines: string[]): string[] =>
    lines.filter((line) => hasText(line) && !base.includes(line));
  const draftLines = listNewLines(draft);
  return listNewLines(saved).some((savedLine) => draftLines.some((line) => line.startsWith(savedLine)));
}

function compareHunks({ buffer1: first }: IPatchRes<string>, { buffer1: second }: IPatchRes<string>): number {
  return first.offset - second.offset || first.length - second.length;
}

/** Returns undefined when both versions change one line of `base`. Lines added at one position are all kept. */
function applyBothChanges(base: string[], saved: string[], draft: string[]): string[] | undefined {
  const hunks = [...diffPatch(base, saved), ...diffPatch(base, draft)].sort(compareHunks);
  const ranges = hunks.map((hunk) => hunk.buffer1);
  const hasOverlap = ranges.some(
    ({ offset, length }, index) => offset + length > (ranges[index + 1]?.offset ?? Infinity),
  );
  return hasOverlap ? undefined : patch(base, hunks);
}

/** Returns the lines that follow the edited lines of `base`, whose last is recognized by its first word. */
function listAppendedLines(base: string[], lines: string[]): string[] {
  const getFirstWord = (line = ''): string | undefined => line.split(/[ .,:]/)[0];
  return getFirstWord(lines[base.length - 1]) === getFirstWord(base.at(-1)) ? lines.slice(base.length) : [];
}

/** diff3 also reports a conflict for changes that only touch, such as two additions at the end. */
function narrowConflict(base: string[], saved: string[], draft: string[]): MergedPart[] {
  if (hasSharedNewLine(base, saved, draft)) {
    return [buildConflict(base, saved, draft)];
  }
  if (!base.some(hasText)) {
    return [...saved, ...draft];
  }
  const mergedLines = applyBothChanges(base, saved, draft);
  if (mergedLines !== undefined) {
    return mergedLines;
  }
  if (base.length > 1 && saved.length === base.length && draft.length === base.length) {
    return base.flatMap((line, index) =>
      mergeLines([line], saved.slice(index, index + 1), draft.slice(index, index + 1)),
    );
  }
  const savedAdditions = listAppendedLines(base, saved);
  const draftAdditions = listAppendedLines(base, draft);
  const savedEdits = saved.slice(0, saved.length - savedAdditions.length);
  const draftEdits = draft.slice(0, draft.length - draftAdditions.length);
  return [buildConflict(base, savedEdits, draftEdits), ...savedAdditions, ...draftAdditions];
}

function mergeLines(base: string[], saved: string[], draft: string[]): MergedPart[] {
  return diff3Merge(saved, base, draft).flatMap(({ ok, conflict }) =>
    conflict === undefined ? ok : narrowConflict(conflict.o, conflict.a, conflict.b),
  );
}

/** Without `baseText`, an added line cannot be told from a deleted one, so every difference is a conflict. */
export function mergeMinutes({ baseText, savedText, draftText }: MinutesVersions): MergedPart[] {
  const [saved, draft] = [splitLines(savedText), splitLines(draftText)];
  if (baseText !== undefined) {
    return mergeLines(splitLines(baseText), saved, draft);
  }
  return diffComm(saved, draft).flatMap<MergedPart>(({ common, buffer1, buffer2 }) =>
    common === undefined ? buildConflict([], buffer1, buffer2) : common,
  );
}

export function listConflicts(parts: MergedPart[]): LineConflict[] {
  return parts.filter((part) => typeof part !== 'string');
}

/** `choices` is keyed by index in `listConflicts(parts)`. A conflict without a choice keeps both versions. */
export function joinMergedParts(parts: MergedPart[], choices: Record<number, ConflictChoice> = {}): string {
  const conflicts = listConflicts(parts);
  return parts
    .flatMap((part) => (typeof part === 'string' ? part : part[choices[conflicts.indexOf(part)] ?? 'both']))
    .join('\n');
}
