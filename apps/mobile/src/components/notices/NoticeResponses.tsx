import { formatInstant, type LetterResponse } from '@hoa/contract';
import type { ReactNode } from 'react';
import { useMembership } from '../../session/contexts';
import { Card, Section, Text } from '../../ui';

export function NoticeResponses({ responses }: { responses: LetterResponse[] }): ReactNode {
  const { timeZone } = useMembership();
  if (responses.length === 0) {
    return null;
  }
  return (
    <Section title="Responses">
      {responses.map(({ id, authorName, createdAt, text }) => (
        <Card key={id}>
          <Text variant="caption" color="textMuted">
            <Text variant="caption" weight="semibold">
              {authorName}
            </Text>
            {` · ${formatInstant(createdAt, timeZone, 'dateTime')}`}
          </Text>
          <Text selectable>{text}</Text>
        </Card>
      ))}
    </Section>
  );
}
