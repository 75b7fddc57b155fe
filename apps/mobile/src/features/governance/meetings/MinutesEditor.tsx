import { MEETING_PUBLISHED_CODE, MINUTES_CONFLICT_CODE, type Meeting } from '@hoa/contract';
import type { ReactNode } from 'react';
import {
  useMinutesDraft,
  useMinutesDraftActions,
  useMinutesSaveStatus,
} from '../../../outbox/minutes-drafts';
import { Banner, LabeledInput } from '../../../ui';
import { MinutesConflict } from './MinutesConflict';
import { useKeystrokeRebase } from './use-keystroke-rebase';

const MIN_LINE_COUNT = 15;
const DEFAULT_HINT = 'Saved as you type. Residents will read this text, so leave out private details.';
const QUEUED_HINT = "Your text is safe on this phone. We'll send it as soon as we can.";

export function MinutesEditor({ meeting }: { meeting: Meeting }): ReactNode {
  const { id: meetingId, minutesText, minutesRevision } = meeting;
  const { recordEdit } = useMinutesDraftActions(meeting);
  const saveStatus = useMinutesSaveStatus(meetingId);
  const draft = useMinutesDraft(meetingId);
  const rejection = draft?.rejection;
  // A conflict can be resolved only once the newer text has loaded.
  const isConflictShown =
    draft !== undefined && rejection?.code === MINUTES_CONFLICT_CODE && minutesRevision > draft.baseRevision;
  const wasPublished = rejection?.code === MEETING_PUBLISHED_CODE;
  const shownText = draft?.text ?? minutesText;
  const rebaseKeystroke = useKeystrokeRebase(shownText);

  return (
    <>
      {isConflictShown && (
        <MinutesConflict key={`${minutesRevision}-${draft.editNumber}`} meeting={meeting} draft={draft} />
      )}
      {wasPublished && (
        <Banner
          tone="warning"
          title="These minutes were published before your text was saved."
          action={{ label: 'Save now', onPress: () => recordEdit(shownText) }}
        />
      )}
      <LabeledInput
        label={isConflictShown ? 'Your whole text' : 'What was discussed?'}
        placeholder="Start with when the meeting was called to order"
        hint={saveStatus === 'queued' ? QUEUED_HINT : DEFAULT_HINT}
        errorMessage={isConflictShown || wasPublished ? undefined : rejection?.message}
        value={shownText}
        onChangeText={(text) => recordEdit(rebaseKeystroke(text))}
        multiline
        scrollEnabled={false}
        minLineCount={MIN_LINE_COUNT}
      />
    </>
  );
}
