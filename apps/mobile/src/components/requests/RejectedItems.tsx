import { useNavigation, useRoute } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { getItemNoun, isRejected, type OutboxItem } from '../../outbox/items';
import { useOutboxActions } from '../../outbox/use-outbox';
import { Button, ButtonRow, Card, createThemedStyles, HStack, Icon, Text, VStack } from '../../ui';
import { useConfirmedAction } from '../actions/use-action';

const COMMENT_PREVIEW_LINE_COUNT = 3;

function getItemName(item: OutboxItem): string {
  const title = item.recordTitle;
  return item.type === 'request' ? `“${title}”` : `Your ${getItemNoun(item)} on “${title}”`;
}

function RejectedItemCard({ item }: { item: OutboxItem }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const isOnDetailScreen = useRoute().name === 'Request';
  const { retryItem, discardItem } = useOutboxActions();
  const confirmation = {
    title: `Discard this ${getItemNoun(item)}?`,
    message: `${getItemName(item)} will be deleted from this phone and won't be sent.`,
    confirmLabel: 'Discard',
    isDestructive: true,
  };
  const discardAction = useConfirmedAction(confirmation, () => {
    if (item.type === 'request' && isOnDetailScreen) {
      navigation.goBack();
    }
    discardItem(item.id);
  });

  return (
    <Card style={styles.card}>
      <HStack accessible role="alert" gap="md" align="flex-start">
        <Icon glyph={CircleAlert} color="danger" />
        <VStack flex={1} gap="xs">
          <Text weight="semibold" color="danger">{`${getItemName(item)} wasn't sent.`}</Text>
          <Text variant="caption">{item.rejection?.message}</Text>
          {item.type === 'comment' && (
            <Text selectable variant="caption" color="textMuted" numberOfLines={COMMENT_PREVIEW_LINE_COUNT}>
              “{item.text}”
            </Text>
          )}
        </VStack>
      </HStack>
      <ButtonRow>
        <Button
          label="Retry"
          icon={RotateCw}
          shape="pill"
          variant="surface"
          onPress={() => retryItem(item.id)}
        />
        <Button label="Discard" shape="pill" variant="surface" onPress={discardAction.run} />
      </ButtonRow>
    </Card>
  );
}

/** Shows those of `items` that the server rejected, each with the reason, Retry and Discard. */
export function RejectedItems({ items }: { items: OutboxItem[] }): ReactNode {
  return items.filter(isRejected).map((item) => <RejectedItemCard key={item.id} item={item} />);
}

const useStyles = createThemedStyles((colors) => ({ card: { backgroundColor: colors.dangerSoft } }));
