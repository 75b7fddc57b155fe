import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { IconTile, Row, RowGroup, SwitchField, type ControlledFieldProps } from '../../../ui';

type ConfidentialFieldProps<Values extends FieldValues> = Pick<
  ControlledFieldProps<Values, boolean>,
  'control' | 'name'
> & { isAlwaysConfidential?: boolean };

export function ConfidentialField<Values extends FieldValues>({
  control,
  name,
  isAlwaysConfidential,
}: ConfidentialFieldProps<Values>): ReactNode {
  const isConfidential = useWatch({ control, name });
  const subtitle = isConfidential ? 'Turn off to show it to residents' : 'Turn on to hide it from residents';
  const tile = <IconTile icon={Lock} />;
  return isAlwaysConfidential ? (
    <RowGroup>
      <Row title="Always confidential" subtitle="Hidden from residents" leading={tile} />
    </RowGroup>
  ) : (
    <SwitchField control={control} name={name} title="Confidential" subtitle={subtitle} leading={tile} />
  );
}
