import { endpoints, type SavedRule } from '@hoa/contract';
import type { ReactNode } from 'react';
import { useEndpointMutation } from '../../api/hooks';
import { FormScreen } from '../../components/forms/FormScreen';
import { useCreateId } from '../../components/forms/use-create-id';
import { useSubmitForm } from '../../components/forms/use-submit-form';
import { useAction } from '../../components/use-action';
import { useFeedback } from '../../components/use-feedback';
import type { ScreenProps } from '../../navigation/stack';
import { useServices } from '../../services';
import { Button, TextField } from '../../ui';
import { RULE_INPUTS } from './rule-inputs';

function DeleteRuleButton({ rule, onDeleted }: { rule: SavedRule; onDeleted: () => void }): ReactNode {
  const { dialogs } = useServices();
  const deleteRule = useEndpointMutation(endpoints.deleteSavedRule);
  const deletion = useAction(async () => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: `Delete “${rule.category}”?`,
      message: 'Violations that were logged from it keep their wording.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteRule({ ruleId: rule.id });
      onDeleted();
    }
  });
  return (
    <Button label="Delete rule" variant="danger" isLoading={deletion.isRunning} onPress={deletion.run} />
  );
}

export function SavedRuleEditorScreen({ navigation, route }: ScreenProps<'SavedRuleEditor'>): ReactNode {
  const rule = route.params?.rule;
  const { showSuccess } = useFeedback();
  const createRule = useEndpointMutation(endpoints.createSavedRule);
  const updateRule = useEndpointMutation(endpoints.updateSavedRule);
  const id = useCreateId();

  function closeForm(message: string): void {
    showSuccess(message);
    navigation.goBack();
  }

  const form = useSubmitForm({
    schema: endpoints.updateSavedRule.request,
    defaultValues: rule ?? { category: '', bylawRef: '', ruleText: '', correctiveAction: '' },
    async onSubmit(values) {
      await (rule ? updateRule({ ...values, ruleId: rule.id }) : createRule({ ...values, id }));
      closeForm('Rule saved.');
    },
  });
  const { control } = form;
  return (
    <FormScreen form={form} submitLabel="Save rule">
      <TextField control={control} {...RULE_INPUTS.category} onNext={() => form.setFocus('bylawRef')} />
      <TextField control={control} {...RULE_INPUTS.bylawRef} onNext={() => form.setFocus('ruleText')} />
      <TextField control={control} {...RULE_INPUTS.ruleText} />
      <TextField control={control} {...RULE_INPUTS.correctiveAction} />
      {rule && <DeleteRuleButton rule={rule} onDeleted={() => closeForm('Rule deleted.')} />}
    </FormScreen>
  );
}
