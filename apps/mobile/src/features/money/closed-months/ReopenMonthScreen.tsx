import { endpoints, formatMonth } from '@hoa/contract';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useEndpointMutation } from '../../../api/hooks';
import { useFeedback } from '../../../components/actions/use-feedback';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useSubmitForm } from '../../../components/forms/use-submit-form';
import { IconRows } from '../../../components/rows/IconRows';
import type { ScreenProps } from '../../../navigation/stack';
import { TextField, TitleBlock } from '../../../ui';

const EFFECTS = [
  {
    icon: Users,
    title: 'The whole board is told',
    subtitle: 'They see your reason',
  },
  {
    icon: EyeOff,
    title: 'Owners stop seeing the report',
    subtitle: 'Closing again makes a new one',
  },
];

export function ReopenMonthScreen({ navigation, route }: ScreenProps<'ReopenMonth'>): ReactNode {
  const { closedMonthId, month } = route.params;
  const { showSuccess } = useFeedback();
  const reopenMonth = useEndpointMutation(endpoints.reopenMonth);
  const form = useSubmitForm({
    schema: endpoints.reopenMonth.request,
    defaultValues: { reason: '' },
    async onSubmit({ reason }) {
      await reopenMonth({ closedMonthId, reason });
      showSuccess(`${formatMonth(month)} is open again.`);
      navigation.goBack();
    },
  });
  return (
    <FormScreen form={form} submitLabel="Reopen the month" submitVariant="destructive">
      <TitleBlock
        title={formatMonth(month, 'monthYear')}
        subtitle="A small fix needs no reopening: it counts in the next month."
      />
      <TextField control={form.control} name="reason" label="What needs to change?" multiline />
      <IconRows rows={EFFECTS} tone="neutral" />
    </FormScreen>
  );
}
