import type { ChargeType, LedgerEntry } from '@hoa/contract';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import Hammer from 'lucide-react-native/icons/hammer';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Receipt from 'lucide-react-native/icons/receipt';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { IconTile, type IconGlyph } from '../../../ui';
import { getReversalTone } from './entry-appearance';

const CHARGE_ICONS: Record<ChargeType, IconGlyph> = {
  dues: Receipt,
  special_assessment: Hammer,
  late_fee: Clock,
  fine: Flag,
  other: Receipt,
};

export function EntryTile({ entry }: { entry: LedgerEntry }): ReactNode {
  if (entry.status === 'void') {
    return <IconTile icon={Ban} />;
  }
  switch (entry.kind) {
    case 'charge':
      return <IconTile icon={CHARGE_ICONS[entry.type]} />;
    case 'payment':
      return entry.reinstatedType === 'refund' ? (
        <IconTile icon={Undo2} tone="warning" />
      ) : (
        <IconTile icon={Check} tone="primary" />
      );
    case 'credit':
      return <IconTile icon={HandCoins} tone="primary" />;
    case 'reversal':
      return <IconTile icon={Undo2} tone={getReversalTone(entry)} />;
  }
}
