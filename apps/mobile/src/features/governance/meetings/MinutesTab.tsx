import type { Meeting } from '@hoa/contract';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useMinutesDraft, useMinutesSaveStatus } from '../../../outbox/minutes-drafts';
import { Button, Card, EmptyState, Footnote, HStack, ScrollScreen, Section, Text } from '../../../ui';
import { SAVE_STATUS_LABELS } from './MeetingHeader';
import { MinutesEditor } from './MinutesEditor';
import type { TabProps } from './tabs';
import { UnsavableDraft } from './UnsavableDraft';
import { WithdrawnVersions } from './WithdrawnVersions';

/** The keyboard of a multiline input has no Done key, and long text scrolls the header's status out of view. */
function MinutesKeyboardToolbar({ meetingId }: { meetingId: string }): ReactNode {
  const saveStatus = useMinutesSaveStatus(meetingId);
  return (
    <HStack gap="md" justify="space-between">
      <Footnote>{SAVE_STATUS_LABELS[saveStatus]}</Footnote>
      <Button label="Done" shape="pill" onPress={() => Keyboard.dismiss()} />
    </HStack>
  );
}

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
