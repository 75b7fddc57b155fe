import {
  AUTOMATIC_AUTHOR_NAME,
  formatInstant,
  formatUnitName,
  joinDetails,
  type AuditCategory,
  type AuditEvent,
} from '@hoa/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FileText from 'lucide-react-native/icons/file-text';
import Mail from 'lucide-react-native/icons/mail';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import VoteIcon from 'lucide-react-native/icons/vote';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useMembership } from '../../../session/contexts';
import { IconTile, Row, type IconGlyph, type Tone } from '../../../ui';
import { getAuditRoute } from './audit-routes';

const CATEGORY_TILES: Record<AuditCategory, { icon: IconGlyph; tone: Tone }> = {
  money: { icon: Wallet, tone: 'primary' },
  members: { icon: Users, tone: 'info' },
  settings: { icon: Settings, tone: 'neutral' },
  notices: { icon: Mail, tone: 'warning' },
  documents: { icon: FileText, tone: 'info' },
  votes: { icon: VoteIcon, tone: 'primary' },
  deadlines: { icon: CalendarClock, tone: 'warning' },
};

/** Returns the name of the record's unit, unless `summary` already has it. */
function findUnitName({ summary, record }: AuditEvent): string | null {
  const unitName = record?.unit && formatUnitName(record.unit.label);
  return unitName && !summary.includes(unitName) ? unitName : null;
}

export function AuditEventRow({ event }: { event: AuditEvent }): ReactNode {
  const navigation = useNavigation();
  const { timeZone } = useMembership();
  const route = event.record && getAuditRoute(event.record);
  const time = formatInstant(event.createdAt, timeZone, 'time');
  return (
    <Row
      leading={<IconTile {...CATEGORY_TILES[event.category]} />}
      title={event.summary}
      subtitle={joinDetails([findUnitName(event), event.authorName ?? AUTOMATIC_AUTHOR_NAME, time])}
      onPress={route ? () => navigation.dispatch(StackActions.push(route.name, route.params)) : undefined}
    />
  );
}
