import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { IconTile, Row, RowGroup, SwitchRow, type ControlledFieldProps } from '../../ui';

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
  const isConfidential = isAlwaysConfidential === true || value === true;
  const subtitle = isConfidential ? 'Hidden from residents' : 'Turn on to hide it from residents';
  const rowProps = { leading: <IconTile icon={Lock} />, subtitle };
  return (
    <RowGroup>
      {isAlwaysConfidential ? (
        <Row title="Always confidential" {...rowProps} />
      ) : (
        <SwitchRow title="Confidential" value={value} onChange={onChange} {...rowProps} />
      )}
    </RowGroup>
  );
}
