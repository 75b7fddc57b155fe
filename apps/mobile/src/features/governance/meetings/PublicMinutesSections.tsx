import { describeMinutesApproval, formatNames, PENDING_RESULT_TEXT, type PublicMinutes } from '@hoa/contract';
import { Fragment, type ReactNode } from 'react';
import { QuestionResults } from '../../../components/voting/QuestionResults';
import { Card, HStack, RowGroup, Section, Text } from '../../../ui';
import { MotionRow } from './MotionRow';

function TextSection({ title, text }: { title: string; text: string | null }): ReactNode {
  if (!text) {
    return null;
  }
  return (
    <Section title={title}>
      <Card>
        <Text>{text}</Text>
      </Card>
    </Section>
  );
}

/** The sections of the published PDF, in its order. */
export function PublicMinutesSections({ minutes }: { minutes: PublicMinutes }): ReactNode {
  const { agendaItems, motions } = minutes;
  return (
    <>
      <TextSection title="Correction" text={minutes.correctionNote} />
      <TextSection title="Present" text={formatNames(minutes.attendees)} />
      <TextSection title="Quorum" text={minutes.quorumSummary} />
      {agendaItems.length > 0 && (
        <Section title="Agenda">
          <Card>
            {agendaItems.map(({ id, summary, note }) => (
              <HStack key={id} gap="sm" align="flex-start">
                <Text aria-hidden color="textMuted" style={{ flexShrink: 0 }}>
                  •
                </Text>
                <Text>{note === '' ? summary : `${summary}: ${note}`}</Text>
              </HStack>
            ))}
          </Card>
        </Section>
      )}
      <TextSection title="Minutes" text={minutes.minutesText} />
      {motions.length > 0 && (
        <Section title="Motions">
          <RowGroup>
            {motions.map((motion) => (
              <MotionRow key={motion.id} motion={motion} />
            ))}
          </RowGroup>
        </Section>
      )}
      {minutes.elections.map(({ id, title, result }) => (
        <Fragment key={id}>
          <TextSection
            title={`Vote: ${title}`}
            text={
              result ? [result.quorumSummary, result.differenceNote].join(' ').trim() : PENDING_RESULT_TEXT
            }
          />
          <QuestionResults questions={result?.questions ?? []} />
        </Fragment>
      ))}
      <TextSection title="Confidential matters" text={minutes.confidentialSummary} />
      <TextSection title="Approval" text={minutes.approval && describeMinutesApproval(minutes.approval)} />
    </>
  );
}
