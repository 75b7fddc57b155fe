import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RemoveButton } from '../../../components/actions/RemoveButton';
import type { AttachmentItem } from '../../../outbox/items';
import { useOutboxActions, useUploadStateGetter } from '../../../outbox/use-outbox';
import { useIsOnline } from '../../../services';
import { HStack, IconTile, ProgressBar, Row, sizes, spacing, Text, TextButton } from '../../../ui';

function RunningUploadRow({ title, fraction }: { title: string; fraction: number }): ReactNode {
  return (
    <Row
      title={title}
      leading={<IconTile icon={FileUp} />}
      trailing={
        <Text variant="caption" color="textMuted" align="right" isTabular style={styles.percent}>
          {Math.round(fraction * 100)}%
        </Text>
      }
    >
      <View style={styles.progress}>
        <ProgressBar label={`Uploading ${title}`} fraction={fraction} />
      </View>
    </Row>
  );
}

function FailedUploadRow({ upload }: { upload: AttachmentItem }): ReactNode {
  const isOnline = useIsOnline();
  const { retryItem, discardItem } = useOutboxActions();
  const waitingDetail = isOnline ? 'Trying again soon' : 'Uploads when online';
  return (
    <Row
      title={upload.recordTitle}
      subtitle={upload.rejection?.message ?? waitingDetail}
      leading={<IconTile icon={CircleAlert} tone={upload.rejection ? 'danger' : 'warning'} />}
      trailing={
        <HStack gap="sm" canWrap style={styles.actions}>
          {isOnline && <TextButton label="Retry" onPress={() => retryItem(upload.id)} />}
          <RemoveButton
            label="Discard"
            itemName={upload.recordTitle}
            onPress={() => discardItem(upload.id)}
          />
        </HStack>
      }
    />
  );
}

export function UploadRow({ upload }: { upload: AttachmentItem }): ReactNode {
  const isOnline = useIsOnline();
  const getUploadState = useUploadStateGetter();
  const state = getUploadState(upload);
  if (state.status === 'failed' || !isOnline) {
    return <FailedUploadRow upload={upload} />;
  }
  return (
    <RunningUploadRow
      title={upload.recordTitle}
      fraction={state.status === 'uploading' ? state.fraction : 0}
    />
  );
}

const styles = StyleSheet.create({
  percent: { minWidth: sizes.tile },
  progress: { paddingTop: spacing.sm },
  // Aligns the icon, rather than its touch target, with the chevrons of the other rows.
  actions: { marginRight: -spacing.md },
});
