import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { HeaderButton } from '../ui';

function BackButton({ label }: { label: string }): ReactNode {
  const navigation = useNavigation();
  return <HeaderButton label={label} onPress={() => navigation.goBack()} />;
}

/** A form is a modal with Cancel. */
export function getFormOptions(title: string): NativeStackNavigationOptions {
  return {
    title,
    presentation: 'modal',
    headerBackVisible: false,
    headerLeft: () => <BackButton label="Cancel" />,
  };
}

/** For a form that has saved something, which Cancel would seem to undo. */
export const SAVED_FORM_OPTIONS: NativeStackNavigationOptions = {
  headerLeft: () => <BackButton label="Close" />,
};
