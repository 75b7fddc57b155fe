import {
  formatCount,
  formatUnitName,
  joinDetails,
  listChosenTexts,
  type BallotAnswers,
  type Election,
  type Question,
} from '@hoa/contract';
import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { OnlineButton } from '../../../components/actions/OnlineButton';
import { ReviewStep } from '../../../components/forms/ReviewStep';
import { useDiscardConfirmation } from '../../../components/forms/use-discard-confirmation';
import { useClosingText } from '../../../components/voting/ElectionRow';
import { Banner, CheckMark, Footnote, Row, RowGroup, ScrollScreen, Section, TitleBlock } from '../../../ui';
import { BallotQuestion } from './BallotQuestion';

function ReviewedAnswer({ question, chosenTexts }: { question: Question; chosenTexts: string[] }): ReactNode {
  return (
    <Section title={question.text}>
      <RowGroup>
        {chosenTexts.length === 0 && <Row title="No answer" titleColor="textMuted" />}
        {chosenTexts.map((text) => (
          <Row key={text} title={text} leading={<CheckMark isChecked />} />
        ))}
      </RowGroup>
    </Section>
  );
}

interface BallotFormProps {
  election: Election;
  unitLabel: string;
  /** Shown under the choices, and again under the review. */
  note: string;
  reviewLabel: string;
  confirmLabel: string;
  /** Like the `onConfirm` of `ReviewStep`. */
  onConfirm: (answers: BallotAnswers) => Promise<string | null>;
}

/** The choices live only in this component's state. No draft or outbox holds them, so they never reach the phone's storage. */
export function BallotForm({
  election,
  unitLabel,
  note,
  reviewLabel,
  confirmLabel,
  onConfirm,
}: BallotFormProps): ReactNode {
  const [choiceIdsByQuestion, setChoiceIdsByQuestion] = useState<Record<string, string[]>>({});
  const [isReviewing, setIsReviewing] = useState(false);
  const closingText = useClosingText(election);
  const { questions } = election;
  const answers = questions.map(({ id }) => ({ questionId: id, choiceIds: choiceIdsByQuestion[id] ?? [] }));
  const blankCount = answers.filter(({ choiceIds }) => choiceIds.length === 0).length;
  useDiscardConfirmation(!isReviewing && blankCount < questions.length);
  const heading = (
    <TitleBlock title={election.title} subtitle={joinDetails([formatUnitName(unitLabel), closingText])} />
  );
  const footnote = <Footnote icon={election.ballotType === 'secret' ? Lock : Eye}>{note}</Footnote>;

  if (isReviewing) {
    return (
      <ReviewStep
        confirmLabel={confirmLabel}
        onConfirm={() => onConfirm(answers)}
        onEdit={() => setIsReviewing(false)}
      >
        {heading}
        <Banner
          tone={blankCount === 0 ? 'info' : 'warning'}
          title="This ballot isn't in yet."
          message={
            blankCount === 0
              ? 'Check the choices first.'
              : `${formatCount(blankCount, 'question has', 'questions have')} no answer.`
          }
        />
        {questions.map((question) => (
          <ReviewedAnswer
            key={question.id}
            question={question}
            chosenTexts={listChosenTexts(question, answers)}
          />
        ))}
        {footnote}
      </ReviewStep>
    );
  }
  const footer = (
    <OnlineButton
      label={reviewLabel}
      offlineReason="Connect to the internet to vote."
      onPress={() => setIsReviewing(true)}
    />
  );
  return (
    <ScrollScreen footer={footer}>
      {heading}
      {questions.map((question) => (
        <BallotQuestion
          key={question.id}
          question={question}
          choiceIds={choiceIdsByQuestion[question.id] ?? []}
          onChange={(choiceIds) =>
            setChoiceIdsByQuestion({ ...choiceIdsByQuestion, [question.id]: choiceIds })
          }
        />
      ))}
      {footnote}
    </ScrollScreen>
  );
}
