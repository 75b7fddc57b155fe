import type { ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Icon, type IconGlyph } from '../Icon';
import { Text } from '../Text';
import { spacing } from '../tokens';
import { Touchable } from '../Touchable';
import { useInputBoxStyle } from './Field';

interface PickerButtonProps {
  label: string;
  /** The chosen value as the user reads it. */
  valueText: string | undefined;
  placeholder: string;
  icon: IconGlyph;
  isOpen: boolean;
  isInvalid: boolean;
  onPress: () => void;
}

/** Looks like an input and opens a picker. Render it inside a `Field`. */
export function PickerButton({
  label,
  valueText,
  placeholder,
  icon,
  isOpen,
  isInvalid,
  onPress,
}: PickerButtonProps): ReactNode {
  const boxStyle = useInputBoxStyle({ isActive: isOpen, isInvalid });

  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Touchable
      aria-label={`${label}, ${valueText ?? placeholder}`}
      aria-expanded={isOpen}
      onPress={openPicker}
      style={boxStyle}
    >
      <Text color={valueText === undefined ? 'textMuted' : 'text'} style={styles.value}>
        {valueText ?? placeholder}
      </Text>
      <Icon glyph={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, minWidth: 0, paddingVertical: spacing.sm } });
