import {
  DEBIT_NOTICE_DAYS,
  DEBT_COLLECTION_PROCESS,
  endpoints,
  formatCents,
  formatUnitName,
  getActionRefusal,
  getDebtCollectionNextStep,
  type DebtCollectionAction,
  type DebtCollectionDetail,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useEndpointMutation } from '../../../api/hooks';
import { ActionRow } from '../../../components/actions/ActionRow';
import { OnlineButton } from '../../../components/actions/OnlineButton';
import { useConfirmedAction } from '../../../components/actions/use-action';
import { useFeedback } from '../../../components/actions/use-feedback';
import { RefusedActionRow } from '../../../components/details/ProcessStatus';
import type { Confirmation } from '../../../interfaces/dialogs';
import { useMembership } from '../../../session/contexts';
import { RowGroup, type ButtonProps } from '../../../ui';
import { getActionAppearance } from './collection-appearance';

interface ActionProps {
  collection: DebtCollectionDetail;
  action: DebtCollectionAction;
}

function useConfirmation({ collection, action }: ActionProps): Confirmation | undefined {
  const delayedItems = useMembership().acceptsOnlinePayments ? 'late fees and autopay' : 'late fees';
  const unitName = formatUnitName(collection.unitLabel);
  const dischargeAdvice =
    collection.hold?.reason === 'bankruptcy'
      ? ' If the court discharged any of the debt, add a credit for it first.'
      : '';
  switch (action) {
    case 'lift_hold':
      return {
        title: `Lift the hold on ${unitName}?`,
        message: `Bills and reminders start again now, and ${delayedItems} after ${DEBIT_NOTICE_DAYS} days.${dischargeAdvice}`,
        confirmLabel: 'Lift hold',
      };
    case 'end_plan':
      return {
        title: `End the plan of ${unitName}?`,
        message: `The owner is told that ${formatCents(collection.overdueCents)} is due now. Later dues can get late fees again.`,
        confirmLabel: 'End plan',
        isDestructive: true,
      };
    case 'resume_plan':
      return {
        title: `Resume the plan of ${unitName}?`,
        message: 'Late fees from the time in between come off, and the owner is told.',
        confirmLabel: 'Resume',
      };
    default:
      return undefined;
  }
}

/** Returns a function that opens the screen of `action`, or performs an action that has none. */
function useCollectionAction({ collection, action }: ActionProps): () => Promise<void> {
  const { unitId, ownershipId, unitLabel, plan, steps } = collection;
  const { navigate } = useNavigation();
  const { showSuccess } = useFeedback();
  const liftHold = useEndpointMutation(endpoints.liftCollectionHold);
  const endPlan = useEndpointMutation(endpoints.endPaymentPlan);
  const resumePlan = useEndpointMutation(endpoints.resumePaymentPlan);
  const step = steps.at(-1);

  async function changePlan(planId: string): Promise<void> {
    if (action === 'cancel_plan') {
      navigate('CancelPaymentPlan', { planId, unitLabel });
    } else if (action === 'end_plan') {
      await endPlan({ planId });
      showSuccess('The plan has ended.');
    } else {
      await resumePlan({ planId });
      showSuccess('The plan is back on.');
    }
  }

  return async () => {
    switch (action) {
      case 'send_past_due_letter':
        return navigate('CollectionLetterPreview', { unitId, ownershipId, kind: 'past_due_letter' });
      case 'send_final_notice':
        return navigate('CollectionLetterPreview', { unitId, ownershipId, kind: 'final_notice' });
      case 'refer':
        return navigate('NewReferral', { collection });
      case 'withdraw_step':
        return step && navigate('WithdrawCollectionStep', { step, unitLabel });
      case 'start_plan':
        return navigate('NewPaymentPlan', { collection });
      case 'end_plan':
      case 'cancel_plan':
      case 'resume_plan':
        return plan === null ? undefined : changePlan(plan.id);
      case 'set_hold':
        return navigate('CollectionHoldEditor', { collection });
      case 'lift_hold':
        await liftHold({ unitId, ownershipId });
        showSuccess('Hold lifted.');
    }
  };
}

/** Returns the action of the board's next step, if it is allowed today. */
export function findNextAction(collection: DebtCollectionDetail): DebtCollectionAction | undefined {
  const action = getDebtCollectionNextStep(collection, 'board')?.action;
  const isAllowed =
    collection.canDecide &&
    action !== undefined &&
    getActionRefusal(DEBT_COLLECTION_PROCESS, collection, action) === null;
  return isAllowed ? action : undefined;
}

export function CollectionActionButton({
  variant,
  ...props
}: ActionProps & Pick<ButtonProps, 'variant'>): ReactNode {
  const { collection, action } = props;
  const { run, isRunning } = useConfirmedAction(useConfirmation(props), useCollectionAction(props));
  return (
    <OnlineButton
      label={getActionAppearance(collection, action).label}
      variant={variant}
      offlineReason="Connect to the internet to take this step."
      isLoading={isRunning}
      onPress={run}
    />
  );
}

function CollectionActionRow(props: ActionProps): ReactNode {
  const { collection, action } = props;
  const performAction = useCollectionAction(props);
  const { label, description, icon } = getActionAppearance(collection, action);
  const refusal = getActionRefusal(DEBT_COLLECTION_PROCESS, collection, action);
  const confirmation = useConfirmation(props);
  if (refusal !== null) {
    return <RefusedActionRow title={label} reason={refusal.message} />;
  }
  return (
    <ActionRow
      icon={icon}
      tone={confirmation?.isDestructive ? 'danger' : 'neutral'}
      title={label}
      subtitle={description}
      confirmation={confirmation}
      hasChevron={confirmation === undefined}
      onPress={performAction}
    />
  );
}

export function CollectionActionList({
  collection,
  actions,
}: {
  collection: DebtCollectionDetail;
  actions: DebtCollectionAction[];
}): ReactNode {
  return (
    actions.length > 0 && (
      <RowGroup>
        {actions.map((action) => (
          <CollectionActionRow key={action} collection={collection} action={action} />
        ))}
      </RowGroup>
    )
  );
}

/** The plan's own screen offers these. */
export function isPlanAction(action: DebtCollectionAction): boolean {
  return action === 'end_plan' || action === 'cancel_plan' || action === 'resume_plan';
}
