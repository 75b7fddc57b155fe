import type {
  CollectionLetterKind,
  CollectionStep,
  DebtCollection,
  DebtCollectionDetail,
} from '@hoa/contract';
import { CancelPaymentPlanScreen } from '../../features/money/debt-collections/CancelPaymentPlanScreen';
import { CollectionHoldEditorScreen } from '../../features/money/debt-collections/CollectionHoldEditorScreen';
import { CollectionLetterPreviewScreen } from '../../features/money/debt-collections/CollectionLetterPreviewScreen';
import { DebtCollectionScreen } from '../../features/money/debt-collections/DebtCollectionScreen';
import { DebtCollectionsScreen } from '../../features/money/debt-collections/DebtCollectionsScreen';
import { NewPaymentPlanScreen } from '../../features/money/debt-collections/NewPaymentPlanScreen';
import { NewReferralScreen } from '../../features/money/debt-collections/NewReferralScreen';
import { PaymentPlanScreen } from '../../features/money/debt-collections/PaymentPlanScreen';
import { WithdrawCollectionStepScreen } from '../../features/money/debt-collections/WithdrawCollectionStepScreen';
import { getFormOptions } from '../form-options';
import { Stack } from '../stack';

export type DebtCollectionRoutes = {
  DebtCollections: undefined;
  DebtCollection: { unitId: string; ownershipId?: string };
  CollectionLetterPreview: { unitId: string; ownershipId: string; kind: CollectionLetterKind };
  NewReferral: { collection: DebtCollection };
  WithdrawCollectionStep: { step: CollectionStep; unitLabel: string };
  CollectionHoldEditor: { collection: DebtCollection };
  NewPaymentPlan: { collection: DebtCollectionDetail };
  PaymentPlan: { planId: string };
  CancelPaymentPlan: { planId: string; unitLabel: string };
};

export const debtCollectionScreens = (
  <>
    <Stack.Screen
      name="DebtCollections"
      component={DebtCollectionsScreen}
      options={{ title: 'Collections' }}
    />
    <Stack.Screen
      name="DebtCollection"
      component={DebtCollectionScreen}
      options={{ title: 'Account status' }}
    />
    <Stack.Screen
      name="CollectionLetterPreview"
      component={CollectionLetterPreviewScreen}
      options={{ title: 'Preview' }}
    />
    <Stack.Screen name="NewReferral" component={NewReferralScreen} options={getFormOptions('Referral')} />
    <Stack.Screen
      name="WithdrawCollectionStep"
      component={WithdrawCollectionStepScreen}
      options={getFormOptions('Withdraw')}
    />
    <Stack.Screen
      name="CollectionHoldEditor"
      component={CollectionHoldEditorScreen}
      options={getFormOptions('Hold')}
    />
    <Stack.Screen
      name="NewPaymentPlan"
      component={NewPaymentPlanScreen}
      options={getFormOptions('New plan')}
    />
    <Stack.Screen name="PaymentPlan" component={PaymentPlanScreen} options={{ title: 'Payment plan' }} />
    <Stack.Screen
      name="CancelPaymentPlan"
      component={CancelPaymentPlanScreen}
      options={getFormOptions('Payment plan')}
    />
  </>
);
