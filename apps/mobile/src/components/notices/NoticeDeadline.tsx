import { formatDate, isPastCureDate, type CalendarDate } from '@hoa/contract';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useMembership } from '../../session/contexts';
import { IconTile, Row, RowGroup } from '../../ui';
import { describeTimeToCure } from './violation-appearance';

/** A past `cureBy` is not called late, because a later notice may have extended it. */
export function NoticeDeadline({ cureBy }: { cureBy: CalendarDate }): ReactNode {
  const { today } = useMembership();
  const isPast = isPastCureDate(cureBy, today);
  return (
    <RowGroup>
      <Row
        title={`Fix by ${formatDate(cureBy, 'long')}`}
        subtitle={isPast ? 'This date has passed' : describeTimeToCure(cureBy, today)}
        leading={<IconTile icon={CalendarClock} tone={isPast ? 'danger' : 'warning'} />}
      />
    </RowGroup>
  );
}
