import type { OutboxFiles } from '../interfaces/outbox-files';

export function createOutboxFiles(): OutboxFiles {
  return {};
}
