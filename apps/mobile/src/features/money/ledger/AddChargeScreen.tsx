import {
  addCalendarDays,
  endpoints,
  formatCents,
  formatUnitName,
  type ChargeType,
  type EndpointResponse,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import Hammer from 'lucide-react-native/icons/hammer';
import Receipt from 'lucide-react-native/icons/receipt';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { useEndpointMutation, useEndpointQuery } from '../../../api/hooks';
import { ChargeCategoryField } from '../../../components/accounting/CategoryField';
import { useFeedback } from '../../../components/actions/use-feedback';
import { StateLimitNote } from '../../../components/details/StateLimitNote';
import { AmountField } from '../../../components/forms/AmountField';
import { DateField } from '../../../components/forms/DateField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useSubmitForm } from '../../../components/forms/use-submit-form';
import { useCreateId } from '../../../components/forms/use-upsert';
import {
  LedgerPreviewSections,
  summarizePreview,
} from '../../../components/ledger-preview/LedgerPreviewSections';
import { useLedgerPreview } from '../../../components/ledger-preview/use-ledger-preview';
import { QueryGate } from '../../../components/screens/QueryScreen';
import { useLastDefined } from '../../../components/screens/use-last-defined';
import type { ScreenProps } from '../../../navigation/stack';
import { Banner, ChoiceField, TextField, TitleBlock, type ChoiceOption } from '../../../ui';
import { VISIBLE_TO_OWNER_HINT } from './entry-appearance';

const MAX_NOTICE_DAYS = 30;

const TYPE_OPTIONS: ChoiceOption<ChargeType>[] = [
  { value: 'dues', label: 'Dues', icon: Receipt },
  { value: 'late_fee', label: 'Late fee', icon: Clock },
  { value: 'fine', label: 'Fine', icon: Flag },
  { value: 'other', label: 'Other', icon: Ellipsis },
  { value: 'special_assessment', label: 'Special assessment', icon: Hammer },
];

const { entries: chargeEntries } = endpoints.createCharge.request;

const fieldsSchema = v.object({ ...chargeEntries, type: v.nullable(chargeEntries.type) });

/** The type can stay unchosen when the memo and the amount show that the charge is not dues. It is then `other`. */
function createFormSchema(
  duesCents: number,
): v.GenericSchema<v.InferInput<typeof fieldsSchema>, v.InferOutput<typeof fieldsSchema>> {
  return v.pipe(
    fieldsSchema,
    v.forward(
      v.partialCheck(
        [['type'], ['memo'], ['amountCents']],
        ({ type, memo, amountCents }) =>
          type !== null || (memo !== '' && !/\bdues\b/i.test(memo) && amountCents !== duesCents),
        'Choose a type.',
      ),
      ['type'],
    ),
  );
}

type ChargePreview = EndpointResponse<typeof endpoints.previewCharge>;

interface AddChargeFormProps {
  unitId: string;
  formerOwnershipId?: string;
  proposal: EndpointResponse<typeof endpoints.getDuesProposal>;
}

function ReplacedBillBanner({ regularBill }: ChargePreview): ReactNode {
  if (regularBill === null) {
    return null;
  }
  return (
    <Banner
      tone="info"
      title={`This replaces the ${formatCents(regularBill.amountCents)} bill for ${regularBill.periodName}.`}
      message="For a charge on top of the dues, choose another type."
    />
  );
}

function PendingFeeBanner({ pendingLateFeeCents }: ChargePreview): ReactNode {
  if (pendingLateFeeCents === 0) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      title={`${formatCents(pendingLateFeeCents)} in late fees will follow within minutes.`}
      message="The grace period for that date is already over."
    />
  );
}

function AddChargeForm({ unitId, formerOwnershipId, proposal }: AddChargeFormProps): ReactNode {
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const createCharge = useEndpointMutation(endpoints.createCharge);
  const id = useCreateId();
  const ownership = { unitId, ownershipId: formerOwnershipId };
  const isFormerOwner = formerOwnershipId !== undefined;
  const duesText =
    proposal.duesCents > 0 ? `Regular dues are ${formatCents(proposal.duesCents)}.` : undefined;
  const latestDueDate = isFormerOwner ? proposal.today : addCalendarDays(proposal.today, MAX_NOTICE_DAYS);
  const duesDefaults = { amountCents: proposal.duesCents, dueDate: proposal.dueDate };
  const otherDefaults = {
    amountCents: 0,
    dueDate: proposal.dueDate < latestDueDate ? proposal.dueDate : latestDueDate,
  };
  const form = useSubmitForm({
    schema: createFormSchema(proposal.duesCents),
    values: { ...otherDefaults, type: null, memo: '' },
    async onSubmit(values) {
      const entry = await createCharge({ ...values, type: values.type ?? 'other', id, ...ownership });
      showSuccess(`${entry.title} added: ${formatCents(entry.amountCents)}.`);
      navigation.goBack();
    },
  });
  const { control } = form;
  const [type, amountCents, dueDate, memo] = useWatch({
    control,
    name: ['type', 'amountCents', 'dueDate', 'memo'],
  });
  const previewState = useLedgerPreview(endpoints.previewCharge, {
    ...ownership,
    type: type ?? 'other',
    amountCents,
    dueDate,
    memo,
  });
  // The banners stay while the amount is retyped, so that its field does not move.
  const lastPreview = useLastDefined(previewState.preview);
  const duesPreview = type === 'dues' && previewState.status !== 'failed' ? lastPreview : undefined;

  function applyTypeDefaults(): void {
    const defaults = form.getValues('type') === 'dues' ? duesDefaults : otherDefaults;
    for (const name of ['amountCents', 'dueDate'] as const) {
      if (!form.getFieldState(name).isDirty) {
        form.resetField(name, { defaultValue: defaults[name] });
      }
    }
  }

  return (
    <FormScreen form={form} submitLabel="Post charge" submitNote={summarizePreview(previewState)}>
      <TitleBlock
        title={formatUnitName(proposal.unitLabel)}
        subtitle={isFormerOwner ? "This goes on the former owner's ledger." : duesText}
      />
      <ChoiceField
        control={control}
        name="type"
        label="What is it for?"
        options={TYPE_OPTIONS.filter(({ value }) => value !== 'dues' || !isFormerOwner)}
        onSelect={applyTypeDefaults}
      />
      {duesPreview && <ReplacedBillBanner {...duesPreview} />}
      {type === 'fine' && (
        <Banner
          tone="warning"
          title="Only for a fine that the board has already decided."
          message="This sends no notice and offers no hearing. For a new fine, log a violation."
        />
      )}
      <AmountField control={control} name="amountCents" label="Amount" />
      {(type === 'fine' || type === 'late_fee') && <StateLimitNote settings={proposal} kinds={[type]} />}
      <DateField control={control} name="dueDate" label="Due date" />
      {duesPreview && <PendingFeeBanner {...duesPreview} />}
      <TextField control={control} name="memo" label="Memo" hint={VISIBLE_TO_OWNER_HINT} isOptional />
      <ChargeCategoryField control={control} name="glAccountId" />
      <LedgerPreviewSections state={previewState} />
    </FormScreen>
  );
}

export function AddChargeScreen({ route }: ScreenProps<'AddCharge'>): ReactNode {
  const { unitId } = route.params;
  const query = useEndpointQuery(endpoints.getDuesProposal, { unitId });
  return (
    <QueryGate query={query} subject="this unit">
      {(proposal) => <AddChargeForm {...route.params} proposal={proposal} />}
    </QueryGate>
  );
}
