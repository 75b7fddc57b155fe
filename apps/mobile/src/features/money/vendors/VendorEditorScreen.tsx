import { BUSINESS_TYPES, endpoints, type BusinessType, type Vendor } from '@hoa/contract';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { useEndpointCall, useEndpointMutation } from '../../../api/hooks';
import { useFeedback } from '../../../components/actions/use-feedback';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useEditorForm } from '../../../components/forms/use-editor-form';
import { useUpsert } from '../../../components/forms/use-upsert';
import type { ScreenProps } from '../../../navigation/stack';
import { EmailField, RadioListField, SwitchField, TextField } from '../../../ui';

const formSchema = v.object({ ...endpoints.createVendor.request.entries, isArchived: v.boolean() });

export const BUSINESS_TYPE_TEXTS: Record<BusinessType, { title: string; subtitle: string }> = {
  unknown: { title: 'Not sure yet', subtitle: 'Their W-9 will say' },
  unincorporated: { title: 'Person, partnership or LLC', subtitle: 'Can need a 1099' },
  corporation: { title: 'Corporation or government', subtitle: 'Or an LLC taxed as one. Needs no 1099' },
  law_firm: { title: 'Law firm', subtitle: 'Can need a 1099, even if incorporated' },
};

const BUSINESS_TYPE_OPTIONS = BUSINESS_TYPES.map((value) => ({ value, ...BUSINESS_TYPE_TEXTS[value] }));

function getFormValues(vendor: Vendor | undefined): v.InferInput<typeof formSchema> {
  return {
    name: vendor?.name ?? '',
    phone: vendor?.phone ?? '',
    email: vendor?.email ?? '',
    mailingAddress: vendor?.mailingAddress ?? '',
    businessType: vendor?.businessType ?? 'unknown',
    hasW9: vendor?.hasW9 ?? false,
    isBoardRelated: vendor?.isBoardRelated ?? false,
    isArchived: vendor?.isArchived ?? false,
  };
}

export function VendorEditorScreen({ navigation, route }: ScreenProps<'VendorEditor'>): ReactNode {
  const vendor = route.params?.vendor;
  const { showSuccess } = useFeedback();
  const createVendor = useEndpointMutation(endpoints.createVendor);
  const updateVendor = useEndpointMutation(endpoints.updateVendor);
  const getVendor = useEndpointCall(endpoints.getVendor);
  const { id, upsertRecord } = useUpsert(vendor?.id);
  const form = useEditorForm({
    schema: formSchema,
    record: vendor,
    fetchRecord: () => getVendor({ vendorId: id }),
    getFormValues,
    fields: {
      name: { label: 'Name' },
      phone: { label: 'Phone' },
      email: { label: 'E-mail' },
      mailingAddress: { label: 'Mailing address' },
      businessType: { label: 'Kind of business', formatValue: (type) => BUSINESS_TYPE_TEXTS[type].title },
      hasW9: { label: 'W-9 on file' },
      isBoardRelated: { label: 'Tied to the board' },
      isArchived: { label: 'Archived' },
    },
    async onSubmit(values, baseRevision) {
      await upsertRecord({
        create: () => createVendor({ ...values, id }),
        update: () => updateVendor({ ...values, vendorId: id, baseRevision }),
      });
      showSuccess('Vendor saved.');
      navigation.goBack();
    },
  });
  const { control } = form;

  return (
    <FormScreen form={form} submitLabel="Save vendor">
      <TextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        onNext={() => form.setFocus('phone')}
      />
      <TextField
        control={control}
        name="phone"
        label="Phone"
        inputMode="tel"
        isOptional
        onNext={() => form.setFocus('email')}
      />
      <EmailField
        control={control}
        name="email"
        label="E-mail"
        isOptional
        onNext={() => form.setFocus('mailingAddress')}
      />
      <TextField
        control={control}
        name="mailingAddress"
        label="Mailing address"
        multiline
        minLineCount={2}
        isOptional
      />
      <RadioListField
        control={control}
        name="businessType"
        label="Kind of business"
        options={BUSINESS_TYPE_OPTIONS}
      />
      <SwitchField
        control={control}
        name="hasW9"
        title="W-9 on file"
        subtitle="Keep it somewhere safe. The app never asks for a tax number."
      />
      <SwitchField
        control={control}
        name="isBoardRelated"
        title="Tied to the board"
        subtitle="One of you, your family or business"
      />
      {vendor && (
        <SwitchField
          control={control}
          name="isArchived"
          title="Archived"
          subtitle="Forms stop offering it. Its history stays."
        />
      )}
    </FormScreen>
  );
}
