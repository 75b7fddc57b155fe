import { endpoints, formatUnitName } from '@hoa/contract';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useEndpointMutation } from '../../../api/hooks';
import { useFeedback } from '../../../components/actions/use-feedback';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useSubmitForm } from '../../../components/forms/use-submit-form';
import { useCreateId } from '../../../components/forms/use-upsert';
import type { ScreenProps } from '../../../navigation/stack';
import { IconTile, Row, RowGroup, SegmentedControl } from '../../../ui';
import { UnitFields } from './UnitFields';
import { UnitListFields } from './UnitListFields';
import { useUnitListForm } from './use-unit-list-form';

const MODE_OPTIONS = [
  { value: 'single', label: 'One unit' },
  { value: 'list', label: 'A list' },
] as const;

const DUES_HINT = 'Billing starts on the next due date. Nothing is charged today.';

/** Holds both forms, so that switching between them keeps what was typed. */
export function AddUnitsScreen({ navigation }: ScreenProps<'AddUnits'>): ReactNode {
  const [mode, setMode] = useState<'single' | 'list'>('single');
  const { showSuccess } = useFeedback();
  const createUnit = useEndpointMutation(endpoints.createUnit);
  const id = useCreateId();

  function handleAdded(description: string): void {
    showSuccess(`${description} added.`);
    navigation.goBack();
  }

  const listForm = useUnitListForm(handleAdded);
  const singleForm = useSubmitForm({
    schema: endpoints.createUnit.request,
    defaultValues: { label: '', duesCents: undefined, streetAddress: '' },
    async onSubmit(values) {
      const unit = await createUnit({ ...values, id });
      handleAdded(formatUnitName(unit.label));
    },
  });
  const isEdited = {
    single: Object.keys(useFormState({ control: singleForm.control }).dirtyFields).length > 0,
    list: Object.keys(useFormState({ control: listForm.control }).dirtyFields).length > 0,
  };

  const modeControl = <SegmentedControl options={MODE_OPTIONS} value={mode} onChange={setMode} />;
  const importLink = (
    <RowGroup>
      <Row
        leading={<IconTile icon={FileSpreadsheet} tone="primary" />}
        title="Import a spreadsheet"
        subtitle="With owners and balances"
        onPress={() => navigation.replace('RosterImport')}
      />
    </RowGroup>
  );
  if (mode === 'list') {
    return (
      <FormScreen key={mode} form={listForm} submitLabel="Add these units" hasOtherChanges={isEdited.single}>
        {modeControl}
        <UnitListFields form={listForm} duesHint={DUES_HINT} />
        {importLink}
      </FormScreen>
    );
  }
  return (
    <FormScreen key={mode} form={singleForm} submitLabel="Add unit" hasOtherChanges={isEdited.list}>
      {modeControl}
      <UnitFields form={singleForm} duesHint={DUES_HINT} />
      {importLink}
    </FormScreen>
  );
}
