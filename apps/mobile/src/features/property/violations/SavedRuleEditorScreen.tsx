import { endpoints } from '@hoa/contract';
import type { ReactNode } from 'react';
import { useEndpointCall, useEndpointMutation } from '../../../api/hooks';
import { DeleteButton } from '../../../components/actions/DeleteButton';
import { useFeedback } from '../../../components/actions/use-feedback';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useEditorForm } from '../../../components/forms/use-editor-form';
import { useUpsert } from '../../../components/forms/use-upsert';
import type { ScreenProps } from '../../../navigation/stack';
import { TextField } from '../../../ui';
import { RULE_INPUTS } from './rule-inputs';

export function SavedRuleEditorScreen({ navigation, route }: ScreenProps<'SavedRuleEditor'>): ReactNode {
  const rule = route.params?.rule;
  const { showSuccess } = useFeedback();
  const createRule = useEndpointMutation(endpoints.createSavedRule);
  const updateRule = useEndpointMutation(endpoints.updateSavedRule);
  const deleteRule = useEndpointMutation(endpoints.deleteSavedRule);
  const { id, upsertRecord } = useUpsert(rule?.id);
  const getRule = useEndpointCall(endpoints.getSavedRule);
  const form = useEditorForm({
    schema: endpoints.updateSavedRule.request,
    record: rule,
    fetchRecord: () => getRule({ ruleId: id }),
    getFormValues: (record) => record ?? { category: '', bylawRef: '', ruleText: '', correctiveAction: '' },
    fields: RULE_INPUTS,
    async onSubmit(values, baseRevision) {
      await upsertRecord({
        create: () => createRule({ ...values, id }),
        update: () => updateRule({ ...values, ruleId: id, baseRevision }),
      });
      showSuccess('Rule saved.');
      navigation.goBack();
    },
  });
  const { control } = form;

  return (
    <FormScreen form={form} submitLabel="Save rule">
      <TextField control={control} {...RULE_INPUTS.category} onNext={() => form.setFocus('bylawRef')} />
      <TextField control={control} {...RULE_INPUTS.bylawRef} onNext={() => form.setFocus('ruleText')} />
      <TextField control={control} {...RULE_INPUTS.ruleText} />
      <TextField control={control} {...RULE_INPUTS.correctiveAction} />
      {rule && (
        <DeleteButton
          label="Delete rule"
          title={`Delete “${rule.category}”?`}
          message="Violations that were logged from it keep their wording."
          successMessage="Rule deleted."
          deleteRecord={() => deleteRule({ ruleId: id })}
        />
      )}
    </FormScreen>
  );
}
