import { joinDetails } from '@hoa/contract';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import {
  Badge,
  ChoiceField,
  getOptionLabel,
  HStack,
  Icon,
  Row,
  spacing,
  Text,
  type ChoiceOption,
} from '../../ui';

interface ColumnRowProps<FieldName extends string> {
  column: { header: string; sampleValue: string; field: FieldName; isHidden?: boolean };
  /** The fields that a column of the file can be imported as. One of them is `ignored`. */
  options: ChoiceOption<FieldName>[];
  onChange: (field: FieldName) => void;
}

function FieldPicker<FieldName extends string>({
  column,
  options,
  onChange,
}: ColumnRowProps<FieldName>): ReactNode {
  const { control, getValues } = useForm<{ field: string }>({ defaultValues: { field: column.field } });
  const getSelectedField = (): FieldName =>
    options.find(({ value }) => value === getValues('field'))?.value ?? column.field;
  return (
    <View style={styles.picker}>
      <ChoiceField
        control={control}
        name="field"
        label="What is in this column?"
        options={options}
        onSelect={() => onChange(getSelectedField())}
      />
    </View>
  );
}

/** Opens its choices in place, because the import is already in a modal. */
export function ColumnRow<FieldName extends string>({
  column,
  options,
  onChange,
}: ColumnRowProps<FieldName>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function selectField(field: FieldName): void {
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
              label={getOptionLabel(options, column.field)}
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
      {isOpen && <FieldPicker column={column} options={options} onChange={selectField} />}
    </>
  );
}

const styles = StyleSheet.create({ picker: { paddingHorizontal: spacing.md, paddingBottom: spacing.lg } });
