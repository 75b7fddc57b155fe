import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { HeaderShownContext } from '@react-navigation/elements';
import { useIsFocused } from '@react-navigation/native';
import { use, type ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from './theme';
import { ToastOutlet } from './Toast';
import { sizes, spacing } from './tokens';

interface ScreenProps {
  children: ReactNode;
  /** The primary action. It stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  onFooterLayout?: ViewProps['onLayout'];
}

/** The safe-area inset under a screen. The tab bar absorbs it on tab screens. */
function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  return use(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;
}

/** The padding of a screen's scrolling content. */
export function useContentPadding(): ViewStyle {
  return {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: useBottomInset() + spacing.xxl,
  };
}

/** The frame of every screen: background, safe areas, toast and footer. */
export function Screen({ children, footer, onFooterLayout }: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const isFocused = useIsFocused();
  const hasNativeHeader = use(HeaderShownContext);
  // The keyboard covers the tab bar or the home indicator before it reaches this screen's content.
  const keyboardOffset = { opened: use(BottomTabBarHeightContext) ?? bottomInset };
  const footerPadding = {
    paddingLeft: insets.left + spacing.lg,
    paddingRight: insets.right + spacing.lg,
    paddingBottom: bottomInset + spacing.md,
  };
  return (
    <View style={[styles.screen, !hasNativeHeader && { paddingTop: insets.top }]}>
      <View style={[styles.body, { marginLeft: insets.left, marginRight: insets.right }]}>
        {children}
        {isFocused && <ToastOutlet bottomInset={footer ? 0 : bottomInset} keyboardOffset={keyboardOffset} />}
      </View>
      {footer ? (
        <KeyboardStickyView offset={keyboardOffset} onLayout={onFooterLayout}>
          <View style={[styles.footer, footerPadding]}>{footer}</View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: sizes.border,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
