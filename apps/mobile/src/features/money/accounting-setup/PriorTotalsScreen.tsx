import {
  CATEGORY_TYPES,
  formatDate,
  getOpeningDate,
  getYearStart,
  isOpeningYearClosed,
  type AccountingSetup,
  type CategoryType,
} from '@hoa/contract';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { AccountingGate } from '../../../components/accounting/AccountingGate';
import { CATEGORY_TYPE_LABELS } from '../../../components/accounting/category-text';
import { CategoryField } from '../../../components/accounting/CategoryField';
import { AmountField } from '../../../components/forms/AmountField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useMembership } from '../../../session/contexts';
import { Button, Card, Footnote, Section, TextButton, TextField, TitleBlock, VStack } from '../../../ui';
import { usePriorTotalsForm, type PriorTotalsForm } from './use-prior-totals-form';

interface TotalsProps {
  form: PriorTotalsForm;
  setup: AccountingSetup;
}

function OperatingTotals({ form, setup, type }: TotalsProps & { type: CategoryType }): ReactNode {
  const glAccountIds = useWatch({
    control: form.control,
    name: 'operatingTotals',
    compute: (totals) => totals.map((total) => total.glAccountId),
  });

  function focusNextField(index: number): void {
    form.setFocus(
      index + 1 < glAccountIds.length ? `operatingTotals.${index + 1}.amountCents` : 'reserveTransferCents',
    );
  }

  return (
    <Section title={`Operating: ${CATEGORY_TYPE_LABELS[type].toLowerCase()}`}>
      <VStack gap="lg">
        {glAccountIds.map((glAccountId, index) => {
          const category = setup.glAccounts.find(({ id }) => id === glAccountId);
          return (
            category?.type === type && (
              <AmountField
                key={glAccountId}
                control={form.control}
                name={`operatingTotals.${index}.amountCents`}
                label={category.name}
                onNext={() => focusNextField(index)}
              />
            )
          );
        })}
      </VStack>
    </Section>
  );
}

function ReserveTotals({ form: { control }, setup }: TotalsProps): ReactNode {
  const { fields, append, remove } = useFieldArray({ control, name: 'reserveTotals' });
  return (
    <Section title="Reserves">
      <VStack gap="lg">
        <AmountField control={control} name="reserveTransferCents" label="Moved to reserves" />
        {fields.map((field, index) => (
          <Card key={field.id}>
            <CategoryField
              control={control}
              name={`reserveTotals.${index}.glAccountId`}
              label="Category"
              setup={setup}
              type="expense"
            />
            <AmountField control={control} name={`reserveTotals.${index}.amountCents`} label="Total" />
            <TextButton label="Remove this total" onPress={() => remove(index)} />
          </Card>
        ))}
        <Button
          label="Add interest or spending"
          icon={Plus}
          variant="secondary"
          onPress={() => append({ glAccountId: '', amountCents: null })}
        />
      </VStack>
    </Section>
  );
}

function VendorTotalFields({ form }: Pick<TotalsProps, 'form'>): ReactNode {
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'vendorTotals' });
  return (
    <Section title="Vendors">
      <VStack gap="lg">
        <Footnote>For their 1099s: what each was paid for work since January 1, except by card.</Footnote>
        {fields.map((field, index) => (
          <Card key={field.id}>
            <TextField
              control={control}
              name={`vendorTotals.${index}.payeeName`}
              label="Vendor"
              autoCapitalize="words"
              onNext={() => form.setFocus(`vendorTotals.${index}.amountCents`)}
            />
            <AmountField control={control} name={`vendorTotals.${index}.amountCents`} label="Paid" />
            <TextButton label="Remove this vendor" onPress={() => remove(index)} />
          </Card>
        ))}
        <Button
          label="Add a vendor"
          icon={Plus}
          variant="secondary"
          onPress={() => append({ payeeName: '', amountCents: null })}
        />
      </VStack>
    </Section>
  );
}

function PriorTotalsEditor({ setup }: { setup: AccountingSetup }): ReactNode {
  const form = usePriorTotalsForm(setup);
  const endDate = getOpeningDate(setup.startDate);
  const { fiscalYearStartMonth } = useMembership();
  const startDate = getYearStart(endDate, fiscalYearStartMonth);
  const title = `The year through ${formatDate(endDate, 'medium')}`;
  if (isOpeningYearClosed(setup, fiscalYearStartMonth)) {
    return (
      <FormScreen form={form} submitLabel="Save totals">
        <TitleBlock title={title} subtitle="That year is closed, so only the vendors' totals can change." />
        <VendorTotalFields form={form} />
      </FormScreen>
    );
  }
  return (
    <FormScreen form={form} submitLabel="Save totals">
      <TitleBlock
        title={title}
        subtitle={`Copy the totals since ${formatDate(startDate, 'short')} from your last report, and skip what doesn't apply. They change no balance.`}
      />
      {CATEGORY_TYPES.map((type) => (
        <OperatingTotals key={type} form={form} setup={setup} type={type} />
      ))}
      <ReserveTotals form={form} setup={setup} />
      <VendorTotalFields form={form} />
    </FormScreen>
  );
}

export function PriorTotalsScreen(): ReactNode {
  return <AccountingGate>{(setup) => <PriorTotalsEditor setup={setup} />}</AccountingGate>;
}
