import { endpoints, formatCents, formatUnitName, type Unit } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useEndpointCall, useEndpointMutation, useEndpointQuery } from '../../../api/hooks';
import { useFeedback } from '../../../components/actions/use-feedback';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useEditorForm } from '../../../components/forms/use-editor-form';
import { QueryGate } from '../../../components/screens/QueryScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { Button, SkeletonForm } from '../../../ui';
import { UnitFields } from './UnitFields';

function UnitForm({ unit }: { unit: Unit }): ReactNode {
  const navigation = useNavigation<ScreenProps<'UnitEditor'>['navigation']>();
  const { showSuccess } = useFeedback();
  const updateUnit = useEndpointMutation(endpoints.updateUnit);
  const getUnit = useEndpointCall(endpoints.getUnit);
  const form = useEditorForm({
    schema: endpoints.createUnit.request,
    record: unit,
    fetchRecord: () => getUnit({ unitId: unit.id }),
    getFormValues: ({ label, duesCents, streetAddress }) => ({ label, duesCents, streetAddress }),
    fields: {
      label: { label: 'Unit' },
      duesCents: { label: 'Dues', formatValue: formatCents },
      streetAddress: { label: 'Street address' },
    },
    async onSubmit(values, baseRevision) {
      await updateUnit({ ...values, unitId: unit.id, baseRevision });
      showSuccess(`${formatUnitName(values.label)} saved.`);
      navigation.goBack();
    },
  });
  return (
    <FormScreen form={form} submitLabel="Save changes">
      <UnitFields
        form={form}
        duesHint="A new amount starts with the next bill. Dues that are already billed stay as they are."
      />
      {unit.archivedOn === null && (
        <Button
          label="Remove this unit"
          variant="danger"
          onPress={() => navigation.replace('RemoveUnit', { unitId: unit.id })}
        />
      )}
    </FormScreen>
  );
}

export function UnitEditorScreen({ route }: ScreenProps<'UnitEditor'>): ReactNode {
  const query = useEndpointQuery(endpoints.getUnit, route.params);
  return (
    <QueryGate query={query} subject="this unit" skeleton={<SkeletonForm fieldCount={3} />}>
      {(unit) => <UnitForm unit={unit} />}
    </QueryGate>
  );
}
