import * as v from 'valibot';
import { ConfigurationError } from './errors';

const MIN_SECRET_LENGTH = 32;
const MAX_PORT = 65_535;

export const textSetting = v.pipe(v.string(), v.nonEmpty('is not set'));
export const portSetting = v.pipe(
  v.string(),
  v.digits('must be a port number'),
  v.transform(Number),
  v.maxValue(MAX_PORT, 'must be a port number'),
);

export const productionSettingsSchema = v.object({
  DATABASE_URL: textSetting,
  HOST: v.optional(textSetting, '127.0.0.1'),
  PORT: v.optional(portSetting, '3000'),
  PUBLIC_URL: v.pipe(
    textSetting,
    v.url('must be a URL'),
    v.transform((url) => url.replace(/\/$/, '')),
  ),
  TRUSTED_PROXIES: v.optional(
    v.pipe(
      v.string(),
      v.transform((list) => list.split(/[\s,]+/).filter(Boolean)),
    ),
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
  STRIPE_SECRET_KEY: textSetting,
  STRIPE_PUBLISHABLE_KEY: textSetting,
  STRIPE_WEBHOOK_SECRET: textSetting,
  EXPO_ACCESS_TOKEN: v.optional(textSetting),
});

/** Throws a `ConfigurationError` with one line per missing or invalid setting. It never prints a value. */
export function parseConfiguration<Schema extends v.GenericSchema>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, environment, { message: 'is not set', abortPipeEarly: true });
  if (!result.success) {
    throw new ConfigurationError(
      result.issues.map((issue) => `${v.getDotPath(issue)} ${issue.message}`).join('\n'),
    );
  }
  return result.output;
}
