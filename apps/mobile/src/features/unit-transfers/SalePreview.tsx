import { endpoints, formatBalance, formatCents, type CalendarDate } from '@hoa/contract';
import type { ReactNode } from 'react';
import { useEndpointQuery } from '../../api/hooks';
import { Banner, DetailRow, Footnote, RowGroup, SkeletonBlock, VStack } from '../../ui';

const PREVIEW_HEIGHT = 143;

export function SalePreview(sale: { unitId: string; closingDate: CalendarDate }): ReactNode {
  const { status, data: preview, refresh } = useEndpointQuery(endpoints.previewUnitTransfer, sale);
  if (status === 'loading') {
    return <SkeletonBlock height={PREVIEW_HEIGHT} />;
  }
  return (
    <VStack gap="sm">
      {preview ? (
        <RowGroup>
          <DetailRow label="Moves to the buyer" value={formatCents(preview.movedDuesCents)} />
          {preview.voidedLateFeeCents > 0 && (
            <DetailRow label="Late fees canceled" value={formatCents(preview.voidedLateFeeCents)} />
          )}
          <DetailRow label="Stays with the seller" value={formatBalance(preview.sellerBalanceCents)} />
        </RowGroup>
      ) : (
        <Banner
          tone="warning"
          title="Couldn't load the amounts."
          action={{ label: 'Retry', onPress: () => void refresh() }}
        />
      )}
      <Footnote>
        Dues that fell due after closing move to the buyer. Everything else stays with the seller.
      </Footnote>
    </VStack>
  );
}
