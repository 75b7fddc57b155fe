import { useRef, type ComponentRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { Banner, useScrollIntoView } from '../../../ui';
import type { PaymentProblem } from './use-payment-flow';

const APPEARANCES = {
  declined: { tone: 'danger', message: 'You were not charged. Try another card.' },
  canceled: { tone: 'warning', message: 'You were not charged. Check your balance before you pay again.' },
  other_payer: {
    tone: 'info',
    message:
      "Check with them first. If you pay anyway, their payment is canceled, so you aren't both charged.",
  },
} as const;

/** Scrolls itself into view, because the payer may have scrolled down a long list of charges. */
export function PaymentProblemBanner({ problem }: { problem: PaymentProblem }): ReactNode {
  const container = useRef<ComponentRef<typeof View>>(null);
  const scrollIntoView = useScrollIntoView();
  return (
    <View ref={container} onLayout={() => container.current && scrollIntoView?.(container.current)}>
      <Banner title={problem.message} {...APPEARANCES[problem.reason]} />
    </View>
  );
}
