import { endpoints, formatUnitName, joinDetails, type RosterChoice } from '@hoa/contract';
import type { ReactNode } from 'react';
import { useEndpointMutation } from '../../../api/hooks';
import { useFeedback } from '../../../components/actions/use-feedback';
import { RosterChoiceForm } from '../../../components/forms/RosterChoiceForm';
import type { ScreenProps } from '../../../navigation/stack';
import { TitleBlock } from '../../../ui';
import { JoinRequestWarnings } from './JoinRequestCard';

export function ApproveJoinScreen({ navigation, route }: ScreenProps<'ApproveJoin'>): ReactNode {
  const { joinRequest } = route.params;
  const { id: joinRequestId, name, email, unitId, unitLabel } = joinRequest;
  const { showSuccess } = useFeedback();
  const approveJoinRequest = useEndpointMutation(endpoints.approveJoinRequest);
  const unitName = formatUnitName(unitLabel);

  async function approveRequest(choice: RosterChoice): Promise<void> {
    await approveJoinRequest({ ...choice, joinRequestId });
    showSuccess(`${name} joined ${unitName}.`);
    navigation.goBack();
  }

  return (
    <RosterChoiceForm
      person={joinRequest}
      unit={{ id: unitId, residents: joinRequest.residents }}
      identityLabel="Is this someone you have on file?"
      submitLabel="Approve"
      onSubmit={approveRequest}
    >
      <TitleBlock title={name} subtitle={joinDetails([unitName, email])} />
      <JoinRequestWarnings joinRequest={joinRequest} />
    </RosterChoiceForm>
  );
}
