import { describe, expect, test } from 'vitest';
import { signToken } from '../../src/modules/people/auth';
import { generateMalformedValue } from '../bad-input/support/malformed-values';
import { assertProperty } from '../bad-input/support/property';
import { createPopulatedCommunity } from './support/community';
import { createIsolatedRunner } from './support/isolated-runner';
import { listRoutes } from './support/routes';
import { createSharedServer } from './support/shared-server';

const RUNS_PER_PAGE = 10;

const server = await createSharedServer();
const { records } = await createPopulatedCommunity(server);
const runIsolated = await createIsolatedRunner(server);
const pages = (await listRoutes(server.context)).flatMap(({ page }) => page ?? []);

/** Requests `page` with `value` in every path parameter and field. */
function requestPage({ method, url, request }, value) {
  const text = String(value).toWellFormed().slice(0, 300);
  const fields = new URLSearchParams(
    Object.keys(request?.entries ?? {}).map((name) => [name, text]),
  ).toString();
  const path = url.replace(/:\w+|\*/g, () => encodeURIComponent(`x${text}`));
  const headers = { 'content-type': 'application/x-www-form-urlencoded' };
  const options = method === 'GET' ? { url: `${path}?${fields}` } : { url: path, headers, payload: fields };
  return runIsolated(() => server.app.inject({ method, ...options }));
}

describe.each(pages)('$method $url', (page) => {
  test('answers malformed values with a page that is not cached, and no server error', async () => {
    await assertProperty(
      { name: page.url, runCount: RUNS_PER_PAGE },
      generateMalformedValue('text'),
      async (value) => {
        const { statusCode, headers } = await requestPage(page, value);

        expect(statusCode).toBeLessThan(500);
        expect(headers).toMatchObject({
          'content-type': 'text/html; charset=utf-8',
          'cache-control': 'no-store',
        });
      },
    );
  });

  test('allows no script and sets no cookie', async () => {
    const { headers } = await requestPage(page, 'text');

    expect(headers['content-security-policy']).toMatch(/^default-src 'none';(?!.*script-src)/);
    expect(headers).not.toHaveProperty('set-cookie');
  });

  test('reveals and changes nothing for a token that was signed for another purpose', async () => {
    const token = signToken(server.context, {
      purpose: 'other',
      subject: records.ownershipId,
      lifetimeSeconds: 60,
    });

    const { body, changedRows } = await requestPage(page, token);

    expect(body).not.toContain('Maple Court');
    expect(changedRows).toEqual([]);
  });
});
