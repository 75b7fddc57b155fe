import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from './Text';
import type { Action } from './TextButton';
import { spacing } from './tokens';
import { Touchable } from './Touchable';

/** The native header has a fixed height, and its title does not wrap. */
const MAX_HEADER_FONT_SCALE = 1.15;

export function HeaderButton({ label, onPress }: Action): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.button}>
      <Text color="primary" weight="medium" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Puts `children` at the right of the native header while this component is mounted. */
export function HeaderRight({ children }: { children: ReactNode }): ReactNode {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({ headerRight: () => children });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, children]);
  return null;
}

const styles = StyleSheet.create({ button: { paddingHorizontal: spacing.lg } });
