import {
  endpoints,
  formatUnitName,
  type CalendarDate,
  type SaleSelection,
  type UnitDetail,
} from '@hoa/contract';
import { useState, type ReactNode } from 'react';
import { DateField } from '../../../components/forms/DateField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useReviewedForm } from '../../../components/forms/use-reviewed-form';
import { useCreateId } from '../../../components/forms/use-upsert';
import { formatOwnerNames, listOwnerNames } from '../../../components/units/unit-text';
import { useMembership } from '../../../session/contexts';
import { EmailField, TextField, TitleBlock } from '../../../ui';
import type { RecordedSale } from './SaleResult';
import { SaleReview } from './SaleReview';

interface SaleFormProps {
  unit: UnitDetail;
  onRecorded: (sale: RecordedSale) => void;
}

export function SaleForm({ unit, onRecorded }: SaleFormProps): ReactNode {
  const { today } = useMembership();
  const id = useCreateId();
  const sellerNames = listOwnerNames(unit);
  // Another closing date offers other entries, so each date has its own selection.
  const [selections, setSelections] = useState<Record<CalendarDate, SaleSelection>>({});
  const { form, reviewedValues, resumeEditing } = useReviewedForm({
    schema: endpoints.transferUnit.request,
    defaultValues: { closingDate: today, buyer: { name: '', email: '' }, sellerMailingAddress: '' },
  });

  if (reviewedValues !== undefined) {
    const { closingDate } = reviewedValues;
    return (
      <SaleReview
        unit={unit}
        values={{ ...reviewedValues, id }}
        selection={selections[closingDate] ?? {}}
        onSelect={(selection) => setSelections({ ...selections, [closingDate]: selection })}
        onEdit={resumeEditing}
        onRecorded={onRecorded}
      />
    );
  }
  return (
    <FormScreen
      form={form}
      submitLabel="Review sale"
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
        hint="Their invitation and bills go here."
        autoComplete="off"
        isOptional
      />
      <DateField
        control={form.control}
        name="closingDate"
        label="Closing date"
        minimumDate={unit.formerOwnerships[0]?.closedOn}
        maximumDate={today}
      />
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
