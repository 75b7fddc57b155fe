import * as v from 'valibot';
import { defineEndpoints } from '../../endpoint';
import { baseRevisionField, createRequiredTextField, idField } from '../../fields';
import { createPageEntries, pageFields } from '../../pagination';
import { LIMITS } from '../../rules/limits';
import { CATEGORY_TYPES, GL_ACCOUNT_ROLES, TAX_CLASSES } from '../../rules/money/accounting';

export const glAccountSchema = v.object({
  id: v.string(),
  name: v.string(),
  type: v.picklist(CATEGORY_TYPES),
  taxClass: v.picklist(TAX_CLASSES),
  /** A category with a role cannot be archived. */
  role: v.nullable(v.picklist(GL_ACCOUNT_ROLES)),
  isArchived: v.boolean(),
  revision: v.number(),
});
export type GlAccount = v.InferOutput<typeof glAccountSchema>;

const nameField = createRequiredTextField(LIMITS.titleLength, 'Enter a name.');
const taxClassField = v.picklist(TAX_CLASSES, 'Choose how it counts at tax time.');

export const glAccountEndpoints = defineEndpoints({
  /** In order of name, archived ones included. */
  listGlAccounts: {
    method: 'GET',
    url: '/communities/:communityId/gl-accounts',
    access: 'board',
    request: v.object(pageFields),
    response: v.object({ ...createPageEntries(glAccountSchema) }),
  },
  createGlAccount: {
    method: 'POST',
    url: '/communities/:communityId/gl-accounts',
    access: 'board',
    request: v.object({
      id: v.optional(idField),
      name: nameField,
      type: v.picklist(CATEGORY_TYPES, 'Choose money in or money out.'),
      taxClass: v.optional(taxClassField),
    }),
    response: glAccountSchema,
  },
  updateGlAccount: {
    method: 'PATCH',
    url: '/communities/:communityId/gl-accounts/:glAccountId',
    access: 'board',
    request: v.object({
      name: v.optional(nameField),
      taxClass: v.optional(taxClassField),
      isArchived: v.optional(v.boolean()),
      baseRevision: baseRevisionField,
    }),
    response: glAccountSchema,
  },
});
