import { inject } from 'vitest';
import { createProductionSettings, spawnServer } from '../support/server-process';

/** Like `createProductionSettings`, with a database that is already migrated. */
export function createMigratedSettings() {
  return createProductionSettings(inject('templateUrl'));
}

export function runNpmStart(settings) {
  return spawnServer(['npm', 'start', '--silent'], settings, { detached: true });
}
