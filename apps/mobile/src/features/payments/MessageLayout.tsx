import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, type ReactNode } from 'react';
import { DoneButton } from '../../components/DoneButton';
import { HeaderButton, ScrollScreen } from '../../ui';

/** Replaces a modal's form with a message. The header says Close, because Cancel would suggest undoing a payment. */
export function MessageLayout({ children }: { children: ReactNode }): ReactNode {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({
      headerLeft: () => <HeaderButton label="Close" onPress={() => navigation.goBack()} />,
    });
  }, [navigation]);
  return <ScrollScreen footer={<DoneButton />}>{children}</ScrollScreen>;
}
