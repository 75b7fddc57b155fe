import { useImperativeHandle, useRef, type ComponentRef, type ReactNode, type Ref } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useWindowDimensions, View, type LayoutChangeEvent, type ViewStyle } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useScrollIntoView } from '../ScrollScreen';
import { HStack } from '../Stack';
import { Text } from '../Text';
import { createThemedStyles } from '../theme';
import { radii, sizes, spacing } from '../tokens';

/** The props of an input that edits the form value at `name`, which must have the type `Value`. */
export interface ControlledFieldProps<Values extends FieldValues, Value> {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPathByValue<Values, Value | null | undefined>;
  label: string;
  hint?: string;
}

interface FieldProps {
  label: string;
  /** Shown at the right of the label, such as "2 of 5". */
  labelDetail?: string;
  hint?: string;
  errorMessage?: string;
  /** Takes react-hook-form's `field.ref` for an input without a keyboard: an error scrolls it into view. */
  focusRef?: Ref<{ focus(): void }>;
  /** True while a picker is open among `children`. The screen scrolls to show it. */
  isExpanded?: boolean;
  children: ReactNode;
}

export function Field({
  label,
  labelDetail,
  hint,
  errorMessage,
  focusRef,
  isExpanded = false,
  children,
}: FieldProps): ReactNode {
  const styles = useStyles();
  const container = useRef<ComponentRef<typeof View>>(null);
  const previousHeight = useRef(0);
  const { height: windowHeight } = useWindowDimensions();
  const scrollIntoView = useScrollIntoView();
  useImperativeHandle(focusRef, () => ({
    focus: () => container.current && scrollIntoView?.(container.current),
  }));

  async function revealPicker(): Promise<void> {
    // A closing keyboard also scrolls the screen, which would undo an earlier scroll.
    await KeyboardController.dismiss();
    if (container.current) {
      scrollIntoView?.(container.current, 'nearest');
    }
  }

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (isExpanded && Math.round(layout.height - previousHeight.current) > 0) {
      void revealPicker();
    }
    // Closing a picker that is taller than the screen can leave the field far above it.
    if (previousHeight.current - layout.height > windowHeight && container.current) {
      scrollIntoView?.(container.current);
    }
    previousHeight.current = layout.height;
  }

  return (
    <View ref={container} collapsable={false} style={styles.field} onLayout={handleLayout}>
      <HStack canWrap justify="space-between" style={styles.text}>
        <Text variant="caption" weight="semibold">
          {label}
        </Text>
        {labelDetail !== undefined && (
          <Text variant="caption" color="textMuted">
            {labelDetail}
          </Text>
        )}
      </HStack>
      {children}
      {errorMessage !== undefined && (
        <Text role="alert" variant="caption" weight="medium" color="danger" style={styles.text}>
          {errorMessage}
        </Text>
      )}
      {errorMessage === undefined && hint !== undefined && (
        <Text variant="caption" color="textMuted" style={styles.text}>
          {hint}
        </Text>
      )}
    </View>
  );
}

/** Returns the style of an input's box. A thicker border takes its width from the padding, so text does not move. */
export function useInputBoxStyle({
  isActive,
  isInvalid,
}: {
  isActive: boolean;
  isInvalid: boolean;
}): ViewStyle {
  const styles = useStyles();
  return {
    ...styles.box,
    ...((isActive || isInvalid) && styles.activeBox),
    ...(isInvalid && styles.invalidBox),
  };
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: spacing.sm },
  text: { columnGap: spacing.md, paddingHorizontal: spacing.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md + sizes.border,
    paddingVertical: sizes.border,
    borderRadius: radii.control,
    borderWidth: sizes.border,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  activeBox: {
    paddingHorizontal: spacing.md,
    paddingVertical: 0,
    borderWidth: sizes.selectedBorder,
    borderColor: colors.primary,
  },
  invalidBox: { borderColor: colors.danger },
}));
