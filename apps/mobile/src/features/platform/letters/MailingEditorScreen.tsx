import { endpoints, formatCount, formatDate, MAILING_METHOD_LABELS, type Mailing } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useEndpointCall, useEndpointMutation, useEndpointQuery } from '../../../api/hooks';
import { DeleteButton } from '../../../components/actions/DeleteButton';
import { useFeedback } from '../../../components/actions/use-feedback';
import { DateField } from '../../../components/forms/DateField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useEditorForm } from '../../../components/forms/use-editor-form';
import { QueryGate } from '../../../components/screens/QueryScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { useMembership } from '../../../session/contexts';
import { TitleBlock } from '../../../ui';
import { MailingMethodField, TrackingNumberField } from './MailingFields';
import { formatMailingTitle } from './MailingsScreen';

function MailingForm({ mailing, letterId }: { mailing: Mailing; letterId: string | undefined }): ReactNode {
  const { id: mailingId, letterCount } = mailing;
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const getMailing = useEndpointCall(endpoints.getMailing);
  const updateMailing = useEndpointMutation(endpoints.updateMailing);
  const deleteMailing = useEndpointMutation(endpoints.deleteMailing);
  const deleteMailingLetter = useEndpointMutation(endpoints.deleteMailingLetter);
  const form = useEditorForm({
    schema: endpoints.updateMailing.request,
    record: mailing,
    fetchRecord: () => getMailing({ mailingId }),
    getFormValues: ({ method, mailedOn, trackingNumber }) => ({ method, mailedOn, trackingNumber }),
    fields: {
      method: { label: 'How it was sent', formatValue: (method) => MAILING_METHOD_LABELS[method] },
      mailedOn: { label: 'Date sent', formatValue: (date) => formatDate(date, 'long') },
      trackingNumber: { label: 'Tracking number' },
    },
    async onSubmit(values, baseRevision) {
      await updateMailing({ ...values, mailingId, baseRevision });
      showSuccess('Mailing corrected.');
      navigation.goBack();
    },
  });
  const { control } = form;
  const { today } = useMembership();
  return (
    <FormScreen form={form} submitLabel="Save changes">
      <TitleBlock title={formatMailingTitle(mailing)} subtitle={`Recorded by ${mailing.authorName}`} />
      <MailingMethodField control={control} name="method" label="How was it sent?" />
      <DateField
        control={control}
        name="mailedOn"
        label="Date sent"
        hint="Deadlines that count from it move too."
        maximumDate={today}
      />
      <TrackingNumberField control={control} name="trackingNumber" label="Tracking number" />
      {letterId !== undefined && letterCount > 1 ? (
        <DeleteButton
          label="This letter wasn't in it"
          title="Take this letter out of the mailing?"
          message="If it needs paper, it goes back to To mail. The others stay as mailed."
          confirmLabel="Take out"
          successMessage="Letter taken out of the mailing."
          deleteRecord={() => deleteMailingLetter({ mailingId, letterId })}
        />
      ) : (
        <DeleteButton
          label="Delete this record"
          title={`Delete the mailing of ${formatCount(letterCount, 'letter')}?`}
          message="Whatever needs paper goes back to To mail."
          successMessage="Mailing deleted."
          deleteRecord={() => deleteMailing({ mailingId })}
        />
      )}
    </FormScreen>
  );
}

export function MailingEditorScreen({ route }: ScreenProps<'MailingEditor'>): ReactNode {
  const { mailingId, letterId } = route.params;
  const query = useEndpointQuery(endpoints.getMailing, { mailingId });
  return (
    <QueryGate query={query} subject="this mailing">
      {(mailing) => <MailingForm mailing={mailing} letterId={letterId} />}
    </QueryGate>
  );
}
