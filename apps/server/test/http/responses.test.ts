import { range } from 'es-toolkit';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { parseResponse } from '../../src/http/validation';

const SCHEMA = v.object({ title: v.string(), items: v.array(v.object({ index: v.number() })) });

test.each([2, 600])('drops undeclared properties from a list of %i items', async (itemCount) => {
  const items = range(itemCount).map((index) => ({ index }));
  const result = { title: 'Units', items: items.map((item) => ({ ...item, email: 'dana@example.com' })) };

  expect(await parseResponse(SCHEMA, result)).toEqual({ title: 'Units', items });
});

test('drops a long list that the schema does not declare', async () => {
  const result = { title: 'Units', items: [], ownershipIds: range(600) };

  expect(await parseResponse(SCHEMA, result)).toEqual({ title: 'Units', items: [] });
});
