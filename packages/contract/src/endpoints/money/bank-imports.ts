import * as v from 'valibot';
import { defineEndpoints } from '../../endpoint';
import { commaSeparatedField, idField } from '../../fields';
import { BANK_COLUMN_FIELDS } from '../../rules/money/bank-files';

export const bankLineSchema = v.object({
  postedOn: v.string(),
  /** Negative for money out. */
  amountCents: v.number(),
  description: v.string(),
  checkNumber: v.nullable(v.string()),
});
export type BankLine = v.InferOutput<typeof bankLineSchema>;

const previewLineSchema = v.object({
  ...bankLineSchema.entries,
  /** Null for a line that the import adds. */
  skipReason: v.nullable(v.picklist(['duplicate', 'before_start'])),
});
export type BankPreviewLine = v.InferOutput<typeof previewLineSchema>;

const bankImportPreviewSchema = v.object({
  /** Every posted line, oldest first. */
  transactions: v.array(previewLineSchema),
  pendingCount: v.number(),
  /** False for OFX, which has no columns to correct. */
  hasColumns: v.boolean(),
  /** Set when the file seems to be for another account. The import then needs `isAccountConfirmed`. */
  accountWarning: v.nullable(v.string()),
});
export type BankImportPreview = v.InferOutput<typeof bankImportPreviewSchema>;

const bankFileColumnSchema = v.object({
  header: v.string(),
  sampleValue: v.string(),
  field: v.picklist(BANK_COLUMN_FIELDS),
});
export type BankFileColumn = v.InferOutput<typeof bankFileColumnSchema>;

export const bankImportSchema = v.object({
  id: v.string(),
  addedCount: v.number(),
  duplicateCount: v.number(),
  pendingCount: v.number(),
  beforeStartCount: v.number(),
  matchedCount: v.number(),
  /** The records that were created for its lines since. */
  createdRecordCount: v.number(),
  createdAt: v.string(),
  authorName: v.string(),
});
export type BankImport = v.InferOutput<typeof bankImportSchema>;

/** One of `BANK_COLUMN_FIELDS` per column, separated by commas. An import remembers it for files with those headers. */
const columnFieldsField = v.optional(v.pipe(commaSeparatedField, v.array(v.picklist(BANK_COLUMN_FIELDS))));

export const bankImportEndpoints = defineEndpoints({
  previewBankImport: {
    method: 'POST',
    url: '/communities/:communityId/bank-accounts/:bankAccountId/imports/preview',
    access: 'board',
    isUpload: true,
    request: v.object({ columnFields: columnFieldsField }),
    response: bankImportPreviewSchema,
  },
  /** Also answers for a file that the preview refuses with `UNCLEAR_COLUMNS_CODE`. */
  listBankFileColumns: {
    method: 'POST',
    url: '/communities/:communityId/bank-accounts/:bankAccountId/imports/columns',
    access: 'board',
    isUpload: true,
    response: v.object({ columns: v.array(bankFileColumnSchema) }),
  },
  importBankFile: {
    method: 'POST',
    url: '/communities/:communityId/bank-accounts/:bankAccountId/imports',
    access: 'board',
    isUpload: true,
    request: v.object({
      id: v.optional(idField),
      columnFields: columnFieldsField,
      /** Indexes of the preview's duplicates to add anyway, separated by commas. */
      forcedIndexes: v.optional(
        v.pipe(commaSeparatedField, v.array(v.pipe(v.string(), v.digits(), v.transform(Number)))),
      ),
      isAccountConfirmed: v.optional(
        v.pipe(
          v.picklist(['true', 'false']),
          v.transform((text) => text === 'true'),
        ),
        'false',
      ),
    }),
    response: bankImportSchema,
  },
  /** Removes the lines of an account's latest import, and voids the records that were created for them. */
  undoBankImport: {
    method: 'DELETE',
    url: '/communities/:communityId/bank-accounts/:bankAccountId/imports/:bankImportId',
    access: 'board',
  },
});
