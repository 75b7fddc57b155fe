import {
  addCalendarDays,
  endpoints,
  formatDate,
  PROPOSED_CURE_DAYS,
  type CalendarDate,
  type Violation,
} from '@hoa/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import * as v from 'valibot';
import { useEndpointCall, useEndpointMutation } from '../../../api/hooks';
import { useFeedback } from '../../../components/actions/use-feedback';
import { useBackgroundDraft } from '../../../components/forms/use-background-draft';
import { useEditorForm } from '../../../components/forms/use-editor-form';
import type { SubmitForm } from '../../../components/forms/use-submit-form';
import { useUpsert } from '../../../components/forms/use-upsert';
import { localPhotosSchema } from '../../../components/photos/photo';
import { formatUnitWithOwners } from '../../../components/units/unit-text';
import { useMembership } from '../../../session/contexts';
import { RULE_INPUTS } from './rule-inputs';
import { usePhotoChanges } from './use-photo-changes';
import { useRuleReplacement } from './use-saved-rules';

const violationFormSchema = v.object({
  ...endpoints.updateViolation.request.entries,
  newPhotos: localPhotosSchema,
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

/** Edits `violation`, or logs a new one. Saving leads to the violation's screen. */
export function useViolationForm(violation: Violation | undefined): ViolationForm {
  const navigation = useNavigation();
  const { today } = useMembership();
  const { showSuccess } = useFeedback();
  const createViolation = useEndpointMutation(endpoints.createViolation);
  const updateViolation = useEndpointMutation(endpoints.updateViolation);
  const { id, upsertRecord } = useUpsert(violation?.id);
  const { addPhotos, removePhoto } = usePhotoChanges();
  const { getConfirmation, getBaseRuleRevision } = useRuleReplacement();
  const getViolation = useEndpointCall(endpoints.getViolation);
  const getUnit = useEndpointCall(endpoints.getUnit);

  const form: ViolationForm = useEditorForm({
    schema: violationFormSchema,
    record: violation,
    fetchRecord: () => getViolation({ violationId: id }),
    getFormValues: (record) => buildFormValues(record, today),
    fields: {
      ...RULE_INPUTS,
      unitId: {
        label: 'Unit',
        formatValue: async (unitId) => formatUnitWithOwners(await getUnit({ unitId })),
      },
      description: { label: 'What did you see?' },
      observedOn: { label: 'Observed', formatValue: (date) => formatDate(date, 'long') },
      cureBy: { label: 'Fix by', formatValue: (date) => formatDate(date, 'long') },
    },
    getConfirmation,
    async onSubmit({ newPhotos, removedPhotoIds, ...values }, baseRevision) {
      const fields = { ...values, baseRuleRevision: getBaseRuleRevision(values.category) };
      const savedViolation = await upsertRecord({
        create: () => createViolation({ ...fields, id }),
        update: () => updateViolation({ ...fields, violationId: id, baseRevision }),
      });
      await Promise.all(removedPhotoIds.map((photoId) => removePhoto(savedViolation, photoId)));
      await addPhotos(savedViolation, newPhotos);
      if (violation === undefined) {
        showSuccess('Draft saved.');
        navigation.dispatch(StackActions.replace('Violation', { violationId: savedViolation.id }));
      } else {
        showSuccess('Changes saved.');
        navigation.goBack();
      }
    },
  });
  useBackgroundDraft(form, `violation.${violation?.id ?? 'new'}`);
  return form;
}
