/** Returns `savedText`, then the lines of `draftText` from the first one at which the two differ. */
export function mergeTexts(savedText: string, draftText: string): string {
  const savedLines = savedText.split('\n');
  const draftLines = draftText.split('\n');
  const differenceIndex = draftLines.findIndex((line, index) => line !== savedLines[index]);
  if (differenceIndex === -1) {
    return savedText;
  }
  return `${savedText.trimEnd()}\n\n${draftLines.slice(differenceIndex).join('\n')}`;
}
