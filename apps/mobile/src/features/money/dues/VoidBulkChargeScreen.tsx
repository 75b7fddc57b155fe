import { endpoints, formatCount, type BulkCharge, type BulkChargeKind } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useEndpointMutation, useEndpointQuery } from '../../../api/hooks';
import { useFeedback } from '../../../components/actions/use-feedback';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useSubmitForm } from '../../../components/forms/use-submit-form';
import { PreviewGate } from '../../../components/ledger-preview/PreviewGate';
import {
  useLedgerPreview,
  type LedgerPreviewState,
} from '../../../components/ledger-preview/use-ledger-preview';
import { QueryGate } from '../../../components/screens/QueryScreen';
import type { ScreenProps } from '../../../navigation/stack';
import {
  Banner,
  ChoiceField,
  RowGroup,
  SkeletonDetail,
  SkeletonRows,
  TextField,
  TitleBlock,
  type ChoiceOption,
} from '../../../ui';
import { BulkChargeRow } from './BulkChargeRow';
import { BulkVoidSummary } from './BulkVoidSummary';

const PERIOD_OPTIONS: ChoiceOption<boolean>[] = [
  { value: false, label: 'Yes, bill them again' },
  { value: true, label: 'No, they are forgiven' },
];

const SUBTITLES: Record<BulkChargeKind, string> = {
  charge: "It stays on each ledger, marked void. This can't be undone.",
  dues: "They stay on each ledger, marked void. This can't be undone.",
  opening_balances: 'Units and owners stay. Afterward, import the corrected spreadsheet.',
};

function getDisabledReason(isUnanswered: boolean, state: LedgerPreviewState<unknown>): string | undefined {
  if (state.status === 'failed') {
    return state.message;
  }
  if (isUnanswered) {
    return 'Say whether the dues are still owed.';
  }
  return state.status === 'loading' ? 'Working out the totals…' : undefined;
}

function VoidBulkChargeForm({ bulkCharge }: { bulkCharge: BulkCharge }): ReactNode {
  const { id: bulkChargeId, kind, title, specialAssessmentId } = bulkCharge;
  const navigation = useNavigation<ScreenProps<'VoidBulkCharge'>['navigation']>();
  const { showSuccess } = useFeedback();
  const voidBulkCharge = useEndpointMutation(endpoints.voidBulkCharge);
  const form = useSubmitForm({
    schema: endpoints.voidBulkCharge.request,
    defaultValues: { reason: '' },
    async onSubmit(values) {
      await voidBulkCharge({ ...values, bulkChargeId, previewHash: previewState.preview?.previewHash });
      showSuccess(`${title} voided for ${units}.`);
      navigation.goBack();
    },
  });
  const { control } = form;
  const shouldForgivePeriod = useWatch({ control, name: 'shouldForgivePeriod' });
  const previewState = useLedgerPreview(endpoints.previewBulkVoid, { bulkChargeId, shouldForgivePeriod });
  const units = formatCount((previewState.preview ?? bulkCharge).unitCount, 'unit');
  const isUnanswered = kind === 'dues' && shouldForgivePeriod === undefined;
  return (
    <FormScreen
      form={form}
      submitLabel={`Void for ${units}`}
      submitVariant="destructive"
      disabledReason={getDisabledReason(isUnanswered, previewState)}
    >
      <TitleBlock title="Void this for every unit?" subtitle={SUBTITLES[kind]} />
      <RowGroup>
        <BulkChargeRow bulkCharge={bulkCharge} />
      </RowGroup>
      {specialAssessmentId !== null && (
        <Banner
          tone="info"
          title="Any other payments of this assessment stay."
          action={{
            label: 'Cancel it all',
            onPress: () => navigation.replace('CancelAssessment', { specialAssessmentId }),
          }}
        />
      )}
      {kind === 'dues' && (
        <ChoiceField
          control={control}
          name="shouldForgivePeriod"
          label={`Do owners still owe ${title}?`}
          options={PERIOD_OPTIONS}
          columnCount={1}
        />
      )}
      {shouldForgivePeriod === false && (
        <Banner
          tone="info"
          title="Each unit is billed its current dues."
          action={{
            label: 'Change dues',
            onPress: () => navigation.navigate('BulkDues', { isCorrection: true }),
          }}
        />
      )}
      <TextField
        control={control}
        name="reason"
        label="Reason"
        hint="Each owner sees this on their ledger."
      />
      {(!isUnanswered || previewState.status === 'failed') && (
        <PreviewGate state={previewState} skeleton={<SkeletonRows rowCount={3} />}>
          {(preview) => <BulkVoidSummary preview={preview} />}
        </PreviewGate>
      )}
    </FormScreen>
  );
}

export function VoidBulkChargeScreen({ route }: ScreenProps<'VoidBulkCharge'>): ReactNode {
  const query = useEndpointQuery(endpoints.getBulkCharge, route.params);
  return (
    <QueryGate query={query} subject="these charges" skeleton={<SkeletonDetail />}>
      {(bulkCharge) => <VoidBulkChargeForm bulkCharge={bulkCharge} />}
    </QueryGate>
  );
}
