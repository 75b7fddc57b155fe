import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import type { PhotoSource } from '../../interfaces/photo-picker';
import { useServices } from '../../services';
import { createThemedStyles, HStack, Icon, radii, spacing, Text, TextButton, VStack } from '../../ui';

const NOTICES_BY_SOURCE = {
  camera: { icon: CameraOff, message: 'Camera access is off.' },
  library: { icon: ImageOff, message: 'Photo library access is off.' },
};

export function PermissionNotice({ source, hint }: { source: PhotoSource; hint: string }): ReactNode {
  const styles = useStyles();
  const { links } = useServices();
  const { icon, message } = NOTICES_BY_SOURCE[source];
  return (
    <HStack gap="md" style={styles.notice}>
      <Icon glyph={icon} color="text" />
      <VStack flex={1} align="flex-start" style={styles.text}>
        <Text role="alert" variant="caption">
          {message} {hint}
        </Text>
        <TextButton label="Open Settings" onPress={() => void links.openSettings()} />
      </VStack>
    </HStack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  text: { paddingTop: spacing.md },
}));
