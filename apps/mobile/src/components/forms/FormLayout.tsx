import type { ReactNode } from 'react';
import { ScrollScreen, useIsLargeText } from '../../ui';

/** With large text, `footer` scrolls with the fields: fixed above the keyboard, it would leave them no height. */
export function FormLayout({ footer, children }: { footer: ReactNode; children: ReactNode }): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <ScrollScreen gap="lg" footer={!isLargeText && footer}>
      {children}
      {isLargeText && footer}
    </ScrollScreen>
  );
}
