export type OutboxFiles = object;
