import { BYTES_PER_GIGABYTE, BYTES_PER_MEGABYTE } from '@hoa/contract';
import { pickBy } from 'es-toolkit';
import ipaddr from 'ipaddr.js';
import * as v from 'valibot';
import type { Settings } from './context';
import { ConfigurationError } from './errors';

const MIN_SECRET_LENGTH = 32;
const MAX_PORT = 65_535;
const LIMIT_PATTERN = /^[1-9]\d{0,8}$/;
const IOS_APP_ID_PATTERN = /^[A-Z0-9]{10}(\.[A-Za-z0-9-]+)+$/;
const ANDROID_PACKAGE_PATTERN = /^[a-z]\w*(\.[a-z]\w*)+$/i;
const SHA_256_FINGERPRINT_PATTERN = /^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/;

export const textSetting = v.string();
export const portSetting = v.pipe(
  v.string(),
  v.digits('must be a port number'),
  v.transform(Number),
  v.maxValue(MAX_PORT, 'must be a port number'),
);

const urlSetting = v.pipe(
  textSetting,
  v.regex(/^https?:\/\//, 'must start with https:// or http://'),
  v.url('must be a URL'),
);

const listSetting = v.pipe(
  textSetting,
  v.transform((list) => list.split(/[\s,]+/).filter(Boolean)),
);

const limitSetting = v.pipe(
  textSetting,
  v.regex(LIMIT_PATTERN, 'must be a whole number from 1 to 999999999'),
  v.transform(Number),
);

export const limitSettingsSchema = v.object({
  DAILY_EMAIL_LIMIT: v.optional(limitSetting, '25'),
  VERIFIED_DAILY_EMAIL_LIMIT: v.optional(limitSetting, '500'),
  DAILY_UPLOAD_LIMIT_MB: v.optional(limitSetting, '500'),
  STORAGE_LIMIT_GB: v.optional(limitSetting, '20'),
});

export function getLimitSettings(
  configuration: v.InferOutput<typeof limitSettingsSchema>,
): Pick<
  Settings,
  'dailyEmailLimit' | 'verifiedDailyEmailLimit' | 'dailyUploadLimitBytes' | 'storageLimitBytes'
> {
  const { DAILY_EMAIL_LIMIT, VERIFIED_DAILY_EMAIL_LIMIT, DAILY_UPLOAD_LIMIT_MB, STORAGE_LIMIT_GB } =
    configuration;
  return {
    dailyEmailLimit: DAILY_EMAIL_LIMIT,
    verifiedDailyEmailLimit: Math.max(DAILY_EMAIL_LIMIT, VERIFIED_DAILY_EMAIL_LIMIT),
    dailyUploadLimitBytes: DAILY_UPLOAD_LIMIT_MB * BYTES_PER_MEGABYTE,
    storageLimitBytes: STORAGE_LIMIT_GB * BYTES_PER_GIGABYTE,
  };
}

function isProxyAddress(text: string): boolean {
  return text === 'loopback' || ipaddr.isValid(text) || ipaddr.isValidCIDR(text);
}

function areSetTogether(...values: unknown[]): boolean {
  return values.every((value) => value === undefined) || !values.includes(undefined);
}

const productionFieldsSchema = v.object({
  DATABASE_URL: textSetting,
  HOST: v.optional(textSetting, '127.0.0.1'),
  PORT: v.optional(portSetting, '3000'),
  PUBLIC_URL: v.pipe(
    urlSetting,
    v.transform((url) => url.replace(/\/$/, '')),
  ),
  TRUSTED_PROXIES: v.optional(
    v.pipe(listSetting, v.everyItem(isProxyAddress, 'must list IP addresses, CIDR ranges or loopback')),
    'loopback',
  ),
  MEDIA_DIRECTORY: textSetting,
  TOKEN_SECRET: v.pipe(
    textSetting,
    v.minLength(MIN_SECRET_LENGTH, `must have at least ${MIN_SECRET_LENGTH} characters`),
  ),
  LOG_LEVEL: v.optional(
    v.picklist(['debug', 'info', 'warn', 'error'], 'must be debug, info, warn or error'),
    'info',
  ),
  SMTP_HOST: textSetting,
  SMTP_PORT: v.optional(portSetting, '587'),
  SMTP_USER: v.optional(textSetting),
  SMTP_PASSWORD: v.optional(textSetting),
  MAIL_FROM: textSetting,
  STRIPE_SECRET_KEY: v.optional(textSetting),
  // Every payer's phone receives this key, so a secret key must never pass for it.
  STRIPE_PUBLISHABLE_KEY: v.optional(v.pipe(textSetting, v.startsWith('pk_', 'must start with pk_'))),
  STRIPE_WEBHOOK_SECRET: v.optional(textSetting),
  ...limitSettingsSchema.entries,
  EXPO_ACCESS_TOKEN: v.optional(textSetting),
  OPERATOR_NAME: v.optional(textSetting),
  OPERATOR_EMAIL: v.optional(v.pipe(textSetting, v.rfcEmail('must be an e-mail address'))),
  APP_STORE_URL: v.optional(urlSetting),
  PLAY_STORE_URL: v.optional(urlSetting),
  IOS_APP_ID: v.optional(
    v.pipe(textSetting, v.regex(IOS_APP_ID_PATTERN, 'must be the team id, a dot and the bundle identifier')),
  ),
  ANDROID_PACKAGE_NAME: v.optional(
    v.pipe(textSetting, v.regex(ANDROID_PACKAGE_PATTERN, 'must be a package name')),
  ),
  ANDROID_CERTIFICATE_FINGERPRINTS: v.optional(
    v.pipe(
      textSetting,
      v.toUpperCase(),
      listSetting,
      v.everyItem(
        (fingerprint) => SHA_256_FINGERPRINT_PATTERN.test(fingerprint),
        'must list SHA-256 fingerprints, each 32 hexadecimal pairs with colons',
      ),
    ),
  ),
});

export const productionSettingsSchema = v.pipe(
  productionFieldsSchema,
  v.forward(
    v.check(
      ({ SMTP_USER, SMTP_PASSWORD }) => areSetTogether(SMTP_USER, SMTP_PASSWORD),
      'must be set together with SMTP_USER',
    ),
    ['SMTP_PASSWORD'],
  ),
  v.forward(
    v.check(
      ({ STRIPE_SECRET_KEY, STRIPE_PUBLISHABLE_KEY, STRIPE_WEBHOOK_SECRET }) =>
        areSetTogether(STRIPE_SECRET_KEY, STRIPE_PUBLISHABLE_KEY, STRIPE_WEBHOOK_SECRET),
      'must be set together with STRIPE_PUBLISHABLE_KEY and STRIPE_WEBHOOK_SECRET',
    ),
    ['STRIPE_SECRET_KEY'],
  ),
  v.forward(
    v.check(
      ({ STRIPE_SECRET_KEY, STRIPE_PUBLISHABLE_KEY }) =>
        STRIPE_SECRET_KEY === undefined ||
        STRIPE_PUBLISHABLE_KEY === undefined ||
        STRIPE_SECRET_KEY.includes('_live_') === STRIPE_PUBLISHABLE_KEY.includes('_live_'),
      'must have the mode of STRIPE_SECRET_KEY: both live or both test',
    ),
    ['STRIPE_PUBLISHABLE_KEY'],
  ),
  v.forward(
    v.check(
      ({ ANDROID_PACKAGE_NAME, ANDROID_CERTIFICATE_FINGERPRINTS }) =>
        areSetTogether(ANDROID_PACKAGE_NAME, ANDROID_CERTIFICATE_FINGERPRINTS),
      'must be set together with ANDROID_PACKAGE_NAME',
    ),
    ['ANDROID_CERTIFICATE_FINGERPRINTS'],
  ),
);
export type ProductionConfiguration = v.InferOutput<typeof productionSettingsSchema>;

/**
 * Throws a `ConfigurationError` with one line per missing or invalid setting. It never prints a value.
 * A blank setting counts as missing.
 */
export function parseConfiguration<Schema extends v.GenericSchema>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): v.InferOutput<Schema> {
  const settings = pickBy(environment, (value) => value !== '');
  const result = v.safeParse(schema, settings, { message: 'is not set', abortPipeEarly: true });
  if (!result.success) {
    throw new ConfigurationError(
      result.issues.map((issue) => `${v.getDotPath(issue)} ${issue.message}`).join('\n'),
    );
  }
  return result.output;
}
