import { DEBIT_NOTICE_DAYS, formatDate, formatDuesSchedule, type Autopay } from '@hoa/contract';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Landmark from 'lucide-react-native/icons/landmark';
import Mail from 'lucide-react-native/icons/mail';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { IconRows } from '../../../components/rows/IconRows';
import { TitleBlock } from '../../../ui';

export function AutopayTerms({ autopay }: { autopay: Autopay }): ReactNode {
  const { nextDebit, isOnHold } = autopay;
  const idleText = isOnHold
    ? 'It starts once the hold on your account is lifted'
    : 'There is nothing to take yet';
  const rows = [
    {
      icon: CalendarCheck,
      title: formatDuesSchedule(autopay),
      subtitle:
        nextDebit === null
          ? idleText
          : `Starting ${formatDate(nextDebit.date, 'short')}. Any credit is used first`,
    },
    { icon: ShieldCheck, title: 'Dues only', subtitle: 'Never fines, fees or other charges' },
    { icon: Mail, title: 'No surprises', subtitle: `${DEBIT_NOTICE_DAYS} days' notice before it takes more` },
    { icon: Landmark, title: 'Card or bank account', subtitle: 'A bank account costs your HOA less' },
  ];
  return (
    <>
      <TitleBlock title="Never miss a due date" subtitle="Set it up once, and get a receipt each time." />
      <IconRows rows={rows} />
    </>
  );
}
