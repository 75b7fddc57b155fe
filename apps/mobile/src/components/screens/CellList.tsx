import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useContentPadding, VStack } from '../../ui';

/** The virtualized list that fills a `Screen`. Its `data` comes from `buildListCells`, and `header` scrolls with it. */
export function CellList<Cell>({
  header,
  ...listProps
}: FlashListProps<Cell> & { header: ReactNode }): ReactNode {
  const contentPadding = useContentPadding();
  return (
    <FlashList
      ListHeaderComponent={
        <VStack gap="md">
          {header}
          {/* Unlike padding, the gap above this view disappears when the header is empty. */}
          <View />
        </VStack>
      }
      contentContainerStyle={contentPadding}
      // A refresh must show new rows at the top, not keep the old first row in view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...listProps}
    />
  );
}
