import {
  BALLOT_TYPE_LABELS,
  endpoints,
  formatDate,
  formatThreshold,
  formatTimeOfDay,
  getZonedInstant,
  MAX_QUESTION_COUNT,
  VOTE_WEIGHTING_LABELS,
  type Election,
  type VotingRules,
} from '@hoa/contract';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useEndpointCall, useEndpointMutation, useEndpointQuery } from '../../../api/hooks';
import { useFeedback } from '../../../components/actions/use-feedback';
import { DateField, TimeField } from '../../../components/forms/DateField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useEditorForm } from '../../../components/forms/use-editor-form';
import type { RecordFields } from '../../../components/forms/use-record-merge';
import { useUpsert } from '../../../components/forms/use-upsert';
import { QueryGate } from '../../../components/screens/QueryScreen';
import { ThresholdField, VOTE_WEIGHTING_OPTIONS } from '../../../components/voting/ThresholdField';
import type { ScreenProps } from '../../../navigation/stack';
import { useMembership } from '../../../session/contexts';
import { Button, ChoiceField, RadioListField, Section, TextField, VStack } from '../../../ui';
import {
  buildEmptyQuestion,
  electionFormSchema,
  formatQuestionValues,
  getClosingValues,
  toQuestionValues,
  type ElectionFormControl,
  type ElectionFormValues,
} from './election-form';
import { QuestionFields } from './QuestionFields';

const RECORD_FIELDS: RecordFields<ElectionFormValues> = {
  title: { label: 'Title' },
  questions: { label: 'Questions', formatValue: formatQuestionValues },
  ballotType: { label: 'Ballots', formatValue: (ballotType) => BALLOT_TYPE_LABELS[ballotType] },
  closingDate: { label: 'Closing date', formatValue: (date) => formatDate(date, 'full') },
  closingTime: { label: 'Closing time', formatValue: formatTimeOfDay },
  quorumPercent: { label: 'Quorum', formatValue: formatThreshold },
  voteWeighting: { label: 'How votes count', formatValue: (weighting) => VOTE_WEIGHTING_LABELS[weighting] },
};

function RuleFields({
  control,
  rules,
  hasMeeting,
}: {
  control: ElectionFormControl;
  rules: VotingRules;
  hasMeeting: boolean;
}): ReactNode {
  const secretText = rules.isSecretPaperOnly
    ? 'On paper only, as your state requires'
    : 'The app never shows how a home voted';
  const ballotOptions = [
    { value: 'secret', title: 'Secret', subtitle: secretText },
    { value: 'signed', title: 'Signed', subtitle: 'The board sees each ballot after closing' },
  ];
  return (
    <Section title="Rules">
      <VStack gap="lg">
        <RadioListField control={control} name="ballotType" label="Ballots" options={ballotOptions} />
        <DateField control={control} name="closingDate" label="Closing date" />
        <TimeField
          control={control}
          name="closingTime"
          label="Closing time"
          hint={hasMeeting ? 'You can close sooner, once the meeting has begun.' : undefined}
        />
        {hasMeeting ? (
          <ThresholdField
            control={control}
            name="quorumPercent"
            label="Quorum, in percent"
            placeholder="The same as the meeting's"
            isOptional
          />
        ) : (
          <>
            <ThresholdField
              control={control}
              name="quorumPercent"
              label="Quorum, in percent"
              hint="From your bylaws. Enter 0 if none is needed."
            />
            <ChoiceField
              control={control}
              name="voteWeighting"
              label="How votes count"
              options={VOTE_WEIGHTING_OPTIONS}
            />
          </>
        )}
      </VStack>
    </Section>
  );
}

function ElectionForm({
  navigation,
  route,
  rules,
}: ScreenProps<'ElectionEditor'> & { rules: VotingRules }): ReactNode {
  const { election, meeting, template } = route.params;
  const membership = useMembership();
  const { showSuccess } = useFeedback();
  const createElection = useEndpointMutation(endpoints.createElection);
  const updateElection = useEndpointMutation(endpoints.updateElection);
  const getElection = useEndpointCall(endpoints.getElection);
  const { id, upsertRecord } = useUpsert(election?.id);

  function getFormValues(record: Election | undefined): ElectionFormValues {
    const source = record ?? template;
    const voteWeighting = (meeting ?? source)?.voteWeighting ?? 'equal';
    return {
      ...getClosingValues({ closesAt: record?.closesAt, meeting }, membership),
      title: source?.title ?? '',
      questions: source?.questions.map(toQuestionValues) ?? [buildEmptyQuestion()],
      ballotType: source?.ballotType ?? (voteWeighting === 'share' ? 'signed' : rules.defaultBallotType),
      quorumPercent: source?.quorumPercent ?? null,
      voteWeighting,
    };
  }

  const form = useEditorForm({
    schema: electionFormSchema,
    record: election,
    fetchRecord: () => getElection({ electionId: id }),
    getFormValues,
    fields: RECORD_FIELDS,
    errorFields: { closesAt: 'closingDate' },
    async onSubmit({ closingDate, closingTime, ...values }, baseRevision) {
      const fields = { ...values, closesAt: getZonedInstant(closingDate, closingTime, membership.timeZone) };
      await upsertRecord({
        create: () => createElection({ ...fields, id, meetingId: meeting?.id }),
        update: () => updateElection({ ...fields, electionId: id, baseRevision }),
      });
      showSuccess('Draft saved.');
      if (election) {
        navigation.goBack();
      } else {
        navigation.replace('Election', { electionId: id });
      }
    },
  });
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'questions' });

  return (
    <FormScreen form={form} submitLabel="Save draft">
      <TextField control={control} name="title" label="Title" placeholder="Such as board election" />
      {fields.map((field, index) => (
        <QuestionFields
          key={field.id}
          control={control}
          index={index}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      {fields.length < MAX_QUESTION_COUNT && (
        <Button
          label="Add a question"
          icon={Plus}
          variant="secondary"
          onPress={() => append(buildEmptyQuestion())}
        />
      )}
      <RuleFields control={control} rules={rules} hasMeeting={meeting !== undefined} />
    </FormScreen>
  );
}

export function ElectionEditorScreen(props: ScreenProps<'ElectionEditor'>): ReactNode {
  const query = useEndpointQuery(endpoints.getVotingRules, {});
  return (
    <QueryGate query={query} subject="the voting rules">
      {(rules) => <ElectionForm {...props} rules={rules} />}
    </QueryGate>
  );
}
