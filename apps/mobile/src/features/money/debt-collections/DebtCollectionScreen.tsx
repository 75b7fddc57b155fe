import {
  canViewBoardRecords,
  DEBT_COLLECTION_PROCESS,
  endpoints,
  formatCents,
  formatCount,
  formatDate,
  formatUnitName,
  getActivePlan,
  getDebtCollectionNextStep,
  getDebtCollectionStage,
  HOLD_REASON_LABELS,
  joinDetails,
  LETTER_POLICIES,
  listDebtCollectionMilestones,
  listOfferedActions,
  OWN_MATTER_MESSAGE,
  type CollectionStep,
  type DebtCollection,
  type DebtCollectionDetail,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Clock from 'lucide-react-native/icons/clock';
import FileText from 'lucide-react-native/icons/file-text';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Share from 'lucide-react-native/icons/share';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useEndpointQuery } from '../../../api/hooks';
import { NextStepBanner, ProcessTimeline } from '../../../components/details/ProcessStatus';
import { FileRow } from '../../../components/files/FileRow';
import { useEndpointPath, useOpenFile, useShareFile } from '../../../components/files/use-remote-file';
import { QueryScreen } from '../../../components/screens/QueryScreen';
import { PaymentPlanRow } from '../../../components/units/CollectionRows';
import { formatOwnerNames } from '../../../components/units/unit-text';
import { getOverdueTone } from '../../../components/units/UnitBalance';
import { UnitNotesSection } from '../../../components/units/UnitNotesSection';
import type { ScreenProps } from '../../../navigation/stack';
import { useMembership } from '../../../session/contexts';
import { Badge, Footnote, IconTile, Row, RowGroup, Section, TitleBlock } from '../../../ui';
import { STAGE_BADGES } from './collection-appearance';
import { CollectionActionList, findNextAction, isPlanAction } from './CollectionActions';
import { renderCollectionFooter } from './CollectionFooter';

function SummaryRows({ collection }: { collection: DebtCollection }): ReactNode {
  const { unitId, ownershipId, isFormerOwner, overdueCents, daysOverdue, plan, hold } = collection;
  const { navigate } = useNavigation();
  const tone = getActivePlan(collection) === null ? getOverdueTone(daysOverdue) : 'neutral';
  return (
    <RowGroup>
      <Row
        title={overdueCents > 0 ? `${formatCents(overdueCents)} overdue` : 'Nothing overdue'}
        subtitle={joinDetails([
          daysOverdue > 0 && `${formatCount(daysOverdue, 'day')} late`,
          'See the ledger',
        ])}
        leading={<IconTile icon={Wallet} tone={tone} />}
        onPress={() => navigate('Ledger', isFormerOwner ? { unitId, ownershipId } : { unitId })}
      />
      {plan && <PaymentPlanRow plan={plan} />}
      {hold && (
        <Row
          title={HOLD_REASON_LABELS[hold.reason]}
          subtitle={`${hold.reason === 'bankruptcy' ? 'Filed' : 'Since'} ${formatDate(hold.startDate, 'medium')}`}
          leading={<IconTile icon={CirclePause} />}
        />
      )}
    </RowGroup>
  );
}

function LetterSection({ steps }: { steps: CollectionStep[] }): ReactNode {
  const { navigate } = useNavigation();
  const rows = steps.flatMap(({ id, kind, takenOn, amountCents, hasResponse }) =>
    kind === 'referral' ? (
      []
    ) : (
      <Row
        key={id}
        title={LETTER_POLICIES[kind].label}
        subtitle={joinDetails([
          formatDate(takenOn, 'medium'),
          formatCents(amountCents),
          hasResponse && 'Owner responded',
        ])}
        leading={hasResponse ? <IconTile icon={MessageSquare} tone="info" /> : <IconTile icon={Mail} />}
        onPress={() => navigate('Letter', { letterId: id })}
      />
    ),
  );
  return (
    rows.length > 0 && (
      <Section title="Letters">
        <RowGroup>{rows}</RowGroup>
      </Section>
    )
  );
}

function ReferralSection({
  referral,
  unitLabel,
}: {
  referral: CollectionStep;
  unitLabel: string;
}): ReactNode {
  const url = useEndpointPath(endpoints.downloadReferral, { referralId: referral.id });
  const file = { url, title: `Referral ${formatUnitName(unitLabel)}`, extension: 'pdf' };
  const openAction = useOpenFile();
  const shareAction = useShareFile();
  return (
    <Section title="For the attorney">
      <RowGroup>
        <FileRow
          icon={FileText}
          title="Open the file"
          subtitle="Ledger, letters and proof of mailing"
          file={file}
          action={openAction}
        />
        <FileRow
          icon={Share}
          title="Share the file"
          subtitle={referral.attorneyName}
          file={file}
          action={shareAction}
        />
      </RowGroup>
    </Section>
  );
}

function BoardActions({ collection }: { collection: DebtCollectionDetail }): ReactNode {
  if (!collection.canDecide) {
    return <Footnote>{OWN_MATTER_MESSAGE}</Footnote>;
  }
  const footerAction = findNextAction(collection);
  const actions = listOfferedActions(DEBT_COLLECTION_PROCESS, collection).filter(
    (action) => action !== footerAction && !isPlanAction(action),
  );
  return (
    <Section title="Other actions">
      <CollectionActionList collection={collection} actions={actions} />
    </Section>
  );
}

function CollectionSections({ collection }: { collection: DebtCollectionDetail }): ReactNode {
  const { unitId, ownershipId, unitLabel, steps } = collection;
  const isBoardView = canViewBoardRecords(useMembership());
  const milestones = listDebtCollectionMilestones(collection);
  const referral = steps.find(({ kind }) => kind === 'referral');
  return (
    <>
      <TitleBlock
        title={formatUnitName(unitLabel)}
        subtitle={joinDetails([
          formatOwnerNames(collection.ownerNames),
          collection.isFormerOwner && 'Former owner',
        ])}
        badge={<Badge {...STAGE_BADGES[getDebtCollectionStage(collection)]} />}
      />
      <NextStepBanner
        step={getDebtCollectionNextStep(collection, collection.canDecide ? 'board' : 'owner')}
        icon={Clock}
      />
      <SummaryRows collection={collection} />
      {milestones.length > 1 && <ProcessTimeline milestones={milestones} icon={Clock} />}
      {isBoardView && referral && <ReferralSection referral={referral} unitLabel={unitLabel} />}
      <LetterSection steps={steps} />
      {isBoardView && <UnitNotesSection unitId={unitId} ownershipId={ownershipId} />}
      {isBoardView && <BoardActions collection={collection} />}
    </>
  );
}

export function DebtCollectionScreen({ route }: ScreenProps<'DebtCollection'>): ReactNode {
  const query = useEndpointQuery(endpoints.getDebtCollection, route.params);
  return (
    <QueryScreen query={query} subject="this account" renderFooter={renderCollectionFooter}>
      {(collection) => <CollectionSections collection={collection} />}
    </QueryScreen>
  );
}
