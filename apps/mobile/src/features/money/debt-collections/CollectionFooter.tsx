import {
  DEBT_COLLECTION_PROCESS,
  getActivePlan,
  getDebtCollectionNextStep,
  listOfferedActions,
  type DebtCollection,
  type DebtCollectionDetail,
  type DebtCollectionNextStep,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../../ui';
import { CollectionActionButton, findNextAction, isPlanAction } from './CollectionActions';
import { PayButton } from './PayButton';

function BoardFooter({
  collection,
  step,
}: {
  collection: DebtCollectionDetail;
  step: DebtCollectionNextStep;
}): ReactNode {
  const { navigate } = useNavigation();
  const { letterId, status } = step;
  const action = findNextAction(collection);
  const plan = getActivePlan(collection);
  if (letterId !== undefined) {
    return <Button label="Mail letter" onPress={() => navigate('Letter', { letterId })} />;
  }
  if (action !== undefined && !isPlanAction(action)) {
    return (
      <CollectionActionButton
        collection={collection}
        action={action}
        variant={status === 'due' ? 'primary' : 'secondary'}
      />
    );
  }
  return plan === null ? (
    <PayButton collection={collection} label="Pay" />
  ) : (
    <Button label="View the plan" onPress={() => navigate('PaymentPlan', { planId: plan.id })} />
  );
}

/** An owner asks for a plan by responding to the latest letter. */
function OwnerFooter({ collection }: { collection: DebtCollection }): ReactNode {
  const { navigate } = useNavigation();
  const letter = collection.steps.filter(({ kind }) => kind !== 'referral').at(-1);
  const canAskForPlan = listOfferedActions(DEBT_COLLECTION_PROCESS, collection).includes('start_plan');
  return (
    <>
      <PayButton collection={collection} label="Pay" />
      {letter && canAskForPlan && (
        <Button
          label="Ask for a payment plan"
          variant="secondary"
          onPress={() => navigate('LetterResponse', { letterId: letter.id })}
        />
      )}
    </>
  );
}

/** Returns null while nothing is overdue, so that the screen has no footer. */
export function renderCollectionFooter(collection: DebtCollectionDetail): ReactNode {
  const step = getDebtCollectionNextStep(collection, 'board');
  if (step === null) {
    return null;
  }
  return collection.canDecide ? (
    <BoardFooter collection={collection} step={step} />
  ) : (
    <OwnerFooter collection={collection} />
  );
}
