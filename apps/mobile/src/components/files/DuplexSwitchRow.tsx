import Files from 'lucide-react-native/icons/files';
import type { ReactNode } from 'react';
import { IconTile, SwitchRow } from '../../ui';

interface DuplexSwitchRowProps {
  isDuplex: boolean;
  onChange: (isDuplex: boolean) => void;
}

export function DuplexSwitchRow({ isDuplex, onChange }: DuplexSwitchRowProps): ReactNode {
  return (
    <SwitchRow
      leading={<IconTile icon={Files} />}
      title="Printing on both sides"
      subtitle="Blank pages keep letters apart"
      value={isDuplex}
      onChange={onChange}
    />
  );
}
