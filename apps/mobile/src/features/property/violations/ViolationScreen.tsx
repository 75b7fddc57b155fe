import { endpoints, isViolationAwaitingCure, isViolationOpen } from '@hoa/contract';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { useEndpointQuery } from '../../../api/hooks';
import { NextStepBanner } from '../../../components/details/ProcessStatus';
import { StateLimitNote } from '../../../components/details/StateLimitNote';
import { LetterResponses } from '../../../components/letters/LetterResponses';
import { PhotoRecordSkeleton } from '../../../components/photos/PhotoRecordSkeleton';
import { RejectedItems } from '../../../components/requests/RejectedItems';
import { QueryScreen } from '../../../components/screens/QueryScreen';
import { ScrollAnchor } from '../../../components/screens/ScrollAnchor';
import { ViolationTimeline } from '../../../components/violations/ViolationTimeline';
import type { ScreenProps } from '../../../navigation/stack';
import { useUnsentItems } from '../../../outbox/use-outbox';
import { HeaderButton, HeaderRight } from '../../../ui';
import { EarlierViolations } from './EarlierViolations';
import { useNoticeCheck } from './use-notice-check';
import { ViolationActions } from './ViolationActions';
import { ViolationDetails } from './ViolationDetails';
import { ViolationFooter } from './ViolationFooter';
import { ViolationHistory } from './ViolationHistory';
import { ViolationPhotos } from './ViolationPhotos';
import { ViolationRecords } from './ViolationRecords';
import { ViolationTitle } from './ViolationTitle';

export function ViolationScreen({ navigation, route }: ScreenProps<'Violation'>): ReactNode {
  const { violationId } = route.params;
  const query = useEndpointQuery(endpoints.getViolation, { violationId });
  const unsentItems = useUnsentItems(violationId);
  const { failureCount, openPreview } = useNoticeCheck(violationId);
  const openEditor = (): void => navigation.navigate('ViolationEditor', { violationId });

  return (
    <QueryScreen
      query={query}
      subject="this violation"
      skeleton={<PhotoRecordSkeleton />}
      renderFooter={(violation) =>
        isViolationOpen(violation.status) && (
          <ViolationFooter violation={violation} onIssueNotice={() => openPreview(violation)} />
        )
      }
    >
      {(violation) => (
        <>
          {isViolationOpen(violation.status) && (
            <HeaderRight>
              <HeaderButton label="Edit" onPress={openEditor} />
            </HeaderRight>
          )}
          <ScrollAnchor count={failureCount}>
            <ViolationTitle violation={violation} />
          </ScrollAnchor>
          <RejectedItems items={unsentItems} />
          {violation.stage !== 'draft' && <NextStepBanner step={violation.nextStep} icon={Scale} />}
          <ViolationTimeline facts={violation.facts} />
          <LetterResponses responses={violation.responses} fixReports={violation.fixReports} />
          <ViolationPhotos violation={violation} areErrorsShown={failureCount > 0} onEdit={openEditor} />
          <ViolationDetails violation={violation} />
          <ViolationRecords violation={violation} onPreview={() => openPreview(violation)} />
          <ViolationActions violation={violation} />
          {isViolationAwaitingCure(violation.status) && (
            <StateLimitNote settings={violation.limitSettings} kinds={['fine', 'hearing']} />
          )}
          <EarlierViolations violations={violation.earlierViolations} />
          <ViolationHistory events={violation.history} />
        </>
      )}
    </QueryScreen>
  );
}
