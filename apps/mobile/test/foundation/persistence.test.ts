import { serializeCache } from '../../src/api/persistence';

const NOW_MS = Date.parse('2027-03-10T17:00:00Z');
const DAY_MS = 24 * 60 * 60 * 1000;

function buildEntry(fields = {}) {
  return { status: 'fulfilled', data: 'response', fulfilledTimeStamp: NOW_MS, ...fields };
}

function getPersistedQueries(queries) {
  return JSON.parse(serializeCache({ queries }, NOW_MS)).queries;
}

test.each([
  ['has never succeeded', { status: 'pending' }],
  ['is older than 21 days', buildEntry({ fulfilledTimeStamp: NOW_MS - 22 * DAY_MS })],
  ['has since been refused', buildEntry({ status: 'rejected', error: { status: 403 } })],
  ['lists ballots', buildEntry({ originalArgs: '/communities/1/elections/2/ballots' })],
])('drops a query that %s', (_description, entry) => {
  expect(getPersistedQueries({ entry })).toEqual({});
});

test('keeps the last response of a query whose refresh failed', () => {
  const entry = buildEntry({ status: 'rejected', error: { status: 500 } });

  expect(getPersistedQueries({ entry })).toEqual({ entry: buildEntry() });
});

test('drops the oldest responses past the size limit', () => {
  const data = 'x'.repeat(1_500_000);
  const older = buildEntry({ data, fulfilledTimeStamp: NOW_MS - DAY_MS });

  expect(Object.keys(getPersistedQueries({ older, newer: buildEntry({ data }) }))).toEqual(['newer']);
});

test('keeps the first four pages of a list', () => {
  const entry = buildEntry({ data: { pages: [1, 2, 3, 4, 5], pageParams: [null, 'b', 'c', 'd', 'e'] } });

  expect(getPersistedQueries({ entry }).entry.data).toEqual({
    pages: [1, 2, 3, 4],
    pageParams: [null, 'b', 'c', 'd'],
  });
});
