import * as v from 'valibot';
import { defineEndpoints } from '../../endpoint';
import { createTextField, idField } from '../../fields';
import { LIMITS } from '../../rules/limits';
import { PHOTO_SIZES, STORED_CONTENT_TYPES } from '../../rules/platform/files';

export const MAX_ATTACHMENT_COUNT = 10;

export const photoSchema = v.object({ id: v.string(), url: v.string(), thumbnailUrl: v.string() });

export const photoDownloadSchema = v.object({ size: v.optional(v.picklist(PHOTO_SIZES), 'full') });

/** Results of `createAttachment`, and the attachments that the record keeps. */
export const attachmentIdsField = v.optional(
  v.pipe(
    v.array(idField),
    v.maxLength(MAX_ATTACHMENT_COUNT, `Attach at most ${MAX_ATTACHMENT_COUNT} files.`),
  ),
);

export const attachmentSchema = v.object({
  id: v.string(),
  /** Without its extension. */
  name: v.string(),
  contentType: v.picklist(STORED_CONTENT_TYPES),
  sizeBytes: v.number(),
  url: v.string(),
});
export type Attachment = v.InferOutput<typeof attachmentSchema>;

export const attachmentEndpoints = defineEndpoints({
  /** Stores a file for a record that the caller saves next, with this id in its `attachmentIds`. */
  createAttachment: {
    method: 'POST',
    url: '/communities/:communityId/attachments',
    access: 'member',
    isUpload: true,
    request: v.object({
      id: v.optional(idField),
      fileName: v.optional(createTextField(LIMITS.addressLength)),
    }),
    response: v.object({ id: v.string() }),
  },
});
