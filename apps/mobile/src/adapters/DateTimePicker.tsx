import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform } from 'react-native';
import type { DateTimePickerProps } from '../interfaces/date-time-picker';
import { useColors } from '../ui';

/** Opens the dialog once. The library's component reopens it on each render, which resets the user's selection. */
function DialogPicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
  onClose,
}: DateTimePickerProps): ReactNode {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      onDismiss: onClose,
      onError: onClose,
      onValueChange(_event, newValue) {
        onClose();
        onChange(newValue);
      },
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

/** Appears under its field, so that no modal opens over a form. */
function InlinePicker({
  mode,
  label,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DateTimePickerProps): ReactNode {
  const colors = useColors();
  // The native picker shows `value` as selected and ignores a tap on it, so it counts as picked.
  const reportValue = useEffectEvent(onChange);
  const timeMs = value.getTime();
  useEffect(() => reportValue(new Date(timeMs)), [timeMs]);
  return (
    <NativeDateTimePicker
      mode={mode}
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      accessibilityLabel={label}
      display={mode === 'date' ? 'inline' : 'spinner'}
      accentColor={colors.primary}
      onValueChange={(_event, newValue) => onChange(newValue)}
    />
  );
}

export const DateTimePicker = Platform.OS === 'android' ? DialogPicker : InlinePicker;
