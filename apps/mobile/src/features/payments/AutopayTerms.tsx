import { formatDate, formatDuesSchedule, type Autopay } from '@hoa/contract';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Landmark from 'lucide-react-native/icons/landmark';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { IconRows } from '../../components/IconRows';
import { TitleBlock } from '../../ui';

export function AutopayTerms({ autopay }: { autopay: Autopay }): ReactNode {
  const rows = [
    {
      icon: CalendarCheck,
      title: formatDuesSchedule(autopay),
      subtitle: `Starting ${formatDate(autopay.nextDueDate, 'short')}. Any credit is used first`,
    },
    { icon: ShieldCheck, title: 'Dues only', subtitle: 'Never fines, fees or other charges' },
    { icon: Landmark, title: 'Card or bank account', subtitle: 'A bank account costs your HOA less' },
  ];
  return (
    <>
      <TitleBlock title="Never miss a due date" subtitle="Set it up once, and get a receipt each time." />
      <IconRows rows={rows} />
    </>
  );
}
