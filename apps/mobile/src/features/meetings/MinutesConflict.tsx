import type { Meeting } from '@hoa/contract';
import type { ReactNode } from 'react';
import { useAction } from '../../components/use-action';
import type { MinutesDraft } from '../../outbox/minutes/draft-store';
import { useMinutesDraftStore } from '../../outbox/minutes/use-drafts';
import { useServices } from '../../services';
import { Banner, Button, ButtonRow, Card, Field, Text, VStack } from '../../ui';
import { mergeTexts } from './merge-texts';

export function MinutesConflict({ meeting, draft }: { meeting: Meeting; draft: MinutesDraft }): ReactNode {
  const { communityId, meetingId } = draft;
  const { dialogs } = useServices();
  const { startDraft, removeDraft } = useMinutesDraftStore();
  const saveText = (text: string): void =>
    startDraft({ communityId, meetingId, text, baseRevision: meeting.minutesRevision });

  const keepVersionAction = useAction(async (keptVersion: 'your' | 'their') => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: `Keep only ${keptVersion} version?`,
      message: 'Anything that is only in the other version will be lost.',
      confirmLabel: 'Replace',
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    if (keptVersion === 'your') {
      saveText(draft.text);
    } else {
      removeDraft(meetingId);
    }
  });

  return (
    <>
      <Banner
        tone="warning"
        title={`${meeting.minutesEditorName ?? 'Someone'} saved a newer version.`}
        message="Yours is safe on this phone. Compare the two below, then choose."
      />
      <VStack gap="sm">
        <Button
          label="Keep both"
          variant="secondary"
          onPress={() => saveText(mergeTexts(meeting.minutesText, draft.text))}
        />
        <ButtonRow>
          <Button label="Keep theirs" variant="neutral" onPress={() => keepVersionAction.run('their')} />
          <Button label="Keep mine" variant="neutral" onPress={() => keepVersionAction.run('your')} />
        </ButtonRow>
      </VStack>
      <Field label="Their version">
        <Card>
          <Text selectable>{meeting.minutesText || 'They cleared the text.'}</Text>
        </Card>
      </Field>
    </>
  );
}
