import * as v from 'valibot';
import { defineEndpoints } from '../../endpoint';
import { baseRevisionField, createTextField, idField } from '../../fields';
import { LIMITS } from '../../rules/limits';
import { parseShare, SHARE_MESSAGE, toShare } from '../../rules/money/shares';
import { formatNumber } from '../../rules/text';

/** Accepts what `parseShare` does, and blank text. */
export const shareTextField = v.pipe(
  v.string(SHARE_MESSAGE),
  createTextField(LIMITS.titleLength),
  v.check((text) => text === '' || parseShare(text) !== null, SHARE_MESSAGE),
);

/** A decimal string is stored as it is. `8.33%` and `1/12` become a percentage, and blank text null. */
export const assessmentShareField = v.nullable(
  v.pipe(
    shareTextField,
    v.transform(parseShare),
    v.transform((share) => share && toShare(share.value)),
  ),
);

export const shareSummarySchema = v.object({
  total: v.number(),
  unitCount: v.number(),
  missingCount: v.number(),
});

const shareListSchema = v.object({
  /** Every unit that is not archived, by label. */
  units: v.array(
    v.object({
      unitId: v.string(),
      unitLabel: v.string(),
      ownerNames: v.array(v.string()),
      duesCents: v.number(),
      assessmentShare: v.nullable(v.string()),
    }),
  ),
  /** The sum of the units' revisions. */
  revision: v.number(),
});
export type ShareList = v.InferOutput<typeof shareListSchema>;

export const shareEndpoints = defineEndpoints({
  getShares: {
    method: 'GET',
    url: '/communities/:communityId/shares',
    access: 'board',
    response: shareListSchema,
  },
  updateShares: {
    method: 'PATCH',
    url: '/communities/:communityId/shares',
    access: 'board',
    request: v.object({
      /** Other units keep their share. */
      units: v.pipe(
        v.array(v.object({ unitId: idField, assessmentShare: assessmentShareField })),
        v.maxLength(LIMITS.unitCount, `List at most ${formatNumber(LIMITS.unitCount)} units.`),
      ),
      baseRevision: baseRevisionField,
    }),
  },
});
