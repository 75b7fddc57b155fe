import {
  canManageCommunity,
  endpoints,
  getApplicationNextStep,
  getApplicationReader,
  isApplicationOpen,
  listApplicationMilestones,
  OWN_MATTER_MESSAGE,
  type ApplicationDetail,
} from '@hoa/contract';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import { useEndpointQuery } from '../../../api/hooks';
import { CommentComposer } from '../../../components/comments/CommentComposer';
import { CommentThread } from '../../../components/comments/CommentThread';
import { NextStepBanner, ProcessTimeline } from '../../../components/details/ProcessStatus';
import { LetterResponses } from '../../../components/letters/LetterResponses';
import { PhotoRecordSkeleton } from '../../../components/photos/PhotoRecordSkeleton';
import { RejectedItems } from '../../../components/requests/RejectedItems';
import { getApplicationBadge } from '../../../components/rows/ApplicationRow';
import { QueryScreen } from '../../../components/screens/QueryScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { useUnsentItems } from '../../../outbox/use-outbox';
import { useMembership } from '../../../session/contexts';
import { Badge, Button, Footnote, Section, TitleBlock } from '../../../ui';
import {
  ApplicationStepRows,
  DecisionButtons,
  isActionOffered,
  type ApplicationProps,
} from './ApplicationActions';
import { ApplicationProposal, DecisionCard, describeApplicant } from './ApplicationDetails';
import { ApplicationMenu } from './ApplicationMenu';

function ApplicationHeader({ application }: ApplicationProps): ReactNode {
  const { status, decision } = application;
  const unsentItems = useUnsentItems(application.id);
  const isBoardView = canManageCommunity(useMembership());
  return (
    <>
      <ApplicationMenu application={application} />
      <RejectedItems items={unsentItems} />
      <TitleBlock
        title={application.title}
        subtitle={describeApplicant(application)}
        badge={<Badge {...getApplicationBadge(status)} />}
      />
      <NextStepBanner
        step={getApplicationNextStep(application, getApplicationReader(application))}
        icon={CalendarClock}
      />
      {isBoardView && !application.canDecide && isApplicationOpen(status) && (
        <Footnote>{OWN_MATTER_MESSAGE}</Footnote>
      )}
      {decision && <DecisionCard decision={decision} isApproved={status === 'approved'} />}
      {!isApplicationOpen(status) && <ApplicationStepRows application={application} />}
    </>
  );
}

function ApplicationActivity({ application }: ApplicationProps): ReactNode {
  return (
    <>
      <ProcessTimeline
        milestones={listApplicationMilestones(application, application.events)}
        icon={CalendarClock}
      />
      <LetterResponses responses={application.responses} />
      <CommentThread record={application}>
        {!application.isOwner && <Footnote icon={Eye}>The owner sees these.</Footnote>}
      </CommentThread>
    </>
  );
}

function Composer({ application }: ApplicationProps): ReactNode {
  return (
    isActionOffered(application, 'comment') && (
      <CommentComposer recordType="application" record={application} />
    )
  );
}

/** The board's footer is for its decision, so it writes a comment under the thread. */
function BoardSections({ application }: ApplicationProps): ReactNode {
  return (
    <>
      <ApplicationHeader application={application} />
      {isApplicationOpen(application.status) ? (
        <>
          <ApplicationProposal application={application} />
          <ApplicationStepRows application={application} />
        </>
      ) : (
        <Section title="What they applied for">
          <ApplicationProposal application={application} />
        </Section>
      )}
      <ApplicationActivity application={application} />
      <Composer application={application} />
    </>
  );
}

/** An owner knows their own proposal, so the board's questions come before it. */
function OwnerSections({ application }: ApplicationProps): ReactNode {
  return (
    <>
      <ApplicationHeader application={application} />
      <ApplicationActivity application={application} />
      <Section title="What you applied for">
        <ApplicationProposal application={application} />
      </Section>
    </>
  );
}

export function ApplicationScreen({ navigation, route }: ScreenProps<'Application'>): ReactNode {
  const membership = useMembership();
  const query = useEndpointQuery(endpoints.getApplication, route.params);
  const isBoardView = canManageCommunity(membership);
  const Sections = isBoardView ? BoardSections : OwnerSections;
  const { today } = membership;

  function renderFooter(detail: ApplicationDetail): ReactNode {
    const application = { ...detail, today };
    if (!isBoardView) {
      return <Composer application={application} />;
    }
    if (isActionOffered(application, 'decide')) {
      return <DecisionButtons application={application} />;
    }
    const { decision } = application;
    return (
      decision?.needsMailing && (
        <Button
          label="Mail letter"
          onPress={() => navigation.navigate('Letter', { letterId: decision.letterId })}
        />
      )
    );
  }

  return (
    <QueryScreen
      query={query}
      subject="this application"
      skeleton={<PhotoRecordSkeleton />}
      renderFooter={renderFooter}
    >
      {(detail) => <Sections application={{ ...detail, today }} />}
    </QueryScreen>
  );
}
