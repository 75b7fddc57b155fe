import * as v from 'valibot';
import { defineEndpoints } from '../../endpoint';
import { baseRevisionField, createRequiredTextField, createTextField, idField } from '../../fields';
import { createPageEntries, pageFields } from '../../pagination';
import { LIMITS } from '../../rules/limits';
import { canViewOwnerRecords } from '../../rules/people/permissions';
import { STORED_CONTENT_TYPES } from '../../rules/platform/files';
import type { Membership } from '../people/communities';
import { minutesApprovalSchema } from './meetings/meetings';

export const DOCUMENT_CATEGORIES = ['bylaws', 'minutes', 'financial', 'other'] as const;
export type DocumentCategory = (typeof DOCUMENT_CATEGORIES)[number];

export const DOCUMENT_CATEGORY_LABELS: Record<DocumentCategory, string> = {
  bylaws: 'Bylaws',
  minutes: 'Minutes',
  financial: 'Financial',
  other: 'Other',
};

export const TENANT_DOCUMENT_CATEGORIES: DocumentCategory[] = ['bylaws', 'other'];

export function listViewableCategories(
  member: Pick<Membership, 'role' | 'isTenant'>,
): readonly DocumentCategory[] {
  return canViewOwnerRecords(member) ? DOCUMENT_CATEGORIES : TENANT_DOCUMENT_CATEGORIES;
}

/** Counting stops here, so that the first page costs the same however many documents exist. */
export const MAX_CATEGORY_DOCUMENT_COUNT = 200;

const categoryField = v.picklist(DOCUMENT_CATEGORIES, 'Choose a folder.');
const visibilityField = v.picklist(['all', 'board'], 'Choose who can see it.');
export type DocumentVisibility = v.InferOutput<typeof visibilityField>;

export function getDefaultVisibility(category: DocumentCategory | undefined): DocumentVisibility {
  return category === 'financial' ? 'board' : 'all';
}

export const documentFields = {
  title: createRequiredTextField(LIMITS.titleLength, 'Enter a title.'),
  category: categoryField,
  visibility: visibilityField,
};

export const documentSchema = v.object({
  id: v.string(),
  title: v.string(),
  category: categoryField,
  visibility: visibilityField,
  /** Hides the document from tenants in a folder that they otherwise see. */
  isOwnersOnly: v.boolean(),
  url: v.string(),
  contentType: v.picklist(STORED_CONTENT_TYPES),
  sizeBytes: v.number(),
  /** True for published or withdrawn minutes, which cannot be edited or deleted. */
  isReadOnly: v.boolean(),
  createdAt: v.string(),
  revision: v.number(),
});
export type CommunityDocument = v.InferOutput<typeof documentSchema>;

/** True when tenants do not see `document` even with the visibility `all`. */
export function isHiddenFromTenants(document: Pick<CommunityDocument, 'category' | 'isOwnersOnly'>): boolean {
  return document.isOwnersOnly || !TENANT_DOCUMENT_CATEGORIES.includes(document.category);
}

const documentDetailSchema = v.object({ ...documentSchema.entries, authorName: v.string() });
export type DocumentDetail = v.InferOutput<typeof documentDetailSchema>;

const categoryCountSchema = v.object({ category: categoryField, documentCount: v.number() });
export type DocumentCategoryCount = v.InferOutput<typeof categoryCountSchema>;

const documentPageSchema = v.object({
  ...createPageEntries(documentSchema),
  /** Only on the first page of the unfiltered list. */
  categories: v.optional(v.array(categoryCountSchema)),
});
export type DocumentPage = v.InferOutput<typeof documentPageSchema>;

export const documentEndpoints = defineEndpoints({
  listDocuments: {
    method: 'GET',
    url: '/communities/:communityId/documents',
    access: 'member',
    request: v.object({
      ...pageFields,
      category: v.optional(categoryField),
      search: v.optional(createTextField(LIMITS.titleLength), ''),
    }),
    response: documentPageSchema,
  },
  uploadDocument: {
    method: 'POST',
    url: '/communities/:communityId/documents',
    access: 'board',
    isUpload: true,
    request: v.object({
      ...documentFields,
      id: v.optional(idField),
      visibility: v.optional(visibilityField),
      /** Replaces the name of the `file` part. It is not stored: its extension identifies a CSV file. */
      fileName: v.optional(createTextField(LIMITS.descriptionLength)),
    }),
    response: documentDetailSchema,
  },
  getDocument: {
    method: 'GET',
    url: '/communities/:communityId/documents/:documentId',
    access: 'member',
    response: v.object({
      ...documentDetailSchema.entries,
      /** Only for published minutes that a later meeting has approved. */
      approval: v.optional(minutesApprovalSchema),
    }),
  },
  downloadDocument: {
    method: 'GET',
    url: '/communities/:communityId/documents/:documentId/file',
    access: 'member',
    response: 'file',
  },
  /** Without `isOwnersOnly`, a document that is hidden from tenants stays so in any folder. */
  updateDocument: {
    method: 'PATCH',
    url: '/communities/:communityId/documents/:documentId',
    access: 'board',
    request: v.partial(
      v.object({ ...documentFields, isOwnersOnly: v.boolean(), baseRevision: baseRevisionField }),
    ),
    response: documentDetailSchema,
  },
  deleteDocument: {
    method: 'DELETE',
    url: '/communities/:communityId/documents/:documentId',
    access: 'board',
  },
});
