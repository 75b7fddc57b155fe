import { formatBalance, formatDate, type FormerOwnership, type UnitDetail } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import House from 'lucide-react-native/icons/house';
import KeyRound from 'lucide-react-native/icons/key-round';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { formatOwnerNames, listOwnerNames } from '../../../components/units/unit-text';
import { useMembership } from '../../../session/contexts';
import { IconTile, Row, RowGroup, Section } from '../../../ui';

function describeFormerOwnership({ closedOn, balanceCents }: FormerOwnership): string {
  const sale = `Sold ${formatDate(closedOn, 'medium')}`;
  if (balanceCents === 0) {
    return `${sale} · settled`;
  }
  return `${sale} · ${balanceCents > 0 ? 'owes' : 'has'} ${formatBalance(balanceCents)}`;
}

export function OwnershipSection({ unit }: { unit: UnitDetail }): ReactNode {
  const navigation = useNavigation();
  const isOwnUnit = useMembership().units.some(({ id }) => id === unit.id);
  const unitParameters = { unitId: unit.id, unitLabel: unit.label };
  const [latestSeller] = unit.formerOwnerships;
  const isActive = unit.archivedOn === null;
  if (!isActive && unit.formerOwnerships.length === 0) {
    return null;
  }
  return (
    <Section title="Ownership">
      <RowGroup>
        {isActive && (
          <Row
            leading={<IconTile icon={CirclePause} />}
            title="Account status"
            subtitle="Past-due letters, plans and holds"
            onPress={() => navigation.navigate('DebtCollection', { unitId: unit.id })}
          />
        )}
        <Row
          leading={<IconTile icon={PencilRuler} />}
          title="Applications"
          subtitle="Changes that its owners asked for"
          onPress={() => navigation.navigate('UnitApplications', unitParameters)}
        />
        <Row
          leading={<IconTile icon={FileText} />}
          title="Resale statements"
          subtitle="The payoff, for a title company"
          onPress={() => navigation.navigate('ResaleStatements', unitParameters)}
        />
        {isActive && (
          <Row
            leading={<IconTile icon={KeyRound} />}
            title="Record a sale"
            subtitle="The buyer starts a fresh ledger"
            onPress={() => navigation.navigate('SellUnit', { unitId: unit.id })}
          />
        )}
        {unit.formerOwnerships.map((ownership) => (
          <Row
            key={ownership.id}
            leading={<IconTile icon={UserRound} tone={ownership.balanceCents > 0 ? 'warning' : 'neutral'} />}
            title={formatOwnerNames(ownership.ownerNames)}
            subtitle={describeFormerOwnership(ownership)}
            onPress={() => navigation.navigate('Ledger', { unitId: unit.id, ownershipId: ownership.id })}
          />
        ))}
        {isActive && latestSeller && (
          <Row
            leading={<IconTile icon={Undo2} />}
            title="Undo the sale"
            subtitle="If it was recorded by mistake"
            onPress={() =>
              navigation.navigate('UndoSale', { seller: latestSeller, buyerNames: listOwnerNames(unit) })
            }
          />
        )}
        {isActive && !isOwnUnit && (
          <Row
            leading={<IconTile icon={House} />}
            title="This is my home"
            subtitle="Link it to your own account"
            onPress={() => navigation.navigate('LinkUnit', { unitId: unit.id, label: unit.label })}
          />
        )}
      </RowGroup>
    </Section>
  );
}
