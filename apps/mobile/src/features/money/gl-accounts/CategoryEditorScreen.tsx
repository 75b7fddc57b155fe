import { CATEGORY_TYPES, endpoints, TAX_CLASSES_BY_TYPE } from '@hoa/contract';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { useEndpointCall, useEndpointMutation } from '../../../api/hooks';
import { CATEGORY_TYPE_LABELS, TAX_CLASS_TEXTS } from '../../../components/accounting/category-text';
import { useFeedback } from '../../../components/actions/use-feedback';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useEditorForm } from '../../../components/forms/use-editor-form';
import { useCreateId } from '../../../components/forms/use-upsert';
import type { ScreenProps } from '../../../navigation/stack';
import { ChoiceField, Footnote, RadioListField, SwitchField, TextField } from '../../../ui';

const formSchema = v.object({ ...endpoints.createGlAccount.request.entries, isArchived: v.boolean() });

const TYPE_OPTIONS = CATEGORY_TYPES.map((value) => ({ value, label: CATEGORY_TYPE_LABELS[value] }));

const NEW_CATEGORY = { name: '', type: 'expense', taxClass: 'property_expense', isArchived: false } as const;

export function CategoryEditorScreen({ navigation, route }: ScreenProps<'CategoryEditor'>): ReactNode {
  const category = route.params?.category;
  const { showSuccess } = useFeedback();
  const createCategory = useEndpointMutation(endpoints.createGlAccount);
  const updateCategory = useEndpointMutation(endpoints.updateGlAccount);
  const getSetup = useEndpointCall(endpoints.getAccountingSetup);
  const newId = useCreateId();
  const id = category?.id ?? newId;
  const form = useEditorForm({
    schema: formSchema,
    record: category,
    fetchRecord: async () => (await getSetup({})).glAccounts.find((glAccount) => glAccount.id === id),
    getFormValues: (record) => record ?? NEW_CATEGORY,
    fields: {
      name: { label: 'Name' },
      taxClass: { label: 'At tax time', formatValue: (taxClass) => TAX_CLASS_TEXTS[taxClass].title },
      isArchived: { label: 'Archived' },
    },
    async onSubmit({ name, type, taxClass, isArchived }, baseRevision) {
      await (category
        ? updateCategory({ glAccountId: id, name, taxClass, isArchived, baseRevision })
        : createCategory({ id, name, type, taxClass }));
      showSuccess('Category saved.');
      navigation.goBack();
    },
  });
  const { control } = form;
  const type = useWatch({ control, name: 'type' });

  return (
    <FormScreen form={form} submitLabel="Save category">
      <TextField control={control} name="name" label="Name" placeholder="Such as Gate" />
      {category === undefined && (
        <ChoiceField
          control={control}
          name="type"
          label="It's for"
          options={TYPE_OPTIONS}
          onSelect={() => form.setValue('taxClass', TAX_CLASSES_BY_TYPE[form.getValues('type')][0])}
        />
      )}
      <RadioListField
        control={control}
        name="taxClass"
        label="At tax time"
        hint="For the association's federal return, Form 1120-H. If unsure, ask your preparer."
        options={TAX_CLASSES_BY_TYPE[type].map((value) => ({ value, ...TAX_CLASS_TEXTS[value] }))}
      />
      {category?.role === null && (
        <SwitchField
          control={control}
          name="isArchived"
          title="Archived"
          subtitle="Forms stop offering it. Its history stays."
        />
      )}
      {category?.role && <Footnote>The app uses this category by itself, so it stays on the list.</Footnote>}
    </FormScreen>
  );
}
