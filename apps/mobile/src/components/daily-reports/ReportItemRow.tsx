import type { DailyReportItem, DailyReportItemKind } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import CreditCard from 'lucide-react-native/icons/credit-card';
import FileDown from 'lucide-react-native/icons/file-down';
import FileText from 'lucide-react-native/icons/file-text';
import Camera from 'lucide-react-native/icons/camera';
import Flag from 'lucide-react-native/icons/flag';
import Gavel from 'lucide-react-native/icons/gavel';
import Mail from 'lucide-react-native/icons/mail';
import Mailbox from 'lucide-react-native/icons/mailbox';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import VoteIcon from 'lucide-react-native/icons/vote';
import Wallet from 'lucide-react-native/icons/wallet';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { Badge, IconTile, Row, type IconGlyph, type Tone } from '../../ui';

const KIND_TILES: Record<DailyReportItemKind, { icon: IconGlyph; tone: Tone }> = {
  meeting: { icon: Users, tone: 'primary' },
  election: { icon: VoteIcon, tone: 'warning' },
  hearing: { icon: Gavel, tone: 'warning' },
  fix_reported: { icon: Camera, tone: 'info' },
  cure_passed: { icon: Flag, tone: 'danger' },
  overdue_account: { icon: Wallet, tone: 'warning' },
  old_request: { icon: Wrench, tone: 'info' },
  application: { icon: PencilRuler, tone: 'warning' },
  notice_to_mail: { icon: Mail, tone: 'warning' },
  letters_to_mail: { icon: Mailbox, tone: 'warning' },
  undeposited_payments: { icon: Banknote, tone: 'primary' },
  join_request: { icon: UserPlus, tone: 'info' },
  month_to_close: { icon: FileDown, tone: 'warning' },
  report_to_review: { icon: FileText, tone: 'info' },
  processor_review: { icon: CreditCard, tone: 'warning' },
  deadline_passed: { icon: CalendarClock, tone: 'danger' },
  deadline_due: { icon: CalendarClock, tone: 'warning' },
  cure_due: { icon: Flag, tone: 'warning' },
  new_request: { icon: Wrench, tone: 'info' },
  event: { icon: Calendar, tone: 'primary' },
};

export function ReportItemRow({ item }: { item: DailyReportItem }): ReactNode {
  const { kind, refId, formerOwnershipId, isDone } = item;
  const navigation = useNavigation();
  const { icon, tone } = KIND_TILES[kind];

  function openRecord(): void {
    switch (kind) {
      case 'meeting':
        return navigation.navigate('Meeting', { meetingId: refId });
      case 'election':
        return navigation.navigate('Election', { electionId: refId });
      case 'hearing':
      case 'fix_reported':
      case 'cure_passed':
      case 'cure_due':
        return navigation.navigate('Violation', { violationId: refId });
      case 'overdue_account':
        return navigation.navigate('DebtCollection', {
          unitId: refId,
          ownershipId: formerOwnershipId ?? undefined,
        });
      case 'old_request':
      case 'new_request':
        return navigation.navigate('Request', { requestId: refId });
      case 'application':
        return navigation.navigate('Application', { applicationId: refId });
      case 'notice_to_mail':
        return navigation.navigate('Letter', { letterId: refId });
      case 'letters_to_mail':
        return navigation.navigate('ToMail');
      case 'undeposited_payments':
        return navigation.navigate('DepositEditor');
      case 'deadline_passed':
      case 'deadline_due':
        return navigation.navigate('Deadline', { deadlineId: refId });
      case 'join_request':
        return navigation.navigate('JoinRequests');
      case 'month_to_close':
        return navigation.navigate('CloseMonth');
      case 'report_to_review':
        return navigation.navigate('ClosedMonth', { closedMonthId: refId });
      case 'processor_review':
        return navigation.navigate('ProcessorActivity', { filter: 'needs_review' });
      case 'event':
        return navigation.navigate('Event', { eventId: refId });
    }
  }

  return (
    <Row
      title={item.title}
      titleColor={isDone ? 'textMuted' : 'text'}
      subtitle={item.detail}
      leading={<IconTile icon={icon} tone={isDone ? 'neutral' : tone} />}
      trailing={isDone ? <Badge label="Done" tone="primary" icon={Check} /> : undefined}
      onPress={openRecord}
    />
  );
}
