import { useImperativeHandle, useRef, type ComponentRef, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import { useScrollIntoView } from '../../ui';

export interface ScrollTargetHandle {
  scrollIntoView(): void;
}

export function ScrollTarget({
  ref,
  children,
}: {
  ref: Ref<ScrollTargetHandle>;
  children: ReactNode;
}): ReactNode {
  const container = useRef<ComponentRef<typeof View>>(null);
  const scrollIntoView = useScrollIntoView();
  useImperativeHandle(ref, () => ({
    scrollIntoView: () => container.current && scrollIntoView?.(container.current),
  }));
  return (
    <View ref={container} collapsable={false}>
      {children}
    </View>
  );
}
