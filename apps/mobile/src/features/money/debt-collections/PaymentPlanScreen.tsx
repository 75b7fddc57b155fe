import {
  canViewBoardRecords,
  DEBT_COLLECTION_PROCESS,
  endpoints,
  formatCents,
  formatDate,
  formatPlanPaymentTitle,
  formatRecentDate,
  formatUnitName,
  getDebtCollectionNextStep,
  getMaxPaymentCents,
  joinDetails,
  listOfferedActions,
  type AmountDue,
  type CalendarDate,
  type DebtCollectionAction,
  type PaymentPlan,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import { partition } from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import FileText from 'lucide-react-native/icons/file-text';
import Repeat from 'lucide-react-native/icons/repeat';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useEndpointQuery } from '../../../api/hooks';
import { NextStepBanner } from '../../../components/details/ProcessStatus';
import { DashboardSkeleton } from '../../../components/screens/DashboardSkeleton';
import { QueryScreen } from '../../../components/screens/QueryScreen';
import { formatOwnerNames } from '../../../components/units/unit-text';
import type { ScreenProps } from '../../../navigation/stack';
import { useMembership } from '../../../session/contexts';
import {
  Badge,
  DetailRow,
  Footnote,
  IconTile,
  Row,
  RowGroup,
  RowValue,
  Section,
  TitleBlock,
} from '../../../ui';
import { CollectionActionList, findNextAction, isPlanAction } from './CollectionActions';
import { PayButton } from './PayButton';
import { PlanCard } from './PlanCard';

function describeDueDate({ dueDate, overdueCents, amountCents }: AmountDue, today: CalendarDate): string {
  if (overdueCents > 0) {
    return overdueCents < amountCents ? 'Late and coming up' : 'Late';
  }
  return dueDate === today ? 'Due today' : `Due ${formatRecentDate(dueDate, today)}`;
}

function describeDuesPayment(
  { isAutopayActive, collection }: PaymentPlan,
  { items }: AmountDue,
): string | null {
  if (isAutopayActive) {
    return 'Autopay takes the dues, but not the plan payments.';
  }
  const isComplete = collection.isFormerOwner || items.some(({ type }) => type === 'dues');
  return isComplete ? null : 'Regular dues are added when their bill goes out.';
}

function AmountDueSection({ plan, amountDue }: { plan: PaymentPlan; amountDue: AmountDue }): ReactNode {
  const { today, canDecide } = plan.collection;
  const duesNote = describeDuesPayment(plan, amountDue);
  return (
    <Section title={describeDueDate(amountDue, today)}>
      <RowGroup>
        {amountDue.items.map(({ id, title, dueDate, outstandingCents }) => (
          <DetailRow
            key={id}
            label={joinDetails([
              title,
              (amountDue.overdueCents > 0 || dueDate !== amountDue.dueDate) &&
                formatRecentDate(dueDate, today),
            ])}
            value={formatCents(outstandingCents)}
          />
        ))}
        {amountDue.items.length > 1 && (
          <DetailRow label="Total" value={formatCents(amountDue.amountCents)} isTotal />
        )}
      </RowGroup>
      {duesNote !== null && <Footnote icon={Repeat}>{duesNote}</Footnote>}
      <Footnote icon={ShieldCheck}>
        {canDecide ? 'No late fees while the plan lasts.' : 'No late fees while you are on the plan.'}
      </Footnote>
    </Section>
  );
}

function InstallmentRow({ installment }: { installment: PaymentPlan['installments'][number] }): ReactNode {
  const { number, dueDate, amountCents, outstandingCents } = installment;
  const isPaid = outstandingCents === 0;
  const caption = outstandingCents < amountCents ? `left of ${formatCents(amountCents)}` : undefined;
  return (
    <Row
      title={formatPlanPaymentTitle(number)}
      subtitle={joinDetails([formatDate(dueDate, 'medium'), isPaid && formatCents(amountCents)])}
      trailing={
        isPaid ? (
          <Badge label="Paid" tone="primary" icon={Check} />
        ) : (
          <RowValue value={formatCents(outstandingCents)} caption={caption} />
        )
      }
    />
  );
}

function listPlanActions({ id, collection }: PaymentPlan): DebtCollectionAction[] {
  return collection.canDecide && collection.plan?.id === id
    ? listOfferedActions(DEBT_COLLECTION_PROCESS, collection).filter(isPlanAction)
    : [];
}

function PlanSections({ plan }: { plan: PaymentPlan }): ReactNode {
  const { collection, amountDue, letterId } = plan;
  const { navigate } = useNavigation();
  const isBoardView = canViewBoardRecords(useMembership());
  const nextAction = findNextAction(collection);
  const [nextActions, otherActions] = partition(listPlanActions(plan), (action) => action === nextAction);
  const needsBanner =
    plan.behindCents > 0 || collection.hold !== null || collection.processingPaymentCents > 0;
  return (
    <>
      {isBoardView && (
        <TitleBlock
          title={formatUnitName(collection.unitLabel)}
          subtitle={formatOwnerNames(collection.ownerNames)}
        />
      )}
      <PlanCard plan={plan} />
      {plan.status === 'active' && needsBanner && (
        <NextStepBanner
          step={getDebtCollectionNextStep(collection, collection.canDecide ? 'board' : 'owner')}
        />
      )}
      <CollectionActionList collection={collection} actions={nextActions} />
      {amountDue && <AmountDueSection plan={plan} amountDue={amountDue} />}
      <RowGroup>
        <Row
          title={isBoardView ? 'The agreement' : 'Your agreement'}
          subtitle={joinDetails([formatDate(plan.startDate, 'medium'), formatCents(plan.totalCents)])}
          leading={<IconTile icon={FileText} />}
          onPress={() => navigate('Letter', { letterId })}
        />
      </RowGroup>
      <CollectionActionList collection={collection} actions={otherActions} />
      <Section title="All payments">
        <RowGroup>
          {plan.installments.map((installment) => (
            <InstallmentRow key={installment.number} installment={installment} />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}

export function PaymentPlanScreen({ route }: ScreenProps<'PaymentPlan'>): ReactNode {
  const query = useEndpointQuery(endpoints.getPaymentPlan, route.params);
  return (
    <QueryScreen
      query={query}
      subject="the payment plan"
      skeleton={<DashboardSkeleton />}
      renderFooter={({ collection, amountDue }) =>
        amountDue && (
          <PayButton
            collection={collection}
            label={`Pay ${formatCents(getMaxPaymentCents(amountDue.amountCents))}`}
          />
        )
      }
    >
      {(plan) => <PlanSections plan={plan} />}
    </QueryScreen>
  );
}
