import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../Text';
import { TextInput, type TextInputProps } from '../TextInput';
import { spacing, textVariants } from '../tokens';
import { Field, useInputBoxStyle } from './Field';

/** A taller input would push its error message off the screen. */
const MAX_INVALID_HEIGHT = 200;

export interface LabeledInputProps extends Omit<TextInputProps, 'onBlur'> {
  label: string;
  hint?: string;
  errorMessage?: string;
  prefix?: string;
  trailing?: ReactNode;
  isOptional?: boolean;
  /** The height of an empty `multiline` input. */
  minLineCount?: number;
  /** Turns the keyboard's Done key into Next. */
  onNext?: () => void;
  onBlur?: () => void;
}

export function LabeledInput({
  label,
  hint,
  errorMessage,
  prefix,
  trailing,
  isOptional,
  minLineCount = 4,
  onNext,
  onBlur,
  ...inputProps
}: LabeledInputProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useInputBoxStyle({ isActive: isFocused, isInvalid: errorMessage !== undefined });
  const minHeight = minLineCount * textVariants.body.lineHeight + spacing.lg;
  const maxHeight = errorMessage === undefined ? undefined : Math.max(minHeight, MAX_INVALID_HEIGHT);
  const returnKeyProps: TextInputProps = onNext
    ? { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: onNext }
    : { enterKeyHint: inputProps.multiline ? 'enter' : 'done' };

  function handleBlur(): void {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Field
      label={label}
      labelDetail={isOptional ? 'Optional' : undefined}
      hint={hint}
      errorMessage={errorMessage}
    >
      <View style={boxStyle}>
        {prefix !== undefined && (
          <Text aria-hidden color="textMuted">
            {prefix}
          </Text>
        )}
        <TextInput
          aria-label={label}
          accessibilityHint={errorMessage ?? hint}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={inputProps.multiline && [styles.multiline, { minHeight, maxHeight }]}
          {...returnKeyProps}
          {...inputProps}
        />
        {trailing !== undefined && <View style={styles.trailing}>{trailing}</View>}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  trailing: { marginRight: -spacing.sm },
  multiline: {
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    verticalAlign: 'top',
  },
});
