import type { Instant } from '@hoa/contract';
import type { Clock } from '../../src/interfaces/clock';

export interface AdjustableClock extends Clock {
  /** Stops the clock at `now`. */
  freezeAt(now: Instant): void;
  /** Sets the clock to `now` and lets it run. */
  runFrom(now: Instant): void;
}

export function createAdjustableClock(): AdjustableClock {
  let getTimeMs = (): number => Date.now();
  return {
    getNow: () => new Date(getTimeMs()).toISOString(),
    freezeAt(now) {
      getTimeMs = () => Date.parse(now);
    },
    runFrom(now) {
      const offsetMs = Date.parse(now) - Date.now();
      getTimeMs = () => Date.now() + offsetMs;
    },
  };
}
