import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { IconButton } from '../IconButton';
import type { ControlledFieldProps } from './Field';
import { LabeledInput, type LabeledInputProps } from './LabeledInput';

type TextFieldProps<Values extends FieldValues> = ControlledFieldProps<Values, string> & LabeledInputProps;

export function TextField<Values extends FieldValues>({
  control,
  name,
  ...props
}: TextFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <LabeledInput
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={fieldState.error?.message}
      {...props}
    />
  );
}

export function EmailField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactNode {
  return <TextField inputMode="email" autoCapitalize="none" autoCorrect={false} {...props} />;
}

export function PasswordField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  const toggle = (
    <IconButton
      icon={isVisible ? EyeOff : Eye}
      label={isVisible ? 'Hide password' : 'Show password'}
      variant="muted"
      onPress={() => setIsVisible(!isVisible)}
    />
  );
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={toggle}
      {...props}
    />
  );
}
