import type { ReactNode } from 'react';
import { Icon, type IconGlyph } from './Icon';
import { createThemedStyles } from './theme';
import { radii, sizes } from './tokens';
import { Touchable } from './Touchable';

const ICON_COLORS = { filled: 'onPrimary', plain: 'primary', muted: 'textMuted' } as const;

interface IconButtonProps {
  icon: IconGlyph;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.base, variant === 'filled' && !isDisabled && styles.filled]}
    >
      <Icon
        glyph={icon}
        color={isDisabled ? 'inputBorder' : ICON_COLORS[variant]}
        size={variant === 'muted' ? sizes.icon : sizes.largeIcon}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  base: { alignItems: 'center', borderRadius: radii.full },
  filled: { backgroundColor: colors.primary },
}));
