import type { Meeting } from '@hoa/contract';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useMinutesDraft } from '../../../outbox/minutes-drafts';
import { Card, EmptyState, ScrollScreen, Section, Text } from '../../../ui';
import { MinutesEditor } from './MinutesEditor';
import { MinutesKeyboardToolbar } from './MinutesKeyboardToolbar';
import type { TabProps } from './tabs';
import { UnsavableDraft } from './UnsavableDraft';
import { WithdrawnVersions } from './WithdrawnVersions';

function PublishedText({ text }: { text: string }): ReactNode {
  if (text === '') {
    return <EmptyState icon={NotebookPen} tone="neutral" title="No minutes were written." />;
  }
  return (
    <Card>
      <Text selectable>{text}</Text>
    </Card>
  );
}

function PublishedMinutes({ meeting }: { meeting: Meeting }): ReactNode {
  const draft = useMinutesDraft(meeting.id);
  const publishedText = <PublishedText text={meeting.minutesText.trim()} />;
  if (draft === undefined) {
    return publishedText;
  }
  return (
    <>
      <UnsavableDraft draft={draft} reason="These minutes were published before your text was saved." />
      <Section title="What was published">{publishedText}</Section>
    </>
  );
}

export function MinutesTab({ meeting, layout }: TabProps): ReactNode {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const footer = isKeyboardVisible ? <MinutesKeyboardToolbar meetingId={meeting.id} /> : layout.footer;
  return (
    <ScrollScreen footer={footer} refreshControl={layout.refreshControl}>
      {layout.header}
      {meeting.status === 'draft' ? (
        <MinutesEditor meeting={meeting} />
      ) : (
        <PublishedMinutes meeting={meeting} />
      )}
      <WithdrawnVersions versions={meeting.withdrawnVersions} />
    </ScrollScreen>
  );
}
