import {
  EMAIL_SOURCE_MESSAGE,
  endpoints,
  joinDetails,
  RESIDENT_TYPE_LABELS,
  residentTypeField,
  rosterChoiceSchema,
  type Resident,
  type ResidentType,
  type RosterChoice,
  type Unit,
} from '@hoa/contract';
import House from 'lucide-react-native/icons/house';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { useEndpointQuery } from '../../api/hooks';
import { ChoiceField, RadioListField, type ChoiceOption } from '../../ui';
import { FormScreen } from './FormScreen';
import { useSubmitForm } from './use-submit-form';

const NEW_RESIDENT = 'new';

export const RESIDENT_TYPE_OPTIONS: ChoiceOption<ResidentType>[] = [
  { value: 'owner', label: RESIDENT_TYPE_LABELS.owner, icon: House },
  { value: 'tenant', label: RESIDENT_TYPE_LABELS.tenant, icon: KeyRound },
];

export const RESIDENT_TYPE_HINT = "A tenant never sees the dues, the owners' letters or the minutes.";

const answersSchema = v.object({
  residentId: v.pipe(v.string(), v.nonEmpty('Choose one.')),
  residentType: v.pipe(v.nullable(residentTypeField), residentTypeField),
  emailSource: v.nullable(rosterChoiceSchema.entries.emailSource.wrapped),
});

interface RosterChoiceFormProps {
  /** The person who is being linked to the unit. */
  person: { name: string; email: string };
  /** Its residents are shown until the form has loaded the current ones. */
  unit: Pick<Unit, 'id' | 'residents'>;
  /** Asks which of the unit's residents the person is. */
  identityLabel: string;
  submitLabel: string;
  onSubmit: (choice: RosterChoice) => Promise<void>;
  /** Shown above the questions. */
  children: ReactNode;
}

/** Asks who a person is on a unit's roster. Nothing is preselected, so that a hurried tap cannot open a ledger. */
export function RosterChoiceForm({
  person,
  unit,
  identityLabel,
  submitLabel,
  onSubmit,
  children,
}: RosterChoiceFormProps): ReactNode {
  const { residents } = useEndpointQuery(endpoints.getUnit, { unitId: unit.id }).data ?? unit;
  const candidates = residents.filter(({ membershipId }) => membershipId === null);
  const findCandidate = (residentId: string): Resident | undefined =>
    candidates.find(({ id }) => id === residentId);

  function findOtherEmail(residentId: string): string | null {
    const email = findCandidate(residentId)?.email ?? null;
    return email === person.email ? null : email;
  }

  // The question stays when its last candidate is taken meanwhile, so that the answer can be changed.
  const hasCandidates = unit.residents.some(({ membershipId }) => membershipId === null);
  const form = useSubmitForm({
    schema: v.pipe(
      answersSchema,
      v.forward(
        v.check(
          ({ residentId }) => residentId === NEW_RESIDENT || findCandidate(residentId) !== undefined,
          'Choose one.',
        ),
        ['residentId'],
      ),
      v.forward(
        v.check(
          ({ residentId, emailSource }) => emailSource !== null || findOtherEmail(residentId) === null,
          EMAIL_SOURCE_MESSAGE,
        ),
        ['emailSource'],
      ),
    ),
    defaultValues: { residentId: hasCandidates ? '' : NEW_RESIDENT, residentType: null, emailSource: null },
    onSubmit({ residentId, residentType, emailSource }) {
      const resident = findCandidate(residentId);
      return onSubmit({
        residentId: resident?.id ?? null,
        baseRevision: resident?.revision,
        residentType,
        emailSource: emailSource ?? undefined,
      });
    },
  });
  const { control, setValue } = form;
  const otherEmail = findOtherEmail(useWatch({ control, name: 'residentId' }));

  function resetLaterAnswers(residentId: string): void {
    const residentType = findCandidate(residentId)?.residentType ?? null;
    setValue('residentType', residentType, { shouldValidate: residentType !== null });
    setValue('emailSource', null);
  }

  const candidateOptions = candidates.map(({ id, name, email, residentType }) => ({
    value: id,
    title: name,
    subtitle: joinDetails([RESIDENT_TYPE_LABELS[residentType], email ?? 'No e-mail on file']),
  }));
  return (
    <FormScreen form={form} submitLabel={submitLabel}>
      {children}
      {hasCandidates && (
        <RadioListField
          control={control}
          name="residentId"
          label={identityLabel}
          options={[
            ...candidateOptions,
            { value: NEW_RESIDENT, title: 'No, someone new', subtitle: `Add ${person.name} to this home` },
          ]}
          onSelect={resetLaterAnswers}
        />
      )}
      <ChoiceField
        control={control}
        name="residentType"
        label="Owner or tenant?"
        hint={RESIDENT_TYPE_HINT}
        options={RESIDENT_TYPE_OPTIONS}
      />
      {otherEmail !== null && (
        <RadioListField
          control={control}
          name="emailSource"
          label="Which address gets bills and letters?"
          options={[
            { value: 'user', title: person.email, subtitle: 'The one used for the app' },
            { value: 'roster', title: otherEmail, subtitle: 'The one on file' },
          ]}
        />
      )}
    </FormScreen>
  );
}
