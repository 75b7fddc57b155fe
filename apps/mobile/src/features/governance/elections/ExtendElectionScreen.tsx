import {
  addCalendarDays,
  calendarDateField,
  endpoints,
  formatDate,
  formatInstant,
  getCalendarDate,
  getZonedInstant,
} from '@hoa/contract';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { useEndpointMutation } from '../../../api/hooks';
import { useFeedback } from '../../../components/actions/use-feedback';
import { DateField, TimeField } from '../../../components/forms/DateField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useSubmitForm } from '../../../components/forms/use-submit-form';
import { useClosingText } from '../../../components/voting/ElectionRow';
import type { ScreenProps } from '../../../navigation/stack';
import { useMembership } from '../../../session/contexts';
import { Footnote, TitleBlock } from '../../../ui';

const DEFAULT_EXTENSION_DAYS = 7;

const formSchema = v.object({ date: calendarDateField, time: v.string() });

export function ExtendElectionScreen({ navigation, route }: ScreenProps<'ExtendElection'>): ReactNode {
  const { election } = route.params;
  const { timeZone } = useMembership();
  const { showSuccess } = useFeedback();
  const extendElection = useEndpointMutation(endpoints.extendElection);
  const closingText = useClosingText(election);
  const closingDate = getCalendarDate(election.closesAt, timeZone);
  const form = useSubmitForm({
    schema: formSchema,
    defaultValues: {
      date: addCalendarDays(closingDate, DEFAULT_EXTENSION_DAYS),
      time: formatInstant(election.closesAt, timeZone, 'timeOfDay'),
    },
    errorFields: { closesAt: 'time' },
    async onSubmit({ date, time }) {
      await extendElection({ electionId: election.id, closesAt: getZonedInstant(date, time, timeZone) });
      showSuccess(`Voting now closes ${formatDate(date, 'short')}.`);
      navigation.goBack();
    },
  });
  return (
    <FormScreen form={form} submitLabel="Extend voting">
      <TitleBlock title={election.title} subtitle={closingText} />
      <DateField control={form.control} name="date" label="New closing date" minimumDate={closingDate} />
      <TimeField control={form.control} name="time" label="New closing time" />
      <Footnote icon={Mail}>{"Every owner is told. This can't be undone."}</Footnote>
    </FormScreen>
  );
}
