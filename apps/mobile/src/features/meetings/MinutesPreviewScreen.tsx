import {
  endpoints,
  formatInstant,
  formatMeetingTitle,
  getCalendarDate,
  joinDetails,
  type MinutesPreview,
} from '@hoa/contract';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import { useEndpointMutation, useEndpointQuery } from '../../api/hooks';
import { ArticleSkeleton } from '../../components/ArticleSkeleton';
import { PdfPreviewButton } from '../../components/files/PdfPreviewButton';
import { OnlineButton } from '../../components/OnlineButton';
import { QueryScreen } from '../../components/screens/QueryScreen';
import { useConfirmedAction } from '../../components/use-action';
import { useFeedback } from '../../components/use-feedback';
import type { ScreenProps } from '../../navigation/stack';
import { useMinutesSaveStatus } from '../../outbox/minutes/use-drafts';
import { useMembership } from '../../session/contexts';
import { Banner, EmptyState, ScrollScreen, TitleBlock } from '../../ui';
import { PublicMinutesSections } from './PublicMinutesSections';

function PreviewContent({ preview }: { preview: MinutesPreview }): ReactNode {
  const { date, location, pdfUrl } = preview;
  const { timeZone, today } = useMembership();
  const warnings = [
    getCalendarDate(date, timeZone) > today && "This meeting hasn't happened yet.",
    preview.minutesText === '' && 'No minutes are written.',
    preview.attendees.length === 0 && 'Nobody is marked present.',
  ].filter(Boolean);
  return (
    <>
      <TitleBlock
        title={formatMeetingTitle(date, timeZone)}
        subtitle={joinDetails([formatInstant(date, timeZone, 'dateTime'), location])}
      />
      <Banner tone="info" icon={Eye} title="This is what residents will read." />
      {warnings.length > 0 && (
        <Banner tone="warning" title="Before you publish" message={warnings.join('\n')} />
      )}
      <PublicMinutesSections minutes={preview} />
      <PdfPreviewButton url={pdfUrl} title="Draft minutes" />
    </>
  );
}

const UNSAVED_STATES = {
  queued: {
    icon: CloudOff,
    message: "It's safe on this phone. You can preview and publish once it has been saved.",
  },
  rejected: { icon: CircleAlert, message: "It's safe on this phone. Go back to Minutes to review it." },
};

export function MinutesPreviewScreen({ navigation, route }: ScreenProps<'MinutesPreview'>): ReactNode {
  const { meetingId } = route.params;
  const { showSuccess } = useFeedback();
  const saveStatus = useMinutesSaveStatus(meetingId);
  // The preview waits for the last keystroke to be saved, so that publishing cannot omit it.
  const query = useEndpointQuery(endpoints.getMinutesPreview, saveStatus === 'saved' ? { meetingId } : null);
  const publishMeeting = useEndpointMutation(endpoints.publishMeeting);
  const confirmation = {
    title: 'Publish these minutes?',
    message: "Everyone can read them in Documents, and they can't be changed afterwards.",
    confirmLabel: 'Publish',
  };
  const publishAction = useConfirmedAction(confirmation, async (previewHash: string) => {
    await publishMeeting({ meetingId, previewHash });
    showSuccess('Minutes published.');
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  if (saveStatus === 'queued' || saveStatus === 'rejected') {
    return (
      <ScrollScreen>
        <EmptyState
          {...UNSAVED_STATES[saveStatus]}
          tone="warning"
          title="Your latest text isn't saved yet."
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      </ScrollScreen>
    );
  }
  return (
    <QueryScreen
      query={query}
      subject="the preview"
      skeleton={<ArticleSkeleton />}
      renderFooter={({ previewHash }) => (
        <OnlineButton
          label="Publish to residents"
          offlineReason="Connect to the internet to publish."
          isLoading={publishAction.isRunning}
          onPress={() => publishAction.run(previewHash)}
        />
      )}
    >
      {(preview) => <PreviewContent preview={preview} />}
    </QueryScreen>
  );
}
