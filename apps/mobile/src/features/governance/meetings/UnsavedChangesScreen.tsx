import {
  EDIT_CONFLICT_CODE,
  endpoints,
  formatMeetingTitle,
  joinDetails,
  MEETING_PUBLISHED_CODE,
} from '@hoa/contract';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useEndpointQuery } from '../../../api/hooks';
import type { ScreenProps } from '../../../navigation/stack';
import { getTargetId, isMeetingChange, type MeetingChange, type OutboxItem } from '../../../outbox/items';
import { findSavedRecord, listConflictingNames } from '../../../outbox/meeting-changes';
import { ORPHANED_DRAFT_CODES } from '../../../outbox/minutes-drafts';
import { useOutbox, useOutboxActions, useOutboxItems } from '../../../outbox/use-outbox';
import { useMembership } from '../../../session/contexts';
import { Banner, EmptyState, ScrollScreen, Section } from '../../../ui';
import { CHANGE_TITLES, describeChanges } from './change-texts';
import { DeletionConflict, UpdateConflict } from './ChangeConflict';
import { useRejectedChanges } from './ChangeStatus';
import { UnsavedTextCard } from './UnsavableDraft';

function describeRejection({ rejection }: MeetingChange): string {
  const { code = '', message = '' } = rejection ?? {};
  if (code === MEETING_PUBLISHED_CODE) {
    return 'The minutes were published first. Withdraw them to add this.';
  }
  return ORPHANED_DRAFT_CODES.includes(code)
    ? 'The meeting was deleted, or you no longer have access to it.'
    : message;
}

/** Shows `change` together with the later changes that wait behind it. */
function RejectedChange({ change }: { change: MeetingChange }): ReactNode {
  const { store } = useOutbox();
  const { retryItem } = useOutboxActions();
  const hasSameTarget = (item: OutboxItem): item is MeetingChange =>
    isMeetingChange(item) && getTargetId(item) === getTargetId(change);
  const text = describeChanges(useOutboxItems().filter(hasSameTarget));
  return (
    <>
      <Banner
        tone="warning"
        title={describeRejection(change)}
        action={{ label: 'Try again', onPress: () => retryItem(change.id) }}
      />
      <UnsavedTextCard
        text={text}
        discardQuestion="Discard your change?"
        onDiscard={() => store.removeItems(hasSameTarget)}
      />
    </>
  );
}

function ChangeSection({ change }: { change: MeetingChange }): ReactNode {
  const { timeZone } = useMembership();
  const { communityId, recordId: meetingId } = change;
  const meeting = useEndpointQuery(endpoints.getMeeting, { communityId, meetingId }).data;

  function renderChange(): ReactNode {
    if (change.type !== 'attendance' && change.rejection?.code === EDIT_CONFLICT_CODE) {
      const savedRecord = meeting && findSavedRecord(meeting, change);
      if (savedRecord !== undefined && listConflictingNames(change, savedRecord).length > 0) {
        const Conflict = change.action === 'delete' ? DeletionConflict : UpdateConflict;
        // A choice covers only the values that were shown, so a newer revision asks again.
        return <Conflict key={savedRecord.revision} change={change} savedRecord={savedRecord} />;
      }
    }
    return <RejectedChange change={change} />;
  }

  return (
    <Section
      title={joinDetails([CHANGE_TITLES[change.type], meeting && formatMeetingTitle(meeting, timeZone)])}
    >
      {renderChange()}
    </Section>
  );
}

/** It reads the outbox, so it also opens for someone who has left the board. */
export function UnsavedChangesScreen({ navigation }: ScreenProps<'UnsavedChanges'>): ReactNode {
  const changes = useRejectedChanges();
  return (
    <ScrollScreen>
      {changes.map((change) => (
        <ChangeSection key={change.id} change={change} />
      ))}
      {changes.length === 0 && (
        <EmptyState
          icon={CircleCheck}
          title="Nothing left to review."
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      )}
    </ScrollScreen>
  );
}
