import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconGlyph } from './Icon';
import { HStack } from './Stack';
import { Text } from './Text';
import { useIsLargeText } from './theme';
import { sizes, spacing, textVariants } from './tokens';

interface FootnoteProps {
  children: ReactNode;
  icon?: IconGlyph;
  align?: 'center';
}

/** Explanatory small print outside a card, such as the reason that an action is disabled. */
export function Footnote({ children, icon, align }: FootnoteProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <HStack gap="sm" align="flex-start" justify={align} style={styles.footnote}>
      {icon && !isLargeText && (
        <View style={styles.icon}>
          <Icon glyph={icon} size={sizes.smallIcon} />
        </View>
      )}
      <Text variant="caption" color="textMuted" align={icon ? undefined : align}>
        {children}
      </Text>
    </HStack>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: spacing.xs },
  icon: { height: textVariants.caption.lineHeight, justifyContent: 'center' },
});
