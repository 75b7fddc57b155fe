import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { IconTile, Row, RowGroup, SwitchRow, type ControlledFieldProps } from '../../../ui';

type ConfidentialFieldProps<Values extends FieldValues> = Pick<
  ControlledFieldProps<Values, boolean>,
  'control' | 'name'
> & { isAlwaysConfidential?: boolean };

export const CONFIDENTIAL_FIELD = {
  label: 'Confidential',
  formatValue: (isConfidential: boolean) => (isConfidential ? 'Hidden from residents' : 'Shown to residents'),
};

export function ConfidentialField<Values extends FieldValues>({
  control,
  name,
  isAlwaysConfidential,
}: ConfidentialFieldProps<Values>): ReactNode {
  const { value, onChange } = useController({ control, name }).field;
  const subtitle = value ? 'Turn off to show it to residents' : 'Turn on to hide it from residents';
  const tile = <IconTile icon={Lock} />;
  return (
    <RowGroup>
      {isAlwaysConfidential ? (
        <Row title="Always confidential" subtitle="Hidden from residents" leading={tile} />
      ) : (
        <SwitchRow
          title="Confidential"
          value={value}
          onChange={onChange}
          subtitle={subtitle}
          leading={tile}
        />
      )}
    </RowGroup>
  );
}
