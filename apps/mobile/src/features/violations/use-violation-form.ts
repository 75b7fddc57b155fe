import {
  addCalendarDays,
  endpoints,
  PROPOSED_CURE_DAYS,
  type CalendarDate,
  type Violation,
} from '@hoa/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import * as v from 'valibot';
import { useEndpointMutation } from '../../api/hooks';
import { useCreateId } from '../../components/forms/use-create-id';
import { useSubmitForm, type SubmitForm } from '../../components/forms/use-submit-form';
import type { LocalPhoto } from '../../components/photos/photo';
import { useFeedback } from '../../components/use-feedback';
import { useMembership } from '../../session/contexts';

const violationFormSchema = v.object({
  ...endpoints.updateViolation.request.entries,
  newPhotos: v.custom<LocalPhoto[]>(Array.isArray),
  removedPhotoIds: v.array(v.string()),
});

type ViolationFormValues = v.InferInput<typeof violationFormSchema>;
export type ViolationForm = SubmitForm<ViolationFormValues, v.InferOutput<typeof violationFormSchema>>;

function buildFormValues(violation: Violation | undefined, today: CalendarDate): ViolationFormValues {
  return {
    unitId: violation?.unitId ?? '',
    category: violation?.category ?? '',
    bylawRef: violation?.bylawRef ?? '',
    ruleText: violation?.ruleText ?? '',
    correctiveAction: violation?.correctiveAction ?? '',
    description: violation?.description ?? '',
    observedOn: violation?.observedOn ?? today,
    cureBy: violation?.cureBy ?? addCalendarDays(today, PROPOSED_CURE_DAYS),
    shouldSaveRule: false,
    newPhotos: [],
    removedPhotoIds: [],
  };
}

/** Edits `violation`, or logs a new one. Saving leads to the violation's screen, which uploads the new photos. */
export function useViolationForm(violation: Violation | undefined): ViolationForm {
  const navigation = useNavigation();
  const { today } = useMembership();
  const { showSuccess } = useFeedback();
  const createViolation = useEndpointMutation(endpoints.createViolation);
  const updateViolation = useEndpointMutation(endpoints.updateViolation);
  const deletePhoto = useEndpointMutation(endpoints.deleteViolationPhoto);
  const newId = useCreateId();
  const violationId = violation?.id ?? newId;
  const submitCount = useRef(0);

  return useSubmitForm({
    schema: violationFormSchema,
    values: buildFormValues(violation, today),
    async onSubmit({ newPhotos, removedPhotoIds, ...fields }) {
      submitCount.current += 1;
      if (violation === undefined) {
        await createViolation({ ...fields, id: violationId });
      }
      // After a lost response, a repeated create keeps the fields of the first attempt.
      if (violation !== undefined || submitCount.current > 1) {
        await updateViolation({ ...fields, violationId });
      }
      await Promise.all(removedPhotoIds.map((photoId) => deletePhoto({ violationId, photoId })));
      showSuccess(violation ? 'Changes saved.' : 'Draft saved.');
      navigation.dispatch(StackActions.popTo('Violation', { violationId, newPhotos }));
    },
  });
}
