import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, type ReactNode } from 'react';
import { SAVED_FORM_OPTIONS } from '../../navigation/form-options';
import { ScrollScreen } from '../../ui';
import { DoneButton } from '../actions/DoneButton';

/** Replaces a modal's form with a message. */
export function MessageLayout({ children }: { children: ReactNode }): ReactNode {
  const navigation = useNavigation();
  useLayoutEffect(() => navigation.setOptions(SAVED_FORM_OPTIONS), [navigation]);
  return <ScrollScreen footer={<DoneButton />}>{children}</ScrollScreen>;
}
