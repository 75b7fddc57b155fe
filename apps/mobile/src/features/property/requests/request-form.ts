import { endpoints } from '@hoa/contract';
import * as v from 'valibot';
import type { SubmitForm } from '../../../components/forms/use-submit-form';
import { localPhotosSchema } from '../../../components/photos/photo';

export const NO_UNIT_CHOICE = 'no_unit';
export const OTHER_UNIT_CHOICE = 'other_unit';

export const requestFormSchema = v.object({
  ...endpoints.createRequest.request.entries,
  /** The id of one of the user's own units, `NO_UNIT_CHOICE` or `OTHER_UNIT_CHOICE`. */
  unitChoice: v.string(),
  photos: localPhotosSchema,
});

export type RequestForm = SubmitForm<
  v.InferInput<typeof requestFormSchema>,
  v.InferOutput<typeof requestFormSchema>
>;
