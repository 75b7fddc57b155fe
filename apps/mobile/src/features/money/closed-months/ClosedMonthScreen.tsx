import {
  endpoints,
  formatInstant,
  formatMonth,
  getTreasurerReportTitle,
  type ClosedMonth,
  type ReportAudience,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Share from 'lucide-react-native/icons/share';
import Users from 'lucide-react-native/icons/users';
import { useLayoutEffect, type ReactNode } from 'react';
import { useEndpointQuery } from '../../../api/hooks';
import { ActionList } from '../../../components/actions/ActionList';
import { DoneButton } from '../../../components/actions/DoneButton';
import { StatusHeader } from '../../../components/details/StatusHeader';
import { FileRow } from '../../../components/files/FileRow';
import { useOpenFile, useShareFile, type RemoteFile } from '../../../components/files/use-remote-file';
import { QueryScreen } from '../../../components/screens/QueryScreen';
import { StatusSkeleton } from '../../../components/screens/StatusSkeleton';
import type { ScreenProps } from '../../../navigation/stack';
import { useMembership } from '../../../session/contexts';
import { ActionMenu, Button, Footnote, HeaderRight, RowGroup } from '../../../ui';
import { MonthFigureRows, ReserveFigureSection } from './MonthFigureRows';
import { ReviewRow } from './ReviewRow';
function describeBankAccounts(count: number): string {
  const names: Record<number, string> = { 1: 'Your account', 2: 'Both accounts' };
  return `${names[count] ?? `All ${count} accounts`}, to the cent.`;
}

function getReportFile({ month, pdfUrl, ownerPdfUrl }: ClosedMonth, audience: ReportAudience): RemoteFile {
  return {
    url: audience === 'board' ? pdfUrl : ownerPdfUrl,
    title: getTreasurerReportTitle(month, audience),
    extension: 'pdf',
  };
}

function ShareMenu({ closedMonth }: { closedMonth: ClosedMonth }): ReactNode {
  const { run } = useShareFile();
  const actions = [
    { label: "The board's report", icon: Lock, onPress: () => run(getReportFile(closedMonth, 'board')) },
    { label: "The owners' copy", icon: Users, onPress: () => run(getReportFile(closedMonth, 'owners')) },
  ];
  return (
    <HeaderRight>
      <ActionMenu icon={Share} label="Share" actions={actions} />
    </HeaderRight>
  );
}

function ReportRow({ closedMonth }: { closedMonth: ClosedMonth }): ReactNode {
  const { timeZone } = useMembership();
  const { meeting, reopening } = closedMonth;
  const agendaText =
    meeting === null
      ? 'For the board'
      : `On the agenda for ${formatInstant(meeting.date, timeZone, 'short')}`;
  return (
    <FileRow
      icon={FileText}
      title="Treasurer's report"
      subtitle={reopening === null ? agendaText : 'As it was before the reopening'}
      file={getReportFile(closedMonth, 'board')}
      action={useOpenFile()}
    />
  );
}

function ReopenedMonth({
  closedMonth,
  reopening,
}: {
  closedMonth: ClosedMonth;
  reopening: NonNullable<ClosedMonth['reopening']>;
}): ReactNode {
  const { timeZone } = useMembership();
  return (
    <>
      <StatusHeader
        icon={LockOpen}
        tone="warning"
        title={`${formatMonth(closedMonth.month)} was reopened`}
        message={`By ${reopening.authorName} on ${formatInstant(reopening.reopenedAt, timeZone, 'medium')}: ${reopening.reason}`}
      />
      <RowGroup>
        <ReportRow closedMonth={closedMonth} />
      </RowGroup>
    </>
  );
}

function ClosedMonthContent({ closedMonth }: { closedMonth: ClosedMonth }): ReactNode {
  const { navigate } = useNavigation();
  const { timeZone } = useMembership();
  const { id: closedMonthId, month, figures } = closedMonth;
  const reopenAction = {
    label: `Reopen ${formatMonth(month)}`,
    icon: LockOpen,
    onPress: () => navigate('ReopenMonth', { closedMonthId, month }),
  };
  return (
    <>
      <ShareMenu closedMonth={closedMonth} />
      <StatusHeader
        icon={Check}
        title={`${formatMonth(month)} matches the bank`}
        message={describeBankAccounts(closedMonth.bankAccountCount)}
      />
      <MonthFigureRows month={month} figures={figures} />
      <RowGroup>
        <ReportRow closedMonth={closedMonth} />
        <ReviewRow closedMonth={closedMonth} />
        <FileRow
          icon={Users}
          title="Owners' copy"
          subtitle="In their app, without names"
          file={getReportFile(closedMonth, 'owners')}
          action={useOpenFile()}
        />
      </RowGroup>
      <ReserveFigureSection month={month} figures={figures} />
      <ActionList actions={closedMonth.canReopen ? [reopenAction] : []} />
      <Footnote align="center">{`Closed by ${closedMonth.authorName} on ${formatInstant(closedMonth.createdAt, timeZone, 'medium')}.`}</Footnote>
    </>
  );
}

export function ClosedMonthScreen({ navigation, route }: ScreenProps<'ClosedMonth'>): ReactNode {
  const query = useEndpointQuery(endpoints.getClosedMonth, route.params);
  const month = query.data?.month;
  useLayoutEffect(() => {
    navigation.setOptions({ title: month === undefined ? 'Closed month' : formatMonth(month, 'monthYear') });
  }, [navigation, month]);
  return (
    <QueryScreen
      query={query}
      subject="this month"
      skeleton={<StatusSkeleton />}
      renderFooter={(closedMonth) =>
        closedMonth.canReview ? (
          <Button
            label="Review the report"
            onPress={() => navigation.navigate('ReviewMonth', { closedMonth })}
          />
        ) : (
          <DoneButton />
        )
      }
    >
      {(closedMonth) =>
        closedMonth.reopening === null ? (
          <ClosedMonthContent closedMonth={closedMonth} />
        ) : (
          <ReopenedMonth closedMonth={closedMonth} reopening={closedMonth.reopening} />
        )
      }
    </QueryScreen>
  );
}
