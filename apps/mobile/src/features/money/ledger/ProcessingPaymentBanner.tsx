import { formatCents } from '@hoa/contract';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactNode } from 'react';
import { Banner } from '../../../ui';

export function ProcessingPaymentBanner({ amountCents }: { amountCents: number }): ReactNode {
  if (amountCents === 0) {
    return null;
  }
  return (
    <Banner
      tone="info"
      icon={Landmark}
      title={`A ${formatCents(amountCents)} bank payment is processing.`}
      message="The balance updates when it clears, in a few business days. No late fee is added meanwhile."
    />
  );
}
