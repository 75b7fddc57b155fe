import { endpoints, isViolationOpen, TENANT_COPY_EXPLANATION, type Notice } from '@hoa/contract';
import Mail from 'lucide-react-native/icons/mail';
import { useEffect, type ReactNode } from 'react';
import { useEndpointMutation, useEndpointQuery } from '../../../api/hooks';
import { DeliveryPoller } from '../../../components/details/DeliveryStatus';
import { NoticeDelivery } from '../../../components/notices/NoticeDelivery';
import { NoticeDeadline, NoticeLetter } from '../../../components/notices/NoticeLetter';
import { NoticeResponses } from '../../../components/notices/NoticeResponses';
import { PhotoRecordSkeleton } from '../../../components/photos/PhotoRecordSkeleton';
import { QueryScreen } from '../../../components/screens/QueryScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { useIsOnline } from '../../../services';
import { Banner, Footnote, Section, useIsLargeText } from '../../../ui';
import { NoticeBanner } from './NoticeBanner';
import { NoticeFooter } from './NoticeFooter';
import { NoticePdfButtons } from './NoticePdfButtons';
import { NoticeTitle } from './NoticeTitle';
import { TenantCopies } from './TenantCopies';

function useReadReceipt(noticeId: string, isUnread: boolean): void {
  const isOnline = useIsOnline();
  const markNoticeRead = useEndpointMutation(endpoints.markNoticeRead);
  useEffect(() => {
    if (isUnread && isOnline) {
      // After a failure the notice stays unread, and the next visit tries again.
      markNoticeRead({ noticeId }).catch(() => undefined);
    }
  }, [isOnline, isUnread, markNoticeRead, noticeId]);
}

function isDeliveryPending({ isRecipient, recipients, tenants }: Notice): boolean {
  const shownAddressees = isRecipient ? tenants : [...recipients, ...tenants];
  return shownAddressees.some(({ emailStatus }) => emailStatus === 'sending');
}

function NoticeContent({ notice }: { notice: Notice }): ReactNode {
  return (
    <>
      <NoticeTitle notice={notice} />
      {notice.isTenantCopy && (
        <Banner tone="info" icon={Mail} title="This is your copy." message={TENANT_COPY_EXPLANATION} />
      )}
      <NoticeBanner notice={notice} />
      {isViolationOpen(notice.violationStatus) && <NoticeDeadline cureBy={notice.cureBy} />}
      <NoticePdfButtons notice={notice} />
      {!notice.isRecipient && !notice.isTenantCopy && (
        <Section title="Delivery">
          <NoticeDelivery recipients={notice.recipients} mailings={notice.mailings} />
        </Section>
      )}
      <TenantCopies notice={notice} />
      <NoticeResponses responses={notice.responses} />
      <NoticeLetter notice={notice} />
      <Footnote>Issued by {notice.authorName} for the board.</Footnote>
    </>
  );
}

export function NoticeScreen({ route }: ScreenProps<'Notice'>): ReactNode {
  const { noticeId } = route.params;
  const query = useEndpointQuery(endpoints.getNotice, { noticeId });
  const isLargeText = useIsLargeText();
  useReadReceipt(noticeId, query.data?.isUnread ?? false);
  // With large text, a fixed footer would cover nearly half of the letter.
  return (
    <QueryScreen
      query={query}
      subject="this notice"
      skeleton={<PhotoRecordSkeleton />}
      renderFooter={(notice) => !isLargeText && !notice.isTenantCopy && <NoticeFooter notice={notice} />}
    >
      {(notice) => (
        <>
          <NoticeContent notice={notice} />
          {isDeliveryPending(notice) && <DeliveryPoller onPoll={query.refresh} />}
          {isLargeText && !notice.isTenantCopy && <NoticeFooter notice={notice} />}
        </>
      )}
    </QueryScreen>
  );
}
