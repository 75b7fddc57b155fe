import type { BoardDashboard } from '@hoa/contract';
import type { ReactNode } from 'react';
import { NoticeRow } from '../../../components/notices/NoticeRow';
import { ViolationRow } from '../../../components/notices/ViolationRow';
import { buildSeeAllAction, RowSection } from './RowSection';
import { useBoardTabs } from './use-board-tabs';

export function ViolationSections({ dashboard }: { dashboard: BoardDashboard }): ReactNode {
  const { violationsAwaitingAction, noticesToMail } = dashboard;
  const { openViolations } = useBoardTabs();
  // A violation whose notice is listed for mailing gets no second row.
  const violations = violationsAwaitingAction.items.filter(
    ({ id }) => !noticesToMail.items.some((notice) => notice.violationId === id),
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
      <RowSection title="Notices to mail" action={buildSeeAllAction(noticesToMail, openViolations)}>
        {noticesToMail.items.map((notice) => (
          <NoticeRow key={notice.id} notice={notice} />
        ))}
      </RowSection>
    </>
  );
}
