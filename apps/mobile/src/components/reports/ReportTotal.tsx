import { formatCents } from '@hoa/contract';
import type { ReactNode } from 'react';
import { Text, TotalText, VStack } from '../../ui';

interface ReportTotalProps {
  label: string;
  amountCents: number;
  caption: string;
}

export function ReportTotal({ label, amountCents, caption }: ReportTotalProps): ReactNode {
  return (
    <VStack accessible>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <TotalText variant="largeTitle" numberOfLines={1} adjustsFontSizeToFit>
        {formatCents(amountCents)}
      </TotalText>
      <Text variant="caption" color="textMuted">
        {caption}
      </Text>
    </VStack>
  );
}
