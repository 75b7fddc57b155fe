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
import { useEndpointMutation, useEndpointQuery } from '../../../api/hooks';
import { useFeedback } from '../../../components/actions/use-feedback';
import { usePreviewCheck } from '../../../components/actions/use-preview-check';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useSubmitForm } from '../../../components/forms/use-submit-form';
import { IconRows, type IconRow } from '../../../components/rows/IconRows';
import { QueryGate } from '../../../components/screens/QueryScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { useMembership } from '../../../session/contexts';
import { ChoiceField, SkeletonDetail, TitleBlock, type ChoiceOption } from '../../../ui';

function listConsequences(
  { duesCents, nextDueDate, memberNames }: UnitRestorationPreview,
  acceptsOnlinePayments: boolean,
): IconRow[] {
  const nextBill = `Next ${formatCents(duesCents)} on ${formatDate(nextDueDate, 'medium')}`;
  const rows = [
    {
      icon: CalendarClock,
      title: 'Bills and mail start again',
      subtitle: duesCents > 0 ? nextBill : 'It has no dues for now',
    },
  ];
  if (memberNames.length > 0) {
    const audience = `For ${formatNames(memberNames)}`;
    const subtitle = acceptsOnlinePayments ? `${audience}. Any autopay stays off.` : audience;
    rows.push({ icon: Smartphone, title: 'App access comes back', subtitle });
  }
  return rows;
}

function listBillingOptions({ missedDues }: UnitRestorationPreview): ChoiceOption<boolean>[] {
  const totalCents = sumCents(missedDues.map((dues) => dues.amountCents));
  return [
    { value: true, label: `Yes, bill ${formatCents(totalCents)} now` },
    { value: false, label: 'No, start with the next dues' },
  ];
}

interface RestoreUnitFormProps {
  preview: UnitRestorationPreview;
  restoreUnit: (choices: { shouldBillMissedDues?: boolean }) => Promise<void>;
}

function RestoreUnitForm({ preview, restoreUnit }: RestoreUnitFormProps): ReactNode {
  const { missedDues } = preview;
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const { acceptsOnlinePayments } = useMembership();
  const unitName = formatUnitName(preview.unitLabel);
  const form = useSubmitForm({
    schema: endpoints.restoreUnit.request,
    async onSubmit(values) {
      await restoreUnit(values);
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
      <TitleBlock title={`Restore ${unitName}?`} subtitle="It returns with all of its records." />
      <IconRows rows={listConsequences(preview, acceptsOnlinePayments)} />
      {missedDues.length > 0 && (
        <ChoiceField
          control={form.control}
          name="shouldBillMissedDues"
          label="Does the owner owe the missed dues?"
          hint={`Not billed while archived: ${formatNames(missedDues.map((dues) => dues.title))}.`}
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
  const callWithPreviewHash = usePreviewCheck(query);
  const restoreUnit = useEndpointMutation(endpoints.restoreUnit);
  return (
    <QueryGate query={query} subject="this unit" skeleton={<SkeletonDetail />}>
      {(preview) => (
        <RestoreUnitForm
          preview={preview}
          restoreUnit={(choices) =>
            callWithPreviewHash((previewHash) => restoreUnit({ ...choices, unitId, previewHash }))
          }
        />
      )}
    </QueryGate>
  );
}
