import type { ViolationEvent, ViolationEventKind } from '@hoa/contract';
import Archive from 'lucide-react-native/icons/archive';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Camera from 'lucide-react-native/icons/camera';
import CircleX from 'lucide-react-native/icons/circle-x';
import Flag from 'lucide-react-native/icons/flag';
import Gavel from 'lucide-react-native/icons/gavel';
import Hand from 'lucide-react-native/icons/hand';
import Pencil from 'lucide-react-native/icons/pencil';
import Receipt from 'lucide-react-native/icons/receipt';
import Send from 'lucide-react-native/icons/send';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { Timeline, type TimelineStep } from '../../../components/details/Timeline';
import { describeHistoryEvent, LETTER_EVENT_STEPS } from '../../../components/letters/letter-appearance';
import { useMembership } from '../../../session/contexts';
import { Section } from '../../../ui';

const STEPS_BY_KIND: Record<ViolationEventKind, Omit<TimelineStep, 'key'>> = {
  logged: { title: 'Logged', icon: Flag, tone: 'neutral' },
  edited: { title: 'Edited', icon: Pencil, tone: 'neutral' },
  noticed: { title: 'Notice issued', icon: Send, tone: 'info' },
  ...LETTER_EVENT_STEPS,
  fix_reported: { title: 'Reported as fixed', icon: Camera, tone: 'info' },
  fix_rejected: { title: 'Found not fixed', icon: CircleX, tone: 'warning' },
  hearing_requested: { title: 'Hearing requested', icon: Hand, tone: 'warning' },
  hearing_scheduled: { title: 'Hearing set', icon: Gavel, tone: 'info' },
  hearing_canceled: { title: 'Hearing canceled', icon: CalendarX, tone: 'neutral' },
  decided: { title: 'Decision recorded', icon: Gavel, tone: 'info' },
  escalated: { title: 'Escalated', icon: ChevronsUp, tone: 'danger' },
  fined: { title: 'Fine added', icon: Receipt, tone: 'danger' },
  fine_waived: { title: 'Fine waived', icon: Undo2, tone: 'neutral' },
  cured: { title: 'Marked as fixed' },
  closed: { title: 'Closed', icon: Archive, tone: 'neutral' },
};

export function ViolationHistory({ events }: { events: ViolationEvent[] }): ReactNode {
  const { timeZone } = useMembership();
  const steps = events.map((event) => ({
    ...STEPS_BY_KIND[event.kind],
    key: `${event.kind}-${event.id}`,
    detail: describeHistoryEvent(event, timeZone),
  }));
  return (
    <Section title="History">
      <Timeline steps={steps} />
    </Section>
  );
}
