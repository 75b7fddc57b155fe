import { endpoints, formatUnitName, VOTING_CHANNEL_PHRASES, type VoterDetail } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import { useEndpointMutation, useEndpointQuery } from '../../../api/hooks';
import { ActionRow } from '../../../components/actions/ActionRow';
import { useAction } from '../../../components/actions/use-action';
import { useFeedback } from '../../../components/actions/use-feedback';
import { QueryScreen } from '../../../components/screens/QueryScreen';
import { formatOwnerNames } from '../../../components/units/unit-text';
import { useOwnerCheckIn } from '../../../components/voting/use-owner-check-in';
import type { ScreenProps } from '../../../navigation/stack';
import { Banner, Button, IconTile, Row, RowGroup, Section, SwitchRow, TitleBlock } from '../../../ui';
import { VoterBallotSection } from './VoterBallotSection';

function AttendanceSection({
  rollId,
  meetingId,
  voter,
}: {
  rollId: string;
  meetingId: string;
  voter: VoterDetail;
}): ReactNode {
  const { unitId, isCheckedIn, canCheckIn, canChangeProxy } = voter;
  const proxy = isCheckedIn ? null : voter.proxy;
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const checkInOwner = useOwnerCheckIn(rollId);
  const setHolderCheckIn = useEndpointMutation(endpoints.setHolderCheckIn);
  const removeProxy = useEndpointMutation(endpoints.removeProxy);
  const ownerAction = useAction((isHere: boolean) => checkInOwner(unitId, isHere));
  const holderAction = useAction((holderName: string, isHere: boolean) =>
    setHolderCheckIn({ rollId, holderName, isCheckedIn: isHere }),
  );
  const proxyNote =
    voter.proxy &&
    (isCheckedIn ? `This ended the proxy of ${voter.proxy.holderName}` : 'This would end the proxy');
  const proxyText = proxy && `Proxy, named ${VOTING_CHANNEL_PHRASES[proxy.channel]}`;
  return (
    <Section title="At the meeting">
      <RowGroup>
        {canCheckIn ? (
          <SwitchRow
            title="An owner is here"
            subtitle={proxyNote}
            value={isCheckedIn}
            onChange={ownerAction.run}
          />
        ) : (
          <Row title={isCheckedIn ? 'An owner checked in' : 'No owner has checked in'} />
        )}
        {proxy && canCheckIn && (
          <SwitchRow
            title={`${proxy.holderName} is here`}
            subtitle={`${proxyText}. Covers every home they stand in for`}
            value={proxy.isHolderCheckedIn}
            onChange={(isHere) => holderAction.run(proxy.holderName, isHere)}
          />
        )}
        {proxy && !canCheckIn && <Row title={proxy.holderName} subtitle={proxyText} />}
        {proxy && canChangeProxy && (
          <ActionRow
            icon={UserRoundX}
            tone="danger"
            title="Revoke the proxy"
            confirmation={{
              title: `Revoke the proxy of ${formatUnitName(voter.unitLabel)}?`,
              message: 'Its owners are told, and the result lists that you did it.',
              confirmLabel: 'Revoke',
              isDestructive: true,
            }}
            onPress={() => removeProxy({ meetingId, unitId }).then(() => showSuccess('Proxy revoked.'))}
          />
        )}
        {!proxy && !isCheckedIn && canChangeProxy && (
          <Row
            title="Add a paper proxy"
            leading={<IconTile icon={UserRoundCheck} tone="info" />}
            onPress={() => navigation.navigate('PaperProxy', { meetingId, unitId, canCheckIn })}
          />
        )}
      </RowGroup>
    </Section>
  );
}

export function VoterScreen({ navigation, route }: ScreenProps<'Voter'>): ReactNode {
  const { rollId } = route.params;
  const query = useEndpointQuery(endpoints.getVoter, route.params);
  const openCorrection = (): void => navigation.navigate('VoterCorrection', route.params);
  return (
    <QueryScreen query={query} subject="this home">
      {(voter) => (
        <>
          <TitleBlock title={formatUnitName(voter.unitLabel)} subtitle={formatOwnerNames(voter.ownerNames)} />
          {voter.canCorrect && voter.isOutdated && (
            <Banner
              tone="warning"
              title="This home changed on the roster after the voter list was made."
              action={{ label: 'Review', onPress: openCorrection }}
            />
          )}
          {voter.meetingId !== null && (
            <AttendanceSection rollId={rollId} meetingId={voter.meetingId} voter={voter} />
          )}
          {voter.elections.map((election) => (
            <VoterBallotSection key={election.id} voter={voter} election={election} />
          ))}
          {voter.canCorrect && (
            <Button
              label="Correct owners or addresses"
              icon={Pencil}
              variant="surface"
              onPress={openCorrection}
            />
          )}
        </>
      )}
    </QueryScreen>
  );
}
