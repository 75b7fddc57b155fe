import * as v from 'valibot';
import { defineEndpoints } from '../../../endpoint';
import { previewHashField } from '../../../fields';

const archivePreviewSchema = v.object({
  /** False while the community has another member. */
  canArchive: v.boolean(),
  unitCount: v.number(),
  /** The sum of the balances that are owed. Credits do not reduce it. */
  owedCents: v.number(),
  joinRequestCount: v.number(),
  previewHash: v.string(),
});
export type ArchivePreview = v.InferOutput<typeof archivePreviewSchema>;

export const archivingEndpoints = defineEndpoints({
  getArchivePreview: {
    method: 'GET',
    url: '/communities/:communityId/archive-preview',
    access: 'board',
    response: archivePreviewSchema,
  },
  /** Only a community's one member can archive it. Their membership ends, and their account stays. */
  archiveCommunity: {
    method: 'POST',
    url: '/communities/:communityId/archive',
    access: 'board',
    request: v.object({ previewHash: previewHashField }),
  },
});
