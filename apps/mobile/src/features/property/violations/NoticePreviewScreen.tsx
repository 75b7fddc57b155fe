import { endpoints, type NoticePreview, type NoticeSummary } from '@hoa/contract';
import type { ReactNode } from 'react';
import { useEndpointMutation, useEndpointQuery } from '../../../api/hooks';
import { useFeedback } from '../../../components/actions/use-feedback';
import { useCreateId } from '../../../components/forms/use-upsert';
import { LetterPreviewScreen } from '../../../components/letters/LetterPreviewScreen';
import type { ScreenProps } from '../../../navigation/stack';

function describeDelivery({ needsMailing }: NoticeSummary, preview: NoticePreview | undefined): string {
  if (!needsMailing) {
    return 'is on its way';
  }
  // Only the daily e-mail limit puts a notice in To mail when its preview needed no paper.
  return preview?.paperReason === null ? 'is issued, but its e-mail is on hold' : 'is ready to mail';
}

export function NoticePreviewScreen({ navigation, route }: ScreenProps<'NoticePreview'>): ReactNode {
  const { violationId } = route.params;
  const { showSuccess } = useFeedback();
  const query = useEndpointQuery(endpoints.getNoticePreview, { violationId });
  const issueNotice = useEndpointMutation(endpoints.issueNotice);
  const id = useCreateId();

  async function sendNotice(previewHash: string | undefined): Promise<void> {
    const notice = await issueNotice({ id, violationId, previewHash });
    const delivery = describeDelivery(notice, query.data);
    showSuccess(`Notice ${notice.number} ${notice.id === id ? delivery : 'was already issued today'}.`);
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return <LetterPreviewScreen query={query} sendLabel="Issue this notice" onSend={sendNotice} />;
}
