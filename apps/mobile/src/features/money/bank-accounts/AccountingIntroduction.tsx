import { useNavigation } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { IconRows, type IconRow } from '../../../components/rows/IconRows';
import { Button, HeroCard, Text, VStack } from '../../../ui';

const BENEFITS: IconRow[] = [
  {
    icon: Banknote,
    title: 'Nothing to type twice',
    subtitle: 'Dues and payments are filled in.',
  },
  {
    icon: ReceiptText,
    title: 'Every bill in one place',
    subtitle: 'With its receipt and its vendor.',
  },
  { icon: ChartColumn, title: 'Reports for the board', subtitle: 'Ready when you close a month.' },
];

export function AccountingIntroduction(): ReactNode {
  const navigation = useNavigation();
  return (
    <>
      <HeroCard hasMotif={false}>
        <VStack gap="sm">
          <Text role="heading" variant="title" color="onHero">
            Keep the books here
          </Text>
          <Text color="onHeroMuted">All it takes is a few minutes and your latest bank statements.</Text>
        </VStack>
        <Button
          label="Set up accounting"
          variant="accent"
          onPress={() => navigation.navigate('AccountingSetup')}
        />
      </HeroCard>
      <IconRows rows={BENEFITS} />
    </>
  );
}
