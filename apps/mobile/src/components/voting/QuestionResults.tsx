import { formatChoiceTotal, type ChoiceResult, type QuestionResult } from '@hoa/contract';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  HStack,
  IconTile,
  ProgressBar,
  Section,
  spacing,
  Text,
  VStack,
  type IconGlyph,
  type Tone,
} from '../../ui';

const OUTCOME_BADGES: Record<QuestionResult['outcome'], { icon: IconGlyph; tone: Tone }> = {
  passed: { icon: Check, tone: 'primary' },
  failed: { icon: CircleAlert, tone: 'neutral' },
  tie: { icon: CircleAlert, tone: 'warning' },
  no_quorum: { icon: CircleAlert, tone: 'neutral' },
};

function getChoiceAmount({ sharePercent, voteCount }: ChoiceResult): number {
  return sharePercent ?? voteCount;
}

function ChoiceBar({ choice, maxAmount }: { choice: ChoiceResult; maxAmount: number }): ReactNode {
  const weight = choice.standing === 'won' ? 'semibold' : 'regular';
  return (
    <VStack gap="xs">
      <HStack canWrap justify="space-between" style={styles.labels}>
        <Text weight={weight}>{choice.text}</Text>
        <Text variant="caption" weight={weight} color="textMuted" isTabular>
          {formatChoiceTotal(choice)}
        </Text>
      </HStack>
      <View aria-hidden style={choice.standing === 'lost' && styles.lostBar}>
        <ProgressBar
          fraction={maxAmount === 0 ? 0 : getChoiceAmount(choice) / maxAmount}
          label={choice.text}
        />
      </View>
    </VStack>
  );
}

/** The outcome and the totals of each question. */
export function QuestionResults({ questions }: { questions: QuestionResult[] }): ReactNode {
  return questions.map(({ id, text, outcome, summary, choices }) => (
    <Section key={id} title={text}>
      <Card style={styles.card}>
        <HStack gap="md">
          <IconTile {...OUTCOME_BADGES[outcome]} />
          <Text weight="medium">{summary}</Text>
        </HStack>
        {choices.map((choice) => (
          <ChoiceBar key={choice.id} choice={choice} maxAmount={Math.max(...choices.map(getChoiceAmount))} />
        ))}
      </Card>
    </Section>
  ));
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  labels: { columnGap: spacing.md },
  lostBar: { opacity: 0.45 },
});
