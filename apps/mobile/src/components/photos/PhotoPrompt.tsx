import Camera from 'lucide-react-native/icons/camera';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import type { PhotoSource } from '../../interfaces/photo-picker';
import { useServices } from '../../services';
import { Button, createThemedStyles, HStack, Icon, radii, sizes, spacing, Text, VStack } from '../../ui';
import { useAction } from '../use-action';
import { PermissionNotice } from './PermissionNotice';
import type { LocalPhoto } from './photo';

const SOURCE_OPTIONS = [
  { source: 'camera', label: 'Take photo' },
  { source: 'library', label: 'Choose from library' },
] as const;

export interface PhotoPromptProps {
  /** At least 1. */
  remainingCount: number;
  onAdd: (photos: LocalPhoto[]) => void | Promise<void>;
  errorMessage?: string;
  disabledReason?: string;
  /** Follows "Camera access is off." */
  deniedHint?: string;
}

/** The camera and library buttons, and the notice of a denied permission. */
export function PhotoPrompt({
  remainingCount,
  onAdd,
  errorMessage,
  disabledReason,
  deniedHint = 'Turn it on to add photos this way.',
}: PhotoPromptProps): ReactNode {
  const styles = useStyles();
  const { photoPicker, generateId } = useServices();
  const [deniedSource, setDeniedSource] = useState<PhotoSource>();
  const pickAction = useAction(async (source: PhotoSource) => {
    Keyboard.dismiss();
    const result = await photoPicker.pickPhotos(source, remainingCount);
    setDeniedSource(result.status === 'denied' ? source : undefined);
    if (result.status === 'picked' && result.uris.length > 0) {
      await onAdd(result.uris.map((uri) => ({ id: generateId(), uri })));
    }
  });
  const isInvalid = errorMessage !== undefined;

  return (
    <VStack gap="sm">
      {deniedSource && <PermissionNotice source={deniedSource} hint={deniedHint} />}
      <VStack gap="sm" align="center" style={[styles.box, isInvalid && styles.invalidBox]}>
        <Icon glyph={Camera} color={isInvalid ? 'danger' : 'textMuted'} size={sizes.largeIcon} />
        {isInvalid && (
          <Text role="alert" weight="semibold" color="danger" align="center">
            {errorMessage}
          </Text>
        )}
        {disabledReason !== undefined && (
          <Text variant="caption" color="textMuted" align="center">
            {disabledReason}
          </Text>
        )}
        <HStack gap="sm" justify="center" canWrap style={styles.buttons}>
          {SOURCE_OPTIONS.map(({ source, label }) => (
            <Button
              key={source}
              label={label}
              shape="pill"
              variant="surface"
              isDisabled={disabledReason !== undefined || pickAction.isRunning}
              onPress={() => pickAction.run(source)}
            />
          ))}
        </HStack>
      </VStack>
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
  buttons: { alignSelf: 'stretch' },
}));
