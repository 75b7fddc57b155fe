import { ASSOCIATION_TYPE_LABELS, endpoints, STATE_NAMES, type Community } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import { pick } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useEndpointCall, useEndpointMutation, useEndpointQuery } from '../../../api/hooks';
import { useFeedback } from '../../../components/actions/use-feedback';
import { FormScreen } from '../../../components/forms/FormScreen';
import { AssociationTypeField, StateField } from '../../../components/forms/JurisdictionFields';
import { formatTimeZone } from '../../../components/forms/time-zones';
import { TimeZoneField } from '../../../components/forms/TimeZoneField';
import { useEditorForm } from '../../../components/forms/use-editor-form';
import { QueryGate } from '../../../components/screens/QueryScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { EmailField, NumberField, TextField } from '../../../ui';

const FIELD_NAMES = [
  'name',
  'mailingAddress',
  'unitLocality',
  'contactEmail',
  'timeZone',
  'checkInstructions',
  'stateCode',
  'associationType',
  'hearingRequestDays',
  'applicationReviewDays',
] as const;

interface CommunityFormProps {
  community: Community;
  focusedField: string | undefined;
}

function CommunityForm({ community, focusedField }: CommunityFormProps): ReactNode {
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const updateCommunity = useEndpointMutation(endpoints.updateCommunity);
  const getCommunity = useEndpointCall(endpoints.getCommunity);
  const form = useEditorForm({
    schema: endpoints.updateCommunity.request,
    record: community,
    fetchRecord: () => getCommunity({}),
    getFormValues: (record) => pick(record, FIELD_NAMES),
    fields: {
      name: { label: 'Community name' },
      mailingAddress: { label: 'Mailing address' },
      unitLocality: { label: "The homes' city, state and ZIP" },
      contactEmail: { label: 'Contact e-mail' },
      timeZone: { label: 'Time zone', formatValue: formatTimeZone },
      applicationReviewDays: { label: 'Days to decide an application' },
      checkInstructions: { label: 'How to pay by check' },
      stateCode: { label: 'State', formatValue: (stateCode) => STATE_NAMES[stateCode] },
      associationType: { label: 'Type of association', formatValue: (type) => ASSOCIATION_TYPE_LABELS[type] },
      hearingRequestDays: { label: 'Days to ask for a hearing' },
    },
    async onSubmit(values, baseRevision) {
      await updateCommunity({ ...values, baseRevision });
      showSuccess('Changes saved.');
      navigation.goBack();
    },
  });
  return (
    <FormScreen form={form} submitLabel="Save changes">
      <TextField control={form.control} name="name" label="Community name" autoCapitalize="words" />
      <TextField
        control={form.control}
        name="mailingAddress"
        label="Mailing address"
        hint="Where owners send checks and letters."
        autoCapitalize="words"
        multiline
        minLineCount={3}
        isOptional
      />
      <TextField
        control={form.control}
        name="unitLocality"
        label="The homes' city, state and ZIP"
        hint="Goes on paper mail to a home that has only a street address."
        autoCapitalize="words"
        isOptional
      />
      <StateField control={form.control} name="stateCode" label="State" />
      <AssociationTypeField control={form.control} name="associationType" label="Type of association" />
      <EmailField
        control={form.control}
        name="contactEmail"
        label="Contact e-mail"
        hint="Replies to e-mails go here. Without it, they go to a board member."
        autoComplete="off"
        isOptional
      />
      <TimeZoneField
        control={form.control}
        name="timeZone"
        label="Time zone"
        hint="Due dates and the daily report follow it."
      />
      <TextField
        control={form.control}
        name="checkInstructions"
        autoFocus={focusedField === 'checkInstructions'}
        label="How to pay by check"
        hint="Say who to make it out to and where to send it."
        multiline
        isOptional
      />
      <NumberField
        control={form.control}
        name="hearingRequestDays"
        autoFocus={focusedField === 'hearingRequestDays'}
        label="Days to ask for a hearing"
        hint="New violation notices quote it. Check your bylaws and state law before you shorten it."
      />
      <NumberField
        control={form.control}
        name="applicationReviewDays"
        autoFocus={focusedField === 'applicationReviewDays'}
        label="Days to decide an application"
        hint="Use the number in your declaration. It applies to new applications."
      />
    </FormScreen>
  );
}

export function CommunityEditorScreen({ route }: ScreenProps<'CommunityEditor'>): ReactNode {
  const query = useEndpointQuery(endpoints.getCommunity, {});
  return (
    <QueryGate query={query} subject="the settings">
      {(community) => <CommunityForm community={community} focusedField={route.params?.focusedField} />}
    </QueryGate>
  );
}
