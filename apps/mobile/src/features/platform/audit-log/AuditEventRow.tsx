import { AUTOMATIC_AUTHOR_NAME, formatInstant, type AuditCategory, type AuditEvent } from '@hoa/contract';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FileText from 'lucide-react-native/icons/file-text';
import Mail from 'lucide-react-native/icons/mail';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import VoteIcon from 'lucide-react-native/icons/vote';
import type { ReactNode } from 'react';
import { useMembership } from '../../../session/contexts';
import { IconTile, Row, type IconGlyph, type Tone } from '../../../ui';

const CATEGORY_TILES: Record<AuditCategory, { icon: IconGlyph; tone: Tone }> = {
  money: { icon: Wallet, tone: 'primary' },
  members: { icon: Users, tone: 'info' },
  settings: { icon: Settings, tone: 'neutral' },
  notices: { icon: Mail, tone: 'warning' },
  documents: { icon: FileText, tone: 'info' },
  votes: { icon: VoteIcon, tone: 'primary' },
  deadlines: { icon: CalendarClock, tone: 'warning' },
};

export function AuditEventRow({ event }: { event: AuditEvent }): ReactNode {
  const { timeZone } = useMembership();
  const time = formatInstant(event.createdAt, timeZone, 'time');
  return (
    <Row
      leading={<IconTile {...CATEGORY_TILES[event.category]} />}
      title={event.summary}
      subtitle={`${event.authorName ?? AUTOMATIC_AUTHOR_NAME} · ${time}`}
    />
  );
}
