import {
  BALLOT_TYPE_LABELS,
  endpoints,
  formatCount,
  formatInstant,
  formatThreshold,
  joinDetails,
  VOTE_WEIGHTING_LABELS,
  type OpeningPreview,
} from '@hoa/contract';
import Mailbox from 'lucide-react-native/icons/mailbox';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useEndpointMutation, useEndpointQuery } from '../../../api/hooks';
import { OnlineButton } from '../../../components/actions/OnlineButton';
import { useAction } from '../../../components/actions/use-action';
import { useFeedback } from '../../../components/actions/use-feedback';
import { usePreviewCheck } from '../../../components/actions/use-preview-check';
import { QueryScreen } from '../../../components/screens/QueryScreen';
import { TenantGate } from '../../../components/voting/TenantGate';
import type { ScreenProps } from '../../../navigation/stack';
import { useMembership } from '../../../session/contexts';
import { Banner, DetailRow, RowGroup, TitleBlock } from '../../../ui';
import { QuestionList } from './QuestionList';

function OpeningSummary({ preview }: { preview: OpeningPreview }): ReactNode {
  const { timeZone } = useMembership();
  const { noEmailCount, quorumPercent, refusalMessage } = preview;
  return (
    <>
      <TitleBlock title={preview.title} subtitle="The questions can't change after this." />
      {refusalMessage !== null && <Banner tone="danger" title={refusalMessage} />}
      {noEmailCount > 0 && (
        <Banner
          tone="warning"
          icon={Mailbox}
          title={`${formatCount(noEmailCount, 'home has', 'homes have')} no e-mail address.`}
          message="Unless voting closes today, their ballots will wait in To mail."
        />
      )}
      <RowGroup>
        <DetailRow label="Goes to" value={formatCount(preview.eligibleCount, 'home')} />
        <DetailRow
          label="Ballots"
          value={joinDetails([
            BALLOT_TYPE_LABELS[preview.ballotType],
            preview.isPaperOnly && 'On paper only',
          ])}
        />
        <DetailRow label="Votes" value={VOTE_WEIGHTING_LABELS[preview.voteWeighting]} />
        <DetailRow label="Quorum" value={quorumPercent === 0 ? 'None' : formatThreshold(quorumPercent)} />
        <DetailRow label="Closes" value={formatInstant(preview.closesAt, timeZone, 'dateTime')} />
      </RowGroup>
      <QuestionList questions={preview.questions} />
    </>
  );
}

function OpeningReview({ navigation, route }: ScreenProps<'OpenElection'>): ReactNode {
  const { showSuccess } = useFeedback();
  const query = useEndpointQuery(endpoints.previewElectionOpening, route.params);
  const openElection = useEndpointMutation(endpoints.openElection);
  const callWithPreviewHash = usePreviewCheck(query);
  const openAction = useAction(async () => {
    await callWithPreviewHash((previewHash) => openElection({ ...route.params, previewHash }));
    showSuccess('Voting is open.');
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });
  return (
    <QueryScreen
      query={query}
      subject="the preview"
      renderFooter={({ refusalMessage }) => (
        <OnlineButton
          label="Open voting"
          icon={Send}
          offlineReason="Connect to the internet to open voting."
          isDisabled={refusalMessage !== null}
          isLoading={openAction.isRunning}
          onPress={openAction.run}
        />
      )}
    >
      {(preview) => <OpeningSummary preview={preview} />}
    </QueryScreen>
  );
}

export function OpenElectionScreen(props: ScreenProps<'OpenElection'>): ReactNode {
  return (
    <TenantGate>
      <OpeningReview {...props} />
    </TenantGate>
  );
}
