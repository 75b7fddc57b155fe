import type { Meeting } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { OfflineNote } from '../../../components/actions/OnlineButton';
import { useIsOnline } from '../../../services';
import { Button, ButtonRow, useIsLargeText } from '../../../ui';

export function MeetingFooter({ meeting }: { meeting: Meeting }): ReactNode {
  const { id: meetingId, documentId } = meeting;
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isLargeText = useIsLargeText();
  if (documentId !== null) {
    return (
      <Button
        label="View published minutes"
        icon={FileText}
        variant="secondary"
        onPress={() => navigation.navigate('Document', { documentId })}
      />
    );
  }

  // Publishing always passes through the preview, so large text, which would stack two buttons, gets one.
  const openPreview = (): void => navigation.navigate('MinutesPreview', { meetingId });
  return (
    <>
      <OfflineNote>Connect to the internet to publish.</OfflineNote>
      <ButtonRow>
        {!isLargeText && (
          <Button label="Preview" variant="secondary" isDisabled={!isOnline} onPress={openPreview} />
        )}
        <Button label="Publish" isDisabled={!isOnline} onPress={openPreview} />
      </ButtonRow>
    </>
  );
}
