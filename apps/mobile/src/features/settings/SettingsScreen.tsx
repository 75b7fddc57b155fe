import { endpoints } from '@hoa/contract';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { use, type ReactNode } from 'react';
import { useEndpointQuery } from '../../api/hooks';
import { QueryScreen } from '../../components/screens/QueryScreen';
import { useAction } from '../../components/use-action';
import type { ScreenProps } from '../../navigation/stack';
import { useSignOut } from '../../outbox/use-sign-out';
import { MembershipContext } from '../../session/contexts';
import { IconTile, Row, RowGroup, Section } from '../../ui';
import { HomesSection } from './HomesSection';
import { LeaveCommunityRow } from './LeaveCommunityRow';
import { ProfileRows } from './ProfileRows';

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
              <Row
                leading={<IconTile icon={LogOut} />}
                title="Sign out"
                trailing={null}
                onPress={signOutAction.run}
              />
              {hasMembership && <LeaveCommunityRow />}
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
