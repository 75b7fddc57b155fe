import type { ReactNode } from 'react';
import { useServices } from '../../services';
import { createThemedStyles, HStack, Icon, radii, spacing, Text, TextButton, VStack } from '../../ui';
import type { PhotoSourceOption } from './photo-sources';

export function PermissionNotice({ option, hint }: { option: PhotoSourceOption; hint: string }): ReactNode {
  const styles = useStyles();
  const { links } = useServices();
  return (
    <HStack gap="md" style={styles.notice}>
      <Icon glyph={option.deniedIcon} color="text" />
      <VStack flex={1} align="flex-start" style={styles.text}>
        <Text role="alert" variant="caption">
          {option.deniedMessage} {hint}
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
