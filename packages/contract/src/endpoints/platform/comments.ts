// Each kind of record that has a comment thread declares its own endpoint with these.

import * as v from 'valibot';
import { createRequiredTextField, idField } from '../../fields';
import { LIMITS } from '../../rules/limits';

export const authorshipEntries = { authorName: v.string(), isMine: v.boolean(), createdAt: v.string() };

export const commentSchema = v.object({
  ...authorshipEntries,
  id: v.string(),
  text: v.string(),
  /** True when the author wrote it for the board. */
  isFromBoard: v.boolean(),
});
export type ThreadComment = v.InferOutput<typeof commentSchema>;

export const commentRequestSchema = v.object({
  id: v.optional(idField),
  text: createRequiredTextField(LIMITS.descriptionLength, 'Write a comment.'),
});
