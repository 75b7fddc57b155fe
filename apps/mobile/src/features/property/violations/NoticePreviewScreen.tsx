import { endpoints } from '@hoa/contract';
import type { ReactNode } from 'react';
import { useEndpointMutation, useEndpointQuery } from '../../../api/hooks';
import { useFeedback } from '../../../components/actions/use-feedback';
import { useCreateId } from '../../../components/forms/use-upsert';
import { LetterPreviewScreen } from '../../../components/letters/LetterPreviewScreen';
import type { ScreenProps } from '../../../navigation/stack';

export function NoticePreviewScreen({ navigation, route }: ScreenProps<'NoticePreview'>): ReactNode {
  const { violationId } = route.params;
  const { showSuccess } = useFeedback();
  const query = useEndpointQuery(endpoints.getNoticePreview, { violationId });
  const issueNotice = useEndpointMutation(endpoints.issueNotice);
  const id = useCreateId();

  async function sendNotice(previewHash: string | undefined): Promise<void> {
    const notice = await issueNotice({ id, violationId, previewHash });
    const delivery = notice.needsMailing ? 'is ready to mail' : 'is on its way';
    showSuccess(`Notice ${notice.number} ${notice.id === id ? delivery : 'was already issued today'}.`);
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return <LetterPreviewScreen query={query} sendLabel="Issue this notice" onSend={sendNotice} />;
}
