import type { Meeting } from '@hoa/contract';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { useMinutesDraft } from '../../outbox/minutes/use-drafts';
import { Card, EmptyState, ScrollScreen, SectionHeader, Text } from '../../ui';
import { MinutesEditor } from './MinutesEditor';
import type { TabProps } from './tabs';
import { UnsavableDraft } from './UnsavableDraft';

function PublishedText({ meeting }: { meeting: Meeting }): ReactNode {
  const draft = useMinutesDraft(meeting.id);
  const text = meeting.minutesText.trim();
  return (
    <>
      {draft && (
        <UnsavableDraft draft={draft} reason="These minutes were published before your text was saved." />
      )}
      {draft && <SectionHeader title="What was published" />}
      {text === '' ? (
        <EmptyState icon={NotebookPen} title="No minutes text was written." />
      ) : (
        <Card>
          <Text selectable>{text}</Text>
        </Card>
      )}
    </>
  );
}

export function MinutesTab({ meeting, layout }: TabProps): ReactNode {
  return (
    <ScrollScreen footer={layout.footer} refreshControl={layout.refreshControl}>
      {layout.header}
      {meeting.status === 'draft' ? <MinutesEditor meeting={meeting} /> : <PublishedText meeting={meeting} />}
    </ScrollScreen>
  );
}
