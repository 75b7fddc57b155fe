import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useEffect, useLayoutEffect, type ReactNode } from 'react';
import { ScrollScreen } from '../../ui';
import { DoneButton } from '../actions/DoneButton';
import { useAnnounceResult } from '../actions/use-feedback';
import { StatusHeader } from '../details/StatusHeader';

interface FormResultScreenProps {
  title: string;
  message: string;
  children: ReactNode;
}

/** Replaces a modal form that has been saved. It removes Cancel, since there is nothing left to cancel. */
export function FormResultScreen({ title, message, children }: FormResultScreenProps): ReactNode {
  const navigation = useNavigation();
  const announceResult = useAnnounceResult();
  useLayoutEffect(() => navigation.setOptions({ headerLeft: () => null }), [navigation]);
  useEffect(() => announceResult('success', title), [announceResult, title]);

  return (
    <ScrollScreen footer={<DoneButton />}>
      <StatusHeader icon={Check} title={title} message={message} />
      {children}
    </ScrollScreen>
  );
}
