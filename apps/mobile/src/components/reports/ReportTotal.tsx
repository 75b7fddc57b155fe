import { formatCents } from '@hoa/contract';
import type { ReactNode } from 'react';
import { Text, VStack } from '../../ui';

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
      <Text variant="largeTitle" numberOfLines={1} adjustsFontSizeToFit>
        {formatCents(amountCents)}
      </Text>
      <Text variant="caption" color="textMuted">
        {caption}
      </Text>
    </VStack>
  );
}
