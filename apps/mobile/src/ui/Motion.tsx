import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { Text, type TextProps } from './Text';

const DURATION_MS = 300;
const TIMING = { animationDuration: DURATION_MS, animationTimingFunction: 'ease-out' } as const;

const effects = css.create({
  total: {
    ...TIMING,
    animationName: {
      from: { opacity: 0.2, transform: [{ translateY: 8 }] },
      to: { opacity: 1, transform: [{ translateY: 0 }] },
    },
  },
  meter: {
    ...TIMING,
    animationName: { from: { transform: [{ scaleX: 0.01 }] }, to: { transform: [{ scaleX: 1 }] } },
    transformOrigin: 'left',
    transitionProperty: 'width',
    transitionDuration: DURATION_MS,
  },
  completion: {
    ...TIMING,
    animationName: {
      from: { transform: [{ scale: 0.6 }] },
      '70%': { transform: [{ scale: 1.08 }] },
      to: { transform: [{ scale: 1 }] },
    },
  },
});

interface MotionViewProps extends Pick<ViewProps, 'style' | 'children'> {
  effect: keyof typeof effects;
}

/**
 * Plays `effect` on mount, unless the system reduces motion.
 * Only the drawing is animated: the layout and `children` are final from the first render.
 */
export function MotionView({ effect, style, children }: MotionViewProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  return <Animated.View style={[style, !isMotionReduced && effects[effect]]}>{children}</Animated.View>;
}

/** A total that animates when it appears or changes. It never shows an intermediate amount. */
export function TotalText(props: TextProps & { children: string }): ReactNode {
  return (
    <MotionView key={props.children} effect="total" style={styles.total}>
      <Text {...props} />
    </MotionView>
  );
}

const styles = StyleSheet.create({ total: { flexShrink: 1, minWidth: 0 } });
