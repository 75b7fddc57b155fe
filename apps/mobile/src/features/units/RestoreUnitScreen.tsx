import {
  endpoints,
  formatCents,
  formatDate,
  formatNames,
  formatUnitName,
  sumCents,
  type UnitRestorationPreview,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useEndpointMutation, useEndpointQuery } from '../../api/hooks';
import { FormScreen } from '../../components/forms/FormScreen';
import { useSubmitForm } from '../../components/forms/use-submit-form';
import { IconRows, type IconRow } from '../../components/IconRows';
import { QueryGate } from '../../components/screens/QueryScreen';
import { useFeedback } from '../../components/use-feedback';
import type { ScreenProps } from '../../navigation/stack';
import { ChoiceField, SkeletonDetail, TitleBlock, type ChoiceOption } from '../../ui';

function listConsequences({ duesCents, nextDueDate }: UnitRestorationPreview): IconRow[] {
  return [
    {
      icon: CalendarClock,
      title: 'Bills and mail start again',
      subtitle:
        duesCents > 0
          ? `Next ${formatCents(duesCents)} on ${formatDate(nextDueDate, 'medium')}`
          : 'It has no dues',
    },
    { icon: Smartphone, title: 'Its residents can join again', subtitle: 'Autopay has to be set up anew' },
  ];
}

function listBillingOptions({ missedDues }: UnitRestorationPreview): ChoiceOption<boolean>[] {
  const totalCents = sumCents(missedDues.map((dues) => dues.amountCents));
  return [
    { value: true, label: `Yes, bill ${formatCents(totalCents)} now` },
    { value: false, label: 'No, start with the next dues' },
  ];
}

function RestoreUnitForm({
  unitId,
  preview,
}: {
  unitId: string;
  preview: UnitRestorationPreview;
}): ReactNode {
  const { missedDues, previewHash } = preview;
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const restoreUnit = useEndpointMutation(endpoints.restoreUnit);
  const unitName = formatUnitName(preview.unitLabel);
  const form = useSubmitForm({
    schema: endpoints.restoreUnit.request,
    async onSubmit(values) {
      await restoreUnit({ ...values, unitId, previewHash });
      showSuccess(`${unitName} restored.`);
      navigation.goBack();
    },
  });
  const shouldBillMissedDues = useWatch({ control: form.control, name: 'shouldBillMissedDues' });
  const isUnanswered = missedDues.length > 0 && shouldBillMissedDues === undefined;
  return (
    <FormScreen
      form={form}
      submitLabel="Put it back on the list"
      disabledReason={isUnanswered ? 'Say whether the missed dues are owed.' : undefined}
    >
      <TitleBlock title={`Restore ${unitName}?`} />
      <IconRows rows={listConsequences(preview)} />
      {missedDues.length > 0 && (
        <ChoiceField
          control={form.control}
          name="shouldBillMissedDues"
          label="Does the owner owe the dues that it missed?"
          hint={`It wasn't billed ${formatNames(missedDues.map((dues) => dues.title))}.`}
          options={listBillingOptions(preview)}
          columnCount={1}
        />
      )}
    </FormScreen>
  );
}

export function RestoreUnitScreen({ route }: ScreenProps<'RestoreUnit'>): ReactNode {
  const { unitId } = route.params;
  const query = useEndpointQuery(endpoints.previewUnitRestoration, { unitId });
  return (
    <QueryGate query={query} subject="this unit" skeleton={<SkeletonDetail />}>
      {(preview) => <RestoreUnitForm unitId={unitId} preview={preview} />}
    </QueryGate>
  );
}
