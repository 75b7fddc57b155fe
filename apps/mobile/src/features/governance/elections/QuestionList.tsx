import { describePassRule, formatChoiceLimit, joinDetails, type Question } from '@hoa/contract';
import type { ReactNode } from 'react';
import { Avatar, Card, Row, RowGroup, Section, Text, VStack } from '../../../ui';

/** The questions of a ballot, to read and not to answer. */
export function QuestionList({ questions }: { questions: Question[] }): ReactNode {
  return (
    <Section title="On the ballot">
      {questions.map((question) => (
        <RowGroup key={question.id}>
          <Card>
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
          </Card>
          {question.kind === 'choice' &&
            question.choices.map(({ id, text, description }) => (
              <Row key={id} title={text} subtitle={description} leading={<Avatar name={text} />} />
            ))}
        </RowGroup>
      ))}
    </Section>
  );
}
