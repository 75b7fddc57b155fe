import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../ui';

export function DoneButton(): ReactNode {
  const navigation = useNavigation();
  return <Button label="Done" onPress={() => navigation.goBack()} />;
}
