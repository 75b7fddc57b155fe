import { endpoints, formatUnitName } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Sun from 'lucide-react-native/icons/sun';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useEndpointQuery } from '../../api/hooks';
import { DashboardSkeleton } from '../../components/DashboardSkeleton';
import { NoUnitState } from '../../components/NoUnitState';
import { QueryScreen } from '../../components/screens/QueryScreen';
import { useAccount, useMembership } from '../../session/contexts';
import { Avatar, EmptyState, getInitials, TabHeader, Touchable } from '../../ui';
import { BalanceCard } from './BalanceCard';

function Greeting(): ReactNode {
  const navigation = useNavigation();
  const { user } = useAccount();
  const { communityName, unit } = useMembership();
  const [firstName] = user.name.split(' ');
  return (
    <TabHeader
      caption={unit ? `${communityName} · ${formatUnitName(unit.label)}` : communityName}
      title={`Hello, ${firstName}`}
      action={
        <Touchable
          aria-label={`${getInitials(user.name)}, settings`}
          onPress={() => navigation.navigate('Settings')}
          style={{ alignItems: 'center' }}
        >
          <Avatar name={user.name} />
        </Touchable>
      }
    />
  );
}

export function ResidentDashboardScreen(): ReactNode {
  const navigation = useNavigation();
  const { unit } = useMembership();
  const query = useEndpointQuery(endpoints.getResidentDashboard, { unitId: unit?.id });
  return (
    <QueryScreen query={query} subject="your home" header={<Greeting />} skeleton={<DashboardSkeleton />}>
      {({ balance, today }) => (
        <>
          {balance === null ? <NoUnitState /> : <BalanceCard balance={balance} today={today} />}
          <EmptyState
            icon={Sun}
            title="Nothing needs your attention."
            message="Requests, notices and events will show up here."
            action={{
              label: 'Report a problem',
              icon: Wrench,
              onPress: () => navigation.navigate('NewRequest'),
            }}
          />
        </>
      )}
    </QueryScreen>
  );
}
