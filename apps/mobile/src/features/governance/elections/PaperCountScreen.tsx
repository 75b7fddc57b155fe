import {
  endpoints,
  formatCount,
  MIN_ANONYMOUS_BALLOT_COUNT,
  type Election,
  type Question,
} from '@hoa/contract';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import * as v from 'valibot';
import { useEndpointMutation } from '../../../api/hooks';
import { useFeedback } from '../../../components/actions/use-feedback';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useSubmitForm } from '../../../components/forms/use-submit-form';
import { useCreateId } from '../../../components/forms/use-upsert';
import type { ScreenProps } from '../../../navigation/stack';
import { Banner, NumberField, Section, TextField, TitleBlock, VStack } from '../../../ui';

type PaperCountRequest = typeof endpoints.createPaperCount.request;
type PaperCountControl = Control<v.InferInput<PaperCountRequest>, unknown, v.InferOutput<PaperCountRequest>>;

function QuestionTotals({
  control,
  question,
  index,
}: {
  control: PaperCountControl;
  question: Question;
  index: number;
}): ReactNode {
  const needsBlankCount = question.maxChoiceCount > 1 && question.passRule === 'votes_cast';
  return (
    <Section title={question.text}>
      <VStack gap="lg">
        {question.choices.map(({ id, text }, choiceIndex) => (
          <NumberField
            key={id}
            control={control}
            name={`totals.${index}.choices.${choiceIndex}.voteCount`}
            label={text}
            placeholder="Votes on paper"
          />
        ))}
        {needsBlankCount && (
          <NumberField
            control={control}
            name={`totals.${index}.blankCount`}
            label="Left blank or marked too many"
          />
        )}
      </VStack>
    </Section>
  );
}

/** It renders nothing unless the paper totals, with the result, could give a home's vote away. */
function SecrecyWarning({ election: { votedCount, paperVoteCount } }: { election: Election }): ReactNode {
  const groupSize = Math.min(paperVoteCount, votedCount - paperVoteCount);
  if (groupSize === 0 || groupSize >= MIN_ANONYMOUS_BALLOT_COUNT) {
    return null;
  }
  const channelPhrase = groupSize === paperVoteCount ? 'on paper' : 'online';
  return (
    <Banner
      tone="warning"
      icon={Lock}
      title="Keep these totals to yourselves."
      message={`With only ${formatCount(groupSize, 'ballot')} cast ${channelPhrase}, they could show how a home voted.`}
    />
  );
}

export function PaperCountScreen({ navigation, route }: ScreenProps<'PaperCount'>): ReactNode {
  const { election } = route.params;
  const { id: electionId, title, questions, paperVoteCount, pendingPaperCount } = election;
  const hasOtherCount =
    pendingPaperCount !== null && (pendingPaperCount.hasMismatch || !pendingPaperCount.isOwn);
  const id = useCreateId();
  const { showSuccess } = useFeedback();
  const createPaperCount = useEndpointMutation(endpoints.createPaperCount);
  const markedText = `${formatCount(paperVoteCount, 'home is', 'homes are')} marked as having voted on paper.`;
  const form = useSubmitForm({
    schema: endpoints.createPaperCount.request,
    defaultValues: {
      ballotCount: paperVoteCount,
      witnessName: '',
      totals: questions.map((question) => ({
        questionId: question.id,
        blankCount: 0,
        choices: question.choices.map((choice) => ({ choiceId: choice.id })),
      })),
    },
    getConfirmation: ({ ballotCount, witnessName }) =>
      witnessName === null
        ? undefined
        : {
            title: `Did ${witnessName} check these totals?`,
            message: `You counted ${formatCount(ballotCount, 'ballot')}. ${markedText} Every owner gets the result now.`,
            confirmLabel: 'Publish the result',
          },
    async onSubmit(values) {
      const { isConfirmed } = await createPaperCount({ ...values, id, electionId });
      showSuccess(isConfirmed ? 'The result is in.' : 'Your count is saved.');
      navigation.goBack();
    },
  });
  const { control } = form;
  return (
    <FormScreen form={form} submitLabel="Save the count">
      <TitleBlock
        title={title}
        subtitle="Count only the paper ballots. A question with too many marks counts for nobody."
      />
      <SecrecyWarning election={election} />
      <NumberField control={control} name="ballotCount" label="Paper ballots in all" hint={markedText} />
      {questions.map((question, index) => (
        <QuestionTotals key={question.id} control={control} question={question} index={index} />
      ))}
      <TextField
        control={control}
        name="witnessName"
        label="Who witnessed the count?"
        hint={
          hasOtherCount
            ? 'Not needed if your totals match the other count.'
            : 'Without a witness, another board member must count too.'
        }
        autoCapitalize="words"
        isOptional
      />
    </FormScreen>
  );
}
