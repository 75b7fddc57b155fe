import { endpoints, formatUnitName, isDeliverableOnline, type NoticePreview } from '@hoa/contract';
import Lock from 'lucide-react-native/icons/lock';
import Mailbox from 'lucide-react-native/icons/mailbox';
import type { ReactNode } from 'react';
import { useEndpointMutation, useEndpointQuery } from '../../../api/hooks';
import { useAction } from '../../../components/actions/use-action';
import { useFeedback } from '../../../components/actions/use-feedback';
import { PdfPreviewButton } from '../../../components/files/PdfPreviewButton';
import { UnprintableCharactersBanner } from '../../../components/files/UnprintableCharactersBanner';
import { useCreateId } from '../../../components/forms/use-upsert';
import { NoticeDelivery } from '../../../components/notices/NoticeDelivery';
import { NoticeDeadline, NoticeLetter } from '../../../components/notices/NoticeLetter';
import { PhotoRecordSkeleton } from '../../../components/photos/PhotoRecordSkeleton';
import { QueryScreen } from '../../../components/screens/QueryScreen';
import { usePreviewCheck } from '../../../components/actions/use-preview-check';
import type { ScreenProps } from '../../../navigation/stack';
import { Badge, Banner, Footnote, TitleBlock } from '../../../ui';
import { IssueNoticeButton } from './ViolationFooter';

function PreviewContent({ preview }: { preview: NoticePreview }): ReactNode {
  return (
    <>
      <TitleBlock
        title={preview.category}
        subtitle={`Notice to ${formatUnitName(preview.unitLabel)}`}
        badge={<Badge label="Not issued yet" />}
      />
      {!isDeliverableOnline(preview.recipients) && (
        <Banner
          tone="warning"
          icon={Mailbox}
          title="You'll need to mail this one."
          message="Once it's issued, print the PDF and record the mailing."
        />
      )}
      <UnprintableCharactersBanner characters={preview.unprintableCharacters} />
      <NoticeDeadline cureBy={preview.cureBy} />
      <NoticeDelivery recipients={preview.recipients} />
      <NoticeLetter notice={preview} />
      <PdfPreviewButton url={preview.pdfUrl} title="Notice preview" />
      <Footnote icon={Lock} align="center">
        {"A notice can't be changed once it's issued."}
      </Footnote>
    </>
  );
}

export function NoticePreviewScreen({ navigation, route }: ScreenProps<'NoticePreview'>): ReactNode {
  const { violationId } = route.params;
  const { showSuccess } = useFeedback();
  const query = useEndpointQuery(endpoints.getNoticePreview, { violationId });
  const issueNotice = useEndpointMutation(endpoints.issueNotice);
  const id = useCreateId();
  const callWithPreviewHash = usePreviewCheck(query);
  const issueAction = useAction(async () => {
    const notice = await callWithPreviewHash((previewHash) => issueNotice({ id, violationId, previewHash }));
    const delivery = notice.needsMailing ? 'is ready to mail' : 'is on its way';
    showSuccess(`Notice ${notice.number} ${notice.id === id ? delivery : 'was already issued today'}.`);
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });
  return (
    <QueryScreen
      query={query}
      subject="the preview"
      skeleton={<PhotoRecordSkeleton />}
      renderFooter={() => (
        <IssueNoticeButton
          label="Issue this notice"
          isLoading={issueAction.isRunning}
          onPress={issueAction.run}
        />
      )}
    >
      {(preview) => <PreviewContent preview={preview} />}
    </QueryScreen>
  );
}
