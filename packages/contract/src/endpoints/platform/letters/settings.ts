import * as v from 'valibot';
import { defineEndpoints } from '../../../endpoint';
import { baseRevisionField, createTextField, idField } from '../../../fields';
import { LIMITS } from '../../../rules/limits';
import { LETTER_KINDS } from '../../../rules/platform/letter-kinds';
import { deliveryPreferenceField } from '../../people/units';

const MAX_PASSAGE_COUNT = 20;

const wordingScopeFields = {
  kind: v.picklist(LETTER_KINDS, 'Choose a kind of letter.'),
  /** Limits the wording to the next letter about this matter. Without it, the wording is that of the kind. */
  matterId: v.optional(idField),
};

const letterWordingSchema = v.object({
  passages: v.array(
    v.object({
      key: v.string(),
      heading: v.string(),
      text: v.string(),
      /** What `text` would be without this wording. */
      defaultText: v.string(),
    }),
  ),
  revision: v.number(),
});
export type LetterWording = v.InferOutput<typeof letterWordingSchema>;

const ownerPreferenceSchema = v.object({
  residentId: v.string(),
  name: v.string(),
  isMine: v.boolean(),
  deliveryPreference: deliveryPreferenceField,
  /** Null until someone sets the preference. */
  setAt: v.nullable(v.string()),
  setByName: v.string(),
});
export type OwnerPreference = v.InferOutput<typeof ownerPreferenceSchema>;

export const letterSettingsEndpoints = defineEndpoints({
  getLetterWording: {
    method: 'GET',
    url: '/communities/:communityId/letter-wording',
    access: 'board',
    request: v.object(wordingScopeFields),
    response: letterWordingSchema,
  },
  /** A passage that is left out returns to its default. */
  updateLetterWording: {
    method: 'PUT',
    url: '/communities/:communityId/letter-wording',
    access: 'board',
    request: v.object({
      ...wordingScopeFields,
      passages: v.pipe(
        v.array(v.object({ key: v.string(), text: createTextField(LIMITS.descriptionLength) })),
        v.maxLength(MAX_PASSAGE_COUNT, `Send at most ${MAX_PASSAGE_COUNT} passages.`),
      ),
      baseRevision: baseRevisionField,
    }),
    response: letterWordingSchema,
  },
  getDeliveryPreferences: {
    method: 'GET',
    url: '/communities/:communityId/units/:unitId/delivery-preferences',
    access: 'member',
    response: v.object({ owners: v.array(ownerPreferenceSchema), mailingAddress: v.nullable(v.string()) }),
  },
  /** Sets the caller's own. The board sets an owner's with `updateResident`. */
  setDeliveryPreference: {
    method: 'PUT',
    url: '/communities/:communityId/units/:unitId/delivery-preferences',
    access: 'member',
    request: v.object({ deliveryPreference: deliveryPreferenceField }),
  },
});
