import { endpoints, formatDate, formatUnitName, type FormerOwnership } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useEndpointQuery } from '../../../api/hooks';
import { QueryFallback } from '../../../components/screens/QueryFallback';
import { QueryScreen } from '../../../components/screens/QueryScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { EmptyState, Footnote, TitleBlock } from '../../../ui';
import { ResidentCard } from './ResidentCard';

const SUBJECT = 'this owner';

function ContactDetails({ ownership: { unitId, residents } }: { ownership: FormerOwnership }): ReactNode {
  const navigation = useNavigation();
  const owners = residents.filter(({ residentType }) => residentType === 'owner');
  if (owners.length === 0) {
    return (
      <EmptyState icon={UserRound} tone="neutral" title="No owner was on file when this home was sold." />
    );
  }
  return (
    <>
      {owners.map((owner) => (
        <ResidentCard
          key={owner.id}
          resident={owner}
          subtitle="Edit e-mail, phone or address"
          onEdit={() => navigation.navigate('ResidentEditor', { unitId, residentId: owner.id })}
        />
      ))}
      <Footnote>A former owner gets mail only about their own ledger.</Footnote>
    </>
  );
}

export function FormerOwnerScreen({ route }: ScreenProps<'FormerOwner'>): ReactNode {
  const { unitId, ownershipId } = route.params;
  const query = useEndpointQuery(endpoints.getUnit, { unitId });
  return (
    <QueryScreen query={query} subject={SUBJECT}>
      {({ formerOwnerships }) => {
        const ownership = formerOwnerships.find(({ id }) => id === ownershipId);
        return ownership === undefined ? (
          <QueryFallback query={{ ...query, status: 'not_found' }} subject={SUBJECT} skeleton={null} />
        ) : (
          <>
            <TitleBlock
              title={formatUnitName(ownership.unitLabel)}
              subtitle={`Sold ${formatDate(ownership.closedOn, 'medium')}`}
            />
            <ContactDetails ownership={ownership} />
          </>
        );
      }}
    </QueryScreen>
  );
}
