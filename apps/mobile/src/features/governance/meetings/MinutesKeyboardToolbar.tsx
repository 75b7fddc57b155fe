import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useMinutesSaveStatus } from '../../../outbox/minutes-drafts';
import { Button, Footnote, HStack } from '../../../ui';
import { SAVE_STATUS_LABELS } from './save-status-labels';

/** The keyboard of a multiline input has no Done key, and long text scrolls the header's status out of view. */
export function MinutesKeyboardToolbar({ meetingId }: { meetingId: string }): ReactNode {
  const saveStatus = useMinutesSaveStatus(meetingId);
  return (
    <HStack gap="md" justify="space-between">
      <Footnote>{SAVE_STATUS_LABELS[saveStatus]}</Footnote>
      <Button label="Done" shape="pill" onPress={() => Keyboard.dismiss()} />
    </HStack>
  );
}
