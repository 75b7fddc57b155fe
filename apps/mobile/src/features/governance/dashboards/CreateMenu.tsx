import { useNavigation } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import Calendar from 'lucide-react-native/icons/calendar';
import Flag from 'lucide-react-native/icons/flag';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useMembership } from '../../../session/contexts';
import { ActionMenu } from '../../../ui';

export function CreateMenu(): ReactNode {
  const navigation = useNavigation();
  const { hasAccounting } = useMembership();

  /** Without accounting, Bank offers to set it up. */
  function addExpense(): void {
    if (hasAccounting) {
      navigation.navigate('ExpenseEditor');
    } else {
      navigation.navigate('Tabs', { screen: 'MoneyTab', params: { section: 'bank' } });
    }
  }

  return (
    <ActionMenu
      icon={Plus}
      label="Add something"
      variant="filled"
      actions={[
        { label: 'Record a payment', icon: Banknote, onPress: () => navigation.navigate('RecordPayment') },
        { label: 'Add an expense', icon: ReceiptText, onPress: addExpense },
        { label: 'Log a violation', icon: Flag, onPress: () => navigation.navigate('ViolationEditor') },
        { label: 'New request', icon: Wrench, onPress: () => navigation.navigate('NewRequest') },
        { label: 'New event', icon: Calendar, onPress: () => navigation.navigate('EventEditor') },
        { label: 'New announcement', icon: Megaphone, onPress: () => navigation.navigate('NewAnnouncement') },
      ]}
    />
  );
}
