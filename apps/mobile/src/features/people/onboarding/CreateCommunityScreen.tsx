import { DEFAULT_GRACE_PERIOD_DAYS, endpoints, getGracePeriodDays } from '@hoa/contract';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { useEndpointMutation } from '../../../api/hooks';
import { useAppDispatch } from '../../../api/store';
import { useFeedback } from '../../../components/actions/use-feedback';
import { StateLimitNote } from '../../../components/details/StateLimitNote';
import { AmountField } from '../../../components/forms/AmountField';
import { DueDayField } from '../../../components/forms/DueDayField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { AssociationTypeField, StateField } from '../../../components/forms/JurisdictionFields';
import { getDeviceTimeZone } from '../../../components/forms/time-zones';
import { TimeZoneField } from '../../../components/forms/TimeZoneField';
import { useSubmitForm } from '../../../components/forms/use-submit-form';
import { useCreateId } from '../../../components/forms/use-upsert';
import type { ScreenProps } from '../../../navigation/stack';
import { setSelection } from '../../../session/selection';
import { DetailRow, Footnote, RowGroup, TextField, TitleBlock } from '../../../ui';

const PROPOSED_LATE_FEE_CENTS = 2500;

/** A state's limits differ by `associationType`, so the form does not accept one without the other. */
const communityFormSchema = v.pipe(
  endpoints.createCommunity.request,
  v.forward(
    v.check(({ stateCode, associationType }) => !stateCode || Boolean(associationType), 'Choose one.'),
    ['associationType'],
  ),
);

export function CreateCommunityScreen({ navigation }: ScreenProps<'CreateCommunity'>): ReactNode {
  const dispatch = useAppDispatch();
  const { showSuccess } = useFeedback();
  const createCommunity = useEndpointMutation(endpoints.createCommunity);
  const id = useCreateId();
  const form = useSubmitForm({
    schema: communityFormSchema,
    defaultValues: {
      name: '',
      timeZone: getDeviceTimeZone(),
      stateCode: null,
      associationType: null,
      dueDay: 1,
      lateFeeCents: PROPOSED_LATE_FEE_CENTS,
    },
    async onSubmit(values) {
      const community = await createCommunity({ ...values, id });
      showSuccess(`${community.name} is ready.`);
      navigation.goBack();
      dispatch(setSelection({ communityId: community.id }));
    },
  });
  const [stateCode = null, associationType = null] = useWatch({
    control: form.control,
    name: ['stateCode', 'associationType'],
  });
  const limitSettings = { stateCode, associationType, liftedLimits: [] };
  const gracePeriodDays = getGracePeriodDays({
    ...limitSettings,
    gracePeriodDays: DEFAULT_GRACE_PERIOD_DAYS,
  });
  return (
    <FormScreen form={form} submitLabel="Create community">
      <TitleBlock title="Set up your community" subtitle="You'll be its founder and first board member." />
      <TextField
        control={form.control}
        name="name"
        label="Community name"
        placeholder="As your neighbors know it"
        autoCapitalize="words"
      />
      <TimeZoneField control={form.control} name="timeZone" label="Time zone" />
      <StateField control={form.control} name="stateCode" label="State" />
      {stateCode && (
        <AssociationTypeField control={form.control} name="associationType" label="Type of association" />
      )}
      <DueDayField control={form.control} name="dueDay" label="Due day" />
      <AmountField
        control={form.control}
        name="lateFeeCents"
        label="Late fee"
        hint={`Added when dues are over ${gracePeriodDays} days late. Enter 0 for no fee.`}
      />
      <StateLimitNote settings={limitSettings} kinds={['late_fee', 'grace_period']} />
      <RowGroup>
        <DetailRow label="Currency" value="US dollars (USD)" />
      </RowGroup>
      <Footnote>You can change the due day and late fee later, or bill by the quarter or year.</Footnote>
    </FormScreen>
  );
}
