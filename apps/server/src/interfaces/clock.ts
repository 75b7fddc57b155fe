import type { Instant } from '@hoa/contract';

export interface Clock {
  getNow(): Instant;
}
