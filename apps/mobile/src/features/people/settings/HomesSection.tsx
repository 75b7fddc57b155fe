import {
  describeMemberServices,
  endpoints,
  formatCount,
  formatUnitName,
  isBoardMember,
  joinDetails,
  RESIDENT_TYPE_LABELS,
  type Membership,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import House from 'lucide-react-native/icons/house';
import HousePlus from 'lucide-react-native/icons/house-plus';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mailbox from 'lucide-react-native/icons/mailbox';
import Unlink from 'lucide-react-native/icons/unlink';
import { use, type ReactNode } from 'react';
import { useEndpointMutation } from '../../../api/hooks';
import { useAppDispatch } from '../../../api/store';
import { ActionRow } from '../../../components/actions/ActionRow';
import { useFeedback } from '../../../components/actions/use-feedback';
import {
  MembershipContext,
  useCurrentUser,
  useMembership,
  type CurrentMembership,
} from '../../../session/contexts';
import { listPendingJoins } from '../../../session/pending-joins';
import { setSelection } from '../../../session/selection';
import { CheckMark, IconTile, Row, RowGroup, Section } from '../../../ui';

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
  const residentName = unit ? RESIDENT_TYPE_LABELS[unit.residentType] : 'Resident';
  const roleName = isBoardMember({ role }) ? 'Board member' : residentName;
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

function UnlinkHomeRow({ unit }: { unit: Membership['units'][number] }): ReactNode {
  const membership = useMembership();
  const { showSuccess } = useFeedback();
  const unlinkUnit = useEndpointMutation(endpoints.unlinkUnit);
  const unitName = formatUnitName(unit.label);
  const isLastLink = membership.units.length === 1 && !isBoardMember(membership);
  const services = describeMemberServices(membership);
  const consequences = [
    `Your ${services} and e-mails for this home end now.`,
    isLastLink && `It's your only home in ${membership.communityName}, so you leave the community too.`,
  ];

  async function unlinkHome(): Promise<void> {
    await unlinkUnit({ membershipId: membership.id, unitId: unit.id });
    showSuccess(`${unitName} is no longer linked to your account.`);
  }

  return (
    <ActionRow
      icon={Unlink}
      tone="neutral"
      title={`${unitName} isn't my home`}
      subtitle="If you moved out or joined by mistake"
      confirmation={{
        title: `Unlink ${unitName}?`,
        message: consequences.filter(Boolean).join(' '),
        confirmLabel: 'Unlink',
        isDestructive: true,
      }}
      onPress={unlinkHome}
    />
  );
}

export function HomesSection(): ReactNode {
  const selectedUnit = use(MembershipContext)?.unit;
  const navigation = useNavigation();
  const currentUser = useCurrentUser();
  const homes = listHomes(currentUser.memberships);
  const pendingCount = listPendingJoins(currentUser).length;
  return (
    <Section title="My homes">
      <RowGroup>
        {homes.map((home) => (
          <HomeRow key={home.unit?.id ?? home.communityId} home={home} canSwitch={homes.length > 1} />
        ))}
        {selectedUnit?.residentType === 'owner' && (
          <Row
            leading={<IconTile icon={Mailbox} />}
            title="Paper or e-mail"
            subtitle="How you get bills and notices"
            onPress={() =>
              navigation.navigate('DeliveryPreference', {
                unitId: selectedUnit.id,
                unitLabel: selectedUnit.label,
              })
            }
          />
        )}
        {pendingCount > 0 && (
          <Row
            leading={<IconTile icon={Hourglass} tone="warning" />}
            title={`${formatCount(pendingCount, 'request')} to join`}
            subtitle="Waiting for the board"
            onPress={() => navigation.navigate('PendingJoins')}
          />
        )}
        {currentUser.declinedJoins.map(({ communityId, communityName }) => (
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
        {selectedUnit && <UnlinkHomeRow unit={selectedUnit} />}
      </RowGroup>
    </Section>
  );
}
