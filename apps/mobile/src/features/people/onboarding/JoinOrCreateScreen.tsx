import { endpoints } from '@hoa/contract';
import HousePlus from 'lucide-react-native/icons/house-plus';
import KeyRound from 'lucide-react-native/icons/key-round';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useEndpointQuery } from '../../../api/hooks';
import { PasswordOffer } from '../../../components/people/PasswordOffer';
import { WelcomeCard } from '../../../components/people/WelcomeCard';
import { QueryScreen } from '../../../components/screens/QueryScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { useCurrentUser } from '../../../session/contexts';
import { listPendingJoins } from '../../../session/pending-joins';
import { IconButton, IconTile, Row, RowGroup, Section, TabHeader } from '../../../ui';
import { DeclinedJoins, PendingJoins } from './PendingJoins';

export function JoinOrCreateScreen({ navigation }: ScreenProps<'JoinOrCreate'>): ReactNode {
  const query = useEndpointQuery(endpoints.getMe, {});
  const currentUser = useCurrentUser();
  const [firstName] = currentUser.user.name.split(' ');
  const isWaiting = listPendingJoins(currentUser).length > 0;
  const openJoinForm = (): void => navigation.navigate('JoinCommunity');
  const header = (
    <TabHeader
      caption="HOA Board"
      title={`Hello, ${firstName}`}
      action={<IconButton icon={Settings} label="Settings" onPress={() => navigation.navigate('Settings')} />}
    />
  );
  return (
    <QueryScreen query={query} subject="your account" header={header}>
      {() => (
        <>
          <PasswordOffer />
          <DeclinedJoins />
          {isWaiting ? (
            <PendingJoins />
          ) : (
            <WelcomeCard
              title="Join your neighbors"
              message="Use the code from your board to see your dues, requests and community news."
              action={{ label: 'Enter an invite code', icon: KeyRound, onPress: openJoinForm }}
            />
          )}
          <Section title={isWaiting ? 'Other options' : 'On the board?'}>
            <RowGroup>
              {isWaiting && (
                <Row
                  leading={<IconTile icon={KeyRound} tone="primary" />}
                  title="Enter an invite code"
                  subtitle="For another home or community"
                  onPress={openJoinForm}
                />
              )}
              <Row
                leading={<IconTile icon={HousePlus} tone="primary" />}
                title="Create a community"
                subtitle="Set up dues and invite neighbors"
                onPress={() => navigation.navigate('CreateCommunity')}
              />
            </RowGroup>
          </Section>
        </>
      )}
    </QueryScreen>
  );
}
