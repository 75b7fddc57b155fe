import { buildFileName, formatFileSize } from '@hoa/contract';
import { expect, test } from 'vitest';

test.each([
  [1, '1 KB'],
  [86_016, '84 KB'],
  [1_048_575, '1 MB'],
  [3_250_586, '3.1 MB'],
  [26_214_400, '25 MB'],
  [21_474_836_480, '20 GB'],
])('formats %i bytes as %s', (sizeBytes, expectedText) => {
  expect(formatFileSize(sizeBytes)).toBe(expectedText);
});

test.each([
  ['Budget 2026/27', 'Budget 2026 27.pdf'],
  ['../../Rules', 'Rules.pdf'],
  ['Rules\r\n"final"', 'Rules final.pdf'],
  ['Cañada Way 規約', 'Cañada Way 規約.pdf'],
  ['???', 'File.pdf'],
  ['🏠'.repeat(100), `${'🏠'.repeat(60)}.pdf`],
])('names a file titled %j safely', (title, expectedName) => {
  expect(buildFileName(title, 'pdf')).toBe(expectedName);
});
