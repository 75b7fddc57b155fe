import {
  DELIVERY_PREFERENCE_LABELS,
  DELIVERY_PREFERENCES,
  endpoints,
  formatUnitName,
  RESIDENT_TYPE_LABELS,
  type Resident,
  type ResidentType,
  type UnitDetail,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useEndpointCall, useEndpointMutation, useEndpointQuery } from '../../../api/hooks';
import { useFeedback } from '../../../components/actions/use-feedback';
import { FormScreen } from '../../../components/forms/FormScreen';
import { RESIDENT_TYPE_HINT, RESIDENT_TYPE_OPTIONS } from '../../../components/forms/RosterChoiceForm';
import { useEditorForm } from '../../../components/forms/use-editor-form';
import { useUpsert } from '../../../components/forms/use-upsert';
import { describePreferenceChange } from '../../../components/letters/letter-appearance';
import { QueryGate } from '../../../components/screens/QueryScreen';
import { useLastDefined } from '../../../components/screens/use-last-defined';
import type { ScreenProps } from '../../../navigation/stack';
import { useMembership } from '../../../session/contexts';
import { ChoiceField, EmailField, TextField, TitleBlock } from '../../../ui';
import { DeleteResidentButton } from './DeleteResidentButton';

const BLANK_RESIDENT = {
  name: '',
  email: '',
  phone: '',
  mailingAddress: '',
  residentType: 'owner',
  deliveryPreference: 'electronic',
} as const;

const DELIVERY_OPTIONS = DELIVERY_PREFERENCES.map((value) => ({
  value,
  label: DELIVERY_PREFERENCE_LABELS[value],
}));

const EMAIL_HINTS: Record<ResidentType, string> = {
  owner: 'Bills and notices go here. With it they can join the app without waiting for approval.',
  tenant: 'Announcements go here. With it they can join the app without waiting for approval.',
};

function getFormValues(resident: Resident | undefined): Pick<Resident, keyof typeof BLANK_RESIDENT> {
  const { name, email, phone, mailingAddress, residentType, deliveryPreference } = resident ?? BLANK_RESIDENT;
  return { name, email, phone, mailingAddress, residentType, deliveryPreference };
}

/** Says who asked for paper, and when. */
function useDeliveryHint(unitId: string, resident: Resident | undefined): string {
  const { timeZone } = useMembership();
  const query = useEndpointQuery(
    endpoints.getDeliveryPreferences,
    resident?.deliveryPreference === 'paper' ? { unitId } : null,
  );
  const owner = query.data?.owners.find(({ residentId }) => residentId === resident?.id);
  return (
    (owner && describePreferenceChange(owner, timeZone)) ??
    'Change it only when they ask. Your name and the date are kept.'
  );
}

/** Includes the people who lived in `unit` before a sale. */
function findResident(unit: UnitDetail, residentId: string | undefined): Resident | undefined {
  return [unit, ...unit.formerOwnerships]
    .flatMap(({ residents }) => residents)
    .find(({ id }) => id === residentId);
}

function ResidentForm({ unit, residentId }: { unit: UnitDetail; residentId: string | undefined }): ReactNode {
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const createResident = useEndpointMutation(endpoints.createResident);
  const updateResident = useEndpointMutation(endpoints.updateResident);
  const { id, upsertRecord } = useUpsert(residentId);
  // After a deletion the unit refreshes while this form is still closing.
  const resident = useLastDefined(findResident(unit, residentId));
  const isFormerOwner = unit.formerOwnerships.some(({ residents }) =>
    residents.some((candidate) => candidate.id === residentId),
  );
  const getUnit = useEndpointCall(endpoints.getUnit);
  const unitName = formatUnitName(unit.label);
  const form = useEditorForm({
    schema: endpoints.updateResident.request,
    record: resident,
    fetchRecord: async () => findResident(await getUnit({ unitId: unit.id }), id),
    getFormValues,
    fields: {
      name: { label: 'Name' },
      residentType: { label: 'Owner or tenant', formatValue: (value) => RESIDENT_TYPE_LABELS[value] },
      email: { label: 'E-mail' },
      phone: { label: 'Phone' },
      mailingAddress: { label: 'Mailing address' },
      deliveryPreference: {
        label: 'Bills and notices',
        formatValue: (value) => DELIVERY_PREFERENCE_LABELS[value],
      },
    },
    async onSubmit(values, baseRevision) {
      await upsertRecord({
        create: () => createResident({ ...values, id, unitId: unit.id }),
        update: () => updateResident({ ...values, residentId: id, baseRevision }),
      });
      showSuccess(`${values.name} ${residentId === undefined ? 'added' : 'saved'}.`);
      navigation.goBack();
    },
  });
  const { control, setFocus } = form;
  const residentType = useWatch({ control, name: 'residentType' }) ?? 'owner';
  const deliveryHint = useDeliveryHint(unit.id, resident);
  return (
    <FormScreen form={form} submitLabel={residentId === undefined ? 'Add resident' : 'Save changes'}>
      <TitleBlock title={unitName} subtitle={isFormerOwner ? 'Former owner' : undefined} />
      {!isFormerOwner && (
        <ChoiceField
          control={control}
          name="residentType"
          label="Owner or tenant?"
          hint={RESIDENT_TYPE_HINT}
          options={RESIDENT_TYPE_OPTIONS}
        />
      )}
      <TextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        onNext={() => setFocus('email')}
      />
      <EmailField
        control={control}
        name="email"
        label="E-mail"
        hint={isFormerOwner ? 'Receipts and reminders go here.' : EMAIL_HINTS[residentType]}
        autoComplete="off"
        isOptional
        onNext={() => setFocus('phone')}
      />
      <TextField
        control={control}
        name="phone"
        label="Phone"
        inputMode="tel"
        autoComplete="off"
        isOptional
        onNext={() => setFocus('mailingAddress')}
      />
      <TextField
        control={control}
        name="mailingAddress"
        label="Mailing address"
        hint={isFormerOwner ? 'Goes on their statements.' : 'Only if their mail goes somewhere else.'}
        autoComplete="off"
        autoCapitalize="words"
        isOptional
        multiline
        minLineCount={3}
      />
      {residentType === 'owner' && (
        <ChoiceField
          control={control}
          name="deliveryPreference"
          label="Bills and notices"
          hint={deliveryHint}
          options={DELIVERY_OPTIONS}
        />
      )}
      {resident && !isFormerOwner && <DeleteResidentButton resident={resident} unit={unit} />}
    </FormScreen>
  );
}

export function ResidentEditorScreen({ route }: ScreenProps<'ResidentEditor'>): ReactNode {
  const { unitId, residentId } = route.params;
  const query = useEndpointQuery(endpoints.getUnit, { unitId });
  return (
    <QueryGate query={query} subject="this unit">
      {(unit) => <ResidentForm unit={unit} residentId={residentId} />}
    </QueryGate>
  );
}
