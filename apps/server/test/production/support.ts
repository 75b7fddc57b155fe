import { spawnServer } from '../support/server-process';

export function runNpmStart(settings) {
  return spawnServer(['npm', 'start', '--silent'], settings, { detached: true });
}
