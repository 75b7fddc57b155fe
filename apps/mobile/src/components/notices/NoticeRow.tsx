import {
  canViewBoardRecords,
  formatRecentDate,
  formatUnitName,
  isViolationOpen,
  joinDetails,
  type NoticeSummary,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useMembership } from '../../session/contexts';
import { BadgeRow } from '../rows/BadgeRow';
import { getNoticeBadge } from './violation-appearance';

interface NoticeRowProps {
  notice: NoticeSummary & { isUnread?: boolean };
  /** For a row among other kinds of record. The category then moves to the subtitle. */
  title?: string;
}

export function NoticeRow({ notice, title }: NoticeRowProps): ReactNode {
  const navigation = useNavigation();
  const membership = useMembership();
  const { units, today } = membership;
  const details = [
    (canViewBoardRecords(membership) || units.length > 1) && formatUnitName(notice.unitLabel),
    title !== undefined && notice.category,
    isViolationOpen(notice.violationStatus)
      ? `Fix by ${formatRecentDate(notice.cureBy, today)}`
      : `Issued ${formatRecentDate(notice.issuedOn, today)}`,
  ];
  return (
    <BadgeRow
      icon={Mail}
      title={title ?? notice.category}
      subtitle={joinDetails(details)}
      badge={getNoticeBadge(notice)}
      onPress={() => navigation.navigate('Notice', { noticeId: notice.id })}
    />
  );
}
