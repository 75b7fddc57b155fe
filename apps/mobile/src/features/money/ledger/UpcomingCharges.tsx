import { formatCents, formatRecentDate, type Ledger, type UpcomingInstallment } from '@hoa/contract';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Hammer from 'lucide-react-native/icons/hammer';
import { useState, type ReactNode } from 'react';
import { IconTile, Row, RowGroup, RowValue, Section, type IconGlyph } from '../../../ui';

const COLLAPSED_ROW_COUNT = 2;

interface UpcomingCharge extends UpcomingInstallment {
  icon: IconGlyph;
  datePrefix: string;
}

function listUpcomingCharges({ duesSteps, upcomingInstallments }: Ledger): UpcomingCharge[] {
  const newDues = duesSteps.map(({ effectiveDate, duesCents }) => ({
    title: 'New dues',
    dueDate: effectiveDate,
    amountCents: duesCents,
    icon: CalendarClock,
    datePrefix: 'From',
  }));
  const installments = upcomingInstallments.map((installment) => ({
    ...installment,
    icon: Hammer,
    datePrefix: 'Due',
  }));
  return [...newDues, ...installments].sort((first, second) => first.dueDate.localeCompare(second.dueDate));
}

/** New dues, and installments that are not in the balance yet. Without any, it renders nothing. */
export function UpcomingCharges({ ledger }: { ledger: Ledger }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const charges = listUpcomingCharges(ledger);
  if (charges.length === 0) {
    return null;
  }
  const toggleAction = {
    label: isExpanded ? 'Show fewer' : `Show all ${charges.length}`,
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <Section title="Coming up" action={charges.length > COLLAPSED_ROW_COUNT ? toggleAction : undefined}>
      <RowGroup>
        {charges.slice(0, isExpanded ? undefined : COLLAPSED_ROW_COUNT).map((charge, index) => (
          <Row
            key={index}
            leading={<IconTile icon={charge.icon} tone="info" />}
            title={charge.title}
            subtitle={`${charge.datePrefix} ${formatRecentDate(charge.dueDate, ledger.today)}`}
            trailing={<RowValue value={formatCents(charge.amountCents)} />}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
