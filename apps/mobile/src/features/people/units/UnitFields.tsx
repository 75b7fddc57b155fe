import type { EndpointRequest, endpoints } from '@hoa/contract';
import type { ReactNode } from 'react';
import { AmountField } from '../../../components/forms/AmountField';
import type { SubmitForm } from '../../../components/forms/use-submit-form';
import { TextField } from '../../../ui';

type UnitValues = EndpointRequest<typeof endpoints.createUnit>;

interface UnitFieldsProps {
  form: SubmitForm<UnitValues, UnitValues>;
  duesHint: string;
}

export function UnitFields({ form, duesHint }: UnitFieldsProps): ReactNode {
  return (
    <>
      <TextField
        control={form.control}
        name="label"
        label="Unit number or address"
        placeholder="Such as 4B or 12 Oak Lane"
        autoCapitalize="words"
        autoCorrect={false}
        onNext={() => form.setFocus('duesCents')}
      />
      <AmountField
        control={form.control}
        name="duesCents"
        label="Dues"
        hint={duesHint}
        onNext={() => form.setFocus('streetAddress')}
      />
      <TextField
        control={form.control}
        name="streetAddress"
        label="Street address"
        hint="Printed on statements and notices."
        autoCapitalize="words"
        isOptional
        multiline
        minLineCount={3}
      />
    </>
  );
}
