import { endpoints, formatUnitName, type Unit } from '@hoa/contract';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useEndpointMutation } from '../../api/hooks';
import { DateField } from '../../components/forms/DateField';
import { FormScreen } from '../../components/forms/FormScreen';
import { useCreateId } from '../../components/forms/use-create-id';
import { useSubmitForm } from '../../components/forms/use-submit-form';
import { formatOwnerNames, listOwnerNames } from '../../components/unit-text';
import { useMembership } from '../../session/contexts';
import { EmailField, TextField, TitleBlock } from '../../ui';
import { SalePreview } from './SalePreview';
import type { RecordedSale } from './SaleResult';

interface SaleFormProps {
  unit: Unit;
  onRecorded: (sale: RecordedSale) => void;
}

export function SaleForm({ unit, onRecorded }: SaleFormProps): ReactNode {
  const { today } = useMembership();
  const transferUnit = useEndpointMutation(endpoints.transferUnit);
  const id = useCreateId();
  const sellerNames = listOwnerNames(unit);
  const form = useSubmitForm({
    schema: endpoints.transferUnit.request,
    defaultValues: { closingDate: today, buyer: { name: '', email: '' }, sellerMailingAddress: '' },
    getConfirmation: (values) => ({
      title: `Record the sale of ${formatUnitName(unit.label)}?`,
      message: `${values.buyer.name} becomes the owner. The seller's access to this home and their autopay end. This can't be undone.`,
      confirmLabel: 'Record sale',
      isDestructive: true,
    }),
    async onSubmit(values) {
      const transfer = await transferUnit({
        ...values,
        id,
        unitId: unit.id,
        sellerOwnershipId: unit.ownershipId,
      });
      onRecorded({ ...transfer, unitId: unit.id, unitLabel: unit.label, buyerName: values.buyer.name });
    },
  });
  const closingDate = useWatch({ control: form.control, name: 'closingDate' });

  return (
    <FormScreen
      form={form}
      submitLabel="Record sale"
      offlineReason="Connect to the internet to record a sale."
    >
      <TitleBlock
        title={formatUnitName(unit.label)}
        subtitle={sellerNames.length > 0 ? `Sold by ${formatOwnerNames(sellerNames)}` : undefined}
      />
      <TextField
        control={form.control}
        name="buyer.name"
        label="Buyer's name"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        onNext={() => form.setFocus('buyer.email')}
      />
      <EmailField
        control={form.control}
        name="buyer.email"
        label="Buyer's e-mail"
        hint="With it, they can join without waiting for approval."
        autoComplete="off"
        isOptional
      />
      <DateField control={form.control} name="closingDate" label="Closing date" maximumDate={today} />
      <SalePreview unitId={unit.id} closingDate={closingDate} />
      <TextField
        control={form.control}
        name="sellerMailingAddress"
        label="Seller's new address"
        hint="Goes on their final statement."
        autoCapitalize="words"
        autoComplete="off"
        isOptional
        multiline
        minLineCount={3}
      />
    </FormScreen>
  );
}
