import { documentFields, formatFileTooLargeMessage, LIMITS } from '@hoa/contract';
import * as v from 'valibot';

export const UPLOAD_OFFLINE_REASON = 'Connect to the internet to upload.';

const pickedFileSchema = v.object(
  { uri: v.string(), name: v.string(), sizeBytes: v.number() },
  'Choose a file.',
);

export const uploadFormSchema = v.object({
  file: v.pipe(
    v.nullable(pickedFileSchema),
    pickedFileSchema,
    v.check(({ sizeBytes }) => sizeBytes <= LIMITS.fileBytes, formatFileTooLargeMessage(LIMITS.fileBytes)),
  ),
  ...documentFields,
});
export type UploadFormInput = v.InferInput<typeof uploadFormSchema>;
export type UploadFormOutput = v.InferOutput<typeof uploadFormSchema>;

/** Turns `Reserve_study_2027.pdf` into `Reserve study 2027`. */
export function suggestTitle(fileName: string): string {
  return fileName.replace(/\.[a-z]+$/i, '').replaceAll('_', ' ');
}
