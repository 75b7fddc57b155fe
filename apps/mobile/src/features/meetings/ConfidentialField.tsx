import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { IconTile, Row, RowGroup, SwitchRow, type ControlledFieldProps } from '../../ui';

type ConfidentialFieldProps<Values extends FieldValues> = Pick<
  ControlledFieldProps<Values, boolean>,
  'control' | 'name'
> & { isAlwaysConfidential?: boolean };

export function ConfidentialField<Values extends FieldValues>({
  control,
  name,
  isAlwaysConfidential,
}: ConfidentialFieldProps<Values>): ReactNode {
  const { value, onChange } = useController({ control, name }).field;
  const rowProps = { leading: <IconTile icon={Lock} />, subtitle: 'Hidden from residents' };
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
