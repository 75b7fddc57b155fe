import { describe, expect, test } from 'vitest';
import { createTestServer } from '../support';
import { listLinkUrls } from '../support/pages';

const APP_STORE_URL = 'https://example.com/ios';
const PLAY_STORE_URL = 'https://example.com/android';
const APPLE_PATH = '/.well-known/apple-app-site-association';
const ANDROID_PATH = '/.well-known/assetlinks.json';

async function requestUrl(url, settings) {
  const { app } = await createTestServer({
    settings: {
      appUrlScheme: 'hoaboard',
      appStoreUrl: APP_STORE_URL,
      playStoreUrl: PLAY_STORE_URL,
      ...settings,
    },
  });
  return app.inject(url);
}

describe('a link that opens in a browser', () => {
  test.each(['/open/join/K7MP4XQD', '/open/sign-in?token=abc', '/open/record/community-1/notice/notice-1'])(
    '%s offers both stores and the app',
    async (path) => {
      const response = await requestUrl(path);

      expect(listLinkUrls(response).sort()).toEqual([`hoaboard:/${path}`, PLAY_STORE_URL, APP_STORE_URL]);
    },
  );

  test.each(['K7MP4XQD', 'k7mp-4xqd'])('shows the invite code of /open/join/%s', async (inviteCode) => {
    expect((await requestUrl(`/open/join/${inviteCode}`)).body).toContain('K7MP 4XQD');
  });

  test('omits a store that is not configured', async () => {
    const { body } = await requestUrl('/open/join/K7MP4XQD', { playStoreUrl: undefined });

    expect(body).not.toContain('Google Play');
  });

  test('says whom to ask when no store is configured', async () => {
    const { body } = await requestUrl('/open/join/K7MP4XQD', {
      appStoreUrl: undefined,
      playStoreUrl: undefined,
    });

    expect(body).toContain('Ask your board where to get HOA Board.');
  });

  test.each(['/open/join/K7MP', '/open/sign-in', '/open/other'])(
    'says that %s is incomplete',
    async (path) => {
      expect(await requestUrl(path)).toMatchObject({
        statusCode: 404,
        body: expect.stringContaining('This link is incomplete.'),
      });
    },
  );

  test.each([
    ['/open/join/K7MP4XQD', 'hoaboard-dev://open/join/K7MP4XQD'],
    ['/payment-onboarding/return', 'hoaboard-dev://'],
  ])('%s on the dev server opens the development build', async (path, expectedUrl) => {
    const { app } = await createTestServer();

    expect(listLinkUrls(await app.inject(path))).toContain(expectedUrl);
  });
});

describe('the association files', () => {
  test('give the iOS app only the /open links', async () => {
    const response = await requestUrl(APPLE_PATH, { iosAppId: 'ABCDE12345.org.hoaboard.app' });

    expect(response.json()).toEqual({
      applinks: { details: [{ appIDs: ['ABCDE12345.org.hoaboard.app'], components: [{ '/': '/open/*' }] }] },
    });
  });

  test('name the Android app and its certificates', async () => {
    const response = await requestUrl(ANDROID_PATH, {
      androidPackageName: 'org.hoaboard.app',
      androidCertificateFingerprints: ['AB:CD', '01:23'],
    });

    expect(response.json()).toEqual([
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: 'org.hoaboard.app',
          sha256_cert_fingerprints: ['AB:CD', '01:23'],
        },
      },
    ]);
  });

  test.each([APPLE_PATH, ANDROID_PATH])('%s answers 404 without its settings', async (path) => {
    expect((await requestUrl(path)).statusCode).toBe(404);
  });
});

test.each([
  ['/assets/inter.woff2', 'font/woff2'],
  ['/assets/houses.svg', 'image/svg+xml'],
])('serves %s as %s', async (path, contentType) => {
  expect(await requestUrl(path)).toMatchObject({ statusCode: 200, headers: { 'content-type': contentType } });
});
