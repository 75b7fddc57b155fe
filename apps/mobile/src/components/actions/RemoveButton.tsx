import RemoveIcon from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Button, IconButton, useIsLargeText } from '../../ui';

interface RemoveButtonProps {
  label: string;
  /** Completes `label` for screen readers. */
  itemName: string;
  onPress: () => void;
}

/** Ends a row. With large text it sits under the row's text, where an icon alone would be unclear. */
export function RemoveButton({ label, itemName, onPress }: RemoveButtonProps): ReactNode {
  const accessibilityLabel = `${label} ${itemName}`;
  if (useIsLargeText()) {
    return (
      <Button
        label={label}
        accessibilityLabel={accessibilityLabel}
        variant="neutral"
        shape="pill"
        onPress={onPress}
      />
    );
  }
  return <IconButton icon={RemoveIcon} label={accessibilityLabel} variant="muted" onPress={onPress} />;
}
