import { formatDate, formatUnitName, joinDetails, type Notice } from '@hoa/contract';
import type { ReactNode } from 'react';
import { getNoticeBadge } from '../../../components/notices/violation-appearance';
import { Badge, TitleBlock } from '../../../ui';

export function NoticeTitle({ notice }: { notice: Notice }): ReactNode {
  const badge = getNoticeBadge(notice);
  const details = [
    `Notice ${notice.number}`,
    formatDate(notice.issuedOn, 'medium'),
    formatUnitName(notice.unitLabel),
  ];
  return (
    <TitleBlock
      title={notice.category}
      subtitle={joinDetails(details)}
      badge={badge && <Badge {...badge} />}
    />
  );
}
