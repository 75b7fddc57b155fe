import { endpoints, type Resident } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useEndpointMutation } from '../../api/hooks';
import { useAction } from '../../components/use-action';
import { useFeedback } from '../../components/use-feedback';
import { useServices } from '../../services';
import { useMembership } from '../../session/contexts';
import { Button, Footnote } from '../../ui';

export function DeleteResidentButton({
  resident,
  unitName,
}: {
  resident: Resident;
  unitName: string;
}): ReactNode {
  const navigation = useNavigation();
  const membership = useMembership();
  const { dialogs } = useServices();
  const { showSuccess } = useFeedback();
  const deleteResident = useEndpointMutation(endpoints.deleteResident);
  const deletion = useAction(async () => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: `Remove ${resident.name} from ${unitName}?`,
      message:
        'They stop getting its bills and notices. The ledger stays. If the home was sold, record the sale instead.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteResident({ residentId: resident.id });
      showSuccess(`${resident.name} removed`);
      navigation.goBack();
    }
  });

  if (resident.membershipId !== null && resident.membershipId !== membership.id) {
    return (
      <Footnote>{`${resident.name} is on the app. To take them off this unit, remove them under Members first.`}</Footnote>
    );
  }
  return (
    <Button
      label="Remove from this unit"
      variant="danger"
      isLoading={deletion.isRunning}
      onPress={deletion.run}
    />
  );
}
