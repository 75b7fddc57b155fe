import { endpoints, formatUnitName, type OwnBalance } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import HousePlus from 'lucide-react-native/icons/house-plus';
import Mail from 'lucide-react-native/icons/mail';
import Repeat from 'lucide-react-native/icons/repeat';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useEndpointQuery } from '../../../api/hooks';
import { RequestListRow } from '../../../components/requests/RequestListRow';
import { DashboardSkeleton } from '../../../components/screens/DashboardSkeleton';
import { QueryScreen } from '../../../components/screens/QueryScreen';
import { useMembership } from '../../../session/contexts';
import { IconTile, Row, RowGroup, Section } from '../../../ui';
import { OwnApplications } from './OwnApplications';
import { OwnUnitSummary } from './OwnUnitSummary';
import { RowSection } from './RowSection';
import { useSelectedBalance } from './balances';

function UnitLinks({ balances }: { balances: OwnBalance[] }): ReactNode {
  const navigation = useNavigation();
  const balance = useSelectedBalance(balances);
  const { unit, acceptsOnlinePayments } = useMembership();
  if (unit === undefined) {
    return null;
  }
  const unitId = unit.id;
  return (
    <Section title={formatUnitName(unit.label)}>
      <RowGroup>
        {balance && (
          <Row
            title="Dues and payments"
            subtitle="History, receipts and statements"
            leading={<IconTile icon={Wallet} tone="primary" />}
            onPress={() => navigation.navigate('Ledger', { unitId })}
          />
        )}
        {balance && (acceptsOnlinePayments || balance.isAutopayEnrolled) && (
          <Row
            title="Autopay"
            subtitle={balance.isAutopayEnrolled ? 'On' : 'Off'}
            leading={<IconTile icon={Repeat} tone="primary" />}
            onPress={() => navigation.navigate('Autopay', { unitId })}
          />
        )}
        <Row
          title="Notices"
          subtitle="Letters about your home"
          leading={<IconTile icon={Mail} tone="primary" />}
          onPress={() => navigation.navigate('Notices')}
        />
        <Row
          title="Link another unit"
          subtitle="If you own more than one"
          leading={<IconTile icon={HousePlus} />}
          onPress={() => navigation.navigate('LinkUnit')}
        />
      </RowGroup>
    </Section>
  );
}

/** A board member's view of their own units. */
export function MyHomeScreen(): ReactNode {
  const query = useEndpointQuery(endpoints.getResidentDashboard, {});
  return (
    <QueryScreen query={query} subject="your home" skeleton={<DashboardSkeleton />}>
      {(dashboard) => (
        <>
          <OwnUnitSummary dashboard={dashboard} />
          <UnitLinks balances={dashboard.balances} />
          <OwnApplications applications={dashboard.openApplications} />
          <RowSection title="Your requests">
            {dashboard.openRequests.map((request) => (
              <RequestListRow key={request.id} request={request} />
            ))}
          </RowSection>
        </>
      )}
    </QueryScreen>
  );
}
