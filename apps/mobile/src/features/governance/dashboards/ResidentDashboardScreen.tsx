import { endpoints, formatUnitName } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useEndpointQuery } from '../../../api/hooks';
import { PasswordOffer } from '../../../components/people/PasswordOffer';
import { DashboardSkeleton } from '../../../components/screens/DashboardSkeleton';
import { QueryScreen } from '../../../components/screens/QueryScreen';
import { useCurrentUser, useMembership } from '../../../session/contexts';
import { Avatar, getInitials, TabHeader, Touchable, useIsLargeText } from '../../../ui';
import { OwnUnitSummary } from './OwnUnitSummary';
import { ResidentSections } from './ResidentSections';

function SettingsButton({ userName }: { userName: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={`${getInitials(userName)}, settings`}
      onPress={() => navigation.navigate('Settings')}
      style={{ alignItems: 'center' }}
    >
      <Avatar name={userName} />
    </Touchable>
  );
}

function Greeting(): ReactNode {
  const { user } = useCurrentUser();
  const { communityName, unit } = useMembership();
  const isLargeText = useIsLargeText();
  const [firstName] = user.name.split(' ');
  return (
    <TabHeader
      caption={unit ? `${communityName} · ${formatUnitName(unit.label)}` : communityName}
      title={`Hello, ${firstName}`}
      action={!isLargeText && <SettingsButton userName={user.name} />}
    />
  );
}

export function ResidentDashboardScreen(): ReactNode {
  const query = useEndpointQuery(endpoints.getResidentDashboard, {});
  return (
    <QueryScreen
      query={query}
      subject="your home"
      header={
        <>
          <Greeting />
          <PasswordOffer />
        </>
      }
      skeleton={<DashboardSkeleton />}
    >
      {(dashboard) => (
        <>
          <OwnUnitSummary dashboard={dashboard} />
          <ResidentSections dashboard={dashboard} />
        </>
      )}
    </QueryScreen>
  );
}
