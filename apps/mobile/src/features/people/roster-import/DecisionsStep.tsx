import {
  formatCount,
  ROSTER_ANSWER_LABELS,
  ROSTER_DECISION_KINDS,
  type RosterDecision,
  type RosterDecisionKind,
} from '@hoa/contract';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { CellList } from '../../../components/screens/CellList';
import { buildListCells } from '../../../components/screens/ListCell';
import {
  Card,
  ChoiceField,
  HStack,
  Screen,
  SectionHeader,
  spacing,
  Text,
  VStack,
  type Action,
} from '../../../ui';
import { StepFooter } from './StepFooter';
import { StepHeader } from './StepHeader';
import type { PreviewRequest } from './use-roster-draft';

/** Whether the user accepted each decision, by its id. */
export type DecisionAnswers = Record<string, boolean>;

interface KindTexts {
  heading: string;
  question: string;
  acceptAll: string;
  declineAll: string;
}

const KIND_TEXTS: Record<RosterDecisionKind, KindTexts> = {
  row: {
    heading: 'Rows to check',
    question: 'Import this row?',
    acceptAll: 'Import all',
    declineAll: 'Leave all out',
  },
  names: {
    heading: 'Names on several lines',
    question: 'One name or separate people?',
    acceptAll: 'Separate all',
    declineAll: 'Join all',
  },
  unit_match: {
    heading: 'Homes you may already have',
    question: 'Is it the same home?',
    acceptAll: 'All the same',
    declineAll: 'All new',
  },
  addition: {
    heading: 'Only in the file',
    question: 'Add to the unit?',
    acceptAll: 'Add all',
    declineAll: 'Add none',
  },
  overwrite: {
    heading: 'Different in the file',
    question: 'Which is right?',
    acceptAll: 'Use the file for all',
    declineAll: 'Keep all as is',
  },
};

interface DecisionCardProps {
  decision: RosterDecision;
  onChange: (isAccepted: boolean) => void;
}

function DecisionCard({ decision, onChange }: DecisionCardProps): ReactNode {
  const { kind, rowNumber, title, message, isAccepted } = decision;
  const { control, getValues } = useForm({ values: { isAccepted } });
  return (
    <Card>
      <VStack gap="xs" style={styles.details}>
        <HStack justify="space-between" align="flex-start" canWrap>
          <Text weight="semibold">{title}</Text>
          <Text variant="caption" color="textMuted">
            Row {rowNumber}
          </Text>
        </HStack>
        <Text color="textMuted">{message}</Text>
      </VStack>
      <ChoiceField
        control={control}
        name="isAccepted"
        label={KIND_TEXTS[kind].question}
        options={[
          { value: false, label: ROSTER_ANSWER_LABELS[kind].decline },
          { value: true, label: ROSTER_ANSWER_LABELS[kind].accept },
        ]}
        onSelect={() => onChange(getValues('isAccepted'))}
      />
    </Card>
  );
}

interface DecisionsStepProps {
  decisions: RosterDecision[];
  request: PreviewRequest;
  answers: DecisionAnswers;
  onChangeAnswers: (answers: DecisionAnswers) => void;
  backAction: Action;
  /** Receives `answers` with the proposed answer of each decision that the user left alone. */
  onContinue: (allAnswers: DecisionAnswers) => void;
}

export function DecisionsStep({
  decisions,
  request,
  answers,
  onChangeAnswers,
  backAction,
  onContinue,
}: DecisionsStepProps): ReactNode {
  const proposedAnswers = Object.fromEntries(decisions.map(({ id, isAccepted }) => [id, isAccepted]));
  const allAnswers = { ...proposedAnswers, ...answers };
  const listOfKind = (kind: RosterDecisionKind): RosterDecision[] =>
    decisions.filter((decision) => decision.kind === kind);

  function answerDecisions(answeredDecisions: RosterDecision[], isAccepted: boolean): void {
    onChangeAnswers({
      ...answers,
      ...Object.fromEntries(answeredDecisions.map(({ id }) => [id, isAccepted])),
    });
  }

  function getBulkAction(kind: RosterDecisionKind): Action | undefined {
    const kindDecisions = listOfKind(kind);
    const areAllAccepted = kindDecisions.every(({ id }) => allAnswers[id]);
    const label = areAllAccepted ? KIND_TEXTS[kind].declineAll : KIND_TEXTS[kind].acceptAll;
    return kindDecisions.length > 1
      ? { label, onPress: () => answerDecisions(kindDecisions, !areAllAccepted) }
      : undefined;
  }

  return (
    <Screen footer={<StepFooter request={request} label="Continue" onPress={() => onContinue(allAnswers)} />}>
      <CellList
        data={buildListCells(ROSTER_DECISION_KINDS.flatMap(listOfKind), ({ kind }) => kind)}
        keyExtractor={(cell) => cell.item.id}
        renderItem={({ item: { item: decision, isFirstInSection } }) => (
          <View style={styles.cell}>
            {isFirstInSection && (
              <SectionHeader
                title={KIND_TEXTS[decision.kind].heading}
                action={getBulkAction(decision.kind)}
              />
            )}
            <DecisionCard
              decision={{ ...decision, isAccepted: answers[decision.id] ?? decision.isAccepted }}
              onChange={(isAccepted) => answerDecisions([decision], isAccepted)}
            />
          </View>
        )}
        header={
          <StepHeader
            stepNumber={2}
            title={`${formatCount(decisions.length, 'question')} for you`}
            subtitle="We picked the likely answers. Change any that are wrong."
            backAction={backAction}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  cell: { paddingBottom: spacing.md },
  // Lines up with the inset label of the choice below.
  details: { paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
});
