import {
  endpoints,
  formatCount,
  formatLetterName,
  formatUnitName,
  joinDetails,
  mailingFields,
  type LetterToMail,
} from '@hoa/contract';
import { partition } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import * as v from 'valibot';
import { useEndpointMutation } from '../../../api/hooks';
import { useFeedback } from '../../../components/actions/use-feedback';
import { DateField } from '../../../components/forms/DateField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useSubmitForm } from '../../../components/forms/use-submit-form';
import type { ScreenProps } from '../../../navigation/stack';
import { useServices } from '../../../services';
import { useMembership } from '../../../session/contexts';
import { TitleBlock } from '../../../ui';
import { MailingMethodField, TrackingNumberField } from './MailingFields';

export type MailedLetter = Pick<
  LetterToMail,
  'id' | 'kind' | 'number' | 'subject' | 'unitLabel' | 'issuedOn' | 'isCertified'
>;

const { mailedOn, ...recordFields } = mailingFields;

const formSchema = v.object({
  mailedOn,
  records: v.array(v.object({ id: v.string(), letterIds: v.array(v.string()), ...recordFields })),
});
type FormValues = v.InferInput<typeof formSchema>;

/** Each certified letter has its own receipt, and so its own record. One last record has all the others. */
function buildRecords(letters: MailedLetter[], generateId: () => string): FormValues['records'] {
  const [certifiedLetters, regularLetters] = partition(letters, ({ isCertified }) => isCertified);
  const records = [
    ...certifiedLetters.map(({ id }) => ({ letterIds: [id], method: 'certified' as const })),
    { letterIds: regularLetters.map(({ id }) => id), method: 'first_class' as const },
  ];
  return records
    .filter(({ letterIds }) => letterIds.length > 0)
    .map((record) => ({ ...record, id: generateId(), trackingNumber: '' }));
}

function MailingTitle({ letters }: { letters: MailedLetter[] }): ReactNode {
  const [letter] = letters;
  if (letter !== undefined && letters.length === 1) {
    return (
      <TitleBlock
        title={letter.subject}
        subtitle={joinDetails([formatLetterName(letter), formatUnitName(letter.unitLabel)])}
      />
    );
  }
  return (
    <TitleBlock
      title={formatCount(letters.length, 'letter')}
      subtitle="You can correct this later, under Mailed."
    />
  );
}

export function RecordMailingScreen({ navigation, route }: ScreenProps<'RecordMailing'>): ReactNode {
  const { letters } = route.params;
  const { generateId } = useServices();
  const { today } = useMembership();
  const { showSuccess } = useFeedback();
  const createMailing = useEndpointMutation(endpoints.createMailing);
  const [records] = useState(() => buildRecords(letters, generateId));
  const [savedIds] = useState(() => new Set<string>());
  const form = useSubmitForm({
    schema: formSchema,
    values: { mailedOn: today, records },
    async onSubmit(values) {
      for (const record of values.records.filter(({ id }) => !savedIds.has(id))) {
        await createMailing({ ...record, mailedOn: values.mailedOn });
        savedIds.add(record.id);
      }
      showSuccess('Mailing recorded.');
      navigation.goBack();
    },
  });
  const { control } = form;
  const certifiedLetters = letters.filter(({ isCertified }) => isCertified);
  const isSingleLetter = letters.length === 1;
  const regularCount = letters.length - certifiedLetters.length;
  const isMixed = regularCount > 0 && certifiedLetters.length > 0;

  return (
    <FormScreen form={form} submitLabel="Save mailing">
      <MailingTitle letters={letters} />
      {(isSingleLetter || regularCount > 0) && (
        <MailingMethodField
          control={control}
          name={`records.${records.length - 1}.method`}
          label={isMixed ? 'How was the regular mail sent?' : 'How was it sent?'}
          hint={
            regularCount === 0
              ? 'This letter stays in To mail until it goes certified or by hand.'
              : undefined
          }
        />
      )}
      <DateField
        control={control}
        name="mailedOn"
        label="Date sent"
        minimumDate={letters
          .map(({ issuedOn }) => issuedOn)
          .sort()
          .pop()}
        maximumDate={today}
      />
      {(isSingleLetter ? letters : certifiedLetters).map((letter, index) => (
        <TrackingNumberField
          key={letter.id}
          control={control}
          name={`records.${index}.trackingNumber`}
          label={
            isSingleLetter ? 'Tracking number' : `Tracking number for ${formatUnitName(letter.unitLabel)}`
          }
          hint={isSingleLetter ? undefined : `${formatLetterName(letter)}, by certified mail`}
        />
      ))}
    </FormScreen>
  );
}
