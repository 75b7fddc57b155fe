import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { createThemedStyles, Icon, radii, sizes, spacing, Text, VStack } from '../../ui';

interface PhotoPromptProps {
  errorMessage: string | undefined;
  children: ReactNode;
}

/** The dashed frame around the buttons of a field that has no photo yet. */
export function PhotoPrompt({ errorMessage, children }: PhotoPromptProps): ReactNode {
  const styles = useStyles();
  const isInvalid = errorMessage !== undefined;
  return (
    <VStack gap="sm" style={[styles.box, isInvalid && styles.invalidBox]}>
      <VStack align="center">
        <Icon glyph={Camera} color={isInvalid ? 'danger' : 'textMuted'} size={sizes.largeIcon} />
      </VStack>
      {isInvalid && (
        <Text role="alert" weight="semibold" color="danger" align="center">
          {errorMessage}
        </Text>
      )}
      {children}
    </VStack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
  },
  invalidBox: { borderColor: colors.danger, backgroundColor: colors.dangerSoft },
}));
