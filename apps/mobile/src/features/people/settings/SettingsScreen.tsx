import { canManageCommunity, endpoints } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { use, type ReactNode } from 'react';
import { useEndpointQuery } from '../../../api/hooks';
import { useAction } from '../../../components/actions/use-action';
import { PrivacyPolicyRow } from '../../../components/people/PrivacyPolicyLinks';
import { QueryScreen } from '../../../components/screens/QueryScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { useSignOut } from '../../../outbox/use-sign-out';
import { MembershipContext, useMembership } from '../../../session/contexts';
import { IconTile, Row, RowGroup, Section } from '../../../ui';
import { HomesSection } from './HomesSection';
import { LeaveCommunityRow } from './LeaveCommunityRow';
import { ProfileRows } from './ProfileRows';

/** A community's only member cannot leave it, but can archive it. */
function EndMembershipRow(): ReactNode {
  const navigation = useNavigation();
  const membership = useMembership();
  const query = useEndpointQuery(endpoints.listMembers, canManageCommunity(membership) ? { limit: 2 } : null);
  const isOnlyMember = query.data?.items.length === 1;
  if (!isOnlyMember) {
    return <LeaveCommunityRow />;
  }
  return (
    <Row
      leading={<IconTile icon={Archive} tone="danger" />}
      title={`Archive ${membership.communityName}`}
      titleColor="danger"
      onPress={() => navigation.navigate('ArchiveCommunity')}
    />
  );
}

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const query = useEndpointQuery(endpoints.getMe, {});
  const hasMembership = use(MembershipContext) !== null;
  const signOutAction = useAction(useSignOut());
  return (
    <QueryScreen query={query} subject="your account">
      {() => (
        <>
          <ProfileRows />
          <HomesSection />
          <Section title="Account">
            <RowGroup>
              <PrivacyPolicyRow />
              <Row
                leading={<IconTile icon={LogOut} />}
                title="Sign out"
                trailing={null}
                onPress={signOutAction.run}
              />
              {hasMembership && <EndMembershipRow />}
              <Row
                leading={<IconTile icon={Trash2} tone="danger" />}
                title="Delete account"
                titleColor="danger"
                onPress={() => navigation.navigate('DeleteAccount')}
              />
            </RowGroup>
          </Section>
        </>
      )}
    </QueryScreen>
  );
}
