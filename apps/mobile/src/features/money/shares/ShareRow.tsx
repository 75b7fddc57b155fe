import { formatUnitName, type ShareList } from '@hoa/contract';
import { memo, useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { describeShareReading, SHARE_INPUT_PROPS } from '../../../components/units/shares';
import { formatOwnerNames } from '../../../components/units/unit-text';
import { Row, sizes, spacing, Text, TextInput, useInputBoxStyle, useIsLargeText } from '../../../ui';

/** The widest input that stays beside its unit on a 320-point screen. */
const INPUT_WIDTH = 124;

/** The text of each unit's share, by the unit's id. */
export type ShareTexts = Record<string, string | undefined>;

interface ShareRowProps {
  control: Control<ShareTexts>;
  unit: ShareList['units'][number];
  /** What the typed text is read as. */
  share: string | null;
  nextUnitId: string | undefined;
  focusUnit: (unitId: string) => void;
  onFocus?: () => void;
}

/** Memoized, because typing in one row renders the whole list. */
export const ShareRow = memo(function ShareRow(props: ShareRowProps): ReactNode {
  const { control, unit, share, nextUnitId, focusUnit, onFocus } = props;
  const { field, fieldState } = useController({ control, name: unit.unitId });
  const { ref, value = '', onChange, onBlur } = field;
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useInputBoxStyle({ isActive: isFocused, isInvalid: fieldState.invalid });
  const isLargeText = useIsLargeText();
  const unitName = formatUnitName(unit.unitLabel);
  const errorMessage = fieldState.error?.message;

  function handleFocus(): void {
    setIsFocused(true);
    onFocus?.();
  }

  function handleBlur(): void {
    setIsFocused(false);
    onBlur();
  }

  const input = (
    <View style={[boxStyle, isLargeText ? styles.fullWidthBox : styles.box]}>
      <TextInput
        ref={ref}
        aria-label={`Share of ${unitName}`}
        accessibilityHint={errorMessage}
        value={value}
        placeholder="None"
        onChangeText={onChange}
        onFocus={handleFocus}
        onBlur={handleBlur}
        enterKeyHint={nextUnitId ? 'next' : 'done'}
        submitBehavior={nextUnitId ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={() => nextUnitId && focusUnit(nextUnitId)}
        style={styles.input}
        {...SHARE_INPUT_PROPS}
      />
    </View>
  );
  return (
    <Row
      title={unitName}
      subtitle={describeShareReading(value, share) ?? formatOwnerNames(unit.ownerNames)}
      trailing={input}
    >
      {errorMessage !== undefined && (
        <Text role="alert" variant="caption" weight="medium" color="danger">
          {errorMessage}
        </Text>
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  box: {
    width: INPUT_WIDTH,
    minHeight: sizes.touchTarget,
    marginLeft: 'auto',
    paddingHorizontal: spacing.sm,
  },
  fullWidthBox: { alignSelf: 'stretch' },
  input: { textAlign: 'right', fontVariant: ['tabular-nums'] },
});
