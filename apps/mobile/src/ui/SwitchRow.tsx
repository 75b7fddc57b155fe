import type { ReactNode } from 'react';
import { Switch } from 'react-native';
import { Row, type RowProps } from './Row';
import { useColors } from './theme';

interface SwitchRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'leading'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...props }: SwitchRowProps): ReactNode {
  const colors = useColors();
  const trackColor = { true: colors.primary, false: colors.inputBorder };
  return (
    <Row
      trailing={
        <Switch
          // Unlike `View`, the native `Switch` does not translate `aria-label`.
          accessibilityLabel={props.title}
          value={value}
          onValueChange={onChange}
          trackColor={trackColor}
          thumbColor={colors.onHero}
        />
      }
      {...props}
    />
  );
}
