import * as v from 'valibot';
import { outboxItemSchema, type OutboxItem } from './items';

// Format version 1 kept three lists for each user. These schemas convert their entries to outbox items.

const commonEntries = { id: v.string(), queuedAt: v.string(), rejectionMessage: v.optional(v.string()) };

function toRejection(message: string | undefined): OutboxItem['rejection'] {
  return message === undefined ? undefined : { code: 'unknown', message };
}

const requestEntrySchema = v.pipe(
  v.looseObject({ ...commonEntries, type: v.string(), requestId: v.string(), requestTitle: v.string() }),
  v.transform(({ requestId, requestTitle, rejectionMessage, ...entry }) => ({
    ...entry,
    recordId: requestId,
    recordTitle: requestTitle,
    rejection: toRejection(rejectionMessage),
    ...(entry.type === 'photo' && {
      type: 'attachment',
      endpointName: 'uploadRequestPhoto',
      fields: { requestId },
    }),
  })),
);

const violationPhotoSchema = v.pipe(
  v.looseObject({ ...commonEntries, violationId: v.string(), violationTitle: v.string() }),
  v.transform(({ violationId, violationTitle, rejectionMessage, ...entry }) => ({
    ...entry,
    type: 'attachment',
    endpointName: 'uploadViolationPhoto',
    fields: { violationId },
    recordId: violationId,
    recordTitle: violationTitle,
    rejection: toRejection(rejectionMessage),
  })),
);

/** It waits for Retry, as it did in version 1: the user may have uploaded the file again since. */
const documentUploadSchema = v.pipe(
  v.object({
    id: v.string(),
    communityId: v.string(),
    title: v.string(),
    category: v.string(),
    visibility: v.string(),
    failure: v.optional(v.object({ message: v.string() })),
  }),
  v.transform(({ id, communityId, failure, ...fields }) => ({
    id,
    communityId,
    type: 'attachment',
    endpointName: 'uploadDocument',
    fields,
    fileName: id,
    recordId: id,
    recordTitle: fields.title,
    queuedAt: new Date().toISOString(),
    rejection: toRejection(failure?.message ?? 'Upload did not finish'),
  })),
);

const minutesDraftSchema = v.pipe(
  v.looseObject({ draftId: v.string(), meetingId: v.string() }),
  v.transform(({ draftId, meetingId, ...entry }) => ({
    ...entry,
    id: draftId,
    type: 'minutes',
    recordId: meetingId,
    recordTitle: 'Minutes',
    queuedAt: new Date().toISOString(),
  })),
);

export const version1ItemSchema = v.pipe(
  v.union([requestEntrySchema, violationPhotoSchema, documentUploadSchema, minutesDraftSchema]),
  v.transform((entry): unknown => entry),
  outboxItemSchema,
);

export function listVersion1Keys(userId: string): string[] {
  return ['outbox', 'document-uploads', 'minutes-drafts'].map((name) => `${name}.v1.${userId}`);
}
