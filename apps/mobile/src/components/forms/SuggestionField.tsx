import { isSearchMatch } from '@hoa/contract';
import type { ComponentProps, ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button, HStack, LabeledInput, VStack, type ControlledFieldProps } from '../../ui';

const MAX_SUGGESTION_COUNT = 7;

type SuggestionFieldProps<Values extends FieldValues> = ControlledFieldProps<Values, string> &
  ComponentProps<typeof LabeledInput> & { suggestions: string[] };

/** A text field that one tap on a suggestion fills. Typing narrows the suggestions. */
export function SuggestionField<Values extends FieldValues>({
  control,
  name,
  suggestions,
  ...inputProps
}: SuggestionFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const text: string = value ?? '';
  const matches = suggestions.includes(text)
    ? suggestions
    : suggestions.filter((suggestion) => isSearchMatch(suggestion, text));
  return (
    <VStack gap="sm">
      <LabeledInput
        ref={ref}
        value={text}
        onChangeText={onChange}
        onBlur={onBlur}
        errorMessage={fieldState.error?.message}
        {...inputProps}
      />
      {matches.length > 0 && (
        <HStack gap="sm" canWrap>
          {matches.slice(0, MAX_SUGGESTION_COUNT).map((suggestion) => (
            <View key={suggestion} style={styles.suggestion}>
              <Button
                label={suggestion}
                accessibilityLabel={`${inputProps.label}: ${suggestion}`}
                shape="pill"
                variant={suggestion === text ? 'secondary' : 'surface'}
                onPress={() => onChange(suggestion)}
              />
            </View>
          ))}
        </HStack>
      )}
    </VStack>
  );
}

const styles = StyleSheet.create({ suggestion: { maxWidth: '100%' } });
