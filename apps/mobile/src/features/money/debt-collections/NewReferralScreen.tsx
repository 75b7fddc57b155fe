import { endpoints, formatCents, formatUnitName, getOldestDueDate, joinDetails } from '@hoa/contract';
import FileText from 'lucide-react-native/icons/file-text';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { useEndpointMutation } from '../../../api/hooks';
import { useFeedback } from '../../../components/actions/use-feedback';
import { DateField } from '../../../components/forms/DateField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useSubmitForm } from '../../../components/forms/use-submit-form';
import { useCreateId } from '../../../components/forms/use-upsert';
import { IconRows, type IconRow } from '../../../components/rows/IconRows';
import type { ScreenProps } from '../../../navigation/stack';
import { TextField, TitleBlock } from '../../../ui';

const CONSEQUENCES: IconRow[] = [
  { icon: FileText, title: 'You get one PDF', subtitle: 'Ledger, letters and proof of mailing' },
  { icon: Scale, title: 'You send it to the attorney', subtitle: 'The app sends nothing and files no lien' },
];

export function NewReferralScreen({ navigation, route }: ScreenProps<'NewReferral'>): ReactNode {
  const { collection } = route.params;
  const { unitId, ownershipId, unitLabel, overdueCents, today } = collection;
  const { showSuccess } = useFeedback();
  const createReferral = useEndpointMutation(endpoints.createReferral);
  const id = useCreateId();
  const form = useSubmitForm({
    schema: endpoints.createReferral.request,
    defaultValues: { voteDate: '', attorneyName: '' },
    async onSubmit(values) {
      await createReferral({ ...values, id, unitId, ownershipId });
      showSuccess("Referral recorded. The attorney's file is ready.");
      navigation.goBack();
    },
  });
  return (
    <FormScreen form={form} submitLabel="Save referral">
      <TitleBlock
        title="Refer to an attorney"
        subtitle={joinDetails([formatUnitName(unitLabel), `${formatCents(overdueCents)} overdue`])}
      />
      <DateField
        control={form.control}
        name="voteDate"
        label="Date of the board's vote"
        minimumDate={getOldestDueDate(collection)}
        maximumDate={today}
      />
      <TextField
        control={form.control}
        name="attorneyName"
        label="Attorney or firm"
        autoCapitalize="words"
        isOptional
      />
      <IconRows rows={CONSEQUENCES} />
    </FormScreen>
  );
}
