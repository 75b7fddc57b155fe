import { canManageCommunity, formatUnitName, OPEN_REQUEST_STATUSES, type RequestDetail } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import HardHat from 'lucide-react-native/icons/hard-hat';
import House from 'lucide-react-native/icons/house';
import Lock from 'lucide-react-native/icons/lock';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useMembership } from '../../../session/contexts';
import { IconTile, Row, RowGroup } from '../../../ui';

function UnitLinkRow({ request: { unitId, unitLabel } }: { request: RequestDetail }): ReactNode {
  const navigation = useNavigation();
  if (unitId === null || unitLabel === null) {
    return (
      <Row title="No unit" subtitle="Only the board sees this request" leading={<IconTile icon={Lock} />} />
    );
  }
  return (
    <Row
      title={formatUnitName(unitLabel)}
      subtitle="Owners and contact details"
      leading={<IconTile icon={House} />}
      onPress={() => navigation.navigate('Unit', { unitId })}
    />
  );
}

/** The contractor of a request and, for the board, its unit and expenses. */
export function RequestRows({ request }: { request: RequestDetail }): ReactNode {
  const navigation = useNavigation();
  const membership = useMembership();
  const canManage = canManageCommunity(membership);
  const canAssign = canManage && OPEN_REQUEST_STATUSES.includes(request.status);
  const { assignee } = request;
  if (!canManage && assignee === null) {
    return null;
  }
  return (
    <RowGroup>
      {(canAssign || assignee !== null) && (
        <Row
          title={assignee ?? 'Assign a contractor'}
          subtitle={assignee === null ? 'Nobody is assigned yet' : 'Contractor'}
          leading={<IconTile icon={HardHat} />}
          onPress={canAssign ? () => navigation.navigate('AssignRequest', { request }) : undefined}
        />
      )}
      {canManage && <UnitLinkRow request={request} />}
      {canManage && membership.hasAccounting && (
        <Row
          title="Expenses"
          subtitle="What the association paid for this"
          leading={<IconTile icon={ReceiptText} />}
          onPress={() =>
            navigation.navigate('Expenses', { request: { id: request.id, title: request.title, assignee } })
          }
        />
      )}
    </RowGroup>
  );
}
