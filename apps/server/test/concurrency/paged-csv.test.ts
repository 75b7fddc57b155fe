import { text } from 'node:stream/consumers';
import { expect, test, vi } from 'vitest';
import { createPagedCsvResponse } from '../../src/csv';

const COLUMNS = { Unit: (label) => label };

async function listLabels({ cursor }) {
  return cursor === 'second'
    ? { items: ['3C'], nextCursor: null }
    : { items: ['1A', '2B'], nextCursor: 'second' };
}

test('writes the rows of every page under one header', async () => {
  const { content } = await createPagedCsvResponse('Units.csv', COLUMNS, listLabels);

  expect(await text(content)).toBe('Unit\r\n1A\r\n2B\r\n3C\r\n');
});

test('reads only the first page before the download starts', async () => {
  const listRows = vi.fn(listLabels);

  await createPagedCsvResponse('Units.csv', COLUMNS, listRows);

  expect(listRows).toHaveBeenCalledOnce();
});
