import { formatInstant, type ViolationEvent, type ViolationEventKind } from '@hoa/contract';
import Archive from 'lucide-react-native/icons/archive';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import Eye from 'lucide-react-native/icons/eye';
import Flag from 'lucide-react-native/icons/flag';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Pencil from 'lucide-react-native/icons/pencil';
import Receipt from 'lucide-react-native/icons/receipt';
import Send from 'lucide-react-native/icons/send';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { Timeline, type TimelineStep } from '../../../components/details/Timeline';
import { useMembership } from '../../../session/contexts';
import { Section } from '../../../ui';

const STEPS_BY_KIND: Record<ViolationEventKind, Omit<TimelineStep, 'key'>> = {
  logged: { title: 'Logged', icon: Flag, tone: 'neutral' },
  edited: { title: 'Edited', icon: Pencil, tone: 'neutral' },
  noticed: { title: 'Notice issued', icon: Send, tone: 'info' },
  mailed: { title: 'Notice mailed', icon: Mail, tone: 'info' },
  copied: { title: 'Copied to a tenant', icon: Send, tone: 'info' },
  read: { title: 'Opened in the app', icon: Eye, tone: 'info' },
  acknowledged: { title: 'Acknowledged', tone: 'info' },
  responded: { title: 'Owner responded', icon: MessageSquare, tone: 'info' },
  escalated: { title: 'Escalated', icon: ChevronsUp, tone: 'danger' },
  fined: { title: 'Fine added', icon: Receipt, tone: 'danger' },
  fine_waived: { title: 'Fine waived', icon: Undo2, tone: 'neutral' },
  cured: { title: 'Marked as fixed' },
  closed: { title: 'Closed', icon: Archive, tone: 'neutral' },
};

export function ViolationHistory({ events }: { events: ViolationEvent[] }): ReactNode {
  const { timeZone } = useMembership();
  const steps = events.map(({ id, kind, detail, authorName, createdAt }) => ({
    ...STEPS_BY_KIND[kind],
    key: `${kind}-${id}`,
    detail: `${formatInstant(createdAt, timeZone, 'dateTime')} · by ${authorName}\n${detail}`.trim(),
  }));
  return (
    <Section title="History">
      <Timeline steps={steps} />
    </Section>
  );
}
