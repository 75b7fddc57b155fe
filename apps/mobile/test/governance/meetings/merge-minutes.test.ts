import { joinMergedParts, listConflicts, mergeMinutes } from '../../../src/outbox/merge-minutes';

test.each([
  ['changes to distant lines', 'a\nb\nc', 'A\nb\nc', 'a\nb\nC', 'A\nb\nC'],
  ['changes to adjacent lines', 'a\nb', 'A\nb', 'a\nB', 'A\nB'],
  ['a change to the last line and an addition after it', 'a', 'a\nb', 'A', 'A\nb'],
  ['a deletion beside a change', 'a\nb\nc', 'a\nc', 'a\nb\nC', 'a\nC'],
  ['two additions at the end', 'a', 'a\n\nb\n\nc', 'a\n\nx\n\ny', 'a\n\nb\n\nc\n\nx\n\ny'],
  ['two texts typed on one blank line', 'a\n', 'a\nb', 'a\nx', 'a\nb\nx'],
  ['two first texts', '', 'b', 'x', 'b\nx'],
  ['the same change made twice', 'a\nb', 'a\nB', 'a\nB', 'a\nB'],
])('merges %s', (_description, baseText, savedText, draftText, expectedText) => {
  expect(mergeMinutes({ baseText, savedText, draftText })).toEqual(expectedText.split('\n'));
});

test.each([
  ['a line that both changed', 'a\nb\nc', 'a\nB\nc', 'a\nX\nc', { saved: ['B'], draft: ['X'] }],
  [
    'the one line in which two changes overlap',
    'a\nb\nc',
    'A\nB\nc',
    'a\nX\nY',
    { saved: ['B'], draft: ['X'] },
  ],
  ['a line that one deleted and the other changed', 'a\nb', 'a', 'a\nX', { saved: [], draft: ['X'] }],
  ['a line that was saved unfinished', 'a', 'a\nPool op\nb', 'a\nPool opens', { draft: ['Pool opens'] }],
])('asks about %s', (_description, baseText, savedText, draftText, expectedConflict) => {
  expect(listConflicts(mergeMinutes({ baseText, savedText, draftText }))).toMatchObject([expectedConflict]);
});

test('choosing their version of a line keeps the lines that the draft added after it', () => {
  const parts = mergeMinutes({ baseText: 'Roof.', savedText: 'Roof: yes.', draftText: 'Roof: no.\nPool.' });

  expect(joinMergedParts(parts, { 0: 'saved' })).toBe('Roof: yes.\nPool.');
});

test('applies a separate choice to each conflict', () => {
  const parts = mergeMinutes({ baseText: 'a\nb\nc', savedText: 'A\nb\nC', draftText: 'X\nb\nY' });

  expect(joinMergedParts(parts, { 0: 'saved', 1: 'draft' })).toBe('A\nb\nY');
});

test('keeping both does not repeat lines that were saved before a lost response', () => {
  const parts = mergeMinutes({ baseText: 'a', savedText: 'a\nx\nb', draftText: 'a\nx\ny' });

  expect(joinMergedParts(parts, { 0: 'both' })).toBe('a\nx\nb\ny');
});

test('without a base text, keeps common lines once and asks about each difference', () => {
  const parts = mergeMinutes({ baseText: undefined, savedText: 'A\nb', draftText: 'a\nb\nc' });

  expect(parts).toMatchObject([{ saved: ['A'], draft: ['a'] }, 'b', { saved: [], draft: ['c'] }]);
});
