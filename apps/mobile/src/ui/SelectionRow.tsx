import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Row, type RowProps } from './Row';
import { createThemedStyles, useIsLargeText } from './theme';
import { radii, sizes, spacing } from './tokens';

export function CheckMark({ isChecked }: { isChecked: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.mark, isChecked && styles.checkedMark]}>
      {isChecked && <Icon glyph={Check} color="onPrimary" size={sizes.smallIcon} />}
    </View>
  );
}

interface SelectionRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'trailing'> {
  role: 'checkbox' | 'radio';
  isSelected: boolean;
  onPress: () => void;
}

export function SelectionRow({ isSelected, trailing = null, ...props }: SelectionRowProps): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <Row
      aria-checked={isSelected}
      leading={
        <View style={isLargeText && styles.compactMark}>
          <CheckMark isChecked={isSelected} />
        </View>
      }
      trailing={trailing}
      {...props}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  mark: {
    width: sizes.largeIcon,
    height: sizes.largeIcon,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: sizes.selectedBorder,
    borderColor: colors.inputBorder,
  },
  // Leaves the width for −$123,456.78 at 320 points and 200% text.
  compactMark: { marginLeft: -spacing.sm, marginRight: -spacing.xs },
  checkedMark: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
