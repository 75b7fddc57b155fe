import type { Meeting } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../services';
import { Button, ButtonRow, Footnote } from '../../ui';

export function MeetingFooter({ meeting }: { meeting: Meeting }): ReactNode {
  const { id: meetingId, documentId } = meeting;
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  if (documentId !== null) {
    return (
      <Button
        label="Published minutes"
        icon={FileText}
        variant="secondary"
        onPress={() => navigation.navigate('Document', { documentId })}
      />
    );
  }

  // Publishing always passes through the preview.
  const openPreview = (): void => navigation.navigate('MinutesPreview', { meetingId });
  return (
    <>
      {!isOnline && (
        <Footnote icon={CloudOff} align="center">
          Connect to the internet to publish.
        </Footnote>
      )}
      <ButtonRow>
        <Button label="Preview" variant="secondary" isDisabled={!isOnline} onPress={openPreview} />
        <Button label="Publish" isDisabled={!isOnline} onPress={openPreview} />
      </ButtonRow>
    </>
  );
}
