import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Switch } from 'react-native';
import { RowGroup } from './Card';
import type { ControlledFieldProps } from './form/Field';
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

type SwitchFieldProps<Values extends FieldValues> = Omit<SwitchRowProps, 'value' | 'onChange'> &
  Pick<ControlledFieldProps<Values, boolean>, 'control' | 'name'>;

export function SwitchField<Values extends FieldValues>(props: SwitchFieldProps<Values>): ReactNode {
  const { control, name, ...rowProps } = props;
  const { value, onChange } = useController({ control, name }).field;
  return (
    <RowGroup>
      <SwitchRow value={value ?? false} onChange={onChange} {...rowProps} />
    </RowGroup>
  );
}
