import { endpoints, isViolationOpen } from '@hoa/contract';
import type { ReactNode } from 'react';
import { useEndpointQuery } from '../../api/hooks';
import { NoticeResponses } from '../../components/notices/NoticeResponses';
import { QueryScreen } from '../../components/screens/QueryScreen';
import type { ScreenProps } from '../../navigation/stack';
import { HeaderButton, HeaderRight } from '../../ui';
import { EarlierViolations } from './EarlierViolations';
import { ScrollTarget } from './ScrollTarget';
import { useNoticeCheck } from './use-notice-check';
import { useViolationPhotos } from './use-violation-photos';
import { ViolationActions } from './ViolationActions';
import { ViolationBanner } from './ViolationBanner';
import { ViolationFacts } from './ViolationFacts';
import { ViolationFooter } from './ViolationFooter';
import { ViolationHistory } from './ViolationHistory';
import { ViolationPhotos } from './ViolationPhotos';
import { ViolationRecords } from './ViolationRecords';
import { ViolationTitle } from './ViolationTitle';

function ViolationDetail({ navigation, route }: ScreenProps<'Violation'>): ReactNode {
  const { violationId, newPhotos } = route.params;
  const query = useEndpointQuery(endpoints.getViolation, { violationId });
  const photoState = useViolationPhotos(violationId, query.data?.photos ?? [], newPhotos);
  const { areErrorsShown, titleRef, openPreview } = useNoticeCheck(photoState.hasUnsentPhotos);
  const openEditor = (): void => navigation.navigate('ViolationEditor', { violationId });

  return (
    <QueryScreen
      query={query}
      subject="this violation"
      renderFooter={(violation) =>
        isViolationOpen(violation.status) && (
          <ViolationFooter
            violation={violation}
            isUploading={photoState.isUploading}
            onIssueNotice={() => openPreview(violation)}
          />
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
          <ScrollTarget ref={titleRef}>
            <ViolationTitle violation={violation} />
          </ScrollTarget>
          <ViolationBanner violation={violation} />
          <ViolationPhotos
            violation={violation}
            photoState={photoState}
            areErrorsShown={areErrorsShown}
            onEdit={openEditor}
          />
          <ViolationFacts violation={violation} />
          <ViolationRecords violation={violation} onPreview={() => openPreview(violation)} />
          <NoticeResponses responses={violation.responses} />
          <EarlierViolations violations={violation.earlierViolations} />
          <ViolationHistory events={violation.history} />
          <ViolationActions violation={violation} />
        </>
      )}
    </QueryScreen>
  );
}

export function ViolationScreen(props: ScreenProps<'Violation'>): ReactNode {
  // A push can change the record of the open screen. The key keeps its unsent photos from moving to that record.
  return <ViolationDetail key={props.route.params.violationId} {...props} />;
}
