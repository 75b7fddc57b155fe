import { expect, test } from 'vitest';
import { getLimitSettings, parseConfiguration, productionSettingsSchema } from '../../src/configuration';
import { FIXED_SETTINGS } from '../support/server-process';

function parseSettings(overrides) {
  const settings = { ...FIXED_SETTINGS, DATABASE_URL: 'postgres:///hoa', MEDIA_DIRECTORY: 'media' };
  return parseConfiguration(productionSettingsSchema, { ...settings, ...overrides });
}

test('treats a blank optional setting as unset', () => {
  const configuration = parseSettings({ SMTP_PORT: '', SMTP_USER: '' });

  expect([configuration.SMTP_PORT, configuration.SMTP_USER]).toEqual([587, undefined]);
});

test('limits e-mails, uploads and storage by default', () => {
  expect(getLimitSettings(parseSettings({}))).toEqual({
    dailyEmailLimit: 25,
    verifiedDailyEmailLimit: 500,
    dailyUploadLimitBytes: 500 * 1024 ** 2,
    storageLimitBytes: 20 * 1024 ** 3,
  });
});

test('never gives a verified board the lower e-mail limit', () => {
  expect(getLimitSettings(parseSettings({ DAILY_EMAIL_LIMIT: '2000' })).verifiedDailyEmailLimit).toBe(2000);
});

test('removes the trailing slash of PUBLIC_URL', () => {
  expect(parseSettings({ PUBLIC_URL: 'https://hoa.example.com/' }).PUBLIC_URL).toBe(
    'https://hoa.example.com',
  );
});

test('reads a list of certificate fingerprints in any letter case', () => {
  const fingerprints = ['AB', 'CD'].map((pair) => Array(32).fill(pair).join(':'));

  const configuration = parseSettings({
    ANDROID_PACKAGE_NAME: 'org.hoaboard.app',
    ANDROID_CERTIFICATE_FINGERPRINTS: fingerprints.join(', ').toLowerCase(),
  });

  expect(configuration.ANDROID_CERTIFICATE_FINGERPRINTS).toEqual(fingerprints);
});

test.each([
  [{ OPERATOR_EMAIL: 'Robin Hale' }, 'OPERATOR_EMAIL must be an e-mail address'],
  [{ APP_STORE_URL: 'id123456' }, 'APP_STORE_URL must start with https:// or http://'],
  [{ IOS_APP_ID: 'org.hoaboard.app' }, 'IOS_APP_ID must be the team id, a dot and the bundle identifier'],
  [
    { ANDROID_PACKAGE_NAME: 'org.hoaboard.app' },
    'ANDROID_CERTIFICATE_FINGERPRINTS must be set together with ANDROID_PACKAGE_NAME',
  ],
  [
    { ANDROID_PACKAGE_NAME: 'org.hoaboard.app', ANDROID_CERTIFICATE_FINGERPRINTS: 'AB:CD' },
    'ANDROID_CERTIFICATE_FINGERPRINTS must list SHA-256 fingerprints, each 32 hexadecimal pairs with colons',
  ],
  [{ STORAGE_LIMIT_GB: '20 GB' }, 'STORAGE_LIMIT_GB must be a whole number from 1 to 999999999'],
  [{ DAILY_EMAIL_LIMIT: '0' }, 'DAILY_EMAIL_LIMIT must be a whole number from 1 to 999999999'],
  [{ PORT: '70000' }, 'PORT must be a port number'],
  [{ PUBLIC_URL: 'hoa.example.com:3000' }, 'PUBLIC_URL must start with https:// or http://'],
  [
    { TRUSTED_PROXIES: '10.0.0.0/8, nginx' },
    'TRUSTED_PROXIES must list IP addresses, CIDR ranges or loopback',
  ],
  [{ TOKEN_SECRET: 'short' }, 'TOKEN_SECRET must have at least 32 characters'],
  [{ SMTP_USER: 'board' }, 'SMTP_PASSWORD must be set together with SMTP_USER'],
  [
    { STRIPE_WEBHOOK_SECRET: '' },
    'STRIPE_SECRET_KEY must be set together with STRIPE_PUBLISHABLE_KEY and STRIPE_WEBHOOK_SECRET',
  ],
  [{ STRIPE_PUBLISHABLE_KEY: 'sk_test_secret' }, 'STRIPE_PUBLISHABLE_KEY must start with pk_'],
  [
    { STRIPE_SECRET_KEY: 'sk_live_secret' },
    'STRIPE_PUBLISHABLE_KEY must have the mode of STRIPE_SECRET_KEY: both live or both test',
  ],
])('refuses %o without printing the value', (overrides, expectedMessage) => {
  expect(() => parseSettings(overrides)).toThrow(expect.objectContaining({ message: expectedMessage }));
});
