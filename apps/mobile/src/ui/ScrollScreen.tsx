import { createContext, use, useCallback, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { Screen, useContentPadding } from './Screen';
import { sizes, spacing } from './tokens';

/** The space kept visible under the caret, for the input's hint or error message. */
const CARET_CLEARANCE = sizes.row + spacing.xl;

type ScrollIntoView = (view: ComponentRef<typeof View>) => void;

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
  const scrollIntoView = useCallback<ScrollIntoView>((view) => {
    if (content.current) {
      view.measureLayout(content.current, (_left, top) => scrollView.current?.scrollTo({ y: top }));
    }
  }, []);

  return (
    <Screen footer={footer} onFooterLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
      <KeyboardAwareScrollView
        ref={scrollView}
        bottomOffset={footerHeight + CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={contentPadding}
      >
        <View ref={content} collapsable={false} style={{ gap: spacing[gap] }}>
          <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
        </View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}
