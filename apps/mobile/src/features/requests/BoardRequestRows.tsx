import { canManageCommunity, formatUnitName, OPEN_REQUEST_STATUSES, type RequestDetail } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import HardHat from 'lucide-react-native/icons/hard-hat';
import House from 'lucide-react-native/icons/house';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useMembership } from '../../session/contexts';
import { IconTile, Row, RowGroup } from '../../ui';

/** The contractor and the unit of a request. It renders nothing for a resident. */
export function BoardRequestRows({ request }: { request: RequestDetail }): ReactNode {
  const navigation = useNavigation();
  const { assignee, unitId, unitLabel } = request;
  if (!canManageCommunity(useMembership())) {
    return null;
  }
  return (
    <RowGroup>
      {OPEN_REQUEST_STATUSES.includes(request.status) && (
        <Row
          title={assignee ?? 'Assign a contractor'}
          subtitle={assignee === null ? 'Nobody is assigned yet' : 'Contractor'}
          leading={<IconTile icon={HardHat} />}
          onPress={() => navigation.navigate('AssignRequest', { request })}
        />
      )}
      {unitId !== null && unitLabel !== null ? (
        <Row
          title={formatUnitName(unitLabel)}
          subtitle="Owners and contact details"
          leading={<IconTile icon={House} />}
          onPress={() => navigation.navigate('Unit', { unitId })}
        />
      ) : (
        <Row title="No unit" subtitle="Only the board sees this request" leading={<IconTile icon={Lock} />} />
      )}
    </RowGroup>
  );
}
