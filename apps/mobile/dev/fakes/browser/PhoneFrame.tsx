import type { ReactNode } from 'react';
import { useColors } from '../../../src/ui';

const PHONE_WIDTH = 390;
const PHONE_HEIGHT = 844;
const MAX_PHONE_WIDTH = 500;

export function isPhoneSized(): boolean {
  return window.innerWidth <= MAX_PHONE_WIDTH;
}

/** On a wide window, loads this page again in a phone-sized iframe, so that modals and dimensions match a phone's. */
export function PhoneFrame(): ReactNode {
  const colors = useColors();
  return (
    <div style={{ flex: 1, display: 'grid', placeItems: 'center', background: colors.border }}>
      <iframe
        title="HOA Board"
        src={window.location.href}
        style={{
          width: PHONE_WIDTH,
          height: `min(${PHONE_HEIGHT}px, 92vh)`,
          border: 0,
          borderRadius: 28,
          paddingTop: 12,
          background: colors.background,
        }}
      />
    </div>
  );
}
