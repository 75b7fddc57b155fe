import { MINUTES_CONFLICT_CODE, type Meeting } from '@hoa/contract';
import type { ReactNode } from 'react';
import { useMinutesDraft, useMinutesDraftStore } from '../../outbox/minutes/use-drafts';
import { useMembership } from '../../session/contexts';
import { LabeledInput } from '../../ui';
import { MinutesConflict } from './MinutesConflict';

const MIN_LINE_COUNT = 15;
const DEFAULT_HINT = 'Saved as you type. Residents will read this text, so leave out private details.';
const QUEUED_HINT = "Your text is safe on this phone. We'll send it as soon as we can.";

export function MinutesEditor({ meeting }: { meeting: Meeting }): ReactNode {
  const { id: meetingId, minutesText, minutesRevision } = meeting;
  const { communityId } = useMembership();
  const { recordEdit } = useMinutesDraftStore();
  const draft = useMinutesDraft(meetingId);
  const rejection = draft?.failure?.isTemporary === false ? draft.failure : undefined;
  // A conflict can be resolved only once the newer text has loaded.
  const isConflictShown =
    draft !== undefined &&
    rejection?.code === MINUTES_CONFLICT_CODE &&
    minutesRevision !== draft.baseRevision;

  return (
    <>
      {isConflictShown && <MinutesConflict meeting={meeting} draft={draft} />}
      <LabeledInput
        label={isConflictShown ? 'Your version' : 'What was discussed?'}
        placeholder="Start with when the meeting was called to order"
        hint={draft?.failure?.isTemporary ? QUEUED_HINT : DEFAULT_HINT}
        errorMessage={isConflictShown ? undefined : rejection?.message}
        value={draft?.text ?? minutesText}
        onChangeText={(text) => recordEdit({ communityId, meetingId, text, baseRevision: minutesRevision })}
        multiline
        scrollEnabled={false}
        minLineCount={MIN_LINE_COUNT}
      />
    </>
  );
}
