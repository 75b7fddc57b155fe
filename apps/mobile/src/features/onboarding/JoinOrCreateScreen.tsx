import { endpoints } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import HousePlus from 'lucide-react-native/icons/house-plus';
import KeyRound from 'lucide-react-native/icons/key-round';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useEndpointQuery } from '../../api/hooks';
import { QueryScreen } from '../../components/screens/QueryScreen';
import type { ScreenProps } from '../../navigation/stack';
import { useAccount } from '../../session/contexts';
import { listPendingJoins } from '../../session/pending-joins';
import {
  Button,
  HeroCard,
  HousesMotif,
  IconButton,
  IconTile,
  Row,
  RowGroup,
  Section,
  TabHeader,
  Text,
  VStack,
} from '../../ui';
import { DeclinedJoins } from './DeclinedJoins';
import { PendingJoins } from './PendingJoins';

const MOTIF_WIDTH = 220;

function JoinCard(): ReactNode {
  const navigation = useNavigation();
  return (
    <HeroCard hasMotif={false}>
      <VStack align="center">
        <HousesMotif width={MOTIF_WIDTH} color="accent" />
      </VStack>
      <VStack gap="xs">
        <Text role="heading" variant="title" color="onHero">
          Join your neighbors
        </Text>
        <Text color="onHeroMuted">
          Use the code from your board to see your dues, requests and community news.
        </Text>
      </VStack>
      <Button
        label="Enter an invite code"
        icon={KeyRound}
        variant="accent"
        onPress={() => navigation.navigate('JoinCommunity')}
      />
    </HeroCard>
  );
}

export function JoinOrCreateScreen({ navigation }: ScreenProps<'JoinOrCreate'>): ReactNode {
  const query = useEndpointQuery(endpoints.getMe, {});
  const account = useAccount();
  const [firstName] = account.user.name.split(' ');
  const isWaiting = listPendingJoins(account).length > 0;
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
          <DeclinedJoins />
          {isWaiting ? <PendingJoins /> : <JoinCard />}
          <Section title={isWaiting ? 'Other options' : 'On the board?'}>
            <RowGroup>
              {isWaiting && (
                <Row
                  leading={<IconTile icon={KeyRound} tone="primary" />}
                  title="Enter an invite code"
                  subtitle="For another home or community"
                  onPress={() => navigation.navigate('JoinCommunity')}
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
