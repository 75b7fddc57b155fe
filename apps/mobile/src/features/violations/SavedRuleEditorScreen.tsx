import { endpoints, type SavedRule } from '@hoa/contract';
import type { ReactNode } from 'react';
import { useEndpointMutation } from '../../api/hooks';
import { FormScreen } from '../../components/forms/FormScreen';
import { useSubmitForm } from '../../components/forms/use-submit-form';
import { useDeletion } from '../../components/use-deletion';
import { useFeedback } from '../../components/use-feedback';
import type { ScreenProps } from '../../navigation/stack';
import { Button, TextField } from '../../ui';
import { RULE_INPUTS } from './rule-inputs';
import { useUpsert } from './use-upsert';

function DeleteRuleButton({ rule, onConfirm }: { rule: SavedRule; onConfirm: () => void }): ReactNode {
  const deleteRule = useEndpointMutation(endpoints.deleteSavedRule);
  const deleteAction = useDeletion({
    title: `Delete “${rule.category}”?`,
    message: 'Violations that were logged from it keep their wording.',
    successMessage: 'Rule deleted.',
    deleteRecord() {
      onConfirm();
      return deleteRule({ ruleId: rule.id });
    },
  });
  return (
    <Button
      label="Delete rule"
      variant="danger"
      isLoading={deleteAction.isRunning}
      onPress={deleteAction.run}
    />
  );
}

export function SavedRuleEditorScreen({ navigation, route }: ScreenProps<'SavedRuleEditor'>): ReactNode {
  const rule = route.params?.rule;
  const { showSuccess } = useFeedback();
  const createRule = useEndpointMutation(endpoints.createSavedRule);
  const updateRule = useEndpointMutation(endpoints.updateSavedRule);
  const upsertRule = useUpsert(rule?.id);
  const form = useSubmitForm({
    schema: endpoints.updateSavedRule.request,
    defaultValues: rule ?? { category: '', bylawRef: '', ruleText: '', correctiveAction: '' },
    async onSubmit(values) {
      await upsertRule({
        create: (id) => createRule({ ...values, id }),
        update: (ruleId) => updateRule({ ...values, ruleId }),
      });
      showSuccess('Rule saved.');
      navigation.goBack();
    },
  });
  const { control } = form;
  // A form with edits would ask whether to keep editing the deleted rule.
  const discardEdits = (): void => form.reset(undefined, { keepDirtyValues: false });
  return (
    <FormScreen form={form} submitLabel="Save rule">
      <TextField control={control} {...RULE_INPUTS.category} onNext={() => form.setFocus('bylawRef')} />
      <TextField control={control} {...RULE_INPUTS.bylawRef} onNext={() => form.setFocus('ruleText')} />
      <TextField control={control} {...RULE_INPUTS.ruleText} />
      <TextField control={control} {...RULE_INPUTS.correctiveAction} />
      {rule && <DeleteRuleButton rule={rule} onConfirm={discardEdits} />}
    </FormScreen>
  );
}
