import { createContext, use, useCallback, useRef, type ComponentRef, type ReactNode } from 'react';
import { View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { Screen, useContentPadding } from './Screen';
import { sizes, spacing } from './tokens';

/** Keeps the focused input and its error message clear of the footer. */
const KEYBOARD_OFFSET = 2 * sizes.row;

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
  const scrollView = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const content = useRef<ComponentRef<typeof View>>(null);
  const scrollIntoView = useCallback<ScrollIntoView>((view) => {
    if (content.current) {
      view.measureLayout(content.current, (_left, top) => scrollView.current?.scrollTo({ y: top }));
    }
  }, []);

  return (
    <Screen footer={footer}>
      <KeyboardAwareScrollView
        ref={scrollView}
        bottomOffset={KEYBOARD_OFFSET}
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
