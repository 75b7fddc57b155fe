import { joinDetails, ROSTER_FIELDS, type RosterColumn, type RosterField } from '@hoa/contract';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Badge, ChoiceField, HStack, Icon, Row, spacing, Text } from '../../../ui';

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

interface ColumnRowProps {
  column: RosterColumn;
  onChange: (field: RosterField) => void;
}

function FieldPicker({ column, onChange }: ColumnRowProps): ReactNode {
  const { control, getValues } = useForm({ defaultValues: { field: column.field } });
  return (
    <View style={styles.picker}>
      <ChoiceField
        control={control}
        name="field"
        label="What is in this column?"
        options={FIELD_OPTIONS}
        onSelect={() => onChange(getValues('field'))}
      />
    </View>
  );
}

/** Opens its choices in place, because the import is already in a modal. */
export function ColumnRow({ column, onChange }: ColumnRowProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function selectField(field: RosterField): void {
    setIsOpen(false);
    onChange(field);
  }

  return (
    <>
      <Row
        title={column.header}
        trailing={
          <HStack gap="xs">
            <Badge
              label={FIELD_LABELS[column.field]}
              tone={column.field === 'ignored' ? 'neutral' : 'primary'}
            />
            <Icon glyph={isOpen ? ChevronUp : ChevronDown} />
          </HStack>
        }
        onPress={() => setIsOpen(!isOpen)}
      >
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {joinDetails([column.isHidden && 'Hidden', column.sampleValue || 'Empty'])}
        </Text>
      </Row>
      {isOpen && <FieldPicker column={column} onChange={selectField} />}
    </>
  );
}

const styles = StyleSheet.create({ picker: { paddingHorizontal: spacing.md, paddingBottom: spacing.lg } });
