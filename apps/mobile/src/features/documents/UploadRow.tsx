import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileUp from 'lucide-react-native/icons/file-up';
import DiscardIcon from 'lucide-react-native/icons/x';
import { useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ApiError, getErrorMessage, isRetryableError } from '../../api/errors';
import type { Observable } from '../../observable';
import { useIsOnline } from '../../services';
import { HStack, IconButton, IconTile, ProgressBar, Row, sizes, spacing, Text, TextButton } from '../../ui';
import { useUploadActions, type DocumentUpload } from './uploads';

function RunningUploadRow({ title, progress }: { title: string; progress: Observable<number> }): ReactNode {
  const fraction = useSyncExternalStore(progress.subscribe, progress.getValue);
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

function FailedUploadRow({ upload, error }: { upload: DocumentUpload; error: unknown }): ReactNode {
  const isOnline = useIsOnline();
  const { startUpload, removeUpload } = useUploadActions();
  const isConnectionLost = error instanceof ApiError && error.status === null;
  return (
    <Row
      title={upload.title}
      subtitle={isConnectionLost ? 'Upload did not finish' : getErrorMessage(error)}
      leading={<IconTile icon={CircleAlert} tone="danger" />}
      trailing={
        <HStack style={styles.actions}>
          {isOnline && isRetryableError(error) && (
            <TextButton label="Retry" onPress={() => startUpload(upload)} />
          )}
          <IconButton
            icon={DiscardIcon}
            label={`Discard ${upload.title}`}
            variant="muted"
            onPress={() => removeUpload(upload.id)}
          />
        </HStack>
      }
    />
  );
}

export function UploadRow({ upload }: { upload: DocumentUpload }): ReactNode {
  const { state } = upload;
  return state.status === 'uploading' ? (
    <RunningUploadRow title={upload.title} progress={state.progress} />
  ) : (
    <FailedUploadRow upload={upload} error={state.error} />
  );
}

const styles = StyleSheet.create({
  percent: { minWidth: sizes.tile },
  progress: { paddingTop: spacing.sm },
  // Aligns the icon, rather than its touch target, with the chevrons of the other rows.
  actions: { marginRight: -spacing.md },
});
