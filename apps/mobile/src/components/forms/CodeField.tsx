import type { ComponentProps, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { sizes, spacing, TextField, textVariants } from '../../ui';

/** An eight-character code must fit a 320-point screen. */
const MAX_FONT_SCALE = 1.4;

/** An input in large type, for a code that the user copies from elsewhere. */
export function CodeField<Values extends FieldValues>(
  props: ComponentProps<typeof TextField<Values>>,
): ReactNode {
  return (
    <TextField
      autoCapitalize="characters"
      autoCorrect={false}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={styles.input}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: sizes.row,
    fontFamily: textVariants.title.fontFamily,
    fontSize: textVariants.title.fontSize,
    letterSpacing: spacing.xs,
    textAlign: 'center',
  },
});
