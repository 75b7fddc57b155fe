import { StackActions, useNavigation } from '@react-navigation/native';
import House from 'lucide-react-native/icons/house';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui';

/** The empty state of a modal that needs units. Its action replaces that modal. */
export function AddUnitsPrompt(): ReactNode {
  const navigation = useNavigation();
  const openAddUnits = (): void => navigation.dispatch(StackActions.replace('AddUnits'));
  return (
    <EmptyState
      icon={House}
      title="No units yet."
      message="Add your homes first."
      action={{ label: 'Add units', icon: Plus, onPress: openAddUnits }}
    />
  );
}
