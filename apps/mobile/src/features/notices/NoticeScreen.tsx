import { endpoints } from '@hoa/contract';
import { useEffect, type ReactNode } from 'react';
import { useEndpointMutation, useEndpointQuery } from '../../api/hooks';
import { NoticeDelivery } from '../../components/notices/NoticeDelivery';
import { NoticeLetter } from '../../components/notices/NoticeLetter';
import { NoticeResponses } from '../../components/notices/NoticeResponses';
import { QueryScreen } from '../../components/screens/QueryScreen';
import type { ScreenProps } from '../../navigation/stack';
import { useIsOnline } from '../../services';
import { Footnote, Section } from '../../ui';
import { NoticeBanner } from './NoticeBanner';
import { NoticeFooter } from './NoticeFooter';
import { NoticePdfButtons } from './NoticePdfButtons';
import { NoticeTitle } from './NoticeTitle';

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

export function NoticeScreen({ route }: ScreenProps<'Notice'>): ReactNode {
  const { noticeId } = route.params;
  const query = useEndpointQuery(endpoints.getNotice, { noticeId });
  useReadReceipt(noticeId, query.data?.isUnread ?? false);
  return (
    <QueryScreen
      query={query}
      subject="this notice"
      renderFooter={(notice) => <NoticeFooter notice={notice} />}
    >
      {(notice) => (
        <>
          <NoticeTitle notice={notice} />
          <NoticeBanner notice={notice} />
          <NoticePdfButtons notice={notice} />
          <NoticeLetter notice={notice} />
          <Footnote>Issued by {notice.authorName} for the board.</Footnote>
          <NoticeResponses responses={notice.responses} />
          {!notice.isRecipient && (
            <Section title="Delivery">
              <NoticeDelivery recipients={notice.recipients} mailings={notice.mailings} />
            </Section>
          )}
        </>
      )}
    </QueryScreen>
  );
}
