import NativeDateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import type { DateTimePickerProps } from '../interfaces/date-time-picker';
import { useColors } from '../ui';

/** Android shows a dialog. iOS shows the picker under its field, so that no modal opens over a form. */
export function DateTimePicker({ label, onChange, onClose, ...props }: DateTimePickerProps): ReactNode {
  const colors = useColors();
  if (Platform.OS === 'android') {
    return (
      <NativeDateTimePicker
        {...props}
        onDismiss={onClose}
        onValueChange={(_event, value) => {
          onClose();
          onChange(value);
        }}
      />
    );
  }
  return (
    <NativeDateTimePicker
      {...props}
      accessibilityLabel={label}
      display={props.mode === 'date' ? 'inline' : 'spinner'}
      accentColor={colors.primary}
      onValueChange={(_event, value) => onChange(value)}
    />
  );
}
