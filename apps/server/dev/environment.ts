import path from 'node:path';
import { config as loadEnvironmentFiles } from 'dotenv';
import * as v from 'valibot';
import { limitSettingsSchema, parseConfiguration, portSetting, textSetting } from '../src/configuration';

export const REPOSITORY_DIRECTORY = path.resolve(import.meta.dirname, '../../..');

const devSettingsSchema = v.object({
  DATABASE_URL: textSetting,
  PORT: portSetting,
  MEDIA_DIRECTORY: textSetting,
  ...limitSettingsSchema.entries,
});

/** Reads each setting from the environment, else from `.env`, else from `.env.development`. */
export function readDevConfiguration(): v.InferOutput<typeof devSettingsSchema> {
  const filePaths = ['.env', '.env.development'].map((fileName) => path.join(REPOSITORY_DIRECTORY, fileName));
  loadEnvironmentFiles({ path: filePaths, quiet: true });
  return parseConfiguration(devSettingsSchema, process.env);
}
