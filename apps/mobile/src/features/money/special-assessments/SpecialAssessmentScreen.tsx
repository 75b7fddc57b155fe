import {
  endpoints,
  formatCents,
  formatCentsCompact,
  formatShare,
  getAssessedCents,
  getAssessmentStatus,
  joinDetails,
  sumCents,
  type AssessmentPart,
  type SpecialAssessment,
  type SpecialAssessmentDetail,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Mails from 'lucide-react-native/icons/mails';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import type { ReactNode } from 'react';
import { useEndpointMutation, useEndpointPages } from '../../../api/hooks';
import { useAction } from '../../../components/actions/use-action';
import { useFeedback } from '../../../components/actions/use-feedback';
import { ListScreen } from '../../../components/screens/ListScreen';
import { UnitRow } from '../../../components/units/UnitRow';
import type { ScreenProps } from '../../../navigation/stack';
import {
  ActionMenu,
  Badge,
  Banner,
  Card,
  HeaderRight,
  ProgressBar,
  RowValue,
  Section,
  SkeletonDetail,
  Text,
  TitleBlock,
  TotalText,
  VStack,
  type BadgeProps,
  type MenuAction,
} from '../../../ui';
import { describeInstallments, SPLIT_LABELS } from './assessment-text';
import { InstallmentRows } from './InstallmentRows';
import { ReserveSection } from './ReserveSection';

/** Keeps a seven-digit amount on one line of a 320-point screen. */
const MAX_AMOUNT_FONT_SCALE = 1.2;

const STATUS_BADGES: Record<ReturnType<typeof getAssessmentStatus>, BadgeProps | undefined> = {
  open: undefined,
  paid: { label: 'Paid in full', tone: 'primary' },
  canceled: { label: 'Canceled' },
};

function AssessmentMenu({ assessment }: { assessment: SpecialAssessment }): ReactNode {
  const { id: specialAssessmentId, isForReserves } = assessment;
  const { navigate } = useNavigation();
  const { showSuccess } = useFeedback();
  const updateSpecialAssessment = useEndpointMutation(endpoints.updateSpecialAssessment);
  const toggleAction = useAction(async () => {
    await updateSpecialAssessment({ specialAssessmentId, isForReserves: !isForReserves });
    showSuccess(isForReserves ? 'No longer marked for reserves.' : 'Marked for reserves.');
  });
  const actions: MenuAction[] = [
    {
      label: 'See the letters',
      icon: Mails,
      onPress: () => navigate('SentLetters', { matterId: specialAssessmentId }),
    },
  ];
  if (getAssessmentStatus(assessment) !== 'canceled') {
    actions.push(
      {
        label: isForReserves ? 'Not for reserves' : 'Mark for reserves',
        icon: PiggyBank,
        onPress: toggleAction.run,
      },
      {
        label: 'Cancel assessment',
        icon: Ban,
        isDestructive: true,
        onPress: () => navigate('CancelAssessment', { specialAssessmentId }),
      },
    );
  }
  return <ActionMenu icon={Ellipsis} label="Manage assessment" actions={actions} />;
}

function PaidTotalCard({ assessment }: { assessment: SpecialAssessment }): ReactNode {
  const { paidCents, billedCents } = assessment;
  const assessedCents = getAssessedCents(assessment);
  return (
    <Card>
      <VStack accessible>
        <Text variant="caption" color="textMuted">
          Paid so far
        </Text>
        <TotalText variant="largeTitle" maxFontSizeMultiplier={MAX_AMOUNT_FONT_SCALE}>
          {formatCents(paidCents)}
        </TotalText>
      </VStack>
      <ProgressBar fraction={paidCents / assessedCents} label="Part paid" />
      <Text variant="caption" color="textMuted">
        {joinDetails([
          `${formatCentsCompact(assessedCents)} in all`,
          billedCents === 0 ? 'Not billed yet' : `${formatCentsCompact(billedCents)} billed`,
        ])}
      </Text>
    </Card>
  );
}

function AssessmentSummary({ assessment }: { assessment: SpecialAssessmentDetail }): ReactNode {
  const { memo, allocationMethod, isForReserves, cancelReason, reserves } = assessment;
  const status = getAssessmentStatus(assessment);
  const badge = STATUS_BADGES[status];
  return (
    <>
      <HeaderRight>
        <AssessmentMenu assessment={assessment} />
      </HeaderRight>
      <TitleBlock
        title={memo}
        subtitle={joinDetails([SPLIT_LABELS[allocationMethod], isForReserves && 'For reserves'])}
        badge={badge && <Badge {...badge} />}
      />
      {cancelReason !== '' && (
        <Banner
          tone="neutral"
          icon={Ban}
          title={status === 'canceled' ? 'Nobody owes any of it.' : 'The later payments were canceled.'}
          message={cancelReason}
        />
      )}
      {status !== 'canceled' && <PaidTotalCard assessment={assessment} />}
      {reserves && reserves.collectedCents + reserves.movedCents > 0 && (
        <ReserveSection assessment={assessment} reserves={reserves} />
      )}
      <Section title="Payments">
        <InstallmentRows installments={assessment.installments} />
      </Section>
    </>
  );
}

function describePart({ billedCents, paidCents, isArchived, installmentsCents }: AssessmentPart): string {
  if (isArchived) {
    return 'Archived, so not billed';
  }
  if (billedCents === 0) {
    return installmentsCents.length > 1 ? describeInstallments(installmentsCents) : 'Not billed';
  }
  return paidCents < billedCents
    ? `${formatCents(billedCents - paidCents)} to pay`
    : `Paid ${formatCents(paidCents)}`;
}

function PartRow({ part, isCanceled }: { part: AssessmentPart; isCanceled: boolean }): ReactNode {
  const navigation = useNavigation();
  const { assessmentShare } = part;
  return (
    <UnitRow
      label={part.label}
      ownerNames={part.ownerNames}
      detail={isCanceled ? undefined : describePart(part)}
      trailing={
        <RowValue
          value={formatCents(sumCents(part.installmentsCents))}
          caption={assessmentShare === null ? undefined : formatShare(assessmentShare)}
          color={isCanceled ? 'textMuted' : 'text'}
          isStruckThrough={isCanceled}
        />
      }
      onPress={() => navigation.navigate('Ledger', { unitId: part.id })}
    />
  );
}

export function SpecialAssessmentScreen({ route }: ScreenProps<'SpecialAssessment'>): ReactNode {
  const query = useEndpointPages(endpoints.getSpecialAssessment, route.params);
  const isCanceled = query.data !== undefined && getAssessmentStatus(query.data[0]) === 'canceled';
  return (
    <ListScreen
      query={query}
      subject="this assessment"
      skeleton={<SkeletonDetail />}
      renderSummary={(assessment) => <AssessmentSummary assessment={assessment} />}
      getSectionTitle={() => 'Units'}
      renderItem={(part) => <PartRow part={part} isCanceled={isCanceled} />}
      emptyState={null}
    />
  );
}
