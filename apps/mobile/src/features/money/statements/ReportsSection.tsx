import { useNavigation } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useMembership } from '../../../session/contexts';
import { IconTile, Row, RowGroup, ScrollScreen, Section, TabHeader } from '../../../ui';

export function ReportsSection({ sectionControl }: { sectionControl: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const { communityName } = useMembership();
  return (
    <ScrollScreen>
      <TabHeader caption={communityName} title="Money" />
      {sectionControl}
      <Section title="Owners">
        <RowGroup>
          <Row
            title="Who owes"
            subtitle="Every balance, and how old it is"
            leading={<IconTile icon={Wallet} tone="primary" />}
            onPress={() => navigation.navigate('Reports', { reportName: 'aging' })}
          />
          <Row
            title="Payments"
            subtitle="What came in, by date and method"
            leading={<IconTile icon={Banknote} tone="primary" />}
            onPress={() => navigation.navigate('Reports', { reportName: 'payments' })}
          />
        </RowGroup>
      </Section>
    </ScrollScreen>
  );
}
