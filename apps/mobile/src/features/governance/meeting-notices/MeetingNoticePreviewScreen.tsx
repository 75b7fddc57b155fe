import { endpoints } from '@hoa/contract';
import type { ReactNode } from 'react';
import { useEndpointMutation, useEndpointQuery } from '../../../api/hooks';
import { useFeedback } from '../../../components/actions/use-feedback';
import { LetterPreviewScreen } from '../../../components/letters/LetterPreviewScreen';
import { UnsavedMeetingScreen } from '../../../components/screens/UnsavedMeetingScreen';
import { TenantGate } from '../../../components/voting/TenantGate';
import type { ScreenProps } from '../../../navigation/stack';
import { useMinutesSaveStatus } from '../../../outbox/minutes-drafts';

function NoticePreview({ navigation, route }: ScreenProps<'MeetingNoticePreview'>): ReactNode {
  const { meetingId, isOnPaper } = route.params;
  const { showSuccess } = useFeedback();
  const saveStatus = useMinutesSaveStatus(meetingId);
  const input = saveStatus === 'saved' ? { meetingId, isOnPaper } : null;
  const query = useEndpointQuery(endpoints.previewMeetingNotice, input);
  const sendMeetingNotice = useEndpointMutation(endpoints.sendMeetingNotice);

  async function sendNotice(previewHash: string | undefined): Promise<void> {
    const { isNew } = await sendMeetingNotice({ meetingId, isOnPaper, previewHash });
    showSuccess(isNew ? 'The notice is on its way.' : 'This notice has already gone out.');
    if (navigation.isFocused()) {
      navigation.popTo('Meeting', { meetingId });
    }
  }

  if (saveStatus === 'queued' || saveStatus === 'rejected') {
    return <UnsavedMeetingScreen saveStatus={saveStatus} />;
  }
  return <LetterPreviewScreen query={query} sendLabel="Send to every home" onSend={sendNotice} />;
}

export function MeetingNoticePreviewScreen(props: ScreenProps<'MeetingNoticePreview'>): ReactNode {
  const preview = <NoticePreview {...props} />;
  return props.route.params.hasRoll ? <TenantGate>{preview}</TenantGate> : preview;
}
