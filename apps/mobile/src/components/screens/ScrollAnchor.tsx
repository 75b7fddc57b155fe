import { useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { useScrollIntoView } from '../../ui';

/** Scrolls its `ScrollScreen` to itself whenever `count` grows. */
export function ScrollAnchor({ count, children }: { count: number; children?: ReactNode }): ReactNode {
  const scrollIntoView = useScrollIntoView();
  const anchor = useRef<ComponentRef<typeof View>>(null);
  const previousCount = useRef(count);
  useEffect(() => {
    if (count > previousCount.current && anchor.current) {
      scrollIntoView?.(anchor.current);
    }
    previousCount.current = count;
  }, [count, scrollIntoView]);
  return (
    <View ref={anchor} collapsable={false}>
      {children}
    </View>
  );
}
