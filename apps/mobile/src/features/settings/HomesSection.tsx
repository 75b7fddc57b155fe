import { formatCount, formatUnitName, isBoardMember, joinDetails, type Membership } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import House from 'lucide-react-native/icons/house';
import HousePlus from 'lucide-react-native/icons/house-plus';
import KeyRound from 'lucide-react-native/icons/key-round';
import { use, type ReactNode } from 'react';
import { useAppDispatch } from '../../api/store';
import { useFeedback } from '../../components/use-feedback';
import { MembershipContext, useAccount, type CurrentMembership } from '../../session/contexts';
import { listPendingJoins } from '../../session/pending-joins';
import { setSelection } from '../../session/selection';
import { CheckMark, IconTile, Row, RowGroup, Section } from '../../ui';

/** Returns one item per unit, and one for each community in which the user has none. */
function listHomes(memberships: Membership[]): CurrentMembership[] {
  return memberships
    .filter(({ status }) => status === 'active')
    .flatMap((membership) => {
      const units = membership.units.length > 0 ? membership.units : [undefined];
      return units.map((unit) => ({ ...membership, unit }));
    });
}

function HomeRow({ home, canSwitch }: { home: CurrentMembership; canSwitch: boolean }): ReactNode {
  const { communityId, communityName, role, unit } = home;
  const dispatch = useAppDispatch();
  const { showSuccess } = useFeedback();
  const current = use(MembershipContext);
  const isSelected = current?.communityId === communityId && current.unit?.id === unit?.id;
  const roleName = isBoardMember({ role }) ? 'Board member' : 'Resident';
  const rowProps = {
    leading: <IconTile icon={House} tone="primary" />,
    title: unit ? formatUnitName(unit.label) : communityName,
    subtitle: joinDetails([unit && communityName, roleName]),
  };

  function selectHome(): void {
    dispatch(setSelection({ communityId, unitId: unit?.id }));
    showSuccess(`Now showing ${unit ? `${formatUnitName(unit.label)} in ` : ''}${communityName}.`);
  }

  if (!canSwitch) {
    return <Row {...rowProps} />;
  }
  return (
    <Row
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      trailing={<CheckMark isChecked={isSelected} />}
      onPress={selectHome}
    />
  );
}

export function HomesSection(): ReactNode {
  const navigation = useNavigation();
  const account = useAccount();
  const homes = listHomes(account.memberships);
  const pendingCount = listPendingJoins(account).length;
  return (
    <Section title="My homes">
      <RowGroup>
        {homes.map((home) => (
          <HomeRow key={home.unit?.id ?? home.communityId} home={home} canSwitch={homes.length > 1} />
        ))}
        {pendingCount > 0 && (
          <Row
            leading={<IconTile icon={Hourglass} tone="warning" />}
            title={`${formatCount(pendingCount, 'request')} to join`}
            subtitle="Waiting for the board"
            onPress={() => navigation.navigate('PendingJoins')}
          />
        )}
        {account.declinedJoins.map(({ communityId, communityName }) => (
          <Row
            key={communityId}
            leading={<IconTile icon={CircleAlert} tone="warning" />}
            title="Request not approved"
            subtitle={communityName}
            onPress={() => navigation.navigate('PendingJoins')}
          />
        ))}
        <Row
          leading={<IconTile icon={KeyRound} />}
          title="Join with an invite code"
          onPress={() => navigation.navigate('JoinCommunity')}
        />
        <Row
          leading={<IconTile icon={HousePlus} />}
          title="Create a community"
          onPress={() => navigation.navigate('CreateCommunity')}
        />
      </RowGroup>
    </Section>
  );
}
