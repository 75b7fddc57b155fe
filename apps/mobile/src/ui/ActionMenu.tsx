import { useRef, useState, type ReactNode } from 'react';
import { Modal, Platform, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './Button';
import { RowGroup } from './Card';
import type { IconGlyph } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { SectionHeader } from './Section';
import type { Action } from './TextButton';
import { createThemedStyles } from './theme';
import { IconTile } from './Tile';
import { radii, spacing } from './tokens';

export interface MenuAction extends Action {
  icon: IconGlyph;
  isDestructive?: boolean;
}

interface ActionMenuProps {
  icon: IconGlyph;
  /** Names the button and titles the sheet. */
  label: string;
  actions: MenuAction[];
  variant?: 'filled' | 'plain';
}

/** An icon button that opens a bottom sheet of actions. */
export function ActionMenu({ icon, label, actions, variant }: ActionMenuProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(false);
  const deferredAction = useRef<MenuAction>(undefined);
  const closeMenu = (): void => setIsOpen(false);
  const contentPadding = {
    paddingLeft: insets.left + spacing.lg,
    paddingRight: insets.right + spacing.lg,
    paddingBottom: insets.bottom + spacing.lg,
  };

  function selectAction(action: MenuAction): void {
    closeMenu();
    if (Platform.OS === 'ios') {
      // iOS cannot present a form or an alert while this modal is being dismissed.
      deferredAction.current = action;
    } else {
      action.onPress();
    }
  }

  function runDeferredAction(): void {
    deferredAction.current?.onPress();
    deferredAction.current = undefined;
  }

  return (
    <>
      <IconButton icon={icon} label={label} variant={variant} onPress={() => setIsOpen(true)} />
      <Modal
        aria-label={label}
        visible={isOpen}
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        animationType="fade"
        onRequestClose={closeMenu}
        onDismiss={runDeferredAction}
      >
        <View style={styles.scrim}>
          <Pressable role="button" aria-label="Close menu" style={styles.backdrop} onPress={closeMenu} />
          <ScrollView
            bounces={false}
            style={styles.sheet}
            contentContainerStyle={[styles.content, contentPadding]}
          >
            <SectionHeader title={label} />
            <RowGroup>
              {actions.map((action) => (
                <Row
                  key={action.label}
                  title={action.label}
                  titleColor={action.isDestructive ? 'danger' : 'text'}
                  leading={<IconTile icon={action.icon} tone={action.isDestructive ? 'danger' : 'primary'} />}
                  trailing={null}
                  onPress={() => selectAction(action)}
                />
              ))}
            </RowGroup>
            <Button label="Close" variant="neutral" onPress={closeMenu} />
          </ScrollView>
        </View>
      </Modal>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  backdrop: { flex: 1 },
  sheet: {
    flexGrow: 0,
    maxHeight: '88%',
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.background,
  },
  content: { gap: spacing.sm, paddingTop: spacing.md },
}));
