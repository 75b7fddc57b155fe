import {
  canManageCommunity,
  describeLetterOutcome,
  endpoints,
  LETTER_POLICIES,
  type LetterDetail,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import Wallet from 'lucide-react-native/icons/wallet';
import { useEffect, type ReactNode } from 'react';
import { useEndpointMutation, useEndpointQuery } from '../../../api/hooks';
import { DeliveryPoller } from '../../../components/details/DeliveryStatus';
import { AttachmentList } from '../../../components/files/attachments';
import { LetterKeyFacts, LetterText } from '../../../components/letters/LetterContent';
import { LetterResponses } from '../../../components/letters/LetterResponses';
import { PhotoRecordSkeleton } from '../../../components/photos/PhotoRecordSkeleton';
import { QueryScreen } from '../../../components/screens/QueryScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { useIsOnline } from '../../../services';
import { useMembership } from '../../../session/contexts';
import { Banner, Footnote, IconTile, Row, RowGroup, useIsLargeText } from '../../../ui';
import { LetterActions, LetterDeliverySection, LetterHistory } from './LetterBoardSections';
import { LetterFooter } from './LetterFooter';
import { LetterBanners, LetterPdfButtons, LetterTitle } from './LetterHeader';
import { OwnerProgress } from './OwnerProgress';
import { TenantCopies } from './TenantCopies';

/** An owner's first visit is recorded even without an unread mark, since it proves delivery. */
function useReadReceipt(letterId: string, letter: LetterDetail | undefined): void {
  const isOnline = useIsOnline();
  const markLetterRead = useEndpointMutation(endpoints.markLetterRead);
  const needsReceipt =
    letter !== undefined && (letter.isUnread || (letter.isRecipient && letter.openedOn === null));
  useEffect(() => {
    if (needsReceipt && isOnline) {
      // After a failure the letter stays unread, and the next visit tries again.
      markLetterRead({ letterId }).catch(() => undefined);
    }
  }, [isOnline, letterId, markLetterRead, needsReceipt]);
}

function isDeliveryPending({ recipients, tenants }: LetterDetail): boolean {
  return [...recipients, ...tenants].some(({ emailStatus }) => emailStatus === 'sending');
}

/** A letter is frozen, so it links to the screen that says where its matter stands today. */
function MatterLink({ letter: { kind, matterId, unitId } }: { letter: LetterDetail }): ReactNode {
  const { navigate } = useNavigation();
  switch (kind) {
    case 'application_decision':
      return (
        <RowGroup>
          <Row
            title="Open the application"
            leading={<IconTile icon={PencilRuler} tone="primary" />}
            onPress={() => navigate('Application', { applicationId: matterId }, { pop: true })}
          />
        </RowGroup>
      );
    case 'past_due_letter':
    case 'final_notice':
    case 'payment_plan':
      return (
        <RowGroup>
          <Row
            title="Open the account"
            subtitle="What is left to pay today"
            leading={<IconTile icon={Wallet} tone="primary" />}
            onPress={() => navigate('DebtCollection', { unitId, ownershipId: matterId }, { pop: true })}
          />
        </RowGroup>
      );
    default:
      return null;
  }
}

function LetterSections({
  letter,
  onPoll,
}: {
  letter: LetterDetail;
  onPoll: () => Promise<void>;
}): ReactNode {
  const isBoardView = canManageCommunity(useMembership());
  const hasProgress = letter.isRecipient && LETTER_POLICIES[letter.kind].isAboutViolation === true;
  const progressQuery = useEndpointQuery(
    endpoints.getViolationProgress,
    hasProgress ? { letterId: letter.id } : null,
  );
  const progress = progressQuery.data;
  // The progress has the current deadline, which a hearing or the board may have moved since the letter.
  const deadline = describeLetterOutcome(letter) === null && progress === undefined ? letter.deadline : null;
  return (
    <>
      <LetterTitle letter={letter} />
      <LetterBanners letter={letter} />
      {progress && <OwnerProgress letter={letter} facts={progress.facts} />}
      {progressQuery.status === 'error' && (
        <Banner
          tone="warning"
          title="Couldn't load where this stands."
          action={{ label: 'Retry', onPress: () => void progressQuery.refresh() }}
        />
      )}
      <LetterKeyFacts
        deadline={deadline}
        details={letter.details}
        isDelivered={letter.deliveredOn !== null}
      />
      <MatterLink letter={letter} />
      <LetterPdfButtons letter={letter} />
      {isBoardView && <LetterDeliverySection letter={letter} />}
      <TenantCopies letter={letter} />
      <LetterResponses responses={letter.responses} fixReports={progress?.fixReports} />
      <LetterText letter={letter} />
      <AttachmentList attachments={letter.attachments} />
      {letter.authorName !== null && <Footnote>Issued by {letter.authorName} for the board.</Footnote>}
      <LetterHistory events={letter.history} />
      {isBoardView && <LetterActions letter={letter} />}
      {isBoardView && isDeliveryPending(letter) && <DeliveryPoller onPoll={onPoll} />}
    </>
  );
}

export function LetterScreen({ route }: ScreenProps<'Letter'>): ReactNode {
  const { letterId } = route.params;
  const query = useEndpointQuery(endpoints.getLetter, { letterId });
  const isLargeText = useIsLargeText();
  useReadReceipt(letterId, query.data);
  // With large text, a fixed footer would cover nearly half of the letter.
  return (
    <QueryScreen
      query={query}
      subject="this letter"
      skeleton={<PhotoRecordSkeleton />}
      renderFooter={(letter) => !isLargeText && !letter.isTenantCopy && <LetterFooter letter={letter} />}
    >
      {(letter) => (
        <>
          <LetterSections letter={letter} onPoll={query.refresh} />
          {isLargeText && !letter.isTenantCopy && <LetterFooter letter={letter} />}
        </>
      )}
    </QueryScreen>
  );
}
