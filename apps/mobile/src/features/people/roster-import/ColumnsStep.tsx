import { ROSTER_FIELDS, type RosterField } from '@hoa/contract';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { ColumnRow } from '../../../components/files/ColumnRow';
import { useDiscardConfirmation } from '../../../components/forms/use-discard-confirmation';
import {
  Banner,
  IconTile,
  Row,
  RowGroup,
  ScrollScreen,
  Section,
  SelectionRow,
  TextButton,
} from '../../../ui';
import { StepFooter } from './StepFooter';
import { StepHeader } from './StepHeader';
import { findMappingError, type PreviewRequest, type RosterDraft } from './use-roster-draft';

const FIELD_LABELS: Record<RosterField, string> = {
  ignored: 'Leave out',
  label: 'Unit',
  street_address: 'Street address',
  owner_name: 'Owner name',
  first_name: 'First name',
  last_name: 'Last name',
  email: 'E-mail',
  phone: 'Phone',
  mailing_address: 'Mailing address',
  dues: 'Dues',
  share: 'Share (%)',
  balance: 'Balance',
  credit: 'Credit',
  aging_bucket: '30/60/90 days',
  late_since: 'How late',
  status: 'Owner status',
  tenant_name: 'Tenant name',
  tenant_email: 'Tenant e-mail',
  tenant_phone: 'Tenant phone',
  notes: 'Notes',
};

const FIELD_OPTIONS = ROSTER_FIELDS.map((value) => ({ value, label: FIELD_LABELS[value] }));

/** The fields that the user chose, by a column's index and header. */
export type FieldChoices = Record<string, RosterField>;

interface ColumnsStepProps {
  draft: RosterDraft;
  request: PreviewRequest;
  fieldChoices: FieldChoices;
  onChangeFieldChoices: (fieldChoices: FieldChoices) => void;
  onChooseFile: () => void;
  onChooseSheet: (sheetName: string) => void;
  onContinue: (fields: RosterField[]) => void;
}

export function ColumnsStep({
  draft: { file, preview },
  request,
  fieldChoices,
  onChangeFieldChoices,
  onChooseFile,
  onChooseSheet,
  onContinue,
}: ColumnsStepProps): ReactNode {
  useDiscardConfirmation(true);
  const columns = preview.columns.map((column, index) => {
    const key = `${index} ${column.header}`;
    const field = fieldChoices[key] ?? column.field;
    return { ...column, key, field, isEdited: field !== column.field };
  });
  const mappingError = columns.some((column) => column.isEdited) ? undefined : findMappingError(preview);
  const hasSheet = preview.sheetName !== null;
  const footer = (
    <>
      {mappingError !== undefined && <Banner tone="warning" title={mappingError} />}
      <StepFooter
        request={request}
        label="Continue"
        isDisabled={!hasSheet}
        onPress={() => onContinue(columns.map((column) => column.field))}
      />
    </>
  );

  return (
    <ScrollScreen footer={footer}>
      <StepHeader stepNumber={2} title="Check the columns" subtitle="Tap any that we got wrong." />
      <RowGroup>
        <Row
          leading={<IconTile icon={FileSpreadsheet} tone="primary" />}
          title={file.name}
          subtitle={hasSheet && `Headings are in row ${preview.headerRowNumber}`}
          trailing={<TextButton label="Change" onPress={onChooseFile} />}
        />
      </RowGroup>
      {preview.sheetNames.length > 1 && (
        <Section title="Sheet">
          <RowGroup>
            {preview.sheetNames.map((name) => (
              <SelectionRow
                key={name}
                role="radio"
                title={name}
                isSelected={name === preview.sheetName}
                onPress={() => onChooseSheet(name)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {hasSheet && (
        <RowGroup>
          {columns.map((column) => (
            <ColumnRow
              key={column.key}
              column={column}
              options={FIELD_OPTIONS}
              onChange={(field) => onChangeFieldChoices({ ...fieldChoices, [column.key]: field })}
            />
          ))}
        </RowGroup>
      )}
    </ScrollScreen>
  );
}
