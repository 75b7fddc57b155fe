import type { Context } from '../../context';

export function deleteOrphanedFiles(_context: Context): Promise<void> {
  return Promise.resolve();
}
