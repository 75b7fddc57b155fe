import { THRESHOLD_PERCENTS } from '@hoa/contract';
import { sql, type Expression, type RawBuilder } from 'kysely';

/** Weights are added and compared as integers, with this many of a share's decimals. */
const WEIGHT_DECIMAL_COUNT = 12;
const BASIS_POINTS_PER_WHOLE = 10_000n;

/** The weight of one unit when votes are weighted equally. */
export const EQUAL_WEIGHT = 10n ** BigInt(WEIGHT_DECIMAL_COUNT);

/** Converts the `numeric` weight of `expression` to text for `BigInt`. */
export function selectWeight(expression: Expression<unknown>): RawBuilder<string> {
  return sql`round(${expression} * ${sql.lit(EQUAL_WEIGHT)})::text`;
}

/** Rounds down to two decimals, so that a near miss never shows as the threshold. */
export function getWeightPercent(weight: bigint, totalWeight: bigint): number {
  return totalWeight === 0n ? 0 : Number((weight * BASIS_POINTS_PER_WHOLE) / totalWeight) / 100;
}

export function isThresholdMet(weight: bigint, totalWeight: bigint, percent: number): boolean {
  switch (percent) {
    case THRESHOLD_PERCENTS.oneThird:
      return 3n * weight >= totalWeight;
    case THRESHOLD_PERCENTS.majority:
      return 2n * weight > totalWeight;
    case THRESHOLD_PERCENTS.twoThirds:
      return 3n * weight >= 2n * totalWeight;
    default:
      return weight * BASIS_POINTS_PER_WHOLE >= totalWeight * BigInt(Math.round(percent * 100));
  }
}
