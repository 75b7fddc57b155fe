import { endpoints, MAILING_METHOD_LABELS, MAILING_METHODS, type Notice } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Handshake from 'lucide-react-native/icons/handshake';
import Mail from 'lucide-react-native/icons/mail';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactNode } from 'react';
import { useEndpointMutation, useEndpointQuery } from '../../../api/hooks';
import { useFeedback } from '../../../components/actions/use-feedback';
import { DateField } from '../../../components/forms/DateField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useSubmitForm } from '../../../components/forms/use-submit-form';
import { useCreateId } from '../../../components/forms/use-upsert';
import { QueryGate } from '../../../components/screens/QueryScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { useMembership } from '../../../session/contexts';
import { ChoiceField, TextField } from '../../../ui';
import { NoticeTitle } from './NoticeTitle';

const METHOD_ICONS = { first_class: Mail, certified: MailCheck, hand_delivery: Handshake };
const METHOD_OPTIONS = MAILING_METHODS.map((value) => ({
  value,
  label: MAILING_METHOD_LABELS[value],
  icon: METHOD_ICONS[value],
}));

function RecordMailingForm({ notice }: { notice: Notice }): ReactNode {
  const navigation = useNavigation();
  const { today } = useMembership();
  const { showSuccess } = useFeedback();
  const recordMailing = useEndpointMutation(endpoints.recordNoticeMailing);
  const id = useCreateId();
  const form = useSubmitForm({
    schema: endpoints.recordNoticeMailing.request,
    values: { method: 'first_class', mailedOn: today, trackingNumber: '' },
    async onSubmit(values) {
      await recordMailing({ ...values, id, noticeId: notice.id });
      showSuccess('Mailing recorded.');
      navigation.goBack();
    },
  });
  const { control } = form;
  return (
    <FormScreen form={form} submitLabel="Save mailing">
      <NoticeTitle notice={notice} />
      <ChoiceField
        control={control}
        name="method"
        label="How was it sent?"
        options={METHOD_OPTIONS}
        columnCount={1}
      />
      <DateField
        control={control}
        name="mailedOn"
        label="Date sent"
        minimumDate={notice.issuedOn}
        maximumDate={today}
      />
      <TextField
        control={control}
        name="trackingNumber"
        label="Tracking number"
        placeholder="From the receipt"
        autoCapitalize="characters"
        autoCorrect={false}
        isOptional
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}

export function RecordMailingScreen({ route }: ScreenProps<'RecordMailing'>): ReactNode {
  const query = useEndpointQuery(endpoints.getNotice, route.params);
  return (
    <QueryGate query={query} subject="this notice">
      {(notice) => <RecordMailingForm notice={notice} />}
    </QueryGate>
  );
}
