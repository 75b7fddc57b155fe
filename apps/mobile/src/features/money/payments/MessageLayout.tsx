import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, type ReactNode } from 'react';
import { DoneButton } from '../../../components/actions/DoneButton';
import { SAVED_FORM_OPTIONS } from '../../../navigation/form-options';
import { ScrollScreen } from '../../../ui';

/** Replaces a modal's form with a message. */
export function MessageLayout({ children }: { children: ReactNode }): ReactNode {
  const navigation = useNavigation();
  useLayoutEffect(() => navigation.setOptions(SAVED_FORM_OPTIONS), [navigation]);
  return <ScrollScreen footer={<DoneButton />}>{children}</ScrollScreen>;
}
