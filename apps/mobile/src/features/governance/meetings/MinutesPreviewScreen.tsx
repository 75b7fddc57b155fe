import {
  endpoints,
  formatInstant,
  formatMeetingTitle,
  formatNames,
  getCalendarDate,
  joinDetails,
  type MinutesPreview,
} from '@hoa/contract';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import { useEndpointMutation, useEndpointQuery } from '../../../api/hooks';
import { OnlineButton } from '../../../components/actions/OnlineButton';
import { useAction } from '../../../components/actions/use-action';
import { useFeedback } from '../../../components/actions/use-feedback';
import { usePreviewCheck } from '../../../components/actions/use-preview-check';
import { PdfPreviewButton } from '../../../components/files/PdfPreviewButton';
import { UnprintableCharactersBanner } from '../../../components/files/UnprintableCharactersBanner';
import { ArticleSkeleton } from '../../../components/screens/ArticleSkeleton';
import { QueryScreen } from '../../../components/screens/QueryScreen';
import { UnsavedMeetingScreen } from '../../../components/screens/UnsavedMeetingScreen';
import type { Confirmation } from '../../../interfaces/dialogs';
import type { ScreenProps } from '../../../navigation/stack';
import { useMinutesSaveStatus } from '../../../outbox/minutes-drafts';
import { useServices } from '../../../services';
import { useMembership } from '../../../session/contexts';
import { Banner, TitleBlock } from '../../../ui';
import { ConfidentialMentions } from './ConfidentialMentions';
import { PublicMinutesSections } from './PublicMinutesSections';

function PreviewContent({ preview }: { preview: MinutesPreview }): ReactNode {
  const { date, location, pdfUrl } = preview;
  const { timeZone, today } = useMembership();
  const warnings = [
    getCalendarDate(date, timeZone) > today && "This meeting hasn't happened yet.",
    preview.minutesText === '' && 'No minutes are written.',
    preview.attendees.length === 0 && preview.quorumSummary === null && 'Nobody is marked present.',
    ...preview.elections.map(({ title, result }) => result === null && `“${title}” has no result yet.`),
  ].filter(Boolean);
  return (
    <>
      <TitleBlock
        title={formatMeetingTitle(preview, timeZone)}
        subtitle={joinDetails([formatInstant(date, timeZone, 'dateTime'), location])}
      />
      <ConfidentialMentions mentions={preview.confidentialMentions} />
      <UnprintableCharactersBanner characters={preview.unprintableCharacters} />
      {warnings.length > 0 && (
        <Banner tone="warning" title="Before you publish" message={warnings.join('\n')} />
      )}
      <Banner tone="info" icon={Eye} title="This is what residents will read." />
      <PublicMinutesSections minutes={preview} />
      <PdfPreviewButton url={pdfUrl} title="Draft minutes" />
    </>
  );
}

function buildConfirmation({ confidentialMentions }: MinutesPreview): Confirmation {
  const consequence = 'Owners can read them in Documents right away. To change them, you must withdraw them.';
  if (confidentialMentions.length === 0) {
    return { title: 'Publish these minutes?', message: consequence, confirmLabel: 'Publish' };
  }
  const names = [...new Set(confidentialMentions.flatMap((mention) => mention.names))];
  return {
    title: 'Publish with these names?',
    message: `The minutes name ${formatNames(names)}, from a confidential item. ${consequence}`,
    confirmLabel: 'Publish anyway',
    isDestructive: true,
  };
}

export function MinutesPreviewScreen({ navigation, route }: ScreenProps<'MinutesPreview'>): ReactNode {
  const { meetingId } = route.params;
  const { showSuccess } = useFeedback();
  const saveStatus = useMinutesSaveStatus(meetingId);
  // The preview waits for the last change to be saved, so that publishing cannot omit it.
  const query = useEndpointQuery(endpoints.getMinutesPreview, saveStatus === 'saved' ? { meetingId } : null);
  const publishMeeting = useEndpointMutation(endpoints.publishMeeting);
  const callWithPreviewHash = usePreviewCheck(query);
  const { dialogs } = useServices();
  const publishAction = useAction(async (preview: MinutesPreview) => {
    if (!(await dialogs.requestConfirmation(buildConfirmation(preview)))) {
      return;
    }
    await callWithPreviewHash((previewHash) => publishMeeting({ meetingId, previewHash }));
    showSuccess('Minutes published.');
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  if (saveStatus === 'queued' || saveStatus === 'rejected') {
    return <UnsavedMeetingScreen saveStatus={saveStatus} />;
  }
  return (
    <QueryScreen
      query={query}
      subject="the preview"
      skeleton={<ArticleSkeleton />}
      renderFooter={(preview) => (
        <OnlineButton
          label="Publish to residents"
          offlineReason="Connect to the internet to publish."
          isLoading={publishAction.isRunning}
          onPress={() => publishAction.run(preview)}
        />
      )}
    >
      {(preview) => <PreviewContent preview={preview} />}
    </QueryScreen>
  );
}
