import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RemoveButton } from '../../components/RemoveButton';
import type { DocumentUpload } from '../../outbox/documents/upload-store';
import { useUploadProgress, useUploadStore } from '../../outbox/documents/use-uploads';
import { useIsOnline } from '../../services';
import { HStack, IconTile, ProgressBar, Row, sizes, spacing, Text, TextButton } from '../../ui';
import { useUploadActions } from './use-upload-actions';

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

function FailedUploadRow({ upload }: { upload: DocumentUpload }): ReactNode {
  const isOnline = useIsOnline();
  const { retryUpload } = useUploadActions();
  const { removeUpload } = useUploadStore();
  const { message, isTemporary } = upload.failure ?? { message: 'Upload did not finish', isTemporary: true };
  return (
    <Row
      title={upload.title}
      subtitle={message}
      leading={<IconTile icon={CircleAlert} tone="danger" />}
      trailing={
        <HStack gap="sm" canWrap style={styles.actions}>
          {isOnline && isTemporary && <TextButton label="Retry" onPress={() => retryUpload(upload)} />}
          <RemoveButton label="Discard" itemName={upload.title} onPress={() => removeUpload(upload.id)} />
        </HStack>
      }
    />
  );
}

export function UploadRow({ upload }: { upload: DocumentUpload }): ReactNode {
  const fraction = useUploadProgress(upload.id);
  return fraction === null ? (
    <FailedUploadRow upload={upload} />
  ) : (
    <RunningUploadRow title={upload.title} fraction={fraction} />
  );
}

const styles = StyleSheet.create({
  percent: { minWidth: sizes.tile },
  progress: { paddingTop: spacing.sm },
  // Aligns the icon, rather than its touch target, with the chevrons of the other rows.
  actions: { marginRight: -spacing.md },
});
