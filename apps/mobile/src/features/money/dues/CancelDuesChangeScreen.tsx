import { endpoints, formatCount, formatDate, type DuesChangeDetail } from '@hoa/contract';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useEndpointMutation } from '../../../api/hooks';
import { useFeedback } from '../../../components/actions/use-feedback';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useSubmitForm } from '../../../components/forms/use-submit-form';
import { IconRows, type IconRow } from '../../../components/rows/IconRows';
import type { ScreenProps } from '../../../navigation/stack';
import { useMembership } from '../../../session/contexts';
import { Banner, TextField, TitleBlock } from '../../../ui';

function listConsequences(
  { overriddenUnitCount }: DuesChangeDetail,
  acceptsOnlinePayments: boolean,
): IconRow[] {
  const billingNote = acceptsOnlinePayments
    ? 'Autopay follows by itself'
    : 'Later bills follow by themselves';
  const duesText =
    overriddenUnitCount > 0
      ? {
          title: 'An earlier change comes back',
          subtitle: `This one had replaced it for ${formatCount(overriddenUnitCount, 'unit')}`,
        }
      : { title: 'Dues stay as they were', subtitle: billingNote };
  return [
    { icon: CalendarClock, ...duesText },
    { icon: Mail, title: 'Owners get a letter', subtitle: 'With your reason and their dues' },
  ];
}

export function CancelDuesChangeScreen({ navigation, route }: ScreenProps<'CancelDuesChange'>): ReactNode {
  const { change } = route.params;
  const { showSuccess } = useFeedback();
  const { acceptsOnlinePayments } = useMembership();
  const cancelDuesChange = useEndpointMutation(endpoints.cancelDuesChange);
  const form = useSubmitForm({
    schema: endpoints.cancelDuesChange.request,
    defaultValues: { reason: '' },
    async onSubmit(values) {
      await cancelDuesChange({ ...values, duesChangeId: change.id });
      showSuccess('Change canceled.');
      navigation.goBack();
    },
  });
  return (
    <FormScreen form={form} submitLabel="Cancel the new dues" submitVariant="destructive">
      <TitleBlock
        title="Cancel this change?"
        subtitle={`It was to start on ${formatDate(change.effectiveDate, 'long')}.`}
      />
      {change.billedPeriodName !== null && (
        <Banner
          tone="warning"
          title={`The ${change.billedPeriodName} bills are already out.`}
          message="They keep the new amount. To undo that too, void those dues once they post and bill them again."
        />
      )}
      <IconRows rows={listConsequences(change, acceptsOnlinePayments)} />
      <TextField
        control={form.control}
        name="reason"
        label="Reason"
        hint="Owners see this in their letter."
      />
    </FormScreen>
  );
}
