import {
  formatBalance,
  formatCents,
  formatUnitName,
  type RemovalBlocker,
  type UnitRemovalPreview,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import Wallet from 'lucide-react-native/icons/wallet';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { formatOwnerNames } from '../../../components/units/unit-text';
import type { ScreenProps } from '../../../navigation/stack';
import { Footnote, IconTile, Row, RowGroup, ScrollScreen, TitleBlock } from '../../../ui';

function describeRemedy(balanceCents: number): string {
  return balanceCents > 0 ? 'Collect it, or void the charges' : 'Refund or void the credit';
}

function BlockerRow({ unitId, blocker }: { unitId: string; blocker: RemovalBlocker }): ReactNode {
  const navigation = useNavigation<ScreenProps<'RemoveUnit'>['navigation']>();
  const openLedger = (ownershipId: string): void => navigation.replace('Ledger', { unitId, ownershipId });
  switch (blocker.type) {
    case 'balance':
      return (
        <Row
          leading={<IconTile icon={Wallet} tone="warning" />}
          title={`A balance of ${formatBalance(blocker.amountCents)}`}
          subtitle={`${formatOwnerNames(blocker.ownerNames)}\n${describeRemedy(blocker.amountCents)}`}
          onPress={() => openLedger(blocker.ownershipId)}
        />
      );
    case 'unsettled_payment':
      return (
        <Row
          leading={<IconTile icon={Clock} tone="warning" />}
          title={`${formatCents(blocker.amountCents)} is on its way`}
          subtitle="Wait until the bank has finished"
          onPress={() => openLedger(blocker.ownershipId)}
        />
      );
    case 'request':
      return (
        <Row
          leading={<IconTile icon={Wrench} tone="warning" />}
          title={blocker.title}
          subtitle="Resolve or decline this request"
          onPress={() => navigation.replace('Request', { requestId: blocker.id })}
        />
      );
    case 'application':
      return (
        <Row
          leading={<IconTile icon={PencilRuler} tone="warning" />}
          title={blocker.title}
          subtitle="Decide or withdraw this application"
          onPress={() => navigation.replace('Application', { applicationId: blocker.id })}
        />
      );
    case 'violation':
      return (
        <Row
          leading={<IconTile icon={Flag} tone="warning" />}
          title={blocker.title}
          subtitle="Close this violation"
          onPress={() => navigation.replace('Violation', { violationId: blocker.id })}
        />
      );
  }
}

export function RemovalBlockers({
  unitId,
  preview,
}: {
  unitId: string;
  preview: UnitRemovalPreview;
}): ReactNode {
  return (
    <ScrollScreen gap="lg">
      <TitleBlock
        title={`${formatUnitName(preview.unitLabel)} can't be removed yet`}
        subtitle="It needs a balance of $0.00 and nothing left open. Then you can archive it."
      />
      <RowGroup>
        {preview.blockers.map((blocker, index) => (
          <BlockerRow key={index} unitId={unitId} blocker={blocker} />
        ))}
      </RowGroup>
      <Footnote>If the home was sold, record the sale instead. Any debt then stays with the seller.</Footnote>
    </ScrollScreen>
  );
}
