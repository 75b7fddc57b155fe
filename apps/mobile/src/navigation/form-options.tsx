import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { HeaderButton } from '../ui';

function CancelButton(): ReactNode {
  const navigation = useNavigation();
  return <HeaderButton label="Cancel" onPress={() => navigation.goBack()} />;
}

/** A form is a modal with Cancel. */
export function getFormOptions(title: string): NativeStackNavigationOptions {
  return { title, presentation: 'modal', headerBackVisible: false, headerLeft: () => <CancelButton /> };
}
