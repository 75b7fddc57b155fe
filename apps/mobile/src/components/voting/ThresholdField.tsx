import { parseThreshold, THRESHOLD_PERCENTS, VOTE_WEIGHTING_LABELS, VOTE_WEIGHTINGS } from '@hoa/contract';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Button, HStack, NumberField, VStack, type NumberFieldProps } from '../../ui';

export const VOTE_WEIGHTING_OPTIONS = VOTE_WEIGHTINGS.map((value) => ({
  value,
  label: VOTE_WEIGHTING_LABELS[value],
}));

const SHORTCUTS = [
  { label: 'One-third', percent: THRESHOLD_PERCENTS.oneThird },
  { label: 'More than half', percent: THRESHOLD_PERCENTS.majority },
  { label: 'Two-thirds', percent: THRESHOLD_PERCENTS.twoThirds },
];

/** Edits a percentage from the bylaws. The fractions that a keypad cannot type are one tap away. */
export function ThresholdField<Values extends FieldValues>(props: NumberFieldProps<Values>): ReactNode {
  const { value, onChange } = useController({ control: props.control, name: props.name }).field;
  return (
    <VStack gap="sm">
      <NumberField inputMode="decimal" parseText={parseThreshold} placeholder="Such as 25" {...props} />
      <HStack gap="sm" canWrap>
        {SHORTCUTS.map(({ label, percent }) => (
          <Button
            key={label}
            label={label}
            shape="pill"
            variant={value === percent ? 'secondary' : 'surface'}
            onPress={() => onChange(percent)}
          />
        ))}
      </HStack>
    </VStack>
  );
}
