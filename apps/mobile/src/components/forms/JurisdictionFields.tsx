import {
  ASSOCIATION_TYPE_LABELS,
  ASSOCIATION_TYPES,
  STATE_CODES,
  STATE_NAMES,
  type StateCode,
} from '@hoa/contract';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import {
  ChoiceField,
  createThemedStyles,
  HStack,
  radii,
  spacing,
  Text,
  TextButton,
  Touchable,
  VStack,
  type ChoiceOption,
  type ControlledFieldProps,
} from '../../ui';
import { InlinePickerField, type PickerProps } from './InlinePickerField';

const ASSOCIATION_TYPE_OPTIONS = ASSOCIATION_TYPES.map((value) => ({
  value,
  label: ASSOCIATION_TYPE_LABELS[value],
}));

function StateGrid({ value, onSelect }: PickerProps<StateCode | null>): ReactNode {
  const styles = useStyles();
  return (
    <VStack style={styles.card}>
      <HStack role="radiogroup" aria-label="States" canWrap>
        {STATE_CODES.map((stateCode) => (
          <Touchable
            key={stateCode}
            role="radio"
            aria-label={`${stateCode}, ${STATE_NAMES[stateCode]}`}
            aria-checked={stateCode === value}
            onPress={() => onSelect(stateCode)}
            style={[styles.state, stateCode === value && styles.selectedState]}
          >
            <Text align="center" weight="medium" color={stateCode === value ? 'onPrimary' : 'text'}>
              {stateCode}
            </Text>
          </Touchable>
        ))}
      </HStack>
      {value !== null && <TextButton label="Clear the state" onPress={() => onSelect(null)} />}
    </VStack>
  );
}

export function StateField<Values extends FieldValues>(
  props: ControlledFieldProps<Values, StateCode | null>,
): ReactNode {
  return (
    <InlinePickerField<Values, StateCode | null>
      icon={ChevronDown}
      hint="Some states limit late fees and fines."
      isOptional
      formatValue={(stateCode) => (stateCode === null ? undefined : STATE_NAMES[stateCode])}
      Picker={StateGrid}
      {...props}
    />
  );
}

export function AssociationTypeField<Values extends FieldValues>(
  props: ControlledFieldProps<Values, ChoiceOption['value']>,
): ReactNode {
  return <ChoiceField options={ASSOCIATION_TYPE_OPTIONS} hint="Your declaration says which." {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: spacing.sm, borderRadius: radii.card, backgroundColor: colors.surface },
  // Six to a line, or fewer where the text is larger.
  state: { minWidth: '16.66%', paddingHorizontal: spacing.sm, borderRadius: radii.tile },
  selectedState: { backgroundColor: colors.primary },
}));
