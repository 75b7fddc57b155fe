import { endpoints, type Resident } from '@hoa/contract';
import type { ReactNode } from 'react';
import { useEndpointMutation } from '../../api/hooks';
import { DeleteButton } from '../../components/DeleteButton';
import { useMembership } from '../../session/contexts';
import { Footnote } from '../../ui';

interface DeleteResidentButtonProps {
  resident: Resident;
  unitName: string;
}

export function DeleteResidentButton({ resident, unitName }: DeleteResidentButtonProps): ReactNode {
  const membership = useMembership();
  const deleteResident = useEndpointMutation(endpoints.deleteResident);

  if (resident.membershipId !== null && resident.membershipId !== membership.id) {
    return (
      <Footnote>{`${resident.name} is on the app. To take them off this unit, remove them under Members first.`}</Footnote>
    );
  }
  return (
    <DeleteButton
      label="Remove from this unit"
      title={`Remove ${resident.name} from ${unitName}?`}
      message="They stop getting its bills and notices. The ledger stays. If the home was sold, record the sale instead."
      confirmLabel="Remove"
      successMessage={`${resident.name} removed.`}
      deleteRecord={() => deleteResident({ residentId: resident.id })}
    />
  );
}
