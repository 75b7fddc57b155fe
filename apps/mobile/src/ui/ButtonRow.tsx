import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HStack } from './Stack';

/** Lays buttons out side by side, or one above the other when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  const buttons = Children.toArray(children).filter(isValidElement);
  return (
    <HStack gap="sm" canWrap>
      {buttons.map((button) => (
        <View key={button.key} style={styles.cell}>
          {button}
        </View>
      ))}
    </HStack>
  );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' } });
