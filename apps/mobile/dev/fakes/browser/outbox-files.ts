import type { OutboxFiles } from '../../../src/interfaces/outbox-files';

export function createBrowserOutboxFiles(): OutboxFiles {
  return {};
}
