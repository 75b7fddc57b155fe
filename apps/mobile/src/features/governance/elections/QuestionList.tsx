import { describePassRule, formatChoiceLimit, joinDetails, type Question } from '@hoa/contract';
import type { ReactNode } from 'react';
import { Card, Section, Text, VStack } from '../../../ui';

/** The questions of a ballot, to read and not to answer. */
export function QuestionList({ questions }: { questions: Question[] }): ReactNode {
  return (
    <Section title="On the ballot">
      {questions.map((question) => (
        <Card key={question.id}>
          <VStack>
            <Text weight="semibold">{question.text}</Text>
            <Text variant="caption" color="textMuted">
              {joinDetails([
                question.kind === 'yes_no' ? 'Yes or no' : formatChoiceLimit(question),
                describePassRule(question),
              ])}
            </Text>
          </VStack>
          {question.description !== '' && <Text selectable>{question.description}</Text>}
          {question.kind === 'choice' &&
            question.choices.map(({ id, text, description }) => (
              <Text key={id}>
                {text}
                {description !== '' && <Text color="textMuted"> · {description}</Text>}
              </Text>
            ))}
        </Card>
      ))}
    </Section>
  );
}
