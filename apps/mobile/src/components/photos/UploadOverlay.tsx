import Clock from 'lucide-react-native/icons/clock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useOutboxActions, type UploadState } from '../../outbox/use-outbox';
import { Badge, createThemedStyles, ProgressBar, radii, spacing, Touchable, useIsLargeText } from '../../ui';

/** An empty bar would not look like progress. */
const MIN_SHOWN_FRACTION = 0.05;

interface UploadOverlayProps {
  photoId: string;
  photoName: string;
  upload: UploadState;
}

/** The state of a photo in the outbox, over the bottom of its tile. */
export function UploadOverlay({ photoId, photoName, upload }: UploadOverlayProps): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { retryItem } = useOutboxActions();
  switch (upload.status) {
    case 'queued':
      return (
        <View style={[styles.overlay, styles.badge]}>
          <Badge label="Queued" icon={isLargeText ? undefined : Clock} />
        </View>
      );
    case 'uploading':
      return (
        <View style={[styles.overlay, styles.progress]}>
          <ProgressBar
            label={`Sending ${photoName}`}
            fraction={Math.max(upload.fraction, MIN_SHOWN_FRACTION)}
          />
        </View>
      );
    case 'failed':
      return (
        <Touchable
          aria-label={`Retry ${photoName}`}
          onPress={() => retryItem(photoId)}
          style={[styles.overlay, styles.badge]}
        >
          <Badge label="Retry" icon={RotateCw} tone="danger" />
        </Touchable>
      );
  }
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { position: 'absolute', left: spacing.xs, right: spacing.xs, bottom: spacing.sm },
  badge: { alignItems: 'center', justifyContent: 'flex-end' },
  progress: {
    marginHorizontal: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
}));
