import type { BoardDashboard } from '@hoa/contract';
import type { ReactNode } from 'react';
import { NoticeRow } from '../../components/NoticeRow';
import { ViolationRow } from '../../components/ViolationRow';
import { RowSection } from './RowSection';
import { buildSeeAllAction } from './see-all-action';
import { useBoardTabs } from './use-board-tabs';

export function ViolationSections({ dashboard }: { dashboard: BoardDashboard }): ReactNode {
  const { violationsAwaitingAction, noticesToMail } = dashboard;
  const { openViolations } = useBoardTabs();
  return (
    <>
      <RowSection
        title="Violations awaiting action"
        action={buildSeeAllAction(violationsAwaitingAction, openViolations)}
        emptyMessage="No violations need you."
      >
        {violationsAwaitingAction.items.map((violation) => (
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
