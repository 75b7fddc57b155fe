import {
  endpoints,
  formatCents,
  formatDate,
  formatUnitName,
  HOLD_REASON_LABELS,
  HOLD_REASONS,
} from '@hoa/contract';
import BellOff from 'lucide-react-native/icons/bell-off';
import Receipt from 'lucide-react-native/icons/receipt';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useEndpointCall, useEndpointMutation } from '../../../api/hooks';
import { DeleteButton } from '../../../components/actions/DeleteButton';
import { useFeedback } from '../../../components/actions/use-feedback';
import { DateField } from '../../../components/forms/DateField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useEditorForm } from '../../../components/forms/use-editor-form';
import { IconRows } from '../../../components/rows/IconRows';
import { formatOwnerNames } from '../../../components/units/unit-text';
import type { ScreenProps } from '../../../navigation/stack';
import { useMembership } from '../../../session/contexts';
import { ChoiceField, TitleBlock } from '../../../ui';

const REASON_OPTIONS = HOLD_REASONS.map((value) => ({ value, label: HOLD_REASON_LABELS[value] }));

function HoldEffects({ isBankruptcy }: { isBankruptcy: boolean }): ReactNode {
  const { acceptsOnlinePayments } = useMembership();
  const effects = [
    {
      icon: BellOff,
      title: acceptsOnlinePayments ? 'No bills, reminders or autopay' : 'No bills or reminders',
      subtitle: 'Letters about the debt stop too',
    },
    { icon: ShieldCheck, title: 'No late fees', subtitle: 'Any added since that date come off' },
    { icon: Receipt, title: 'Dues still post', subtitle: 'And the owner can still pay' },
  ];
  const bankruptcyEffect = {
    icon: Scale,
    title: 'Earlier charges are set aside',
    subtitle: 'A payment goes to them only if the payer says so',
  };
  return <IconRows rows={isBankruptcy ? [...effects, bankruptcyEffect] : effects} />;
}

export function CollectionHoldEditorScreen({
  navigation,
  route,
}: ScreenProps<'CollectionHoldEditor'>): ReactNode {
  const { unitId, ownershipId, unitLabel, ownerNames, hold, today } = route.params.collection;
  const debtor = { unitId, ownershipId };
  const { showSuccess } = useFeedback();
  const setHold = useEndpointMutation(endpoints.setCollectionHold);
  const liftHold = useEndpointMutation(endpoints.liftCollectionHold);
  const getCollection = useEndpointCall(endpoints.getDebtCollection);
  const form = useEditorForm({
    schema: endpoints.setCollectionHold.request,
    record: hold ?? undefined,
    fetchRecord: async () => (await getCollection(debtor)).hold ?? undefined,
    getFormValues: (record) => ({ reason: record?.reason ?? 'attorney', startDate: record?.startDate ?? '' }),
    fields: {
      reason: { label: 'Reason', formatValue: (reason) => HOLD_REASON_LABELS[reason] },
      startDate: { label: 'Date', formatValue: (date) => formatDate(date, 'long') },
    },
    async onSubmit({ reason, startDate }, baseRevision) {
      const { lateFeeChangeCents } = await setHold({ ...debtor, reason, startDate, baseRevision });
      const feeText = `${formatCents(Math.abs(lateFeeChangeCents))} in late fees ${lateFeeChangeCents < 0 ? 'came off' : 'came back'}.`;
      showSuccess(lateFeeChangeCents === 0 ? 'Hold saved.' : `Hold saved. ${feeText}`);
      navigation.goBack();
    },
  });
  const { control } = form;
  const isBankruptcy = useWatch({ control, name: 'reason' }) === 'bankruptcy';
  return (
    <FormScreen form={form} submitLabel="Save hold">
      <TitleBlock title={formatUnitName(unitLabel)} subtitle={formatOwnerNames(ownerNames)} />
      <ChoiceField control={control} name="reason" label="Reason" options={REASON_OPTIONS} />
      <DateField
        control={control}
        name="startDate"
        label={isBankruptcy ? 'Filing date' : 'Start date'}
        hint={isBankruptcy ? "It's on the court's notice." : undefined}
        maximumDate={today}
      />
      <HoldEffects isBankruptcy={isBankruptcy} />
      {hold && (
        <DeleteButton
          label="Remove: it was a mistake"
          title={`Remove the hold on ${formatUnitName(unitLabel)}?`}
          message="Late fees that it took off come back, and payments go to the oldest charges again."
          confirmLabel="Remove"
          successMessage="Hold removed."
          deleteRecord={() => liftHold({ ...debtor, isMistake: true })}
        />
      )}
    </FormScreen>
  );
}
