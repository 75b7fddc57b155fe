import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { EmptyState, ScrollScreen } from '../../ui';

const UNSAVED_STATES = {
  queued: { icon: CloudOff, message: "It's safe on this phone. The preview opens once it has been saved." },
  rejected: { icon: CircleAlert, message: "It's safe on this phone. Go back to the meeting to review it." },
};

/** Replaces the preview of a meeting's minutes or notice, which would lack the changes that are still in the outbox. */
export function UnsavedMeetingScreen({ saveStatus }: { saveStatus: keyof typeof UNSAVED_STATES }): ReactNode {
  const navigation = useNavigation();
  return (
    <ScrollScreen>
      <EmptyState
        {...UNSAVED_STATES[saveStatus]}
        tone="warning"
        title="Your latest change isn't saved yet."
        action={{ label: 'Go back', onPress: () => navigation.goBack() }}
      />
    </ScrollScreen>
  );
}
