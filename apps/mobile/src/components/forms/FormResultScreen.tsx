import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useEffect, useLayoutEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useServices } from '../../services';
import { Button, EmptyState, ScrollScreen } from '../../ui';

interface FormResultScreenProps {
  title: string;
  message: string;
  children: ReactNode;
}

/** Replaces a modal form that has been saved. It removes Cancel, since there is nothing left to cancel. */
export function FormResultScreen({ title, message, children }: FormResultScreenProps): ReactNode {
  const navigation = useNavigation();
  const { haptics } = useServices();
  useLayoutEffect(() => navigation.setOptions({ headerLeft: () => null }), [navigation]);
  useEffect(() => {
    haptics.playFeedback('success');
    AccessibilityInfo.announceForAccessibility(title);
  }, [haptics, title]);

  return (
    <ScrollScreen footer={<Button label="Done" onPress={() => navigation.goBack()} />}>
      <EmptyState icon={Check} title={title} message={message} />
      {children}
    </ScrollScreen>
  );
}
