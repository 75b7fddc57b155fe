import { endpoints, formatUnitName, type Resident, type Unit } from '@hoa/contract';
import type { ReactNode } from 'react';
import { hasErrorCode } from '../../../api/errors';
import { useEndpointCall, useEndpointMutation } from '../../../api/hooks';
import { DeleteButton } from '../../../components/actions/DeleteButton';

async function ignoreErrorCode(request: Promise<void>, code: string): Promise<void> {
  try {
    await request;
  } catch (error) {
    if (!hasErrorCode(error, code)) {
      throw error;
    }
  }
}

export function DeleteResidentButton({ resident, unit }: { resident: Resident; unit: Unit }): ReactNode {
  const { id: residentId, name, membershipId } = resident;
  const unlinkUnit = useEndpointCall(endpoints.unlinkUnit);
  const deleteResident = useEndpointMutation(endpoints.deleteResident);
  const consequences = [
    membershipId === null
      ? 'They stop getting its mail.'
      : 'They stop getting its mail, and lose it in the app.',
    resident.residentType === 'owner' && 'The ledger stays. If the home was sold, record the sale instead.',
  ];

  // Either step may find its work done: after a retry, or because unlinking deletes a row that only a join created.
  async function removeResident(): Promise<void> {
    if (membershipId !== null) {
      await ignoreErrorCode(unlinkUnit({ membershipId, unitId: unit.id }), 'unit_not_linked');
    }
    await ignoreErrorCode(deleteResident({ residentId }), 'not_found');
  }

  return (
    <DeleteButton
      label="Remove from this unit"
      title={`Remove ${name} from ${formatUnitName(unit.label)}?`}
      message={consequences.filter(Boolean).join(' ')}
      confirmLabel="Remove"
      successMessage={`${name} removed.`}
      deleteRecord={removeResident}
    />
  );
}
