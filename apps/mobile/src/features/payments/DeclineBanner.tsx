import { useRef, type ComponentRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { Banner, useScrollIntoView } from '../../ui';

/** Scrolls itself into view, because the payer may have scrolled down a long list of charges. */
export function DeclineBanner({ message }: { message: string }): ReactNode {
  const container = useRef<ComponentRef<typeof View>>(null);
  const scrollIntoView = useScrollIntoView();
  return (
    <View ref={container} onLayout={() => container.current && scrollIntoView?.(container.current)}>
      <Banner tone="danger" title={message} message="You were not charged. Try another card." />
    </View>
  );
}
