import { useNavigation } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Hammer from 'lucide-react-native/icons/hammer';
import HousePlus from 'lucide-react-native/icons/house-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Receipt from 'lucide-react-native/icons/receipt';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { ActionMenu } from '../../../ui';

export function DuesMenu(): ReactNode {
  const navigation = useNavigation();
  return (
    <ActionMenu
      icon={Plus}
      label="Manage dues"
      variant="filled"
      actions={[
        { label: 'Record a payment', icon: Banknote, onPress: () => navigation.navigate('RecordPayment') },
        { label: 'Remind overdue units', icon: BellRing, onPress: () => navigation.navigate('Reminders') },
        {
          label: 'Collections and plans',
          icon: Wallet,
          onPress: () => navigation.navigate('DebtCollections'),
        },
        { label: 'Charge many units', icon: Receipt, onPress: () => navigation.navigate('BulkCharge') },
        {
          label: 'Special assessments',
          icon: Hammer,
          onPress: () => navigation.navigate('SpecialAssessments'),
        },
        { label: 'Change dues', icon: Pencil, onPress: () => navigation.navigate('BulkDues') },
        {
          label: 'Due dates and late fees',
          icon: CalendarClock,
          onPress: () => navigation.navigate('BillingSettings'),
        },
        { label: 'Add or import units', icon: HousePlus, onPress: () => navigation.navigate('AddUnits') },
        { label: 'Undo a bill or import', icon: Undo2, onPress: () => navigation.navigate('BulkCharges') },
      ]}
    />
  );
}
