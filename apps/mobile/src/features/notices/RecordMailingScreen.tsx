import { endpoints, MAILING_METHOD_LABELS, MAILING_METHODS, type Notice } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useEndpointMutation, useEndpointQuery } from '../../api/hooks';
import { DateField } from '../../components/forms/DateField';
import { FormScreen } from '../../components/forms/FormScreen';
import { useCreateId } from '../../components/forms/use-create-id';
import { useSubmitForm } from '../../components/forms/use-submit-form';
import { QueryGate } from '../../components/screens/QueryScreen';
import { useFeedback } from '../../components/use-feedback';
import type { ScreenProps } from '../../navigation/stack';
import { useMembership } from '../../session/contexts';
import { ChoiceField, TextField } from '../../ui';
import { NoticeTitle } from './NoticeTitle';

const METHOD_OPTIONS = MAILING_METHODS.map((value) => ({ value, label: MAILING_METHOD_LABELS[value] }));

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
        autoCapitalize="characters"
        autoCorrect={false}
        isOptional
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
