import * as v from 'valibot';
import { defineEndpoints } from '../../endpoint';
import {
  baseRevisionField,
  createNullableField,
  createRequiredTextField,
  createTextField,
  idField,
} from '../../fields';
import { createPageEntries, pageFields } from '../../pagination';
import { LIMITS } from '../../rules/limits';
import {
  REQUEST_ACTIONS,
  REQUEST_CATEGORIES,
  REQUEST_EVENTS,
  REQUEST_FILTERS,
  REQUEST_STATUSES,
} from '../../rules/property/requests';
import { photoDownloadSchema, photoSchema } from '../platform/attachments';
import { authorshipEntries, commentRequestSchema, commentSchema } from '../platform/comments';

const requestSummarySchema = v.object({
  id: v.string(),
  title: v.string(),
  category: v.picklist(REQUEST_CATEGORIES),
  status: v.picklist(REQUEST_STATUSES),
  /** True for a closed request that the board declined. */
  isDeclined: v.boolean(),
  /** Null for a common area. */
  unitLabel: v.nullable(v.string()),
  assignee: v.nullable(v.string()),
  createdAt: v.string(),
  updatedAt: v.string(),
});
export type RequestSummary = v.InferOutput<typeof requestSummarySchema>;

export const openRequestCountsSchema = v.object({ submitted: v.number(), inProgress: v.number() });

export const requestListItemSchema = v.object({
  ...requestSummarySchema.entries,
  photos: v.array(photoSchema),
});
export type RequestListItem = v.InferOutput<typeof requestListItemSchema>;

const requestPageSchema = v.object({
  ...createPageEntries(requestListItemSchema),
  /** Ignores `search`. Each count is at most `MAX_REQUEST_FILTER_COUNT`. */
  counts: v.object({ open: v.number(), resolved: v.number(), closed: v.number() }),
});
export type RequestPage = v.InferOutput<typeof requestPageSchema>;

const requestStatusChangeSchema = v.object({
  ...authorshipEntries,
  /** Null for the automatic closing. */
  authorName: v.nullable(v.string()),
  event: v.picklist(REQUEST_EVENTS),
  status: v.picklist(REQUEST_STATUSES),
  reason: v.string(),
  /** The contractor of an `assign` or `unassign` step. */
  assignee: v.nullable(v.string()),
});
export type RequestStatusChange = v.InferOutput<typeof requestStatusChangeSchema>;

const requestDetailSchema = v.object({
  ...requestListItemSchema.entries,
  unitId: v.nullable(v.string()),
  location: v.string(),
  description: v.string(),
  isMine: v.boolean(),
  /** True when the caller may confirm or reopen the request once it is resolved. */
  isRequester: v.boolean(),
  /** True when the creator rents the unit, and so sees the request. */
  isFromTenant: v.boolean(),
  /** When a resolved request closes by itself. Null in every other status. */
  closesAt: v.nullable(v.string()),
  /** Oldest first, like `comments`. */
  timeline: v.array(requestStatusChangeSchema),
  comments: v.array(commentSchema),
  revision: v.number(),
});
export type RequestDetail = v.InferOutput<typeof requestDetailSchema>;

export const requestEndpoints = defineEndpoints({
  listRequests: {
    method: 'GET',
    url: '/communities/:communityId/requests',
    access: 'member',
    request: v.object({
      ...pageFields,
      filter: v.optional(v.picklist(REQUEST_FILTERS)),
      search: v.optional(createTextField(LIMITS.titleLength), ''),
    }),
    response: requestPageSchema,
  },
  createRequest: {
    method: 'POST',
    url: '/communities/:communityId/requests',
    access: 'member',
    request: v.object({
      id: v.optional(idField),
      /** Without it, a resident's request is for their only unit, and the board's is for a common area. */
      unitId: v.nullish(idField),
      title: createRequiredTextField(LIMITS.titleLength, 'Say what needs fixing.'),
      category: v.picklist(REQUEST_CATEGORIES, 'Choose a category.'),
      location: v.optional(createTextField(LIMITS.titleLength), ''),
      description: v.optional(createTextField(LIMITS.descriptionLength), ''),
    }),
    response: requestDetailSchema,
  },
  getRequest: {
    method: 'GET',
    url: '/communities/:communityId/requests/:requestId',
    access: 'member',
    response: requestDetailSchema,
  },
  changeRequestStatus: {
    method: 'POST',
    url: '/communities/:communityId/requests/:requestId/status',
    access: 'member',
    request: v.object({
      status: v.picklist(REQUEST_STATUSES),
      /** Selects among the transitions that lead to `status`. */
      action: v.optional(v.picklist(REQUEST_ACTIONS)),
      /** Required when the board closes or reopens a request. */
      reason: v.optional(createTextField(LIMITS.titleLength), ''),
    }),
    response: requestDetailSchema,
  },
  assignRequest: {
    method: 'PUT',
    url: '/communities/:communityId/requests/:requestId/assignee',
    access: 'board',
    request: v.object({
      assignee: createNullableField(createTextField(LIMITS.titleLength)),
      baseRevision: baseRevisionField,
    }),
    response: requestDetailSchema,
  },
  listRequestAssignees: {
    method: 'GET',
    url: '/communities/:communityId/request-assignees',
    access: 'board',
    response: v.object({ names: v.array(v.string()) }),
  },
  createRequestComment: {
    method: 'POST',
    url: '/communities/:communityId/requests/:requestId/comments',
    access: 'member',
    request: commentRequestSchema,
    response: commentSchema,
  },
  uploadRequestPhoto: {
    method: 'POST',
    url: '/communities/:communityId/requests/:requestId/photos',
    access: 'member',
    isUpload: true,
    request: v.object({ id: v.optional(idField) }),
    response: photoSchema,
  },
  downloadRequestPhoto: {
    method: 'GET',
    url: '/communities/:communityId/requests/:requestId/photos/:photoId',
    access: 'member',
    request: photoDownloadSchema,
    response: 'file',
  },
});
