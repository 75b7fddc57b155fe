import { createContext, use, useCallback, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { Screen, useContentPadding } from './Screen';
import { sizes, spacing } from './tokens';

/** The space kept visible under the caret, for the input's hint or error message. */
const CARET_CLEARANCE = sizes.row + spacing.xl;

/** `top`, the default, puts `view` at the top of the screen. `nearest` scrolls down only until its bottom shows. */
type ScrollIntoView = (view: ComponentRef<typeof View>, alignment?: 'top' | 'nearest') => void;

const ScrollIntoViewContext = createContext<ScrollIntoView | null>(null);

/** Returns null outside a `ScrollScreen`. */
export function useScrollIntoView(): ScrollIntoView | null {
  return use(ScrollIntoViewContext);
}

interface ScrollScreenProps extends Pick<ScrollViewProps, 'refreshControl'> {
  children: ReactNode;
  footer?: ReactNode;
  gap?: keyof typeof spacing;
}

export function ScrollScreen({ children, footer, refreshControl, gap = 'md' }: ScrollScreenProps): ReactNode {
  const contentPadding = useContentPadding();
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollView = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const content = useRef<ComponentRef<typeof View>>(null);
  const scrollOffset = useRef(0);
  const viewportHeight = useRef(0);
  const scrollIntoView = useCallback<ScrollIntoView>((view, alignment = 'top') => {
    if (content.current === null) {
      return;
    }
    view.measureLayout(content.current, (_left, top, _width, height) => {
      const nearestOffset = Math.min(top, top + height + spacing.xxl - viewportHeight.current);
      if (alignment === 'top') {
        scrollView.current?.scrollTo({ y: top });
      } else if (nearestOffset > scrollOffset.current) {
        scrollView.current?.scrollTo({ y: nearestOffset });
      }
    });
  }, []);

  return (
    <Screen footer={footer} onFooterLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
      <KeyboardAwareScrollView
        ref={scrollView}
        bottomOffset={footerHeight + CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={contentPadding}
        onLayout={({ nativeEvent }) => {
          viewportHeight.current = nativeEvent.layout.height;
        }}
        onScroll={({ nativeEvent }) => {
          scrollOffset.current = nativeEvent.contentOffset.y;
        }}
      >
        <View ref={content} collapsable={false} style={{ gap: spacing[gap] }}>
          <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
        </View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}
