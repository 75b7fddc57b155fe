import { formatRecentDate, formatUnitName, joinDetails, type BoardDashboard } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { NEEDS_MAILING_BADGE } from '../../../components/letters/letter-appearance';
import { ViolationRow } from '../../../components/violations/ViolationRow';
import { BadgeRow } from '../../../components/rows/BadgeRow';
import { isOnReportCard } from './board-totals';
import { buildSeeAllAction, RowSection } from './RowSection';
import { useBoardTabs } from './use-board-tabs';

export function ViolationSections({ dashboard }: { dashboard: BoardDashboard }): ReactNode {
  const { violationsAwaitingAction, noticesToMail } = dashboard;
  const navigation = useNavigation();
  const { openViolations } = useBoardTabs();
  // A record that is on the report's card, or whose notice is listed for mailing, gets no second row.
  const notices = noticesToMail.items.filter(
    ({ id, violationId }) => !isOnReportCard(dashboard, id) && !isOnReportCard(dashboard, violationId),
  );
  const violations = violationsAwaitingAction.items.filter(
    ({ id }) =>
      !isOnReportCard(dashboard, id) && !noticesToMail.items.some((notice) => notice.violationId === id),
  );
  return (
    <>
      <RowSection
        title="Violations awaiting action"
        action={buildSeeAllAction(violationsAwaitingAction, openViolations)}
        emptyMessage={violationsAwaitingAction.count === 0 ? 'No violations need you.' : undefined}
      >
        {violations.map((violation) => (
          <ViolationRow key={violation.id} violation={violation} />
        ))}
      </RowSection>
      <RowSection
        title="Notices to mail"
        action={{ label: 'Print', onPress: () => navigation.navigate('ToMail') }}
      >
        {notices.map((notice) => (
          <BadgeRow
            key={notice.id}
            icon={Mail}
            title={notice.category}
            subtitle={joinDetails([
              formatUnitName(notice.unitLabel),
              `Issued ${formatRecentDate(notice.issuedOn, dashboard.today)}`,
            ])}
            badge={NEEDS_MAILING_BADGE}
            onPress={() => navigation.navigate('Letter', { letterId: notice.id })}
          />
        ))}
      </RowSection>
    </>
  );
}
