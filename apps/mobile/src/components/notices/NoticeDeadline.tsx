import { formatDate, isPastCureDate, type CalendarDate } from '@hoa/contract';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useMembership } from '../../session/contexts';
import { IconTile, Row, RowGroup } from '../../ui';
import { describeTimeToCure } from '../violation-appearance';

export function NoticeDeadline({ cureBy }: { cureBy: CalendarDate }): ReactNode {
  const { today } = useMembership();
  return (
    <RowGroup>
      <Row
        title={`Fix by ${formatDate(cureBy, 'long')}`}
        subtitle={describeTimeToCure(cureBy, today)}
        leading={
          <IconTile icon={CalendarClock} tone={isPastCureDate(cureBy, today) ? 'danger' : 'warning'} />
        }
      />
    </RowGroup>
  );
}
