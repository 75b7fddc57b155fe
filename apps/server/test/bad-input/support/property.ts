import fc from 'fast-check';

const SEED = Number(process.env.BAD_INPUT_SEED ?? 1);
const RUN_MULTIPLIER = Number(process.env.BAD_INPUT_MULTIPLIER ?? 1);

/** Runs `assertValue` on `runCount` values of `arbitrary`. Each `name` draws its own repeatable values. */
export function assertProperty({ name, runCount }, arbitrary, assertValue) {
  return fc.assert(fc.asyncProperty(arbitrary, assertValue), {
    seed: fc.hash(`${SEED}:${name}`),
    numRuns: runCount * RUN_MULTIPLIER,
    unbiased: true,
  });
}
