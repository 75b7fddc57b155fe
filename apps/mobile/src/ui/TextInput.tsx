import type { ComponentPropsWithRef, ReactNode } from 'react';
import { TextInput as NativeTextInput, StyleSheet } from 'react-native';
import { useColors } from './theme';
import { MAX_FONT_SIZE, sizes, textVariants } from './tokens';

export type TextInputProps = ComponentPropsWithRef<typeof NativeTextInput>;

/** Themed input text without a border. It fills the row that contains it. */
export function TextInput({ style, ...props }: TextInputProps & { 'aria-label': string }): ReactNode {
  const colors = useColors();
  return (
    <NativeTextInput
      maxFontSizeMultiplier={MAX_FONT_SIZE / textVariants.body.fontSize}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      style={[styles.input, { color: colors.text }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    fontFamily: textVariants.body.fontFamily,
    fontSize: textVariants.body.fontSize,
    // The container draws the focus state.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
